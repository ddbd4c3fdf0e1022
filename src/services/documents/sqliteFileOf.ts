import type {SQLiteDatabase} from 'expo-sqlite';

import type {SqliteFile} from '@/model/customMaps/types';

export const sqliteFileOf = (sqlite: SQLiteDatabase): SqliteFile => ({
  all: sql => sqlite.getAllAsync(sql),
  each: async <Row>(sql: string, take: (row: Row) => Promise<void>) => {
    for await (const row of sqlite.getEachAsync<Row>(sql)) await take(row);
  },
  close: () => sqlite.closeAsync(),
});
