import type {LatLon} from '@/model/geo/types';
import {placesOf} from '@/model/records/geometry';
import type {Point, Route, Shape, Track} from '@/model/records/types';

type Target = Point | Route | Track | Shape;
type Stop = LatLon & {name?: string};

const stopsOf = (target: Target): readonly Stop[] =>
  target.kind === 'point'
    ? [{lat: target.lat, lon: target.lon}]
    : target.kind === 'shape'
      ? placesOf(target).flatMap(({places}) => places)
      : target.points;

/** Whether guidance that began on `followed` can go on unchanged. */
export const isSameWay = (followed: Target, saved: Target) => {
  const [before, after] = [stopsOf(followed), stopsOf(saved)];
  return (
    before.length === after.length &&
    before.every(
      ({lat, lon, name}, at) =>
        lat === after[at].lat &&
        lon === after[at].lon &&
        name === after[at].name,
    )
  );
};
