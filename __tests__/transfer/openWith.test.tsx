import {Linking} from 'react-native';

import {act, fireEvent, screen} from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import {customMaps} from '@/runtime/customMaps';
import {records} from '@/runtime/records';
import {quarteredPng} from '@testing/customMaps';
import {renderApp} from '@testing/renderApp';

const {fakeDisk} = require('expo-file-system');

const KML =
  '<kml><Placemark><name>Hut</name><Point><coordinates>139,35</coordinates></Point></Placemark></kml>';
const INBOX = 'file:///app/Documents/Inbox/%E5%B1%B1.mbtiles';

const openWithApp = (url: string, bytes?: Uint8Array) =>
  act(async () => {
    if (bytes) fakeDisk.put(url, new Uint8Array(bytes));
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock
      .calls) {
      listener({url});
    }
  });
const press = async (id: string) =>
  fireEvent.press(await screen.findByTestId(id));

test('imports the files that other apps open, each once the user agrees', async () => {
  const sqlite = new (await initSqlJs()).Database();
  sqlite.run(
    'CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)',
  );
  sqlite.run('INSERT INTO tiles VALUES (0, 0, 0, ?)', [
    new Uint8Array(quarteredPng()),
  ]);
  await renderApp();

  await openWithApp('content://mail/attachments/17', Buffer.from(KML));
  await screen.findByText('Received file');
  await press('import-close');
  expect(await records.list({nameContains: 'Hut'})).toEqual([]);

  await openWithApp(
    'content://files/primary%3ADownload%2FHuts.kml',
    Buffer.from(KML),
  );
  await openWithApp(INBOX, sqlite.export());
  await screen.findByText('Huts.kml');
  await press('import-accept');
  await screen.findByText('1 point');
  await press('import-close');
  await screen.findByText('山.mbtiles');
  await press('import-accept');
  await screen.findByText(/The map “山”/);
  expect(await customMaps.list()).toHaveLength(1);
  expect(
    [...fakeDisk.files.keys()].filter(uri => /opened|Inbox/.test(uri)),
  ).toEqual([]);

  await openWithApp('content://mail/attachments/gone');
  await screen.findByText(/^The file could not be read/);
}, 120_000);
