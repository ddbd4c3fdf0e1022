import {deserializeDatabaseAsync} from 'expo-sqlite';

import type {SqliteFile} from '@/model/customMaps/types';

export const openSqliteFile = async (
  bytes: Uint8Array,
): Promise<SqliteFile> => {
  const sqlite = await deserializeDatabaseAsync(bytes);
  return {
    all: sql => sqlite.getAllAsync(sql),
    close: () => sqlite.closeAsync(),
  };
};
