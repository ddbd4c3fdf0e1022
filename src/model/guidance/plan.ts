import {forEachPaced} from '@/model/async/forEachPaced';
import {UserError} from '@/model/errors/UserError';
import type {LatLon} from '@/model/geo/types';
import {createCourse} from '@/model/guidance/course';
import {findPasses, findTurns, type Landmark} from '@/model/guidance/cues';
import {createOdometer, type LinePoint} from '@/model/recording/trackStats';
import type {Route, Track} from '@/model/records/types';

export type PlanPoint = LinePoint & {name?: string};

/** A route with more unnamed points than this only traces a path with them. */
const MOST_NUMBERED = 30;

const routePoints = ({points}: Route, nameOf?: (count: number) => string) => {
  const stops = points.filter(({isShape}) => !isShape);
  const numbers = stops.length <= MOST_NUMBERED ? nameOf : undefined;
  let count = 0;
  return points.map(({lat, lon, ele, name, isShape}): PlanPoint => {
    if (isShape) return {lat, lon, ele};
    count++;
    return {lat, lon, ele, name: name || numbers?.(count)};
  });
};

/**
 * The points in walking order. The gap between two segments has to be walked
 * too. `nameOf` names a route's unnamed waypoints by their number.
 */
export const planPoints = (
  item: Track | Route,
  isReversed: boolean,
  nameOf?: (count: number) => string,
) => {
  const points: PlanPoint[] =
    item.kind === 'route'
      ? routePoints(item, nameOf)
      : item.points.map(point => ({...point, segment: undefined}));
  return isReversed ? points.reverse() : points;
};

/**
 * Makes a line ready to follow. It runs between the corners that the odometer
 * measures, so a recording's knots at each rest are no part of it.
 */
export const createPlan = async (
  points: readonly PlanPoint[],
  landmarks: readonly Landmark[] = [],
) => {
  if (points.length === 0) throw new UserError('guidance.errors.empty');
  const corners: PlanPoint[] = [];
  const odometer = createOdometer(corner => corners.push(corner));
  await forEachPaced(points, odometer.add);
  odometer.finish();
  const end = points[points.length - 1];
  if (corners[corners.length - 1] !== end) corners.push(end);

  const course = await createCourse(corners);
  const named = corners.flatMap(({name}, index) =>
    name ? [{name, alongM: course.cornersM[index]}] : [],
  );
  // A route's own waypoints are the plan; a track borrows the points beside it.
  const waypoints = named.length ? named : await findPasses(course, landmarks);
  return {
    corners: corners as LatLon[],
    course,
    end,
    turns: await findTurns(course),
    waypoints: waypoints.sort((a, b) => a.alongM - b.alongM),
  };
};

export type Plan = Awaited<ReturnType<typeof createPlan>>;
