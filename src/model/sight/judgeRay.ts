import {DROP_PER_M2} from '@/model/sight/curvature';

/** Two bits each, in a pixel's red, green and blue. */
export const VERDICTS_PER_PIXEL = 12;

// Hidden is 0.
const VISIBLE = 1;
const UNKNOWN = 2;
const BORDERLINE = 3;
const OPAQUE = 0xff000000;

/**
 * How far the real ground may lie from a coarse cell's height: these shares of the
 * climb across the cell and of the change in that climb, up to a share of its width.
 * Level ground is in no doubt, however coarse its cells.
 */
const DOUBT = {ofClimb: 0.1, ofBend: 0.5, mostOfCell: 0.5};

export type RaySteps = {
  awayM: number[];
  /** The first ring's cells are as fine as a line's samples, and in no doubt. */
  fineSteps: number;
};

/**
 * Packs a verdict for each step into `row`. A target is visible or hidden only if it
 * stays so with the ground at either end of its doubt.
 */
export const judgeRay = (
  heights: Float32Array,
  {awayM, fineSteps}: RaySteps,
  eyeM: number,
  targetM: number,
  row: Int32Array,
) => {
  const {ofClimb, ofBend, mostOfCell} = DOUBT;
  const [dropPerM2, abs] = [DROP_PER_M2, Math.abs];
  let [lowCrest, highCrest] = [-Infinity, -Infinity];
  let isKnown = true;
  const count = heights.length;
  for (let step = 0, pixel = 0; step < count; pixel++) {
    let word = OPAQUE;
    for (let bit = 0; bit < 24 && step < count; bit += 2, step++) {
      const distanceM = awayM[step];
      const eleM = heights[step];
      // `riseTo`, written out: on Hermes a call costs as much as the rest of the loop.
      const rise = (eleM - eyeM) / distanceM - distanceM * dropPerM2;
      const target = rise + targetM / distanceM;
      if (rise !== rise) isKnown = false;
      if (step < fineSteps) {
        if (!(target < lowCrest)) word |= (isKnown ? VISIBLE : UNKNOWN) << bit;
        if (rise > lowCrest) lowCrest = highCrest = rise;
        continue;
      }

      const mostDoubt = mostOfCell * (1 - awayM[step - 1] / distanceM);
      if (target + mostDoubt < lowCrest) continue;
      const before = eleM - heights[step - 1];
      const after = step + 1 < count ? heights[step + 1] - eleM : before;
      const doubtM =
        (ofClimb * abs(before + after)) / 2 + ofBend * abs(after - before);
      const doubt =
        doubtM / distanceM < mostDoubt ? doubtM / distanceM : mostDoubt;
      if (!(target + doubt < lowCrest)) {
        const ifKnown = target - doubt < highCrest ? BORDERLINE : VISIBLE;
        word |= (isKnown ? ifKnown : UNKNOWN) << bit;
      }
      if (rise - doubt > lowCrest) lowCrest = rise - doubt;
      if (rise + doubt > highCrest) highCrest = rise + doubt;
    }
    row[pixel] = word;
  }
};
