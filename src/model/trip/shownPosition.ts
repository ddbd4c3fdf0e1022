import {declinationDeg} from '@/model/geo/declination';
import {bearingDeg, distanceM, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {doubtMs} from '@/model/recording/fixGate';
import {createRedater} from '@/model/recording/redater';
import type {Fix} from '@/model/recording/types';
import {needsFixes, type SharedState} from '@/model/trip/state';
import type {TripPorts} from '@/model/trip/types';

/** A compass trembles, and each new heading redraws the map. */
const HEADING_STEP_DEG = 3;
/** A shorter move may be only the receiver's error. */
const COURSE_STEP_M = 12;
const DECLINATION_REACH_M = 50_000;
/** A fix older than the one shown by more than this means that the clock was set back. */
const LATE_BATCH_MS = 30_000;
/** An older fix would pass for the walker's place while the receiver starts up. */
const STALE_FIX_MS = 60_000;

/** Chooses the fix and the heading that the map shows. */
export const createShownPosition = (
  {clock, onError}: TripPorts,
  state: SharedState,
) => {
  const redate = createRedater();
  let declination: {at: LatLon; degrees: number} | undefined;
  let newest: Fix | undefined;
  let courseFrom: Fix | undefined;

  const courseTo = (fix: Fix) => {
    const from = (courseFrom ??= fix);
    const stepM = Math.max(COURSE_STEP_M, from.accuracyM + fix.accuracyM);
    if (distanceM(from, fix) < stepM) return state.get().position.courseDeg;
    courseFrom = fix;
    return bearingDeg(from, fix);
  };

  const show = (fix: Fix, isSimulated: boolean) => {
    const {fix: shown, simulation} = state.get().position;
    const lateMs = (shown?.time ?? 0) - fix.time;
    if (fix !== newest || isSimulated !== !!simulation) return;
    if (lateMs > 0 && lateMs < LATE_BATCH_MS) return;
    state.changePosition({fix, courseDeg: courseTo(fix)});
  };

  return {
    addFixes(fixes: readonly Fix[], areSimulated: boolean) {
      const fix = redate(
        [...fixes],
        clock.now(),
        newest?.time ?? -Infinity,
      ).reduce((a, b) => (b.time >= a.time ? b : a));
      newest = fix;
      const waitMs = doubtMs(state.get().position.fix, fix);
      if (waitMs === 0) show(fix, areSimulated);
      else clock.wait(waitMs).then(() => show(fix, areSimulated), onError);
    },

    /** During a trip the last fix stays, under a banner that says there is no signal. */
    dropStaleFix() {
      const {fix, simulation} = state.get().position;
      const isStale =
        fix && !simulation && clock.now() - fix.time > STALE_FIX_MS;
      if (isStale && !needsFixes(state.get())) {
        state.changePosition({fix: null});
      }
    },

    turnTo(magneticDeg: number) {
      const {fix, headingDeg: shownDeg} = state.get().position;
      if (!fix) return;
      if (
        !declination ||
        distanceM(declination.at, fix) > DECLINATION_REACH_M
      ) {
        declination = {at: fix, degrees: declinationDeg(fix)};
      }
      const headingDeg = (magneticDeg + declination.degrees + 720) % 360;
      const turnDeg =
        shownDeg === null ? 180 : wrapDegrees(headingDeg - shownDeg);
      if (Math.abs(turnDeg) >= HEADING_STEP_DEG) {
        state.changePosition({headingDeg});
      }
    },
  };
};
