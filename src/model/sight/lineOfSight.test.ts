import fc from 'fast-check';

import {Mesh} from '@/model/elevation/types';
import {distanceM, travel} from '@/model/geo/sphere';
import {bulgeM, riseTo} from '@/model/sight/curvature';
import {judgeSight} from '@/model/sight/lineOfSight';
import {readProfileAt, traceProfile} from '@/model/sight/profile';
import {placeAlong} from '@/model/sight/transect';
import {madeGround, tilesThatAre} from '@testing/madeGround';

const START = {lat: 35, lon: 139};
const EYES = {fromM: 2, toM: 2};
const north = (metres: number) => travel(START, 0, metres);
const between = (lat: number, fromM: number, toM: number) =>
  lat > north(fromM).lat && lat < north(toM).lat;

const judge = async (
  heightAt: (lat: number) => number,
  lengthM: number,
  ends = EYES,
) =>
  judgeSight(
    await traceProfile(madeGround(heightAt), [START, north(lengthM)]),
    ends,
  );

test('two 100 m towers over the sea see each other at 75 km, not at 78', async () => {
  const towers = {fromM: 100, toM: 100};
  expect(await judge(() => 0, 75_000, towers)).toEqual({verdict: 'visible'});
  expect(await judge(() => 0, 78_000, towers)).toMatchObject({
    verdict: 'blocked',
    obstacle: {alongM: expect.closeTo(39_000, -2)},
  });
});

test('a hut on a hill is the obstacle only once the line clears the hill', async () => {
  const hill = madeGround(lat => (between(lat, 400, 600) ? 150 : 10));
  const profile = {
    ...(await traceProfile(hill, [START, north(1000)])),
    roofs: [{fromM: 490, toM: 500, topM: 155}],
  };
  expect(judgeSight(profile, EYES)).toMatchObject({
    obstacle: {kind: 'ground', eleM: 150},
  });
  expect(judgeSight(profile, {fromM: 142, toM: 142})).toMatchObject({
    obstacle: {kind: 'building', excessM: expect.closeTo(3, 1)},
  });
});

test('a ridge is marked at its crest, with how far it intrudes', async () => {
  const ridge = (lat: number) =>
    Math.max(10, 60 - distanceM(north(600), {...START, lat}) / 2);
  expect(await judge(ridge, 1000)).toMatchObject({
    obstacle: {
      kind: 'ground',
      alongM: expect.closeTo(600, -1.1),
      excessM: expect.closeTo(48, -0.8),
    },
  });
});

test('ground that is not stored is never visible, yet known ground still blocks', async () => {
  const gap = (lat: number) => (between(lat, 300, 400) ? NaN : 10);
  expect(await judge(gap, 1000)).toEqual({verdict: 'unknown'});
  const wall = (lat: number) => (between(lat, 700, 750) ? 50 : gap(lat));
  expect((await judge(wall, 1000)).verdict).toBe('blocked');
  const noEnd = (lat: number) => (between(lat, 990, 1010) ? NaN : wall(lat));
  expect(await judge(noEnd, 1000)).toEqual({verdict: 'unknown'});
});

test('a line whose buildings are unread is only clear of the ground', async () => {
  const offline = madeGround(() => 10, tilesThatAre('unreachable'));
  const profile = await traceProfile(offline, [START, north(1000)]);
  expect(judgeSight(profile, EYES)).toEqual({verdict: 'clearOfGround'});
});

test('the panorama’s angles and the line’s bulge are one rule', () => {
  const height = fc.integer({min: 0, max: 4000});
  const length = fc.integer({min: 1, max: 100_000});
  fc.assert(
    fc.property(height, height, length, length, (eyeM, targetM, d1, d2) => {
      const grazingM =
        eyeM + ((targetM - eyeM) * d1) / (d1 + d2) - bulgeM(d1, d2);
      expect(riseTo(eyeM, grazingM, d1)).toBeCloseTo(
        riseTo(eyeM, targetM, d1 + d2),
        8,
      );
    }),
  );
});

describe('a profile', () => {
  const level = madeGround(() => 10);

  test('passes through every point at the mesh’s spacing', async () => {
    const path = [
      START,
      north(3003),
      north(3003),
      travel(north(3003), 90, 2000),
    ];
    const {alongM, transect, basis} = await traceProfile(level, path);
    expect(transect.lengthM).toBeCloseTo(5003, 1);
    expect(alongM).toContainEqual(expect.closeTo(3003, 3));
    const steps = alongM.slice(1).map((atM, at) => atM - alongM[at]);
    expect(Math.min(...steps)).toBeCloseTo(2, 1);
    expect(steps[100]).toBeCloseTo(10, 1);
    expect(Math.max(...steps)).toBeLessThan(10.001);
    expect(basis).toEqual({
      meshes: [Mesh.m10],
      spacingM: [10, 10],
      hasGaps: false,
    });
  });

  test('reads between its samples on a slope', async () => {
    const slope = madeGround(lat => 5 + distanceM(START, {...START, lat}) / 2);
    const profile = await traceProfile(slope, [START, north(1000)]);
    for (const alongM of [0, 501, 507.5, 1000]) {
      expect(readProfileAt(profile, alongM).groundM).toBeCloseTo(
        5 + alongM / 2,
      );
    }
  });

  test('follows the great circle, across the antimeridian too', async () => {
    const path = [
      {lat: 60, lon: 176},
      {lat: 60, lon: -176},
    ];
    const {transect, basis} = await traceProfile(level, path);
    const middle = placeAlong(transect, transect.lengthM / 2);
    expect(middle.lat).toBeCloseTo(60.06, 2);
    expect(Math.abs(middle.lon)).toBeCloseTo(180);
    expect(basis.spacingM[0]).toBeGreaterThan(25);
  });

  test('refuses a line of no length, and stops when cancelled', async () => {
    await expect(traceProfile(level, [START, START])).rejects.toThrow(
      'same_place',
    );
    const signal = AbortSignal.abort();
    await expect(
      traceProfile(level, [START, north(100)], {signal}),
    ).rejects.toThrow('Cancelled');
  });
});
