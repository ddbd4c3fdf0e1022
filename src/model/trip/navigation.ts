import PQueue from 'p-queue';

import {UserError} from '@/model/errors/UserError';
import {centreOf} from '@/model/geo/bounds';
import type {LatLon} from '@/model/geo/types';
import {createLeapFilter} from '@/model/guidance/leapFilter';
import {createPlan, planPoints} from '@/model/guidance/plan';
import {createPlanGuide, reversedMemory} from '@/model/guidance/planGuide';
import {createPointGuide} from '@/model/guidance/pointGuide';
import {isSameWay} from '@/model/guidance/sameWay';
import type {GuidanceEvent, GuideMemory} from '@/model/guidance/types';
import {createFixGate} from '@/model/recording/fixGate';
import {
  measureLine,
  withTerrainHeights,
  type LineProfile,
} from '@/model/recording/lineProfile';
import type {Fix} from '@/model/recording/types';
import {guidanceOf, type Session} from '@/model/trip/session';
import {isGuarded, type SharedState} from '@/model/trip/state';
import {goalOf, type Target} from '@/model/trip/targets';
import type {NavigationRequest, TripPorts} from '@/model/trip/types';

/** Of a late batch, news this much older than the newest is no longer true. */
const NEWS_LASTS_MS = 3000;

/** The start is the goal, by whatever way the walker gets there. */
const GOING_BACK: GuideMemory = {alongM: 0, hasJoined: false, hasSetOff: true};

const isWayHome = (event: GuidanceEvent) =>
  event.type === 'setOffAgain' && event.isBackward;

/** Follows one target at a time, through its edits and the app's restarts. */
export const createNavigation = (
  ports: TripPorts,
  shared: SharedState,
  findTarget: (request: NavigationRequest) => Promise<Target | undefined>,
) => {
  const {clock, records, savedNavigation, onError} = ports;
  const queue = new PQueue({concurrency: 1});
  let session: Session | undefined;

  /** Shows the session, and saves what a restart needs. */
  const publish = () => {
    const guidance = session ? guidanceOf(session) : null;
    savedNavigation.save(
      session && isGuarded(guidance) && !session.request.isSimulated
        ? {...session.request, memory: session.guide.memory()}
        : {},
    );
    shared.change({guidance});
  };

  const landmarks = async () =>
    (await records.list({kinds: ['point']})).flatMap(({name, bounds}) =>
      name && bounds ? [{...centreOf(bounds), name}] : [],
    );

  const addProfile = async (it: Session, own: LineProfile) => {
    it.profile = await withTerrainHeights(own, ports.elevation);
    if (it === session) publish();
  };

  const begin = async (request: NavigationRequest, memory?: GuideMemory) => {
    const target = await findTarget(request);
    if (!target) throw new UserError('common.errors.gone');
    const common = {
      request,
      target,
      gate: createFixGate(),
      isBelieved: createLeapFilter(),
    };
    if (target.kind === 'point') {
      session = {...common, guide: createPointGuide(target)};
    } else {
      const points = await planPoints(target, !!request.isReversed);
      // A fault in the map's store must not cost the walker the guidance.
      const mapped = await ports.mapPlacesAlong(points).catch(error => {
        ports.log.addError(error);
        return [];
      });
      const plan = await createPlan(points, [
        ...(await landmarks()),
        ...mapped,
      ]);
      const it = {...common, plan, guide: createPlanGuide(plan, memory)};
      session = it;
      // Guidance does not wait for heights, which may have to be fetched.
      measureLine(points)
        .then(own => addProfile(it, own))
        .catch(onError);
    }
    publish();
  };

  /** Turns round, keeping the walker's place. */
  const reverse = () =>
    queue.add(async () => {
      if (!session?.plan) return;
      const {request, plan, guide} = session;
      await begin(
        {...request, isReversed: !request.isReversed},
        reversedMemory(plan, guide.memory()),
      );
    });

  const follow = (it: Session, fixes: readonly Fix[], receivedAt: number) => {
    const thresholdM = ports.offTrackThresholdM();
    let news: {time: number; events: GuidanceEvent[]}[] = [];
    for (const fix of it.gate(fixes, receivedAt).filter(it.isBelieved)) {
      const result = it.guide.step(fix, thresholdM);
      it.eleM = fix.ele ?? it.eleM;
      it.progress = result?.progress ?? it.progress;
      if (result?.events.length) {
        if (result.events.some(isWayHome)) reverse().catch(onError);
        news = news.filter(({time}) => fix.time - time < NEWS_LASTS_MS);
        news.push({time: fix.time, events: result.events});
      }
    }
    // First, so that a failure to save silences no alarm.
    if (news.length > 0) {
      ports.announcer
        .announce(news.flatMap(({events}) => events))
        .catch(onError);
    }
    publish();
  };

  const end = () => {
    session = undefined;
    publish();
  };

  /** Takes up an edit of the target, and keeps the walker's place. */
  const followEdits = async () => {
    const it = session;
    if (!it || !isGuarded(shared.get().guidance)) return;
    if (goalOf(it.request) !== 'record') return;
    // Read out of turn, since a long plan would hold up the fixes.
    const target = await findTarget(it.request);
    await queue.add(async () => {
      if (session?.request !== it.request) return;
      if (!target) {
        end();
        ports.onNotice('targetGone');
      } else if (isSameWay(session.target, target)) {
        session.target = {...session.target, name: target.name};
        publish();
      } else {
        await begin(session.request, session.guide.memory());
      }
    });
  };

  return {
    followEdits,

    /** Heights that were missing may be there once online. */
    async retryHeights() {
      if (session?.profile) await addProfile(session, session.profile);
    },

    restore: () =>
      queue.add(async () => {
        const {targetId, memory, ...rest} = savedNavigation.load();
        if (!targetId) return;
        const [target] = await records.list({ids: [targetId]});
        if (target || rest.place) await begin({targetId, ...rest}, memory);
        else publish();
      }),

    /** Replaces any navigation under way. */
    start: (request: NavigationRequest) =>
      queue.add(() =>
        begin(request, request.backFromCount ? GOING_BACK : undefined),
      ),

    reverse,

    /** Leads on to the same point along the trails from `from`, or else in a straight line. */
    async chooseWay(from?: LatLon) {
      const it = session;
      if (!it) return;
      if (from && it.target.kind === 'point') {
        // Out of turn, since a search would hold up the fixes.
        const {kind} = await ports.router.findLeg(from, it.target);
        if (kind !== 'trail') throw new UserError(`planning.no_trail.${kind}`);
      }
      const trailFrom = from && {lat: from.lat, lon: from.lon};
      await queue.add(async () => {
        if (session?.request !== it.request) return;
        await begin({...it.request, trailFrom, isReversed: false});
      });
    },

    stop: () => queue.add(end),

    addFixes: (fixes: readonly Fix[], areSimulated: boolean) => {
      const receivedAt = clock.now();
      return queue.add(async () => {
        if (session && !!session.request.isSimulated === areSimulated) {
          follow(session, fixes, receivedAt);
        }
      });
    },

    plan: () => session?.plan,
    profile: () => session?.profile,
  };
};

export type TripNavigation = ReturnType<typeof createNavigation>;
