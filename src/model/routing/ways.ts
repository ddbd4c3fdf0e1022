import {VectorTile, type VectorTileFeature} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

/** The first zoom that holds every path. */
export const WAY_ZOOM = 14;
/** A tile's width in the units that ways are measured in. */
export const EXTENT = 4096;

/** A line that may be walked, in a tile's units. It can run past the tile's edges. */
export type Way = {
  points: {x: number; y: number}[];
  /** 0 on the ground; above it on a bridge, and below it in a tunnel. */
  level: number;
};

type Tags = VectorTileFeature['properties'];

const WALKED_CLASSES = new Set<unknown>([
  'path',
  'track',
  'pier',
  'service',
  'minor',
  'tertiary',
  'secondary',
  'primary',
  'trunk',
]);
const OPEN = new Set<unknown>(['yes', 'designated', 'permissive', 'official']);
const CLOSED = new Set<unknown>(['no', 'private']);
const LINE = 2;
const FEATURES_PER_PAUSE = 64;

const isWalkable = ({class: kind, foot, access, brunnel}: Tags) =>
  WALKED_CLASSES.has(kind) &&
  (OPEN.has(foot) ||
    !(
      CLOSED.has(foot) ||
      CLOSED.has(access) ||
      (kind === 'trunk' && brunnel === 'tunnel')
    ));

const levelOf = ({layer, brunnel}: Tags) =>
  Number(layer) || (brunnel === 'bridge' ? 1 : brunnel === 'tunnel' ? -1 : 0);

/** The ways of a vector tile that are open to walkers. A square is walked along its edge. */
export const readWays = async (
  bytes: Uint8Array,
  pace: () => Promise<void>,
) => {
  const layer = new VectorTile(new PbfReader(bytes)).layers.transportation;
  const ways: Way[] = [];
  for (let index = 0; index < (layer?.length ?? 0); index++) {
    if (index % FEATURES_PER_PAUSE === 0) await pace();
    const feature = layer.feature(index);
    const tags = feature.properties;
    if (feature.type < LINE || !isWalkable(tags)) continue;
    const scale = EXTENT / feature.extent;
    for (const points of feature.loadGeometry()) {
      if (scale !== 1) for (const point of points) point._mult(scale);
      ways.push({points, level: levelOf(tags)});
    }
  }
  return ways;
};
