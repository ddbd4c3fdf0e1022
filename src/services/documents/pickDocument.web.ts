import {getDocumentAsync} from 'expo-document-picker';
import {deserializeDatabaseAsync} from 'expo-sqlite';

import {checkSizeInMemory} from '@/model/formats/limits';
import {sqliteFileOf} from '@/services/documents/sqliteFileOf';
import type {PickedDocument} from '@/services/documents/types';

/** Header bytes that are 2 in a file saved with a write-ahead log. */
const JOURNAL_MODE_AT = [18, 19];

export const pickDocument = async (): Promise<PickedDocument | undefined> => {
  const asset = (await getDocumentAsync({base64: false})).assets?.[0];
  if (!asset?.file) return undefined;
  const {file, uri} = asset;
  return {
    name: file.name,
    size: file.size,
    read: async (start, end) =>
      new Uint8Array(await file.slice(start, end).arrayBuffer()),
    openSqlite: async () => {
      checkSizeInMemory(file.size);
      const bytes = new Uint8Array(await file.arrayBuffer());
      // SQLite will not open such a file from memory.
      for (const at of JOURNAL_MODE_AT) bytes[at] = 1;
      return sqliteFileOf(await deserializeDatabaseAsync(bytes));
    },
    release: () => URL.revokeObjectURL(uri),
  };
};
