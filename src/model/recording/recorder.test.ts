import fc from 'fast-check';

import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {createRecorder} from '@/model/recording/recorder';
import {createOdometer, trackStats} from '@/model/recording/trackStats';
import type {Fix} from '@/model/recording/types';
import {
  at,
  fixAt,
  fixesAlong,
  spotsAlong,
  START_TIME,
  type Spot,
} from '@testing/walks';

const NOW = START_TIME + 86_400_000;

const record = async (batches: Fix[][]) => {
  const recorder = await createRecorder();
  const points = batches.flatMap(batch => recorder.take(batch, NOW));
  return {points, stats: recorder.stats()};
};

const secondsOf = (points: {time?: number}[]) =>
  points.map(({time = 0}) => (time - START_TIME) / 1000);

const NORTH_200: Spot[] = [
  [0, 0],
  [0, 200],
];

describe('the recorder', () => {
  it('keeps an accurate fix that has moved 3 m or waited 10 s', async () => {
    const {points} = await record([
      [
        fixAt([0, 0], 0, 30.1),
        fixAt([0, 0], 1, 30),
        fixAt([0, 2.9], 2),
        fixAt([0, 3.1], 3),
        fixAt([0, 3.1], 12.9),
        fixAt([0, 3.1], 13),
        fixAt([0, 20], 14, 31),
      ],
    ]);
    expect(secondsOf(points)).toEqual([1, 3, 13]);
  });

  it('is not changed by batches, repeats, stale fixes or their order', async () => {
    const fixes = fixesAlong([
      [0, 0],
      [0, 40],
      [30, 40],
    ]);
    const plain = await record([fixes]);
    await fc.assert(
      fc.asyncProperty(
        fc.integer({min: 1, max: 20}),
        fc.nat(30),
        async (size, overlap) => {
          const batches = [];
          for (let from = 0; from < fixes.length; from += size) {
            batches.push(
              fixes.slice(Math.max(from - overlap, 0), from + size).reverse(),
            );
          }
          expect(await record(batches)).toEqual(plain);
        },
      ),
    );
  });

  it.each([
    ['60 m', fixAt([60, 100], 100)],
    ['5 km', fixAt([5000, 0], 100)],
    ['a year', fixAt([0, 100], 3e7)],
  ])('drops one fix that jumps %s', async (_, wild) => {
    const fixes = fixesAlong(NORTH_200);
    fixes[100] = wild;
    const {stats} = await record(fixes.map(fix => [fix]));
    expect(stats.distanceM).toBeCloseTo(200, -1);
    expect(stats.durationMs).toBeLessThanOrEqual(200_000);
  });

  it('draws no line from a first fix that the receiver had remembered', async () => {
    const {stats} = await record([
      [fixAt([9000, 0], -3600)],
      fixesAlong(NORTH_200),
    ]);
    expect(stats.distanceM).toBeCloseTo(200, -1);
    expect(stats.durationMs).toBeLessThanOrEqual(200_000);
  });

  it.each([
    ['half an hour', 2000, 2400],
    ['a minute', 260, 395],
  ])(
    'goes on 2 km further after %s with no fix, and counts that only if it could be walked',
    async (_, second, metres) => {
      const {stats} = await record([
        fixesAlong(NORTH_200),
        fixesAlong(
          [
            [0, 2200],
            [0, 2400],
          ],
          second,
        ),
      ]);
      expect(stats.distanceM).toBeCloseTo(metres, -1);
    },
  );

  it.each([
    ['1,024 weeks early', -1024 * 7 * 86_400],
    ['1,024 weeks late', 1024 * 7 * 86_400],
    ['three hours early', -3 * 3600],
  ])("believes the phone's clock once the dates turn %s", async (_, errorS) => {
    const recorder = await createRecorder();
    const points = fixesAlong(NORTH_200).flatMap((fix, second) =>
      recorder.take(
        [{...fix, time: fix.time + (second && 1000 * errorS)}],
        fix.time,
      ),
    );
    expect(recorder.stats().distanceM).toBeCloseTo(200, -1);
    expect(secondsOf(points).at(-1)).toBeCloseTo(200, -1);
  });

  it('goes on when the clock is set back', async () => {
    const recorder = await createRecorder();
    for (const fix of [
      ...fixesAlong(NORTH_200),
      ...fixesAlong(
        [
          [0, 200],
          [0, 400],
        ],
        -3400,
      ),
    ]) {
      recorder.take([fix], fix.time);
    }
    expect(recorder.stats().distanceM).toBeCloseTo(396, -1);
  });

  it('starts a segment after a pause and after a restart, and counts neither gap', async () => {
    const first = await createRecorder();
    const stored = first.take(fixesAlong(NORTH_200), NOW);
    first.breakLine();
    stored.push(
      ...first.take(
        fixesAlong(
          [
            [500, 0],
            [500, 200],
          ],
          1000,
        ),
        NOW,
      ),
    );
    const second = await createRecorder(stored);
    expect(second.stats()).toEqual(first.stats());
    stored.push(
      ...second.take(
        fixesAlong(
          [
            [900, 0],
            [900, 200],
          ],
          2000,
        ),
        NOW,
      ),
    );

    expect([...new Set(stored.map(({segment}) => segment))]).toEqual([0, 1, 2]);
    expect(second.stats().distanceM).toBeCloseTo(595, -1);
    expect(second.stats().durationMs).toBeLessThanOrEqual(600_000);
    expect(await trackStats(stored)).toEqual(second.stats());
  });
});

