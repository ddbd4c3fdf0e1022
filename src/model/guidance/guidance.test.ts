import fc from 'fast-check';

import {createCourse} from '@/model/guidance/course';
import {
  hikingTimeMs,
  solarDayStart,
  sunsetTime,
} from '@/model/guidance/forecast';
import {createPlan, planPoints} from '@/model/guidance/plan';
import {createPlanGuide} from '@/model/guidance/planGuide';
import {createPointGuide} from '@/model/guidance/pointGuide';
import {vectorOf} from '@/model/guidance/space';
import {
  follow,
  LOOP,
  OUT_AND_BACK,
  planOf,
  STRAIGHT,
  walk,
} from '@testing/following';
import {aRoute} from '@testing/items';
import {at, fixAt, fixesAlong, spotsAlong, type Spot} from '@testing/walks';

const ZIGZAG = Array.from({length: 12}, (_, turn): Spot => [
  60 * (turn % 2),
  14 * turn,
]);

describe('progress', () => {
  it.each([
    ['an out-and-back walk', OUT_AND_BACK],
    ['a loop', LOOP],
    ['two laps', [...LOOP, ...LOOP.slice(1)]],
    ['switchbacks', ZIGZAG],
    [
      'a figure of eight',
      [
        [0, 0],
        [200, 200],
        [200, -200],
        [-200, 200],
        [-200, -200],
        [0, 0],
      ] as Spot[],
    ],
  ])('is right all along %s', async (_, plan) => {
    const {progress, said} = await follow(plan, plan);
    const lengthM = spotsAlong(plan).length;
    const errors = progress.map(({remainingM}, metre) =>
      Math.abs(lengthM - metre - remainingM),
    );
    expect(Math.max(...errors)).toBeLessThan(35);
    expect(said).toEqual(['arrived']);
    expect(lengthM - progress.length).toBeLessThan(22);
  });

  it('is right over the antimeridian', async () => {
    const origin = {lat: -16.8, lon: 179.999};
    const ends: Spot[] = [
      [0, 0],
      [400, 0],
    ];
    const guide = createPlanGuide(
      await createPlan(ends.map(spot => at(spot, origin))),
    );
    const {progress, said} = walk(
      guide,
      spotsAlong(ends).map((spot, second) => ({
        ...fixAt(spot, second),
        ...at(spot, origin),
      })),
    );
    expect(progress[300].remainingM).toBeCloseTo(100, 0);
    expect(said).toEqual(['arrived']);
  });

  it('finds the way back of an out-and-back walk that is cut short or joined late', async () => {
    const short = await follow(OUT_AND_BACK, [
      [0, 0],
      [0, 600],
      [0, 0],
    ]);
    expect(short.progress[800].remainingM).toBeCloseTo(400, -1);
    expect(short.said).toEqual(['arrived']);

    const late = await follow(OUT_AND_BACK, [
      [0, 600],
      [0, 0],
    ]);
    expect(late.progress[200].remainingM).toBeCloseTo(400, -1);
    // Less than half of it was walked.
    expect(late.said).toEqual([]);
  });

  it('picks up after a short cut', async () => {
    const {progress, said} = await follow(LOOP, [
      [0, 0],
      [0, 200],
      [400, 200],
      [400, 100],
    ]);
    expect(progress.at(-1)?.remainingM).toBeCloseTo(500, -1);
    expect(said.at(-1)).toBe('backOnCourse');
  });

  it('does not arrive at the start of a loop that is reached along its last leg', async () => {
    const {progress, said} = await follow(LOOP, [
      [150, 0],
      [0, 0],
      [0, 100],
    ]);
    expect(said).toEqual([]);
    expect(progress.at(-1)?.remainingM).toBeCloseTo(1500, -1);
  });

  it('goes on from its memory after a restart, even standing still', async () => {
    const before = createPlanGuide(await planOf(OUT_AND_BACK));
    walk(
      before,
      fixesAlong([
        [0, 0],
        [0, 1000],
        [0, 700],
      ]),
    );
    const {progress} = await follow(
      OUT_AND_BACK,
      [
        [0, 500],
        [0, 499],
      ],
      before.memory(),
    );
    expect(progress[0].remainingM).toBeCloseTo(500, -1);
  });

  it('runs in reverse', async () => {
    const route = aRoute('route', {points: LOOP.map(spot => at(spot))});
    const guide = createPlanGuide(
      await createPlan(await planPoints(route, true)),
    );
    expect(walk(guide, fixesAlong([...LOOP].reverse())).said).toEqual([
      'arrived',
    ]);
  });
});

