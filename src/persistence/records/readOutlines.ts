import type {Geometry} from 'geojson';
import QuickLRU from 'quick-lru';

import {createPacer} from '@/model/async/pacer';
import type {Bounds} from '@/model/geo/types';
import {batchesOf} from '@/model/records/batches';
import {levelAt, pointWidthAt} from '@/model/records/outlines';
import type {Outline} from '@/model/records/types';
import {IS_OPEN, LIST, withTree} from '@/persistence/records/sql';
import type {Sql, SqlValue} from '@/services/database/types';

/** What the map can take at once without a stutter, in vertices. */
const VIEW_BUDGET = 60_000;
/** What a feature costs beyond its vertices. */
const FEATURE_WEIGHT = 8;
const VERTICES_A_QUERY = 4000;
const CACHED_PIECES = 5000;

const IN_VIEW = `
  ${withTree(`NOT isVisible OR ${IS_OPEN}`)}
  SELECT pieceId, vertices + ${FEATURE_WEIGHT} AS weight, west, south, east, north
  FROM pieces INDEXED BY pieces_by_place
  WHERE south <= ?4 AND north >= ?2 AND ?5 BETWEEN coarsest AND finest
    AND (west <= ?3 AND east >= ?1
      OR west <= ?3 - 360 AND east >= ?1 - 360
      OR west <= ?3 + 360 AND east >= ?1 + 360)
    AND coalesce(itemId = ?6, itemId NOT IN (SELECT id FROM tree))`;

type Entry = {pieceId: number; weight: number};

/** The pieces in a box, at the most detail that the budget allows. */
const choosePieces = async (
  sql: Sql,
  box: Bounds,
  zoom: number,
  onlyId: string | null,
) => {
  const viewAt = (level: number) => [
    box.west,
    box.south,
    box.east,
    box.north,
    level,
    onlyId,
  ];
  const fits = async (query: string, values: SqlValue[]) => {
    const [{total}] = await sql.all<{total: number}>(
      `SELECT total(weight) AS total FROM (${query})`,
      values,
    );
    return total <= VIEW_BUDGET;
  };
  const select = (query: string, values: SqlValue[]) =>
    sql.all<Entry>(
      `SELECT pieceId, weight FROM (${query}) ORDER BY pieceId`,
      values,
    );

  for (let level = levelAt(zoom); level >= 0; level--) {
    if (await fits(IN_VIEW, viewAt(level))) {
      return select(IN_VIEW, viewAt(level));
    }
  }
  // There are too many items: one stands for all that share its box on a grid.
  const onGrid = `SELECT min(pieceId) AS pieceId, weight FROM (${IN_VIEW})
    GROUP BY ${['west', 'south', 'east', 'north'].map(side => `round(${side} / ?7)`)}`;
  let cellDeg = 360 * pointWidthAt(levelAt(zoom)) * 4;
  while (!(await fits(onGrid, [...viewAt(0), cellDeg]))) cellDeg *= 2;
  return select(onGrid, [...viewAt(0), cellDeg]);
};

export const createOutlineReader = (sql: Sql) => {
  // A piece never changes, and its id is never used again.
  const geometries = new QuickLRU<number, Geometry>({maxSize: CACHED_PIECES});

  return async (bounds: Bounds, zoom: number, onlyId?: string) => {
    const entries = await choosePieces(sql, bounds, zoom, onlyId ?? null);
    const pace = createPacer();
    const outlines: Outline[] = [];
    for (const batch of batchesOf(entries, VERTICES_A_QUERY, e => e.weight)) {
      const ids = batch.map(entry => entry.pieceId);
      const known = new Map(ids.map(id => [id, geometries.get(id)]));
      const rows = await sql.all<
        Pick<Outline, 'id' | 'kind' | 'name'> & {
          pieceId: number;
          style: string | null;
          text: string;
        }
      >(
        `SELECT pieceId, id, kind, name, style,
           CASE WHEN pieceId IN ${LIST} THEN geometry END AS text
         FROM pieces JOIN items ON id = itemId WHERE pieceId IN ${LIST}`,
        [JSON.stringify(ids.filter(id => !known.get(id))), JSON.stringify(ids)],
      );
      for (const {pieceId, id, kind, name, style, text} of rows) {
        const geometry: Geometry = known.get(pieceId) ?? JSON.parse(text);
        geometries.set(pieceId, geometry);
        outlines.push({
          id,
          kind,
          name,
          style: style ? JSON.parse(style) : undefined,
          geometry,
        });
      }
      await pace();
    }
    return outlines;
  };
};
