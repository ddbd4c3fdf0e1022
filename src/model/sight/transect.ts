import {bearingDeg, distanceM, travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

export type Leg = {
  from: LatLon;
  bearing: number;
  startM: number;
  lengthM: number;
};

/** Great circles through a list of places. */
export type Transect = {legs: Leg[]; lengthM: number};

/** Repeated places make no leg. */
export const transectThrough = (path: readonly LatLon[]): Transect => {
  const legs: Leg[] = [];
  let startM = 0;
  for (let at = 1; at < path.length; at++) {
    const from = path[at - 1];
    const lengthM = distanceM(from, path[at]);
    if (lengthM < 0.01) continue;
    legs.push({from, bearing: bearingDeg(from, path[at]), startM, lengthM});
    startM += lengthM;
  }
  return {legs, lengthM: startM};
};

export const placeAlong = ({legs}: Transect, alongM: number): LatLon => {
  let at = legs.length - 1;
  while (at > 0 && legs[at].startM > alongM) at--;
  return travel(legs[at].from, legs[at].bearing, alongM - legs[at].startM);
};

/** Distances at most `stepM` apart that take in both ends and every turn. */
export const marksAlong = (transect: Transect, stepM: number): number[] => {
  const marks: number[] = [];
  for (const {startM, lengthM} of transect.legs) {
    const count = Math.ceil(lengthM / stepM);
    for (let at = 0; at < count; at++) {
      marks.push(startM + (lengthM * at) / count);
    }
  }
  marks.push(transect.lengthM);
  return marks;
};

/** One leg alone, with distances still counted from the whole line's start. */
export const legAlone = (leg: Leg): Transect => ({
  legs: [leg],
  lengthM: leg.startM + leg.lengthM,
});
