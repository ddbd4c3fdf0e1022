import {distanceM, RADIANS, travel} from '@/model/geo/sphere';
import type {Motion, Reading} from '@/model/recording/motion';

/** Bounds the work for each reading. */
const MOST_PENDING = 40;
const OLDER_MARKS = 30;
/** A longer one gets a corner, so that a plan keeps to gentle curves. */
const LONG_STRETCH_M = 100;
/** In swerves: readings this near a corner are taken for the same place. */
const CORNER_REACH = 0.2;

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

/** The mark that strays most owes some of that to noise, so it moves to its neighbours' mean. */
const centred = (marks: Mark[], index: number, reachM: number): Mark => {
  const {reading, x, y} = marks[index];
  let [count, east, north] = [0, 0, 0];
  for (const mark of marks) {
    if (Math.hypot(mark.x - x, mark.y - y) > reachM) continue;
    count++;
    east += mark.x - x;
    north += mark.y - y;
  }
  if (count === 1) return marks[index];
  const bearing = Math.atan2(east, north) / RADIANS;
  const place = travel(reading, bearing, Math.hypot(east, north) / count);
  return {
    reading: {...reading, ...place},
    x: x + east / count,
    y: y + north / count,
  };
};

const squaredGap = (a: Mark, b: Mark) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2;

/** The index of the older mark that is closest to its neighbours. */
const mostCrowded = (marks: Mark[]) => {
  let crowded = 1;
  let least = Infinity;
  for (let index = 1; index < OLDER_MARKS; index++) {
    const gap =
      squaredGap(marks[index - 1], marks[index]) +
      squaredGap(marks[index], marks[index + 1]);
    if (gap < least) {
      least = gap;
      crowded = index;
    }
  }
  return crowded;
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
      const mark = {reading, x, y};
      pending.push(mark);
      if (kind === 'leap') return finish();
      const limitM = swerveM(accuracyM);
      const corner = cornerOf(pending, limitM);
      if (corner > 0) {
        pending[corner] = centred(pending, corner, CORNER_REACH * limitM);
        settle(corner);
      } else if (pending.length > MOST_PENDING) {
        // Settling a short stretch could cut off a hairpin just beyond it.
        if (squaredGap(pending[0], mark) > LONG_STRETCH_M ** 2)
          settle(OLDER_MARKS / 2);
        else pending.splice(mostCrowded(pending), 1);
      }
    },
    finish,
    lengthM: () => settledM + spanTo(pending.length - 1),
  };
};
