import type {LatLon} from '@/model/geo/types';
import type {Point, Route, Track} from '@/model/records/types';

type Target = Point | Route | Track;
type Stop = LatLon & {name?: string};

const stopsOf = (target: Target): readonly Stop[] =>
  target.kind === 'point'
    ? [{lat: target.lat, lon: target.lon}]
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
