import {BLOCK_ZOOM} from '@/model/downloads/blocks';
import {createNeedQueue} from '@/model/downloads/needQueue';
import {layersOf, WALKING_ZOOM} from '@/model/downloads/plan';
import type {DownloadJob} from '@/model/downloads/types';
import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Tiles} from '@/model/tiles/createTileSource';
import type {KeptStatus, TileNeed, TileSet} from '@/model/tiles/types';

/** The next block fills the lines while the last one's final tiles come in. */
const BLOCKS_AT_ONCE = 2;
/** After so many failures in a row, a set is left until the next pass. */
const FAILURES_IN_A_ROW = 48;

export type PassProgress = Pick<
  DownloadJob,
  'done' | 'doneBlocks' | 'hasTrails' | 'emptyIds'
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
 * Peak names and buildings are judged apart.
 */
export const runPass = async ({tiles, job, signal, progress}: Pass) => {
  const tilesPerBlock = job.total / job.blocks.length;
  const trailMaps = layersOf(job).filter(layer => layer.hasTrails);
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
    progress.hasTrails ||=
      tile.z === WALKING_ZOOM && trailMaps.some(({id}) => id === set.id);
    const isDetail = tile.z >= Math.min(BLOCK_ZOOM, set.maxZoom);
    if (isDetail && progress.emptyIds?.includes(set.id)) {
      progress.emptyIds = progress.emptyIds.filter(id => id !== set.id);
    }
  };

  const needs = createNeedQueue(async need => {
    const {id, kind} = need.set;
    const run = failures.get(id);
    if (run && run.count >= FAILURES_IN_A_ROW) return run.status;
    const status = await tiles.keep(job, need, signal);
    // Offline, the terrain needs even a dead survey's 404s to go on to the next.
    if (status === 'unreachable' || (status === 'doubted' && kind !== 'dem')) {
      failures.set(id, {status, count: (failures.get(id)?.count ?? 0) + 1});
    } else failures.delete(id);
    if (status !== 'unreachable') countTile();
    if (status === 'found') noteFound(need);
    return status;
  }, signal);

  const storeBlock = async (block: TileId) => {
    const sets = await needs.lackedIn(block, job);
    sets.forEach(set => lacking.add(set));
    if (needs.isStopped()) return;
    if (sets.every(({id}) => failures.get(id)?.status !== 'unreachable'))
      blocksSeen++;
    if (sets.length > 0) return;
    progress.doneBlocks = [...progress.doneBlocks, tileKey(block)];
  };

  const done = new Set(progress.doneBlocks);
  const waiting = job.blocks.filter(block => !done.has(tileKey(block)));
  const lane = async () => {
    while (waiting.length > 0 && !needs.isStopped()) {
      await storeBlock(waiting.shift()!);
    }
  };
  const [hasLandmarks] = await Promise.all([
    needs.hasLandmarks(job.blocks),
    ...Array.from({length: BLOCKS_AT_ONCE}, lane),
  ]);
  needs.finish();
  return {lacking: [...lacking], hasLandmarks};
};
