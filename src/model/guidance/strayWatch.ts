import type {GuideMemory} from '@/model/guidance/types';

const FIXES_TO_AGREE = 2;
const ALERT_INTERVAL_MS = 60_000;
/** Of the threshold. A walker right on it would otherwise leave and return all day. */
export const RETURN_SHARE = 0.5;

type Verdict = 'joined' | 'movingAway' | 'offTrack' | 'backOnCourse';

/** The off-track rule, from each fix's distance to the nearest part of the plan. */
export const createStrayWatch = ({
  hasJoined,
  isOffTrack = false,
}: Pick<GuideMemory, 'hasJoined' | 'isOffTrack'>) => {
  let state: 'approaching' | 'onCourse' | 'offTrack' = 'approaching';
  if (hasJoined) state = isOffTrack ? 'offTrack' : 'onCourse';
  let closestM = Infinity;
  let outside = 0;
  let inside = 0;
  let alertedAt = -Infinity;
  let owesAllClear = isOffTrack;

  const judge = (
    offM: number,
    time: number,
    thresholdM: number,
  ): Verdict | undefined => {
    const isApproaching = state === 'approaching';
    if (isApproaching && offM <= thresholdM) {
      state = 'onCourse';
      outside = 0;
      return closestM < Infinity ? 'joined' : undefined;
    }
    closestM = Math.min(closestM, offM);
    const limitM = isApproaching ? closestM + thresholdM : thresholdM;
    outside = offM > limitM ? outside + 1 : 0;
    inside = offM <= thresholdM * RETURN_SHARE ? inside + 1 : 0;

    if (state === 'offTrack' && inside >= FIXES_TO_AGREE) {
      state = 'onCourse';
      const verdict = owesAllClear ? 'backOnCourse' : undefined;
      owesAllClear = false;
      return verdict;
    }
    if (outside < FIXES_TO_AGREE) return undefined;
    if (!isApproaching) state = 'offTrack';
    if (Math.abs(time - alertedAt) < ALERT_INTERVAL_MS) return undefined;
    alertedAt = time;
    closestM = offM;
    owesAllClear = !isApproaching;
    return isApproaching ? 'movingAway' : 'offTrack';
  };

  return {judge, state: () => state};
};
