import Constants from 'expo-constants';

import {createIdleQueue} from '@/model/async/idleQueue';
import {heightSetOf} from '@/model/elevation/sources';
import type {Picture, TilePainter} from '@/model/pictures/types';
import {createTerrainPainter} from '@/model/relief/createTerrainPainter';
import {keepDrawnTiles, type KeepTile} from '@/model/relief/keepDrawnTiles';
import {specimensOf} from '@/model/relief/specimens';
import type {TerrainLook} from '@/model/relief/types';
import {tileOfKey} from '@/model/tiles/address';
import {createDrawnTileStore} from '@/persistence/drawnTiles/createDrawnTileStore';
import {elevation} from '@/runtime/elevation';
import {tileSource, tileStore} from '@/runtime/tiles';
import {sha256} from '@/services/digest/sha256';
import {compileWhenIdle} from '@/services/drawing/compileWhenIdle';
import {drawing} from '@/services/drawing/drawing';
import {jpegOnceShown} from '@/services/drawing/jpegOnceShown';
import {openFileStore} from '@/services/files/openFileStore';
import {keyValue} from '@/services/keyValue/keyValue';
import {store} from '@/store';

export const drawnTiles = createDrawnTileStore({
  files: openFileStore('tiles'),
  keyValue,
  sha256,
});

/** For work that can wait until the terrain is on the screen. */
export const terrainIdle = createIdleQueue();

const keepPorts = {
  store: drawnTiles,
  heights: tileStore,
  drawing,
  isOnline: () => store.getState().status.isOnline,
  renew: (key: string) => {
    const set = heightSetOf(key.split('/')[0]);
    if (set) void tileSource.get(set, tileOfKey(key));
  },
};

const encodeShown = jpegOnceShown;
const encodeWhenIdle =
  encodeShown && ((picture: Picture) => encodeShown(picture, terrainIdle));

/** Another release may merge the same files into other heights. */
const RELEASE = Constants.expoConfig?.version;

/** A palette's tiles are not kept: it changes with each edit, or with the view. */
export const terrainPainter = (look: TerrainLook, map: TilePainter | null) => {
  const keepDrawn = keepDrawnTiles({
    ...keepPorts,
    // Under a map, the relief is never shown by itself.
    jpegOnceShown: map ? undefined : encodeWhenIdle,
  });
  const keep: KeepTile = (name, paint) => {
    compileWhenIdle(terrainIdle, () => specimensOf(look));
    return terrainIdle.track(keepDrawn(`${RELEASE}/${name}`, paint));
  };
  return createTerrainPainter(
    elevation,
    look,
    map,
    look.palette ? undefined : keep,
  );
};
