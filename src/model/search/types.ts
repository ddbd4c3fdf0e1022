import type {LatLon} from '@/model/geo/types';
import type {ItemSummary} from '@/model/records/types';
import type {NameLanguage, PlaceKind} from '@/model/trails/places';

/** The map's own kinds, and what it leaves undrawn but can still be found. */
export type FeatureKind = PlaceKind | 'road' | 'park' | 'other';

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
