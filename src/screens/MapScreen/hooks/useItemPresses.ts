import {useMemo} from 'react';

import type {AppMapProps} from '@/components/map/types';
import {nameForNew} from '@/components/records/itemName';
import {useItemNavigation} from '@/hooks/useItemNavigation';
import {startDrawing} from '@/model/records/draft';
import {PRESSABLE_RECORD_LAYERS} from '@/model/records/recordLayers';
import type {Outline} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {freshBase, saveDraft} from '@/runtime/recordEdits';

/** A press opens an item, and a long press adds a point. */
export const useItemPresses = (): Pick<
  AppMapProps,
  'pressableLayerIds' | 'onPress' | 'onLongPress'
> => {
  const {open} = useItemNavigation();
  return useMemo(
    () => ({
      pressableLayerIds: PRESSABLE_RECORD_LAYERS,
      onPress: ({features: [top]}) => {
        if (top) open(top.properties as Pick<Outline, 'id' | 'kind'>);
      },
      onLongPress: place => {
        const base = freshBase(nameForNew('point'));
        const draft = startDrawing('point', base, [place]);
        saveDraft(draft).then(() => open(draft.item), showError);
      },
    }),
    [open],
  );
};
