import fc from 'fast-check';

import {parseCoordinates} from '@/model/geo/coordinates';
import {formatDegreesMinutesSeconds} from '@/model/geo/degreesMinutesSeconds';
import {distanceM} from '@/model/geo/sphere';

it('carries a rounded second, and names the hemispheres', () => {
  expect(formatDegreesMinutesSeconds({lat: -32.999999, lon: -70.0125})).toBe(
    '33°00′00.0″S 70°00′45.0″W',
  );
});

it('reads back within 3 m anywhere', () => {
  const within = (max: number) => fc.double({min: -max, max, noNaN: true});
  fc.assert(
    fc.property(fc.record({lat: within(90), lon: within(180)}), place => {
      const read = parseCoordinates(formatDegreesMinutesSeconds(place));
      expect(distanceM(read!, place)).toBeLessThan(3);
    }),
  );
});
