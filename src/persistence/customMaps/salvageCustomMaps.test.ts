import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';

import {
  createCustomMapStore,
  CUSTOM_MAP_MIGRATIONS,
} from '@/persistence/customMaps/createCustomMapStore';
import {
  salvageCustomMaps,
  type SalvagedMaps,
} from '@/persistence/customMaps/salvageCustomMaps';
import {quarteredPng} from '@testing/customMaps';
import {damagedCopies, openRecoverable} from '@testing/damage';

const FILE = gunzipSync(readFileSync('jest/frozen/custom-maps-1.db.gz'));
const TILES = 80;
/** The schema and the list of maps, without which no tile has a meaning. */
const VITAL_PAGES = 4;

it.each(damagedCopies(FILE))(
  'opens with $name, and says what it kept',
  async ({bytes, harm, page}) => {
    let told: SalvagedMaps | undefined;
    const {database, salvaged} = openRecoverable(
      bytes,
      CUSTOM_MAP_MIGRATIONS,
      salvageCustomMaps(outcome => (told = outcome)),
    );
    const maps = createCustomMapStore(database);
    expect(await salvaged()).toBe(true);

    const listed = await maps.list();
    expect(told?.kept).toEqual(listed.map(map => map.name));
    let found = 0;
    for (const {id, maxZoom: z} of listed) {
      for (let at = 0; at < 4 ** z; at++) {
        const tile = await maps.tile(id, {z, x: at >> z, y: at % 2 ** z});
        if (tile.status !== 'found') continue;
        expect(quarteredPng(8 + 2 * at).equals(tile.bytes)).toBe(true);
        found++;
      }
    }
    expect(told?.isWhole).toBe(found === TILES);
    if (page >= VITAL_PAGES && harm !== 'cut') {
      expect(found).toBeGreaterThan(TILES / 2);
    }

    const bounds = {west: 0, south: 0, east: 1, north: 1};
    await maps.add('new', async () => ({
      name: 'New',
      bounds,
      minZoom: 0,
      maxZoom: 0,
    }));
    expect(await maps.list()).toHaveLength(listed.length + 1);
  },
);
