export type Climb = {ascentM: number; descentM: number};

/** Heights are evened out to one for each stretch of this length. */
const SPACING_M = 10;
/** Heights further apart than this are taken as they are. */
const LONG_STEP_M = 150;
/** Noise is the third difference over this many stretches, which hills barely have. */
const NOISE_LAG = 5;
const NOISE_MEMORY = 200;
/** Until a line shows its noise, the receiver's accuracy stands in, with this weight. */
const FIRST_NOISE_WEIGHT = 4;
const NOISE_PER_ACCURACY = 1.8;
/** The smoothing's half-width in stretches, times the fourth root of the noise. */
const WIDTH = 2.7;
const MOST_WIDTH = 8;
/** A stretch is tallied for good once the noise of this many more is known, in batches. */
const LOOK_AHEAD = 24;
const BATCH = 8;
/** A smaller change of direction is noise: the most of these three. */
const LEAST_REVERSAL_M = 3;
const REVERSAL_PER_ROOT_NOISE = 4.7;
const REVERSAL_PER_NOISE = 1.25;

const {sqrt} = Math;

/** Ups and downs so far, with the last top or bottom. */
type Tally = Climb & {trend: -1 | 0 | 1; extremeM: number};

export const createTally = (): Tally => ({
  ascentM: 0,
  descentM: 0,
  trend: 0,
  extremeM: NaN,
});

export const addToTally = (tally: Tally, eleM: number, reversalM: number) => {
  const change = eleM - tally.extremeM;
  const trend = change > 0 ? 1 : -1;
  if (trend !== tally.trend && change * trend < reversalM) return;
  tally.extremeM = eleM;
  if (Number.isNaN(change)) return;
  if (change > 0) tally.ascentM += change;
  else tally.descentM -= change;
  tally.trend = trend;
};

/**
 * Sums the ups and downs of one unbroken line. Heights are smoothed by distance,
 * as widely as the line's own noise needs, so a barometer keeps its small hills.
 */
export const createClimbMeter = (accuracyM = 0) => {
  const tally = createTally();
  /** Of the run since the last long step: its heights, and their sums of sums. */
  let heights: number[] = [];
  let sums = [0, 0];
  let tallied = 0;
  let reversalM = LEAST_REVERSAL_M;
  let [stretchM, areaM2, lastM] = [0, 0, NaN];
  let noiseWeight = FIRST_NOISE_WEIGHT;
  let squaredNoise = (NOISE_PER_ACCURACY * accuracyM) ** 2;
  /** The tally with the stretches that still wait for those ahead of them. */
  let draft: Tally | undefined;

  /** A triangular mean, narrowed at the ends so that it stays centred. */
  const smoothed = (index: number, halfWidth: number) => {
    const at = index + 1;
    const room = 2 * at <= heights.length ? at : heights.length - index;
    const width = halfWidth > room ? room : halfWidth;
    const sum = sums[at + width] - 2 * sums[at] + sums[at - width];
    return heights[0] + sum / (width * width);
  };

  const tallyUpTo = (into: Tally, end: number) => {
    const noiseM = sqrt(squaredNoise);
    const width = Math.min(Math.round(WIDTH * sqrt(sqrt(noiseM))), MOST_WIDTH);
    reversalM = Math.max(
      LEAST_REVERSAL_M,
      REVERSAL_PER_ROOT_NOISE * sqrt(noiseM),
      REVERSAL_PER_NOISE * noiseM,
    );
    for (let index = tallied; index < end; index++) {
      addToTally(into, smoothed(index, width || 1), reversalM);
    }
  };

  const addStretch = (eleM: number) => {
    const last = heights.push(eleM) - 1;
    sums.push(2 * sums[last + 1] - sums[last] + eleM - heights[0]);
    if (last >= 3 * NOISE_LAG) {
      const third =
        eleM -
        3 * (heights[last - NOISE_LAG] - heights[last - 2 * NOISE_LAG]) -
        heights[last - 3 * NOISE_LAG];
      if (noiseWeight < NOISE_MEMORY) noiseWeight++;
      squaredNoise += (third * third - squaredNoise) / noiseWeight;
    }
    if (last - tallied >= LOOK_AHEAD + BATCH) {
      tallyUpTo(tally, tallied + BATCH);
      tallied += BATCH;
    }
    draft = undefined;
  };

  const startRun = (eleM: number) => {
    tallyUpTo(tally, heights.length);
    if (stretchM > 0) addToTally(tally, lastM, reversalM);
    heights = [];
    sums = [0, 0];
    tallied = stretchM = areaM2 = 0;
    addStretch(eleM);
  };

  return {
    add(eleM: number, stepM: number) {
      if (heights.length === 0 || stepM > LONG_STEP_M) startRun(eleM);
      else {
        let leftM = stepM;
        while (stretchM + leftM >= SPACING_M) {
          const partM = SPACING_M - stretchM;
          const edgeM = lastM + ((eleM - lastM) * partM) / leftM;
          addStretch((areaM2 + (partM * (lastM + edgeM)) / 2) / SPACING_M);
          leftM -= partM;
          lastM = edgeM;
          stretchM = areaM2 = 0;
        }
        stretchM += leftM;
        areaM2 += (leftM * (lastM + eleM)) / 2;
      }
      lastM = eleM;
    },
    total(): Climb {
      if (!draft) tallyUpTo((draft = {...tally}), heights.length);
      const {ascentM, descentM, trend, extremeM} = draft;
      const whole = {ascentM, descentM, trend, extremeM};
      if (heights.length > 0) addToTally(whole, lastM, reversalM);
      return {ascentM: whole.ascentM, descentM: whole.descentM};
    },
  };
};
