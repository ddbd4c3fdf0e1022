import {factsOf, itemName} from '@/components/records/itemName';
import {formatLatLon} from '@/model/geo/coordinates';
import {bearingDeg, distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {
  isPlaceKind,
  type FeatureKind,
  type Place,
  type Spot,
} from '@/model/search/types';
import {formatDistance, formatHeight, type Units} from '@/model/units/format';
import {describeBearing} from '@/translations/describeGuidance';
import {i18n} from '@/translations/i18n';

const kindName = (kind: FeatureKind) =>
  isPlaceKind(kind)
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

/** Closer than this, a direction is only noise. */
const SAME_PLACE_M = 5;

const wayTo = (from: LatLon, to: LatLon, units: Units) => {
  const [awayM, bearing] = [distanceM(from, to), bearingDeg(from, to)];
  if (awayM < SAME_PLACE_M) return undefined;
  return {
    distance: formatDistance(awayM, units),
    degrees: Math.round(bearing) % 360,
    direction: describeBearing(bearing),
  };
};

export const wayFromCentre = (centre: LatLon, spot: LatLon, units: Units) => {
  const way = wayTo(centre, spot, units);
  return way ? i18n.t('search.away', way) : i18n.t('search.at_centre');
};

export const wayFromWalker = (fix: LatLon, spot: LatLon, units: Units) => {
  const way = wayTo(fix, spot, units);
  return way ? i18n.t('search.from_you', way) : i18n.t('search.at_you');
};

export const joinFacts = (facts: (string | false | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
