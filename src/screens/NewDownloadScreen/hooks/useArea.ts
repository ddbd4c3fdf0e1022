import {useMemo, useState} from 'react';

import {useItemBlocks} from '@/hooks/useItemBlocks';
import {
  blocksIn,
  boundsOfBlocks,
  boundsOfRange,
  countBlocks,
  rangeAround,
  rangeBetween,
  type BlockRange,
} from '@/model/downloads/blocks';
import {MAX_BLOCKS} from '@/model/downloads/estimate';
import {overlaps} from '@/model/geo/bounds';
import type {LatLon} from '@/model/geo/types';
import type {Viewport} from '@/model/scene/types';

/**
 * The blocks being chosen: a rectangle by two corners, or along an item. Until
 * the first tap, they are the four at the middle of the view.
 */
export const useArea = (viewport: Viewport | null, firstItemId?: string) => {
  const [itemId, setItemId] = useState(firstItemId);
  const [corner, setCorner] = useState<LatLon | null>(null);
  const [rectangle, setRectangle] = useState<BlockRange | null>(null);
  const {value, error, isLoading} = useItemBlocks(itemId);
  const along = itemId && !isLoading ? value : undefined;
  const middle = useMemo(() => viewport && rangeAround(viewport), [viewport]);
  const range = itemId ? null : (rectangle ?? middle);

  const blocks = useMemo(
    () =>
      range && countBlocks(range) <= MAX_BLOCKS
        ? blocksIn(range)
        : (along?.blocks ?? []),
    [range, along],
  );

  const bounds = useMemo(() => {
    if (range) return boundsOfRange(range);
    return blocks.length > 0 ? boundsOfBlocks(blocks) : undefined;
  }, [range, blocks]);

  return {
    bounds,
    isOutOfView: !!bounds && !!viewport && !overlaps(bounds, viewport.bounds),
    itemId,
    setItemId,
    along,
    error,
    range,
    /** Empty for a rectangle that is far past the limit. */
    blocks,
    blockCount: range ? countBlocks(range) : blocks.length,
    hasOneCorner: !!corner,
    pressAt: (place: LatLon) => {
      if (itemId) return;
      setRectangle(rangeBetween(corner ?? place, place));
      setCorner(corner ? null : place);
    },
  };
};
