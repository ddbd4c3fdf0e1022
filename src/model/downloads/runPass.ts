import {createNeedQueue} from '@/model/downloads/needQueue';
import {layersOf, WALKING_ZOOM} from '@/model/downloads/plan';
import type {DownloadJob} from '@/model/downloads/types';
import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Tiles} from '@/model/tiles/createTileSource';
import type {TileSet} from '@/model/tiles/types';

/** The next block fills the lines while the last one's final tiles come in. */
const BLOCKS_AT_ONCE = 2;
/** After so many failures in a row, a set is left until the next pass. */
const FAILURES_IN_A_ROW = 48;

export type PassProgress = Pick<
  DownloadJob,
  'done' | 'doneBlocks' | 'hasTrails'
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
  const failures = new Map<string, number>();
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

  const needs = createNeedQueue(async need => {
    const {id} = need.set;
    if ((failures.get(id) ?? 0) >= FAILURES_IN_A_ROW) return 'unreachable';
    const status = await tiles.keep(job, need, signal);
    const run = status === 'unreachable' ? (failures.get(id) ?? 0) + 1 : 0;
    failures.set(id, run);
    if (status !== 'unreachable') countTile();
    progress.hasTrails ||=
      status === 'found' &&
      need.tile.z === WALKING_ZOOM &&
      trailMaps.some(layer => layer.id === id);
    return status;
  }, signal);

  const storeBlock = async (block: TileId) => {
    const sets = await needs.lackedIn(block, job);
    sets.forEach(set => lacking.add(set));
    if (needs.isStopped()) return;
    if (sets.every(({id}) => !failures.get(id))) blocksSeen++;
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
