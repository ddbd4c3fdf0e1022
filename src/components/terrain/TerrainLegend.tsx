import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Legend} from '@/components/terrain/Legend';
import {PaletteLegend} from '@/components/terrain/PaletteLegend';
import {useAppSelector} from '@/hooks/useStore';
import {useTerrainLook} from '@/hooks/useTerrainLook';
import {MESH_COLORS} from '@/model/elevation/meshCoverage';
import {FINE_SURVEY_MIN_ZOOM} from '@/model/elevation/sources';
import {TERRAIN_ID} from '@/model/layers/catalogue';
import {rampOf} from '@/model/relief/ramps';
import {tileZoomOf} from '@/model/scene/rasterScene';
import {selectShowsMeshes} from '@/store/terrainSlice';
import {spacing} from '@/theme';

const SURVEYS = ['m1', 'm5', 'm10', 'world'] as const;
/** Below this zoom cells are over 10 m wide, and their classes err on the steep side. */
const TRUE_SLOPE_ZOOM = 14;

/** Over the map, while a palette, slope classes or mesh coverage show. */
export const TerrainLegend = () => {
  const {t} = useTranslation();
  const look = useTerrainLook();
  const showsMeshes = useAppSelector(selectShowsMeshes);
  const tileZoom = useAppSelector(({map}) => tileZoomOf(map.camera?.zoom ?? 0));
  const showsTerrain = useAppSelector(
    ({layers}) => layers.baseId === TERRAIN_ID,
  );
  const {quantity, stops} = rampOf(look);
  const classes = stops.slice(1).map(({value, color}) => ({
    color,
    label: `≥ ${value}°`,
  }));
  return (
    <View style={styles.legends}>
      {showsTerrain && quantity === 'slope' && (
        <Legend
          title={t(
            tileZoom < TRUE_SLOPE_ZOOM
              ? 'terrain.legend.slope_overstated'
              : 'terrain.styles.slope',
          )}
          entries={classes.reverse()}
          isBanded
          testID="slope-legend"
        />
      )}
      {showsTerrain && quantity === 'height' && look.palette && (
        <PaletteLegend palette={look.palette} />
      )}
      {showsMeshes && (
        <Legend
          title={t(
            tileZoom < FINE_SURVEY_MIN_ZOOM
              ? 'terrain.legend.zoom_in'
              : 'terrain.mesh_coverage',
          )}
          entries={SURVEYS.map(name => ({
            color: MESH_COLORS[name],
            label: t(`terrain.meshes.${name}`),
          }))}
          isBanded
          testID="mesh-legend"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  legends: {gap: spacing.xs, pointerEvents: 'none'},
});
