import PQueue from 'p-queue';

import type {Access, SecureStore} from '@/model/entitlement/types';

const HOUR_MS = 3_600_000;
export const TRIAL_MS = 72 * HOUR_MS;
/** A date further ahead may be a mistake, so it locks but is not remembered. */
const LONGEST_BELIEVED_LEAP_MS = 30 * 24 * HOUR_MS;

type Entitlement = {
  firstLaunchAt: number;
  /** The trial's own "now", which never runs backward. */
  latestSeenAt: number;
  receipt?: string;
};

export type Clock = {
  /** The device's date, which its owner can set. */
  now(): number;
  /** Milliseconds from any fixed start, which nobody can set. */
  uptime(): number;
};

const isFarAhead = (held: Entitlement, now: number) =>
  now - held.latestSeenAt > LONGEST_BELIEVED_LEAP_MS;

const accessOf = (held: Entitlement, now: number): Access => {
  if (held.receipt !== undefined) return {kind: 'unlocked'};
  if (isFarAhead(held, now)) return {kind: 'expired'};
  const leftMs = held.firstLaunchAt + TRIAL_MS - held.latestSeenAt;
  return leftMs > 0
    ? {kind: 'trial', hoursLeft: Math.ceil(leftMs / HOUR_MS)}
    : {kind: 'expired'};
};

/** Keeps the trial clock and the unlock in secure storage. */
export const createEntitlement = (
  secureStore: SecureStore,
  clock: Clock,
  onAccess: (access: Access) => void,
) => {
  const turns = new PQueue({concurrency: 1});
  let held: Entitlement | undefined;
  let seenUptime = clock.uptime();

  const readTime = async (key: keyof Entitlement) => {
    const time = Number(await secureStore.get(key));
    return Number.isFinite(time) ? time : undefined;
  };

  const load = async (): Promise<Entitlement> => {
    const stored = await readTime('firstLaunchAt');
    const firstLaunchAt = stored ?? clock.now();
    const latestSeenAt = (await readTime('latestSeenAt')) ?? firstLaunchAt;
    const receipt = await secureStore.get('receipt');
    if (stored === undefined) {
      await secureStore.set('firstLaunchAt', String(firstLaunchAt));
    }
    return {firstLaunchAt, latestSeenAt, receipt};
  };

  /** Once storage has been read, a change takes effect at once, and is then saved. */
  const change = async (
    edit: (current: Entitlement) => Partial<Entitlement>,
  ) => {
    if (!held) await turns.add(async () => (held ??= await load()));
    const changes = edit(held!);
    held = {...held!, ...changes};
    onAccess(accessOf(held, clock.now()));
    await turns.add(async () => {
      for (const [key, value] of Object.entries(changes)) {
        await secureStore.set(key, String(value));
      }
    });
  };

  return {
    /** Moves the trial on. With the date set back, running time still counts. */
    tick: () =>
      change(current => {
        const ranMs = Math.floor(clock.uptime() - seenUptime);
        seenUptime += ranMs;
        const now = clock.now();
        return accessOf(current, now).kind === 'trial'
          ? {latestSeenAt: Math.max(now, current.latestSeenAt + ranMs)}
          : {};
      }),
    unlock: (receipt: string) => change(() => ({receipt})),
    firstLaunchAt: () => held?.firstLaunchAt,
    /** For a restored backup: the earlier first launch stands. */
    recallFirstLaunch: (time: number) =>
      change(current => ({
        firstLaunchAt: Math.min(time, current.firstLaunchAt),
      })),
  };
};
