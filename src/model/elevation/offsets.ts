import {centimetresOf, NO_DATA, wordOf} from '@/model/elevation/heightGrid';
import type {Run} from '@/model/elevation/surface';

// How far a coarse mesh must bend to meet a fine one. The loops stand in plain
// functions, which Hermes runs far faster than async ones.

/** The coarse mesh is untouched from this many cells beyond a border. */
export const FADE_CELLS = 24;
export const SMOOTHING_STRIDES = [4, 2, 1];
/** A border that runs straight this far each way is a survey's edge, not a bank. */
const STRAIGHT_CELLS = 5;
/** The share of a slope that carries on from one cell to the next. */
const CARRY = 0.75;
/** No offset depends on a cell farther away, so windows always agree. */
export const REACH_CELLS = SMOOTHING_STRIDES.reduce(
  (sum, stride) => sum + stride,
  FADE_CELLS + STRAIGHT_CELLS + 2,
);

const RIM = 1;
/** A hole that the coarse mesh can fill, and that no ring has reached. */
const OPEN = 255;

const shareAt = (ring: number) => {
  const t = (ring - RIM) / FADE_CELLS;
  return 1 - t * t * (3 - 2 * t);
};
/** What each ring keeps of the one before, so that offsets ease to nothing. */
const FADES = Array.from(
  {length: FADE_CELLS + 1},
  (_, ring) => shareAt(ring) / shareAt(ring - 1),
);

type Offsets = {
  width: number;
  fine: Int32Array;
  coarse: Int32Array;
  /** Counts cells outward from the fine mesh's rim; 0 takes no part. */
  rings: Uint8Array;
  cm: Float32Array;
  /** How fast the offset grows outward. */
  slopes: Float32Array;
  /** The cells of every ring, in order. */
  band: Int32Array;
  count: number;
};

export const blankOffsets = (
  fine: Int32Array,
  coarse: Int32Array,
  width: number,
): Offsets => ({
  width,
  fine,
  coarse,
  rings: new Uint8Array(fine.length),
  cm: new Float32Array(fine.length),
  slopes: new Float32Array(fine.length),
  band: new Int32Array(fine.length),
  count: 0,
});

/** Adds a cell of the fine mesh that has a hole one step `outward` of it. */
const measure = (offsets: Offsets, at: number, outward: number) => {
  const {width, fine, coarse, rings, cm} = offsets;
  const hole = NO_DATA;
  if (coarse[at] === hole) return;
  if (rings[at] === 0) {
    rings[at] = RIM;
    cm[at] = centimetresOf(fine[at]) - centimetresOf(coarse[at]);
    offsets.band[offsets.count++] = at;
  }
  const along = STRAIGHT_CELLS * (outward === 1 || outward === -1 ? width : 1);
  const inner = at - outward;
  const isStraight =
    fine[at + along + outward] === hole &&
    fine[at - along + outward] === hole &&
    fine[at + along] !== hole &&
    fine[at - along] !== hole;
  if (isStraight && fine[inner] !== hole && coarse[inner] !== hole) {
    offsets.slopes[at] +=
      cm[at] - centimetresOf(fine[inner]) + centimetresOf(coarse[inner]);
  }
};

/** Opens the holes that the coarse mesh can fill, and measures their rim. */
export const measureRim = (offsets: Offsets, runs: Run[]) => {
  const {width, fine, coarse, rings} = offsets;
  const [hole, open] = [NO_DATA, OPEN];
  for (let n = 0; n < runs.length; n++) {
    const {start, end} = runs[n];
    for (let i = start; i < end; i++) {
      if (coarse[i] === hole) continue;
      rings[i] = open;
      if (fine[i - width] !== hole) measure(offsets, i - width, width);
      if (fine[i + width] !== hole) measure(offsets, i + width, -width);
    }
    if (rings[start] && fine[start - 1] !== hole)
      measure(offsets, start - 1, 1);
    if (rings[end - 1] && fine[end] !== hole) measure(offsets, end, -1);
  }
};

/**
 * Each of these cells of the band takes the offset of the ring before it, and
 * adds its open neighbours to the ring after.
 */
export const spread = (offsets: Offsets, from: number, to: number) => {
  const {width, rings, cm, slopes, band} = offsets;
  const steps = [1, width, width - 1, width + 1].flatMap(step => [step, -step]);
  const open = OPEN;
  let {count} = offsets;
  for (let n = from; n < to; n++) {
    const i = band[n];
    const ring = rings[i];
    const before = ring === RIM ? -1 : ring - 1;
    const lead = ring < 4 ? 64 >> (2 * ring - 2) : 1;
    let sum = 0;
    let slope = 0;
    let seen = 0;
    for (let s = 0; s < 8; s++) {
      const other = i + steps[s];
      const its = rings[other];
      if (its === before) {
        // Near the rim the cell straight behind leads, so that detail runs on.
        const weight = s < 4 ? lead : 1;
        sum += weight * cm[other];
        slope += weight * slopes[other];
        seen += weight;
      } else if (its === open && ring < FADE_CELLS) {
        rings[other] = ring + 1;
        band[count++] = other;
      }
    }
    if (seen === 0) continue;
    cm[i] = ((sum + CARRY * slope) / seen) * FADES[ring];
    slopes[i] = (CARRY * slope) / seen;
  }
  offsets.count = count;
};

/** One pass of a blur, into `means`. It removes the crease where two banks' offsets meet. */
export const smooth = (
  {width, rings, cm, slopes, band}: Offsets,
  pass: number,
  means: Float32Array,
  from: number,
  to: number,
) => {
  const longest = SMOOTHING_STRIDES[pass];
  const [one, two] = pass % 2 === 0 ? [1, width] : [width - 1, width + 1];
  for (let n = from; n < to; n++) {
    const i = band[n];
    // Off a survey's edge, a sudden blur would itself draw a line.
    const room = slopes[i] === 0 ? rings[i] - 1 : (rings[i] - 1) >> 1;
    const stride = room < longest ? room : longest;
    const a = i + one * stride;
    const b = i - one * stride;
    const c = i + two * stride;
    const d = i - two * stride;
    const seen =
      (rings[a] ? 1 : 0) +
      (rings[b] ? 1 : 0) +
      (rings[c] ? 1 : 0) +
      (rings[d] ? 1 : 0);
    means[i] = (cm[i] + cm[a] + cm[b] + cm[c] + cm[d]) / (1 + seen);
  }
};

/** Writes the bent coarse mesh into the holes of the fine one. */
export const fill = (
  {fine, coarse, rings, cm}: Offsets,
  runs: Run[],
  meshes: Uint8Array,
  coarseMeshes: Uint8Array,
) => {
  const open = OPEN;
  for (let n = 0; n < runs.length; n++) {
    const {start, end} = runs[n];
    for (let i = start; i < end; i++) {
      const ring = rings[i];
      if (ring === 0) continue;
      fine[i] =
        ring === open
          ? coarse[i]
          : wordOf(centimetresOf(coarse[i]) + Math.round(cm[i]));
      meshes[i] = coarseMeshes[i];
    }
  }
};
