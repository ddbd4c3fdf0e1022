import type {RoutePoint} from '@/model/records/types';

/** Each waypoint with the bends that follow it. Both ends count as waypoints. */
export const legsOf = (points: RoutePoint[]) => {
  const legs: RoutePoint[][] = [];
  points.forEach((point, at) => {
    if (!point.isShape || at === 0 || at === points.length - 1) legs.push([]);
    legs[legs.length - 1].push(point);
  });
  return legs;
};
