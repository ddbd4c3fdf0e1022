import type {LatLon} from '@/model/geo/types';
import type {Draft, Vertex} from '@/model/records/draft';
import type {RoutePoint} from '@/model/records/types';
import type {NoTrail, TrailLeg} from '@/model/routing/router';

/** How a route comes to a waypoint. It holds while both ends stay where they were. */
export type Leg = {
  from: LatLon;
  to: LatLon;
  kind: 'trail' | 'straight' | 'pending' | NoTrail;
  bends: RoutePoint[];
};

const isSamePlace = (a: LatLon, b: LatLon) =>
  a.lat === b.lat && a.lon === b.lon;

const legBetween = (
  from: LatLon,
  to: LatLon,
  kind: Leg['kind'],
  bends: RoutePoint[] = [],
): Leg => ({
  from: {lat: from.lat, lon: from.lon},
  to: {lat: to.lat, lon: to.lon},
  kind,
  bends,
});

/** A route's waypoints, each with the shape that leads to it. Both ends are waypoints. */
export const waypointsOf = (
  points: (RoutePoint & Pick<Vertex, 'isPlaced'>)[],
): Vertex[] => {
  const waypoints: Vertex[] = [];
  let bends: RoutePoint[] = [];
  points.forEach((point, at) => {
    if (point.isShape && at > 0 && at < points.length - 1) {
      return void bends.push(point);
    }
    const before = waypoints[waypoints.length - 1];
    const kind = bends.length > 0 ? 'trail' : 'straight';
    // Without its leg, a straight one drawn before a split or join would be searched.
    const hasLeg =
      before && (kind === 'trail' || point.isPlaced || before.isPlaced);
    waypoints.push(
      hasLeg ? {...point, leg: legBetween(before, point, kind, bends)} : point,
    );
    bends = [];
  });
  return waypoints;
};

export const routePointsOf = (waypoints: Vertex[]): RoutePoint[] =>
  waypoints.flatMap(waypoint => {
    if (!waypoint.leg) return waypoint;
    const {leg, ...point} = waypoint;
    return [...leg.bends, point];
  });

export const waypointsIn = ({item, paths}: Draft) =>
  item.kind === 'route' ? paths[0].vertices : [];

/** Keeps the draft itself where no waypoint changes. */
const mapWaypoints = (
  draft: Draft,
  change: (waypoint: Vertex, before?: Vertex) => Vertex,
): Draft => {
  const old = waypointsIn(draft);
  const vertices = old.map((waypoint, at) => change(waypoint, old[at - 1]));
  return vertices.every((vertex, at) => vertex === old[at])
    ? draft
    : {...draft, paths: [{role: 'line', vertices}]};
};

/** After an edit, starts anew the legs whose ends have changed, and no others. */
export const renewLegs = (draft: Draft, followsTrails: boolean) =>
  mapWaypoints(draft, (waypoint, before) => {
    const {leg} = waypoint;
    if (!before) return leg ? {...waypoint, leg: undefined} : waypoint;
    const holds = leg
      ? isSamePlace(leg.from, before) && isSamePlace(leg.to, waypoint)
      : !waypoint.isPlaced && !before.isPlaced;
    const kind = followsTrails ? 'pending' : 'straight';
    return holds
      ? waypoint
      : {...waypoint, leg: legBetween(before, waypoint, kind)};
  });

export const legKey = ({from, to}: Leg) =>
  `${from.lat},${from.lon} ${to.lat},${to.lon}`;

/** Trails that were not stored may be there at the next try. */
const wantsSearch = (leg?: Leg): leg is Leg =>
  leg?.kind === 'pending' || leg?.kind === 'notStored';

export const legsToSearch = (draft: Draft) =>
  waypointsIn(draft)
    .map(({leg}) => leg)
    .filter(wantsSearch);

/** Puts in the legs that have been searched, by their `legKey`. */
export const withFoundLegs = (
  draft: Draft,
  found: ReadonlyMap<string, TrailLeg>,
) =>
  mapWaypoints(draft, waypoint => {
    const {leg} = waypoint;
    const result = wantsSearch(leg) && found.get(legKey(leg));
    return result && result.kind !== leg.kind
      ? {...waypoint, leg: {...leg, ...result}}
      : waypoint;
  });

const extended = (draft: Draft, more: Vertex[]): Draft => {
  const vertices = waypointsIn(draft).concat(more);
  return {
    ...draft,
    paths: [{role: 'line', vertices}],
    selected: {path: 0, index: vertices.length - 1},
  };
};

/** Whether the route has somewhere to come back from. */
export const endsAway = (draft: Draft) => {
  const waypoints = waypointsIn(draft);
  return (
    waypoints.length > 1 &&
    !isSamePlace(waypoints[0], waypoints[waypoints.length - 1])
  );
};

/** Adds a last leg to the start. */
export const closeLoop = (draft: Draft) =>
  endsAway(draft)
    ? extended(draft, [{...waypointsIn(draft)[0], isPlaced: true}])
    : draft;

/** Adds every leg again, backwards. */
export const returnSameWay = (draft: Draft) => {
  if (!endsAway(draft)) return draft;
  const out = waypointsIn(draft);
  const back = out.slice(0, -1).map((waypoint, at) => {
    const {kind = 'straight', bends = []} = out[at + 1].leg ?? {};
    const leg = legBetween(out[at + 1], waypoint, kind, [...bends].reverse());
    return {...waypoint, leg};
  });
  return extended(draft, back.reverse());
};
