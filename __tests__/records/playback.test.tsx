import {Linking} from 'react-native';

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {format} from 'date-fns/format';

import {photoFiles, records} from '@/runtime/records';
import {store} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {aFolder, aPoint, aTrack, WALK_START, walkOf} from '@testing/items';
import {layOut, renderApp} from '@testing/renderApp';

const {fakePicker} = require('expo-image-picker');
const {fakeLibrary} = require('expo-media-library');

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(name));
const scrubTo = (share: number) =>
  act(async () =>
    fireEvent(screen.getByTestId('playback-position'), 'valueChange', share),
  );

test("playback shows the points' and the library's photos at their times, once allowed", async () => {
  const track = aTrack('Ridge', {folderId: 'Trips', points: walkOf(121)});
  // One was taken with the app's camera, and one is a copy from the library.
  const photos = [500_000, 300_000].map(ms => ({
    id: `${ms}`,
    pointId: 'Hut',
    path: `${ms}.jpeg`,
    takenAt: WALK_START + ms,
  }));
  for (const {path} of photos) await photoFiles.write(path, Uint8Array.of(1));
  await records.apply({
    items: [aFolder('Trips'), track, aPoint('Hut')],
    photos,
  });
  fakeLibrary.assets = [
    {id: 'ph://mid', mediaType: 'image', creationTime: WALK_START + 300_400},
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
  // Refused, it still takes what the user picks.
  fakePicker.assets = [
    {
      uri: 'file:///picked.jpg',
      exif: {
        DateTimeOriginal: format(WALK_START + 100_000, 'yyyy:MM:dd HH:mm:ss'),
      },
    },
  ];
  fireEvent.press(screen.getByText('Choose photos'));
  await screen.findByText('3 photos were taken on this track.');
  fireEvent.press(screen.getAllByText('Settings').at(-1)!);
  fakeLibrary.answer = 'all';
  for (const isForeground of [false, true]) {
    await act(async () => store.dispatch(changeStatus({isForeground})));
  }
  await waitFor(() => expect(screen.queryByText('Choose photos')).toBeNull());
  // The library's copy of an attached photo counts once.
  screen.getByText('3 photos were taken on this track.');
  await screen.findByText('0:00:00 / 0:10:00');
  await layOut();

  await scrubTo(0.49);
  expect(screen.queryByLabelText(/^Photo taken/)).toBeNull();
  await scrubTo(0.51);
  expect(await screen.findByLabelText(/^Photo taken/)).toBeTruthy();
}, 120_000);
