import TinyQueue from 'tinyqueue';

import {levelEquivalentM} from '@/model/guidance/forecast';
import type {Area, AreaTile, Foot, WorldPoint} from '@/model/routing/area';
import type {Node} from '@/model/routing/segments';
import {EXTENT} from '@/model/routing/ways';

/** A node that the search has reached, with the best way to it. */
export type Visit = WorldPoint & {
  tile: AreaTile;
  node: Node;
  /** NaN where the heights are not known. */
  eleM: number;
  /** Costs are hiking times, as the metres of level walking that take as long. */
  cost: number;
  /** The cost so far, and the least that the rest can add. */
  estimate: number;
  before?: Visit;
  /** Where the walk came onto the network. */
  start: Foot;
};

/** Starting from any way but the nearest costs this, so it is done only where that leads nowhere. */
const OTHER_WAY_COST = 2000;
const OTHER_WAY_COST_PER_M = 20;
const AS_NEAR_M = 2;
/** No way is sought that is longer than this many straight lines, and this much more. */
const MOST_DETOUR = 3;
const MOST_DETOUR_M = 6000;
const MOST_TILES = 400;
/** Two tiles round a way's crossing of their edge differently, most at a slant. */
const SAME_EXIT = 3;
const NEAREST_EXIT = 24;
const VISITS_PER_PAUSE = 200;

const {sqrt} = Math;

const apart = (a: WorldPoint, b: WorldPoint) =>
  sqrt((a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y));

const heightOf = ({x, y, tile}: Foot) =>
  tile.heightAt?.(x - tile.left, y - tile.top) ?? NaN;

const costOf = (metres: number, riseM: number) =>
  levelEquivalentM(metres, riseM > 0 ? riseM : 0, riseM < 0 ? -riseM : 0);

const surchargeOf = ({offM}: Foot, [nearest]: Foot[]) =>
  offM - nearest.offM <= AS_NEAR_M
    ? offM
    : OTHER_WAY_COST + OTHER_WAY_COST_PER_M * offM;

const costBetween = (visit: Visit, foot: Foot) =>
  costOf(apart(visit, foot) * foot.tile.unitM, heightOf(foot) - visit.eleM);

/** The quickest walk from one of the `starts` to one of the `goals` (A*), reading tiles as it reaches them. */
export const searchWay = async (area: Area, starts: Foot[], goals: Foot[]) => {
  const [origin, aim] = [starts[0], goals[0]];
  const {unitM} = aim.tile;
  const aimEleM = heightOf(aim);
  const bound = MOST_DETOUR * apart(origin, aim) + MOST_DETOUR_M / unitM;
  const queue = new TinyQueue<Visit>([], (a, b) => a.estimate - b.estimate);
  const bestVisits = new Map<AreaTile, (Visit | undefined)[]>();
  const goalsAt = new Map<Node, Foot[]>();
  for (const goal of goals) {
    for (const node of [goal.from, goal.to]) {
      goalsAt.set(node, [...(goalsAt.get(node) ?? []), goal]);
    }
  }
  let best: {cost: number; start: Foot; goal: Foot; last?: Visit} | undefined;

  const visitsOf = (tile: AreaTile) => {
    let visits = bestVisits.get(tile);
    if (!visits) {
      visits = new Array<undefined>(tile.nodes.length).fill(undefined);
      bestVisits.set(tile, visits);
    }
    return visits;
  };

  /** Under a bridge or over a tunnel, the ground's height is not the way's. */
  const reach = (tile: AreaTile, node: Node, from: Visit, level: number) => {
    const visits = visitsOf(tile);
    const known = visits[node.index];
    if (known && known.cost <= from.cost) return;
    const x = tile.left + node.x;
    const y = tile.top + node.y;
    const eleM = known?.eleM ?? tile.heightAt?.(node.x, node.y) ?? NaN;
    const visit: Visit = {
      x,
      y,
      tile,
      node,
      eleM,
      cost: 0,
      estimate: 0,
      before: from,
      start: from.start,
    };
    const stepM = apart(from, visit) * tile.unitM;
    visit.cost = from.cost + costOf(stepM, level ? 0 : eleM - from.eleM);
    const left = apart(visit, aim);
    if (known ? known.cost <= visit.cost : left + apart(visit, origin) > bound)
      return;
    visit.estimate = visit.cost + costOf(left * unitM, aimEleM - eleM);
    visits[node.index] = visit;
    queue.push(visit);
  };

  const crossEdge = async (visit: Visit) => {
    const {tile, node} = visit;
    const stepOf = (units: number) =>
      units === 0 ? -1 : units === EXTENT ? 1 : 0;
    const [east, south] = [stepOf(node.x), stepOf(node.y)];
    for (const [right, down] of [
      [east, 0],
      [0, south],
    ]) {
      if ((!right && !down) || area.tileCount() >= MOST_TILES) continue;
      const next = await area.tileAt(
        tile.left / EXTENT + right,
        tile.top / EXTENT + down,
      );
      if (!next) continue;
      const here = {x: visit.x - next.left, y: visit.y - next.top};
      const near = next.exits
        .filter(
          exit =>
            apart(exit, here) <= (exit.level === node.level ? NEAREST_EXIT : 0),
        )
        .sort((a, b) => apart(a, here) - apart(b, here));
      for (const exit of near) {
        if (exit === near[0] || apart(exit, here) <= SAME_EXIT)
          reach(next, exit, visit, 1);
      }
    }
  };

  const offer = (cost: number, start: Foot, goal: Foot, last?: Visit) => {
    const total = cost + surchargeOf(goal, goals);
    if (!best || total < best.cost) best = {cost: total, start, goal, last};
  };

  const expand = (visit: Visit) => {
    const {tile, node} = visit;
    for (let each = 0; each < node.links.length; each++) {
      reach(tile, node.links[each].to, visit, node.links[each].level);
    }
    goalsAt
      .get(node)
      ?.forEach(goal =>
        offer(visit.cost + costBetween(visit, goal), visit.start, goal, visit),
      );
  };

  for (const start of starts) {
    const {x, y, tile, from, to} = start;
    const cost = surchargeOf(start, starts);
    const visit = {
      x,
      y,
      tile,
      node: from,
      eleM: heightOf(start),
      cost,
      estimate: 0,
      start,
    };
    reach(tile, from, visit, 0);
    reach(tile, to, visit, 0);
    for (const goal of goalsAt.get(from) ?? []) {
      if (goal.from === from && goal.to === to)
        offer(cost + costBetween(visit, goal), start, goal);
    }
  }

  for (let count = 1; queue.length > 0; count++) {
    const visit = queue.pop()!;
    if (best && visit.estimate >= best.cost) break;
    const {tile, node} = visit;
    if (visitsOf(tile)[node.index] !== visit) continue;
    expand(visit);
    if (node.x % EXTENT === 0 || node.y % EXTENT === 0) await crossEdge(visit);
    if (count % VISITS_PER_PAUSE === 0) await area.pace();
  }
  if (!best) return undefined;

  const visits: Visit[] = [];
  // The first visit is the start's foot, and no node.
  for (let visit = best.last; visit?.before; visit = visit.before)
    visits.push(visit);
  return {start: best.start, visits: visits.reverse(), goal: best.goal};
};
