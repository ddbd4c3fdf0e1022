import {UserError} from '@/model/errors/UserError';
import {distanceM} from '@/model/geo/sphere';
import {ARRIVAL_M} from '@/model/guidance/types';
import type {Fix} from '@/model/recording/types';
import {createNavigation} from '@/model/trip/navigation';
import {driveReceiver} from '@/model/trip/receiverDriver';
import {createRecording} from '@/model/trip/recording';
import {createShownPosition} from '@/model/trip/shownPosition';
import {createSignalWatch} from '@/model/trip/signalWatch';
import {createSimulation} from '@/model/trip/simulation';
import {createSharedState, isGuarded, isNavigating} from '@/model/trip/state';
import {createTargetFinder} from '@/model/trip/targets';
import type {NamedPlace, TripPorts} from '@/model/trip/types';

/**
 * Owns the position, the recording and the navigation, and every rule between
 * them. It touches no port until it is opened or asked for something.
 */
export const createTrip = (ports: TripPorts) => {
  const {receiver, onError} = ports;
  const state = createSharedState();
  const recording = createRecording(ports, state);
  const navigation = createNavigation(
    ports,
    state,
    createTargetFinder(ports, recording),
  );
  const shown = createShownPosition(ports, state);
  const signal = createSignalWatch(ports, state);

  /** Neither a full disk nor a fault in guidance stops the other. */
  const deliver = async (fixes: Fix[], areSimulated: boolean) => {
    if (fixes.length === 0) return;
    // First, since Android wakes an overdue "no signal" timer with these fixes.
    if (!areSimulated) signal.hear(fixes);
    await Promise.all([
      recording.addFixes(fixes, areSimulated).catch(onError),
      navigation.addFixes(fixes, areSimulated).catch(onError),
    ]);
    shown.addFixes(fixes, areSimulated);
  };

  const simulation = createSimulation(ports, state, {
    recording,
    navigation,
    deliver: fixes => deliver(fixes, true),
  });

  const checkAccess = async () => {
    const access = await receiver.readAccess();
    const isDenied = access.permission === 'denied';
    const hasFix = !isDenied || state.get().position.simulation;
    state.changePosition(hasFix ? access : {...access, fix: null});
    if (isDenied) {
      signal.warn();
      recording.noteLocationOff();
    }
    return access.permission;
  };
  const recheck = () => void checkAccess().catch(onError);

  /** Tells whether all of it was found. */
  const restore = async () => {
    const results = await Promise.allSettled([
      checkAccess(),
      recording.restore(),
      navigation.restore(),
    ]);
    const {recording: open, guidance, isForeground: hasScreen} = state.get();
    if (open || guidance) ports.log.add({kind: 'restart', hasScreen});
    const failure = results.find(result => result.status === 'rejected');
    if (failure) onError(failure.reason);
    return !failure;
  };
  let restoring: Promise<boolean> | undefined;

  const listen = () => {
    receiver.listen({
      onFixes: async fixes => {
        // The system may have started the app for these very fixes.
        await restoring;
        // Android's quick settings switch location on with the app still in front.
        if (state.get().position.permission === 'denied') recheck();
        return deliver(fixes, false);
      },
      onTrouble: recheck,
      onHeading: shown.turnTo,
    });
    state.watch(({position}) => position.signal === 'lost', recheck);
    state.watch(({isForeground}) => isForeground, recheck);
    ports.records.onChange(() => void navigation.followEdits().catch(onError));
  };

  return {
    state: state.get,
    /** Called after each change of the state or the lines; returns the way to stop. */
    subscribe: state.subscribe,
    walkedLine: recording.linePieces,
    plan: navigation.plan,
    profile: navigation.profile,

    /** Call once, with or without a screen. Resumes an open recording or navigation. */
    async open() {
      listen();
      restoring = restore();
      const isKnown = await restoring;
      // Until the trip is known, a task left running must not be stopped.
      const drive = driveReceiver(ports, state);
      if (isKnown || state.get().isForeground) await drive();
    },

    setForeground(isForeground: boolean) {
      if (isForeground) shown.dropStaleFix();
      state.change({isForeground});
    },

    goOnline: () => void navigation.retryHeights().catch(onError),

    /** Tells whether that level is now granted. */
    async askForLocation(level: 'whileInUse' | 'always') {
      await receiver.ask(level);
      const permission = await checkAccess();
      return permission === 'always' || permission === level;
    },

    async startRecording() {
      const {position, recording: open, guidance, isForeground} = state.get();
      if (open) return;
      if (!position.simulation && position.permission === 'denied') {
        throw new UserError('recording.position.off_message');
      }
      // Android starts no location service for an app in the background.
      if (!isForeground && !isGuarded(guidance)) {
        throw new UserError('watch.open_phone');
      }
      await recording.start(!!position.simulation);
    },
    pauseRecording: recording.pause,
    resumeRecording: recording.resume,

    /** Gives the saved track's id. One with no points is dropped. */
    async stopRecording() {
      const id = await recording.stop();
      // Stopping at the plan's end ends the day, and the receiver may rest.
      if (!isNavigating(state.get().guidance)) await navigation.stop();
      return id;
    },

    /** Replaces any navigation under way. */
    navigate: (targetId: string, isReversed = false) =>
      navigation.start({targetId, isReversed}),
    navigateToPlace: (place: NamedPlace) =>
      navigation.start({targetId: ports.newId(), place}),

    /** Along the open track, without its dead ends. The recording goes on. */
    async goBackToStart() {
      const targetId = state.get().recording?.trackId ?? '';
      const walked = (await recording.pointsOf(targetId)) ?? [];
      const backFromCount = walked.length;
      if (!backFromCount) throw new UserError('safety.back.nothing_walked');
      // While paused, the walker may be far from the track's end.
      const here = state.get().position.fix ?? walked[backFromCount - 1];
      if (distanceM(here, walked[0]) <= ARRIVAL_M) {
        throw new UserError('safety.back.at_start');
      }
      await navigation.start({targetId, backFromCount, isReversed: true});
    },
    /** While navigating to a point. Without a position, the line stays straight. */
    goByTrail: (isByTrail: boolean) =>
      navigation.chooseWay(
        (isByTrail && state.get().position.fix) || undefined,
      ),
    reverse: navigation.reverse,
    endNavigation: navigation.stop,

    simulateWalk: simulation.start,
    setStraying: simulation.setStraying,
  };
};

export type Trip = ReturnType<typeof createTrip>;
