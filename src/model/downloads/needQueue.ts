import PQueue from 'p-queue';
import QuickLRU from 'quick-lru';

import {throwIfCancelled} from '@/model/async/cancellation';
import {createPacer} from '@/model/async/pacer';
import {visitBlock, visitLandmarks} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import type {TileId} from '@/model/geo/types';
import {hostOf, storeKey} from '@/model/tiles/address';
import {REQUESTS_PER_HOST} from '@/model/tiles/hosts';
import type {
  KeptStatus,
  NeedHandler,
  TileNeed,
  TileSet,
} from '@/model/tiles/types';

/** More than a host takes, so that its line stays busy while others are written. */
const NEEDS_AT_ONCE = 16 * REQUESTS_PER_HOST;
/** Few, so that a download stops asking the trail service soon after it fails. */
const VECTOR_NEEDS_AT_ONCE = 2 * REQUESTS_PER_HOST;
/** Neighbouring blocks share their margins, overviews and panoramas. */
const ANSWERS_KEPT = 20_000;

type Work = (need: TileNeed) => Promise<KeptStatus>;

/**
 * Runs `work` once for each distinct tile, a few at a time. After an error or a
 * cancellation the rest answer `unreachable`, and `finish` throws it.
 */
export const createNeedQueue = (work: Work, signal?: AbortSignal) => {
  const pace = createPacer();
  const queues = new Map<string, PQueue>();
  const answers = new QuickLRU<string, Promise<KeptStatus>>({
    maxSize: ANSWERS_KEPT,
  });
  const errors: unknown[] = [];
  const isStopped = () => errors.length > 0 || !!signal?.aborted;

  const run: Work = async need => {
    await pace();
    if (isStopped()) return 'unreachable';
    return work(need).catch(error => (errors.push(error), 'unreachable'));
  };

  const handle: Work = need => {
    const key = storeKey(need.set, need.tile);
    let answer = answers.get(key);
    if (!answer) {
      const host = hostOf(need.set.tileUrlTemplate);
      const concurrency =
        need.set.kind === 'vector' ? VECTOR_NEEDS_AT_ONCE : NEEDS_AT_ONCE;
      const queue = queues.get(host) ?? new PQueue({concurrency});
      queues.set(host, queue);
      answer = queue.add(() => run(need), {throwOnTimeout: true});
      answers.set(key, answer);
    }
    return answer;
  };

  /** The sets of which `visit` asks for a tile neither stored nor proven absent. */
  const lackedBy = async (visit: (each: NeedHandler) => Promise<void>) => {
    const lacking = new Set<TileSet>();
    await visit(async need => {
      const status = await handle(need);
      if (status === 'found' || status === 'absent') return status;
      lacking.add(need.set);
      // A reader takes a doubted tile as absent, and goes on to a coarser one.
      return status === 'doubted' ? 'absent' : status;
    });
    return [...lacking];
  };

  const lackedIn = async (block: TileId, plan: DownloadPlan) => {
    const sets = await lackedBy(each => visitBlock(block, plan, each, pace));
    return sets.filter(({id}) => !plan.skippedIds?.includes(id));
  };

  const hasLandmarks = async (block: TileId) => {
    await pace();
    const sets = await lackedBy(each => visitLandmarks(block, each));
    return sets.length === 0;
  };

  const finish = () => {
    throwIfCancelled(signal);
    if (errors.length > 0) throw errors[0];
  };

  return {lackedIn, hasLandmarks, isStopped, finish};
};
