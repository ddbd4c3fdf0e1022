import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import type {Feature} from 'geojson';

import {tilesIn} from '@/model/geo/mercator';
import {TRAIL_MAP} from '@/model/layers/catalogue';
import {FIRST_TRAIL_ZOOM, trailFileOf} from '@/model/sample/archive';
import {SAMPLE_ISLAND} from '@/model/sample/island';

const EXTENT = 4096;

/** Features by their OpenMapTiles layer, as the zip's files. */
export const cutTrailTiles = (layers: Record<string, Feature[]>) => {
  const {maxZoom} = TRAIL_MAP;
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJSONVT(
      {type: 'FeatureCollection', features},
      {maxZoom, extent: EXTENT},
    ),
  }));
  const files: Record<string, Uint8Array> = {};
  for (let z = FIRST_TRAIL_ZOOM; z <= maxZoom; z++) {
    for (const tile of tilesIn(SAMPLE_ISLAND.bounds, z)) {
      const cut = indexes.flatMap(({name, index}) => {
        const part = index.getTile(z, tile.x, tile.y);
        return part?.features.length ? [[name, part] as const] : [];
      });
      if (cut.length === 0) continue;
      files[trailFileOf(tile)] = fromGeojsonVt(Object.fromEntries(cut), {
        version: 2,
        extent: EXTENT,
      });
    }
  }
  return files;
};
