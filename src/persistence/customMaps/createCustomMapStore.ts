import {createNanoEvents} from 'nanoevents';
import PQueue from 'p-queue';

import {blobOf, type HexRow} from '@/model/customMaps/blobs';
import type {CustomMap, MapReader, MapTile} from '@/model/customMaps/types';
import type {TileId} from '@/model/geo/types';
import type {TileResult} from '@/model/tiles/types';
import type {Database, Sql} from '@/services/database/types';

export const CUSTOM_MAP_MIGRATIONS = [
  `CREATE TABLE maps (id TEXT PRIMARY KEY, description TEXT NOT NULL);
   CREATE TABLE tiles (
     map TEXT, z INTEGER, x INTEGER, y INTEGER, bytes BLOB NOT NULL,
     PRIMARY KEY (map, z, x, y))`,
];

export const putTiles = (sql: Sql, id: string, tiles: MapTile[]) =>
  sql.run(
    `INSERT OR REPLACE INTO tiles VALUES ${tiles.map(() => '(?,?,?,?,?)')}`,
    tiles.flatMap(({z, x, y, bytes}) => [id, z, x, y, bytes]),
  );

export const createCustomMapStore = (database: Database) => {
  const events = createNanoEvents<{change: () => void}>();
  const changes = new PQueue({concurrency: 1});

  // A map is listed only once all its tiles are in. Tiles with no map are what
  // a removal, or an import that failed or was killed, has left behind.
  const change = (work: () => Promise<void>) =>
    changes.add(async () => {
      try {
        await work();
        events.emit('change');
      } finally {
        await database.run(
          'DELETE FROM tiles WHERE map NOT IN (SELECT id FROM maps)',
        );
      }
    });

  return {
    list: async () =>
      (
        await database.all<{description: string}>(
          'SELECT description FROM maps ORDER BY rowid',
        )
      ).map((row): CustomMap => JSON.parse(row.description)),

    tile: async (id: string, {z, x, y}: TileId): Promise<TileResult> => {
      const [row] = await database.all<HexRow>(
        `SELECT hex(bytes) AS hex FROM tiles
         WHERE map = ? AND z = ? AND x = ? AND y = ?`,
        [id, z, x, y],
      );
      return row ? {status: 'found', bytes: blobOf(row)} : {status: 'absent'};
    },

    /** All or nothing. */
    add: async (id: string, read: MapReader) => {
      let map!: CustomMap;
      await change(async () => {
        map = {id, ...(await read(tiles => putTiles(database, id, tiles)))};
        await database.run('INSERT INTO maps VALUES (?, ?)', [
          id,
          JSON.stringify(map),
        ]);
      });
      return map;
    },

    remove: async (id: string) => {
      await change(() => database.run('DELETE FROM maps WHERE id = ?', [id]));
      await database.run('VACUUM');
    },

    /** Tells listeners of a change that was made underneath, by a salvage. */
    refresh: () => events.emit('change'),

    /** Returns the way to stop. */
    onChange: (listener: () => void) => events.on('change', listener),
  };
};
