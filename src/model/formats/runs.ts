import type {RoutePoint, TrackPoint} from '@/model/records/types';

const splitBefore = <Value>(
  values: Value[],
  isStart: (value: Value, before: Value) => boolean,
) => {
  const runs: Value[][] = [];
  values.forEach((value, at) => {
    if (at === 0 || isStart(value, values[at - 1])) runs.push([]);
    runs[runs.length - 1].push(value);
  });
  return runs;
};

export const segmentsOf = (points: TrackPoint[]) =>
  splitBefore(points, (point, before) => point.segment !== before.segment);

/** Each waypoint with the bends that follow it. Both ends count as waypoints. */
export const legsOf = (points: RoutePoint[]) =>
  splitBefore(
    points,
    point => !point.isShape || point === points[points.length - 1],
  );
