// SEAM(data)
import type {AppMapProps} from '@/components/map/types';

/** A press opens an item, and a long press adds a point. */
export const useItemPresses = (): Pick<
  AppMapProps,
  'pressableLayerIds' | 'onPress' | 'onLongPress'
> => ({});
