import {createPlan, planPoints} from '@/model/guidance/plan';
import type {RoutePoint} from '@/model/records/types';
import {createRouter} from '@/model/routing/router';
import {through} from '@testing/following';
import {aRoute} from '@testing/items';
import {madeUpTrails} from '@testing/trails';
import {at, type Spot} from '@testing/walks';

/** The cues of a route through `stops`. After `trailLegs` legs, the rest are straight. */
const cuesOf = async (ways: Spot[][], stops: Spot[], trailLegs = Infinity) => {
  const router = createRouter(madeUpTrails(ways.map(way => [{}, way])));
  const [first, ...rest] = stops.map(spot => at(spot));
  const points: RoutePoint[] = [first];
  for (const [index, to] of rest.entries()) {
    const leg: any = await router.findLeg(points.at(-1)!, to);
    points.push(...(index < trailLegs ? leg.bends : []), to);
  }
  const plan = await createPlan(
    await planPoints(aRoute('route', {points}), false),
  );
  return plan.turns.map(({side}) => side);
};

/** Going north, it forks at 300 m. */
const FORK = [through(0, 0, 0, 300, 100, 600), through(0, 300, -100, 600)];

it.each<[string, Spot]>([
  ['well before it', [0, 200]],
  ['a step before it', [0, 298]],
  ['on it', [0, 300]],
  ['a step past it', [0.6, 302]],
  ['a step up the other way', [-0.6, 302]],
  ['a few steps up the other way', [-1.3, 304]],
  ['ten metres up the other way', [-3.2, 309.5]],
])('says one thing at a fork with a waypoint %s', async (_, waypoint) => {
  expect(await cuesOf(FORK, [[0, 0], waypoint, [100, 600]])).toEqual([
    'keepRight',
  ]);
  expect(await cuesOf(FORK, [[0, 0], waypoint, [0, 0]])).toEqual(['back']);
});

it('says to turn back on a summit that a winding path leads to', async () => {
  const winding = through(-100, 600, -100, 630, -80, 630, -80, 610, -60, 610);
  expect(
    await cuesOf([...FORK, winding], through(0, 0, -60, 610, 0, 0)),
  ).toEqual(['keepLeft', 'back']);
});

it('takes forks a few steps apart for one', async () => {
  const staggered = [
    through(-200, 300, 200, 300),
    through(0, 0, 0, 300),
    through(5, 300, 5, 600),
  ];
  expect(await cuesOf(staggered, through(0, 0, 5, 600))).toEqual([]);
  expect(await cuesOf(staggered, through(0, 0, 200, 300))).toEqual(['right']);
});

it('still speaks at the corners of straight legs', async () => {
  const stops = through(0, 0, 100, 600, 400, 550, 400, 900);
  expect(await cuesOf(FORK, stops, 1)).toEqual(['keepRight', 'right', 'left']);
});
