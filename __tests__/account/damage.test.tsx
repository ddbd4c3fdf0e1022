import {act, fireEvent, screen} from '@testing-library/react-native';

import {createMemoryServer} from '@/model/backup/memoryServer';
import {getBackup, startBackup} from '@/runtime/backup';
import {records, watchForEmptiedRecords} from '@/runtime/records';
import {store} from '@/store';
import {changeBackup} from '@/store/backupSlice';
import {changeSettings} from '@/store/settingsSlice';
import {changeStatus} from '@/store/statusSlice';
import {changeWarnings} from '@/store/warningsSlice';
import {aTrack, walkOf} from '@testing/items';
import {renderApp} from '@testing/renderApp';

test('records that have vanished are reported, once', async () => {
  store.dispatch(changeWarnings({hasHadRecords: true}));
  await renderApp();
  expect(await screen.findByText(/Items kept whole: 0/)).toBeTruthy();
  fireEvent.press(screen.getByText('Close'));
  await watchForEmptiedRecords();
  expect(store.getState().warnings.damage).toBeNull();
});

test('a recovery code that has replaced the saved one is shown, once', async () => {
  store.dispatch(changeBackup({userId: 'the-new-code'}));
  store.dispatch(changeWarnings({isRecoveryCodeNew: true}));
  await renderApp();
  expect(await screen.findByText('the-new-code')).toBeTruthy();
  fireEvent.press(screen.getByText('Close'));
  expect(store.getState().warnings.isRecoveryCodeNew).toBe(false);
});

test("a day of failures shows until a backup through the phone's cipher succeeds", async () => {
  const server = createMemoryServer();
  store.dispatch(changeSettings({isOnboarded: true}));
  store.dispatch(changeStatus({isOnline: true}));
  startBackup(server);
  const track = aTrack('walk', {points: walkOf(60)});
  await records.apply({items: [track]});
  server.failures.version = 'refused';
  await getBackup().backUpNow();

  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 86_400_000);
  await getBackup().backUpNow();
  await renderApp();
  const warning = /^Settings.*over a day/;
  expect(await screen.findByLabelText(warning)).toBeTruthy();
  delete server.failures.version;
  await act(() => getBackup().backUpNow());
  expect(screen.queryByLabelText(warning)).toBeNull();
  now.mockRestore();

  getBackup().allow(false);
  await records.apply({remove: ['walk']});
  await act(() => getBackup().restore());
  expect(await records.get('walk')).toEqual(track);
});
