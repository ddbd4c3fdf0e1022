import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {IconButton} from '@/components/buttons/IconButton';
import {Choice} from '@/components/inputs/Choice';
import {Slider} from '@/components/inputs/Slider';
import {MapDock} from '@/components/layout/MapDock';
import {MapPanel} from '@/components/layout/MapPanel';
import type {MapHandle} from '@/components/map/types';
import {FramedMap} from '@/components/records/FramedMap';
import {formatMoment} from '@/components/records/itemName';
import {useGate} from '@/hooks/useEntitlement';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useUnits} from '@/hooks/useUnits';
import {
  elapsedUntil,
  photosAt,
  placeAt,
  spanOf,
  timeAfter,
  type Timeline,
} from '@/model/playback/timeline';
import type {Viewport} from '@/model/scene/types';
import {formatDuration, formatHeight} from '@/model/units/format';
import {PhotoPopUps} from '@/screens/PlaybackScreen/components/PhotoPopUps';
import {PhotoStatus} from '@/screens/PlaybackScreen/components/PhotoStatus';
import {SPEEDS, useClock} from '@/screens/PlaybackScreen/hooks/useClock';
import {usePlaybackScene} from '@/screens/PlaybackScreen/hooks/usePlaybackScene';
import {useTrackPhotos} from '@/screens/PlaybackScreen/hooks/useTrackPhotos';
import {useWalkerInView} from '@/screens/PlaybackScreen/hooks/useWalkerInView';
import {colors, radii} from '@/theme';

export const Player = ({id, timeline}: {id: string; timeline: Timeline}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const gate = useGate();
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [is3d, setIs3d] = useState(false);
  const lengthMs = elapsedUntil(timeline, spanOf(timeline).to);
  const clock = useClock(lengthMs);
  const time = timeAfter(timeline, clock.elapsedMs);
  const {lat, lon, ele} = placeAt(timeline, time);
  const library = useTrackPhotos(timeline);
  const scene = usePlaybackScene(id, viewport, library.photos, {lat, lon});
  useKeepAwake(clock.isPlaying);

  useWalkerInView(map, viewport, {lat, lon});

  const changeSpeed = (step: number) => ({
    disabled: !SPEEDS[SPEEDS.indexOf(clock.speed) + step],
    onPress: () => clock.setSpeed(SPEEDS[SPEEDS.indexOf(clock.speed) + step]),
  });
  const facts = [
    timeline.isTimed && formatMoment(time),
    ele !== undefined && formatHeight(ele, units),
  ];

  return (
    <MapDock>
      <FramedMap
        ref={map}
        itemId={id}
        scene={scene}
        is3d={is3d}
        onSettle={setViewport}>
        <PhotoPopUps
          photos={photosAt(library.photos, clock.elapsedMs, clock.speed)}
        />
      </FramedMap>
      <MapPanel>
        <Slider
          testID="playback-position"
          label={`${formatDuration(clock.elapsedMs)} / ${formatDuration(lengthMs)}`}
          valueText={facts.filter(Boolean).join(' · ')}
          value={clock.elapsedMs / (lengthMs || 1)}
          min={0}
          max={1}
          step={0.001}
          onChange={share => clock.seek(share * lengthMs)}
        />
        <View style={styles.controls}>
          <View style={styles.play}>
            <IconButton
              icon={clock.isPlaying ? 'pause' : 'play-arrow'}
              label={t(
                `records.playback.${clock.isPlaying ? 'pause' : 'play'}`,
              )}
              color={colors.surface}
              onPress={clock.toggle}
            />
          </View>
          <View style={styles.speed}>
            <IconButton
              icon="remove"
              label={t('records.playback.slower')}
              {...changeSpeed(-1)}
            />
            <Text variant="titleMedium" style={styles.times}>
              {clock.speed}×
            </Text>
            <IconButton
              icon="add"
              label={t('records.playback.faster')}
              {...changeSpeed(1)}
            />
          </View>
          <Choice
            hidesLabel
            label={t('records.playback.view')}
            options={[
              {value: false, label: '2D'},
              {value: true, label: '3D'},
            ]}
            value={is3d}
            onChange={isWanted =>
              isWanted ? gate('view3d', () => setIs3d(true)) : setIs3d(false)
            }
          />
        </View>
        {timeline.isTimed ? (
          <PhotoStatus {...library} />
        ) : (
          <Text>{t('records.playback.untimed')}</Text>
        )}
      </MapPanel>
    </MapDock>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  play: {borderRadius: radii.round, backgroundColor: colors.primary},
  speed: {flexDirection: 'row', alignItems: 'center'},
  times: {minWidth: 36, textAlign: 'center'},
});
