import type {ElevationService} from '@/model/elevation/types';
import {TILE_CELLS} from '@/model/geo/mercator';
import type {TilePainter} from '@/model/pictures/types';
import type {Scene} from '@/model/scene/types';

// Signed centimetres become Terrain-RGB's tenths of a metre above -10,000 m.
const TERRAIN_RGB_SKSL = `
uniform shader heights;
half4 main(float2 at) {
  float3 bytes = floor(float3(heights.eval(at).rgb) * 255 + 0.5);
  float high = bytes.r >= 128 ? bytes.r - 256 : bytes.r;
  float cm = high * 65536 + bytes.g * 256 + bytes.b;
  float tenths = floor((cm < -8e6 ? 0 : cm) / 10 + 0.5) + 100000;
  float3 digits = floor(tenths / float3(65536, 256, 1));
  return half4((digits - 256 * floor(digits / 256)) / 255, 1);
}`;

export const groundPainter = (elevation: ElevationService): TilePainter => ({
  id: 'ground',
  minZoom: 0,
  maxZoom: 15,
  isOpaque: true,
  paint: async ({z, x, y}, {signal}) => {
    const size = {width: TILE_CELLS, height: TILE_CELLS};
    const corner = {left: x * TILE_CELLS, top: y * TILE_CELLS};
    const {packed, state} = await elevation.grid(
      {z, ...corner, ...size},
      {signal},
    );
    const inputs = [{picture: packed, filter: 'nearest' as const}];
    return {
      state,
      picture: {
        kind: 'shaded',
        ...size,
        sksl: TERRAIN_RGB_SKSL,
        uniforms: {},
        inputs,
      },
    };
  },
});

/** Lifts the rest of a scene onto the terrain. */
export const groundScene = (
  painter: TilePainter,
  exaggeration: number,
): Scene => ({
  sources: {ground: {type: 'raster-dem', painter}},
  layers: [],
  terrain: {source: 'ground', exaggeration},
});
