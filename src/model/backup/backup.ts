import PQueue from 'p-queue';

import {isCancellation} from '@/model/async/cancellation';
import type {Job} from '@/model/async/pacer';
import {createAccount} from '@/model/backup/account';
import {discardStaged, restore} from '@/model/backup/restore';
import {
  BackupError,
  type BackupPorts,
  type Problem,
} from '@/model/backup/types';
import {createUploader} from '@/model/backup/upload';

/** Edits made within this time of each other go in one upload. */
export const SETTLE_MS = 5000;
export const FIRST_RETRY_MS = 30_000;
const LAST_RETRY_MS = 30 * 60_000;
/** How long the work of a restore that was cut off is kept for the next try. */
const RESUMABLE_MS = 86_400_000;

/** Waiting will not cure the others, so they wait for a change or the user. */
const PASSING_PROBLEMS: Problem[] = ['unreachable', 'server_full', 'device'];

/** Backs up by itself while it is allowed to, and restores when asked. */
export const createBackup = (ports: BackupPorts) => {
  const account = createAccount(ports);
  const uploader = createUploader(ports, account);
  const turns = new PQueue({concurrency: 1});
  let isAllowed = false;
  let mayUseMetered = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let uploading: AbortController | undefined;
  let retryMs = FIRST_RETRY_MS;

  const report = async () => {
    ports.onState({userId: await account.code()});
    const {lastBackupAt} = (await account.open()).ledger;
    ports.onState({lastBackupAt, hasChanges: await uploader.hasChanges()});
  };

  const succeed = () => {
    retryMs = FIRST_RETRY_MS;
    mayUseMetered = false;
    ports.onState({state: 'idle', problem: null});
  };

  const fail = (error: unknown) => {
    if (isCancellation(error)) return ports.onState({state: 'idle'});
    const problem = error instanceof BackupError ? error.problem : 'device';
    ports.onState({state: problem === 'metered' ? 'idle' : 'failed', problem});
    if (!PASSING_PROBLEMS.includes(problem)) return;
    schedule(retryMs);
    retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
  };

  const backUpNow = async () => {
    clearTimeout(timer);
    await turns.add(async () => {
      if (!isAllowed) return;
      uploading = new AbortController();
      await uploader
        .upload(uploading.signal, () => ports.isMetered() && !mayUseMetered)
        .finally(report)
        .then(succeed, fail);
    });
  };

  const schedule = (delayMs: number) => {
    clearTimeout(timer);
    if (isAllowed) timer = setTimeout(backUpNow, delayMs);
  };

  /** Work that the user waits for goes ahead of an upload, which follows it. */
  const takeOver = <Result>(work: () => Promise<Result>) => {
    uploading?.abort();
    return turns.add(
      async () => {
        try {
          const result = await work();
          await report();
          succeed();
          return result;
        } finally {
          schedule(0);
        }
      },
      {priority: 1, throwOnTimeout: true},
    );
  };

  ports.records.onChange(() => {
    ports.onState({hasChanges: true});
    schedule(SETTLE_MS);
  });
  void turns.add(() =>
    report()
      .then(() => discardStaged(ports, Date.now() - RESUMABLE_MS))
      .catch(fail),
  );

  return {
    backUpNow,
    /** The user has asked for a large upload to go over a metered connection. */
    backUpAnyway: () => {
      mayUseMetered = true;
      return backUpNow();
    },
    /** Allowed means turned on, and with the network up. */
    allow: (mayUpload: boolean) => {
      isAllowed = mayUpload;
      if (!isAllowed) uploading?.abort();
      schedule(SETTLE_MS);
    },
    /** With no `code`, from this install's own backup. */
    restore: (code?: string, job?: Job) =>
      takeOver(async () =>
        restore(ports, account, code ?? (await account.code()), job),
      ),
    /** Takes a new identity, and leaves the old one's backup as it is. */
    startAfresh: () => takeOver(account.takeNewCode),
  };
};

export type Backup = ReturnType<typeof createBackup>;
