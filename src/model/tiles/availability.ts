import PQueue from 'p-queue';

import {createBatcher} from '@/model/async/batcher';
import {hostOf, storeKey, tileOfKey} from '@/model/tiles/address';
import {hostProbes, probeOf} from '@/model/tiles/probes';
import type {TileServices} from '@/model/tiles/tileServices';
import type {TileStore} from '@/model/tiles/TileStore';
import type {TileNeed, TileSet} from '@/model/tiles/types';

const HOST_PROBES_TRIED = 4;
/** How long a verdict stands for a 404 that is shown as sea, and for any other. */
const LATELY_MS = 5_000;
const SUSPICION_MS = 60_000;

/** Which sets have stopped serving. It outlives the app's run. */
export type UnavailableSets = {
  has(setId: string): boolean;
  mark(setId: string, isUnavailable: boolean): void;
};

export type Verdict = 'serving' | 'gone' | 'unreachable';

/** A tile known to exist. With its `etag`, asking again costs no body. */
type Witness = TileNeed & {etag?: string | null};

/** Takes whether the caller is in a hurry. */
type Hearing = (isUrgent: boolean) => Promise<Verdict>;

type Watch = {
  lastServed?: Witness;
  /** The keys of a few tiles that earlier runs stored. */
  stored?: Promise<string[]>;
  last?: {verdict: Verdict; at: number};
};

/**
 * Most sets are sparse, so a 404 says nothing by itself. A set has gone only
 * when tiles known to exist have gone too: its own, or else its host's.
 */
export const createAvailability = (
  services: TileServices,
  store: TileStore,
  unavailable: UnavailableSets,
) => {
  const watches = new Map<string, Watch>();
  const lastOfHost = new Map<string, Witness>();
  const hearings = new Map<string, Hearing>();

  const watchOf = ({id}: TileSet) => {
    const watch = watches.get(id) ?? {};
    watches.set(id, watch);
    return watch;
  };

  const noteServed = (witness: Witness) => {
    const {set} = witness;
    const last = {verdict: 'serving', at: Date.now()} as const;
    Object.assign(watchOf(set), {lastServed: witness, last});
    lastOfHost.set(hostOf(set.tileUrlTemplate), witness);
    if (unavailable.has(set.id)) unavailable.mark(set.id, false);
  };

  const hear = async (
    witnesses: Witness[],
    isUrgent: boolean,
  ): Promise<Verdict> => {
    const asked = new Set<string>();
    for (const {set, tile, etag} of witnesses) {
      if (asked.has(storeKey(set, tile))) continue;
      asked.add(storeKey(set, tile));
      const request = {isUrgent, isUncached: true, etag};
      const answer = await services.ask(set, tile, request);
      if (answer.status === 'unreachable') return 'unreachable';
      if (answer.status === 'absent') continue;
      noteServed({set, tile, etag: answer.freshness.etag ?? etag});
      return 'serving';
    }
    return asked.size > 0 ? 'gone' : 'serving';
  };

  const ownWitnesses = async (set: TileSet) => {
    const watch = watchOf(set);
    watch.stored ??= store.served(set.id).catch(() => []);
    const known = [probeOf(set), ...(await watch.stored).map(tileOfKey)];
    return [watch.lastServed, ...known.map(tile => tile && {set, tile})].filter(
      witness => !!witness,
    );
  };

  const hostWitnesses = async (set: TileSet) =>
    [
      lastOfHost.get(hostOf(set.tileUrlTemplate)),
      ...hostProbes(set).slice(0, HOST_PROBES_TRIED),
    ].filter(witness => !!witness);

  /** Callers share a hearing, but only one that starts after they ask. */
  const hearingOf = (key: string, witnesses: () => Promise<Witness[]>) => {
    const hearing =
      hearings.get(key) ??
      createBatcher(new PQueue({concurrency: 1}), async (hurries: boolean[]) =>
        hear(await witnesses(), hurries.includes(true)),
      );
    hearings.set(key, hearing);
    return hearing;
  };

  const check = async (set: TileSet, isUrgent = false) => {
    const hasOwn = (await ownWitnesses(set)).length > 0;
    const verdict = await (
      hasOwn
        ? hearingOf(set.id, () => ownWitnesses(set))
        : hearingOf(hostOf(set.tileUrlTemplate), () => hostWitnesses(set))
    )(isUrgent);
    watchOf(set).last = {verdict, at: Date.now()};
    if (verdict === 'gone' && hasOwn && !unavailable.has(set.id)) {
      unavailable.mark(set.id, true);
    }
    return verdict;
  };

  const verdictWithin = (set: TileSet, ageMs: number) => {
    const {last} = watchOf(set);
    const isRecent = last && Math.abs(Date.now() - last.at) < ageMs;
    return isRecent && last.verdict !== 'unreachable'
      ? last.verdict
      : undefined;
  };

  return {
    noteServed,
    check,
    checkLately: async (set: TileSet, isUrgent?: boolean) =>
      verdictWithin(set, LATELY_MS) ?? check(set, isUrgent),
    /** After a 404: marks the set if it has gone. */
    suspect: async (set: TileSet) => {
      const own = await ownWitnesses(set);
      if (own.length > 0 && !verdictWithin(set, SUSPICION_MS)) await check(set);
    },
  };
};

export type Availability = ReturnType<typeof createAvailability>;
