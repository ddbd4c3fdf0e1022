/** The strengths of the fine relief. Slopes, curvature and noise are in cells. */
type FineMix = {
  /** A feature is drawn by half at this many times the noise. */
  halfClear: number;
  /** What lying on a line adds to its odds. */
  lineOdds: number;
  /** Darkness for each unit of curvature, and of steepness beyond the surroundings'. */
  hollowTone: number;
  steeperTone: number;
  /** On level ground, the same for any edge, and for a ditch. */
  edgeTone: number;
  ditchTone: number;
  /** A fold this much steeper than its surroundings needs half the help. */
  bulkySlope: number;
  /** A large gully is still drawn as a line, and so, more faintly, is a crest. */
  gullyTone: number;
  crestTone: number;
};

/** For a laser survey, which holds paths and pits, and the noise of a forest floor. */
const CLOSE: FineMix = {
  halfClear: 2.2,
  lineOdds: 16,
  hollowTone: 0.2,
  steeperTone: 0.19,
  edgeTone: 0.62,
  ditchTone: 0.7,
  bulkySlope: 0.11,
  gullyTone: 1.35,
  crestTone: 0.27,
};

/** For a mesh made from contours or by satellite, whose ripples are no features. */
const WIDE: FineMix = {
  halfClear: 4.0,
  lineOdds: 0,
  hollowTone: 0.6,
  steeperTone: 0.42,
  edgeTone: 1.2,
  ditchTone: 1.2,
  bulkySlope: 0.24,
  gullyTone: 1.1,
  crestTone: 0.5,
};

const CLOSE_CELL_M = 5;
const WIDE_CELL_M = 7;
/** Added to the measured roughness, since no survey is perfect. */
const LEAST_NOISE = 0.078;
/** Finer cells only enlarge a laser survey's noise. */
const FINEST_SURVEY_M = 0.8;
/** The share of the fine relief that an overview keeps. */
const OVERVIEW_DETAIL = 0.35;
/**
 * The share of it that outlasts each doubling past the data. A ditch in a laser
 * survey is still a ditch, while a wide mesh's fine relief turns into smears.
 */
const KEPT_PER_DOUBLING = {close: 0.9, wide: 0.42};

/** The uniforms of `CELL_SKSL`. `strength` is 1 for the standard look. */
export const fineUniforms = (
  cellM: number,
  cellsPerPx: number,
  overview: number,
  strength: number,
) => {
  const share = (WIDE_CELL_M - cellM) / (WIDE_CELL_M - CLOSE_CELL_M);
  const closeness = Math.min(1, Math.max(0, share));
  const between = (close: number, wide: number) =>
    wide + (close - wide) * closeness;
  const mix = {...WIDE};
  for (const name of Object.keys(mix) as (keyof FineMix)[]) {
    mix[name] = between(CLOSE[name], WIDE[name]);
  }
  const kept = between(KEPT_PER_DOUBLING.close, KEPT_PER_DOUBLING.wide);
  return {
    ...mix,
    closeness,
    leastNoise: LEAST_NOISE * Math.max(1, FINEST_SURVEY_M / cellM) ** 0.3,
    detail:
      strength *
      (1 - (1 - OVERVIEW_DETAIL) * Math.sqrt(overview)) *
      kept ** -Math.log2(cellsPerPx),
  };
};
