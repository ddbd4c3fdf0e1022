import {findTrackGaps} from '@/model/trip/gaps';
import {fixAt} from '@testing/walks';

/** A step a row: its seconds and metres. */
const trackOf = (steps: number[][]) => {
  let [second, northM] = [0, 0];
  return steps.map(([s, m]) => ({
    ...fixAt([0, (northM += m)], (second += s)),
    segment: 0,
  }));
};
const times = (count: number, step: number[]) => Array(count).fill(step);

it.each([
  ['a silence on the move', [...times(9, [5, 5]), [600, 700]], [600_000]],
  ['no rest of a logger that sleeps', [...times(9, [5, 5]), [600, 8]], []],
  ['no step of a sparse log', times(20, [300, 300]), []],
  ['no wrong date', [...times(9, [5, 5]), [-1e9, 200], [1e9, 200]], []],
  ['nothing in an empty track', [], []],
])('finds %s in an imported track', async (_, steps, lengthsMs) => {
  const gaps = await findTrackGaps(trackOf(steps));
  expect(gaps.map(({lengthMs}) => lengthMs)).toEqual(lengthsMs);
});
