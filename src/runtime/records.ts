import {createRecordStore} from '@/persistence/records/createRecordStore';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {removeDiscardedFiles} from '@/persistence/records/removeDiscardedFiles';
import {showError} from '@/runtime/notices';
import {openDatabase} from '@/services/database/openDatabase';
import {PAGE_BYTES} from '@/services/database/pageBytes';
import {openFileStore} from '@/services/files/openFileStore';

const database = openDatabase('records.db', RECORD_MIGRATIONS, {
  pragmas: `PRAGMA page_size = ${PAGE_BYTES}; PRAGMA cache_size = -16000;`,
});

export const records = createRecordStore(database);

/** Holds the file at each photo's `path`, for as long as the photo exists. */
export const photoFiles = openFileStore('photos');

records.onChange(
  () => void removeDiscardedFiles(database, photoFiles).catch(showError),
);
