import {useMemo, useState} from 'react';

import {useToolWork} from '@/hooks/tools/useToolWork';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import type {EndHeights} from '@/model/sight/lineOfSight';
import {overlayScene} from '@/model/sight/pathScene';
import {boundsAround} from '@/model/sight/tilesAround';
import {mapVisibility} from '@/model/sight/visibility';
import {visibilityPainter} from '@/model/sight/visibilityPainter';
import {sightPorts} from '@/runtime/sight';

export const RADII_M = [3000, 10_000, 30_000, 100_000];

/** The visibility map from a spot, once there is one. */
export const useVisibility = (spot: LatLon | undefined, ends: EndHeights) => {
  const [radiusM, setRadiusM] = useState(RADII_M[0]);
  const work = useToolWork(
    useMemo(
      () =>
        spot
          ? (job: Job) =>
              mapVisibility(sightPorts, spot, {...ends, radiusM}, job)
          : null,
      [spot, ends, radiusM],
    ),
  );
  const overlay = useMemo(
    () => work.value && overlayScene(visibilityPainter(work.value)),
    [work.value],
  );
  const area = useMemo(
    () => spot && boundsAround(spot, radiusM),
    [spot, radiusM],
  );
  return {work, overlay, area, radiusM, setRadiusM};
};
