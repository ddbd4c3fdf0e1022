import type {Position} from 'geojson';

import type {Contents, Entry} from '@/model/formats/arrange';
import {inBatches} from '@/model/formats/output';
import type {Pace} from '@/model/formats/types';
import {pathsOf} from '@/model/records/geometry';
import type {
  Item,
  Point,
  Route,
  Shape,
  Track,
  TrackPoint,
} from '@/model/records/types';

export const placeOfPosition = ([lon, lat, ele]: Position) =>
  ele === undefined ? {lat, lon} : {lat, lon, ele};

const pointsIn = (shape: Shape) =>
  pathsOf(shape.geometry)
    .filter(({role}) => role === 'points')
    .flatMap(({positions}) => positions)
    .map((at): Point => ({...shape, kind: 'point', ...placeOfPosition(at)}));

/** One track with a segment for each line or outline, if there are any. */
const tracksIn = async (shape: Shape, pace: Pace): Promise<Track[]> => {
  const points: TrackPoint[] = [];
  const lines = pathsOf(shape.geometry).filter(({role}) => role !== 'points');
  for (const [segment, {positions}] of lines.entries()) {
    await inBatches(positions, pace, batch => {
      for (const at of batch) {
        points.push({lat: at[1], lon: at[0], ele: at[2], segment});
      }
    });
  }
  const track: Track = {...shape, kind: 'track', state: 'done', points};
  return points.length > 0 ? [track] : [];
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
    let items: Item[] = [whole];
    if (whole.kind === 'shape') {
      items = kind === 'point' ? pointsIn(whole) : await tracksIn(whole, pace);
    }
    for (const item of items) {
      await take({item: item as Kinds[Kind], extras});
      await pace();
    }
  });
