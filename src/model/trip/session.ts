import {hikingTimeMs} from '@/model/guidance/forecast';
import type {Plan} from '@/model/guidance/plan';
import type {Guide, Progress} from '@/model/guidance/types';
import type {createFixGate} from '@/model/recording/fixGate';
import type {LineProfile} from '@/model/recording/lineProfile';
import type {Fix} from '@/model/recording/types';
import {climbBetween} from '@/model/trip/placesAhead';
import type {Guidance} from '@/model/trip/state';
import {goalOf, type Target} from '@/model/trip/targets';
import type {NavigationRequest} from '@/model/trip/types';

/** One navigation, from its start to its end. */
export type Session = {
  request: NavigationRequest;
  target: Target;
  guide: Guide;
  gate: ReturnType<typeof createFixGate>;
  isBelieved: (fix: Fix) => boolean;
  plan?: Plan;
  profile?: LineProfile;
  progress?: Progress;
  /** The walker's, for the climb to a point, which has no profile. */
  eleM?: number;
};

const climbLeft = ({profile, progress, target, eleM}: Session) => {
  if (
    target.kind === 'point' &&
    target.ele !== undefined &&
    eleM !== undefined
  ) {
    const riseM = target.ele - eleM;
    return {ascentM: Math.max(riseM, 0), descentM: Math.max(-riseM, 0)};
  }
  return climbBetween(profile, progress?.alongM ?? 0, Infinity);
};

export const guidanceOf = (session: Session): Guidance => {
  const {request, target, plan, guide, progress} = session;
  const remainingM =
    progress?.remainingM ??
    Math.max((plan?.course.lengthM ?? 0) - guide.memory().alongM, 0);
  const climb = climbLeft(session);
  return {
    targetId: request.targetId,
    name: target.name,
    goal: goalOf(request),
    isLine: !!plan,
    isByTrail: !!plan && !!request.trailFrom,
    isReversed: !!request.isReversed,
    isSimulated: !!request.isSimulated,
    remainingM,
    progress: progress ?? null,
    ascentLeftM: climb?.ascentM ?? null,
    timeLeftMs: hikingTimeMs(remainingM, climb),
  };
};
