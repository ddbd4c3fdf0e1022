import {NO_STORE} from '@/model/entitlement/billing';
import {createEntitlement} from '@/model/entitlement/entitlement';
import type {LockedFeature} from '@/model/entitlement/features';
import type {Billing, BillingResult} from '@/model/entitlement/types';
import {loadState, saveState} from '@/persistence/savedState';
import {secureStore} from '@/services/secureStore/secureStore';
import {store, watchState} from '@/store';
import {
  changeEntitlement,
  selectIsLocked,
  selectIsOnTrip,
} from '@/store/entitlementSlice';

const TICK_MS = 60_000;

let billing: Billing = NO_STORE;
/** What the open Unlock sheet is holding up. */
let heldAction: (() => void) | undefined;

export const entitlement = createEntitlement(
  secureStore,
  {now: () => Date.now(), uptime: () => performance.now()},
  access => store.dispatch(changeEntitlement({access})),
);

// A keychain that cannot be read locks nothing, and the next tick tries again.
const tick = () => void entitlement.tick().catch(() => {});

/** Saved, so that the map is still kept after a restart in mid-trip. */
const keepMap = (tripKeepsMap: boolean) => {
  saveState('entitlement', {tripKeepsMap});
  store.dispatch(changeEntitlement({tripKeepsMap}));
};

export const startEntitlement = (chosenBilling: Billing) => {
  billing = chosenBilling;
  store.dispatch(
    changeEntitlement(loadState('entitlement', {tripKeepsMap: false})),
  );
  watchState(
    state => selectIsOnTrip(state) && state.entitlement.access.kind,
    during => {
      if (during === 'trial') keepMap(true);
      if (during === false) keepMap(false);
    },
  );
  watchState(
    state => state.entitlement.offer,
    offer => {
      if (!offer) heldAction = undefined;
    },
  );
  watchState(state => state.status.isForeground, tick);
  setInterval(tick, TICK_MS);
  // A trip takes a moment to resume after a restart, and may not resume at all.
  setTimeout(() => selectIsOnTrip(store.getState()) || keepMap(false), TICK_MS);
  tick();
};

/** Runs `action` now, or once the unlock that it offers has been bought. */
export const gate = (feature: LockedFeature, action: () => void) => {
  tick();
  if (selectIsLocked(store.getState(), feature)) {
    heldAction = action;
    store.dispatch(changeEntitlement({offer: feature}));
  } else {
    action();
  }
};

export const getProduct = () => billing.getProduct();

/** Only an unlock changes anything. */
export const askStore = async (request: 'purchase' | 'restore') => {
  const result = await billing[request]().catch((): BillingResult => ({
    unlocked: false,
    reason: 'failed',
  }));
  if (result.unlocked) {
    await entitlement.unlock(result.receipt);
    const action = heldAction;
    store.dispatch(changeEntitlement({offer: null}));
    action?.();
  }
  return result;
};