describe('track figures', () => {
  it('are the plain haversine length for a sparse or hand-drawn track', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(300), fc.nat(300)), {maxLength: 40}),
        fc.boolean(),
        async (spots, isTimed) => {
          const points = spots.map((spot, index) => ({
            ...at(spot),
            time: isTimed ? index * 30_000 : undefined,
          }));
          const plainM = points
            .slice(1)
            .reduce(
              (sum, point, index) => sum + distanceM(points[index], point),
              0,
            );
          expect((await trackStats(points)).distanceM).toBeCloseTo(plainM, 6);
        },
      ),
    ));

  it.each([undefined, 0, 1])(
    'keep the corners of a square, with a speed of %s',
    async speedMs => {
      const square = fixesAlong([
        [0, 0],
        [50, 0],
        [50, 50],
        [0, 50],
        [0, 0],
      ]);
      const {stats} = await record([square.map(fix => ({...fix, speedMs}))]);
      expect(Math.abs(stats.distanceM - 200)).toBeLessThan(10);
    },
  );

  it('keep each hairpin under trees, where jitter has a point kept every second', async () => {
    const hairpins = Array.from({length: 21}, (_, turn): Spot => [
      45 * (turn % 2),
      14 * turn,
    ]);
    const points = spotsAlong(hairpins).map((spot, second) => ({
      ...fixAt(spot, second, 14),
      speedMs: 1,
    }));
    const corners: LatLon[] = [];
    points.forEach(
      createOdometer({onCorner: corner => corners.push(corner)}).add,
    );
    expect(corners).toHaveLength(20);
    corners.forEach((corner, turn) =>
      expect(distanceM(corner, at(hairpins[turn]))).toBeLessThan(3),
    );
  });

  it('count no distance, climb or moving time for a wandering receiver at rest', async () => {
    const rest = Array.from({length: 1200}, (_, second) =>
      fixAt(
        [
          3 * Math.sin(second / 9),
          200 + 3 * Math.sin(second / 14),
          540 + 9 * Math.sin(second / 40),
        ],
        200 + second,
      ),
    );
    const {stats} = await record([
      fixesAlong([
        [0, 0, 500],
        [0, 200, 540],
      ]),
      rest,
      fixesAlong(
        [
          [0, 200, 540],
          [0, 400, 580],
        ],
        1400,
      ),
    ]);
    expect(Math.abs(stats.distanceM - 400)).toBeLessThan(15);
    expect(Math.abs(stats.ascentM - 80)).toBeLessThan(5);
    expect(Math.abs(stats.movingMs - 400_000)).toBeLessThan(90_000);
  });
});
