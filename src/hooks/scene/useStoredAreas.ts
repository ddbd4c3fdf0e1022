import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '@/hooks/useStore';
import {blocksScene} from '@/model/downloads/blockScene';
import {edgeScene} from '@/model/downloads/edgeScene';
import {storedBlockKeys} from '@/model/downloads/storedBlocks';
import {contains} from '@/model/geo/bounds';
import {customMapId} from '@/model/layers/customLayer';
import {SAMPLE_WATERS} from '@/model/sample/island';
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';
import {tileOfKey} from '@/model/tiles/address';
import {selectHasSignal} from '@/store/downloadsSlice';
import {colors} from '@/theme';

const STYLE = {color: colors.primary, fillOpacity: 0.12, width: 2};

const useStoredBlocks = (isWanted: boolean) => {
  const jobs = useAppSelector(state =>
    isWanted ? state.downloads.jobs : null,
  );
  const keys = useMemo(() => storedBlockKeys(jobs ?? []), [jobs]);
  return useMemo(
    () => (keys ? keys.split(' ').map(tileOfKey) : undefined),
    [keys],
  );
};

export const useStoredBlocksScene = (isShown: boolean): Scene => {
  const blocks = useStoredBlocks(isShown);
  return useMemo(
    () => (blocks ? blocksScene('stored-areas', blocks, STYLE) : EMPTY_SCENE),
    [blocks],
  );
};

/** Where the downloads end: always with no signal, and otherwise when switched on. */
export const useStoredAreas = (viewport: Viewport | null) => {
  const {t} = useTranslation();
  const label = t('downloads.offline.edge');
  // The sample and imported maps are on the device without being downloads.
  const isInSample = !!viewport && contains(SAMPLE_WATERS, viewport);
  const showsEdge = useAppSelector(
    state =>
      !selectHasSignal(state) &&
      !isInSample &&
      !customMapId(state.layers.baseId),
  );
  const isSwitchedOn = useAppSelector(state => state.layers.showsStoredAreas);
  const tint = useStoredBlocksScene(isSwitchedOn && !showsEdge);
  const blocks = useStoredBlocks(showsEdge);
  return useMemo(
    () => (blocks ? edgeScene(blocks, colors.primaryDark, label) : tint),
    [blocks, label, tint],
  );
};
