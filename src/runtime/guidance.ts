import PQueue from 'p-queue';

import {UserError} from '@/model/errors/UserError';
import {centreOf} from '@/model/geo/bounds';
import {hikingTimeMs} from '@/model/guidance/forecast';
import {createPlan, planPoints, type Plan} from '@/model/guidance/plan';
import {createPlanGuide} from '@/model/guidance/planGuide';
import {createPointGuide} from '@/model/guidance/pointGuide';
import {isSameWay} from '@/model/guidance/sameWay';
import type {
  GuidanceEvent,
  Guide,
  GuideMemory,
  Progress,
} from '@/model/guidance/types';
import {createFixGate} from '@/model/recording/fixGate';
import {
  measureLine,
  sampleAt,
  withTerrainHeights,
  type LineProfile,
} from '@/model/recording/lineProfile';
import type {Fix} from '@/model/recording/types';
import type {Point, Route, Track} from '@/model/records/types';
import {loadState, saveState} from '@/persistence/savedState';
import {elevation} from '@/runtime/elevation';
import {showError, showNotice} from '@/runtime/notices';
import {records} from '@/runtime/records';
import {soundAlarm, speak} from '@/services/voice/voice';
import {store, watchState} from '@/store';
import {showGuidance} from '@/store/guidanceSlice';
import {describeEvent} from '@/translations/describeGuidance';
import {i18n} from '@/translations/i18n';

type Request = {
  targetId: string;
  isReversed?: boolean;
  isSimulated?: boolean;
  memory?: GuideMemory;
};

type Session = {
  request: Request;
  target: Point | Route | Track;
  guide: Guide;
  gate: ReturnType<typeof createFixGate>;
  plan?: Plan;
  profile?: LineProfile;
  progress?: Progress;
  /** The walker's, for the climb to a point, which has no profile. */
  eleM?: number;
};

const SAVED_AS = 'navigation';
const ALARMING: GuidanceEvent['type'][] = [
  'offTrack',
  'movingAway',
  'wrongWay',
];

let session: Session | undefined;
const queue = new PQueue({concurrency: 1});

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

/** Shows the session, and saves what a restart needs while it has further to go. */
const publish = () => {
  const goesOn =
    session?.progress?.phase !== 'arrived' && !session?.request.isSimulated;
  saveState(
    SAVED_AS,
    session && goesOn
      ? {...session.request, memory: session.guide.memory()}
      : {},
  );
  if (!session) return void store.dispatch(showGuidance(null));
  const {request, target, plan, progress} = session;
  const remainingM =
    progress?.remainingM ??
    Math.max((plan?.course.lengthM ?? 0) - session.guide.memory().alongM, 0);
  const climb = climbLeft(session);
  const isOffPlan =
    progress?.phase === 'approaching' || progress?.phase === 'offTrack';
  const toWalkM = remainingM + (isOffPlan ? progress.offM : 0);
  store.dispatch(
    showGuidance({
      targetId: request.targetId,
      name: target.name,
      isLine: !!plan,
      isReversed: !!request.isReversed,
      isSimulated: !!request.isSimulated,
      remainingM,
      progress: progress ?? null,
      ascentLeftM: climb?.ascentM ?? null,
      timeLeftMs: hikingTimeMs(toWalkM, climb),
    }),
  );
};

const landmarks = async () =>
  (await records.list({kinds: ['point']})).flatMap(({name, bounds}) =>
    name && bounds ? [{...centreOf(bounds), name}] : [],
  );

const addProfile = async (it: Session, own: LineProfile) => {
  it.profile = await withTerrainHeights(own, elevation);
  if (it === session) publish();
};

const begin = async (request: Request) => {
  const item = await records.get(request.targetId);
  if (!item || item.kind === 'folder' || item.kind === 'shape') {
    throw new UserError('common.errors.gone');
  }
  const common = {request, target: item, gate: createFixGate()};
  if (item.kind === 'point') {
    session = {...common, guide: createPointGuide(item)};
  } else {
    const points = planPoints(item, !!request.isReversed, number =>
      i18n.t('guidance.waypoint', {number}),
    );
    const plan = await createPlan(points, await landmarks());
    session = {...common, plan, guide: createPlanGuide(plan, request.memory)};
    // Guidance does not wait for heights, which may have to be fetched.
    const it = session;
    measureLine(points)
      .then(own => addProfile(it, own))
      .catch(showError);
  }
  publish();
};

const announce = async (events: GuidanceEvent[]) => {
  const {isVoiceOn, units} = store.getState().settings;
  const text = events.map(event => describeEvent(event, units)).join(' ');
  await Promise.all([
    events.some(({type}) => ALARMING.includes(type)) && soundAlarm(),
    isVoiceOn && speak(text, i18n.language),
  ]);
};

const follow = (it: Session, fixes: readonly Fix[]) => {
  const {offTrackThresholdM} = store.getState().settings;
  let latest: GuidanceEvent[] = [];
  for (const fix of it.gate(fixes, Date.now())) {
    const result = it.guide.step(fix, offTrackThresholdM);
    it.eleM = fix.ele ?? it.eleM;
    it.progress = result?.progress ?? it.progress;
    // Of a late batch, only the newest news is still true.
    if (result?.events.length) latest = result.events;
  }
  publish();
  if (latest.length > 0) announce(latest).catch(showError);
};

const end = () => {
  session = undefined;
  publish();
};

/** Takes up an edit of the target, and keeps the walker's place. */
const followEdits = async () => {
  const it = session;
  if (!it || it.progress?.phase === 'arrived') return;
  // Read out of turn, since a long plan would hold up the fixes.
  const item = await records.get(it.request.targetId);
  await queue.add(async () => {
    if (session?.request.targetId !== it.request.targetId) return;
    if (!item || item.kind === 'folder' || item.kind === 'shape') {
      end();
      showNotice(i18n.t('guidance.target_gone'));
    } else if (isSameWay(session.target, item)) {
      session.target = {...session.target, name: item.name};
      publish();
    } else {
      await begin({...session.request, memory: session.guide.memory()});
    }
  });
};

records.onChange(() => void followEdits().catch(showError));

// Heights that were missing may be there once online.
watchState(
  state => state.status.isOnline,
  isOnline => {
    if (isOnline && session?.profile) {
      addProfile(session, session.profile).catch(showError);
    }
  },
);

export const guidance = {
  restore: () =>
    queue.add(async () => {
      const {targetId, ...saved} = loadState<Partial<Request>>(SAVED_AS, {});
      if (!targetId) return;
      const [target] = await records.list({ids: [targetId]});
      if (target) await begin({targetId, ...saved});
      else publish();
    }),

  /** Replaces any navigation under way. */
  start: (request: Omit<Request, 'memory'>) => queue.add(() => begin(request)),

  /** Turns round, keeping the walker's place. */
  reverse: () =>
    queue.add(async () => {
      if (!session?.plan) return;
      const {request, plan, guide} = session;
      const {alongM, hasJoined} = guide.memory();
      const leftM = plan.course.lengthM - alongM;
      await begin({
        ...request,
        isReversed: !request.isReversed,
        memory: {alongM: hasJoined ? leftM : 0, hasJoined, hasSetOff: false},
      });
    }),

  stop: () => queue.add(end),

  addFixes: (fixes: readonly Fix[], areSimulated: boolean) =>
    queue.add(async () => {
      if (session && !!session.request.isSimulated === areSimulated) {
        follow(session, fixes);
      }
    }),

  /** Too large for the store, which changes whenever these do. */
  plan: () => session?.plan,
  profile: () => session?.profile,
};
