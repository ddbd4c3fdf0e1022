import fc from 'fast-check';

import {createPlanGuide, reversedMemory} from '@/model/guidance/planGuide';
import {createPointGuide} from '@/model/guidance/pointGuide';
import {
  follow,
  LOOP,
  OUT_AND_BACK,
  planOf,
  STRAIGHT,
  through,
  walk,
} from '@testing/following';
import {
  at,
  fixAt,
  fixesAlong,
  spotsAlong,
  withDrift,
  type Spot,
} from '@testing/walks';

const lastOf = <Value>(values: Value[]) => values[values.length - 1];

describe('arrival', () => {
  it.each([
    ['a loop begun the wrong way', LOOP, through(0, 0, 300, 0, 0, 0, 0, 100)],
    [
      'a loop reached along its last leg',
      LOOP,
      through(400, 100, 400, 0, 0, 0, 0, 100),
    ],
    [
      'a stroll to the far end of a horseshoe',
      through(0, 0, 0, 500, 150, 500, 150, 0),
      through(0, 0, 150, 0, 0, 0, 0, 100),
    ],
    ['a return to the car', OUT_AND_BACK, through(0, 0, 0, 300, 0, 0, 0, 100)],
  ])(
    'is not announced for %s, and the plan starts afresh',
    async (_, plan, way) => {
      const {said, progress} = await follow(plan, way);
      expect(said).not.toContain('arrived');
      expect(lastOf(progress)).toMatchObject({
        phase: 'onCourse',
        alongM: expect.closeTo(100, -1),
      });
    },
  );

  it.each([
    [
      'from the side',
      STRAIGHT,
      through(0, 0, 0, 300, 300, 400, 300, 1000, 0, 1000),
    ],
    [
      'from the side of a loop',
      LOOP,
      through(0, 0, 0, 400, 400, 400, 400, 200, 0, 0),
    ],
    ['30 m to one side', STRAIGHT, through(0, 0, 0, 900, 30, 950, 30, 1040)],
    ['45 m to one side', STRAIGHT, through(0, 0, 0, 800, 45, 900, 45, 1060)],
    ['the wrong way round a whole loop', LOOP, [...LOOP].reverse()],
  ])('is announced once on reaching the end %s', async (_, plan, way) => {
    const {said} = await follow(plan, way);
    expect(said.filter(type => type === 'arrived')).toHaveLength(1);
    expect(lastOf(said)).toBe('arrived');
  });

  it.each([
    ['a line', STRAIGHT],
    ['a loop', LOOP],
    ['an out-and-back walk', OUT_AND_BACK],
  ])('is announced for %s that is reversed after 150 m', async (_, spots) => {
    const plan = await planOf(spots);
    const out = createPlanGuide(plan);
    walk(out, fixesAlong(through(0, 0, 0, 150)));
    const {said, progress} = await follow(
      [...spots].reverse(),
      through(0, 150, 0, 0),
      reversedMemory(plan, out.memory()),
    );
    expect(progress[0].remainingM).toBeCloseTo(150, -1);
    expect(said).toEqual(['arrived']);
  });

  it.each([
    ['back down a line', STRAIGHT, through(0, 700, 100, 700), true],
    ['round a loop', LOOP, through(0, 300, 100, 300), false],
  ])(
    'leaves guarded a walker who sets off again %s',
    async (_, plan, more, isBackward) => {
      const {alerts} = await follow(plan, [...plan, ...more]);
      expect(alerts).toMatchObject([
        {type: 'arrived'},
        {type: 'setOffAgain', isBackward},
        {type: 'offTrack'},
      ]);
    },
  );

  it('is followed by one warning for leaving the end by another way', async () => {
    const {said} = await follow(STRAIGHT, [...STRAIGHT, [600, 1000]]);
    expect(said).toEqual(['arrived', 'movingAway']);
  });

  it('at a point is not for good', () => {
    const {said} = walk(
      createPointGuide(at([0, 0])),
      fixesAlong(through(50, 0, 0, 0, 200, 0, 0, 0)),
    );
    expect(said).toEqual(['arrived', 'arrived']);
  });
});

