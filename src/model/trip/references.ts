import {centreOf} from '@/model/geo/bounds';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {withRealNames} from '@/model/guidance/placeNames';
import type {ItemSummary} from '@/model/records/types';
import type {NamedPlace} from '@/model/trip/types';

/** From further off, a saved point tells nobody where the walker is. */
const FURTHEST_M = 40_000;

/**
 * The places to tell a position from, nearest first. The map's own is always
 * among them, since a rescuer does not know the user's saved points.
 */
export const referencesFor = (
  here: LatLon,
  mapped: NamedPlace | undefined,
  savedPoints: readonly ItemSummary[],
): NamedPlace[] => {
  const withinM = mapped ? distanceM(here, mapped) : FURTHEST_M;
  const nearer = savedPoints.flatMap(({name, bounds}) => {
    const place = bounds && {...centreOf(bounds), name};
    const awayM = place ? distanceM(here, place) : Infinity;
    return place && awayM < withinM ? [{...place, awayM}] : [];
  });
  const [own] = withRealNames(nearer).sort((a, b) => a.awayM - b.awayM);
  return [own?.name === mapped?.name ? undefined : own, mapped].filter(
    place => !!place,
  );
};
