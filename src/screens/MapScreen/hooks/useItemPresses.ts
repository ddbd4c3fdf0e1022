import type {AppMapProps, MapPress} from '@/components/map/types';
import {nameForNew} from '@/components/records/itemName';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import {startDrawing} from '@/model/records/draft';
import {PRESSABLE_RECORD_LAYERS} from '@/model/records/recordLayers';
import type {Outline} from '@/model/records/types';
import type {Spot} from '@/model/search/types';
import {showError} from '@/runtime/notices';
import {freshBase, saveDraft} from '@/runtime/recordEdits';

/** A press opens the user's item or else picks a spot, and a long press adds a point. */
export const useItemPresses = (
  onSpot: (spot: Spot) => void,
): Pick<AppMapProps, 'pressableLayerIds' | 'onPress' | 'onLongPress'> => {
  const {open} = useItemNavigation();
  return {
    pressableLayerIds: PRESSABLE_RECORD_LAYERS,
    onPress: ({lat, lon, features: [top]}: MapPress) => {
      if (top) open(top.properties as Pick<Outline, 'id' | 'kind'>);
      else onSpot({lat, lon, type: 'ground'});
    },
    onLongPress: place => {
      const base = freshBase(nameForNew('point'));
      const draft = startDrawing('point', base, [place]);
      saveDraft(draft).then(() => open(draft.item), showError);
    },
  };
};
