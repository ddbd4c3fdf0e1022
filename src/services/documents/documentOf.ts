import {File, FileMode} from 'expo-file-system';
import {openDatabaseAsync} from 'expo-sqlite';

import {sqliteFileOf} from '@/services/documents/sqliteFileOf';
import type {PickedDocument} from '@/services/documents/types';

/**
 * Reads the app's own copy of a file. On Android, `bytes()` and SQLite's
 * deserialising would each put all of it on the Java heap.
 */
export const documentOf = (copy: File, name: string): PickedDocument => ({
  name,
  size: copy.size,
  read: async (start, end) => {
    const handle = copy.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(end - start);
    } finally {
      handle.close();
    }
  },
  openSqlite: async () => {
    // Both parts stay percent-encoded, since the library parses them as a URI.
    const slash = copy.uri.lastIndexOf('/');
    const [folder, file] = [
      copy.uri.slice(0, slash),
      copy.uri.slice(slash + 1),
    ];
    return sqliteFileOf(
      await openDatabaseAsync(file, {useNewConnection: true}, folder),
    );
  },
  release: () => copy.delete(),
});
