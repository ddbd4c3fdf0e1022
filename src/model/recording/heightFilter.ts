const LOWEST_M = -500;
const HIGHEST_M = 20_000;
/** What a height can change by in one step: noise, a lift, and a slope of 45°. */
const NOISE_M = 20;
const LIFT_M_PER_S = 2;
/** How long a jump waits for the heights to come back. */
const DOUBT_S = 90;
const DOUBT_M = 300;

/** Programs write 0, -1 (Kashmir 3D, also -0.001) or a huge number for a height that they lack. */
export const isHeight = (eleM: number | undefined): eleM is number =>
  eleM !== undefined &&
  eleM !== 0 &&
  eleM !== -1 &&
  eleM !== -0.001 &&
  eleM > LOWEST_M &&
  eleM < HIGHEST_M;

/**
 * Leaves out heights that nobody could have climbed to. If they stay at the new
 * level, the receiver has corrected itself: what follows counts, but not the jump.
 */
export const createHeightFilter = () => {
  let lastM = NaN;
  let shiftM = 0;
  let jumpM = 0;
  /** Since the last height, and since the last one that was believed. */
  let [stepM, stepS, doubtedM, doubtedS] = [0, 0, 0, 0];
  let believedM = NaN;

  return {
    /** The height less the jumps so far, if it is believed. */
    add(eleM: number | undefined, metres: number, seconds: number) {
      stepM += metres;
      stepS += seconds;
      if (!isHeight(eleM)) return undefined;
      const reachM = NOISE_M + LIFT_M_PER_S * stepS + stepM;
      const riseM = eleM - lastM;
      lastM = eleM;
      if (riseM > reachM || riseM < -reachM) jumpM += riseM;
      if (jumpM !== 0) {
        doubtedM += stepM;
        doubtedS += stepS;
        const isBack =
          Math.abs(eleM - believedM) < NOISE_M || Math.abs(jumpM) < NOISE_M;
        if (isBack || doubtedS > DOUBT_S || doubtedM > DOUBT_M) {
          if (!isBack) shiftM += jumpM;
          jumpM = doubtedM = doubtedS = 0;
        }
      }
      stepM = stepS = 0;
      if (jumpM !== 0) return undefined;
      believedM = eleM;
      return eleM - shiftM;
    },
    /** What `add` now takes off each height. */
    shiftM: () => shiftM,
  };
};
