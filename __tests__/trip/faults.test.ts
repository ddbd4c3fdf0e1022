import {Platform} from 'react-native';

import type {Track} from '@/model/records/types';
import {aRoute} from '@testing/items';
import {install, launch, type Phone} from '@testing/pocketPhone';
import {at, fixAt, fixesAlong} from '@testing/walks';

const PLAN = aRoute('plan', {points: [at([0, 0, 500]), at([0, 2000, 700])]});

let phone: Phone;

const walkNorth = (fromM: number, toM: number) =>
  phone.walk(
    fixesAlong(
      [
        [0, fromM],
        [0, toM],
      ],
      fromM,
    ),
    20,
  );
const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(async () => {
  phone = await install();
  await phone.records.apply({items: [PLAN]});
});

afterEach(() => jest.useRealTimers());

describe('a failing or busy database', () => {
  const fillDisk = () =>
    jest
      .spyOn(phone.records, 'extendTrack')
      .mockRejectedValue(new Error('disk full'));
  const beginImport = () => [
    jest.spyOn(phone.records, 'isChanging').mockReturnValue(true),
    jest
      .spyOn(phone.records, 'extendTrack')
      .mockReturnValue(new Promise(() => {})),
  ];
  const stopAndListNorths = async () => {
    const id = await phone.trip.stopRecording();
    const {points} = (await phone.records.get(id!)) as Track;
    return points.map(({time}) => (time! - fixAt([0, 0], 0).time) / 1000);
  };
  const expectWhole = (northsM: number[], lengthM: number) => {
    const stepsM = [...northsM, lengthM].map(
      (m, i) => m - (northsM[i - 1] ?? -1),
    );
    expect(Math.min(...stepsM)).toBeGreaterThan(0);
    expect(Math.max(...stepsM)).toBeLessThanOrEqual(5);
  };

  beforeEach(async () => {
    await phone.trip.startRecording();
    await phone.turn('background');
    await walkNorth(0, 50);
  });

  it('is reported, and loses nothing once it works again', async () => {
    const write = fillDisk();
    await walkNorth(50, 100);
    expect(phone.store.getState().recording.current?.saveError).toContain(
      'disk full',
    );
    await expect(phone.trip.stopRecording()).rejects.toThrow('disk full');

    write.mockRestore();
    expectWhole(await stopAndListNorths(), 101);
  });

  it('loses nothing of the walk when damage takes its row', async () => {
    const file = await require('expo-sqlite').openDatabaseAsync('records.db');
    await file.execAsync('DELETE FROM items');
    jest
      .spyOn(file, 'prepareAsync')
      .mockRejectedValueOnce(new Error('database disk image is malformed'));
    await walkNorth(50, 100);
    expectWhole(await stopAndListNorths(), 101);
    expect(phone.store.getState().warnings.damage).toMatchObject({kept: 0});
  });

  it('builds no backlog while it is slow', async () => {
    const write = jest.spyOn(phone.records, 'extendTrack');
    const fixes = fixesAlong(
      [
        [0, 50],
        [0, 200],
      ],
      50,
    );
    await Promise.all(fixes.map(fix => phone.walk([fix])));
    expect(write.mock.calls.length).toBeLessThanOrEqual(2);
    expectWhole(await stopAndListNorths(), 201);
  });

  it('takes the points held during an import once that ends', async () => {
    const holds = beginImport();
    await walkNorth(50, 100);
    holds.forEach(hold => hold.mockRestore());
    await walkNorth(100, 150);
    expectWhole(await stopAndListNorths(), 151);
  });

  it.each([
    ['a full disk', fillDisk],
    ['an import', beginImport],
  ])(
    'loses and repeats nothing when the app dies during %s',
    async (_, begin) => {
      begin();
      await walkNorth(50, 900);
      phone = await launch('active');
      await walkNorth(900, 950);
      phone = await launch('active');
      expectWhole(await stopAndListNorths(), 951);
    },
  );
});

describe('a failing receiver, in a pocket', () => {
  const signal = () => phone.store.getState().position.signal;
  const spoken = () => phone.heard.map(({text}) => text);

  beforeEach(async () => {
    await phone.trip.navigate(PLAN.id);
    await phone.turn('background');
    // With the screen off and no fix to handle, Android runs none of the app's timers.
    if (Platform.OS === 'android') {
      globalThis.setTimeout = Object.assign(jest.fn(), setTimeout);
    }
  });

  it('is announced when fixes stop', async () => {
    await pass(7);
    await walkNorth(0, 10);
    await pass(14);
    expect([signal(), spoken()]).toEqual(['good', []]);
    await pass(1);
    expect([signal(), spoken()]).toEqual(['lost', ['GPS signal lost.']]);
    await pass(900);
    expect(phone.vibrate).toHaveBeenCalledTimes(1);
  });

  it('is announced when no fix ever comes', async () => {
    await pass(100);
    expect([signal(), spoken()]).toEqual(['lost', []]);
    await pass(35);
    expect(spoken()).toEqual(['GPS signal lost.']);
  });

  it('is announced when fixes are poor, and again later for a loss that follows soon', async () => {
    await walkNorth(0, 10);
    await phone.walk([11, 12, 13].map(second => fixAt([0, 10], second, 65)));
    expect([signal(), spoken()]).toEqual(['poor', ['GPS signal lost.']]);

    await phone.walk([fixAt([0, 12], 14)]);
    expect(signal()).toBe('good');
    await pass(280);
    expect([signal(), spoken().length]).toEqual(['lost', 1]);
    await pass(35);
    expect(spoken()).toHaveLength(2);
  });
});
