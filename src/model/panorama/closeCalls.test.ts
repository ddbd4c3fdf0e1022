import {METRES_PER_DEGREE, RADIANS} from '@/model/geo/sphere';
import {settleCloseCalls} from '@/model/panorama/closeCalls';
import type {Sighting} from '@/model/panorama/sightings';
import {riseTo} from '@/model/sight/curvature';
import {loadSurroundings} from '@/model/sight/surroundings';
import {madeGround} from '@testing/madeGround';

const ridgeOf = (topM: number) =>
  madeGround(lat =>
    Math.abs(lat * METRES_PER_DEGREE - 10_000) < 150 ? topM : 1,
  );

test('a peak that just clears a coarse ridge is judged on finer heights', async () => {
  const reach = {radiusM: 25_000, ringCells: 256};
  const around = await loadSurroundings(ridgeOf(500), {lat: 0, lon: 20}, reach);
  const peak = {
    kind: 'peak',
    bearing: 0,
    awayM: 20_000,
    angleDeg: Math.atan(riseTo(3, 510, 10_000)) / RADIANS,
  } as Sighting;
  const namedWith = (fineTopM: number) =>
    settleCloseCalls(ridgeOf(fineTopM).elevation, around, 3, [peak]);

  expect(await namedWith(520)).toEqual([]);
  expect(await namedWith(500)).toEqual([peak]);
  expect(await namedWith(NaN)).toEqual([peak]);
});
