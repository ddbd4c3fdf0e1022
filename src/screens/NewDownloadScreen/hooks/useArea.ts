import {useMemo, useState} from 'react';

import {useItemBlocks} from '@/hooks/useItemBlocks';
import {
  blocksIn,
  countBlocks,
  rangeAround,
  rangeBetween,
  type BlockRange,
} from '@/model/downloads/blocks';
import {MAX_BLOCKS} from '@/model/downloads/plan';
import type {LatLon} from '@/model/geo/types';

/** The blocks being chosen: a rectangle by two corners, or along an item. */
export const useArea = (firstItemId?: string) => {
  const [itemId, setItemId] = useState(firstItemId);
  const [corner, setCorner] = useState<LatLon | null>(null);
  const [rectangle, setRectangle] = useState<BlockRange | null>(null);
  const {value, error, isLoading} = useItemBlocks(itemId);
  const along = itemId && !isLoading ? value : undefined;
  const range = itemId ? null : rectangle;

  const blocks = useMemo(
    () =>
      range && countBlocks(range) <= MAX_BLOCKS
        ? blocksIn(range)
        : (along?.blocks ?? []),
    [range, along],
  );

  return {
    itemId,
    setItemId,
    along,
    error,
    range,
    /** Empty for a rectangle that is far past the limit. */
    blocks,
    blockCount: range ? countBlocks(range) : blocks.length,
    hasOneCorner: !!corner,
    startAround: (centre: LatLon) =>
      setRectangle(chosen => chosen ?? rangeAround(centre)),
    pressAt: (place: LatLon) => {
      if (itemId) return;
      setRectangle(rangeBetween(corner ?? place, place));
      setCorner(corner ? null : place);
    },
  };
};
