import {readdirSync} from 'node:fs';

import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';

import {tileKey} from '@/model/geo/mercator';
import {wrapDegrees} from '@/model/geo/sphere';
import type {TileSource} from '@/model/tiles/types';
import {folderTiles} from '@scripts/lib/folderTiles';
import {sharedPath} from '@testing/sharedData';
import {at, ORIGIN, type Spot} from '@testing/walks';

/** The mirror's vector tiles, whose folder is named after their week. */
export const mirrorTrails = () => {
  const planet = sharedPath('mirror/tiles.openfreemap.org/planet');
  const week = readdirSync(planet).find(name => !name.includes('.'));
  return folderTiles(`${planet}/${week}`);
};

/** Made-up ways, each its tags and its spots, served as the service cuts them. */
export const madeUpTrails = (
  ways: [tags: object, spots: Spot[]][],
  origin = ORIGIN,
) => {
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: ways.map(([tags, spots]) => ({
        type: 'Feature',
        properties: {class: 'path', ...tags},
        geometry: {
          type: 'LineString',
          coordinates: spots.map(([east, north]) => [
            origin.lon +
              wrapDegrees(at([east, north], origin).lon - origin.lon),
            at([east, north], origin).lat,
          ]),
        },
      })),
    },
    {maxZoom: 14, extent: 4096},
  );
  const asked = new Set<string>();
  const tiles: TileSource = {
    get: async (_, tile) => {
      asked.add(tileKey(tile));
      const transportation = index.getTile(tile.z, tile.x, tile.y);
      return transportation?.features.length
        ? {
            status: 'found',
            bytes: fromGeojsonVt({transportation}, {version: 2, extent: 4096}),
          }
        : {status: 'absent'};
    },
    discard: async () => {},
  };
  return {tiles, asked};
};
