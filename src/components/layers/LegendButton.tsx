import {useTranslation} from 'react-i18next';

import {openURL} from 'expo-linking';

import {IconButton} from '@/components/buttons/IconButton';
import {layerName} from '@/components/layers/layerName';
import type {MapLayer} from '@/model/layers/types';
import {showError} from '@/runtime/notices';

export const LegendButton = ({layer}: {layer?: MapLayer}) => {
  const {t} = useTranslation();
  const url = layer?.legendUrl;
  return (
    !!url && (
      <IconButton
        icon="info-outline"
        label={t('layers.legend', {name: layerName(layer)})}
        onPress={() => openURL(encodeURI(url)).catch(showError)}
      />
    )
  );
};
