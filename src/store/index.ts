import {combineSlices, configureStore} from '@reduxjs/toolkit';

import {loadState, saveState} from '@/persistence/savedState';
import {backupSlice} from '@/store/backupSlice';
import {downloadsSlice} from '@/store/downloadsSlice';
import {entitlementSlice} from '@/store/entitlementSlice';
import {layersSlice} from '@/store/layersSlice';
import {mapSlice} from '@/store/mapSlice';
import {settingsSlice} from '@/store/settingsSlice';
import {statusSlice} from '@/store/statusSlice';
import {terrainSlice} from '@/store/terrainSlice';
import {guidanceSlice, positionSlice, recordingSlice} from '@/store/tripSlices';
import {warningsSlice} from '@/store/warningsSlice';

const SAVED_SLICES = [
  layersSlice,
  mapSlice,
  settingsSlice,
  terrainSlice,
  warningsSlice,
];

const reducer = combineSlices(
  backupSlice,
  downloadsSlice,
  entitlementSlice,
  guidanceSlice,
  layersSlice,
  mapSlice,
  positionSlice,
  recordingSlice,
  settingsSlice,
  statusSlice,
  terrainSlice,
  warningsSlice,
);

export type AppState = ReturnType<typeof reducer>;

export const createStore = (preloadedState?: Partial<AppState>) =>
  configureStore({reducer, preloadedState});

export const store = createStore(
  Object.fromEntries(
    SAVED_SLICES.map(slice => [
      slice.name,
      loadState(slice.name, slice.getInitialState()),
    ]),
  ),
);

export type AppDispatch = typeof store.dispatch;

/** Calls `listener` each time the selected value changes. */
export const watchState = <Value>(
  select: (state: AppState) => Value,
  listener: (value: Value) => void,
) => {
  let seen = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === seen) return;
    seen = value;
    listener(value);
  });
};

for (const {name} of SAVED_SLICES) {
  watchState(
    state => state[name],
    saved => saveState(name, saved),
  );
}
