import {createElevationService} from '@/model/elevation/createElevationService';
import {storeHeights} from '@/model/elevation/needs';
import {tileAt, tileBounds, tileKey} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {loadPeaks} from '@/model/landmarks/peaks';
import {PANORAMA_REACH} from '@/model/panorama/horizon';
import type {Drawing} from '@/model/pictures/types';
import {storeSightData} from '@/model/sight/needs';
import {loadSurroundings} from '@/model/sight/surroundings';
import type {TileNeed, TileSource} from '@/model/tiles/types';

const keyOf = ({set, tile}: TileNeed) => `${set.id}/${tileKey(tile)}`;

const download = async (
  place: LatLon,
  ...stores: (typeof storeSightData)[]
) => {
  const stored = new Set<string>();
  for (const store of stores) {
    await store(tileAt(place, 13), async need => {
      stored.add(keyOf(need));
      return 'absent';
    });
  }
  return stored;
};

test.each([
  {lat: 35.6252, lon: 139.2436},
  {lat: 47.27, lon: 11.39},
])(
  'a panorama from a downloaded block’s corners has no gaps offline: %j',
  async place => {
    const stored = await download(place, storeHeights, storeSightData);

    const tiles: TileSource = {
      get: async (set, tile) => ({
        status: stored.has(keyOf({set, tile})) ? 'absent' : 'unreachable',
      }),
      discard: async () => {},
    };
    const elevation = createElevationService({
      tileSource: tiles,
      drawing: {} as Drawing,
    });
    const {west, south, east, north} = tileBounds(tileAt(place, 13));
    for (const corner of [
      {lat: north, lon: west},
      {lat: south, lon: east},
    ]) {
      const {basis} = await loadSurroundings(
        {elevation, tiles},
        corner,
        PANORAMA_REACH,
      );
      expect(basis.hasGaps).toBe(false);
      expect((await loadPeaks(tiles, corner)).hasGaps).toBe(false);
    }
  },
);

test('buildings are stored only where their terms allow', async () => {
  const count = (stored: Set<string>, prefix: string) =>
    [...stored].filter(key => key.startsWith(prefix)).length;
  const tokyo = await download({lat: 35.68, lon: 139.76}, storeSightData);
  expect(count(tokyo, 'plateau-tokyo/16/')).toBe(64);
  expect(count(tokyo, 'openfreemap/14/')).toBe(0);
  expect(count(tokyo, 'openfreemap/')).toBeLessThan(25);
});
