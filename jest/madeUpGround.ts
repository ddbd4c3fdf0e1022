import type {Survey} from '@scripts/lib/drawSurvey';

export const surveyOf = (
  side: number,
  cellM: number,
  metresAt: (x: number, y: number) => number,
): Survey => ({
  width: side,
  height: side,
  cellM,
  heights: Float64Array.from({length: side * side}, (_, at) =>
    metresAt(at % side, Math.floor(at / side)),
  ),
});

/** Hills that run down to a ditched, noisy plain and a bay, for cells of 5 m. */
export const coastAt = (x: number, y: number) => {
  if (Math.hypot(x, y - 20) < 24) return NaN;
  const hills =
    Math.max(0, x - 40) * (1 + 0.6 * Math.sin(x / 7 + 2 * Math.sin(y / 9)));
  const ditch = Math.exp(-(((x - y + 25) / 2) ** 2));
  const noise = Math.imul(x * 7919 + y * y * 104729, 0x9e3779b1) / 2 ** 35;
  return 1 + 2 * hills - 1.5 * ditch + noise;
};
