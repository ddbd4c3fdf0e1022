import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {usePreventRemove} from '@react-navigation/native';

import {IconButton} from '@/components/buttons/IconButton';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {BasisNote} from '@/components/tools/BasisNote';
import {GapBanner} from '@/components/tools/GapBanner';
import {WorkStatus} from '@/components/tools/WorkStatus';
import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import type {LatLon} from '@/model/geo/types';
import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {EYE_HEIGHT_M} from '@/model/sight/lineOfSight';
import {formatHeight} from '@/model/units/format';
import {Outlook} from '@/screens/PanoramaScreen/components/Outlook';
import {SpotPicker} from '@/screens/PanoramaScreen/components/SpotPicker';
import {TimeControls} from '@/screens/PanoramaScreen/components/TimeControls';
import {useGaze} from '@/screens/PanoramaScreen/hooks/useGaze';
import {useName} from '@/screens/PanoramaScreen/hooks/useName';
import {
  usePanorama,
  type Spot,
} from '@/screens/PanoramaScreen/hooks/usePanorama';
import {useSky} from '@/screens/PanoramaScreen/hooks/useSky';
import {spacing} from '@/theme';
import {joinSentences} from '@/translations/joinSentences';

type Props = {
  spot: Spot;
  onMove: () => void;
  time: Date;
  onTime: (time: Date) => void;
};

const Lookout = ({spot, onMove, time, onTime}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const nameOf = useName();
  const {work, draft} = usePanorama(spot);
  const panorama = work.value ?? draft;
  const sky = useSky(spot.centre, time);
  const gaze = useGaze(spot.centre, panorama);
  const [isFull, setIsFull] = useState(false);

  return (
    <Screen
      hasMap
      title={
        panorama?.underfoot
          ? nameOf(panorama.underfoot)
          : t('tools.panorama.title')
      }
      actions={
        <>
          <IconButton
            icon="explore"
            label={t('tools.panorama.follow')}
            isOn={gaze.isFollowing}
            onPress={gaze.toggleFollowing}
          />
          <IconButton
            icon="edit-location-alt"
            label={t('tools.panorama.choose_spot')}
            onPress={onMove}
          />
          <IconButton
            icon="fullscreen"
            label={t('tools.panorama.fill_screen')}
            isOn={isFull}
            onPress={() => setIsFull(!isFull)}
          />
        </>
      }>
      {panorama ? (
        <Outlook
          panorama={panorama}
          sky={sky}
          gaze={gaze}
          isDraft={!work.value}
        />
      ) : (
        <View style={styles.waiting}>
          <WorkStatus work={work} />
        </View>
      )}
      {!isFull && (
        <MapPanel>
          <GapBanner work={work} message={t('tools.panorama.gaps')} />
          <TimeControls
            time={time}
            onChange={onTime}
            sky={sky}
            onLook={gaze.lookAt}
          />
          {panorama && (
            <BasisNote
              basis={panorama.basis}
              more={joinSentences([
                t('tools.panorama.eye', {
                  height: formatHeight(panorama.eyeM, units),
                }),
                t('tools.panorama.bare'),
                panorama.lacksNames && t('tools.panorama.lacks_names'),
                t('tools.panorama.names', {credit: OPEN_FREE_MAP.attribution}),
              ])}
            />
          )}
        </MapPanel>
      )}
    </Screen>
  );
};

/** Opens from the given place, or else from the map's centre. */
export const PanoramaScreen = ({from}: {from?: LatLon}) => {
  const camera = useAppSelector(state => state.map.camera);
  const heightM = EYE_HEIGHT_M[useUnits()];
  const [spot, setSpot] = useState((): Spot | undefined => {
    const centre = from ?? camera;
    if (!centre) return undefined;
    return {centre: {lat: centre.lat, lon: centre.lon}, heightM};
  });
  const [isChoosing, setIsChoosing] = useState(false);
  // Kept here, so that one sunset can be tried from several spots.
  const [time, setTime] = useState(() => new Date());
  usePreventRemove(isChoosing, () => setIsChoosing(false));

  return spot && !isChoosing ? (
    <Lookout
      spot={spot}
      onMove={() => setIsChoosing(true)}
      time={time}
      onTime={setTime}
    />
  ) : (
    <SpotPicker
      spot={spot}
      onChoose={chosen => {
        setSpot(chosen);
        setIsChoosing(false);
      }}
    />
  );
};

const styles = StyleSheet.create({
  waiting: {flex: 1, justifyContent: 'center', padding: spacing.lg},
});
