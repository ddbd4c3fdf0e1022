import {LEAST_DETAIL, WALKING_DETAIL} from '@/model/downloads/contents';
import {estimate} from '@/model/downloads/estimate';
import {defaultLayerIds, storableIds} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import type {TileId} from '@/model/geo/types';
import type {MapLayer} from '@/model/layers/types';

/** Beyond this, the gaps of a long trail are filled with coarse heights. */
const MOST_WALKING_BYTES = 1e9;

/** What a track or route needs so that the maps on show are never hatched. */
export const planToCheck = (
  blocks: TileId[],
  shown: MapLayer[],
  skippedIds?: string[],
): DownloadPlan => ({
  ...LEAST_DETAIL,
  blocks,
  layerIds: storableIds(shown, {blocks}),
  skippedIds,
});

/** The download that fills its gaps: the usual one, if that is not too large. */
export const planForLine = (checked: DownloadPlan, shown: MapLayer[]) => {
  const layerIds = defaultLayerIds(shown, checked);
  const usual: DownloadPlan = {...checked, ...WALKING_DETAIL, layerIds};
  const {isOverLimit, bytes} = estimate(usual);
  return isOverLimit || bytes > MOST_WALKING_BYTES ? checked : usual;
};
