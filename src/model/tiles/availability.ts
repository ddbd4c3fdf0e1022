import {createNanoEvents} from 'nanoevents';

import type {TileId} from '@/model/geo/types';
import {tileOfKey} from '@/model/tiles/address';
import type {Answer, TileServices} from '@/model/tiles/tileServices';
import type {TileStore} from '@/model/tiles/TileStore';
import type {TileSet} from '@/model/tiles/types';

const SUSPICIOUS_RUN = 4;
const CHECK_INTERVAL_MS = 5 * 60_000;

/** Which sets have stopped serving. It outlives the app's run. */
export type UnavailableSets = {
  has(setId: string): boolean;
  mark(setId: string, isUnavailable: boolean): void;
};

type Watch = {absentRun: number; trustedAt: number; lastServed?: TileId};

/**
 * Most sets are sparse, so a 404 says nothing by itself. A set is unavailable
 * only when the tiles known to exist have gone too.
 */
export const createAvailability = (
  services: TileServices,
  store: TileStore,
  unavailable: UnavailableSets,
) => {
  const events = createNanoEvents<{recovered(setId: string): void}>();
  const watches = new Map<string, Watch>();
  const watchOf = ({id}: TileSet) => {
    const watch = watches.get(id) ?? {absentRun: 0, trustedAt: 0};
    watches.set(id, watch);
    return watch;
  };

  const noteServed = async (set: TileSet, lastServed: TileId) => {
    Object.assign(watchOf(set), {absentRun: 0, lastServed});
    watchOf(set).trustedAt = Date.now();
    if (!unavailable.has(set.id)) return;
    await store.forgetAbsences(set.id);
    unavailable.mark(set.id, false);
    events.emit('recovered', set.id);
  };

  /** Asks for the known tiles now, and says whether the set is unavailable. */
  const check = async (set: TileSet) => {
    const watch = watchOf(set);
    watch.trustedAt = Date.now();
    const stored = (await store.served(set.id)).map(tileOfKey);
    const known = [watch.lastServed, set.probe, ...stored].filter(t => !!t);
    for (const tile of known) {
      const request = {isUrgent: false, isUncached: true};
      const {status} = await services.ask(set, tile, request);
      if (status === 'found') await noteServed(set, tile);
      if (status !== 'absent') return unavailable.has(set.id);
    }
    if (known.length > 0) unavailable.mark(set.id, true);
    return unavailable.has(set.id);
  };

  return {
    /** A set serves again, and the 404s of its outage have been forgotten. */
    onRecovery: (listener: (setId: string) => void) =>
      events.on('recovered', listener),
    /** Asks only for a set that is marked, in case it is back. */
    recheck: async (set: TileSet) => unavailable.has(set.id) && check(set),
    /** Asks only when the set's last answer was no tile. */
    confirm: async (set: TileSet) =>
      watchOf(set).absentRun > 0 ? check(set) : unavailable.has(set.id),
    note: async (set: TileSet, tile: TileId, {status}: Answer) => {
      if (status === 'unreachable') return;
      if (status !== 'absent') return noteServed(set, tile);
      const watch = watchOf(set);
      const isDue = Date.now() - watch.trustedAt > CHECK_INTERVAL_MS;
      if (++watch.absentRun >= SUSPICIOUS_RUN && isDue) await check(set);
    },
  };
};
