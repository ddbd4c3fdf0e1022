import {asVersion8} from '@/model/backup/identity';
import {openRemote, type Remote} from '@/model/backup/remote';
import type {BackupPorts, Ledger} from '@/model/backup/types';

const CODE_KEY = 'userId';

/** Knows nothing of the server, so it can only ever start a first backup. */
export const freshLedger = (address: string): Ledger => ({
  address,
  version: null,
  stamp: '',
  sequence: 0,
  pages: [],
  unansweredStamps: [],
  isOutOfStep: false,
  plainVersion: null,
  listedAt: 0,
  lastBackupAt: null,
});

/** This install's recovery code, with a ledger that is true to it. */
export const createAccount = (ports: BackupPorts) => {
  const {secureStore, store} = ports;
  let known: Remote | undefined;

  const takeCode = async (code: string) => {
    if (code === known?.code) return known;
    await secureStore.set(CODE_KEY, code);
    return (known = await openRemote(ports, code));
  };

  const takeNewCode = () => takeCode(asVersion8(ports.newId()));

  const ownRemote = async () => {
    if (known) return known;
    const code = await secureStore.get(CODE_KEY);
    if (code) return (known = await openRemote(ports, code));
    // Android's transfer to a new phone brings the records without their code.
    const ledger = (await store.ledger()) ?? ports.plainLedger();
    if (ledger?.version) ports.onCodeReplaced();
    return takeNewCode();
  };

  /** Those settings can outlive the records, and would then vouch for an empty app. */
  const inherited = async ({code}: Remote) => {
    const plain = ports.plainLedger();
    const isTrue =
      plain?.version &&
      code.startsWith(plain.userId) &&
      plain.revision <= (await store.revisionAtUpgrade());
    if (!isTrue) return undefined;
    return {plainVersion: plain.version, lastBackupAt: plain.lastBackupAt};
  };

  return {
    code: async () => (await ownRemote()).code,
    takeCode,
    takeNewCode: async () => void (await takeNewCode()),
    /** Call it once for each upload or restore: damage after that stops the work. */
    open: async () => {
      const remote = await ownRemote();
      let ledger = await store.ledger();
      await ports.salvageEnded();
      if (ledger?.address !== remote.address) {
        ledger = {
          ...freshLedger(remote.address),
          formerStamp: ledger?.stamp || ledger?.formerStamp,
          ...(!ledger && (await inherited(remote))),
        };
        await store.startLedger(ledger);
      }
      return {remote, ledger};
    },
  };
};

export type Account = ReturnType<typeof createAccount>;
