import {useMemo} from 'react';

import {useAppSelector} from '@/hooks/useStore';
import {lightTurnDegFor} from '@/model/relief/recipes';
import type {TerrainLook} from '@/model/relief/types';
import {selectTerrainLook} from '@/store/terrainSlice';

const withoutClasses = (look: TerrainLook): TerrainLook => ({
  ...look,
  style: look.style === 'slope' ? 'standard' : look.style,
  palette: null,
});

/** The chosen look, lit for a map turned to this bearing. */
export const useTerrainLook = (bearingDeg = 0, isPlain = false) => {
  const look = useAppSelector(selectTerrainLook);
  const lightTurnDeg = lightTurnDegFor(bearingDeg);
  return useMemo(
    () => ({...(isPlain ? withoutClasses(look) : look), lightTurnDeg}),
    [look, isPlain, lightTurnDeg],
  );
};
