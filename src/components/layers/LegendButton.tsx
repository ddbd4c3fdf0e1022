import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {openURL} from 'expo-linking';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {Dialog} from '@/components/dialogs/Dialog';
import {layerName} from '@/components/layers/layerName';
import {TrailLegend} from '@/components/layers/TrailLegend';
import {TRAILS_ID} from '@/model/layers/catalogue';
import type {MapLayer} from '@/model/layers/types';
import {showError} from '@/runtime/notices';

/** The trail map's legend is in the app; an agency's is on its site. */
export const LegendButton = ({layer}: {layer?: MapLayer}) => {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!layer || !(layer.legendUrl || layer.id === TRAILS_ID)) return null;
  const {legendUrl: url} = layer;
  const label = t('layers.legend', {name: layerName(layer)});
  const close = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="info-outline"
        label={label}
        onPress={() =>
          url ? openURL(encodeURI(url)).catch(showError) : setIsOpen(true)
        }
      />
      <Dialog
        isOpen={isOpen}
        title={layerName(layer)}
        actions={<Button label={t('common.close')} onPress={close} />}
        onClose={close}>
        <TrailLegend />
      </Dialog>
    </>
  );
};
