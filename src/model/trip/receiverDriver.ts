import PQueue from 'p-queue';

import {isGuarded, type SharedState, type TripState} from '@/model/trip/state';
import type {ReceiverUse, TripPorts} from '@/model/trip/types';

const wantedUse = (state: TripState): ReceiverUse => {
  const {position, recording, guidance, isForeground} = state;
  if (position.simulation || position.permission === 'unknown') {
    return {kind: 'off'};
  }
  // A paused recording holds on, as Android cannot start again from a pocket.
  if (recording || isGuarded(guidance)) {
    const doing = recording?.state ?? 'navigating';
    return {kind: 'trip', doing, isForeground};
  }
  return {kind: isForeground ? 'map' : 'off'};
};

/** Changes whenever the receiver is wanted for something new. */
const demandOf = ({position, recording, guidance, isForeground}: TripState) =>
  [
    position.permission,
    !!position.simulation,
    isForeground,
    recording?.state,
    isGuarded(guidance) && guidance?.targetId,
    guidance?.isReversed,
  ].join();

/** From now on, keeps the receiver doing what the state asks. Returns a way to ask at once. */
export const driveReceiver = (
  {receiver, onError}: TripPorts,
  state: SharedState,
) => {
  const calls = new PQueue({concurrency: 1});
  const drive = () =>
    calls
      .add(async () => {
        const use = wantedUse(state.get());
        const isDenied = state.get().position.permission === 'denied';
        if (!isDenied) await receiver.use(use);
        // A trip's task stays, so that fixes come again once location is back on.
        else if (use.kind !== 'trip') await receiver.use({kind: 'off'});
      })
      .catch(onError);
  state.watch(demandOf, drive);
  return drive;
};
