import {throwIfCancelled} from '@/model/async/cancellation';
import {createPacer, type Job} from '@/model/async/pacer';
import type {Bounds} from '@/model/geo/types';
import {levelAt, pointWidthAt} from '@/model/records/outlines';
import type {Outline} from '@/model/records/types';
import {IS_OPEN, withTree} from '@/persistence/records/sql';
import type {Sql, SqlValue} from '@/services/database/types';

/** What the map can take at once without a stutter, in vertices. */
const VIEW_BUDGET = 60_000;
/** What a feature costs beyond its vertices. */
const FEATURE_WEIGHT = 5;
const VERTICES_A_PARSE = 3000;
const CROWD_POINTS = 4;

const IN_VIEW = `
  ${withTree(`NOT isVisible OR ${IS_OPEN}`)}
  SELECT pieceId, itemId, vertices + ${FEATURE_WEIGHT} AS weight, west, south, east, north
  FROM pieces INDEXED BY pieces_by_place
  WHERE south <= ?4 AND north >= ?2 AND ?5 BETWEEN coarsest AND finest
    AND (west <= ?3 AND east >= ?1
      OR west <= ?3 - 360 AND east >= ?1 - 360
      OR west <= ?3 + 360 AND east >= ?1 + 360)
    AND coalesce(itemId = ?6, itemId NOT IN
      (SELECT id FROM tree UNION ALL SELECT rowsId FROM staged_items))`;

/** One piece stands for all that share its box on a grid. */
const ON_GRID = `
  SELECT min(pieceId) AS pieceId, itemId, weight FROM (${IN_VIEW})
  GROUP BY round(west / ?7), round(south / ?7), round(east / ?7), round(north / ?7)`;

/**
 * No rows if the pieces, the largest aside, are over the budget. Otherwise a
 * few rows of JSON, which cross threads far faster than a row a piece would.
 */
const withinBudget = (pieces: string) => `
  WITH found AS MATERIALIZED (${pieces}),
  parts AS (
    SELECT pieceId, items.rowid AS itemRow,
      sum(weight) OVER (ORDER BY items.rowid, pieceId) / ${VERTICES_A_PARSE} AS part
    FROM found CROSS JOIN items ON id = itemId
    WHERE (SELECT total(weight) - max(weight) FROM found) <= ${VIEW_BUDGET}
  )
  SELECT '' AS body WHERE NOT EXISTS (SELECT 1 FROM found)
  UNION ALL
  SELECT group_concat(
    '{"id":' || json_quote(id) || ',"kind":' || json_quote(kind)
    || ',"name":' || json_quote(name) || coalesce(',"style":' || style, '')
    || iif(kind = 'point' AND instr(detail, '"symbol":'),
      ',"symbol":' || json_quote(json_extract(detail, '$.symbol')), '')
    || ',"geometry":' || geometry || '}')
  FROM parts CROSS JOIN pieces USING (pieceId) CROSS JOIN items ON items.rowid = itemRow
  GROUP BY part`;

/** The pieces in a box, at the most detail that the budget allows. */
export const readOutlines = async (
  sql: Sql,
  {west, south, east, north}: Bounds,
  zoom: number,
  onlyId: string | null = null,
  job?: Job,
) => {
  const read = async (pieces: string, level: number, ...more: SqlValue[]) => {
    const rows = await sql.all<{body: string}>(withinBudget(pieces), [
      ...[west, south, east, north],
      ...[level, onlyId, ...more],
    ]);
    throwIfCancelled(job?.signal);
    return rows;
  };

  let rows: {body: string}[] = [];
  for (let level = levelAt(zoom); level >= 0 && !rows.length; level--) {
    rows = await read(IN_VIEW, level);
  }
  const pointDeg = 360 * pointWidthAt(levelAt(zoom));
  for (let cell = CROWD_POINTS; !rows.length; cell *= 2) {
    rows = await read(ON_GRID, 0, cell * pointDeg);
  }

  const pace = createPacer(job);
  const outlines: Outline[] = [];
  for (const {body} of rows) {
    outlines.push(...JSON.parse(`[${body}]`));
    await pace();
  }
  return outlines;
};
