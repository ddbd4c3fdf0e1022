import {useMemo, useState} from 'react';

import type {AppMapProps, MapPress} from '@/components/map/types';
import {POSITION_DOT_LAYER} from '@/model/scene/positionScene';

type Presses = Pick<AppMapProps, 'pressableLayerIds' | 'onPress'>;

/** Puts a press on the position's dot ahead of the map's other presses. */
export const useWhereAmI = ({pressableLayerIds, onPress}: Presses) => {
  const [isOpen, setOpen] = useState(false);
  const presses = useMemo(
    (): Presses => ({
      pressableLayerIds: [...(pressableLayerIds ?? []), POSITION_DOT_LAYER],
      onPress: (press: MapPress) =>
        press.features.some(({layerId}) => layerId === POSITION_DOT_LAYER)
          ? setOpen(true)
          : onPress?.(press),
    }),
    [pressableLayerIds, onPress],
  );
  return {
    presses,
    open: () => setOpen(true),
    sheet: {isOpen, onClose: () => setOpen(false)},
  };
};
