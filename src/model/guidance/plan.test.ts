import fc from 'fast-check';

import {withRealNames} from '@/model/guidance/placeNames';
import {createPlan, planPoints} from '@/model/guidance/plan';
import {createPlanGuide} from '@/model/guidance/planGuide';
import {positionOf} from '@/model/records/geometry';
import {planOf, through, walk} from '@testing/following';
import {aRoute, aShape, aTrack} from '@testing/items';
import {at, fixAt, fixesAlong, spotsAlong, type Spot} from '@testing/walks';

const planOfPieces = async (pieces: Spot[][]) => {
  const points = pieces.flatMap((piece, segment) =>
    piece.map(spot => ({...at(spot), segment})),
  );
  return createPlan(await planPoints(aTrack('track', {points}), false));
};

const STAIRS = through(0, 0, 500, 0, 500, 400, 1100, 400, 1100, 900, 1500, 900);
const LEGS = STAIRS.slice(1).map((to, leg) => [STAIRS[leg], to]);

describe('pieces', () => {
  it('are chained by their ends, in any order and direction, without strays', () =>
    fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(
          [
            ...LEGS,
            through(200, 0, 210, 0),
            through(9000, 0, 9050, 0),
            through(750, 400, 750, 700),
          ],
          {minLength: 8},
        ),
        fc.array(fc.boolean(), {minLength: 8, maxLength: 8}),
        async (pieces, turns) => {
          const {course, gaps} = await planOfPieces(
            pieces.map((piece, index) =>
              turns[index] ? [...piece].reverse() : piece,
            ),
          );
          expect(course.lengthM).toBeCloseTo(2400, -1);
          expect(gaps).toEqual([]);
        },
      ),
    ));

  it.each([
    ['in reverse order', [...LEGS].reverse()],
    ['with the first backwards', [[...LEGS[0]].reverse(), LEGS[1]]],
    [
      'of a round trip with a gap',
      [through(0, 0, 0, 900), through(0, 600, 0, 0)],
    ],
  ])('%s start where the walk does', async (_, pieces) => {
    const plan = await planOfPieces(pieces);
    expect(plan.start).toMatchObject(at([0, 0]));
  });

  it('of a GeoJSON line are followed as they are', async () => {
    const coordinates = [LEGS[1], LEGS[0], LEGS[2]].map(leg =>
      leg.map(spot => positionOf(at(spot))),
    );
    const shape = aShape('shape', {type: 'MultiLineString', coordinates});
    const plan = await createPlan(await planPoints(shape, false));
    expect(
      walk(createPlanGuide(plan), fixesAlong(STAIRS.slice(0, 4))).said,
    ).toEqual(['arrived']);
  });
});

describe('a gap', () => {
  const followOver = async (way: Spot[]) =>
    walk(
      createPlanGuide(
        await planOfPieces([through(0, 0, 0, 500), through(0, 900, 0, 1400)]),
      ),
      fixesAlong(way),
    );

  it('is announced once, and raises no alarm', async () => {
    const {alerts} = await followOver(
      through(0, 0, 0, 500, 200, 700, 0, 900, 0, 1400),
    );
    expect(alerts).toMatchObject([
      {type: 'gap', distanceM: expect.closeTo(400)},
      {type: 'arrived'},
    ]);
  });

  it.each([
    ['before it', through(0, 0, 0, 400, 100, 450)],
    ['after it', through(0, 0, 0, 1000, 100, 950)],
    ['far out of it', through(0, 0, 0, 500, 700, 700)],
  ])('hides no stray %s', async (_, way) => {
    expect((await followOver(way)).said).toContain('offTrack');
  });
});

describe('places', () => {
  it('are named on a route, its own and those beside it, however close', async () => {
    const names = [
      'Start',
      '002',
      undefined,
      'Spring',
      'Chain pitch',
      'RPT006',
      'Hut',
    ];
    const points = names.map((name, index) => ({
      ...at([0, 100 + 15 * index]),
      name,
    }));
    const route = aRoute('route', {points: [...points, at([0, 600])]});
    const plan = await createPlan(await planPoints(route, false), [
      {...at([5, 190]), name: 'Hut'},
      {...at([20, 400]), name: 'Col'},
    ]);
    const {alerts} = walk(
      createPlanGuide(plan),
      fixesAlong(through(0, 100, 0, 500)),
    );
    expect(alerts.map((alert: any) => alert.name)).toEqual([
      'Spring',
      'Chain pitch',
      'Hut',
      'Col',
    ]);
  });

  it('are told from numbered points', () => {
    const real = [
      'K2',
      'Camp 2',
      '5合目',
      '1号路',
      'P1234峰',
      'May Pass',
      'Point Lookout',
      'Hütte',
    ];
    const numbered = [
      '7',
      '０１２',
      'No. 2196',
      'AM0004',
      'WPT 12',
      'Waypoint 3',
      '地点3',
      '12-JUN-09 14:22',
      ' ',
    ];
    const series = Array.from({length: 9}, (_, count) => `Tour ${count}`);
    const places = [...real, ...numbered, ...series].map(name => ({name}));
    expect(withRealNames(places).map(({name}) => name)).toEqual(real);
  });
});

it('cues a turn as long ahead for a skier as for a runner, and 35 m ahead for a walker', async () => {
  const corners = through(0, 0, 0, 1500, 500, 1500);
  const noticeM = async (speed: number) => {
    const fixes = spotsAlong(corners)
      .filter((_, metre) => metre % speed === 0)
      .map((spot, second) => fixAt(spot, second));
    const {events} = walk(createPlanGuide(await planOf(corners)), fixes);
    return events.flatMap(event =>
      event.type === 'turn' ? event.distanceM : [],
    );
  };
  expect(await noticeM(1)).toEqual([expect.closeTo(35, -0.5)]);
  expect(await noticeM(4)).toEqual([expect.closeTo(4 * 20, -1)]);
  expect(await noticeM(12)).toEqual([expect.closeTo(12 * 20, -1.5)]);
});
