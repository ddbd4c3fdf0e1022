import {Platform} from 'react-native';

import {geoidHeightM} from '@/model/geo/geoid';
import type {RecordChange} from '@/model/records/RecordStore';
import type {Track} from '@/model/records/types';
import {changeSettings} from '@/store/settingsSlice';
import frozenNavigation from '@testing/frozen/navigation-1.json';
import {aPoint, aRoute, aShape} from '@testing/items';
import {install, launch, settle, type Phone} from '@testing/pocketPhone';
import {at, fixAt, fixesAlong, ORIGIN} from '@testing/walks';

const PLAN = aRoute('plan', {
  points: [at([0, 0, 500]), at([0, 1000, 700]), at([0, 0, 500])],
});

let phone: Phone;

const spoken = () => phone.heard.map(({text}) => text);
const position = () => phone.store.getState().position;
const trackOf = async (id?: string) => (await phone.records.get(id!)) as Track;

const setOff = async ({records = true, navigates = true} = {}) => {
  if (navigates) await phone.trip.navigate(PLAN.id);
  if (records) await phone.trip.startRecording();
  await phone.turn('background');
};

beforeEach(async () => {
  phone = await install();
  await phone.records.apply({items: [PLAN, aPoint('hut', at([500, 0, 600]))]});
});

afterEach(() => jest.useRealTimers());

it('records and speaks the off-track alert from the task, locked, muted and with no screen', async () => {
  await setOff();
  await phone.walk(
    fixesAlong([
      [0, 0, 540],
      [0, 200, 540],
    ]),
  );
  expect(spoken()).toEqual([]);

  await phone.walk([fixAt([80, 200], 201), fixAt([80, 201], 202)], 1);
  expect(spoken()).toEqual(['Off track. The plan is 80 metres to the west.']);
  expect(phone.speaker.alarms).toBe(1);
  expect(phone.vibrate).toHaveBeenCalledTimes(1);

  await phone.walk(
    fixesAlong(
      [
        [80, 201],
        [80, 271],
        [0, 271],
      ],
      203,
    ),
  );
  expect(spoken().slice(2)).toEqual(['Back on course.']);
  expect(phone.speaker).toMatchObject({alarms: 2, isActive: false});

  const track = await trackOf(await phone.trip.stopRecording());
  expect(track.state).toBe('done');
  expect(track.points[0].ele).toBeCloseTo(540 - geoidHeightM(ORIGIN), 0);
  await phone.trip.endNavigation();
  await settle();
  expect(phone.location.system.tasks.size).toBe(0);
});

it('goes on with the recording and the way back when the system restarts the task', async () => {
  await setOff();
  const before = fixesAlong([
    [0, 0],
    [0, 1000],
    [0, 800],
  ]);
  await phone.walk(before, 20);
  const {trackId} = phone.store.getState().recording.current!;
  const kept = (await trackOf(trackId)).points;

  phone = await launch('background');
  await phone.walk([
    ...before.slice(-20, -5),
    ...fixesAlong(
      [
        [0, 700],
        [0, 600],
        [70, 600],
      ],
      1300,
    ),
  ]);

  const {points} = await trackOf(trackId);
  expect(points.slice(0, kept.length)).toEqual(kept);
  expect(points.at(-1)?.segment).toBeGreaterThan(0);
  const {recording, guidance, status, map} = phone.store.getState();
  expect(map.isFollowing).toBe(true);
  expect(recording.current?.distanceM).toBeCloseTo(1367, -1.3);
  expect(guidance.current?.remainingM).toBeCloseTo(600 + 70, -1);
  expect(spoken()).toEqual(['Off track. The plan is 50 metres to the west.']);
  expect(status.notice).toBeNull();
});

it('guides with no recording, in the language and units of the app, and sounds the alarm with voice off', async () => {
  phone.store.dispatch(changeSettings({language: 'ja', units: 'imperial'}));
  await setOff({records: false});
  await phone.walk(
    fixesAlong([
      [0, 0],
      [-60, 0],
    ]),
  );
  expect(phone.heard).toEqual([
    {text: 'ルートを外れました。ルートは東へ170フィートです。', language: 'ja'},
  ]);

  phone.store.dispatch(changeSettings({isVoiceOn: false}));
  await phone.walk(
    fixesAlong(
      [
        [-60, 0],
        [-60, 70],
      ],
      61,
    ),
  );
  expect(phone.heard).toHaveLength(1);
  expect(phone.speaker.alarms).toBe(2);
});

