import fc from 'fast-check';

import {travelledPaths} from '@/model/recording/jumpFilter';
import {createLiveLine} from '@/model/recording/liveLine';
import {trackStats} from '@/model/recording/trackStats';
import type {Fix} from '@/model/recording/types';
import {at, fixAt, fixesAlong, withDrift} from '@testing/walks';

const climb = (seed: number) =>
  withDrift(
    fixesAlong([
      [0, 0, 900],
      [0, 1500, 1100],
    ]),
    2,
    seed,
  );

const asFile = (fixes: Fix[]) =>
  fixes
    .filter((_, second) => second % 5 === 0)
    .map(({lat, lon, ele, time}) => ({lat, lon, ele, time}));

const FAULTS: Record<string, (fix: Fix, walk: Fix[]) => Partial<Fix>> = {
  'heights of 0': () => ({ele: 0}),
  'a dip in height': ({ele = 0}) => ({ele: ele - 250}),
  'a height of 1e25': () => ({ele: 1e25}),
  'fixes at 0,0': () => ({lat: 0, lon: 0}),
  'fixes on another continent': () => ({lat: 48, lon: 11}),
  'an old position': (_, [{lat, lon}]) => ({lat, lon}),
  'dates in 1970': ({time}) => ({time: time % 1e7}),
};

describe.each([
  ['a recording', (fixes: Fix[]) => fixes],
  ['a file', asFile],
])('the figures of %s', (_, form) => {
  it.each(Object.keys(FAULTS))('leave out %s, wherever that comes', name =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.integer({min: 500, max: 1490}),
        fc.integer({min: 1, max: 20}),
        async (seed, from, length) => {
          const walk = climb(seed);
          const stats = await trackStats(
            form(
              walk.map((fix, second) =>
                second >= from && second < from + length
                  ? {...fix, ...FAULTS[name](fix, walk)}
                  : fix,
              ),
            ),
          );
          expect(Math.abs(stats.distanceM - 1500)).toBeLessThan(60);
          expect(Math.abs(stats.ascentM - 200)).toBeLessThan(25);
          expect(stats.descentM).toBeLessThan(20);
          expect(Math.abs(stats.durationMs - 1_500_000)).toBeLessThan(30_000);
        },
      ),
      {numRuns: 12},
    ),
  );

  it('leave out hours of silence and the way to a far restart', async () => {
    const stats = await trackStats(
      form([
        ...fixesAlong([
          [0, 0, 900],
          [0, 500, 950],
        ]),
        ...fixesAlong(
          [
            [30_000, 0, 1800],
            [30_000, 500, 1850],
          ],
          3 * 3600 - 1,
        ),
      ]),
    );
    expect(stats).toMatchObject({
      distanceM: expect.closeTo(1000, -1.5),
      ascentM: expect.closeTo(100, -1),
      durationMs: expect.closeTo(1e6, -4.5),
    });
  });

  it('count a fast train that a walker boards', async () => {
    const ride = Array.from({length: 600}, (_, second) =>
      fixAt([0, 200 + 80 * second], 201 + second),
    );
    const {distanceM} = await trackStats(
      form([
        ...fixesAlong([
          [0, 0],
          [0, 200],
        ]),
        ...ride,
      ]),
    );
    expect(distanceM).toBeCloseTo(48_120, -2);
  });
});

describe('ascent', () => {
  const meanAscent = async (
    heightAt: (metre: number) => number,
    sizeM: number,
  ) => {
    const walk = Array.from({length: 4801}, (_, metre) => ({
      ...fixAt([0, metre, 800 + heightAt(metre)], metre),
      speedMs: 1,
    }));
    let sum = 0;
    for (let seed = 1; seed <= 10; seed++) {
      sum += (await trackStats(withDrift(walk, sizeM, seed))).ascentM;
    }
    return sum / 10;
  };

  it.each([
    ['open sky', 2.5],
    ['trees', 7],
  ])('is under 5 m a kilometre on the level, under %s', async (_, sizeM) => {
    expect((await meanAscent(() => 0, sizeM)) / 4.8).toBeLessThan(5);
  });

  it.each([
    [0, 8, 400],
    [2.5, 25, 400],
    [2.5, 40, 800],
    [7, 80, 1200],
  ])(
    'keeps, with an error of %d m, hills %d m high and %d m apart',
    async (sizeM, hillM, apartM) => {
      const ascentM = await meanAscent(
        metre => (-hillM / 2) * Math.cos((2 * Math.PI * metre) / apartM),
        sizeM,
      );
      const share = ascentM / ((hillM * 4800) / apartM);
      expect(share).toBeGreaterThan(0.93);
      expect(share).toBeLessThan(1.2);
    },
  );
});

it('draws no line to a wild fix, live or saved', async () => {
  const walk = fixesAlong([
    [0, 0],
    [0, 300],
  ]);
  const points = walk.map((fix, second) => ({
    ...fix,
    ...(second % 100 > 95 && at([90_000, 0])),
    segment: 0,
  }));
  const liveLons = createLiveLine(points)
    .pieces()
    .flatMap(({data}) => data.features)
    .flatMap(({geometry}: any) => geometry.coordinates.map(([lon]) => lon));
  expect(new Set(liveLons)).toEqual(new Set([walk[0].lon]));
  expect(await travelledPaths(points)).toEqual([
    points.filter(({lon}) => lon === walk[0].lon),
  ]);
});

it.each([
  ['a drawn line with a made-up second a point', 1, [40, 15, 60, 20, 600]],
  ['a tracker on a bus for one report', 600, [600, 600, 600, 600, 9000]],
  ['an hourly tracker on a bicycle', 3600, [5, 5, 5, 5, 21_000]],
])('keeps all the ground of %s', async (_, stepS, legsM) => {
  let northM = 0;
  const points = [0, ...legsM, ...legsM, ...legsM].map((legM, index) => ({
    ...at([0, (northM += legM)]),
    time: index * stepS * 1000,
  }));
  expect((await trackStats(points)).distanceM).toBeCloseTo(northM, -1);
  expect(await travelledPaths(points)).toEqual([points]);
});
