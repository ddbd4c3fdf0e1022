import fc from 'fast-check';

import {cellSizeM, TILE_CELLS, tileAt} from '@/model/geo/mercator';
import {travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {positionOf} from '@/model/records/geometry';
import {createJoiner, partsOf} from '@/model/watch/parts';
import {VIEW_CELLS} from '@/model/watch/types';
import {watchView, type Mark} from '@/model/watch/view';
import {walkOf} from '@testing/items';

const MIDDLE = VIEW_CELLS / 2;
const TAKAO = {lat: 35.625, lon: 139.243};

const markOf = (type: 'LineString' | 'MultiPoint', places: LatLon[]): Mark => ({
  geometry: {type, coordinates: places.map(positionOf)},
  color: '#000000',
  width: 3,
});

const places = fc.record({
  lat: fc.double({min: -80, max: 80, noNaN: true}),
  lon: fc.oneof(
    fc.double({min: -180, max: 179.9, noNaN: true}),
    fc.constant(179.9999),
  ),
});

it('puts the position in the middle of tiles that fill the view', () =>
  fc.assert(
    fc.property(places, fc.integer({min: 11, max: 17}), (centre, z) => {
      const view = watchView(centre, z);
      const covering = (x: number, y: number) =>
        view.tiles.filter(
          at =>
            x >= at.x &&
            x < at.x + TILE_CELLS &&
            y >= at.y &&
            y < at.y + TILE_CELLS,
        );
      for (const x of [0, VIEW_CELLS - 1]) {
        for (const y of [0, VIEW_CELLS - 1])
          expect(covering(x, y)).toHaveLength(1);
      }
      expect(view.tiles.map(at => at.tile)).toContainEqual(tileAt(centre, z));

      const east = travel(centre, 90, 50 * cellSizeM(centre.lat, z));
      const north = travel(centre, 0, 50 * cellSizeM(centre.lat, z));
      expect(
        view.place([markOf('MultiPoint', [east, north])]).pins,
      ).toMatchObject([
        {x: MIDDLE + 50, y: MIDDLE},
        {x: MIDDLE, y: MIDDLE - 50},
      ]);
    }),
  ));

it('draws a leg that crosses the view, and nothing that misses it', () => {
  const [west, east] = [270, 90].map(way => travel(TAKAO, way, 2000));
  const far = travel(east, 0, 5000);
  const {lines, pins} = watchView(TAKAO, 15).place([
    markOf('LineString', [west, east, far]),
    markOf('LineString', [east, far]),
    markOf('MultiPoint', [far]),
  ]);
  expect(lines.map(line => line.path)).toEqual(['M-388 128L644 128']);
  expect(pins).toEqual([]);
});

it('keeps a crowded map to one part, with the first mark on top', () => {
  const walk = markOf('LineString', walkOf(500, TAKAO.lat, TAKAO.lon));
  const placed = watchView(TAKAO, 15).place([
    {...walk, color: 'first'},
    ...Array(300).fill(walk),
    markOf('MultiPoint', Array(500).fill(TAKAO)),
  ]);
  expect(placed.lines.at(-1)?.color).toBe('first');
  expect(partsOf(placed, 1)).toHaveLength(1);
});

it('joins whole messages, and drops one that lost a part', () => {
  const heard: unknown[] = [];
  const join = createJoiner(message => heard.push(message));
  const long = {name: `山${'🗻'.repeat(20_000)}`};
  const parts = [
    ...partsOf(long, 1).toSpliced(1, 1),
    ...partsOf(long, 2).slice(0, 1),
    ...partsOf(long, 3).slice(1),
    ...partsOf(long, 4),
    ...partsOf('short', 5),
  ];
  for (const part of parts)
    join({...part, text: Buffer.from(part.text).toString()});
  expect(heard).toEqual([long, 'short']);
});
