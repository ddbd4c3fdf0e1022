import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {layerName} from '@/components/layers/layerName';
import {LegendButton} from '@/components/layers/LegendButton';
import {ListRow} from '@/components/lists/ListRow';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {customMapId} from '@/model/layers/customLayer';
import type {MapLayer} from '@/model/layers/types';
import {customMaps} from '@/runtime/customMaps';
import {showError} from '@/runtime/notices';
import {forgetLayer, toggleFavourite} from '@/store/layersSlice';
import {colors} from '@/theme';

type OptionProps = {
  title: string;
  description?: string;
  isChosen: boolean;
  onPress: () => void;
  trailing?: ReactNode;
};

export const OptionRow = ({isChosen, ...row}: OptionProps) => (
  <ListRow
    {...row}
    isFlush
    role="radio"
    isChecked={isChosen}
    icon={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
    iconColor={isChosen ? colors.primary : undefined}
  />
);

const DeleteButton = ({layer, mapId}: {layer: MapLayer; mapId: string}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const label = t('layers.delete', {name: layerName(layer)});
  return (
    <>
      <IconButton
        icon="delete-outline"
        label={label}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        title={label}
        message={t('layers.delete_message')}
        confirmLabel={t('common.delete')}
        isDangerous
        onConfirm={() =>
          customMaps
            .remove(mapId)
            .then(() => dispatch(forgetLayer(layer.id)), showError)
        }
      />
    </>
  );
};

type Props = Omit<OptionProps, 'title' | 'trailing'> & {layer: MapLayer};

export const LayerRow = ({layer, ...row}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state =>
    state.layers.favouriteIds.includes(layer.id),
  );
  const mapId = customMapId(layer.id);
  return (
    <OptionRow
      {...row}
      title={layerName(layer)}
      trailing={
        <>
          <LegendButton layer={layer} />
          {!!mapId && <DeleteButton layer={layer} mapId={mapId} />}
          <IconButton
            icon={isFavourite ? 'star' : 'star-border'}
            color={isFavourite ? colors.secondary : undefined}
            label={t(isFavourite ? 'layers.unfavourite' : 'layers.favourite', {
              name: layerName(layer),
            })}
            onPress={() => dispatch(toggleFavourite(layer.id))}
          />
        </>
      }
    />
  );
};
