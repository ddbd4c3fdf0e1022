import PQueue from 'p-queue';

import {createBatcher} from '@/model/async/batcher';
import {hostOf, storeKey, tileOfKey} from '@/model/tiles/address';
import {hostProbes, probeOf} from '@/model/tiles/probes';
import type {TileServices} from '@/model/tiles/tileServices';
import type {TileStore} from '@/model/tiles/TileStore';
import type {TileNeed, TileSet} from '@/model/tiles/types';

const HOST_PROBES_TRIED = 4;
/** How long a status stands for a 404 that is shown as sea, and for any other. */
const SEA_STATUS_LIFE_MS = 5_000;
const STATUS_LIFE_MS = 60_000;

/** Which sets have stopped serving. It outlives the app's run. */
export type UnavailableSets = {
  has(setId: string): boolean;
  mark(setId: string, isUnavailable: boolean): void;
};

export type ServiceStatus = 'serving' | 'gone' | 'unreachable';

/** A tile known to exist. With its `etag`, asking again costs no body. */
type Probe = TileNeed & {etag?: string | null};

/** Takes whether the tile is wanted on screen. */
type HealthCheck = (isUrgent: boolean) => Promise<ServiceStatus>;

type Health = {
  lastServed?: Probe;
  /** The keys of a few tiles that earlier runs stored. */
  stored?: Promise<string[]>;
  /** When it first served, if no tile of it was known before that. */
  firstServedAt?: number;
  checksUnderWay: number;
  last?: {status: ServiceStatus; at: number};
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
  const healthBySet = new Map<string, Health>();
  const lastOfHost = new Map<string, Probe>();
  const healthChecks = new Map<string, HealthCheck>();

  const healthOf = ({id}: TileSet) => {
    const health = healthBySet.get(id) ?? {checksUnderWay: 0};
    healthBySet.set(id, health);
    return health;
  };

  const noteServed = (probe: Probe) => {
    const {set} = probe;
    const last = {status: 'serving', at: Date.now()} as const;
    const health = Object.assign(healthOf(set), {lastServed: probe, last});
    health.firstServedAt ??= last.at;
    lastOfHost.set(hostOf(set.tileUrlTemplate), probe);
    if (unavailable.has(set.id)) unavailable.mark(set.id, false);
  };

  const sendProbes = async (
    probes: Probe[],
    isUrgent: boolean,
  ): Promise<ServiceStatus> => {
    const asked = new Set<string>();
    for (const {set, tile, etag} of probes) {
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

  /** The set's published probe, and tiles that it served in earlier runs. */
  const knownTiles = async (set: TileSet) => {
    const health = healthOf(set);
    health.stored ??= store.served(set.id).catch(() => []);
    return [probeOf(set), ...(await health.stored).map(tileOfKey)].filter(
      tile => !!tile,
    );
  };

  const ownProbes = async (set: TileSet) => {
    const known = await knownTiles(set);
    return [
      healthOf(set).lastServed,
      ...known.map(tile => ({set, tile})),
    ].filter(probe => !!probe);
  };

  const probesOfHost = async (set: TileSet) =>
    [
      lastOfHost.get(hostOf(set.tileUrlTemplate)),
      ...hostProbes(set).slice(0, HOST_PROBES_TRIED),
    ].filter(probe => !!probe);

  /** Callers share a check, but only one that starts after they ask. */
  const sharedCheck = (key: string, probes: () => Promise<Probe[]>) => {
    const healthCheck =
      healthChecks.get(key) ??
      createBatcher(
        new PQueue({concurrency: 1}),
        async (urgencies: boolean[]) =>
          sendProbes(await probes(), urgencies.includes(true)),
      );
    healthChecks.set(key, healthCheck);
    return healthCheck;
  };

  const check = async (set: TileSet, isUrgent = false) => {
    const health = healthOf(set);
    health.checksUnderWay++;
    const hasOwn = (await ownProbes(set)).length > 0;
    const status = await (
      hasOwn
        ? sharedCheck(set.id, () => ownProbes(set))
        : sharedCheck(hostOf(set.tileUrlTemplate), () => probesOfHost(set))
    )(isUrgent);
    health.checksUnderWay--;
    health.last = {status, at: Date.now()};
    if (status === 'gone' && hasOwn && !unavailable.has(set.id)) {
      unavailable.mark(set.id, true);
    }
    return status;
  };

  const statusWithin = (set: TileSet, ageMs: number) => {
    const {last} = healthOf(set);
    const isRecent = last && Math.abs(Date.now() - last.at) < ageMs;
    return isRecent && last.status !== 'unreachable' ? last.status : undefined;
  };

  return {
    noteServed,
    check,
    recentStatus: async (set: TileSet, isUrgent?: boolean) =>
      statusWithin(set, SEA_STATUS_LIFE_MS) ?? check(set, isUrgent),
    /**
     * Since when an outage of the set could be told from a gap in it; undefined
     * while none of its own tiles is known to exist.
     */
    probedSince: async (set: TileSet) =>
      (await knownTiles(set)).length > 0 ? 0 : healthOf(set).firstServedAt,
    /** After a 404: marks the set if it has gone. */
    checkAfter404: async (set: TileSet) => {
      const own = await ownProbes(set);
      const isKnown =
        healthOf(set).checksUnderWay > 0 || statusWithin(set, STATUS_LIFE_MS);
      if (own.length > 0 && !isKnown) await check(set);
    },
  };
};

export type Availability = ReturnType<typeof createAvailability>;