describe('alerts', () => {
  it('come at the second fix past the threshold, then each minute, then clear once', async () => {
    const {alerts} = await follow(STRAIGHT, [
      [0, 0],
      [0, 100.5],
      [-120.5, 100.5],
      [0, 100.5],
      [0, 200],
    ]);
    expect(alerts.map(({type, fix}) => [type, fix])).toEqual([
      ['offTrack', 153],
      ['offTrack', 213],
      ['offTrack', 273],
      ['backOnCourse', 319],
    ]);
    expect(alerts[0]).toMatchObject({
      distanceM: expect.closeTo(52, 0),
      bearingDeg: expect.closeTo(90, 0),
    });
  });

  it('ignore a poor fix unless it is off by all of its error too', async () => {
    const guide = createPlanGuide(await planOf(STRAIGHT));
    const fixes = [
      fixAt([0, 0], 0),
      fixAt([200, 0], 1, 300),
      fixAt([200, 0], 2, 300),
      fixAt([200, 0], 3, 60),
      fixAt([200, 0], 4, 60),
    ];
    expect(walk(guide, fixes).alerts).toMatchObject([
      {type: 'offTrack', fix: 4},
    ]);
  });

  it('are not raised on the way to the plan, but on the way away from it', async () => {
    const towards = await follow(STRAIGHT, [
      [400, 0],
      [0, 0],
      [0, 50],
    ]);
    expect(towards.progress[0].phase).toBe('approaching');
    expect(towards.said).toEqual(['joined']);
    expect(
      (
        await follow(STRAIGHT, [
          [400, 0],
          [300, 0],
          [380, 0],
        ])
      ).said,
    ).toEqual(['movingAway']);
  });

  it('announce the wrong way once, also from the end of the plan', async () => {
    const {said, progress} = await follow(STRAIGHT, [
      [0, 0],
      [0, 500],
      [0, 200],
      [0, 300],
    ]);
    expect(said).toEqual(['wrongWay']);
    expect(progress[800]).toMatchObject({
      phase: 'wrongWay',
      remainingM: expect.closeTo(800, -1.6),
    });
    expect(progress.at(-1)?.phase).toBe('onCourse');
    expect(
      (
        await follow(STRAIGHT, [
          [0, 1000],
          [0, 800],
        ])
      ).said,
    ).toEqual(['wrongWay']);
  });
});

describe('cues', () => {
  const sidesOf = async (plan: Spot[]) =>
    (await follow(plan, plan)).events.flatMap(event =>
      event.type === 'turn' ? event.side : [],
    );

  it('name real turns, and neither curves nor switchbacks', async () => {
    const curve = Array.from({length: 40}, (_, step): Spot => [
      100 * Math.cos(step / 10),
      100 * Math.sin(step / 10),
    ]);
    expect(
      await sidesOf([
        [0, 0],
        [0, 200],
        [80, 200],
        [80, 400],
      ]),
    ).toEqual(['right', 'left']);
    expect(await sidesOf(OUT_AND_BACK)).toEqual(['back']);
    expect(await sidesOf(curve)).toEqual([]);
    expect(await sidesOf(ZIGZAG)).toEqual([]);
  });

  it('name a point beside a track each time that it is passed', async () => {
    const plan = await createPlan(
      OUT_AND_BACK.map(spot => at(spot)),
      [
        {...at([15, 400]), name: 'Hut'},
        {...at([200, 400]), name: 'Elsewhere'},
      ],
    );
    const {alerts, progress} = walk(
      createPlanGuide(plan),
      fixesAlong(OUT_AND_BACK),
    );
    expect(alerts).toMatchObject([
      {name: 'Hut'},
      {name: 'Hut'},
      {type: 'arrived'},
    ]);
    expect(progress[100].next).toEqual({
      name: 'Hut',
      distanceM: expect.closeTo(300, 0),
    });
  });
});

it('keeps a plan on a long, gentle curve that was recorded under trees', async () => {
  const points = Array.from({length: 3000}, (_, metre) => ({
    ...fixAt(
      [1000 * Math.cos(metre / 1000), 1000 * Math.sin(metre / 1000)],
      metre,
      14,
    ),
    speedMs: 1,
  }));
  const {course} = await createPlan(points);
  const offsM = points.map(point => course.nearest(vectorOf(point)).offM);
  expect(Math.max(...offsM)).toBeLessThan(12);
});

it('guides to a point, and arrives once within 20 m', () => {
  const {progress, alerts} = walk(
    createPointGuide(at([100.5, 0])),
    fixesAlong([
      [0, 0],
      [100, 0],
    ]),
  );
  expect(progress[0]).toMatchObject({
    remainingM: expect.closeTo(100.5, 1),
    bearingDeg: expect.closeTo(90, 1),
  });
  expect(alerts).toEqual([{type: 'arrived', fix: 81}]);
});

it('finds the same nearest place as a scan of every leg', () => {
  const spot = fc.tuple(fc.nat(800), fc.nat(800));
  return fc.assert(
    fc.asyncProperty(
      fc.array(spot, {minLength: 1, maxLength: 12}),
      spot,
      async (spots, from) => {
        const course = await createCourse(spots.map(each => at(each)));
        const here = vectorOf(at(from));
        expect(course.nearest(here).offM).toBeCloseTo(
          course.footBetween(here, 0, Infinity).offM,
          6,
        );
      },
    ),
  );
});

describe('the forecast', () => {
  it('counts the climb', () => {
    expect(hikingTimeMs(8000) / 3_600_000).toBe(2);
    expect(hikingTimeMs(8000, {ascentM: 900, descentM: 500}) / 3_600_000).toBe(
      5,
    );
  });

  it("gives today's sunset, even after it, and none under the midnight sun", () => {
    const tokyo = {lat: 35.66, lon: 139.74};
    const day = solarDayStart(tokyo.lon, Date.parse('2026-06-21T21:00+09:00'));
    const sunset = sunsetTime(tokyo, day) ?? NaN;
    expect(
      Math.abs(sunset - Date.parse('2026-06-21T19:00+09:00')),
    ).toBeLessThan(90_000);
    expect(sunsetTime({lat: 78, lon: 139.74}, day)).toBeUndefined();
  });
});
