import {readFileSync} from 'node:fs';

import fc from 'fast-check';

import {pixelsOf, wordOf} from '@/model/elevation/heightGrid';
import {Mesh, type ElevationService} from '@/model/elevation/types';
import {latOfMercator, lonOfMercator} from '@/model/geo/mercator';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {createPlan, planPoints} from '@/model/guidance/plan';
import {trackStats} from '@/model/recording/trackStats';
import {createRouter, type Router} from '@/model/routing/router';
import {through} from '@testing/following';
import {aRoute} from '@testing/items';
import {describeShared, sharedPath} from '@testing/sharedData';
import {madeUpTrails, mirrorTrails} from '@testing/trails';
import {at, ORIGIN, type Spot} from '@testing/walks';

const lengthOf = async (router: Router, from: LatLon, to: LatLon) => {
  const leg = await router.findLeg(from, to);
  return leg.kind === 'trail'
    ? (await trackStats([from, ...leg.bends, to])).distanceM
    : leg.kind;
};

const between = (
  ways: [object, Spot[]][],
  from: Spot,
  to: Spot,
  origin = ORIGIN,
) =>
  lengthOf(
    createRouter(madeUpTrails(ways, origin)),
    at(from, origin),
    at(to, origin),
  );

const about = (metres: number) => expect.closeTo(metres, -1);

const ROAD: [object, Spot[]] = [{class: 'minor'}, through(-500, 0, 500, 0)];
const ROUND_ABOUT: [object, Spot[]] = [
  {},
  through(0, 0, 0, 400, 1000, 400, 1000, 0),
];

it('joins ways that cross, and an end that lies on a way, with no shared vertex', async () => {
  expect(
    await between([ROAD, [{}, through(0, -400, 0, 400)]], [-500, 0], [0, 400]),
  ).toEqual(about(900));
  expect(
    await between([ROAD, [{}, through(0, 0.8, 0, 400)]], [-500, 0], [0, 400]),
  ).toEqual(about(900));
  expect(
    await between([ROAD, [{}, through(0, 5, 0, 400)]], [-500, 0], [0, 400]),
  ).toBe('noWay');
});

it.each(['bridge', 'tunnel'])(
  'turns from a %s onto no road that it passes',
  async brunnel => {
    const over: [object, Spot[]] = [{brunnel}, through(0, -400, 0, 400)];
    const ramp: [object, Spot[]] = [{}, through(0, -400, -500, -400, -500, 0)];
    expect(await between([ROAD, over, ramp], [-400, 0], [0, 400])).toEqual(
      about(1800),
    );
  },
);

it.each([
  [{class: 'motorway'}, 1800],
  [{class: 'aerialway'}, 1800],
  [{class: 'rail'}, 1800],
  [{foot: 'no'}, 1800],
  [{access: 'no'}, 1800],
  [{access: 'no', foot: 'yes'}, 1000],
])('takes a short cut tagged %j only if walkers may', async (tags, metres) => {
  expect(
    await between(
      [ROUND_ABOUT, [tags, through(0, 0, 1000, 0)]],
      [0, 0],
      [1000, 0],
    ),
  ).toEqual(about(metres));
});

it('starts from the network, not from a nearer scrap of path that leads nowhere', async () => {
  expect(
    await between(
      [ROUND_ABOUT, [{}, through(-30, 0, -30, 20)]],
      [-25, 0],
      [1000, 0],
    ),
  ).toEqual(about(1825));
});

it('follows a path over the edges of tiles, at any slant and anywhere on earth', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(ORIGIN, {lat: -16.8, lon: 179.97}, {lat: 68, lon: -0.01}),
      fc.array(
        fc.tuple(
          fc.integer({min: 200, max: 900}),
          fc.integer({min: -900, max: 900}),
        ),
        {minLength: 4, maxLength: 9},
      ),
      async (origin, steps) => {
        const spots: Spot[] = [[0, 0]];
        for (const [east, north] of steps)
          spots.push([spots.at(-1)![0] + east, spots.at(-1)![1] + north]);
        const {distanceM} = await trackStats(
          spots.map(spot => at(spot, origin)),
        );
        const found = await between(
          [[{}, spots]],
          spots[0],
          spots.at(-1)!,
          origin,
        );
        expect(Number(found) / distanceM).toBeCloseTo(1, 2);
      },
    ),
    {numRuns: 40},
  ));

