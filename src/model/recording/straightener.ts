import {distanceM} from '@/model/geo/sphere';
import type {Motion, Reading} from '@/model/recording/motion';

/** Bounds the work for each reading. */
const MOST_PENDING = 40;

/**
 * A smaller swerve from the straight line is taken for noise. A good receiver
 * errs slowly, which bends no line; a poor one errs both further and faster.
 */
const swerveM = (accuracyM: number) =>
  accuracyM * Math.min(Math.max(accuracyM / 9, 0.6), 1.7);

type Mark = {reading: Reading; x: number; y: number};

/** The index of the mark that strays most, and beyond `limitM`, from the line between the ends. */
const cornerOf = (marks: Mark[], limitM: number) => {
  const from = marks[0];
  const alongX = marks[marks.length - 1].x - from.x;
  const alongY = marks[marks.length - 1].y - from.y;
  const span = alongX * alongX + alongY * alongY || 1;
  let corner = 0;
  let worst = limitM * limitM;
  for (let index = 1; index < marks.length - 1; index++) {
    const x = marks[index].x - from.x;
    const y = marks[index].y - from.y;
    const share = (x * alongX + y * alongY) / span;
    const foot = share < 0 ? 0 : share > 1 ? 1 : share;
    const offX = x - foot * alongX;
    const offY = y - foot * alongY;
    if (offX * offX + offY * offY > worst) {
      worst = offX * offX + offY * offY;
      corner = index;
    }
  }
  return corner;
};

/**
 * Measures one unbroken line between its corners, which are found as the
 * readings come. Averaging the positions instead would shorten each hairpin.
 */
export const createStraightener = (onCorner?: (corner: Reading) => void) => {
  let pending: Mark[] = [];
  let settledM = 0;

  const spanTo = (index: number) =>
    index > 0 ? distanceM(pending[0].reading, pending[index].reading) : 0;

  const settle = (index: number) => {
    if (index <= 0) return;
    settledM += spanTo(index);
    onCorner?.(pending[index].reading);
    pending = pending.slice(index);
  };

  const finish = () => settle(pending.length - 1);

  return {
    add(reading: Reading, {kind, x, y, accuracyM}: Motion) {
      if (kind === 'resting') return;
      if (pending.length === 0) onCorner?.(reading);
      if (kind === 'leap') finish();
      pending.push({reading, x, y});
      if (kind === 'leap') return finish();
      settle(cornerOf(pending, swerveM(accuracyM)));
      if (pending.length > MOST_PENDING) settle(MOST_PENDING / 2);
    },
    finish,
    lengthM: () => settledM + spanTo(pending.length - 1),
  };
};
