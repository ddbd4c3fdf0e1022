import type {Job} from '@/model/async/pacer';
import {createNeedQueue} from '@/model/downloads/needQueue';
import type {DownloadPlan} from '@/model/downloads/types';
import type {TileId} from '@/model/geo/types';
import type {Tiles} from '@/model/tiles/createTileSource';

/** The blocks whose maps or heights are missing, damaged or merely cached. */
export const findGaps = async (
  tiles: Pick<Tiles, 'look'>,
  plan: DownloadPlan,
  {signal, onProgress}: Job = {},
) => {
  const needs = createNeedQueue(tiles.look, signal);
  const blocks: TileId[] = [];
  for (const [index, block] of plan.blocks.entries()) {
    const lacking = await needs.lackedIn(block, plan);
    needs.finish();
    if (lacking.length > 0) blocks.push(block);
    onProgress?.((index + 1) / plan.blocks.length);
  }
  const hasLandmarks = await needs.hasLandmarks(plan.blocks);
  needs.finish();
  return {blocks, hasLandmarks};
};
