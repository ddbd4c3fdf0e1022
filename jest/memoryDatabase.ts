import initSqlJs from 'sql.js';

import {createDatabase} from '@/services/database/createDatabase';
import type {SqlConnection} from '@/services/database/types';

/** Real SQLite in memory. */
export const openMemoryConnection = async (
  contents?: Uint8Array,
): Promise<SqlConnection & {toFile(): Uint8Array}> => {
  const sqlite = new (await initSqlJs()).Database(
    contents && Uint8Array.from(contents),
  );
  return {
    toFile: () => {
      try {
        return sqlite.export();
      } catch (error) {
        // SQLite cannot copy a file that it cannot open, nor has it changed one.
        if (contents) return contents;
        throw error;
      }
    },
    close: async () => {},
    exec: async sql => void sqlite.exec(sql),
    run: async (sql, values = []) => void sqlite.run(sql, values),
    all: async <Row>(sql: string, values = []) => {
      const statement = sqlite.prepare(sql, values);
      const rows: Row[] = [];
      try {
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.free();
      }
      return rows;
    },
  };
};

export const openMemoryDatabase = (migrations: string[]) =>
  createDatabase(openMemoryConnection, migrations);
