import type {AppMapProps, MapPress} from '@/components/map/types';
import {nameForNew} from '@/components/records/itemName';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import {startDrawing} from '@/model/records/draft';
import {PRESSABLE_RECORD_LAYERS} from '@/model/records/recordLayers';
import type {Outline} from '@/model/records/types';
import {signAt} from '@/model/search/tilePlaces';
import type {Spot} from '@/model/search/types';
import {TRAIL_PRESS_LAYERS} from '@/model/trails/trailScene';
import {showError} from '@/runtime/notices';
import {freshBase, saveDraft} from '@/runtime/recordEdits';

const PRESSABLE_LAYERS = [...PRESSABLE_RECORD_LAYERS, ...TRAIL_PRESS_LAYERS];

/** The nearest of the map's signs under the finger, or else the ground. */
const spotAt = (press: MapPress): Spot => {
  const place = signAt(press, press.features);
  const {lat, lon} = place ?? press;
  return place
    ? {lat, lon, type: 'feature', place}
    : {lat, lon, type: 'ground'};
};

/** A press opens the user's item or else picks a spot, and a long press adds a point. */
export const useItemPresses = (
  onSpot: (spot: Spot) => void,
): Pick<AppMapProps, 'pressableLayerIds' | 'onPress' | 'onLongPress'> => {
  const {open} = useItemNavigation();
  return {
    pressableLayerIds: PRESSABLE_LAYERS,
    onPress: press => {
      const own = press.features.find(({layerId}) =>
        PRESSABLE_RECORD_LAYERS.includes(layerId),
      );
      const spot = spotAt(press);
      // A plan is drawn through the very huts and summits that one asks about.
      const isLineOverSign =
        own?.properties.kind !== 'point' && spot.type === 'feature';
      if (!own || isLineOverSign) onSpot(spot);
      else open(own.properties as Pick<Outline, 'id' | 'kind'>);
    },
    onLongPress: place => {
      const base = freshBase(nameForNew('point'));
      const draft = startDrawing('point', base, [place]);
      saveDraft(draft).then(() => open(draft.item), showError);
    },
  };
};
