import {Linking} from 'react-native';

import {act, fireEvent, screen} from '@testing-library/react-native';

import {records} from '@/runtime/records';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {aFolder, aTrack, WALK_START, walkOf} from '@testing/items';
import {layOut, renderApp} from '@testing/renderApp';

const {fakeLibrary} = require('expo-media-library');

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(name));
const scrubTo = (share: number) =>
  act(async () =>
    fireEvent(screen.getByTestId('playback-position'), 'valueChange', share),
  );

test("playback shows the library's photo at its time, once allowed", async () => {
  const track = aTrack('Ridge', {folderId: 'Trips', points: walkOf(121)});
  await records.apply({items: [aFolder('Trips'), track]});
  fakeLibrary.assets = [
    {id: 'ph://mid', mediaType: 'image', creationTime: WALK_START + 300_000},
    {id: 'ph://eve', mediaType: 'image', creationTime: WALK_START - 1000},
  ];
  fakeLibrary.answer = 'none';
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp();
  await press('Data');
  await press('Trips');
  await press('Ridge');
  await press('Playback');
  await screen.findByText(/^Allow access to photos/);
  fireEvent.press(screen.getAllByText('Settings').at(-1)!);
  fakeLibrary.answer = 'all';
  for (const isForeground of [false, true]) {
    await act(async () => store.dispatch(changeStatus({isForeground})));
  }
  await screen.findByText('1 photo was taken on this track.');
  await screen.findByText('0:00:00 / 0:10:00');
  await layOut();

  await scrubTo(0.49);
  expect(screen.queryByLabelText(/^Photo taken/)).toBeNull();
  await scrubTo(0.5);
  expect(await screen.findByLabelText(/^Photo taken/)).toBeTruthy();
}, 120_000);
