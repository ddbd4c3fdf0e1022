import fc from 'fast-check';

import {BLOCKS_ACROSS, countBlocks} from '@/model/downloads/blocks';
import {outlineOf} from '@/model/downloads/blockScene';
import {rangesOutside} from '@/model/downloads/edgeScene';
import {withFallback} from '@/model/downloads/fallback';
import {createLeftOutLog} from '@/model/downloads/leftOutLog';
import {storedGroundOf} from '@/model/downloads/storedBlocks';
import {centreOf} from '@/model/geo/bounds';
import {tileBounds, tileKey} from '@/model/geo/mercator';
import {layerPainter} from '@/model/layers/layerPainter';
import {aSet, createTileRig} from '@testing/tileRig';

const MAP = aSet();
const STORED = {z: 13, x: 4000, y: 3000};
const INSIDE = {z: 14, x: 8001, y: 6001};
const OUTSIDE = {z: 14, x: 8002, y: 6001};
const TERRAIN = {kind: 'encoded', bytes: Uint8Array.of(1)};

const openMap = (role: 'base' | 'overlay') => {
  const {tiles, net} = createTileRig();
  net.isOnline = false;
  const log = createLeftOutLog();
  const ports = {
    source: tiles,
    isStored: storedGroundOf([{doneBlocks: [tileKey(STORED)]}]),
    hasSignal: () => net.isOnline,
    report: log.report,
  };
  const terrain = {
    id: 'terrain',
    paint: async () => ({picture: TERRAIN, state: 'complete'}),
  };
  const painter = withFallback(
    ports,
    MAP,
    layerPainter(tiles, MAP, role),
    role === 'base' ? terrain : undefined,
  );
  const camera = {...centreOf(tileBounds(INSIDE)), zoom: 13};
  return {
    net,
    paint: tile => painter.paint(tile, {scale: 1}),
    isToldAt: (change = {}) => log.isLeftOut(MAP, {...camera, ...change}),
  };
};

test.each([
  ['base', TERRAIN],
  ['overlay', null],
])(
  'an unstored %s is hatched only outside a download, and the map says so',
  async (role, picture) => {
    const {net, paint, isToldAt} = openMap(role);
    expect((await paint(OUTSIDE)).state).toBe('missing');
    expect(isToldAt()).toBe(false);
    expect(await paint(INSIDE)).toEqual({picture, state: 'standIn'});
    expect([isToldAt(), isToldAt({lon: 0})]).toEqual([true, false]);

    net.isOnline = true;
    expect((await paint(INSIDE)).state).toBe('complete');
    expect(isToldAt()).toBe(false);
  },
);

test('with a signal, a base map that has no tile stays hatched', async () => {
  const {net, paint} = openMap('base');
  Object.assign(net, {
    isOnline: true,
    serve: () => new Response(null, {status: 404}),
  });
  expect((await paint(INSIDE)).state).toBe('missing');
});

test('the veil covers all but the stored blocks, once', () => {
  const place = fc.constantFrom(0, 1, 2, 3, 4000, 4001, BLOCKS_ACROSS - 1);
  const blocks = fc.uniqueArray(
    fc.record({z: fc.constant(13), x: place, y: place}),
    {selector: tileKey},
  );
  fc.assert(
    fc.property(blocks, stored => {
      const ranges = rangesOutside(stored);
      const area = ranges.reduce((sum, range) => sum + countBlocks(range), 0);
      expect(area + stored.length).toBe(BLOCKS_ACROSS ** 2);
      const isVeiled = ({x, y}) =>
        ranges.some(
          r => x >= r.left && x <= r.right && y >= r.top && y <= r.bottom,
        );
      expect(stored.filter(isVeiled)).toEqual([]);
    }),
  );
});

test('three blocks in an L have six straight sides', () => {
  const blocks = [STORED, {...STORED, x: 4001}, {...STORED, y: 3001}];
  expect(outlineOf(blocks)).toHaveLength(6);
});
