import type {Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {freshLedger, type Account} from '@/model/backup/account';
import type {Restoration} from '@/model/backup/BackupStore';
import {draftChanges} from '@/model/backup/draft';
import {mayHavePlainBackup} from '@/model/backup/identity';
import {readPlainHeader, readPlainRecords} from '@/model/backup/plainArchive';
import {openRemote, type Remote} from '@/model/backup/remote';
import {sealedSource, type Source} from '@/model/backup/sources';
import {stageRecords, type BaseOf} from '@/model/backup/stageRecords';
import {BackupError, type BackupPorts, type Ledger} from '@/model/backup/types';

export type Restored = {
  items: number;
  photos: number;
  /** Listed by the archive, but the server does not have them whole. */
  missingItems: number;
  missingPhotos: number;
};

type Plan = {
  source: Source;
  firstLaunchAt?: number;
  /** `known` is this install's ledger, if it is for this backup. */
  relate(known: Ledger | undefined): {
    baseOf: BaseOf;
    adopt(takenIds: Set<string>): Restoration['adoption'];
  };
};

const STAGING_SHARE = 0.95;

export const discardStaged = async (ports: BackupPorts, before?: number) => {
  for (const path of await ports.store.discardStaged(before)) {
    await ports.photoFiles.remove(path);
  }
};

const planSealed = async (remote: Remote, job: Job) => {
  const download = await remote.getArchive(job.signal);
  if (!download) return undefined;
  const {archive, version} = download;
  const {stamp, sequence, pages, savedAt, firstLaunchAt} = archive;
  const {source, texts} = sealedSource(remote, archive);
  const relate: Plan['relate'] = known => {
    // A server that was put back to an earlier day must not undo later edits.
    const follows =
      !!known?.version && (stamp === known.stamp || sequence > known.sequence);
    const ledger = {
      ...freshLedger(remote.address),
      ...{version, stamp, sequence, pages, lastBackupAt: savedAt},
      plainVersion: known?.plainVersion ?? null,
    };
    return {
      baseOf: base => (follows ? base : undefined),
      adopt: takenIds => ({
        ledger,
        entries: texts.map(text => ({...text, isTaken: takenIds.has(text.id)})),
        keepsSentPhotos: follows,
      }),
    };
  };
  return {source, firstLaunchAt, relate};
};

/** The first release's backup, which the next upload replaces and then erases. */
const planPlain = async ({server}: BackupPorts, remote: Remote, job: Job) => {
  const {code, address} = remote;
  if (!mayHavePlainBackup(code)) return undefined;
  const download = await server.getArchive(code, job.signal);
  if (!download) return undefined;
  const {bytes, version: plainVersion} = download;
  const {stamp, savedAt, firstLaunchAt} = await readPlainHeader(bytes, {
    signal: job.signal,
  });
  const source: Source = {
    stamp,
    read: readPlainRecords(bytes),
    photo: (id, signal) => server.getPhoto(code, id, signal),
  };
  const relate: Plan['relate'] = known => {
    const ledger = {
      ...freshLedger(address),
      plainVersion,
      lastBackupAt: savedAt,
    };
    return {
      // All that differs from an archive which this install wrote is newer.
      baseOf: (_, theirs) =>
        known?.plainVersion === plainVersion ? theirs : undefined,
      adopt: () =>
        known?.version
          ? undefined
          : {ledger, entries: [], keepsSentPhotos: false},
    };
  };
  return {source, firstLaunchAt, relate, plainVersion};
};

const merge = async (
  ports: BackupPorts,
  account: Account,
  remote: Remote,
  {source, firstLaunchAt, relate}: Plan,
  job: Job,
): Promise<Restored> => {
  const {store} = ports;
  // What was fetched stays staged, so an edit made meanwhile costs little.
  for (;;) {
    const {ledger} = await account.open();
    const {baseOf, adopt} = relate(
      ledger.address === remote.address ? ledger : undefined,
    );
    // These records grew out of that very archive, so all that differs is newer.
    const isFormer =
      !!ledger.formerStamp && ledger.formerStamp === source.stamp;
    await store.noteNewVertices();
    await draftChanges(ports, job.signal);
    const staging = partOf(job, 0, STAGING_SHARE);
    const found = await stageRecords(
      ports,
      source,
      isFormer ? (_, theirs) => theirs : baseOf,
      staging,
    );
    const {change, stagedItemIds, missingItems, missingPhotos} = found;
    const restoration = {
      change,
      stagedItemIds,
      adoption: adopt(found.takenIds),
    };
    if (!(await store.commit(restoration, partOf(job, STAGING_SHARE, 1)))) {
      continue;
    }
    await account.takeCode(remote.code);
    if (firstLaunchAt !== undefined) {
      await ports.trial.recallFirstLaunch(firstLaunchAt);
    }
    const items = found.folderOf.size + change.palettes.length;
    return {items, photos: change.photos.length, missingItems, missingPhotos};
  }
};

/** Adds a backup to the device, all or nothing, and takes on its code. */
export const restore = async (
  ports: BackupPorts,
  account: Account,
  code: string,
  job: Job = {},
): Promise<Restored> => {
  const remote = await openRemote(ports, code);
  // Both exist in mid-move, or if a device on the first release still uploads.
  const sealed = await planSealed(remote, job);
  const plain = await planPlain(ports, remote, job);
  const plans = [sealed, plain].filter(plan => plan !== undefined);
  if (plans.length === 0) throw new BackupError('not_found');

  const total = {items: 0, photos: 0, missingItems: 0, missingPhotos: 0};
  try {
    for (const [at, plan] of plans.entries()) {
      const share = partOf(job, at / plans.length, (at + 1) / plans.length);
      const restored = await merge(ports, account, remote, plan, share);
      total.items += restored.items;
      total.photos += restored.photos;
      total.missingItems += restored.missingItems;
      // The second backup may hold the photos that the first did not.
      total.missingPhotos = Math.max(
        restored.missingPhotos,
        total.missingPhotos - restored.photos,
      );
    }
  } catch (error) {
    const canResume = (error as BackupError).problem === 'unreachable';
    if (!canResume) await discardStaged(ports);
    throw error;
  }
  if (plain) await ports.store.changeLedger({plainVersion: plain.plainVersion});
  await discardStaged(ports);
  return total;
};
