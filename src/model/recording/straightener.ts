import {distanceM, RADIANS, travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {Motion} from '@/model/recording/motion';

/** Bounds the work for each point. */
const MOST_PENDING = 64;
/** A longer one gets a corner, so that a plan keeps to gentle curves. */
const LONG_STRETCH_M = 100;
/** In swerves: points this near a corner are taken for the same place. */
const CORNER_REACH = 0.2;

/** In accuracies. */
const LEAST_SWERVE = 0.6;

const {sqrt} = Math;

/**
 * A smaller swerve from the straight line is taken for noise. A good receiver
 * errs slowly, which bends no line; a poor one errs both further and faster.
 */
const swerveM = (accuracyM: number) => {
  const share = accuracyM / 9;
  return (
    accuracyM *
    (share < LEAST_SWERVE ? LEAST_SWERVE : share > 1.7 ? 1.7 : share)
  );
};

type Mark = {place: LatLon; x: number; y: number};

/** The square of a mark's distance from the line between two others. */
const squaredOff = (mark: Mark, {x: fromX, y: fromY}: Mark, to: Mark) => {
  const alongX = to.x - fromX;
  const alongY = to.y - fromY;
  const x = mark.x - fromX;
  const y = mark.y - fromY;
  const share =
    (x * alongX + y * alongY) / (alongX * alongX + alongY * alongY || 1);
  const foot = share < 0 ? 0 : share > 1 ? 1 : share;
  const offX = x - foot * alongX;
  const offY = y - foot * alongY;
  return offX * offX + offY * offY;
};

/** The mark that is furthest from the line between the ends. */
const furthestOf = (marks: Mark[]) => {
  const last = marks.length - 1;
  const from = marks[0];
  const to = marks[last];
  let furthest = 0;
  let worst = 0;
  for (let index = 1; index < last; index++) {
    const squared = squaredOff(marks[index], from, to);
    if (squared > worst) {
      worst = squared;
      furthest = index;
    }
  }
  return {index: furthest, offM: sqrt(worst)};
};

const squaredGap = (a: Mark, b: Mark) =>
  (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);

/** The mark that strays most owes some of that to noise, so it moves to its neighbours' mean. */
const centred = (marks: Mark[], corner: Mark, reachM: number): Mark => {
  let count = 0;
  let east = 0;
  let north = 0;
  for (let index = 0; index < marks.length; index++) {
    const x = marks[index].x - corner.x;
    const y = marks[index].y - corner.y;
    if (x * x + y * y > reachM * reachM) continue;
    count++;
    east += x;
    north += y;
  }
  if (count === 1) return corner;
  const bearing = Math.atan2(east, north) / RADIANS;
  return {
    place: travel(corner.place, bearing, Math.hypot(east, north) / count),
    x: corner.x + east / count,
    y: corner.y + north / count,
  };
};

/** Halves the older marks. Of each pair the one further out stays, as it may be a hairpin. */
const thinned = (marks: Mark[]) =>
  marks.filter((mark, index) => {
    if (index === 0 || index > MOST_PENDING / 2) return true;
    const isFirst = index % 2 === 1;
    const other = marks[isFirst ? index + 1 : index - 1];
    const lead = squaredGap(marks[0], mark) - squaredGap(marks[0], other);
    return isFirst ? lead >= 0 : lead > 0;
  });

/**
 * Measures one unbroken line between its corners, which are found as the
 * points come. Averaging the positions instead would shorten each hairpin.
 */
export const createStraightener = (onCorner?: (corner: LatLon) => void) => {
  let pending: Mark[] = [];
  let settledM = 0;
  /** No mark is further than this from the line, so most points need no search. */
  let boundM = 0;

  const spanTo = (index: number) =>
    index > 0 ? distanceM(pending[0].place, pending[index].place) : 0;

  const settle = (index: number) => {
    if (index <= 0) return;
    settledM += spanTo(index);
    onCorner?.(pending[index].place);
    pending = pending.slice(index);
    boundM = Infinity;
  };

  const finish = () => settle(pending.length - 1);

  return {
    /** Takes the points that are not at rest. */
    add(place: LatLon, {kind, x, y, accuracyM}: Motion) {
      if (pending.length === 0) onCorner?.(place);
      if (kind === 'leap') finish();
      const mark = {place, x, y};
      const count = pending.push(mark);
      if (kind === 'leap') return finish();
      if (count < 3) return;
      // The line has swung by no more than its last end now lies off it.
      boundM += sqrt(squaredOff(pending[count - 2], pending[0], mark));
      if (boundM > LEAST_SWERVE * accuracyM && boundM > swerveM(accuracyM)) {
        const limitM = swerveM(accuracyM);
        const {index, offM} = furthestOf(pending);
        boundM = offM;
        if (offM > limitM) {
          const reachM = CORNER_REACH * limitM;
          pending[index] = centred(pending, pending[index], reachM);
          return settle(index);
        }
      }
      if (count <= MOST_PENDING) return;
      // Settling a short stretch could cut off a hairpin just beyond it.
      if (squaredGap(pending[0], mark) > LONG_STRETCH_M ** 2) {
        settle(MOST_PENDING / 4);
      } else pending = thinned(pending);
    },
    finish,
    lengthM: () => settledM + spanTo(pending.length - 1),
  };
};
