import type {Sql} from '@/services/database/types';
import type {FileStore} from '@/services/files/types';

/**
 * Files cannot join a transaction, so a removed photo leaves its path behind,
 * and the path is forgotten only once the file has gone.
 */
export const removeDiscardedFiles = async (
  sql: Sql,
  files: Pick<FileStore, 'remove'>,
) => {
  const discarded = await sql.all<{path: string; isInUse: number}>(
    `SELECT path, path IN (SELECT path FROM photos)
       OR path IN (SELECT path FROM staged_files) AS isInUse
     FROM discarded_files`,
  );
  for (const {path, isInUse} of discarded) {
    if (!isInUse) await files.remove(path);
    await sql.run('DELETE FROM discarded_files WHERE path = ?', [path]);
  }
};
