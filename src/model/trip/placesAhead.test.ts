import {createPlan} from '@/model/guidance/plan';
import {measureLine} from '@/model/recording/lineProfile';
import {placesAhead} from '@/model/trip/placesAhead';
import {at} from '@testing/walks';

it('counts the way to the plan and the climb, and leaves out what is passed', async () => {
  const points = Array.from({length: 81}, (_, step) =>
    at([0, step * 50, 500 + Math.max(step - 40, 0) * 15]),
  );
  const plan = await createPlan(points, [
    {...at([0, 500]), name: 'Spring'},
    {...at([0, 2000]), name: 'Hut'},
    {...at([0, 3000]), name: 'Col'},
  ]);
  const offPlan = {alongM: 1000, remainingM: 4000};
  const ahead = placesAhead(plan, await measureLine(points), offPlan, 5);
  expect(
    ahead.map(({name, distanceM, timeMs}) => [
      name,
      distanceM,
      timeMs / 60_000,
    ]),
  ).toEqual([
    ['Hut', expect.closeTo(2000, -1), expect.closeTo(30, -0.5)],
    // 300 m up takes an hour, and 3 km adds half of its 45 minutes.
    ['Col', expect.closeTo(3000, -1), expect.closeTo(82.5, -0.7)],
  ]);
});
