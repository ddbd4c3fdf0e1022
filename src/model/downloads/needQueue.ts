import PQueue from 'p-queue';
import QuickLRU from 'quick-lru';

import {throwIfCancelled} from '@/model/async/cancellation';
import {createPacer} from '@/model/async/pacer';
import {visitLandmarks} from '@/model/downloads/plan';
import type {TileId} from '@/model/geo/types';
import {hostOf, storeKey} from '@/model/tiles/address';
import {REQUESTS_PER_HOST} from '@/model/tiles/hosts';
import type {NeedHandler} from '@/model/tiles/types';

/** More than a host takes, so that its line stays busy while others are written. */
const NEEDS_AT_ONCE = 16 * REQUESTS_PER_HOST;
/** Neighbouring blocks share their margins, overviews and panoramas. */
const ANSWERS_KEPT = 20_000;

/**
 * Runs `work` once for each distinct tile, a few at a time. After an error or a
 * cancellation the rest answer `unreachable`, and `finish` throws it.
 */
export const createNeedQueue = (work: NeedHandler, signal?: AbortSignal) => {
  const pace = createPacer();
  const queues = new Map<string, PQueue>();
  const answers = new QuickLRU<string, ReturnType<NeedHandler>>({
    maxSize: ANSWERS_KEPT,
  });
  const errors: unknown[] = [];
  const isStopped = () => errors.length > 0 || !!signal?.aborted;

  const run: NeedHandler = async need => {
    await pace();
    if (isStopped()) return 'unreachable';
    return work(need).catch(error => (errors.push(error), 'unreachable'));
  };

  const handle: NeedHandler = need => {
    const key = storeKey(need.set, need.tile);
    let answer = answers.get(key);
    if (!answer) {
      const host = hostOf(need.set.tileUrlTemplate);
      const queue =
        queues.get(host) ?? new PQueue({concurrency: NEEDS_AT_ONCE});
      queues.set(host, queue);
      answer = queue.add(() => run(need), {throwOnTimeout: true});
      answers.set(key, answer);
    }
    return answer;
  };

  /** Whether every tile that `visit` asks for is stored or known to be absent. */
  const isWhole = async (visit: (each: NeedHandler) => Promise<void>) => {
    let hasGap = false;
    await visit(async need => {
      const status = await handle(need);
      hasGap ||= status === 'unreachable';
      return status;
    });
    return !hasGap;
  };

  const hasLandmarks = (blocks: TileId[]) =>
    isWhole(async each => {
      for (const block of blocks) {
        await pace();
        if (!isStopped()) await visitLandmarks(block, each);
      }
    });

  const finish = () => {
    throwIfCancelled(signal);
    if (errors.length > 0) throw errors[0];
  };

  return {isWhole, hasLandmarks, pace, isStopped, finish};
};