it('counts the climb to a point, and lets the receiver rest on arrival', async () => {
  await phone.trip.navigate('hut');
  await phone.turn('background');
  await phone.walk([fixAt([400, 0, 500 + geoidHeightM(ORIGIN)], -1)]);
  expect(phone.store.getState().guidance.current?.ascentLeftM).toBeCloseTo(
    100,
    0,
  );
  await phone.walk(
    fixesAlong([
      [400, 0],
      [490, 0],
    ]),
  );
  expect(spoken()).toEqual(['You have arrived.']);
  expect(phone.location.system.tasks.size).toBe(0);
});

it('speaks after the alarm, and frees the speaker, even if a call cuts the alarm short', async () => {
  await setOff({records: false});
  phone.speaker.cutsAlarmShort = true;
  await phone.walk(
    fixesAlong([
      [0, 0],
      [55, 0],
    ]),
  );
  expect(phone.speaker.alarms).toBe(1);
  expect(spoken()).toEqual([]);

  await jest.advanceTimersByTimeAsync(2000);
  expect(spoken()).toEqual(['Off track. The plan is 50 metres to the west.']);
  expect(phone.speaker.isActive).toBe(false);
});

it('takes up edits of the plan, counts the way to it in the arrival, and ends when it is deleted', async () => {
  const shown = () => phone.store.getState().guidance.current;
  const change = async (what: RecordChange) => {
    await phone.records.apply(what);
    await settle();
  };
  const flat = (northM: number) =>
    aRoute('flat', {points: [at([0, 0, 500]), at([0, northM, 500])]});
  await change({items: [flat(1000)]});
  await phone.trip.navigate('flat');
  await phone.walk([fixAt([3000, 0], -3000)]);
  expect(shown()!.timeLeftMs / 60_000).toBeCloseTo(60, 0);

  await phone.walk(
    fixesAlong([
      [0, 0],
      [0, 200],
    ]),
  );
  const plan = phone.trip.plan();
  await change({edits: [{id: 'flat', name: 'Escape'}]});
  expect(shown()?.name).toBe('Escape');
  expect(phone.trip.plan()).toBe(plan);

  await change({items: [flat(500)]});
  await phone.walk([fixAt([0, 201], 201)]);
  expect(shown()?.remainingM).toBeCloseTo(299, -1);

  await change({remove: ['flat']});
  expect(shown()).toBeNull();
  expect(phone.store.getState().status.notice).toContain('was deleted');
});

it('keeps the position still for a wild fix, and moves it for a real jump', async () => {
  const steady = fixAt([0, 2], 2);
  await phone.walk([fixAt([0, 0], 0), fixAt([900, 0], 1)], 1);
  expect(position().fix).toMatchObject(at([0, 0]));
  await phone.walk([steady, fixAt([900, 0], 3, 1500)], 1);
  expect(position().fix).toMatchObject(steady);

  await phone.walk([fixAt([0, 300], 4)]);
  await jest.advanceTimersByTimeAsync(500);
  expect(position().fix).toMatchObject(at([0, 300]));
});

it('notices changes of permission on return, and keeps the recording open', async () => {
  const {system} = phone.location;
  await setOff({navigates: false});
  Object.assign(system, {isPrecise: false, hasGps: false});
  await phone.turn('active');
  expect(position()).toMatchObject({
    isPrecise: false,
    hasGps: Platform.OS === 'ios',
  });

  await phone.turn('background');
  system.permission = 'denied';
  await phone.turn('active');
  expect(position().permission).toBe('denied');

  // Switched on again with the app in front.
  system.permission = 'whileInUse';
  await phone.walk(
    fixesAlong([
      [0, 0],
      [0, 50],
    ]),
  );
  expect(position().permission).toBe('whileInUse');
  expect(phone.store.getState().recording.current?.distanceM).toBeCloseTo(
    49,
    -1,
  );
});

it('shows no old position as the present one on return from an idle pocket', async () => {
  await phone.walk([fixAt([0, 0], 86_400)]);
  await phone.turn('background');
  await phone.turn('active');
  expect(position().fix).not.toBeNull();

  await phone.turn('background');
  await jest.advanceTimersByTimeAsync(61_000);
  await phone.turn('active');
  expect(position().fix).toBeNull();
});

