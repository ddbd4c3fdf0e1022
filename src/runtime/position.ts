import {getInitialURL} from 'expo-linking';

import PQueue from 'p-queue';

import {declinationDeg} from '@/model/geo/declination';
import {distanceM, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {doubtMs} from '@/model/recording/fixGate';
import type {Fix} from '@/model/recording/types';
import {linkedCamera} from '@/runtime/firstView';
import {guidance} from '@/runtime/guidance';
import {showError} from '@/runtime/notices';
import {recording} from '@/runtime/recording';
import {
  isNavigating,
  judgeSignal,
  needsFixes,
  resetSignal,
  warnOfNoPosition,
} from '@/runtime/signal';
import {location} from '@/services/location/location';
import type {LocationUse} from '@/services/location/types';
import {store, watchState, type AppState} from '@/store';
import {changeMap} from '@/store/mapSlice';
import {changePosition} from '@/store/positionSlice';
import {i18n} from '@/translations/i18n';

/** A compass trembles, and each new heading redraws the map. */
const HEADING_STEP_DEG = 3;
const DECLINATION_REACH_M = 50_000;

/** A fix older than the one shown by more than this means that the clock was set back. */
const LATE_BATCH_MS = 30_000;

/** An older fix would pass for the walker's place while the receiver starts up. */
const STALE_FIX_MS = 60_000;

const receiverCalls = new PQueue({concurrency: 1});
let declination: {at: LatLon; degrees: number} | undefined;
let doubt: ReturnType<typeof setTimeout> | undefined;

const showFix = (fix: Fix, isSimulated: boolean) => {
  const {fix: shown, simulation} = store.getState().position;
  const lateMs = (shown?.time ?? 0) - fix.time;
  if (isSimulated !== !!simulation) return;
  if (lateMs > 0 && lateMs < LATE_BATCH_MS) return;
  store.dispatch(changePosition({fix}));
};

/** Neither a full disk nor a fault in guidance stops the other. */
export const deliverFixes = async (fixes: Fix[], areSimulated: boolean) => {
  if (fixes.length === 0) return;
  // First, since Android wakes an overdue "no signal" timer with these fixes.
  if (!areSimulated) judgeSignal(fixes);
  await Promise.all([
    recording.addFixes(fixes, areSimulated).catch(showError),
    guidance.addFixes(fixes, areSimulated).catch(showError),
  ]);
  const fix = fixes.reduce((a, b) => (b.time >= a.time ? b : a));
  clearTimeout(doubt);
  const waitMs = doubtMs(store.getState().position.fix, fix);
  if (waitMs === 0) showFix(fix, areSimulated);
  else doubt = setTimeout(() => showFix(fix, areSimulated), waitMs);
};

/** During a trip the last fix stays, under a banner that says there is no signal. */
const dropStaleFix = () => {
  const state = store.getState();
  const {fix, simulation} = state.position;
  const isStale = fix && !simulation && Date.now() - fix.time > STALE_FIX_MS;
  if (isStale && !needsFixes(state))
    store.dispatch(changePosition({fix: null}));
};

const showHeading = (magneticDeg: number) => {
  const {fix, headingDeg: shownDeg} = store.getState().position;
  if (!fix) return;
  if (!declination || distanceM(declination.at, fix) > DECLINATION_REACH_M) {
    declination = {at: fix, degrees: declinationDeg(fix)};
  }
  const headingDeg = (magneticDeg + declination.degrees + 720) % 360;
  const turnDeg = shownDeg === null ? 180 : wrapDegrees(headingDeg - shownDeg);
  if (Math.abs(turnDeg) >= HEADING_STEP_DEG) {
    store.dispatch(changePosition({headingDeg}));
  }
};

const checkAccess = async () => {
  const access = await location.readAccess();
  const isDenied = access.permission === 'denied';
  const hasFix = !isDenied || store.getState().position.simulation;
  store.dispatch(changePosition(hasFix ? access : {...access, fix: null}));
  if (isDenied) warnOfNoPosition();
  return access.permission;
};

const wantedUse = (state: AppState): LocationUse => {
  const {permission, simulation} = state.position;
  const {isForeground} = state.status;
  if (simulation || permission === 'unknown') return {kind: 'off'};
  // A paused recording holds on, as Android cannot start again from a pocket.
  if (state.recording.current || isNavigating(state)) {
    const doing = state.recording.current?.state ?? 'navigating';
    return {
      kind: 'trip',
      title: i18n.t(`recording.notification.${doing}`),
      body: i18n.t('recording.notification.body'),
      isForeground,
    };
  }
  return {kind: isForeground ? 'map' : 'off'};
};

const driveReceiver = () =>
  receiverCalls
    .add(async () => {
      const state = store.getState();
      const use = wantedUse(state);
      if (state.position.permission !== 'denied') await location.use(use);
      // A trip's task stays, so that fixes come again once location is back on.
      else if (use.kind !== 'trip') await location.use({kind: 'off'});
    })
    .catch(showError);

/** Changes whenever the receiver is wanted for something new. */
const demandOf = (state: AppState) =>
  [
    state.position.permission,
    !!state.position.simulation,
    state.status.isForeground,
    state.recording.current?.state,
    isNavigating(state) && state.guidance.current?.targetId,
    state.guidance.current?.isReversed,
  ].join();

/** A walker who reopens the app is no longer where the map was left. */
const followResumedTrip = async () => {
  if (needsFixes(store.getState()) && !linkedCamera(await getInitialURL())) {
    store.dispatch(changeMap({isFollowing: true}));
  }
};

/** Called once at start-up, with or without a screen; resumes an open recording or navigation. */
export const startPosition = (): void => {
  const recheck = () => void checkAccess().catch(showError);
  location.listen({
    onFixes: fixes => {
      // Android's quick settings switch location on with the app still in front.
      if (store.getState().position.permission === 'denied') recheck();
      return deliverFixes(fixes, false);
    },
    onTrouble: recheck,
    onHeading: showHeading,
  });
  watchState(needsFixes, resetSignal);
  watchState(state => state.position.signal === 'lost', recheck);
  watchState(
    state => state.status.isForeground,
    isForeground => {
      if (isForeground) dropStaleFix();
      recheck();
    },
  );

  // Until these are known, a task left running must not be stopped.
  const steps = [checkAccess(), recording.restore(), guidance.restore()];
  void Promise.allSettled(steps).then(results => {
    const failure = results.find(result => result.status === 'rejected');
    watchState(demandOf, driveReceiver);
    if (failure) showError(failure.reason);
    if (!failure || store.getState().status.isForeground) void driveReceiver();
    followResumedTrip().catch(showError);
  });
};

/** Tells whether that level is now granted. */
export const askForLocation = async (level: 'whileInUse' | 'always') => {
  await location.ask(level);
  const permission = await checkAccess();
  return permission === 'always' || permission === level;
};

/** Without it Android hides the notification that shows a trip is under way. */
export const askToNotify = () => location.askToNotify();

export const openLocationSettings = () =>
  location.openSettings().catch(showError);
