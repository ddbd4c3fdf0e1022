import type {BackupPorts, Ledger} from '@/model/backup/types';

/** Knows nothing of the server, so it can only ever start a first backup. */
export const freshLedger = (userId: string): Ledger => ({
  userId,
  version: null,
  revision: 0,
  unansweredStamps: [],
  sentPhotoIds: [],
  lastBackupAt: null,
});

/** Enough to tell identities apart. The secret itself stays in secure storage. */
const ownerOf = (userId: string) => userId.slice(0, 8);

/** Keeps the ledger true to this install's identity and records. */
export const createLedgerBook = (ports: BackupPorts) => {
  const {secureStore, savedLedger, records, newId} = ports;
  let ledger: Ledger | undefined;

  const write = async (next: Ledger) => {
    if (next.userId !== ledger?.userId) {
      await secureStore.set('userId', next.userId);
    }
    ledger = next;
    savedLedger.save({...next, userId: ownerOf(next.userId)});
    return next;
  };

  const load = async () => {
    const userId = (await secureStore.get('userId')) ?? newId();
    const saved = savedLedger.load();
    // The ledger can outlive the records, as when a system restores settings
    // alone. Trusting it would upload an empty app over the backup.
    const isTrue =
      saved?.userId === ownerOf(userId) &&
      saved.revision <= (await records.revision());
    return write(isTrue ? {...saved, userId} : freshLedger(userId));
  };

  const read = async () => ledger ?? load();

  return {
    read,
    write,
    change: async (changes: Partial<Ledger>) =>
      write({...(await read()), ...changes}),
  };
};

export type LedgerBook = ReturnType<typeof createLedgerBook>;
