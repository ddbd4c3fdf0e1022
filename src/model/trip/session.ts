import {hikingTimeMs} from '@/model/guidance/forecast';
import type {Plan} from '@/model/guidance/plan';
import type {Guide, Progress} from '@/model/guidance/types';
import type {createFixGate} from '@/model/recording/fixGate';
import {sampleAt, type LineProfile} from '@/model/recording/lineProfile';
import type {Guidance} from '@/model/trip/state';
import {goalOf, type Target} from '@/model/trip/targets';
import type {NavigationRequest} from '@/model/trip/types';

/** One navigation, from its start to its end. */
export type Session = {
  request: NavigationRequest;
  target: Target;
  guide: Guide;
  gate: ReturnType<typeof createFixGate>;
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
  if (!profile || profile.heights === 'missing') return undefined;
  const done = sampleAt(profile.samples, 'alongM', progress?.alongM ?? 0);
  return {
    ascentM: Math.max(profile.stats.ascentM - done.ascentM, 0),
    descentM: Math.max(profile.stats.descentM - done.descentM, 0),
  };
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
    isReversed: !!request.isReversed,
    isSimulated: !!request.isSimulated,
    remainingM,
    progress: progress ?? null,
    ascentLeftM: climb?.ascentM ?? null,
    timeLeftMs: hikingTimeMs(remainingM, climb),
  };
};
