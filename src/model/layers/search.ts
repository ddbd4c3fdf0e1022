import {contains} from '@/model/geo/bounds';
import type {LatLon} from '@/model/geo/types';
import type {LayerCategory, MapLayer} from '@/model/layers/types';

/** Japanese keyboards often give full-width digits and letters. */
const folded = (text: string) => text.normalize('NFKC').toLowerCase();

/** The layers with every word in a name of either language, or in their category. */
export const searchLayers = (
  layers: MapLayer[],
  query: string,
  categoryName: (category: LayerCategory) => string,
) => {
  const words = folded(query).split(/\s+/);
  return layers.filter(({name, category}) => {
    const text = folded([name.en, name.ja, categoryName(category)].join(' '));
    return words.every(word => text.includes(word));
  });
};

export const coversPlace = ({bounds}: MapLayer, place: LatLon | null) =>
  !bounds || !place || contains(bounds, place);

/** The same order, but with the maps of other places last. */
export const localFirst = <Entry>(
  entries: readonly Entry[],
  isLocal: (entry: Entry) => boolean,
) => [...entries.filter(isLocal), ...entries.filter(entry => !isLocal(entry))];
