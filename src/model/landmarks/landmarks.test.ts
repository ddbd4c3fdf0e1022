import {tileAt} from '@/model/geo/mercator';
import {travel} from '@/model/geo/sphere';
import {buildingsAround} from '@/model/landmarks/buildingFeatures';
import {createBuildingReader} from '@/model/landmarks/buildingReader';
import {stretchesInside} from '@/model/landmarks/buildings';
import {loadPeaks} from '@/model/landmarks/peaks';
import {OPEN_FREE_MAP, PLATEAU_TOKYO} from '@/model/landmarks/sources';
import {createBasisLog} from '@/model/sight/basis';
import {judgeSight} from '@/model/sight/lineOfSight';
import {highestOf, traceProfile} from '@/model/sight/profile';
import {raiseBuildings} from '@/model/sight/raiseBuildings';
import {loadRing} from '@/model/sight/ringHeights';
import {ringsAround} from '@/model/sight/rings';
import {surfaceOf} from '@/model/sight/surface';
import {groundAt} from '@/model/sight/surroundings';
import {placeAlong} from '@/model/sight/transect';
import type {TileSource} from '@/model/tiles/types';
import {madeGround, tilesThatAre} from '@testing/madeGround';
import {mirrorLandmarks} from '@testing/mirrorSight';
import {describeShared} from '@testing/sharedData';

const STATION = [
  {lat: 35.6815, lon: 139.761},
  {lat: 35.6808, lon: 139.77},
];
const INNSBRUCK = {lat: 47.268, lon: 11.393};

test('a line leaves a building at its courtyard and enters again', () => {
  const square = (from: number, to: number) =>
    [
      [from, from],
      [to, from],
      [to, to],
      [from, to],
      [from, from],
    ].map(([x, y]) => ({x, y}));
  const building = {
    rings: [square(1, 9), square(4, 6)],
    box: {left: 1, top: 1, right: 9, bottom: 9},
    heightM: 10,
    baseM: 0,
  };
  expect(stretchesInside(building, {x: 0, y: 5}, {x: 8, y: 5})).toEqual([
    [1 / 8, 4 / 8],
    [6 / 8, 1],
  ]);
  expect(stretchesInside(building, {x: 0, y: 10}, {x: 8, y: 10})).toEqual([]);
});

test('a damaged tile is dropped from the cache, and its buildings are unknown', async () => {
  const discard = jest.fn(async () => {});
  const bytes = new TextEncoder().encode('<html>Sign in to the hotel network');
  const tiles: TileSource = {
    get: async () => ({status: 'found', bytes}),
    discard,
  };
  const read = await createBuildingReader(tiles)(tileAt(INNSBRUCK, 16));
  expect(read).toEqual({buildings: [], credits: [], isUnknown: true});
  expect(discard).toHaveBeenCalledWith(OPEN_FREE_MAP, tileAt(INNSBRUCK, 14));
});

test('a profile says when its buildings could not be read', async () => {
  const ports = madeGround(() => 4, tilesThatAre('unreachable'));
  expect((await traceProfile(ports, STATION)).buildings.hasGaps).toBe(true);
});

describeShared()('on the mirror', () => {
  const city = madeGround(() => 4, mirrorLandmarks);

  test('the towers by Tokyo Station stand in the profile and block the view', async () => {
    const profile = await traceProfile(city, STATION);
    const tallest = highestOf(profile);
    expect(tallest.eleM).toBeGreaterThan(150);
    expect(profile.buildings.credits).toEqual([PLATEAU_TOKYO.attribution]);
    const {xs, ys} = surfaceOf(profile);
    expect(xs).toEqual([...xs].sort((a, b) => a - b));
    expect([Math.min(...ys), Math.max(...ys)]).toEqual([4, tallest.eleM]);
    expect(judgeSight(profile, {fromM: 100, toM: 100})).toMatchObject({
      obstacle: {kind: 'building', eleM: tallest.eleM},
    });
    expect(judgeSight(profile, {fromM: 250, toM: 250}).verdict).toBe('visible');

    const tower = placeAlong(profile.transect, tallest.alongM);
    const toTower = await traceProfile(city, [STATION[0], tower]);
    expect(judgeSight(toTower, {fromM: 250, toM: 2})).toMatchObject({
      obstacle: {end: 'to', excessM: expect.closeTo(tallest.eleM - 6)},
    });
    const fromTower = await traceProfile(city, [tower, STATION[0]]);
    expect(judgeSight(fromTower, {fromM: 2, toM: 250})).toMatchObject({
      obstacle: {end: 'from', alongM: 0},
    });

    const [ring] = ringsAround(tower, {radiusM: 300, ringCells: 256});
    const heights = await loadRing(city, tower, ring, createBasisLog());
    await raiseBuildings(mirrorLandmarks, tower, heights, {});
    expect(groundAt([heights], tower, 0)).toBeCloseTo(tallest.eleM, 1);
  });

  test('abroad, buildings come from the world’s tiles', async () => {
    const profile = await traceProfile(city, [
      INNSBRUCK,
      travel(INNSBRUCK, 120, 800),
    ]);
    expect(profile.roofs.length).toBeGreaterThan(5);
    const {features, credits} = await buildingsAround(
      mirrorLandmarks,
      INNSBRUCK,
    );
    expect(features.length).toBeGreaterThan(1000);
    expect(credits).toEqual([OPEN_FREE_MAP.attribution]);
  });

  test('a peak that several zooms hold is listed once', async () => {
    const {peaks} = await loadPeaks(mirrorLandmarks, INNSBRUCK);
    expect(peaks.filter(({name}) => name.en === 'Patscherkofel')).toEqual([
      expect.objectContaining({
        lat: expect.closeTo(47.2088, 3),
        eleM: expect.closeTo(2246, -1),
      }),
    ]);
  });
});
