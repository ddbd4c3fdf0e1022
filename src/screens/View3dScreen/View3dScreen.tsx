import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MapButton} from '@/components/buttons/MapButton';
import {Slider} from '@/components/inputs/Slider';
import {MapPanel} from '@/components/layout/MapPanel';
import {Screen} from '@/components/layout/Screen';
import {AppMap} from '@/components/map/AppMap';
import {MapCorner} from '@/components/map/overlays/MapCorner';
import {NorthButton} from '@/components/map/overlays/NorthButton';
import type {MapHandle} from '@/components/map/types';
import {Banner} from '@/components/messages/Banner';
import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import {Mesh} from '@/model/elevation/types';
import type {Camera} from '@/model/scene/types';
import {elevation} from '@/runtime/elevation';
import {spacing, TOUCH_TARGET} from '@/theme';

const TURN_DEG = 30;
const TURN_MS = 300;

export const View3dScreen = () => {
  const {t} = useTranslation();
  const map = useRef<MapHandle>(null);
  const [camera, setCamera] = useState<Camera>();
  const [exaggeration, setExaggeration] = useState(1);
  const {value: centre} = useAsync(
    useCallback(
      async (job: Job) =>
        camera &&
        elevation.sample([camera], {...job, maxZoom: Math.round(camera.zoom)}),
      [camera],
    ),
  );
  const bearing = camera?.bearing ?? 0;
  const face = (to: number) => map.current?.moveTo({bearing: to}, TURN_MS);

  return (
    <Screen title={t('map.view3d.title')}>
      <AppMap ref={map} is3d exaggeration={exaggeration} onSettle={setCamera}>
        {centre?.[0].mesh === Mesh.unknown && (
          <View style={styles.notice}>
            <Banner tone="warning" message={t('common.elevation_offline')} />
          </View>
        )}
        <MapCorner>
          <MapButton
            icon="rotate-left"
            label={t('map.view3d.turn_left')}
            onPress={() => face(bearing - TURN_DEG)}
          />
          <MapButton
            icon="rotate-right"
            label={t('map.view3d.turn_right')}
            onPress={() => face(bearing + TURN_DEG)}
          />
          <NorthButton bearing={bearing} onPress={() => face(0)} />
        </MapCorner>
      </AppMap>
      <MapPanel>
        <Slider
          label={t('map.view3d.exaggeration')}
          valueText={`${exaggeration}×`}
          value={exaggeration}
          min={1}
          max={5}
          step={0.5}
          onChange={setExaggeration}
        />
      </MapPanel>
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: {margin: spacing.sm, marginRight: TOUCH_TARGET + spacing.md},
});
