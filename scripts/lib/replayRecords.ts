import {boundsOf} from '@/model/geo/bounds';
import type {Item} from '@/model/records/types';
import type {TripPorts} from '@/model/trip/types';

/** As much of the record store as a trip uses, in memory. */
export const createReplayRecords = (
  stored: readonly Item[],
): TripPorts['records'] => {
  const byId = new Map(stored.map(item => [item.id, item]));
  const isOpen = (item: Item) => item.kind === 'track' && item.state !== 'done';
  return {
    list: async (query = {}) =>
      [...byId.values()]
        .filter(
          item =>
            (query.kinds?.includes(item.kind) ?? true) &&
            (query.ids?.includes(item.id) ?? true) &&
            (!query.isOpen || isOpen(item)),
        )
        .map(item =>
          item.kind === 'point' ? {...item, bounds: boundsOf([item])} : item,
        ),
    get: async id => byId.get(id),
    async apply({items = [], remove = []}) {
      for (const id of remove) byId.delete(id);
      for (const item of items) byId.set(item.id, item);
    },
    async extendTrack(id, points, {state}) {
      const track = byId.get(id);
      if (track?.kind !== 'track') throw new Error(`${id} is no track`);
      for (const point of points) track.points.push(point);
      track.state = state;
    },
    isChanging: () => false,
    onChange: () => () => {},
  };
};
