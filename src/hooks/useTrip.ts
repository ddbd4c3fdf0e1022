import {useState, useSyncExternalStore} from 'react';

import {useAppDispatch} from '@/hooks/useStore';
import {showError} from '@/runtime/notices';
import {trip} from '@/runtime/trip';
import {changeMap} from '@/store/mapSlice';

const reported =
  <Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) =>
  (...args: Args) =>
    void action(...args).catch(showError);

const TRIP_BUTTONS = {
  pauseRecording: reported(trip.pauseRecording),
  resumeRecording: reported(trip.resumeRecording),
  reverse: reported(trip.reverse),
  endNavigation: reported(trip.endNavigation),
  askForLocation: reported(trip.askForLocation),
  setStraying: trip.setStraying,
};

/** The trip's actions that need no answer. A failure becomes a notice. */
export const useTripActions = () => TRIP_BUTTONS;

/** Nothing is drawn for a phone in a pocket. */
const subscribeInFront = (onChange: () => void) =>
  trip.subscribe(() => trip.state().isForeground && onChange());

export const usePlan = () => useSyncExternalStore(subscribeInFront, trip.plan);

export const usePlanProfile = () =>
  useSyncExternalStore(subscribeInFront, trip.profile);

export const useWalkedLine = () =>
  useSyncExternalStore(subscribeInFront, trip.walkedLine);

export const useBackToStart = (onStarted: () => void) => {
  const dispatch = useAppDispatch();
  const [isBusy, setBusy] = useState(false);
  const goBack = reported(async () => {
    setBusy(true);
    await trip.goBackToStart().finally(() => setBusy(false));
    dispatch(changeMap({isFollowing: true}));
    onStarted();
  });
  return {goBack, isBusy};
};

export const useWayToPoint = () => {
  const [isBusy, setBusy] = useState(false);
  const choose = reported(async (isByTrail: boolean) => {
    setBusy(true);
    await trip.goByTrail(isByTrail).finally(() => setBusy(false));
  });
  return {choose, isBusy};
};
