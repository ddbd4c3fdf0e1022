import {useEffect, useRef, type RefObject} from 'react';

import type {MapHandle} from '@/components/map/types';
import type {LatLon} from '@/model/geo/types';
import {isWellInView} from '@/model/scene/keepInView';
import type {Viewport} from '@/model/scene/types';

const GLIDE_MS = 400;

/** Moves the map once the walker leaves its middle. */
export const useWalkerInView = (
  map: RefObject<MapHandle | null>,
  viewport: Viewport | null,
  {lat, lon}: LatLon,
) => {
  const isTilted = !!viewport?.pitch;
  const step = `${lat} ${lon} ${isTilted}`;
  const followed = useRef<{step: string; leaving?: Viewport}>({step});
  useEffect(() => {
    const last = followed.current;
    // While the walker stands still, the user is free to look around.
    if (!viewport || last.step === step) return;
    if (!isTilted && last.leaving === viewport) return;
    last.step = step;
    if (isWellInView(viewport, {lat, lon})) return;
    last.leaving = viewport;
    // A fast walker would leave the narrow middle of a tilted view during a glide.
    map.current?.moveTo({lat, lon}, isTilted ? 0 : GLIDE_MS);
  }, [map, viewport, step, isTilted, lat, lon]);
};
