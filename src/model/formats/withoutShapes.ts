import type {Position} from 'geojson';

import type {Entry} from '@/model/formats/arrange';
import {inBatches} from '@/model/formats/output';
import type {Pace} from '@/model/formats/types';
import {pathsOf} from '@/model/records/geometry';
import type {
  Point,
  Route,
  Shape,
  Track,
  TrackPoint,
} from '@/model/records/types';

export const placeOfPosition = ([lon, lat, ele]: Position) =>
  ele === undefined ? {lat, lon} : {lat, lon, ele};

const splitShape = async (shape: Shape, pace: Pace) => {
  const spots: Point[] = [];
  const points: TrackPoint[] = [];
  let segment = 0;
  for (const {role, positions} of pathsOf(shape.geometry)) {
    await inBatches(positions, pace, batch => {
      for (const place of batch.map(placeOfPosition)) {
        if (role === 'points') spots.push({...shape, kind: 'point', ...place});
        else points.push({...place, segment});
      }
    });
    if (role !== 'points') segment++;
  }
  const track: Track = {...shape, kind: 'track', state: 'done', points};
  return points.length > 0 ? [...spots, track] : spots;
};

/** For formats with no shapes: lines and outlines become tracks. */
export const withoutShapes = async (entries: Entry[], pace: Pace) => {
  const points: Entry<Point>[] = [];
  const routes: Entry<Route>[] = [];
  const tracks: Entry<Track>[] = [];
  for (const {item: whole, extras} of entries) {
    const items =
      whole.kind === 'shape' ? await splitShape(whole, pace) : [whole];
    for (const item of items) {
      if (item.kind === 'point') points.push({item, extras});
      else if (item.kind === 'route') routes.push({item, extras});
      else tracks.push({item, extras});
    }
    await pace();
  }
  const count = points.length + routes.length + tracks.length;
  return {points, routes, tracks, count};
};
