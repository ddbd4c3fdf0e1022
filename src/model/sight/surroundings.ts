import type {Job} from '@/model/async/pacer';
import {UserError} from '@/model/errors/UserError';
import {travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {createBasisLog} from '@/model/sight/basis';
import {cellOf, loadRing, type RingHeights} from '@/model/sight/ringHeights';
import {ringsAround, stepDistances, type Reach} from '@/model/sight/rings';
import type {Basis, SightPorts} from '@/model/sight/types';

/** The ground around a spot, for the panorama and the visibility map. */
export type Surroundings = {
  centre: LatLon;
  /** At the centre. */
  groundM: number;
  rings: RingHeights[];
  /** The distance of each step of a ray. */
  awayM: number[];
  basis: Basis;
};

/** Heights at even steps from one cell to another, the first a step along. */
const readLine = (
  {metres, width}: RingHeights,
  from: {x: number; y: number},
  to: {x: number; y: number},
  out: Float32Array,
) => {
  const count = out.length;
  const stepX = (to.x - from.x) / count;
  const stepY = (to.y - from.y) / count;
  let {x, y} = from;
  for (let step = 0; step < count; step++) {
    x += stepX;
    y += stepY;
    const column = x | 0;
    const row = y | 0;
    const east = x - column;
    const at = row * width + column;
    const first = metres[at];
    const below = metres[at + width];
    const upper = first + (metres[at + 1] - first) * east;
    const lower = below + (metres[at + width + 1] - below) * east;
    out[step] = upper + (lower - upper) * (y - row);
  }
};

/** The height of one place, from the finest ring that reaches it. */
export const groundAt = (
  rings: RingHeights[],
  place: LatLon,
  awayM: number,
) => {
  const heights = rings.findLast(({ring}) => ring.innerM <= awayM) ?? rings[0];
  const cell = cellOf(heights, place);
  const out = new Float32Array(1);
  readLine(heights, cell, cell, out);
  return out[0];
};

/** Fills `out` with the ground's height at each of one ring's steps along a great circle. */
export const readRingRay = (
  centre: LatLon,
  heights: RingHeights,
  bearing: number,
  out: Float32Array,
) => {
  const {innerM, steps, cellM} = heights.ring;
  const from = innerM === 0 ? centre : travel(centre, bearing, innerM);
  const to = travel(centre, bearing, innerM + steps * cellM);
  readLine(heights, cellOf(heights, from), cellOf(heights, to), out);
};

/** The same for every step of the ray. */
export const readRay = (
  {centre, rings}: Surroundings,
  bearing: number,
  out: Float32Array,
) => {
  let first = 0;
  for (const heights of rings) {
    const {steps} = heights.ring;
    readRingRay(centre, heights, bearing, out.subarray(first, first + steps));
    first += steps;
  }
};

/** Reads the rings from the centre outward. `onRing` gets all that is read so far. */
export const loadSurroundings = async (
  ports: SightPorts,
  centre: LatLon,
  reach: Reach,
  {signal, onProgress}: Job = {},
  onRing?: (soFar: Surroundings) => Promise<void>,
): Promise<Surroundings> => {
  const plan = ringsAround(centre, reach);
  const log = createBasisLog();
  const rings: RingHeights[] = [];
  const soFar = (): Surroundings => ({
    centre,
    groundM: groundAt(rings, centre, 0),
    rings: [...rings],
    awayM: stepDistances(plan.slice(0, rings.length)),
    basis: log.basis(),
  });
  for (const ring of plan) {
    rings.push(await loadRing(ports, centre, ring, log, signal));
    const around = soFar();
    if (Number.isNaN(around.groundM))
      throw new UserError('common.elevation_offline');
    await onRing?.(around);
    onProgress?.(rings.length / plan.length);
  }
  return soFar();
};
