import {useMemo} from 'react';

import {useAppSelector} from '@/hooks/useStore';
import {blocksScene} from '@/model/downloads/blockScene';
import {storedBlockKeys} from '@/model/downloads/storedBlocks';
import {EMPTY_SCENE, type Scene} from '@/model/scene/types';
import {tileOfKey} from '@/model/tiles/address';
import {colors} from '@/theme';

const STYLE = {color: colors.primary, fillOpacity: 0.12, width: 2};

export const useStoredBlocksScene = (isShown: boolean): Scene => {
  const jobs = useAppSelector(state => (isShown ? state.downloads.jobs : null));
  const keys = useMemo(() => storedBlockKeys(jobs ?? []), [jobs]);
  return useMemo(
    () =>
      keys
        ? blocksScene('stored-areas', keys.split(' ').map(tileOfKey), STYLE)
        : EMPTY_SCENE,
    [keys],
  );
};

/** Outlines of the downloads, when they are switched on. */
export const useStoredAreas = () =>
  useStoredBlocksScene(useAppSelector(state => state.layers.showsStoredAreas));
