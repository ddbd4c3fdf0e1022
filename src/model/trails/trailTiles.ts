import {createPacer} from '@/model/async/pacer';
import type {TileId} from '@/model/geo/types';
import {TRAIL_MAP} from '@/model/layers/catalogue';
import type {VectorSource} from '@/model/scene/types';
import type {TileResult, TileSource} from '@/model/tiles/types';
import {withFinerClasses, withFinerLayers} from '@/model/trails/mergeLayers';

/**
 * The service leaves half of the paths and all huts out of the zoom before its
 * last, which is the one that a walker plans at. They are taken from the last.
 */
const PLANNING_ZOOM = TRAIL_MAP.maxZoom - 1;
export const FINER_LAYERS = ['transportation', 'poi'];
/** A whole day's walk fits the screen one zoom further out, where only its ways are taken. */
const DAY_ZOOM = PLANNING_ZOOM - 1;
const WALKED_CLASSES = ['path', 'track', 'service', 'aerialway'];
/** A tile of that zoom this large is a city, whose sixteen finer ones weigh megabytes. */
const CITY_TILE_BYTES = 200_000;
/** The plain tile is shown when the finer ones are slow, and mended once they come. */
const PATIENCE_MS = 1_500;

const bytesOf = (result: TileResult) =>
  result.status === 'found' ? result.bytes : new Uint8Array();

const isSettled = (result: TileResult) =>
  result.status === 'absent'
    ? !result.isProvisional
    : result.status === 'found';

/** The tiles of the last zoom inside one, by rows from the north-west. */
const finestIn = ({z, x, y}: TileId) => {
  const across = 2 ** (TRAIL_MAP.maxZoom - z);
  return Array.from({length: across ** 2}, (_, at) => ({
    z: TRAIL_MAP.maxZoom,
    x: across * x + (at % across),
    y: across * y + Math.floor(at / across),
  }));
};

/**
 * The trail map's tiles. One that cannot be had is empty, and hides no ground.
 * In 3D the coarser tiles are distant ground, which is not worth finer ways.
 */
export const trailTiles = (source: TileSource, is3d = false): VectorSource => ({
  type: 'vector',
  id: TRAIL_MAP.id,
  minZoom: TRAIL_MAP.minZoom,
  maxZoom: TRAIL_MAP.maxZoom,
  read: async (tile, {signal, isPatient} = {}) => {
    const patienceMs = isPatient ? undefined : PATIENCE_MS;
    const own = source.get(TRAIL_MAP, tile, {signal});
    const isCountry = (result: TileResult) =>
      result.status === 'found' && result.bytes.length < CITY_TILE_BYTES;
    const takesFiner =
      tile.z === PLANNING_ZOOM ||
      (tile.z === DAY_ZOOM && !is3d && isCountry(await own));
    const results = await Promise.all([
      own,
      ...(takesFiner ? finestIn(tile) : []).map(each =>
        source.get(TRAIL_MAP, each, {signal, patienceMs}),
      ),
    ]);
    const [bytes, ...finer] = results.map(bytesOf);
    const hasAll = results.every(({status}) => status !== 'unreachable');
    // The screen asks again about a 404 that may be an outage; a print cannot.
    const isComplete = isPatient ? hasAll : results.every(isSettled);
    // A download holds whole tiles of the planning zoom, but only parts of a coarser one.
    if (!takesFiner || (tile.z === PLANNING_ZOOM && !isComplete)) {
      return {bytes, isComplete};
    }
    try {
      const pace = createPacer({signal});
      const ways = {
        layer: 'transportation',
        classes: WALKED_CLASSES,
        isWhole: isComplete,
      };
      const merged = await (tile.z === PLANNING_ZOOM
        ? withFinerLayers(bytes, finer, FINER_LAYERS, pace)
        : withFinerClasses(bytes, finer, ways, pace));
      return {bytes: merged, isComplete};
    } catch (error) {
      if (signal?.aborted) throw error;
      console.warn('A trail tile could not be read', error);
      return {bytes, isComplete: false};
    }
  },
});
