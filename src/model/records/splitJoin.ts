import {distanceM} from '@/model/geo/sphere';
import type {Route, RoutePoint, Track, TrackPoint} from '@/model/records/types';

export type Line = Track | Route;
type LinePoint = RoutePoint & Partial<TrackPoint>;

const withPoints = <Kind extends Line>(line: Kind, points: LinePoint[]) =>
  ({...line, points}) as Kind;

/** Renumbers a track's segments so that they start at `first`. */
const fromSegment = (points: LinePoint[], first: number | undefined) => {
  const shift = (first ?? 0) - (points[0].segment ?? 0);
  return shift === 0
    ? points
    : points.map(point => ({...point, segment: (point.segment ?? 0) + shift}));
};

/** Both halves keep the point at `index`, so no ground is lost between them. */
export const splitLine = <Kind extends Line>(line: Kind, index: number) => [
  withPoints(line, line.points.slice(0, index + 1)),
  withPoints(line, fromSegment(line.points.slice(index), 0)),
];

const last = (points: LinePoint[]) => points[points.length - 1];

const continues = (before: LinePoint[], after: LinePoint[]) =>
  (['lat', 'lon', 'ele', 'time', 'name'] as const).every(
    field => last(before)[field] === after[0][field],
  );

const startOf = (points: LinePoint[]) =>
  points.find(point => point.time !== undefined)?.time;

const reversed = (points: LinePoint[]) => {
  const top = last(points).segment;
  return points
    .map(point =>
      top === undefined
        ? point
        : {...point, segment: top - (point.segment ?? 0)},
    )
    .reverse();
};

const connect = (before: LinePoint[], after: LinePoint[]) =>
  before.concat(
    fromSegment(after, last(before).segment).slice(
      continues(before, after) ? 1 : 0,
    ),
  );

/** The two in the order that they join in, and the length of any line between them. */
const orderOf = (a: LinePoint[], b: LinePoint[], isTrack: boolean) => {
  if (a.length === 0 || b.length === 0) return {before: a, after: b};
  if (continues(a, b)) return {before: a, after: b, bridgeM: 0};
  if (continues(b, a)) return {before: b, after: a, bridgeM: 0};

  const [startA, startB] = [startOf(a), startOf(b)];
  if (isTrack && startA !== undefined && startB !== undefined) {
    // Nobody walked the gap between two recordings, so no line crosses it.
    const [before, late] = startA <= startB ? [a, b] : [b, a];
    return {before, after: fromSegment(late, (last(before).segment ?? 0) + 1)};
  }

  const ways = isTrack && startB !== undefined ? [b] : [b, reversed(b)];
  const gapOf = ([before, after]: LinePoint[][]) =>
    distanceM(last(before), after[0]);
  const [before, after] = ways
    .flatMap(way => [
      [a, way],
      [way, a],
    ])
    .reduce((best, next) => (gapOf(next) < gapOf(best) ? next : best));
  return {before, after, bridgeM: gapOf([before, after])};
};

const joinPoints = (a: LinePoint[], b: LinePoint[], isTrack: boolean) => {
  const {before, after, bridgeM} = orderOf(a, b, isTrack);
  return bridgeM === undefined ? before.concat(after) : connect(before, after);
};

/** The length of the straight line that joining these would add. */
export const bridgeOf = (line: Line, other: Line) =>
  orderOf(line.points, other.points, line.kind === 'track').bridgeM ?? 0;

export const stemOfName = (name: string) => name.replace(/ \(\d+\)$/, '');

/** "Plan (2)", or the first such name that is not `taken`. */
export const nameForPart = (name: string, taken: readonly string[]) => {
  const nameAt = (count: number) => `${stemOfName(name)} (${count})`;
  let count = 2;
  while (nameAt(count) === name || taken.includes(nameAt(count))) count++;
  return nameAt(count);
};

/** Recordings join in the order of their times, and others at their nearest ends. */
export const joinLines = <Kind extends Line>(
  line: Kind,
  other: Kind,
): Kind => ({
  ...withPoints(
    line,
    joinPoints(line.points, other.points, line.kind === 'track'),
  ),
  note: [...new Set([line.note, other.note])].filter(Boolean).join('\n'),
  ...(other.kind === 'track' && other.isSimulated && {isSimulated: true}),
});
