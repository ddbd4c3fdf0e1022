import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {Button} from '@/components/buttons/Button';
import {Sheet} from '@/components/dialogs/Sheet';
import {Choice} from '@/components/inputs/Choice';
import {LayerBrowser} from '@/components/layers/LayerBrowser';
import {layerName, storedNames} from '@/components/layers/layerName';
import {ListRow} from '@/components/lists/ListRow';
import {layersOf, type Contents} from '@/model/downloads/contents';
import {CATALOGUE, TRAIL_MAP, TRAILS_ID} from '@/model/layers/catalogue';
import type {MapLayer} from '@/model/layers/types';
import type {Camera} from '@/model/scene/types';
import {formatBytes} from '@/model/units/format';
import {colors} from '@/theme';

type Props = {
  contents: Contents;
  /** Listed whether they are chosen or not. */
  offered: MapLayer[];
  camera: Camera | null;
  bytes: number | undefined;
  onChange: (change: Partial<Contents>) => void;
  onClose: () => void;
};

/** Chooses the maps of a download, and says why some cannot be in it. */
export const ContentsSheet = ({
  contents,
  offered,
  camera,
  bytes,
  onChange,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const [listed, setListed] = useState([...offered, ...layersOf(contents)]);
  const {layerIds} = contents;

  const choose = ({id}: MapLayer, isChosen: boolean) => {
    const others = layerIds.filter(each => each !== id);
    onChange({layerIds: isChosen ? [...others, id] : others});
  };

  if (isBrowsing) {
    return (
      <LayerBrowser
        title={t('downloads.pick.add_map')}
        camera={camera}
        chosenIds={[TRAILS_ID, ...layerIds]}
        onClose={() => setIsBrowsing(false)}
        onPick={layer => {
          setIsBrowsing(false);
          if (layer.id === TRAILS_ID) return;
          setListed([...listed, layer]);
          if (!layer.restriction) choose(layer, true);
        }}
      />
    );
  }

  const row = (layer: MapLayer) => {
    const isChosen = layerIds.includes(layer.id);
    return layer.restriction ? (
      <ListRow
        key={layer.id}
        isFlush
        icon="block"
        title={layerName(layer)}
        description={t(`downloads.pick.${layer.restriction}`)}
      />
    ) : (
      <ListRow
        key={layer.id}
        isFlush
        role="checkbox"
        isChecked={isChosen}
        icon={isChosen ? 'check-box' : 'check-box-outline-blank'}
        iconColor={colors.primary}
        title={layerName(layer)}
        onPress={() => choose(layer, !isChosen)}
      />
    );
  };

  return (
    <Sheet
      isOpen
      size="fitted"
      title={
        bytes === undefined
          ? t('downloads.pick.contents')
          : t('downloads.pick.contents_sized', {size: formatBytes(bytes)})
      }
      onClose={onClose}>
      <View>
        <Choice
          label={t('downloads.pick.heights')}
          options={(['coarse', 'walking', 'full'] as const).map(value => ({
            value,
            label: t(`downloads.pick.heights_names.${value}`),
          }))}
          value={contents.heights}
          onChange={heights => onChange({heights})}
        />
        <Text>{t(`downloads.pick.heights_hints.${contents.heights}`)}</Text>
      </View>
      <View>
        <ListRow
          isFlush
          icon="check"
          iconColor={colors.primary}
          title={storedNames([TRAIL_MAP])}
          description={t('downloads.pick.always')}
        />
        {CATALOGUE.filter(layer => listed.includes(layer)).map(row)}
      </View>
      <Button
        variant="outlined"
        icon="add"
        label={t('downloads.pick.add_map')}
        onPress={() => setIsBrowsing(true)}
      />
      {layerIds.length > 0 && (
        <View>
          <Choice
            label={t('downloads.pick.detail')}
            options={(['light', 'full'] as const).map(value => ({
              value,
              label: t(`downloads.pick.${value}`),
            }))}
            value={contents.detail}
            onChange={detail => onChange({detail})}
          />
          <Text>{t('downloads.pick.light_hint')}</Text>
        </View>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
};
