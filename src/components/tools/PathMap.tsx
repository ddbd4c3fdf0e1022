import {useEffect, useMemo, useRef, useState} from 'react';

import type {MapHandle} from '@/components/map/types';
import {PinMap, type PinMapProps} from '@/components/pins/PinMap';
import {useBuildings} from '@/hooks/scene/useBuildings';
import type {Bounds} from '@/model/geo/types';
import {composeScene} from '@/model/scene/style';
import type {Scene, Viewport} from '@/model/scene/types';
import {pathScene} from '@/model/sight/pathScene';
import {colors} from '@/theme';

/** The panel has finished growing, and the map has taken its new size. */
const RESIZE_MS = 200;

type Props = Omit<PinMapProps, 'ref' | 'scene'> & {
  /** Memoise these two. */
  overlay?: Scene;
  /** Brought into view when it changes. */
  area?: Bounds;
};

/** The map on which a tool's line is laid. */
export const PathMap = ({overlay, area, ...rest}: Props) => {
  const {pins, onChange, onSettle} = rest;
  const map = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  // Buildings count wherever a line can be tapped, so they are shown there.
  const {scene: footprints} = useBuildings(onChange ? viewport : null, 'flat');
  const line = useMemo(() => pathScene(pins, colors.navy), [pins]);
  const scene = useMemo(
    () => composeScene([footprints, overlay, line]),
    [footprints, overlay, line],
  );

  useEffect(() => {
    if (!area) return;
    const timer = setTimeout(() => map.current?.frame(area), RESIZE_MS);
    return () => clearTimeout(timer);
  }, [area]);

  return (
    <PinMap
      {...rest}
      ref={map}
      scene={scene}
      hasPlainGround={!!overlay}
      onSettle={settled => {
        setViewport(settled);
        onSettle?.(settled);
      }}
    />
  );
};
