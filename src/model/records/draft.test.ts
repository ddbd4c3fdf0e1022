import fc from 'fast-check';
import type {Geometry} from 'geojson';

import {
  addVertex,
  canRemoveVertex,
  draftOf,
  DRAWINGS,
  isComplete,
  itemOf,
  moveVertex,
  removeVertex,
  startDrawing,
} from '@/model/records/draft';
import {draftFeatures} from '@/model/records/draftFeatures';
import {pathsOf} from '@/model/records/geometry';
import {newItemBase} from '@/model/records/newItem';
import {changeOfDraft} from '@/model/records/saveDraft';
import type {Shape, Track} from '@/model/records/types';
import {at, lonsOf, places, routeOf, select} from '@testing/drafts';
import {aPoint, aRoute, aShape, aTrack, walkOf} from '@testing/items';

const BASE = newItemBase('new', 'New', 0);

describe('vertices', () => {
  it('adds after the selected one, or before the first when beyond it', () => {
    const draft = select(draftOf(routeOf('r', 1, 3)), 0);
    expect(lonsOf(addVertex(draft, at(2)))).toEqual([1, 2, 3]);
    expect(lonsOf(addVertex(addVertex(draft, at(0)), at(-1)))).toEqual([
      -1, 0, 1, 3,
    ]);
  });

  it('adds on the side of the selected one where the place lies', () => {
    const draft = draftOf(routeOf('r', 0, 2, 4));
    const added = (index: number, lon: number) =>
      lonsOf(addVertex(select(draft, index), at(lon, 0.1)));
    expect(added(1, 1)).toEqual([0, 1, 2, 4]);
    expect(added(1, 3)).toEqual([0, 2, 3, 4]);
    expect(added(2, 3)).toEqual([0, 2, 3, 4]);
    expect(added(2, 5)).toEqual([0, 2, 4, 5]);
  });

  it('keeps to the order of the taps while drawing, on the way back too', () => {
    const drawn = [0, 4, 2].reduce(
      (draft, lon) => addVertex(draft, at(lon)),
      startDrawing('route', BASE),
    );
    expect(lonsOf(drawn)).toEqual([0, 4, 2]);
  });

  it("adds to a ring's closing edge, at a height between its ends", () => {
    const [a, b, c] = [
      [0, 0, 10],
      [2, 4, 90],
      [4, 0, 50],
    ];
    const shape = aShape('s', {type: 'Polygon', coordinates: [[a, b, c, a]]});
    const added = itemOf(addVertex(select(draftOf(shape), 0), at(1)));
    expect((added as Shape).geometry).toMatchObject({
      coordinates: [[[1, 0, 20], a, b, c, [1, 0, 20]]],
    });
  });

  it('gives what the user placed a time between its neighbours and the ground height', async () => {
    const points = [0, 4, 8].map(lon => ({
      ...at(lon),
      segment: 2,
      ele: 9,
      time: lon * 1000,
    }));
    const added = addVertex(select(draftOf(aTrack('t', {points})), 0), at(1));
    const moved = moveVertex(select(added, 3), at(7));
    const {items} = await changeOfDraft(moved, async asked =>
      asked.map(({lon}) =>
        lon === 1 ? {eleM: 100.26, spacingM: 10} : undefined,
      ),
    );
    expect((items![0] as Track).points).toEqual([
      points[0],
      {...at(1), segment: 2, ele: 100, time: 1000},
      points[1],
      {...at(7), segment: 2, time: 8000},
    ]);
  });

  it.each([
    ['keeps its surveyed height', 599.15, 10, 599.15],
    ['keeps its height where the ground is unknown', 599, undefined, 599],
    ['takes the new ground, to the metre on a 10 m mesh', 599, 10, 581],
    ['takes it to the decimetre on a 1 m mesh', 598.7, 1, 581.3],
    ['takes it in place of the first release’s centimetres', 598.74, 10, 581],
    ['takes it if it had no height', undefined, 10, 581],
  ])('a moved point %s', async (_, ele, spacingM, expected) => {
    const draft = addVertex(
      draftOf(aPoint('p', {ele, symbol: 'Flag'})),
      at(3, 4),
    );
    const {items} = await changeOfDraft(draft, async asked =>
      spacingM
        ? asked.map(({lon}) => ({eleM: lon === 3 ? 581.26 : 598.738, spacingM}))
        : [],
    );
    expect(items).toEqual([
      aPoint('p', {...at(3, 4), symbol: 'Flag', ele: expected}),
    ]);
  });

  it.each(DRAWINGS)('needs enough of them to draw a %s', drawing => {
    const needed = {point: 1, route: 2, track: 2, line: 2, polygon: 3}[drawing];
    let draft = startDrawing(drawing, BASE);
    for (let count = 0; count < needed; count++) {
      expect(isComplete(draft)).toBe(false);
      draft = addVertex(draft, at(count, count % 2));
    }
    expect(isComplete(draft)).toBe(true);
    expect(canRemoveVertex(draft)).toBe(false);
  });

  it('keeps the rings of an imported shape closed and whole under any edits', () => {
    const ring = (size: number) =>
      [0, 1, 3, 2, 0].map(n => [(n & 1) * size, (n >> 1) * size, 7]);
    const geometry: Geometry = {
      type: 'MultiPolygon',
      coordinates: [[ring(9), ring(1)], [ring(5)]],
    };
    const shape = {...aShape('s', geometry), properties: {owner: '山田'}};
    expect(itemOf(draftOf(shape))).toEqual(shape);

    const edits = fc.constantFrom(addVertex, moveVertex, removeVertex);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(edits, fc.nat(2), fc.nat(), places)),
        all => {
          const draft = all.reduce((old, [edit, path, n, place]) => {
            const index = n % old.paths[path].vertices.length;
            return edit(select(old, index, path), place);
          }, draftOf(shape));
          const paths = pathsOf((itemOf(draft) as Shape).geometry);
          expect(paths.map(path => path.role)).toEqual([
            'ring',
            'hole',
            'ring',
          ]);
          for (const {positions} of paths) {
            expect(positions.length).toBeGreaterThan(3);
            expect(positions.at(-1)).toEqual(positions[0]);
            expect(positions.every(position => position[2] === 7)).toBe(true);
          }
        },
      ),
    );
  });

  it('keeps the handles of a winding line a finger apart', async () => {
    const points = Array.from({length: 300}, (_, n) =>
      at(n / 15_000, Math.sin(n / 45) / 300),
    );
    const view = {...points[150], zoom: 13, width: 400, height: 600};
    const draft = draftOf(aRoute('r', {points}));
    const handles = (await draftFeatures(draft, view as any, {}))
      .flatMap(({properties}) => points[properties!.index] ?? [])
      .slice(0, -1);
    const pointsADegree = (512 * 2 ** 13) / 360;
    const gaps = handles
      .slice(1)
      .map(({lat, lon}, n) =>
        Math.hypot(lat - handles[n].lat, lon - handles[n].lon),
      );
    expect(gaps.length).toBeGreaterThan(5);
    expect(Math.min(...gaps) * pointsADegree).toBeGreaterThanOrEqual(24);
  });

  it('has a bounded number of handles, and every vertex up close', async () => {
    const points = walkOf(30_000);
    const draft = draftOf(aTrack('t', {points}));
    const handlesAt = async (zoom: number) => {
      const view = {...points[9000], zoom, width: 400, height: 600};
      const features = await draftFeatures(draft, view as any, {});
      return features.flatMap(({properties}) => properties!.index ?? []);
    };
    expect((await handlesAt(10)).length).toBeLessThan(200);
    expect(await handlesAt(20)).toEqual(
      expect.arrayContaining([8999, 9000, 9001]),
    );
  });
});