it.each([
  ['a line', STRAIGHT],
  ['an out-and-back walk', OUT_AND_BACK],
])('takes a retraced fork of %s for no walk backwards', async (_, spots) => {
  const plan = await planOf(spots);
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({min: 30, max: 120}),
      fc.integer({min: 40, max: 250}),
      (seed, asideM, aheadM) => {
        const way = through(0, 0, 0, 300, asideM, 300 + aheadM, 0, 300);
        const {said, progress} = walk(
          createPlanGuide(plan),
          withDrift(fixesAlong(way), 2, seed),
        );
        expect(said).not.toContain('wrongWay');
        expect(lastOf(progress).alongM).toBeCloseTo(300, -1.7);
      },
    ),
    {numRuns: 40},
  );
});

it('announces a stray, whatever the walker has done short of finishing', () => {
  const PLANS = [STRAIGHT, OUT_AND_BACK, LOOP, [...LOOP, ...LOOP.slice(1)]];
  const move = fc.record({
    share: fc.double({min: 0, max: 1, noNaN: true}),
    cutsAcross: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...PLANS),
      fc.array(move, {minLength: 1, maxLength: 5}),
      fc.nat(),
      async (plan, moves, seed) => {
        const path = spotsAlong(plan);
        const way: Spot[] = [];
        let here = -1;
        // The last move is onto the first leg, from which the walker strays west.
        for (const {share, cutsAcross} of [
          ...moves,
          {share: 200 / path.length, cutsAcross: moves[0].cutsAcross},
        ]) {
          const to = Math.round(share * (path.length - 1));
          if (here < 0 || cutsAcross) here = to;
          for (; Math.abs(to - here) > 10; here += 10 * Math.sign(to - here))
            way.push(path[here]);
          way.push(path[(here = to)]);
        }
        way.push([0, 300]);
        const strayFrom = fixesAlong(way).length;
        const {alerts} = walk(
          createPlanGuide(await planOf(plan)),
          withDrift(fixesAlong([...way, [-150, 300]]), 2, seed),
        );
        expect(alerts.filter(({fix}) => fix > strayFrom)).toContainEqual(
          expect.objectContaining({type: 'offTrack'}),
        );
      },
    ),
    {numRuns: 60},
  );
});

it('counts the way to a far plan as left to walk', async () => {
  const {progress} = await follow(STRAIGHT, through(0, 60_000, 0, 59_995));
  expect(progress[0].remainingM).toBeCloseTo(60_000, -1);
});

it('says "back on course" after a restart off the track', async () => {
  const before = createPlanGuide(await planOf(STRAIGHT));
  walk(before, fixesAlong(through(0, 0, 0, 100, 80, 100)));
  const memory = JSON.parse(JSON.stringify(before.memory()));
  expect(
    (await follow(STRAIGHT, through(45, 100, 0, 100), memory)).said,
  ).toEqual(['backOnCourse']);
});

it('raises no alarm for fixes at 0,0', async () => {
  const fixes = [0, 1, 2, 3].map(second => ({
    ...fixAt([0, 0], second),
    ...(second > 0 && {lat: 0, lon: 0}),
  }));
  expect(walk(createPlanGuide(await planOf(STRAIGHT)), fixes).said).toEqual([]);
});

it('sounds no wrong-way alarm for a walker who is next seen on the way back', async () => {
  const fixes = fixesAlong(OUT_AND_BACK).filter(
    (_, second) => second < 400 || second > 1650,
  );
  const {said, progress} = walk(
    createPlanGuide(await planOf(OUT_AND_BACK)),
    fixes.slice(0, -100),
  );
  expect(said).toEqual([]);
  expect(lastOf(progress).remainingM).toBeCloseTo(100, -1);
});
