import {useMemo, useState} from 'react';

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
  const [presentDeg, setPresentDeg] = useState<number>();
  // North up always has the same light, which stored tiles were drawn with.
  const lightTurnDeg =
    bearingDeg === 0 ? 0 : lightTurnDegFor(bearingDeg, presentDeg);
  if (lightTurnDeg !== presentDeg) setPresentDeg(lightTurnDeg);
  return useMemo(
    () => ({...(isPlain ? withoutClasses(look) : look), lightTurnDeg}),
    [look, isPlain, lightTurnDeg],
  );
};
