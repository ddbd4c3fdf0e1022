import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {PurchaseButtons} from '@/components/account/PurchaseButtons';
import {createLocalBilling, NO_STORE} from '@/model/entitlement/billing';
import {TRIAL_MS} from '@/model/entitlement/entitlement';
import type {Billing} from '@/model/entitlement/types';
import {saveState} from '@/persistence/savedState';
import {entitlement, gate, startEntitlement} from '@/runtime/entitlement';
import {secureStore} from '@/services/secureStore/secureStore';
import {store} from '@/store';
import {selectIsLocked} from '@/store/entitlementSlice';
import {i18n} from '@/translations/i18n';

const {keychain} = require('expo-secure-store');

const opens = () => {
  const action = jest.fn();
  gate('view3d', action);
  return action.mock.calls.length === 1;
};

const showWith = (billing: Billing) => {
  startEntitlement(billing);
  render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <PurchaseButtons />
      </I18nextProvider>
    </Provider>,
  );
};

const buy = async () => {
  const button = await screen.findByLabelText('Unlock (test purchase)');
  await act(async () => fireEvent.press(button));
};

beforeAll(() => jest.useFakeTimers());

// These run in order, on one install whose trial is over.
test('nothing is locked until the keychain is read, which a locked phone allows', async () => {
  await secureStore.set('firstLaunchAt', String(Date.now() - TRIAL_MS));
  keychain.isPhoneLocked = true;
  startEntitlement(NO_STORE);
  expect(opens()).toBe(true);
  await entitlement.tick();
  expect(opens()).toBe(false);
  expect(store.getState().entitlement.offer).toBe('view3d');
});

test("a restart keeps a trip's map while it resumes, but not if it never does", () => {
  saveState('entitlement', {tripKeepsMap: true});
  startEntitlement(NO_STORE);
  expect(selectIsLocked(store.getState(), 'terrain')).toBe(false);
  expect(opens()).toBe(false);
  jest.advanceTimersByTime(60_000);
  expect(selectIsLocked(store.getState(), 'terrain')).toBe(true);
});

test('a build with no store says so, and offers nothing', async () => {
  showWith(NO_STORE);
  await screen.findByText('The store is unavailable in this build.');
  expect(screen.queryByRole('button')).toBeNull();
  expect(opens()).toBe(false);
});

test.each([
  ['cancelled', /was cancelled/],
  ['failed', /could not complete/],
  ['offline', /cannot be reached/],
] as const)('a purchase that ends %s changes nothing', async (reason, text) => {
  showWith(createLocalBilling({unlocked: false, reason}));
  await buy();
  await screen.findByText(text);
  expect([opens(), await secureStore.get('receipt')]).toEqual([
    false,
    undefined,
  ]);
});

test('a store adapter that throws is a failure', async () => {
  showWith({
    ...createLocalBilling(),
    purchase: () => Promise.reject(new Error()),
  });
  await buy();
  await screen.findByText(/could not complete/);
  expect(opens()).toBe(false);
});

test('a purchase unlocks, and its receipt is kept', async () => {
  showWith(createLocalBilling({unlocked: true, receipt: 'paid'}));
  await buy();
  await waitFor(() =>
    expect(store.getState().status.notice).toMatch('unlocked'),
  );
  expect([opens(), await secureStore.get('receipt')]).toEqual([true, 'paid']);
});
