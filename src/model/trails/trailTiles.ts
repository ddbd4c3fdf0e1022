import {createPacer} from '@/model/async/pacer';
import type {TileId} from '@/model/geo/types';
import {TRAIL_MAP} from '@/model/layers/catalogue';
import type {VectorSource} from '@/model/scene/types';
import type {TileResult, TileSource} from '@/model/tiles/types';
import {withFinerLayers} from '@/model/trails/mergeLayers';

/**
 * The service leaves half of the paths and all huts out of the zoom before its
 * last, which is the one that a walker plans at. They are taken from the last.
 */
const PLANNING_ZOOM = TRAIL_MAP.maxZoom - 1;
export const FINER_LAYERS = ['transportation', 'poi'];
/** The plain tile is shown when its quarters are slow, and mended once they come. */
const PATIENCE_MS = 1_500;

const bytesOf = (result: TileResult) =>
  result.status === 'found' ? result.bytes : new Uint8Array();

const isSettled = (result: TileResult) =>
  result.status === 'absent'
    ? !result.isProvisional
    : result.status === 'found';

const quartersOf = ({z, x, y}: TileId) =>
  [0, 1, 2, 3].map(quarter => ({
    z: z + 1,
    x: 2 * x + (quarter & 1),
    y: 2 * y + (quarter >> 1),
  }));

/** The trail map's tiles. One that cannot be had is empty, and hides no ground. */
export const trailTiles = (source: TileSource): VectorSource => ({
  type: 'vector',
  id: TRAIL_MAP.id,
  minZoom: TRAIL_MAP.minZoom,
  maxZoom: TRAIL_MAP.maxZoom,
  read: async (tile, {signal, isPatient} = {}) => {
    const finer = tile.z === PLANNING_ZOOM ? quartersOf(tile) : [];
    const patienceMs = isPatient ? undefined : PATIENCE_MS;
    const results = await Promise.all([
      source.get(TRAIL_MAP, tile, {signal}),
      ...finer.map(each => source.get(TRAIL_MAP, each, {signal, patienceMs})),
    ]);
    const [bytes, ...quarters] = results.map(bytesOf);
    const hasAll = results.every(({status}) => status !== 'unreachable');
    // The screen asks again about a 404 that may be an outage; a print cannot.
    const isComplete = isPatient ? hasAll : results.every(isSettled);
    if (!isComplete || finer.length === 0) return {bytes, isComplete};
    try {
      const pace = createPacer({signal});
      const merged = await withFinerLayers(bytes, quarters, FINER_LAYERS, pace);
      return {bytes: merged, isComplete};
    } catch (error) {
      if (signal?.aborted) throw error;
      console.warn('A trail tile could not be read', error);
      return {bytes, isComplete: false};
    }
  },
});
