import {fakePicker} from 'expo-document-picker';

import {createMemoryServer} from '@/model/backup/memoryServer';
import {getBackup, startBackup} from '@/runtime/backup';
import {records} from '@/runtime/records';
import {importDocument} from '@/runtime/transfer';
import {pickDocument} from '@/services/documents/pickDocument';
import {store} from '@/store';
import {changeSettings} from '@/store/settingsSlice';
import {changeStatus} from '@/store/statusSlice';

test('no backup is made until an import has ended', async () => {
  const server = createMemoryServer();
  store.dispatch(changeSettings({isOnboarded: true}));
  store.dispatch(changeStatus({isOnline: true}));
  startBackup(server);
  const text = '<gpx><wpt lat="35" lon="139"/></gpx>';
  fakePicker.next = {name: 'a.gpx', bytes: new Uint8Array(Buffer.from(text))};

  const {apply} = records;
  jest.spyOn(records, 'apply').mockImplementationOnce(async (...change) => {
    await apply(...change);
    await getBackup().backUpNow();
  });
  await importDocument({document: (await pickDocument())!, folderId: null}, {});
  expect(server.calls).toEqual([]);

  await getBackup().backUpNow();
  expect(server.archives.size).toBe(1);
  getBackup().allow(false);
});
