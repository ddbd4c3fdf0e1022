import {forEachPaced} from '@/model/async/forEachPaced';
import {bearingDeg, distanceM, travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {
  between,
  gapM,
  placeOf,
  shareNearest,
  vectorOf,
  type Vector,
} from '@/model/guidance/space';
import {firstBeyond} from '@/model/recording/firstBeyond';

export type Station = Vector & {alongM: number};

/** A place on the course, on the leg that starts at station `index`. */
export type Foot = {index: number; alongM: number; offM: number};

const STATION_SPACING_M = 6;
/** A course of thousands of kilometres gets fewer stations, not more memory. */
const MOST_ADDED_STATIONS = 200_000;
const LEGS_PER_LEAF = 8;

/** Holds the legs from station `first` to station `last`. */
type Ball = Vector & {
  radiusM: number;
  first: number;
  last: number;
  halves?: [Ball, Ball];
};

const stationsAlong = async (corners: readonly LatLon[]) => {
  const legsM: number[] = [];
  await forEachPaced(corners, (corner, index) => {
    legsM.push(distanceM(corners[Math.max(index - 1, 0)], corner));
  });
  const lengthM = legsM.reduce((sum, legM) => sum + legM, 0);
  const spacingM = Math.max(STATION_SPACING_M, lengthM / MOST_ADDED_STATIONS);
  const stations: Station[] = [];
  const cornersM: number[] = [];
  const add = (place: LatLon, alongM: number) => {
    const {x, y, z} = vectorOf(place);
    stations.push({x, y, z, alongM});
  };
  let doneM = 0;
  await forEachPaced(corners, (corner, index) => {
    const legM = legsM[index];
    const parts = Math.round(legM / spacingM);
    const bearing = parts > 1 ? bearingDeg(corners[index - 1], corner) : 0;
    for (let part = 1; part < parts; part++) {
      const partM = (legM * part) / parts;
      add(travel(corners[index - 1], bearing, partM), doneM + partM);
    }
    doneM += legM;
    cornersM.push(doneM);
    const isEnd = index === 0 || index === corners.length - 1;
    if (isEnd || doneM - stations[stations.length - 1].alongM > spacingM / 2) {
      add(corner, doneM);
    }
  });
  if (stations.length === 1) stations.push(stations[0]);
  return {stations, cornersM, lengthM};
};

const ballTree = async (stations: Station[]) => {
  const leaves = Math.ceil((stations.length - 1) / LEGS_PER_LEAF);
  let level: Ball[] = [];
  await forEachPaced(Array.from({length: leaves}), (_, leaf) => {
    const first = leaf * LEGS_PER_LEAF;
    const last = Math.min(first + LEGS_PER_LEAF, stations.length - 1);
    const {x, y, z} = between(stations[first], stations[last], 0.5);
    const ball = {x, y, z, radiusM: 0, first, last, halves: undefined};
    for (let index = first; index <= last; index++) {
      ball.radiusM = Math.max(ball.radiusM, gapM(ball, stations[index]));
    }
    level.push(ball);
  });
  while (level.length > 1) {
    const lower = level;
    level = [];
    await forEachPaced(lower, (a, index) => {
      if (index % 2 === 1) return;
      const b = lower[index + 1] as Ball | undefined;
      if (!b) return void level.push(a);
      const apartM = gapM(a, b);
      const radiusM = Math.max(
        (apartM + a.radiusM + b.radiusM) / 2,
        a.radiusM,
        b.radiusM,
      );
      const share = Math.min((radiusM - a.radiusM) / (apartM || 1), 1);
      const {x, y, z} = between(a, b, share);
      const {first} = a;
      level.push({x, y, z, radiusM, first, last: b.last, halves: [a, b]});
    });
  }
  return level[0];
};

/** A non-empty line, cut into short legs and indexed for searches by place. */
export const createCourse = async (corners: readonly LatLon[]) => {
  const {stations, cornersM, lengthM} = await stationsAlong(corners);
  const root = await ballTree(stations);

  /** The nearest place on the legs between two stations. */
  const footBetween = (at: Vector, first: number, last: number): Foot => {
    let foot = {index: 0, alongM: 0, offM: Infinity};
    const end = Math.min(last, stations.length - 1);
    for (let index = Math.max(first, 0); index < end; index++) {
      const from = stations[index];
      const to = stations[index + 1];
      const share = shareNearest(from, to, at);
      const offM = gapM(at, between(from, to, share));
      if (offM < foot.offM) {
        const alongM = from.alongM + (to.alongM - from.alongM) * share;
        foot = {index, alongM, offM};
      }
    }
    return foot;
  };

  const nearest = (at: Vector): Foot => {
    let best = {index: 0, alongM: 0, offM: Infinity};
    const search = (ball: Ball) => {
      if (!ball.halves) {
        const foot = footBetween(at, ball.first, ball.last);
        if (foot.offM < best.offM) best = foot;
        return;
      }
      const a = ball.halves[0];
      const b = ball.halves[1];
      const toA = gapM(at, a) - a.radiusM;
      const toB = gapM(at, b) - b.radiusM;
      if (Math.min(toA, toB) < best.offM) search(toA <= toB ? a : b);
      if (Math.max(toA, toB) < best.offM) search(toA <= toB ? b : a);
    };
    search(root);
    return best;
  };

  /** Their indices, in order. */
  const stationsWithin = (at: Vector, reachM: number) => {
    const found: number[] = [];
    const search = (ball: Ball) => {
      if (gapM(at, ball) - ball.radiusM > reachM) return;
      if (ball.halves) return ball.halves.forEach(search);
      const first = ball.first === 0 ? 0 : ball.first + 1;
      for (let index = first; index <= ball.last; index++) {
        if (gapM(at, stations[index]) <= reachM) found.push(index);
      }
    };
    search(root);
    return found;
  };

  const placeAt = (alongM: number): LatLon => {
    const next = Math.min(
      Math.max(firstBeyond(stations, 'alongM', alongM), 1),
      stations.length - 1,
    );
    const from = stations[next - 1];
    const to = stations[next];
    const share = (alongM - from.alongM) / (to.alongM - from.alongM || 1);
    return placeOf(between(from, to, Math.min(Math.max(share, 0), 1)));
  };

  return {
    stations,
    /** How far along each of the given corners lies. */
    cornersM,
    lengthM,
    footBetween,
    nearest,
    stationsWithin,
    placeAt,
  };
};

export type Course = Awaited<ReturnType<typeof createCourse>>;
