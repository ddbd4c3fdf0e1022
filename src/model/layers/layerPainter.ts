import {ancestorAt, TILE_CELLS} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {PaintedTile, Picture, TilePainter} from '@/model/pictures/types';
import {pictureWidth} from '@/model/tiles/contents';
import type {TileSet, TileSource} from '@/model/tiles/types';

/** Any coarser, and a blurred overview would pass for a stored map. */
export const STAND_IN_ZOOMS = 2;
/** Any coarser, and nothing can be made out under a base map's hatch. */
const BACKDROP_ZOOMS = 5;
/** The terrain goes on without a slow map tile, which is added when it comes. */
const PATIENCE_MS = 1_500;

/**
 * A base with no tile is hatched, and an overlay is clear where it has no data.
 * A map drawn into the terrain never hatches it or holds it up.
 */
export type LayerRole = 'base' | 'overlay' | 'inTerrain';

const ENLARGE = `
uniform shader parent;
uniform float2 origin;
uniform float share;
half4 main(float2 at) { return parent.eval(origin + at * share); }`;

const pictureOf = (bytes: Uint8Array, tile: TileId, z: number): Picture => {
  const picture = {kind: 'encoded', bytes} as const;
  if (z === tile.z) return picture;
  const width = pictureWidth(bytes) ?? TILE_CELLS;
  const parts = 2 ** (tile.z - z);
  return {
    kind: 'shaded',
    width,
    height: width,
    sksl: ENLARGE,
    uniforms: {
      origin: [tile.x, tile.y].map(place => ((place % parts) * width) / parts),
      share: 1 / parts,
    },
    inputs: [{picture, filter: 'linear'}],
  };
};

export const layerPainter = (
  source: TileSource,
  set: TileSet,
  role: LayerRole,
): TilePainter => {
  const reach = role === 'base' ? BACKDROP_ZOOMS : STAND_IN_ZOOMS;
  const patienceMs = role === 'inTerrain' ? PATIENCE_MS : undefined;
  const gap = role === 'inTerrain' ? 'standIn' : 'missing';

  const fromAncestor = async (
    tile: TileId,
    wantedZoom: number,
    signal?: AbortSignal,
  ): Promise<PaintedTile> => {
    const coarsest = Math.max(set.minZoom, wantedZoom - reach);
    for (let z = wantedZoom - 1; z >= coarsest; z--) {
      const request = {signal, storedOnly: true};
      const stored = await source.get(set, ancestorAt(tile, z), request);
      const state = wantedZoom - z <= STAND_IN_ZOOMS ? 'standIn' : gap;
      if (stored.status === 'found') {
        return {picture: pictureOf(stored.bytes, tile, z), state};
      }
      if (stored.status === 'absent' && role !== 'base') {
        return {picture: null, state};
      }
    }
    return {picture: null, state: gap};
  };

  return {
    id: `${role}-${set.id}`,
    // A base is hatched, not blank, at the zooms that it lacks.
    minZoom: role === 'base' ? 0 : set.minZoom,
    maxZoom: set.maxZoom,
    bounds: role === 'base' || set.boundedFromZoom ? undefined : set.bounds,
    isOpaque: false,
    paint: async (tile, {signal}) => {
      const z = Math.min(tile.z, set.maxZoom);
      const request = {signal, patienceMs};
      const result = await source.get(set, ancestorAt(tile, z), request);
      if (result.status === 'unreachable') return fromAncestor(tile, z, signal);
      if (result.status === 'found') {
        return {picture: pictureOf(result.bytes, tile, z), state: 'complete'};
      }
      if (role === 'base') return {picture: null, state: 'missing'};
      const {isProvisional} = result;
      // The terrain is painted again for a map that is not complete.
      const isPending = isProvisional && role === 'inTerrain';
      return {
        picture: null,
        state: isPending ? 'standIn' : 'complete',
        isProvisional,
      };
    },
  };
};
