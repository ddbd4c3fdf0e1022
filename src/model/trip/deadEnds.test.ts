import fc from 'fast-check';

import {distanceM} from '@/model/geo/sphere';
import {createPlan, planPoints} from '@/model/guidance/plan';
import {createPlanGuide} from '@/model/guidance/planGuide';
import type {TrackPoint} from '@/model/records/types';
import {withoutDeadEnds} from '@/model/trip/deadEnds';
import {through, walk} from '@testing/following';
import {fixAt, fixesAlong, spotsAlong, type Spot} from '@testing/walks';

const trackOf = (corners: Spot[], drift = (_metre: number) => 0) =>
  spotsAlong(corners).flatMap(([east, north], metre) =>
    metre % 3
      ? []
      : [
          {
            ...fixAt([east + drift(metre), north + drift(metre + 90)], metre),
            segment: 0,
          },
        ],
  );

const lengthOf = (points: TrackPoint[]) =>
  points.reduce((sum, to, i) => sum + (i && distanceM(points[i - 1], to)), 0);

it('cuts out any side trip and any loop, whatever the receiver drifts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({min: 60, max: 600}),
      fc.integer({min: 0, max: 3}),
      fc.integer({min: 20, max: 90}),
      async (sideM, driftM, periodM) => {
        const track = trackOf(
          [
            [0, 0],
            [0, 300],
            [sideM, 300],
            [0, 300],
            [0, 700],
            [sideM, 700],
            [sideM, 600],
            [-200, 600],
          ],
          metre => driftM * Math.sin(metre / periodM),
        );
        const way = await withoutDeadEnds(track);
        expect(way[0]).toEqual(track[0]);
        expect(way.at(-1)?.time).toBe(track.at(-1)?.time);
        expect(lengthOf(way)).toBeGreaterThan(760);
        expect(lengthOf(way)).toBeLessThan(850);
      },
    ),
    {numRuns: 30},
  ));

it('follows tight switchbacks, and never crosses the slope between them', async () => {
  const track = trackOf(
    Array.from({length: 12}, (_, turn): Spot => [(turn % 2) * 60, turn * 8]),
  );
  const way = await withoutDeadEnds(track);
  expect(lengthOf(way)).toBeGreaterThan(0.97 * lengthOf(track));
});

it('goes straight down the stem of a lollipop, and keeps a pause as a break', async () => {
  const track = trackOf([
    [0, 0],
    [0, 500],
    [300, 800],
    [-300, 800],
    [0, 500],
    [0, 400],
  ]).map((point, i) => ({...point, segment: i < 50 ? 0 : 1}));
  const way = await withoutDeadEnds(track);
  expect(lengthOf(way)).toBeCloseTo(400, -1.5);
  expect([way[49].segment, way[50].segment]).toEqual([0, 1]);
});

describe('the way back from a recording with faults', () => {
  const OUT = through(0, 0, 0, 600, 400, 600, 400, 1000);
  const walked = fixesAlong(OUT).map(fix => ({...fix, segment: 0}));
  const goBack = async (points: TrackPoint[]) => {
    const way = {kind: 'track', points: await withoutDeadEnds(points)};
    const guide = createPlanGuide(
      await createPlan(await planPoints(way, true)),
    );
    const {alerts} = walk(guide, fixesAlong([...OUT].reverse()));
    return alerts.map(({type, fix}) => (type === 'arrived' ? fix : type));
  };
  const AT_THE_START = expect.closeTo(1380, -1);

  it.each([3, 20, 90])(
    'is whole after %i s of the start’s position',
    async seconds => {
      const {lat, lon} = walked[0];
      const said = await goBack(
        walked.map((point, second) =>
          second >= 1100 && second < 1100 + seconds
            ? {...point, lat, lon}
            : point,
        ),
      );
      expect(said.filter(word => word !== 'gap')).toEqual([AT_THE_START]);
    },
  );

  it.each([
    ['round a corner', 450],
    ['just after the start', 50],
  ])('tells of a gap %s, and sounds no alarm in it', async (_, from) => {
    const said = await goBack([
      ...walked.slice(0, from),
      {...walked[800], gapCause: 'noSignal'},
      ...walked.slice(801),
    ]);
    expect(said).toEqual(['gap', AT_THE_START]);
  });
});
