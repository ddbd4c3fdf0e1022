import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MapButton} from '@/components/buttons/MapButton';
import {LayerSheet} from '@/components/layers/LayerSheet';
import {MapCorner} from '@/components/map/overlays/MapCorner';
import type {MapHandle} from '@/components/map/types';
import {Banner} from '@/components/messages/Banner';
import {MapSearch, SEARCH_ROOM} from '@/components/search/MapSearch';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {useTripActions} from '@/hooks/useTrip';
import type {Camera, Viewport} from '@/model/scene/types';
import {cameraOn} from '@/model/search/spotCamera';
import {changeSettings} from '@/store/settingsSlice';
import {spacing} from '@/theme';

type Props = {
  map: MapHandle | null;
  viewport: Viewport | null;
  hasTrailLeg: boolean;
  onLeap: () => void;
};

/** The editor's map buttons, and the warning that comes with the first trail. */
export const EditorOverlays = ({map, viewport, hasTrailLeg, onLeap}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {askForLocation} = useTripActions();
  const fix = useAppSelector(state => state.position.fix);
  const isWarned = useAppSelector(state => state.settings.knowsOfScrambles);
  const [showsLayers, setShowsLayers] = useState(false);
  const leap = (camera: Partial<Camera>) => {
    map?.moveTo(camera);
    onLeap();
  };

  return (
    <>
      {hasTrailLeg && !isWarned && (
        <View style={styles.warning}>
          <Banner
            tone="warning"
            message={t('planning.scramble')}
            action={{
              label: t('planning.understood'),
              onPress: () => dispatch(changeSettings({knowsOfScrambles: true})),
            }}
          />
        </View>
      )}
      <MapCorner>
        <MapButton
          icon="layers"
          label={t('map.layers')}
          onPress={() => setShowsLayers(true)}
        />
        <MapButton
          icon={fix ? 'my-location' : 'location-searching'}
          label={t('planning.to_position')}
          onPress={() =>
            fix
              ? leap({lat: fix.lat, lon: fix.lon})
              : askForLocation('whileInUse')
          }
        />
      </MapCorner>
      {viewport && (
        <MapSearch
          isFolded
          near={viewport}
          onPick={spot => leap(cameraOn(spot, viewport))}
        />
      )}
      <LayerSheet isOpen={showsLayers} onClose={() => setShowsLayers(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  warning: {
    maxWidth: 420,
    marginTop: spacing.sm,
    marginHorizontal: SEARCH_ROOM + spacing.sm,
  },
});
