import type {Overlay} from '@/model/customMaps/readOverlays';
import {centreOf} from '@/model/geo/bounds';
import {latOfMercator, lonOfMercator} from '@/model/geo/mercator';
import {RADIANS, wrapDegrees} from '@/model/geo/sphere';
import type {Bounds, TileId} from '@/model/geo/types';
import type {Picture, Pixels} from '@/model/pictures/types';

export const TILE_PX = 512;

const CLEAR: Pixels = {
  kind: 'pixels',
  width: 1,
  height: 1,
  rgba: new Uint8Array(4),
};

// Within one tile, latitude is a quadratic of the row to well under a pixel.
const OVERLAY_SKSL = `
uniform shader under;
uniform shader sheet;
uniform float2 origin;
uniform float2 across;
uniform float2 down;
uniform float2 bend;
uniform float2 size;
half4 main(float2 at) {
  float2 share = at / ${TILE_PX}.0;
  float2 source = origin + share.x * across + share.y * (down + share.y * bend);
  half4 below = under.eval(at);
  float2 inside = min(source, size - source);
  if (min(inside.x, inside.y) < -0.01) return below;
  half4 above = sheet.eval(source);
  return above + below * (1.0 - above.a);
}`;

const SHRINK_SKSL = `
uniform shader northWest;
uniform shader northEast;
uniform shader southWest;
uniform shader southEast;
half4 main(float2 at) {
  float2 whole = at * 2.0;
  float2 part = mod(whole, ${TILE_PX}.0);
  bool isWest = whole.x < ${TILE_PX}.0;
  if (whole.y < ${TILE_PX}.0) return isWest ? northWest.eval(part) : northEast.eval(part);
  return isWest ? southWest.eval(part) : southEast.eval(part);
}`;

/** Turns offsets in degrees about a box's centre, as they turn on the ground. */
const turn = (box: Bounds, degrees: number, east: number, north: number) => {
  const squeeze = Math.cos(centreOf(box).lat * RADIANS);
  const [sin, cos] = [Math.sin(degrees * RADIANS), Math.cos(degrees * RADIANS)];
  return {
    east: east * cos - (north * sin) / squeeze,
    north: east * squeeze * sin + north * cos,
  };
};

/** The box around an overlay once it is turned. */
export const reachOf = ({box, rotation}: Overlay): Bounds => {
  const corners = [1, -1].map(side =>
    turn(
      box,
      rotation,
      (side * (box.east - box.west)) / 2,
      (box.north - box.south) / 2,
    ),
  );
  const halfWidth = Math.max(...corners.map(({east}) => Math.abs(east)));
  const halfHeight = Math.max(...corners.map(({north}) => Math.abs(north)));
  const {lat, lon} = centreOf(box);
  const west = wrapDegrees(lon - halfWidth);
  return {
    west,
    east: west + 2 * halfWidth,
    south: lat - halfHeight,
    north: lat + halfHeight,
  };
};

const crop = (
  whole: Pixels,
  [left, top]: number[],
  [right, bottom]: number[],
) => {
  const [width, height] = [right - left, bottom - top];
  const rgba = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((top + row) * whole.width + left) * 4;
    rgba.set(whole.rgba.subarray(start, start + width * 4), row * width * 4);
  }
  return {kind: 'pixels', width, height, rgba} satisfies Pixels;
};

/** Draws an overlay's share of a tile over `under`, if it has a share. */
export const drawOverlay = (
  {z, x, y}: TileId,
  {box, rotation, width, height}: Overlay,
  pixels: Pixels,
  under?: Picture,
): Picture | undefined => {
  const centre = centreOf(box);
  const middle = wrapDegrees(lonOfMercator((x + 0.5) / 2 ** z) - centre.lon);
  const sourceOf = (right: number, below: number) => {
    const {east, north} = turn(
      box,
      -rotation,
      middle + ((right - 0.5) * 360) / 2 ** z,
      latOfMercator((y + below) / 2 ** z) - centre.lat,
    );
    return [
      (0.5 + east / (box.east - box.west)) * width,
      (0.5 - north / (box.north - box.south)) * height,
    ];
  };
  const corners = [0, 1, 2, 3].map(at => sourceOf(at & 1, at >> 1));
  const [first, right, last] = corners;
  const half = sourceOf(0, 0.5);
  const each = (value: (axis: number) => number) => [value(0), value(1)];

  // Only the part under the tile goes to the GPU, whose textures have a limit.
  const from = each(i =>
    Math.max(0, Math.floor(Math.min(...corners.map(at => at[i]))) - 1),
  );
  const to = each(i =>
    Math.min(
      [width, height][i],
      Math.ceil(Math.max(...corners.map(at => at[i]))) + 1,
    ),
  );
  if (to[0] <= from[0] || to[1] <= from[1]) return under;

  return {
    kind: 'shaded',
    width: TILE_PX,
    height: TILE_PX,
    sksl: OVERLAY_SKSL,
    uniforms: {
      origin: each(i => first[i] - from[i]),
      across: each(i => right[i] - first[i]),
      down: each(i => 4 * half[i] - 3 * first[i] - last[i]),
      bend: each(i => 2 * (first[i] + last[i]) - 4 * half[i]),
      size: each(i => to[i] - from[i]),
    },
    inputs: [
      {picture: under ?? CLEAR, filter: 'nearest'},
      {picture: crop(pixels, from, to), filter: 'linear'},
    ],
  };
};

/** A tile from its four children, in reading order. */
export const shrinkTiles = (children: (Pixels | undefined)[]): Picture => ({
  kind: 'shaded',
  width: TILE_PX,
  height: TILE_PX,
  sksl: SHRINK_SKSL,
  uniforms: {},
  inputs: children.map(child => ({picture: child ?? CLEAR, filter: 'linear'})),
});
