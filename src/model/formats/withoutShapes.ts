import type {Position} from 'geojson';

import type {Contents, Entry} from '@/model/formats/arrange';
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

type Kinds = {point: Point; route: Route; track: Track};

/** For formats with no shapes: their lines and outlines count as tracks. */
export const eachOfKind = <Kind extends keyof Kinds>(
  {each}: Contents,
  kind: Kind,
  pace: Pace,
  take: (entry: Entry<Kinds[Kind]>) => Promise<void>,
) =>
  each(kind === 'route' ? [kind] : [kind, 'shape'], async entry => {
    const {item: whole, extras} = entry;
    const items =
      whole.kind === 'shape' ? await splitShape(whole, pace) : [whole];
    for (const item of items) {
      if (item.kind === kind) await take({item: item as Kinds[Kind], extras});
      await pace();
    }
  });
