import {newItemBase} from '@/model/records/newItem';
import {replayWalk} from '@scripts/lib/replayWalk';
import {OUT_AND_BACK, STRAIGHT} from '@testing/following';
import {at, fixesAlong, type Spot} from '@testing/walks';

/** What is said on a walk whose receiver reports `spot` for a while. */
const heard = async (plan: Spot[], spot: Spot, from: number, to: number) => {
  const {events = []} = await replayWalk(
    fixesAlong(plan).map((fix, second) =>
      second >= from && second < to ? {...fix, ...at(spot)} : fix,
    ),
    [
      {
        ...newItemBase('plan', '', 0),
        kind: 'route',
        points: plan.map(corner => at(corner)),
      },
    ],
  );
  return events
    .filter(({type}) => type !== 'turn')
    .map(({type, fix}) => [type, fix]);
};

it.each<[string, Spot[], Spot, number, number]>([
  ['the trailhead, on the way back', OUT_AND_BACK, [0, 0], 1200, 1980],
  ['the start of a line', STRAIGHT, [0, 0], 500, 980],
  ['the end of a line', STRAIGHT, [0, 1000], 200, 980],
  ['a place off the plan', STRAIGHT, [900, 0], 200, 980],
])('says nothing of 20 s at %s', async (_, plan, spot, from, arrival) => {
  expect(await heard(plan, spot, from, from + 20)).toEqual([
    ['arrived', expect.closeTo(arrival, -1)],
  ]);
});

it('believes a leap that lasts', async () => {
  const [first] = await heard(STRAIGHT, [900, 0], 200, 1001);
  expect(first).toEqual(['offTrack', 231]);
});
