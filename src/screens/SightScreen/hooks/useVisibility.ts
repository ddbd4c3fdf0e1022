import {useMemo, useState} from 'react';

import {useToolWork} from '@/hooks/tools/useToolWork';
import {useUnits} from '@/hooks/useUnits';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import type {EndHeights} from '@/model/sight/lineOfSight';
import {overlayScene} from '@/model/sight/pathScene';
import {boundsAround} from '@/model/sight/tilesAround';
import {mapVisibility} from '@/model/sight/visibility';
import {visibilityPainter} from '@/model/sight/visibilityPainter';
import {METRES_PER_MILE} from '@/model/units/format';
import {sightPorts} from '@/runtime/sight';

const RADII_M = {
  metric: [3000, 10_000, 30_000, 100_000],
  imperial: [2, 6, 20, 60].map(miles => miles * METRES_PER_MILE),
};

/** The visibility map from a spot, once there is one. */
export const useVisibility = (
  spot: LatLon | undefined,
  ends: EndHeights | undefined,
) => {
  const radiiM = RADII_M[useUnits()];
  const [radiusM, setRadiusM] = useState(radiiM[0]);
  const work = useToolWork(
    useMemo(
      () =>
        spot && ends
          ? (job: Job) =>
              mapVisibility(sightPorts, spot, {...ends, radiusM}, job)
          : null,
      [spot, ends, radiusM],
    ),
  );
  const overlay = useMemo(
    () =>
      work.value && !work.value.underRoofM
        ? overlayScene(visibilityPainter(work.value))
        : undefined,
    [work.value],
  );
  const area = useMemo(
    () => spot && boundsAround(spot, radiusM),
    [spot, radiusM],
  );
  return {work, overlay, area, radiiM, radiusM, setRadiusM};
};
