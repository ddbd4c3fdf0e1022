import alea from 'alea';
import {createNoise2D} from 'simplex-noise';

import type {Spot} from '@scripts/sample/field';

export const createChance = (seed: string) => {
  const random = alea(seed);
  const simplex = createNoise2D(random);
  /** About -1 to 1, with bumps `lengthM` apart and finer ones on them. */
  const noise = ([x, y]: Spot, lengthM: number, octaves = 1) => {
    let sum = 0;
    for (let octave = 0; octave < octaves; octave++) {
      const scale = 2 ** octave / lengthM;
      sum +=
        simplex(x * scale + lengthM, y * scale + 17 * octave) / 2 ** octave;
    }
    return sum;
  };
  return {random, noise};
};

export type Chance = ReturnType<typeof createChance>;
