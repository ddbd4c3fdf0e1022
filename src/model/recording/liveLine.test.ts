import {createLiveLine} from '@/model/recording/liveLine';
import {walkOf} from '@testing/items';

it('rebuilds only the tip of the live line for a new point, and leaves no gap', () => {
  const points = walkOf(10_311);
  const line = createLiveLine(points.slice(0, -1));
  const before = line.pieces();
  line.add(points.slice(-1));
  const changed = line.pieces().filter(piece => !before.includes(piece));
  expect(changed.map(({id}) => id)).toEqual(['tip']);

  const legs = line
    .pieces()
    .flatMap(({data}) => data.features)
    .reduce((sum, {geometry}: any) => sum + geometry.coordinates.length - 1, 0);
  expect(legs).toBe(points.length - 1);
});
