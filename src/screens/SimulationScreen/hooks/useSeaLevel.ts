import {useCallback, useEffect, useMemo, useState} from 'react';

import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import type {Viewport} from '@/model/scene/types';
import {overlayScene} from '@/model/sight/pathScene';
import {
  previewWindow,
  seaLevelPainter,
  seaLevelPreview,
} from '@/model/simulation/seaLevel';
import {elevation} from '@/runtime/elevation';

const FIRST_LEVEL_M = 10;
/** The preview outlasts the slider by this long, while the tiles are redrawn. */
const LINGER_MS = 1500;

/**
 * Redrawing tiles is too slow to follow a finger, so while the slider moves
 * one picture of the whole view takes their place.
 */
export const useSeaLevel = (viewport: Viewport | undefined) => {
  const [levelM, setLevelM] = useState(FIRST_LEVEL_M);
  const [paintedM, setPaintedM] = useState(FIRST_LEVEL_M);
  const [previewed, setPreviewed] = useState<Viewport>();
  const {value: grid, isLoading} = useAsync(
    useCallback(
      async ({signal}: Job) =>
        viewport && elevation.grid(previewWindow(viewport), {signal}),
      [viewport],
    ),
  );

  useEffect(() => {
    if (levelM !== paintedM) return;
    const timer = setTimeout(() => setPreviewed(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [levelM, paintedM]);

  const preview =
    grid && viewport && previewed === viewport && !isLoading
      ? seaLevelPreview(grid, viewport, levelM)
      : undefined;
  const painter = useMemo(
    () => seaLevelPainter(elevation, paintedM),
    [paintedM],
  );
  const opacity = preview ? 0 : 1;
  const overlay = useMemo(
    () => overlayScene(painter, opacity),
    [painter, opacity],
  );
  const slide = (toM: number) => {
    setLevelM(toM);
    setPreviewed(viewport);
  };
  return {
    levelM,
    overlay,
    preview,
    isMissing: grid?.state === 'missing',
    slide,
    release: (toM: number) => {
      slide(toM);
      setPaintedM(toM);
    },
    endPreview: () => setPreviewed(undefined),
  };
};
