import {centreOf} from '@/model/geo/bounds';
import {distanceM, wrapDegrees} from '@/model/geo/sphere';
import type {Bounds, LatLon} from '@/model/geo/types';
import type {ItemSummary} from '@/model/records/types';

/** `awayM` is 0 inside the item's box, and with no position. */
export type Target = ItemSummary & {awayM: number};

const clamp = (value: number, low: number, high: number) =>
  Math.min(Math.max(value, low), high);

const distanceToBoxM = (from: LatLon, box: Bounds) => {
  const middle = centreOf(box).lon;
  const reach = (box.east - box.west) / 2;
  return distanceM(from, {
    lat: clamp(from.lat, box.south, box.north),
    lon: middle + clamp(wrapDegrees(from.lon - middle), -reach, reach),
  });
};

/** What can be navigated, nearest first and then newest first. */
export const rankTargets = (
  items: readonly ItemSummary[],
  here: LatLon | null,
): Target[] =>
  items
    .flatMap(item =>
      item.bounds && (item.state ?? 'done') === 'done'
        ? {
            ...item,
            awayM: here ? Math.round(distanceToBoxM(here, item.bounds)) : 0,
          }
        : [],
    )
    .sort((a, b) => a.awayM - b.awayM || b.createdAt - a.createdAt);
