import {randomUUID} from 'node:crypto';

import {createBackup} from '@/model/backup/backup';
import {closed} from '@/model/backup/entries';
import {createMemoryServer} from '@/model/backup/memoryServer';
import type {
  BackupPorts,
  BackupServer,
  BackupState,
} from '@/model/backup/types';
import {createMemorySecureStore} from '@/model/entitlement/memorySecureStore';
import {FROZEN_RECORDS, readFrozen} from '@testing/frozenRecords';
import {
  aFolder,
  aPoint,
  aRoute,
  aTrack,
  openMemoryRecords,
  walkOf,
} from '@testing/items';
import {nodeCryptography} from '@testing/nodeCryptography';

type Kept = Pick<
  BackupPorts,
  'secureStore' | 'plainLedger' | 'salvageEnded' | 'isMetered'
> & {
  records: ReturnType<typeof openMemoryRecords>;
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
    plainLedger = () => undefined,
    salvageEnded = async () => {},
    isMetered = () => false,
    files = new Map<string, Uint8Array>(),
  } = kept;
  const state: Partial<BackupState> = {};
  const recalled: number[] = [];
  const onCodeReplaced = jest.fn();
  const backup = createBackup({
    server,
    records,
    secureStore,
    store: records.forBackup,
    plainLedger,
    salvageEnded,
    isMetered,
    cryptography: nodeCryptography,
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
    onCodeReplaced,
  });
  backup.allow(true);
  const names = async () => (await records.list()).map(({name}) => name).sort();
  return {
    ...backup,
    records,
    secureStore,
    plainLedger,
    files,
    state,
    recalled,
    onCodeReplaced,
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

const byId = <Entry extends {id: string}>(entries: Entry[]) =>
  entries.toSorted((a, b) => a.id.localeCompare(b.id));

export const contentsOf = async ({records}: Pick<Device, 'records'>) => ({
  items: byId(await records.getTrees()),
  photos: byId(await records.photos()),
  palettes: byId(await records.palettes()),
});

export const RESTORED_FROZEN = {
  ...FROZEN_RECORDS,
  items: byId(FROZEN_RECORDS.items.map(closed)),
};

export const PLAIN_CODE = '0f8fad5b-d9cb-469f-a165-70867728950e';

/** Holds a frozen unencrypted backup under `PLAIN_CODE`. */
export const aServerOfFirstRelease = async (version: number) => {
  const server = createMemoryServer();
  const archive = await readFrozen(`archive-${version}.gz`);
  await server.putArchive(PLAIN_CODE, archive, null);
  for (const {id, path} of FROZEN_RECORDS.photos) {
    await server.putPhoto(PLAIN_CODE, id, Buffer.from(path));
  }
  return server;
};
