import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppMap} from '@/components/map/AppMap';
import {Banner} from '@/components/messages/Banner';
import {PaletteLegend} from '@/components/terrain/PaletteLegend';
import {useTerrainLook} from '@/hooks/useTerrainLook';
import type {Palette} from '@/model/relief/types';
import {rasterScene} from '@/model/scene/rasterScene';
import type {Viewport} from '@/model/scene/types';
import {terrainPainter} from '@/runtime/terrainPainter';
import {spacing} from '@/theme';

/** The legend follows each key, and the map waits for a pause in typing. */
const REDRAW_AFTER_MS = 400;

type Props = {
  palette: Palette;
  /** Shown over the map, since the field at fault may be scrolled away. */
  error?: string;
  onSettle: (viewport: Viewport) => void;
};

export const PalettePreview = ({palette, error, onSettle}: Props) => {
  const look = useTerrainLook();
  const [drawn, setDrawn] = useState(palette);
  useEffect(() => {
    const timer = setTimeout(setDrawn, REDRAW_AFTER_MS, palette);
    return () => clearTimeout(timer);
  }, [palette]);
  const scene = useMemo(
    () =>
      rasterScene(
        terrainPainter({...look, palette: drawn}, null),
        1,
        'preview',
      ),
    [look, drawn],
  );
  return (
    <AppMap scene={scene} onSettle={onSettle}>
      <View style={styles.legend}>
        <PaletteLegend palette={palette} />
      </View>
      {!!error && (
        <View style={styles.error}>
          <Banner tone="error" message={error} />
        </View>
      )}
    </AppMap>
  );
};

const styles = StyleSheet.create({
  error: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.xl,
  },
  legend: {margin: spacing.xs, pointerEvents: 'none'},
});
