import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';

import {PNG} from 'pngjs';

import {
  createCustomMapStore,
  CUSTOM_MAP_MIGRATIONS,
} from '@/persistence/customMaps/createCustomMapStore';
import {createDatabase} from '@/services/database/createDatabase';
import {openMemoryConnection} from '@testing/memoryDatabase';

const WORLD = {west: -180, south: -85, east: 180, north: 85};
const MAPS = [
  {id: 'course', name: '高尾コース', bounds: WORLD, minZoom: 3, maxZoom: 3},
  {id: 'sheet', name: 'Sheet 2', bounds: WORLD, minZoom: 2, maxZoom: 2},
];

it('opens the first release’s custom maps whole', async () => {
  const file = gunzipSync(readFileSync('jest/frozen/custom-maps-1.db.gz'));
  const maps = createCustomMapStore(
    createDatabase(() => openMemoryConnection(file), CUSTOM_MAP_MIGRATIONS),
  );
  expect(await maps.list()).toEqual(MAPS);
  // Each tile was given a width of its own.
  for (const {id, maxZoom: z} of MAPS) {
    for (let at = 0; at < 4 ** z; at++) {
      const tile = await maps.tile(id, {z, x: at >> z, y: at % 2 ** z});
      expect(
        tile.status === 'found' && PNG.sync.read(Buffer.from(tile.bytes)).width,
      ).toBe(8 + 2 * at);
    }
  }
});
