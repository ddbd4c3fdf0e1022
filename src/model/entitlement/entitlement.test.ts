import fc from 'fast-check';

import {createLocalBilling, NO_STORE} from '@/model/entitlement/billing';
import {createEntitlement, TRIAL_MS} from '@/model/entitlement/entitlement';
import {createMemorySecureStore} from '@/model/entitlement/memorySecureStore';
import type {Access} from '@/model/entitlement/types';

const HOUR_MS = 3_600_000;
const INSTALL = Date.UTC(2027, 0, 1);

const aPhone = () => {
  const phone = {
    secureStore: createMemorySecureStore(),
    date: INSTALL,
    uptime: 0,
    access: {kind: 'unknown'} as Access,
    launch: () =>
      createEntitlement(
        phone.secureStore,
        {now: () => phone.date, uptime: () => phone.uptime},
        access => (phone.access = access),
      ),
    /** Starts the app with the date that far from the install. */
    launchAt: async (elapsedMs: number) => {
      phone.date = INSTALL + elapsedMs;
      await phone.launch().tick();
      return phone.access;
    },
  };
  return phone;
};

it('lasts exactly 72 hours, across launches', async () => {
  const {launchAt} = aPhone();
  expect(await launchAt(0)).toEqual({kind: 'trial', hoursLeft: 72});
  expect(await launchAt(TRIAL_MS - 1)).toEqual({kind: 'trial', hoursLeft: 1});
  expect(await launchAt(72 * HOUR_MS)).toEqual({kind: 'expired'});
});

it('never gives time back, however the date is set', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({min: -200, max: 100})), async set => {
      const {launchAt} = aPhone();
      let latest = 0;
      for (const hours of [0, ...set]) {
        latest = Math.max(latest, hours);
        expect(await launchAt(hours * HOUR_MS)).toEqual(
          latest < 72
            ? {kind: 'trial', hoursLeft: 72 - latest}
            : {kind: 'expired'},
        );
      }
    }),
  ));

it('locks while the date is over 30 days ahead, and forgets that date', async () => {
  const {launchAt} = aPhone();
  await launchAt(0);
  expect(await launchAt(366 * 24 * HOUR_MS)).toEqual({kind: 'expired'});
  expect(await launchAt(2 * HOUR_MS)).toEqual({kind: 'trial', hoursLeft: 70});
  await launchAt(30 * 24 * HOUR_MS);
  expect(await launchAt(3 * HOUR_MS)).toEqual({kind: 'expired'});
});

it('counts running time once, with the date right or set back', async () => {
  const phone = aPhone();
  const app = phone.launch();
  await app.tick();
  phone.date += 10 * HOUR_MS;
  phone.uptime += 10 * HOUR_MS;
  await app.tick();
  expect(phone.access).toEqual({kind: 'trial', hoursLeft: 62});
  phone.date -= 1000 * HOUR_MS;
  phone.uptime += 2 * HOUR_MS;
  await app.tick();
  expect(phone.access).toEqual({kind: 'trial', hoursLeft: 60});
});

it('ends without waiting for storage, so that a tap sees it', async () => {
  const phone = aPhone();
  const app = phone.launch();
  await app.tick();
  const saving = app.tick();
  phone.date += 73 * HOUR_MS;
  const ending = app.tick();
  expect(phone.access.kind).toBe('expired');
  await Promise.all([saving, ending]);
});

it('does not take a failed read for a first launch', async () => {
  const phone = aPhone();
  await phone.launchAt(0);
  phone.access = {kind: 'unknown'};
  phone.date += 73 * HOUR_MS;
  phone.secureStore.isFailing = true;
  const app = phone.launch();
  await expect(app.tick()).rejects.toThrow('locked');
  expect(phone.access.kind).toBe('unknown');
  phone.secureStore.isFailing = false;
  await app.tick();
  expect(phone.access.kind).toBe('expired');
});

it('stays unlocked for good', async () => {
  const phone = aPhone();
  await phone.launch().unlock('receipt');
  expect(await phone.launchAt(9000 * HOUR_MS)).toEqual({kind: 'unlocked'});
});

it("takes a backup's first launch only if it is earlier", async () => {
  const phone = aPhone();
  await phone.launch().recallFirstLaunch(INSTALL + 50 * HOUR_MS);
  expect(await phone.launchAt(0)).toEqual({kind: 'trial', hoursLeft: 72});
  await phone.launch().recallFirstLaunch(INSTALL - 70 * HOUR_MS);
  expect(await phone.launchAt(0)).toEqual({kind: 'trial', hoursLeft: 2});
});

it('restores only what was bought, and nothing without a store', async () => {
  const local = createLocalBilling();
  expect((await local.restore()).unlocked).toBe(false);
  expect(await local.purchase()).toEqual(await local.restore());
  expect((await local.restore()).unlocked).toBe(true);
  expect((await NO_STORE.purchase()).unlocked).toBe(false);
  expect((await NO_STORE.restore()).unlocked).toBe(false);
});
