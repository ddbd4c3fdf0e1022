import {useMemo} from 'react';

import {useStoredBlocksScene} from '@/hooks/scene/useStoredAreas';
import {useAppSelector} from '@/hooks/useStore';
import {boundsOfRange, type BlockRange} from '@/model/downloads/blocks';
import {blocksScene, boxScene, gridScene} from '@/model/downloads/blockScene';
import type {TileId} from '@/model/geo/types';
import {composeScene} from '@/model/scene/style';
import type {Viewport} from '@/model/scene/types';
import {colors} from '@/theme';

const CHOSEN = {color: colors.info, fillOpacity: 0.25, width: 3};

/** The block grid, what is already stored, and the chosen blocks. */
export const useAreaScene = (
  viewport: Viewport | null,
  range: BlockRange | null,
  blocks: TileId[],
) => {
  const isOnMap = useAppSelector(state => state.layers.showsStoredAreas);
  const stored = useStoredBlocksScene(!isOnMap);
  const grid = useMemo(() => gridScene(viewport, colors.navy), [viewport]);
  const chosen = useMemo(
    () =>
      range
        ? boxScene('chosen-blocks', boundsOfRange(range), CHOSEN)
        : blocksScene('chosen-blocks', blocks, CHOSEN),
    [range, blocks],
  );
  return useMemo(
    () => composeScene([stored, grid, chosen]),
    [stored, grid, chosen],
  );
};
