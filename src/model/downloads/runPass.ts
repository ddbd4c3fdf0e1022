import {BLOCK_ZOOM} from '@/model/downloads/blocks';
import {TRAIL_PART_BYTES} from '@/model/downloads/estimate';
import {createNeedQueue} from '@/model/downloads/needQueue';
import type {DownloadJob} from '@/model/downloads/types';
import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {TRAILS_ID} from '@/model/layers/catalogue';
import type {Tiles} from '@/model/tiles/createTileSource';
import type {KeptStatus, TileNeed, TileSet} from '@/model/tiles/types';

/** The next block fills the lines while the last one's final tiles come in. */
const BLOCKS_AT_ONCE = 2;
/** After so many failures in a row, a set is left until the next pass. */
const FAILURES_IN_A_ROW = {raster: 48, dem: 48, vector: 6};

export type PassProgress = Pick<
  DownloadJob,
  'done' | 'doneBlocks' | 'emptyIds' | 'partBytes'
>;

type Pass = {
  tiles: Pick<Tiles, 'keep'>;
  job: DownloadJob;
  signal: AbortSignal;
  /** Kept up to date while the pass runs. */
  progress: PassProgress;
};

/**
 * Tries once for what the job lacks, and gives the sets that it still lacks.
 * Peak names and buildings are judged apart. It begins no block once it has
 * had a part's worth from the trail service.
 */
export const runPass = async ({tiles, job, signal, progress}: Pass) => {
  const tilesPerBlock = job.total / job.blocks.length;
  const failures = new Map<string, {status: KeptStatus; count: number}>();
  const lacking = new Set<TileSet>();
  let blocksSeen = progress.doneBlocks.length;
  let counted = blocksSeen * tilesPerBlock;

  // The total is an estimate, so the count is kept in step with the blocks.
  const countTile = () => {
    const least = blocksSeen * tilesPerBlock;
    const most = Math.min(
      job.total,
      least + 2 * BLOCKS_AT_ONCE * tilesPerBlock,
    );
    counted = Math.min(most, Math.max(least, counted + 1));
    progress.done = Math.max(progress.done, Math.floor(counted));
  };

  const noteFound = ({set, tile}: TileNeed) => {
    const isDetail = tile.z >= Math.min(BLOCK_ZOOM, set.maxZoom);
    if (isDetail && progress.emptyIds?.includes(set.id)) {
      progress.emptyIds = progress.emptyIds.filter(id => id !== set.id);
    }
  };

  const holder = {
    id: job.id,
    updatedAt: job.updatedAt,
    onFetched: ({set}: TileNeed, bytes: number) => {
      if (set.id !== TRAILS_ID) return;
      progress.partBytes = (progress.partBytes ?? 0) + bytes;
    },
  };

  const needs = createNeedQueue(async need => {
    const {id, kind} = need.set;
    const run = failures.get(id);
    if (run && run.count >= FAILURES_IN_A_ROW[kind]) return run.status;
    const status = await tiles.keep(holder, need, signal);
    // Offline, the terrain needs even a dead survey's 404s to go on to the next.
    if (status === 'unreachable' || (status === 'doubted' && kind !== 'dem')) {
      failures.set(id, {status, count: (failures.get(id)?.count ?? 0) + 1});
    } else failures.delete(id);
    if (status !== 'unreachable') countTile();
    if (status === 'found') noteFound(need);
    return status;
  }, signal);

  let hasLandmarks = true;
  const storeLandmarks = async (block: TileId) => {
    if (!(await needs.hasLandmarks(block))) hasLandmarks = false;
  };

  const storeBlock = async (block: TileId) => {
    const sets = await needs.lackedIn(block, job);
    await storeLandmarks(block);
    sets.forEach(set => lacking.add(set));
    if (needs.isStopped()) return;
    if (sets.every(({id}) => failures.get(id)?.status !== 'unreachable'))
      blocksSeen++;
    if (sets.length > 0) return;
    progress.doneBlocks = [...progress.doneBlocks, tileKey(block)];
  };

  const done = new Set(progress.doneBlocks);
  const waiting = job.blocks.filter(block => !done.has(tileKey(block)));
  const isPartFull = () => (progress.partBytes ?? 0) >= TRAIL_PART_BYTES;
  const lane = async () => {
    while (waiting.length > 0 && !needs.isStopped() && !isPartFull()) {
      await storeBlock(waiting.shift()!);
    }
  };
  await Promise.all(Array.from({length: BLOCKS_AT_ONCE}, lane));
  const hasNextPart = waiting.length > 0;
  for (const block of job.blocks) {
    if (hasNextPart || needs.isStopped()) break;
    if (done.has(tileKey(block))) await storeLandmarks(block);
  }
  needs.finish();
  return {lacking: [...lacking], hasLandmarks, hasNextPart};
};
