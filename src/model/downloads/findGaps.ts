import type {Job} from '@/model/async/pacer';
import {createNeedQueue} from '@/model/downloads/needQueue';
import {visitBlock} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import type {TileId} from '@/model/geo/types';
import type {Tiles} from '@/model/tiles/createTileSource';
import type {NeedHandler} from '@/model/tiles/types';

/** The blocks that lack a tile on disk, or hold a damaged one. */
export const findGaps = async (
  tiles: Pick<Tiles, 'look'>,
  plan: DownloadPlan,
  {signal, onProgress}: Job = {},
) => {
  const needs = createNeedQueue(
    async need => (await tiles.look(need)).status,
    signal,
  );
  const gaps: TileId[] = [];
  for (const [index, block] of plan.blocks.entries()) {
    let hasGap = false;
    const handle: NeedHandler = async need => {
      const status = hasGap ? 'unreachable' : await needs.handle(need);
      hasGap ||= status === 'unreachable';
      return status;
    };
    await visitBlock(block, plan, handle, needs.pace);
    needs.finish();
    if (hasGap) gaps.push(block);
    onProgress?.((index + 1) / plan.blocks.length);
  }
  return gaps;
};
