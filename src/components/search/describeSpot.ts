import {factsOf, itemName} from '@/components/records/itemName';
import {formatLatLon} from '@/model/geo/coordinates';
import type {FeatureKind, Place, Spot} from '@/model/search/types';
import type {PlaceKind} from '@/model/trails/places';
import {formatHeight, type Units} from '@/model/units/format';
import {i18n} from '@/translations/i18n';

export const isOnTrailMap = (kind: FeatureKind): kind is PlaceKind =>
  kind !== 'road' && kind !== 'park' && kind !== 'other';

const kindName = (kind: FeatureKind) =>
  isOnTrailMap(kind)
    ? i18n.t(`trails.kinds.${kind}`)
    : i18n.t(`search.kinds.${kind}`);

export const placeName = ({names}: Place) =>
  names[i18n.language === 'ja' ? 'ja' : 'en'];

/** In the app's language where the data have it. Bare ground goes by its coordinates. */
export const spotName = (spot: Spot) => {
  if (spot.type === 'ground') return formatLatLon(spot);
  if (spot.type === 'own') return itemName(spot.item);
  return placeName(spot.place) || kindName(spot.place.kind);
};

/** What it is, and the name on its signposts where that differs. */
export const spotFacts = (spot: Spot, units: Units) => {
  if (spot.type === 'ground') return [];
  if (spot.type === 'own') {
    const kind = i18n.t(`records.kinds.${spot.item.kind}`);
    return [kind, factsOf(spot.item, units)];
  }
  const {name, kind, eleM} = spot.place;
  return [
    name === placeName(spot.place) ? '' : name,
    name && kindName(kind),
    eleM === undefined ? '' : formatHeight(eleM, units),
  ];
};

export const joinFacts = (facts: (string | false | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