it('turns the compass to true north, and uses neither it nor GPS in an idle pocket', async () => {
  const {watchers, headingWatchers} = phone.location;
  await phone.walk([fixAt([0, 0], 0)]);
  headingWatchers.forEach(watcher => watcher({magHeading: 3}));
  expect(position().headingDeg).toBeCloseTo(355, -0.3);

  await phone.turn('background');
  expect(watchers.size + headingWatchers.size).toBe(0);
});

it("goes on with the first release's saved navigation", async () => {
  const {savedValues} = require('react-native-mmkv-storage');
  for (const [key, value] of Object.entries(frozenNavigation)) {
    savedValues.set(key, JSON.stringify(value));
  }
  phone = await launch('active');
  await phone.walk(
    fixesAlong([
      [0, 800],
      [0, 700],
      [70, 700],
    ]),
  );
  const {current} = phone.store.getState().guidance;
  expect(current).toMatchObject({targetId: PLAN.id, isReversed: true});
  expect(current?.remainingM).toBeCloseTo(700 + 70, -1);
  expect(spoken()).toEqual(['Off track. The plan is 50 metres to the west.']);
});

it('leads back to the start past a dead end, through a restart, and goes on recording', async () => {
  await setOff({navigates: false});
  const out = fixesAlong([
    [0, 0],
    [0, 200],
    [150, 200],
    [0, 200],
    [0, 400],
  ]);
  await phone.walk(out.slice(0, 10));
  await expect(phone.trip.goBackToStart()).rejects.toThrow('at_start');
  await phone.walk(out.slice(10), 20);
  await phone.trip.goBackToStart();
  expect(phone.trip.state().guidance?.remainingM).toBeCloseTo(400, -1.5);

  const back = fixesAlong(
    [
      [0, 400],
      [0, 0],
    ],
    out.length,
  );
  await phone.walk(back.slice(0, 100));
  phone = await launch('background');
  await phone.walk(back.slice(100, 300));
  expect(phone.trip.state().guidance?.remainingM).toBeCloseTo(100, -1);
  await phone.walk(back.slice(300));
  expect(spoken()).toEqual(['You have arrived.']);
  expect(phone.trip.state().recording?.distanceM).toBeCloseTo(1100, -1.7);

  await phone.trip.stopRecording();
  expect(phone.trip.state().guidance).toBeNull();
});

it('leads to a place that is no record, through a restart', async () => {
  await phone.trip.navigateToPlace({...at([0, 300]), name: 'Spring'});
  await phone.turn('background');
  phone = await launch('background');
  await phone.walk([fixAt([0, 100], 0)]);
  expect(phone.trip.state().guidance).toMatchObject({
    name: 'Spring',
    remainingM: expect.closeTo(200, 0),
  });
});

it('confirms the return after a restart while off track', async () => {
  await setOff({records: false});
  const way = fixesAlong([
    [0, 0],
    [0, 100],
    [70, 100],
    [0, 100],
  ]);
  await phone.walk(way.slice(0, 170));
  phone = await launch('background');
  await phone.walk(way.slice(170));
  expect(spoken().at(-1)).toBe('Back on course.');
});

it('follows a GeoJSON line as it is, and guards a walker who sets off again from its end', async () => {
  const coordinates = [at([0, 0]), at([0, 300])].map(({lon, lat}) => [
    lon,
    lat,
  ]);
  await phone.records.apply({
    items: [aShape('line', {type: 'LineString', coordinates})],
  });
  await phone.records.apply({
    items: [
      aShape('area', {
        type: 'Polygon',
        coordinates: [[...coordinates, [139, 35], coordinates[0]]],
      }),
    ],
  });
  const offered = await phone.records.list({isFollowable: true});
  expect(offered.map(({id}) => id).sort()).toEqual(['hut', 'line', 'plan']);
  await phone.trip.navigate('line');
  await phone.turn('background');
  await phone.walk(
    fixesAlong([
      [0, 0],
      [0, 300],
    ]),
  );
  expect(spoken()).toEqual(['You have arrived.']);

  phone = await launch('background');
  await phone.walk(
    fixesAlong(
      [
        [0, 300],
        [0, 150],
        [70, 150],
      ],
      301,
    ),
    1,
  );
  expect(spoken().at(-1)).toMatch(/^Off track/);
});
