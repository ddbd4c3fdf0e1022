import {buf as crc32} from 'crc-32';

import {blobOf, type HexRow} from '@/model/customMaps/blobs';
import {pictureSize} from '@/model/customMaps/pictureSize';
import type {CustomMap} from '@/model/customMaps/types';
import type {TileId} from '@/model/geo/types';
import {putTiles} from '@/persistence/customMaps/createCustomMapStore';
import {readSurvivors} from '@/services/database/readSurvivors';
import type {Salvage} from '@/services/database/types';
import {checkedFile} from '@/services/drawing/checkedFile';

export type SalvagedMaps = {
  /** The names of the maps that are still listed. */
  kept: string[];
  /** False if any map or tile may have been lost. */
  isWhole: boolean;
};

const TILES_A_QUERY = 10;

const mapOf = (description: string): CustomMap | undefined => {
  try {
    const map = JSON.parse(description);
    const {west, south, east, north} = map.bounds;
    const numbers = [west, south, east, north, map.minZoom, map.maxZoom];
    const isSound =
      typeof map.name === 'string' && numbers.every(Number.isFinite);
    return isSound ? map : undefined;
  } catch {
    return undefined;
  }
};

/** Keeps each map that still has a description and a tile. */
export const salvageCustomMaps =
  (report: (outcome: SalvagedMaps) => void): Salvage =>
  async ({damaged, fresh}) => {
    const maps = new Map<string, CustomMap>();
    const drawable = new Set<string>();
    let isSound = true;
    const hasAllMaps = await readSurvivors<{description: string}>(
      damaged,
      {table: 'maps', columns: 'description'},
      rows => {
        for (const map of rows.map(row => mapOf(row.description))) {
          if (map) maps.set(map.id, map);
          else isSound = false;
        }
      },
    );
    const columns = 'map, z, x, y, hex(bytes) AS hex';
    const hasAllTiles = await readSurvivors<TileId & HexRow & {map: string}>(
      damaged,
      {table: 'tiles', columns, rowsAQuery: TILES_A_QUERY},
      async rows => {
        for (const row of rows.filter(({map}) => maps.has(map))) {
          const bytes = blobOf(row);
          if (pictureSize(bytes) && checkedFile(bytes, crc32)) {
            await putTiles(fresh, row.map, [{...row, bytes}]);
            drawable.add(row.map);
          } else isSound = false;
        }
      },
    );
    const kept = [...maps.values()].filter(map => drawable.has(map.id));
    for (const map of kept) {
      await fresh.run('INSERT OR IGNORE INTO maps VALUES (?, ?)', [
        map.id,
        JSON.stringify(map),
      ]);
    }
    report({
      kept: kept.map(map => map.name),
      isWhole:
        hasAllMaps && hasAllTiles && isSound && kept.length === maps.size,
    });
  };