it('goes round a hill where that is quicker than over it', async () => {
  const top = at([500, 0]);
  const grid: ElevationService['grid'] = async window => {
    const {z, left, top: north, width, height} = window;
    const words = new Int32Array(width * height).map((_, cell) => {
      const lat = latOfMercator(
        (north + Math.floor(cell / width) + 0.5) / 2 ** (z + 8),
      );
      const lon = lonOfMercator((left + (cell % width) + 0.5) / 2 ** (z + 8));
      return wordOf(
        Math.round(100 * Math.max(150 - distanceM(top, {lat, lon}) / 2, 0)),
      );
    });
    const meshes = new Uint8Array(words.length).fill(Mesh.m10);
    return {
      window,
      packed: pixelsOf(words, width),
      meshes,
      dataZoom: z,
      state: 'complete',
    };
  };
  const {tiles} = madeUpTrails([
    ROUND_ABOUT,
    [{}, through(0, 0, 500, 5, 1000, 0)],
  ]);
  const ends = [at([0, 0]), at([1000, 0])] as const;
  expect(await lengthOf(createRouter({tiles}), ...ends)).toEqual(about(1000));
  expect(
    await lengthOf(createRouter({tiles, elevation: {grid}}), ...ends),
  ).toEqual(about(1800));
});

it('says why there is no leg, and reads only the tiles along the way', async () => {
  const {tiles, asked} = madeUpTrails([[{}, through(-60_000, 0, 60_000, 0)]]);
  const router = createRouter({tiles});
  expect(await lengthOf(router, at([0, 0]), at([5000, 0]))).toEqual(
    about(5000),
  );
  expect(asked.size).toBeLessThanOrEqual(6);
  expect(await lengthOf(router, at([0, 0]), at([0, 900]))).toBe('noWay');
  expect(await lengthOf(router, at([0, 0]), at([40_000, 0]))).toBe('tooFar');
  const offline = createRouter({
    tiles: {...tiles, get: async () => ({status: 'unreachable'})},
  });
  expect(await lengthOf(offline, at([0, 0]), at([500, 0]))).toBe('notStored');
});

it('has guidance speak at forks, in either direction, and not at bends or plain crossings', async () => {
  const [from, to] = [at([0, 0]), at([700, 1300])];
  const leg: any = await createRouter(
    madeUpTrails([
      [{}, through(0, 0, 0, 300, 300, 300, 300, 900, 400, 1300, 700, 1300)],
      [{}, through(-200, 150, 200, 150)],
      [{}, through(300, 300, 600, 300)],
      [{}, through(300, 900, 200, 1300)],
    ]),
  ).findLeg(from, to);
  const route = aRoute('route', {points: [from, ...leg.bends, to]});
  const cuesOf = async (isReversed: boolean) =>
    (await createPlan(await planPoints(route, isReversed))).turns.map(
      ({side}) => side,
    );
  expect(await cuesOf(false)).toEqual(['left', 'keepRight']);
  expect(await cuesOf(true)).toEqual(['right']);
});

describeShared()('real trails', () => {
  it('give the reference routes, each about as long as the shortest', async () => {
    const routes = JSON.parse(
      readFileSync(sharedPath('trails/routes.json'), 'utf8'),
    );
    const router = createRouter({tiles: mirrorTrails()});
    expect(routes).toHaveLength(30);
    for (const {from, to, shortestM} of routes) {
      const [start, end] = [from, to].map(([lat, lon]) => ({lat, lon}));
      const share = Number(await lengthOf(router, start, end)) / shortestM;
      expect(share).toBeGreaterThan(0.97);
      expect(share).toBeLessThan(1.15);
    }
  });
});
