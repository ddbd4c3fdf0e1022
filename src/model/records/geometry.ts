import type {Geometry, Position} from 'geojson';

import type {LatLon} from '@/model/geo/types';
import {travelledPaths} from '@/model/recording/jumpFilter';
import type {Item, TrackPoint} from '@/model/records/types';

export type PathRole = 'points' | 'line' | 'ring' | 'hole';
export type Path = {role: PathRole; positions: Position[]};

export const isClosed = (role: PathRole) => role === 'ring' || role === 'hole';

export const positionOf = ({lon, lat}: LatLon): Position => [lon, lat];
export const placeOf = ([lon, lat]: Position): LatLon => ({lat, lon});

/** Rebuilds a geometry from what `change` makes of each list of positions. */
export const mapPaths = (
  geometry: Geometry,
  change: (path: Path) => Position[],
): Geometry => {
  const points = (positions: Position[]) => change({role: 'points', positions});
  const line = (positions: Position[]) => change({role: 'line', positions});
  const polygon = (rings: Position[][]) =>
    rings.map((positions, at) =>
      change({role: at === 0 ? 'ring' : 'hole', positions}),
    );
  switch (geometry.type) {
    case 'Point': {
      const {coordinates} = geometry;
      const [position = []] = points(coordinates.length ? [coordinates] : []);
      return {...geometry, coordinates: position};
    }
    case 'MultiPoint':
      return {...geometry, coordinates: points(geometry.coordinates)};
    case 'LineString':
      return {...geometry, coordinates: line(geometry.coordinates)};
    case 'MultiLineString':
      return {...geometry, coordinates: geometry.coordinates.map(line)};
    case 'Polygon':
      return {...geometry, coordinates: polygon(geometry.coordinates)};
    case 'MultiPolygon':
      return {...geometry, coordinates: geometry.coordinates.map(polygon)};
    case 'GeometryCollection':
      return {
        ...geometry,
        geometries: geometry.geometries.map(part => mapPaths(part, change)),
      };
  }
};

/** A geometry's lists of positions, in the order that `mapPaths` visits them. */
export const pathsOf = (geometry: Geometry | null) => {
  const paths: Path[] = [];
  if (!geometry) return paths;
  mapPaths(geometry, path => {
    paths.push(path);
    return path.positions;
  });
  return paths;
};

/** A geometry without its positions, so that those can be stored in parts. */
export type Skeleton = {geometry: Geometry | null; pathLengths: number[]};

export const takeApart = (geometry: Geometry | null) => {
  const paths = pathsOf(geometry).map(path => path.positions);
  const skeleton: Skeleton = {
    geometry: geometry && mapPaths(geometry, () => []),
    pathLengths: paths.map(path => path.length),
  };
  return {skeleton, positions: paths.length === 1 ? paths[0] : paths.flat()};
};

export const putTogether = (
  {geometry, pathLengths}: Skeleton,
  positions: Position[],
) => {
  let path = 0;
  let taken = 0;
  const nextPath = () => positions.slice(taken, (taken += pathLengths[path++]));
  return geometry && mapPaths(geometry, nextPath);
};

export const segmentsOf = (points: readonly TrackPoint[]) => {
  const segments: TrackPoint[][] = [];
  let start = 0;
  for (let end = 1; end <= points.length; end++) {
    if (points[end]?.segment === points[start].segment) continue;
    segments.push(points.slice(start, end));
    start = end;
  }
  return segments;
};

/** Where an item lies, whatever its kind. */
export const placesOf = (item: Item): {role: PathRole; places: LatLon[]}[] => {
  switch (item.kind) {
    case 'folder':
      return [];
    case 'point':
      return [{role: 'points', places: [item]}];
    case 'track':
      return segmentsOf(item.points).map(places => ({role: 'line', places}));
    case 'route':
      return [{role: 'line', places: item.points}];
    case 'shape':
      return pathsOf(item.geometry).map(({role, positions}) => ({
        role,
        places: positions.map(placeOf),
      }));
  }
};

/** The same, without the points of a track that nobody could have walked. */
export const drawnPlacesOf = async (
  item: Item,
): Promise<ReturnType<typeof placesOf>> => {
  if (item.kind !== 'track') return placesOf(item);
  const paths = await travelledPaths(item.points);
  return paths.map(places => ({role: 'line', places}));
};
