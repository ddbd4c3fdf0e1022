import {forEachPaced} from '@/model/async/forEachPaced';
import {UserError} from '@/model/errors/UserError';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {chainPaths, MEETING_M} from '@/model/guidance/chain';
import {createCourse} from '@/model/guidance/course';
import {
  findPasses,
  findTurns,
  type Landmark,
  type Waypoint,
} from '@/model/guidance/cues';
import {turnsAtForks} from '@/model/guidance/forks';
import {withRealNames} from '@/model/guidance/placeNames';
import {travelledPaths} from '@/model/recording/jumpFilter';
import {createOdometer} from '@/model/recording/trackStats';
import type {LinePoint} from '@/model/recording/types';
import {pathsOf} from '@/model/records/geometry';
import type {Route, Shape, Track, TrackPoint} from '@/model/records/types';

export type PlanPoint = LinePoint & {
  name?: string;
  isShape?: boolean;
  branches?: number[];
  /** The way from the point before is not known. */
  followsGap?: boolean;
};

/** A stretch that the file leaves out, between two distances along the plan. */
export type Gap = {from: LatLon; to: LatLon; fromM: number; toM: number};

/** One name twice within this distance is one place. */
const SAME_PLACE_M = 100;

const linesOfShape = ({geometry}: Shape) =>
  pathsOf(geometry).filter(
    ({role, positions}) => role === 'line' && positions.length > 1,
  );

export const hasLine = (shape: Shape) => linesOfShape(shape).length > 0;

/** Where the recorder had no fixes, the straight line is not the way that was walked. */
const splitAtGaps = (path: TrackPoint[]) => {
  const starts = [0];
  path.forEach((point, at) => {
    if (
      at > 0 &&
      point.gapCause &&
      distanceM(path[at - 1], point) > MEETING_M
    ) {
      starts.push(at);
    }
  });
  return starts.map((start, index) => path.slice(start, starts[index + 1]));
};

const pathsToFollow = async (
  item: Track | Route | Shape,
): Promise<PlanPoint[][]> => {
  if (item.kind === 'track') {
    return (await travelledPaths(item.points)).flatMap(splitAtGaps);
  }
  if (item.kind === 'route') return item.points.length ? [item.points] : [];
  const paths: PlanPoint[][] = [];
  for (const {positions} of linesOfShape(item)) {
    const path: PlanPoint[] = [];
    await forEachPaced(positions, position => {
      path.push({lat: position[1], lon: position[0], ele: position[2]});
    });
    paths.push(path);
  }
  return paths;
};

/** The points in walking order, as one line. */
export const planPoints = async (
  item: Track | Route | Shape,
  isReversed: boolean,
) => {
  const paths = await chainPaths(await pathsToFollow(item));
  const points: PlanPoint[] = [];
  for (const path of isReversed ? paths.reverse() : paths) {
    await forEachPaced(isReversed ? [...path].reverse() : path, (point, at) => {
      const {lat, lon, ele, speedMs, accuracyM, name, isShape, branches} =
        point;
      const before = at === 0 ? points.at(-1) : undefined;
      points.push({
        lat,
        lon,
        ele,
        // A step with no time counts in full, as a join and a route's legs must.
        time: before || item.kind === 'route' ? undefined : point.time,
        speedMs,
        accuracyM,
        name,
        isShape,
        branches,
        followsGap: before && distanceM(before, point) > MEETING_M,
      });
    });
  }
  return points;
};

const withoutRepeats = (waypoints: Waypoint[]) => {
  const passedAtM = new Map<string, number>();
  return waypoints
    .sort((a, b) => a.alongM - b.alongM)
    .filter(({name, alongM}) => {
      const beforeM = passedAtM.get(name) ?? -Infinity;
      passedAtM.set(name, alongM);
      return alongM - beforeM > SAME_PLACE_M;
    });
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
  const odometer = createOdometer({onCorner: corner => corners.push(corner)});
  await forEachPaced(points, odometer.add);
  odometer.finish();
  const end = points[points.length - 1];
  if (corners[corners.length - 1] !== end) corners.push(end);

  const course = await createCourse(corners);
  const named: Waypoint[] = [];
  const gaps: Gap[] = [];
  /** The known stretches, between the gaps. */
  const paths: LatLon[][] = [[]];
  await forEachPaced(corners, (corner, index) => {
    const alongM = course.cornersM[index];
    if (corner.name) named.push({name: corner.name, alongM});
    if (corner.followsGap) {
      const [from, fromM] = [corners[index - 1], course.cornersM[index - 1]];
      gaps.push({from, fromM, to: corner, toM: alongM});
      paths.push([]);
    }
    paths[paths.length - 1].push(corner);
  });
  const passed = await findPasses(course, landmarks);
  const bends = await findTurns(course);
  const turns = corners.some(({branches}) => branches)
    ? await turnsAtForks(course, corners, bends)
    : bends;
  return {
    paths,
    gaps,
    course,
    start: corners[0] as LatLon,
    end: end as LatLon,
    // The line across a gap is a guess, and so are the bends at its ends.
    turns: turns.filter(({alongM}) =>
      gaps.every(({fromM, toM}) => alongM < fromM || alongM > toM),
    ),
    waypoints: withoutRepeats(withRealNames([...named, ...passed])),
  };
};

export type Plan = Awaited<ReturnType<typeof createPlan>>;
