import {pathsOf} from '@/model/records/geometry';
import type {Outline} from '@/model/records/types';
import {
  aFolder,
  aPoint,
  aRoute,
  aTrack,
  openMemoryRecords,
  walkOf,
} from '@testing/items';

const WORLD = {west: -180, south: -85, east: 180, north: 85};
const idsOf = (items: {id: string}[]) => items.map(item => item.id);
const verticesOf = (outlines: Outline[]) =>
  outlines.flatMap(({geometry}) => pathsOf(geometry).flatMap(p => p.positions));

describe('outlines', () => {
  it('draws later items over earlier ones, whatever their detail or edits', async () => {
    const records = openMemoryRecords();
    const points = walkOf(600).map((point, at) => ({
      ...point,
      lon: point.lon + (at % 2) / 1e4,
    }));
    const under = aTrack('under', {points});
    await records.apply({items: [under, aPoint('over')]});
    await records.apply({items: [under]});
    for (const zoom of [3, 18]) {
      const ids = (await records.outlines(WORLD, zoom)).map(({id}) => id);
      expect([...new Set(ids)]).toEqual(['under', 'over']);
    }
  });

  it('leaves out what is hidden, in a hidden folder or out of view', async () => {
    const records = openMemoryRecords();
    await records.apply({
      items: [
        aFolder('off', {isVisible: false}),
        aFolder('on', {folderId: 'off'}),
        aPoint('inside', {folderId: 'on'}),
        aPoint('hidden', {isVisible: false}),
        aPoint('far', {lat: -30}),
        aPoint('shown', {name: '"\\\n', style: {width: 2}}),
      ],
    });
    const north = {...WORLD, south: 0};
    expect(await records.outlines(north, 3)).toMatchObject([
      {id: 'shown', name: '"\\\n', style: {width: 2}},
    ]);
    expect(idsOf(await records.outlines(north, 3, 'inside'))).toEqual([
      'inside',
    ]);
  });

  it('gives few vertices from afar, and only the nearby ones up close', async () => {
    const records = openMemoryRecords();
    const points = walkOf(20_000);
    await records.apply({items: [aTrack('t', {points})]});
    expect(verticesOf(await records.outlines(WORLD, 5)).length).toBeLessThan(
      50,
    );

    const {lat, lon} = points[9000];
    const box = {west: lon, east: lon, south: lat, north: lat};
    const close = verticesOf(await records.outlines(box, 18));
    expect(close.length).toBeLessThan(1100);
    expect(
      Math.min(...close.map(([x, y]) => Math.hypot(x - lon, y - lat))),
    ).toBeLessThan(1e-4);
  });

  it('draws a line over the antimeridian the short way, seen from both sides', async () => {
    const records = openMemoryRecords();
    const points = [179.9, -179.9].map(lon => ({lat: -17, lon}));
    await records.apply({items: [aRoute('r', {points})]});
    for (const west of [179.8, -180]) {
      const box = {west, east: west + 0.15, south: -18, north: -16};
      expect(verticesOf(await records.outlines(box, 10))).toEqual([
        [179.9, -17],
        [180.1, -17],
      ]);
    }
  });

  it('thins a crowd of points from afar, and shows each up close', async () => {
    const records = openMemoryRecords();
    const items = walkOf(11_000).map(({lat, lon}, n) =>
      aPoint(`p${n}`, {lat, lon}),
    );
    await records.apply({items: [...items, aPoint('alone', {lat: 0})]});
    const afar = idsOf(await records.outlines(WORLD, 2));
    expect(afar.length).toBeLessThan(100);
    expect(afar).toContain('alone');
    const {lat, lon} = items[4321];
    const box = {west: lon, east: lon, south: lat, north: lat};
    expect(idsOf(await records.outlines(box, 18))).toContain('p4321');
  });
});
