import {blobOf, type HexRow} from '@/model/customMaps/blobs';
import {pictureSize} from '@/model/customMaps/pictureSize';
import {
  MAX_MAP_ZOOM,
  type MapReader,
  type MapTile,
  type SqliteFile,
} from '@/model/customMaps/types';
import {UserError} from '@/model/errors/UserError';
import {withoutExtension} from '@/model/formats/names';
import type {Pace} from '@/model/formats/types';
import {tileBounds, tileKey} from '@/model/geo/mercator';
import type {Bounds, TileId} from '@/model/geo/types';
import {unionOf} from '@/model/geo/union';

const TILES_PER_STEP = 50;

type Extent = Record<'z' | 'count' | 'x0' | 'x1' | 'y0' | 'y1', number>;

const isOnGrid = ({z, x0, x1, y0, y1}: Extent) =>
  [z, x0, x1, y0, y1].every(value => Number.isInteger(value) && value >= 0) &&
  z <= 30 &&
  Math.max(x1, y1) < 2 ** z;

/** A coarse tile reaches far beyond what the map is of, so finer ones lead. */
const boundsOfTiles = (coarseFirst: Extent[]) =>
  coarseFirst.reduceRight<Bounds | undefined>((finer, {z, x0, x1, y0, y1}) => {
    const first = tileBounds({z, x: x0, y: y0});
    const last = tileBounds({z, x: x1, y: y1});
    const whole = {...first, east: last.east, south: last.south};
    if (!finer) return whole;
    const coversMore =
      first.east <= finer.west ||
      first.south >= finer.north ||
      last.west >= finer.east ||
      last.north <= finer.south;
    return coversMore ? unionOf([finer, whole]) : finer;
  }, undefined)!;

/** The tiles say what the map is, since its metadata may be absent or wrong. */
export const readMbtiles =
  (fileName: string, open: () => Promise<SqliteFile>, pace: Pace): MapReader =>
  async keep => {
    const sqlite = await open();
    const ask = <Row>(sql: string) =>
      sqlite.all<Row>(sql).catch(() => {
        throw new UserError('transfer.errors.mbtiles');
      });

    try {
      const [scheme, name] = await Promise.all(
        ['scheme', 'name'].map(key =>
          ask<{value: unknown}>(
            `SELECT value FROM metadata WHERE name = '${key}'`,
          ).then(
            ([row]) => String(row?.value ?? ''),
            () => '',
          ),
        ),
      );
      const y =
        scheme === 'xyz' ? 'tile_row' : '(1 << zoom_level) - 1 - tile_row';
      const [plainTable] = await ask(
        `SELECT 1 FROM sqlite_master
         WHERE name = 'tiles' AND type = 'table' AND sql NOT LIKE '%WITHOUT%'`,
      );
      const tiles = `(SELECT ${plainTable ? 'rowid AS id,' : ''} zoom_level AS z, tile_column AS x, ${y} AS y,
        tile_data AS bytes FROM tiles
        WHERE length(tile_data) > 0 AND zoom_level <= ${MAX_MAP_ZOOM})`;
      const extents = await ask<Extent>(
        `SELECT z, count(*) AS count, min(x) AS x0, max(x) AS x1,
         min(y) AS y0, max(y) AS y1 FROM ${tiles} GROUP BY z ORDER BY z`,
      );
      if (extents.length === 0 || !extents.every(isOnGrid)) {
        throw new UserError('transfer.errors.mbtiles');
      }

      const total = extents.reduce((sum, {count}) => sum + count, 0);
      const batch: MapTile[] = [];
      let done = 0;
      // Only a fault in reading is the file's.
      let isReading = true;
      const take = async (row: TileId & HexRow) => {
        isReading = false;
        const bytes = blobOf(row);
        if (!pictureSize(bytes)) {
          const value = tileKey(row);
          throw new UserError('transfer.errors.mbtiles_tile', {value});
        }
        batch.push({z: row.z, x: row.x, y: row.y, bytes});
        if (batch.length === TILES_PER_STEP) await keep(batch.splice(0));
        await pace(++done / total);
        isReading = true;
      };
      const columns = 'z, x, y, hex(bytes) AS hex';
      // Each query crosses threads, so rows come in pages where they have ids.
      const readPages = async () => {
        for (let after = ''; done < total;) {
          const rows = await sqlite.all<TileId & HexRow & {id: string}>(
            `SELECT CAST(t.id AS TEXT) AS id, ${columns} FROM ${tiles} AS t
             ${after} ORDER BY t.id LIMIT ${TILES_PER_STEP}`,
          );
          if (rows.length === 0) return;
          after = `WHERE t.id > ${rows[rows.length - 1].id}`;
          for (const row of rows) await take(row);
        }
      };
      await (
        plainTable
          ? readPages()
          : sqlite.each(`SELECT ${columns} FROM ${tiles}`, take)
      ).catch(error => {
        throw isReading ? new UserError('transfer.errors.mbtiles') : error;
      });
      if (batch.length > 0) await keep(batch);

      return {
        name: name || withoutExtension(fileName),
        bounds: boundsOfTiles(extents),
        minZoom: extents[0].z,
        maxZoom: extents[extents.length - 1].z,
      };
    } finally {
      await sqlite.close();
    }
  };
