import type {Geometry, Position} from 'geojson';

import type {Entry} from '@/model/formats/arrange';
import type {Point, Route, Shape, Track} from '@/model/records/types';

export const placeOfPosition = ([lon, lat, ele]: Position) =>
  ele === undefined ? {lat, lon} : {lat, lon, ele};

type Parts = {spots: Position[]; lines: Position[][]};

const partsOf = (geometry: Geometry | null): Parts => {
  switch (geometry?.type) {
    case 'Point':
      return {spots: [geometry.coordinates], lines: []};
    case 'MultiPoint':
      return {spots: geometry.coordinates, lines: []};
    case 'LineString':
      return {spots: [], lines: [geometry.coordinates]};
    case 'MultiLineString':
    case 'Polygon':
      return {spots: [], lines: geometry.coordinates};
    case 'MultiPolygon':
      return {spots: [], lines: geometry.coordinates.flat()};
    default: {
      const members = geometry?.geometries.map(partsOf) ?? [];
      return {
        spots: members.flatMap(member => member.spots),
        lines: members.flatMap(member => member.lines),
      };
    }
  }
};

const splitShape = (shape: Shape): (Point | Track)[] => {
  const {spots, lines} = partsOf(shape.geometry);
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
