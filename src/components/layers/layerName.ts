import type {MapLayer} from '@/model/layers/types';
import {i18n} from '@/translations/i18n';

export const layerName = ({name}: MapLayer) =>
  i18n.language === 'ja' ? name.ja : name.en;

export const layerNames = (layers: MapLayer[]) =>
  layers.map(layerName).join(i18n.language === 'ja' ? '、' : ', ');

/** What a download holds: the terrain, always, and these maps. */
export const storedNames = (layers: MapLayer[]) =>
  [i18n.t('layers.terrain'), ...layers.map(layerName)].join(' + ');
