import type {Motion} from '@/model/recording/motion';

export type Climb = {ascentM: number; descentM: number};

/** Heights are averaged over this long or this far, whichever passes first. */
const MEMORY_S = 55;
const MEMORY_M = 60;
/** That memory goes with the receiver's variance, so a good one keeps more of each small hill. */
const POOR_ACCURACY_M = 12;
const LEAST_DOUBT = 0.6;
const MOST_DOUBT = 1.5;
/** In accuracies: a smaller change of direction is taken for noise. */
const REVERSAL = 1.6;

type Tally = Climb & {extremeM: number; trend: -1 | 0 | 1};

const tallied = (tally: Tally, eleM: number, reversalM: number): Tally => {
  const change = eleM - tally.extremeM;
  const trend = change > 0 ? 1 : -1;
  if (trend !== tally.trend && Math.abs(change) < reversalM) return tally;
  return {
    ascentM: tally.ascentM + Math.max(change, 0),
    descentM: tally.descentM + Math.max(-change, 0),
    extremeM: eleM,
    trend,
  };
};

/** Sums the ups and downs of one unbroken line. Nothing is counted at rest. */
export const createClimbMeter = () => {
  let tally: Tally | undefined;
  let mean = 0;
  let meanOfMean = 0;
  let reversalM = 0;
  let headM = 0;

  return {
    add(eleM: number, {kind, stepM, stepS, accuracyM}: Motion) {
      const doubt = Math.min(
        Math.max((accuracyM / POOR_ACCURACY_M) ** 2, LEAST_DOUBT),
        MOST_DOUBT,
      );
      const weight =
        !tally || stepS === 0
          ? 1
          : Math.min(Math.max(stepS / MEMORY_S, stepM / MEMORY_M) / doubt, 1);
      mean += (eleM - mean) * weight;
      meanOfMean += (mean - meanOfMean) * weight;
      tally ??= {ascentM: 0, descentM: 0, extremeM: mean, trend: 0};
      if (kind === 'resting') return;
      reversalM = REVERSAL * accuracyM;
      tally = tallied(tally, mean, reversalM);
      // A mean trails a steady climb by as much as its own mean trails it.
      headM = 2 * mean - meanOfMean;
    },
    total: (): Climb =>
      tally ? tallied(tally, headM, reversalM) : {ascentM: 0, descentM: 0},
  };
};
