import fc from 'fast-check';

import type {Draft} from '@/model/records/draft';
import {aRoute} from '@testing/items';

export const at = (lon: number, lat = 0) => ({lat, lon});

export const select = (draft: Draft, index: number, path = 0): Draft => ({
  ...draft,
  selected: {path, index},
});

export const lonsOf = (draft: Draft) =>
  draft.paths[0].vertices.map(({lon}) => lon);

export const routeOf = (id: string, ...lons: number[]) =>
  aRoute(id, {points: lons.map(lon => at(lon))});

export const places = fc.record({
  lat: fc.integer({min: -80, max: 80}),
  lon: fc.integer({min: -179, max: 179}),
});
