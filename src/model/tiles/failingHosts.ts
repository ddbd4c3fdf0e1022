import {hostOf} from '@/model/tiles/address';
import type {TileSet} from '@/model/tiles/types';

const FAILING_MS = 2_000;
const REST_MS = 500;

/**
 * A height that cannot be had is sought in dozens of coarser tiles, so a dead
 * link would get thousands of requests. A host that has only failed for a
 * while is therefore not asked again for a moment after each failure.
 */
export const createFailingHosts = () => {
  const failures = new Map<string, {first: number; last: number}>();
  return {
    note({tileUrlTemplate}: TileSet, hasAnswered: boolean) {
      const host = hostOf(tileUrlTemplate);
      if (hasAnswered) return void failures.delete(host);
      const last = Date.now();
      failures.set(host, {first: failures.get(host)?.first ?? last, last});
    },
    isResting({tileUrlTemplate}: TileSet) {
      const run = failures.get(hostOf(tileUrlTemplate));
      return (
        !!run &&
        run.last - run.first >= FAILING_MS &&
        Math.abs(Date.now() - run.last) < REST_MS
      );
    },
  };
};
