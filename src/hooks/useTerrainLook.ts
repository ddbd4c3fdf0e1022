import {useMemo} from 'react';

import {useAppSelector} from '@/hooks/useStore';
import {lightTurnDegFor} from '@/model/relief/recipes';
import {selectTerrainLook} from '@/store/terrainSlice';

/** The chosen look, lit for a map turned to this bearing. */
export const useTerrainLook = (bearingDeg = 0) => {
  const look = useAppSelector(selectTerrainLook);
  const lightTurnDeg = lightTurnDegFor(bearingDeg);
  return useMemo(() => ({...look, lightTurnDeg}), [look, lightTurnDeg]);
};
