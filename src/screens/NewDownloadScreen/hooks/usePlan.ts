import {useMemo, useState} from 'react';

import {useChosenLayers} from '@/hooks/useChosenLayers';
import {WALKING_DETAIL, type Contents} from '@/model/downloads/contents';
import {estimate, MAX_BLOCKS} from '@/model/downloads/estimate';
import {defaultLayerIds} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import type {TileId} from '@/model/geo/types';

/** What to store over some blocks. The maps follow the place until the user picks some. */
export const usePlan = (blocks: TileId[], blockCount: number) => {
  const {maps} = useChosenLayers();
  const [chosen, setChosen] = useState<Partial<Contents>>({});
  const plan = useMemo(
    (): DownloadPlan => ({
      ...WALKING_DETAIL,
      blocks,
      layerIds: defaultLayerIds(maps, {blocks}),
      ...chosen,
    }),
    [blocks, maps, chosen],
  );
  const size = useMemo(
    () => (blockCount > MAX_BLOCKS ? undefined : estimate(plan)),
    [plan, blockCount],
  );
  const choose = (change: Partial<Contents>) =>
    setChosen({...chosen, ...change});
  return {plan, size, choose, shown: maps};
};
