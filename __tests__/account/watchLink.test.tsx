import {Platform} from 'react-native';

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {STANDARD_MAP_ID} from '@/model/layers/catalogue';
import {SAMPLE_ISLAND} from '@/model/sample/island';
import {createJoiner, partsOf} from '@/model/watch/parts';
import type {ToPhone, ToWatch, WatchStatus} from '@/model/watch/types';
import {startTrip, trip} from '@/runtime/trip';
import {startWatch} from '@/runtime/watch';
import {drawing} from '@/services/drawing/drawing';
import {openWatchLink} from '@/services/watchLink/openWatchLink';
import {store} from '@/store';
import {chooseBase} from '@/store/layersSlice';
import {changeStatus} from '@/store/statusSlice';
import {reportOf} from '@testing/pocketPhone';
import {WatchApp} from '@watch/WatchApp';

const {
  destroyActivity,
  otherDevice,
} = require('react-native-wear-connectivity');

const onAndroid = Platform.OS === 'android' ? describe : () => {};

let heard: any[];
const say = (message: ToPhone | ToWatch) =>
  partsOf(message, 1).forEach(otherDevice.send);
const ofKind = (kind: string) => heard.filter(message => message.kind === kind);

beforeEach(() => {
  heard = [];
  otherDevice.onMessage = createJoiner(message => heard.push(message));
});

test('only Android reaches the Wear library', () => {
  openWatchLink().send({kind: 'poll'});
  expect(heard).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

onAndroid('the watch', () => {
  afterEach(() => jest.useRealTimers());

  test('polls, sends commands, and shows when the phone falls silent', async () => {
    jest.useFakeTimers();
    render(<WatchApp />);
    expect(heard).toEqual([{kind: 'poll', zoom: 15, heldTiles: []}]);
    const status: WatchStatus = {
      language: 'en',
      units: 'imperial',
      recording: {
        state: 'recording',
        distanceM: 3219,
        ascentM: 0,
        durationMs: 60_000,
      },
      eleM: null,
      remainingM: null,
      warning: null,
    };
    const tile = (key: string) => ({
      key,
      jpegBase64: 'A'.repeat(150_000),
      isComplete: key === 'whole',
    });
    await act(async () => {
      say({kind: 'status', status});
      for (const key of ['whole', 'hatched'])
        say({kind: 'tile', tile: tile(key)});
    });
    fireEvent.press(screen.getByLabelText('Show the recording'));
    act(() => jest.advanceTimersByTime(5000));
    expect(screen.getByText('2.00 mi')).toBeTruthy();
    expect(screen.getByText('0:01:05')).toBeTruthy();
    expect(heard.at(-1).heldTiles).toEqual(['hatched', 'whole']);
    fireEvent.press(screen.getByLabelText('Pause'));
    expect(heard.at(-1)).toEqual({kind: 'command', command: 'pause'});

    act(() => jest.advanceTimersByTime(35_000));
    expect(screen.getByText('No phone for 0:00:40')).toBeTruthy();
    expect(screen.getByLabelText('Pause')).toBeDisabled();
    expect(heard.at(-1).heldTiles).toEqual(['whole']);
  });
});

onAndroid('the phone', () => {
  test('is silent until a watch asks, and then sends each tile once', async () => {
    const toFile = jest.spyOn(drawing, 'toFile');
    const {lat, lon} = SAMPLE_ISLAND;
    startWatch(openWatchLink());
    store.dispatch(chooseBase(STANDARD_MAP_ID));
    const {watchers, receive} = require('expo-location');
    startTrip();
    await waitFor(() => expect(watchers.size).toBe(1), {timeout: 50_000});
    await receive([
      reportOf({lat, lon, time: Date.now() - 60_000, accuracyM: 5}),
    ]);
    expect([heard, toFile.mock.calls]).toEqual([[], []]);

    say({kind: 'poll', zoom: 15, heldTiles: []});
    await waitFor(() => expect(ofKind('tile')).toHaveLength(4), {
      timeout: 50_000,
    });
    expect(ofKind('tile')[0].tile.jpegBase64).toMatch(/^\/9j\//);
    // A fix from long ago must not pass for where the walker is.
    expect(ofKind('map')[0].map.position.isCurrent).toBe(false);
    expect(ofKind('status')[0].status.warning).toMatch('No GPS');

    const heldTiles = ofKind('tile').map(({tile}) => tile.key);
    say({kind: 'poll', zoom: 15, heldTiles});
    say({kind: 'command', command: 'start'});
    await waitFor(
      () =>
        expect([ofKind('map').length, ofKind('face').length]).toEqual([2, 2]),
      {timeout: 50_000},
    );
    expect(ofKind('face')[1]).toMatchObject({title: 'REC', text: '0 m'});
    expect(toFile).toHaveBeenCalledTimes(4);
  });

  test('answers after its app is swiped away', async () => {
    startWatch(openWatchLink());
    destroyActivity();
    say({kind: 'command', command: 'pause'});
    await waitFor(() => expect(ofKind('status')).not.toEqual([]));
  });

  test('starts no recording that would get no fixes', async () => {
    await trip.stopRecording();
    startWatch(openWatchLink());
    store.dispatch(changeStatus({isForeground: false}));
    say({kind: 'command', command: 'start'});
    await waitFor(() => expect(ofKind('status')).not.toEqual([]));
    expect(ofKind('status').at(-1).status).toMatchObject({
      recording: null,
      warning: 'To record, open the app on your phone',
    });
  });
});
