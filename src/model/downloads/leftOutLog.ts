import {createNanoEvents} from 'nanoevents';
import QuickLRU from 'quick-lru';

import {mercatorX, mercatorY, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Camera} from '@/model/scene/types';
import type {TileSet} from '@/model/tiles/types';

const TILES_KEPT = 256;
/** From the middle of a phone's screen to a tile's middle, at most. */
const REACH_TILES = 2;

const isInView = (
  tile: TileId,
  {maxZoom}: TileSet,
  {lat, lon, zoom}: Camera,
) => {
  const shownZoom = Math.min(maxZoom, Math.round(zoom + 1));
  const count = 2 ** tile.z;
  return (
    tile.z === shownZoom &&
    Math.abs(mercatorX(lon) * count - tile.x - 0.5) < REACH_TILES &&
    Math.abs(mercatorY(lat) * count - tile.y - 0.5) < REACH_TILES
  );
};

/** Remembers the tiles at which a map was left out for want of a stored copy. */
export const createLeftOutLog = () => {
  const events = createNanoEvents<{change(): void}>();
  const tiles = new QuickLRU<string, {setId: string; tile: TileId}>({
    maxSize: TILES_KEPT,
  });
  return {
    report: (setId: string, tile: TileId, isLeftOut: boolean) => {
      const key = `${setId}/${tileKey(tile)}`;
      if (tiles.has(key) === isLeftOut) return;
      if (isLeftOut) tiles.set(key, {setId, tile});
      else tiles.delete(key);
      events.emit('change');
    },
    isLeftOut: (set: TileSet, camera: Camera) =>
      [...tiles.values()].some(
        ({setId, tile}) => setId === set.id && isInView(tile, set, camera),
      ),
    listen: (listener: () => void) => events.on('change', listener),
  };
};
