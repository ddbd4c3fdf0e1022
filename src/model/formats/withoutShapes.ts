import type {Position} from 'geojson';

import type {Entry} from '@/model/formats/arrange';
import {pathsOf} from '@/model/records/geometry';
import type {Point, Route, Shape, Track} from '@/model/records/types';

export const placeOfPosition = ([lon, lat, ele]: Position) =>
  ele === undefined ? {lat, lon} : {lat, lon, ele};

const splitShape = (shape: Shape): (Point | Track)[] => {
  const paths = pathsOf(shape.geometry);
  const spots = paths.flatMap(p => (p.role === 'points' ? p.positions : []));
  const lines = paths.flatMap(p => (p.role === 'points' ? [] : [p.positions]));
  const points = lines.flatMap((line, segment) =>
    line.map(position => ({...placeOfPosition(position), segment})),
  );
  const track: Track = {...shape, kind: 'track', state: 'done', points};
  return [
    ...spots.map((spot): Point => ({
      ...shape,
      kind: 'point',
      ...placeOfPosition(spot),
    })),
    ...(points.length > 0 ? [track] : []),
  ];
};

/** For formats with no shapes: lines and outlines become tracks. */
export const withoutShapes = (entries: Entry[]) => {
  const points: Entry<Point>[] = [];
  const routes: Entry<Route>[] = [];
  const tracks: Entry<Track>[] = [];
  for (const {item: whole, extras} of entries) {
    for (const item of whole.kind === 'shape' ? splitShape(whole) : [whole]) {
      if (item.kind === 'point') points.push({item, extras});
      else if (item.kind === 'route') routes.push({item, extras});
      else tracks.push({item, extras});
    }
  }
  const count = points.length + routes.length + tracks.length;
  return {points, routes, tracks, count};
};
