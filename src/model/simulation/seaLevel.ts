import {PACKING_SKSL} from '@/model/elevation/heightGrid';
import type {
  CellWindow,
  ElevationService,
  HeightGrid,
} from '@/model/elevation/types';
import {mercatorX, mercatorY, TILE_CELLS} from '@/model/geo/mercator';
import {RADIANS} from '@/model/geo/sphere';
import type {LivePicture} from '@/model/pictures/livePicture';
import {skslColour} from '@/model/pictures/skslColour';
import type {Viewport} from '@/model/scene/types';
import {heightPainter} from '@/model/simulation/heightPainter';

export const SEA_LEVEL_RANGE_M = {min: -10, max: 100};
export const SEA_COLOURS = {
  shallow: '#29B6F6A6',
  deep: '#0D47A1C4',
  noDepth: '#5B6B7A8C',
};
const DEEP_CM = 1500;

const SKSL = `
uniform shader heights;
uniform float levelCm;
uniform float emptyIsSea;
// From a pixel to a cell: a turn and scale, then a shift.
uniform float2 turn;
uniform float2 shift;
${PACKING_SKSL}
half4 main(float2 p) {
  float2 cell = shift + p.x * turn + p.y * float2(-turn.y, turn.x);
  float cm = unpackCm(heights.eval(floor(cell) + 0.5));
  if (cm == NO_DATA) {
    return half(emptyIsSea) * (levelCm < 0.0
      ? ${skslColour(SEA_COLOURS.noDepth)} : ${skslColour(SEA_COLOURS.deep)});
  }
  if (cm >= levelCm) return half4(0);
  return mix(${skslColour(SEA_COLOURS.shallow)}, ${skslColour(SEA_COLOURS.deep)},
    min(1.0, (levelCm - cm) / ${DEEP_CM}.0));
}`;

type Frame = {width: number; height: number; turn: number[]; shift: number[]};

const floodPicture = (
  grid: HeightGrid,
  levelM: number,
  {width, height, turn, shift}: Frame,
): LivePicture => ({
  kind: 'shaded',
  width,
  height,
  sksl: SKSL,
  uniforms: {
    levelCm: Math.round(levelM * 100),
    emptyIsSea: grid.state === 'missing' ? 0 : 1,
    turn,
    shift,
  },
  inputs: [{picture: grid.packed, filter: 'nearest'}],
});

/** Shades all ground under the level, whether or not water could reach it. */
export const seaLevelPainter = (elevation: ElevationService, levelM: number) =>
  heightPainter(elevation, {id: `sea-level-${levelM}`, minZoom: 0}, grid =>
    floodPicture(grid, levelM, {
      width: TILE_CELLS,
      height: TILE_CELLS,
      turn: [1, 0],
      shift: [0, 0],
    }),
  );

const MOST_PREVIEW_CELLS = 1024;

/** How the view's points fall on the cells of zoom `z`. */
const mappingOf = ({lat, lon, zoom, bearing}: Viewport, z: number) => {
  const scale = 2 ** (z - zoom - 1);
  const world = TILE_CELLS * 2 ** z;
  return {
    x: mercatorX(lon) * world,
    y: mercatorY(lat) * world,
    cos: scale * Math.cos(bearing * RADIANS),
    sin: scale * Math.sin(bearing * RADIANS),
  };
};

/** The cells under a view that is not tilted, about one a point. */
export const previewWindow = (viewport: Viewport): CellWindow => {
  const {width, height, zoom} = viewport;
  const fit = Math.log2(MOST_PREVIEW_CELLS / Math.hypot(width, height));
  const z = Math.max(1, Math.floor(zoom + 1 + Math.min(0.5, fit)));
  const {x, y, cos, sin} = mappingOf(viewport, z);
  const across = Math.abs(width * cos) + Math.abs(height * sin);
  const down = Math.abs(width * sin) + Math.abs(height * cos);
  return {
    z,
    left: Math.floor(x - across / 2),
    top: Math.floor(y - down / 2),
    width: Math.ceil(across) + 1,
    height: Math.ceil(down) + 1,
  };
};

/** The same shading as one picture of the whole view, for a slider in motion. */
export const seaLevelPreview = (
  grid: HeightGrid,
  viewport: Viewport,
  levelM: number,
) => {
  const {width, height} = viewport;
  const {x, y, cos, sin} = mappingOf(viewport, grid.window.z);
  return floodPicture(grid, levelM, {
    width,
    height,
    turn: [cos, sin],
    shift: [
      x - grid.window.left - (width * cos - height * sin) / 2,
      y - grid.window.top - (width * sin + height * cos) / 2,
    ],
  });
};
