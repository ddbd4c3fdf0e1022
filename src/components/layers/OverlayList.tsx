import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {Slider} from '@/components/inputs/Slider';
import {layerName} from '@/components/layers/layerName';
import {LegendButton} from '@/components/layers/LegendButton';
import {ListRow} from '@/components/lists/ListRow';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import type {MapLayer} from '@/model/layers/types';
import {
  moveOverlay,
  removeOverlay,
  setOverlayOpacity,
} from '@/store/layersSlice';
import {colors} from '@/theme';

type Props = {
  layers: ReadonlyMap<string, MapLayer>;
  marksOf: (layer: MapLayer) => string;
};

/** Topmost first, as they lie on the map. */
export const OverlayList = ({layers, marksOf}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const overlays = useAppSelector(state => state.layers.overlays);

  return [...overlays].reverse().map(({id, opacity}, depth) => {
    const layer = layers.get(id);
    if (!layer) return null;
    const name = layerName(layer);
    const fade = (value: number) =>
      dispatch(setOverlayOpacity({id, opacity: value}));
    return (
      <View key={id} role="group" aria-label={name} style={styles.overlay}>
        <ListRow
          isFlush
          title={name}
          description={marksOf(layer)}
          trailing={
            <>
              <LegendButton layer={layer} />
              <IconButton
                icon="close"
                label={t('layers.remove', {name})}
                onPress={() => dispatch(removeOverlay(id))}
              />
            </>
          }
        />
        <View style={styles.controls}>
          <View style={styles.slider}>
            <Slider
              label={t('layers.opacity')}
              valueText={`${opacity}%`}
              value={opacity}
              min={0}
              max={100}
              step={1}
              onChange={fade}
              onRelease={fade}
            />
          </View>
          {overlays.length > 1 && (
            <>
              <IconButton
                icon="arrow-upward"
                label={t('layers.move_up', {name})}
                disabled={depth === 0}
                onPress={() => dispatch(moveOverlay({id, by: 1}))}
              />
              <IconButton
                icon="arrow-downward"
                label={t('layers.move_down', {name})}
                disabled={depth === overlays.length - 1}
                onPress={() => dispatch(moveOverlay({id, by: -1}))}
              />
            </>
          )}
        </View>
      </View>
    );
  });
};

const styles = StyleSheet.create({
  overlay: {borderTopWidth: 1, borderColor: colors.divider},
  controls: {flexDirection: 'row', alignItems: 'flex-end'},
  slider: {flex: 1},
});
