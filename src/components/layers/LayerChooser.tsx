import {useTranslation} from 'react-i18next';

import {useNavigation} from '@react-navigation/native';

import {LayerBrowser} from '@/components/layers/LayerBrowser';
import {OptionRow} from '@/components/layers/LayerRow';
import {useGate} from '@/hooks/useEntitlement';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {contains} from '@/model/geo/bounds';
import {TERRAIN_ID} from '@/model/layers/catalogue';
import type {MapLayer} from '@/model/layers/types';
import {addOverlay, chooseBase, combineTerrainWith} from '@/store/layersSlice';

const ACTIONS = {
  base: chooseBase,
  combine: combineTerrainWith,
  add_overlay: addOverlay,
};
export type Slot = keyof typeof ACTIONS;

type Props = {slot: Slot; terrainMarks: string; onClose: () => void};

/** Picks the layer for one place in the stack. */
export const LayerChooser = ({slot, terrainMarks, onClose}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const gate = useGate();
  const camera = useAppSelector(state => state.map.camera);
  const {baseId, terrainMapId, overlays} = useAppSelector(
    state => state.layers,
  );
  const chosenIds = {
    base: [baseId],
    combine: [terrainMapId],
    add_overlay: overlays.map(({id}) => id),
  };

  const pick = ({id, category, bounds}: MapLayer) => {
    dispatch(ACTIONS[slot](id));
    onClose();
    if (
      category === 'custom' &&
      bounds &&
      camera &&
      !contains(bounds, camera)
    ) {
      navigation.navigate('TABS', {screen: 'MAP', params: {frame: bounds}});
    }
  };

  return (
    <LayerBrowser
      title={t(`layers.${slot}`)}
      chosenIds={chosenIds[slot]}
      onPick={pick}
      onClose={onClose}>
      {slot === 'base' && (
        <OptionRow
          title={t('layers.terrain')}
          description={terrainMarks || t('layers.terrain_hint')}
          isChosen={baseId === TERRAIN_ID}
          onPress={() => {
            // Even when locked it is chosen, and draws as a plain hillshade.
            dispatch(chooseBase(TERRAIN_ID));
            gate('terrain', onClose);
          }}
        />
      )}
      {slot === 'combine' && (
        <OptionRow
          title={t('layers.terrain_alone')}
          isChosen={terrainMapId === null}
          onPress={() => {
            dispatch(combineTerrainWith(null));
            onClose();
          }}
        />
      )}
    </LayerBrowser>
  );
};
