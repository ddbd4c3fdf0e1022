import {useMemo} from 'react';

import {useAppSelector} from '@/hooks/useStore';
import {gridScene} from '@/model/grid/gridScene';
import {EMPTY_SCENE, type Viewport} from '@/model/scene/types';

export const useGrid = (viewport: Viewport | null) => {
  const showsGrid = useAppSelector(state => state.map.showsGrid);
  return useMemo(
    () => (showsGrid && viewport ? gridScene(viewport) : EMPTY_SCENE),
    [showsGrid, viewport],
  );
};
