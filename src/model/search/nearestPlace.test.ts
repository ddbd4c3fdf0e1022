import {nearestPlace} from '@/model/search/nearestPlace';
import type {TileSource} from '@/model/tiles/types';
import {tilesThatAre} from '@testing/madeGround';
import {mirrorLandmarks} from '@testing/mirrorSight';
import {describeShared} from '@testing/sharedData';

const storedOnly: TileSource = {
  ...mirrorLandmarks,
  get: (set, tile, request) => {
    expect(request?.storedOnly).toBe(true);
    return mirrorLandmarks.get(set, tile);
  },
};

test('with nothing stored there is no nearest place', async () => {
  const position = {lat: 47, lon: 11};
  expect(await nearestPlace(tilesThatAre('unreachable'), position)).toBe(
    undefined,
  );
});

describeShared()('on real ground', () => {
  test('a position is told from the nearest summit', async () => {
    const near = await nearestPlace(storedOnly, {lat: 35.6243, lon: 139.2436});
    expect(near?.place.names).toEqual({en: 'Mount Takao', ja: '高尾山'});
    expect(near?.distanceM).toBeLessThan(130);
    expect(Math.abs(near!.bearingDeg - 180)).toBeLessThan(30);
  });

  test('where only coarse tiles are stored, their peaks serve', async () => {
    const near = await nearestPlace(storedOnly, {lat: 35.678, lon: 138.239});
    expect(near?.place.name).toBe('北岳');
  });
});
