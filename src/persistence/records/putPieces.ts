import {LEVEL_ZOOMS} from '@/model/records/outlines';
import {putRows, type Pace, type Row} from '@/persistence/records/sql';
import type {Sql} from '@/services/database/types';

const IDS_A_LEVEL = 2 ** 28;

/**
 * Each level has its own range of ids, and so its own pages of the file.
 * Otherwise a wide view would read a page of fine detail for every item.
 */
export const putPieces = async (sql: Sql, pieces: Row[], pace?: Pace) => {
  for (const level of LEVEL_ZOOMS.keys()) {
    const rows = pieces.filter(piece => piece.coarsest === level);
    if (rows.length === 0) continue;
    const [{last}] = await sql.all<{last: number}>(
      `SELECT coalesce(max(pieceId), ?1) AS last FROM pieces
       WHERE pieceId BETWEEN ?1 AND ?2`,
      [level * IDS_A_LEVEL, (level + 1) * IDS_A_LEVEL - 1],
    );
    rows.forEach((row, at) => (row.pieceId = last + 1 + at));
    await putRows(sql, 'pieces', rows, pace);
  }
};
