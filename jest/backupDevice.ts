import {randomUUID} from 'node:crypto';

import {createBackup} from '@/model/backup/backup';
import type {createMemoryServer} from '@/model/backup/memoryServer';
import type {
  BackupPorts,
  BackupServer,
  BackupState,
  Ledger,
} from '@/model/backup/types';
import {createMemorySecureStore} from '@/model/entitlement/memorySecureStore';
import {
  aFolder,
  aPoint,
  aRoute,
  aTrack,
  openMemoryRecords,
  walkOf,
} from '@testing/items';

const aSavedLedger = (): BackupPorts['savedLedger'] => {
  let saved: Ledger | undefined;
  return {load: () => saved, save: ledger => (saved = ledger)};
};

type Kept = Pick<BackupPorts, 'records' | 'secureStore' | 'savedLedger'> & {
  files: Map<string, Uint8Array>;
};

/** An app that has just started, with whatever `kept` survived from before. */
export const launchDevice = (
  server: BackupServer,
  kept: Partial<Kept> = {},
) => {
  const {
    records = openMemoryRecords(),
    secureStore = createMemorySecureStore(),
    savedLedger = aSavedLedger(),
    files = new Map<string, Uint8Array>(),
  } = kept;
  const state: Partial<BackupState> = {};
  const recalled: number[] = [];
  const backup = createBackup({
    server,
    records,
    secureStore,
    savedLedger,
    photoFiles: {
      read: async path => files.get(path),
      write: async (path, bytes) => void files.set(path, bytes),
      remove: async path => void files.delete(path),
    },
    trial: {
      firstLaunchAt: () => 1234,
      recallFirstLaunch: async time => recalled.push(time),
    },
    newId: randomUUID,
    nameCopy: name => `${name} copy`,
    onState: changes => Object.assign(state, changes),
  });
  backup.allow(true);
  const names = async () => (await records.list()).map(({name}) => name).sort();
  return {
    ...backup,
    records,
    secureStore,
    savedLedger,
    files,
    state,
    recalled,
    names,
  };
};

export type Device = ReturnType<typeof launchDevice>;
export type MemoryServer = ReturnType<typeof createMemoryServer>;

export const addPoint = (device: Device, id: string) =>
  device.records.apply({items: [aPoint(id)]});

export const addPhoto = (device: Device, id: string) => {
  device.files.set(`${id}.jpg`, Uint8Array.from(Buffer.from(id)));
  return device.records.apply({
    photos: [{id, pointId: 'hut', path: `${id}.jpg`}],
  });
};

/** Backed up, with the server's list of calls emptied. */

export const aUsedPhone = async (server: MemoryServer) => {
  const phone = launchDevice(server);
  await phone.records.apply({
    items: [
      aFolder('trips'),
      aTrack('walk', {folderId: 'trips', points: walkOf(600)}),
      aRoute('plan'),
      aPoint('hut', {folderId: 'trips'}),
    ],
    palettes: [{id: 'sea', name: 'Sea', isBanded: false, stops: []}],
  });
  await addPhoto(phone, 'door');
  await addPhoto(phone, 'view');
  await phone.backUpNow();
  expect(phone.state).toMatchObject({state: 'idle', hasChanges: false});
  server.calls.length = 0;
  return phone;
};
