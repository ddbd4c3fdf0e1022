import type {Job} from '@/model/async/pacer';
import {estimate, typicalBytes} from '@/model/downloads/estimate';
import {createNeedQueue} from '@/model/downloads/needQueue';
import {skippedHeights} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import type {TileId} from '@/model/geo/types';
import type {Tiles} from '@/model/tiles/createTileSource';

/** More gaps than this are sized by their shape, without a second look at the disk. */
const BLOCKS_SIZED_BY_TILE = 200;

export type Gaps = {
  blocks: TileId[];
  /** The maps and height sources that they lack. */
  setIds: string[];
  /** About how much there is to fetch. */
  bytes: number;
  hasLandmarks: boolean;
};

/** Reads the disk for the blocks whose tiles are missing, damaged or merely cached. */
export const findGaps = async (
  tiles: Pick<Tiles, 'look'>,
  plan: DownloadPlan,
  {signal, onProgress}: Job = {},
): Promise<Gaps> => {
  let bytes = 0;
  const needs = createNeedQueue(async need => {
    const status = await tiles.look(need);
    if (status === 'unreachable') bytes += typicalBytes(need.set, need.tile.z);
    return status;
  }, signal);
  // Nothing is ready without its trails, even if the user has put them off.
  const wanted = {...plan, skippedIds: skippedHeights(plan)};
  const blocks: TileId[] = [];
  const setIds = new Set<string>();
  let hasLandmarks = true;
  for (const [index, block] of plan.blocks.entries()) {
    const [lacking, hasOwnLandmarks] = await Promise.all([
      needs.lackedIn(block, wanted),
      needs.hasLandmarks(block),
    ]);
    needs.finish();
    if (lacking.length > 0) blocks.push(block);
    lacking.forEach(({id}) => setIds.add(id));
    hasLandmarks &&= hasOwnLandmarks;
    onProgress?.((index + 1) / plan.blocks.length);
  }
  return {blocks, setIds: [...setIds], bytes, hasLandmarks};
};

/** The gaps of `plan`, sized for filling them at the detail of `toFetch`. */
export const findGapsToFetch = async (
  tiles: Pick<Tiles, 'look'>,
  plan: DownloadPlan,
  toFetch: DownloadPlan,
  job: Job,
): Promise<Gaps> => {
  const gaps = await findGaps(tiles, plan, job);
  if (toFetch === plan || gaps.blocks.length === 0) return gaps;
  const {bytes} =
    gaps.blocks.length > BLOCKS_SIZED_BY_TILE
      ? estimate(toFetch)
      : await findGaps(tiles, toFetch, {signal: job.signal});
  return {...gaps, bytes};
};
