import {withGapReports} from '@/model/downloads/fallback';
import {layerPainter} from '@/model/layers/layerPainter';
import type {MapLayer} from '@/model/layers/types';
import type {TerrainLook} from '@/model/relief/types';
import {fallbackPorts} from '@/runtime/fallback';
import {terrainPainter} from '@/runtime/terrainPainter';
import {tileSource} from '@/runtime/tiles';

/** Draws the bottom of a stack from `resolveStack`: a map, or else the terrain. */
export const basePainter = (
  {base, terrainMap}: {base?: MapLayer; terrainMap?: MapLayer},
  look: TerrainLook,
) =>
  base
    ? layerPainter(tileSource, base, 'base')
    : terrainPainter(
        look,
        terrainMap
          ? withGapReports(
              fallbackPorts,
              terrainMap,
              layerPainter(tileSource, terrainMap, 'inTerrain'),
            )
          : null,
      );
