import {createRecordStore} from '@/persistence/records/createRecordStore';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {removeDiscardedFiles} from '@/persistence/records/removeDiscardedFiles';
import {salvageRecords} from '@/persistence/records/salvageRecords';
import {showError, showNotice} from '@/runtime/notices';
import {openDatabase} from '@/services/database/openDatabase';
import {PAGE_BYTES} from '@/services/database/pageBytes';
import type {Salvage} from '@/services/database/types';
import {openFileStore} from '@/services/files/openFileStore';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {changeWarnings} from '@/store/warningsSlice';
import {i18n} from '@/translations/i18n';

let salvaging: Promise<unknown> = Promise.resolve();

export const salvageEnded = () => salvaging;

const salvage: Salvage = async files => {
  const notice = i18n.t('account.damage.salvaging');
  showNotice(notice);
  const work = salvageRecords(files, {
    nameOfUnknown: () => i18n.t('account.damage.recovered_name'),
    onProgress: () => records.announceChange(),
    freeBytes: () => photoFiles.freeBytes(),
  });
  salvaging = work.catch(showError);
  store.dispatch(changeWarnings({damage: await work}));
  if (store.getState().status.notice === notice) {
    store.dispatch(changeStatus({notice: null}));
  }
};

const database = openDatabase('records.db', RECORD_MIGRATIONS, {
  pragmas: `PRAGMA page_size = ${PAGE_BYTES}; PRAGMA cache_size = -16000;`,
  salvage,
});

export const records = createRecordStore(database);

/** Holds the file at each photo's `path`, for as long as the photo exists. */
export const photoFiles = openFileStore('photos');

records.onChange(
  () => void removeDiscardedFiles(database, photoFiles).catch(showError),
);

/** To SQLite, a file that was cut to nothing or removed is simply a new one. */
export const watchForEmptiedRecords = async () => {
  const noteUse = () => store.dispatch(changeWarnings({hasHadRecords: true}));
  const {hasHadRecords} = store.getState().warnings;
  records.onChange(noteUse);
  if ((await records.revision()) > 0) return void noteUse();
  if (!hasHadRecords) return;
  const damage = {kept: 0, partlyKept: [], lost: [], mayHaveLostMore: true};
  store.dispatch(changeWarnings({damage, hasHadRecords: false}));
};
