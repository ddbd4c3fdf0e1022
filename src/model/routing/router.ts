import {distanceM, RADIANS} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {RoutePoint} from '@/model/records/types';
import {
  createArea,
  placeOfWorld,
  worldPointOf,
  type Foot,
} from '@/model/routing/area';
import {
  createNetworkTiles,
  type RoutingPorts,
} from '@/model/routing/networkTiles';
import {searchWay, type Visit} from '@/model/routing/search';
import type {Node} from '@/model/routing/segments';

/** Why two places could not be joined along the trails. */
export type NoTrail = 'noWay' | 'notStored' | 'tooFar';

/** `bends` are the shape points between the two places; there is at least one. */
export type TrailLeg = {kind: 'trail'; bends: RoutePoint[]} | {kind: NoTrail};

/** On a weak signal a tap still lands, and a leg is straight and says why. */
const PATIENCE_MS = {snap: 1000, leg: 10_000};
const LONGEST_LEG_M = 30_000;
/** A hut or a summit may stand this far from the path that serves it. */
const OFF_TRAIL_M = 200;
/** Far zoomed out, a finger covers whole valleys. */
const MOST_SNAP_M = 500;
/** A second way is tried if it is no more than this further off than the nearest. */
const OTHER_WAY_M = 60;
const SAME_PLACE_M = 1;
const ON_FORK_M = 2.5;
/** A branch's direction is taken this far along it. One that ends sooner is no branch. */
const BRANCH_M = 12;

/** The bearing of the way that leaves `fork` through `first`. */
const bearingOfBranch = (fork: Node, first: Node, unitM: number) => {
  let [before, node] = [fork, first];
  const awayM = () => Math.hypot(node.x - fork.x, node.y - fork.y) * unitM;
  while (awayM() < BRANCH_M) {
    const onward = node.links.filter(({to}) => to !== before);
    if (onward.length === 0 || node === fork) return [];
    if (onward.length > 1) break;
    [before, node] = [node, onward[0].to];
  }
  const degrees = Math.atan2(node.x - fork.x, fork.y - node.y) / RADIANS;
  return [Math.round(degrees + 360) % 360];
};

const branchesAt = (
  {node, tile}: Pick<Visit, 'node' | 'tile'>,
  walked: Set<Node>,
) =>
  node.links.length < 3
    ? []
    : [...new Set(node.links.map(({to}) => to))]
        .filter(to => !walked.has(to))
        .flatMap(to => bearingOfBranch(node, to, tile.unitM));

/** A leg that starts or ends on a fork, as at a guidepost, does not pass its node. */
const branchesAtEnd = (foot: Foot, passed: Set<Node>) => {
  const {x, y, tile, from, to} = foot;
  const node = [from, to].find(
    end =>
      !passed.has(end) &&
      Math.hypot(tile.left + end.x - x, tile.top + end.y - y) * tile.unitM <
        ON_FORK_M,
  );
  return node ? branchesAt({node, tile}, new Set([from, to])) : [];
};

/** Finds ways along the trails, from the tiles that a leg passes and no others. */
export const createRouter = (ports: RoutingPorts) => {
  const source = createNetworkTiles(ports);

  return {
    /** The nearest place on a way, if one is within reach. */
    async snap(place: LatLon, reachM: number) {
      const area = createArea(source, false, {patienceMs: PATIENCE_MS.snap});
      const reach = Math.min(reachM, MOST_SNAP_M);
      const [foot] = await area.feetNear(worldPointOf(place), reach);
      return foot ? placeOfWorld(foot) : undefined;
    },

    async findLeg(
      from: LatLon,
      to: LatLon,
      signal?: AbortSignal,
    ): Promise<TrailLeg> {
      if (distanceM(from, to) > LONGEST_LEG_M) return {kind: 'tooFar'};
      const area = createArea(source, true, {
        signal,
        patienceMs: PATIENCE_MS.leg,
      });
      const feetOf = async (place: LatLon) => {
        const feet = await area.feetNear(
          worldPointOf(place, from.lon),
          OFF_TRAIL_M,
        );
        return feet.filter(({offM}) => offM <= feet[0].offM + OTHER_WAY_M);
      };
      const [starts, goals] = [await feetOf(from), await feetOf(to)];
      const way =
        starts[0] && goals[0] && (await searchWay(area, starts, goals));
      if (!way) return {kind: area.lacksTiles() ? 'notStored' : 'noWay'};

      const {start, visits, goal} = way;
      const passed = new Set(visits.map(({node}) => node));
      const walked = new Set(passed);
      for (const foot of [start, goal]) walked.add(foot.from).add(foot.to);
      const bends: RoutePoint[] = [];
      for (const stop of [start, ...visits, goal]) {
        const branches =
          'node' in stop
            ? branchesAt(stop, walked)
            : branchesAtEnd(stop, passed);
        const bend: RoutePoint = placeOfWorld(stop);
        bend.isShape = true;
        if (branches.length > 0) bend.branches = branches;
        const last = bends[bends.length - 1] ?? from;
        if (bend.branches || distanceM(last, bend) > SAME_PLACE_M)
          bends.push(bend);
        if (bends.length % 100 === 0) await area.pace();
      }
      if (bends.length === 0)
        bends.push({...placeOfWorld(goal), isShape: true});
      return {kind: 'trail', bends};
    },
  };
};

export type Router = ReturnType<typeof createRouter>;
