import fc from 'fast-check';

import {travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {traceProfile} from '@/model/sight/profile';
import type {SightPorts} from '@/model/sight/types';
import {flightCeiling} from '@/model/simulation/drone';
import {madeGround, tilesThatAre} from '@testing/madeGround';
import {mirrorLandmarks, mirrorSight} from '@testing/mirrorSight';
import {describeShared} from '@testing/sharedData';

const START = {lat: 35, lon: 139};
const TOWER = {lat: 35.68127, lon: 139.76393};

const ceilingOf = async (ports: SightPorts, path: LatLon[]) =>
  flightCeiling(await traceProfile(ports, path), 30);

const expectNeverLower = (
  ports: SightPorts,
  first: LatLon[],
  numRuns: number,
) => {
  const leg = fc.tuple(
    fc.integer({min: 0, max: 359}),
    fc.oneof(
      fc.integer({min: 5, max: 900}),
      fc.integer({min: 900, max: 90_000}),
    ),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(leg, {minLength: 2, maxLength: 4}),
      async legs => {
        const path = [...first];
        let lastM =
          first.length > 1 ? (await ceilingOf(ports, path)).neededM! : 30;
        for (const [bearing, lengthM] of legs) {
          path.push(travel(path.at(-1)!, bearing, lengthM));
          const {neededM} = await ceilingOf(ports, path);
          expect(neededM).toBeGreaterThanOrEqual(lastM - 1e-9);
          lastM = neededM!;
        }
      },
    ),
    {numRuns},
  );
};

test('adding a waypoint never lowers the height, over crags between the samples', () =>
  expectNeverLower(
    madeGround(
      (lat, lon) => 500 + 90 * Math.sin(lat * 2e4) * Math.cos(lon * 3e4),
    ),
    [START],
    25,
  ));

test('there is no figure while something that could raise it is unread', async () => {
  const line = [START, travel(START, 0, 900)];
  const level = madeGround(() => 10);
  const standingIn = (spacingM: number): SightPorts => ({
    ...level,
    elevation: {
      ...level.elevation,
      sample: async places =>
        (await level.elevation.sample(places)).map(sample => ({
          ...sample,
          spacingM,
          isStandIn: true,
        })),
    },
  });
  expect(
    await ceilingOf({...level, tiles: tilesThatAre('unreachable')}, line),
  ).toEqual({lacks: 'buildings'});
  expect(await ceilingOf(standingIn(31), line)).toEqual({lacks: 'heights'});
  expect(await ceilingOf(standingIn(10), line)).toMatchObject({neededM: 30});
  expect(await ceilingOf(level, [START, travel(START, 0, 260_000)])).toEqual({
    lacks: 'shorterLegs',
  });
});

describeShared()('over Tokyo', () => {
  test('a tower counts however far it is from both ends', async () => {
    const ports = await mirrorSight();
    const path = [{lat: 35.6, lon: 139.95}, TOWER, {lat: 35.82, lon: 139.86}];
    const neededM = async (places: LatLon[]) =>
      Math.ceil((await ceilingOf(ports, places)).neededM!);
    expect(await neededM(path.slice(0, 2))).toBe(218);
    // The second leg passes over a taller one.
    expect(await neededM(path)).toBe(237);
  }, 60_000);

  test(
    'adding a waypoint never loses a tower',
    () =>
      expectNeverLower(
        madeGround(() => 4, mirrorLandmarks),
        [travel(TOWER, 120, 20_000), TOWER],
        4,
      ),
    60_000,
  );
});
