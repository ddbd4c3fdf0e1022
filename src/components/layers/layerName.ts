import {catalogueLayer} from '@/model/layers/catalogue';
import type {MapLayer} from '@/model/layers/types';
import {i18n} from '@/translations/i18n';

export const layerName = ({name}: MapLayer) =>
  i18n.language === 'ja' ? name.ja : name.en;

const listed = (names: string[]) =>
  names.join(i18n.language === 'ja' ? '、' : ', ');

export const layerNames = (layers: MapLayer[]) => listed(layers.map(layerName));

/** A download's sets by their ids. Those that are no map are its heights. */
export const setNames = (ids: string[]) => {
  const names = ids
    .map(catalogueLayer)
    .map(layer => (layer ? layerName(layer) : i18n.t('downloads.heights')));
  return listed([...new Set(names)]);
};

/** What a download holds: the terrain, always, and these maps. */
export const storedNames = (layers: MapLayer[]) =>
  [i18n.t('layers.terrain'), ...layers.map(layerName)].join(' + ');
