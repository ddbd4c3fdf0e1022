import type {LatLon} from '@/model/geo/types';
import type {ItemSummary} from '@/model/records/types';
import type {NameLanguage, PlaceKind} from '@/model/trails/places';

/** What has no sign or label of its own on the map, but can still be found. */
const UNSIGNED_KINDS = ['road', 'cableway', 'park', 'other'] as const;

export type FeatureKind = PlaceKind | (typeof UNSIGNED_KINDS)[number];

export const isPlaceKind = (kind: FeatureKind): kind is PlaceKind =>
  !UNSIGNED_KINDS.some(each => each === kind);

/** A named feature of the map. A line or an area is one point on it. */
export type Place = LatLon & {
  kind: FeatureKind;
  /** As written on the ground. */
  name: string;
  names: Record<NameLanguage, string>;
  eleM?: number;
};

/** What a search or a tap gives: a feature, one of the user's items, or bare ground. */
export type Spot = LatLon &
  (
    | {type: 'feature'; place: Place}
    | {type: 'own'; item: ItemSummary}
    | {type: 'ground'}
  );
