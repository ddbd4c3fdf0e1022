import {PACKING_SKSL} from '@/model/elevation/heightGrid';
import {channelsOf, skslColour} from '@/model/pictures/skslColour';
import type {Picture, ShadedPicture} from '@/model/pictures/types';
import {
  FINE_INSET_CELLS,
  LEVEL_TONE,
  OPEN_WATER,
  shadePicture,
  slopePicture,
} from '@/model/relief/finePasses';
import {offsetsWithin, sumOf, type Ground} from '@/model/relief/ground';
import {rampOf, type Ramp} from '@/model/relief/ramps';
import {recipeOf} from '@/model/relief/recipes';
import type {TerrainLook} from '@/model/relief/types';

/** The part of the ground to draw, in its cells; it keeps out of the margin. */
export type ReliefView = {
  left: number;
  top: number;
  cellsPerPx: number;
  widthPx: number;
  heightPx: number;
};

/** A square part of a map's picture, in shares of its width. */
export type MapPart = {
  picture: Picture;
  left: number;
  top: number;
  size: number;
};

export type ReliefOptions = {
  map?: MapPart;
  /** False spares the work of shading. */
  hasLand?: boolean;
  /** False where cells with no height may be ground that is not stored. */
  isSeaKnown?: boolean;
};

export const WATER = {open: '#a4cbe6', shore: '#c4e2f2', coast: '#5b8fb4'};
const UNKNOWN = {open: '#e6e6e8', shore: '#e6e6e8', coast: '#e6e6e8'};
const SHADOW = {coloured: '#30384c', grey: '#383838'};
const LIGHT = {coloured: '#fffdec', grey: '#ffffff'};

/** Slope classes meet over one degree, which smooths their edges. */
const BAND_EDGE = {height: 0.02, slope: 100};

const CELL_BY_CELL_SKSL = `
float3 shadeAt(float2 at) { return shade.eval(at).rgb; }
float valueAt(float2 at) { return levelled(at); }`;

const THREE_BY_THREE = offsetsWithin(1).flatMap(y =>
  offsetsWithin(1).map(x => [x + 1, y + 1]),
);

const ENLARGED_SKSL = `
uniform float softness;

// Catmull-Rom's weights turn into the B-spline's as softness goes to 1.
float4 cubic(float t) {
  float4 powers = float4(1, t, t * t, t * t * t);
  return mix(
    float4x4(0, 2, 0, 0, -1, 0, 1, 0, 2, -5, 4, -1, -1, 3, -3, 1) * powers / 2.0,
    float4x4(1, 4, 1, 0, -3, 0, 3, 0, 3, -6, 3, 0, -1, 3, -3, 1) * powers / 6.0,
    softness);
}

// One filtered read stands for the middle two cells of each four.
float3 shadeAt(float2 at) {
  float2 cell = floor(at - 0.5) + 0.5;
  float4 wx = cubic(at.x - cell.x), wy = cubic(at.y - cell.y);
  float3 across = float3(wx.x, wx.y + wx.z, wx.w), down = float3(wy.x, wy.y + wy.z, wy.w);
  float3 x = cell.x + float3(-1, wx.z / across.y, 2), y = cell.y + float3(-1, wy.z / down.y, 2);
  return ${sumOf(
    THREE_BY_THREE,
    ([i, j]) =>
      `across[${i}] * down[${j}] * shade.eval(float2(x[${i}], y[${j}])).rgb`,
  )};
}

float valueAt(float2 at) {
  float2 cell = floor(at - 0.5) + 0.5;
  float2 west = float2(levelled(cell), levelled(cell + float2(0, 1)));
  float2 east = float2(levelled(cell + float2(1, 0)), levelled(cell + 1.0));
  float2 rows = west + (east - west) * (at.x - cell.x);
  return rows.x + (rows.y - rows.x) * (at.y - cell.y);
}`;

const colourSksl = (stops: number, isEnlarged: boolean, hasMap: boolean) => `
uniform shader shade;
uniform shader values;
${hasMap ? 'uniform shader map; uniform float3 mapPart;' : ''}
uniform float3 view;
uniform float valuesInset;
uniform float3 stopColours[${stops}];
uniform float2 stopRises[${stops}];
uniform float3 shadow, light, open, shore, coast;
${PACKING_SKSL}
float levelled(float2 at) {
  float value = unpackCm(values.eval(at));
  return value == NO_DATA ? 0.0 : value;
}
${isEnlarged ? ENLARGED_SKSL : CELL_BY_CELL_SKSL}

half4 main(float2 p) {
  float2 at = view.xy + p * view.z;
  float3 cell = shadeAt(at);
  float value = valueAt(at + valuesInset);

  float3 colour = stopColours[0];
  ${Array.from(
    {length: stops - 1},
    (_, i) =>
      `colour = mix(colour, stopColours[${i + 1}], saturate((value - stopRises[${i + 1}].x) * stopRises[${i + 1}].y));`,
  ).join('\n')}
  // Rises turn to sand and hollows to green.
  float warmth = cell.g - 128.0 / 255.0;
  colour += warmth * (warmth > 0.0 ? float3(0.36, 0.04, -0.3) : float3(0.66, 0.04, 0.0));
  colour *= mix(shadow, float3(1), min(1.0, cell.r / ${LEVEL_TONE}));
  float glow = saturate((cell.r - ${LEVEL_TONE}) / (1.0 - ${LEVEL_TONE}));
  colour = mix(colour, light, glow);

  // The shore is where land passes one half, and is as sharp at any zoom.
  float inland = (cell.b - 0.5) / (0.45 * view.z);
  float3 water = mix(open, shore, saturate(5.0 * glow));
  water = mix(water, coast, 0.8 * smoothstep(-1.8, -0.5, inland) * smoothstep(0.05, 0.3, cell.b));
  colour = mix(water, colour, smoothstep(-0.5, 0.5, inland));
  ${
    hasMap
      ? `float4 ink = map.eval(mapPart.xy + p * mapPart.z);
        colour = mix(colour, ${skslColour('#ffffff')}.rgb, 0.25) * (ink.rgb + 1.0 - ink.a);`
      : ''
  }
  return half4(saturate(colour), 1);
}`;

const colourSksls = new Map<string, string>();
const cachedColourSksl: typeof colourSksl = (...shape) => {
  const sksl = colourSksls.get(shape.join()) ?? colourSksl(...shape);
  colourSksls.set(shape.join(), sksl);
  return sksl;
};

/** Each stop's colour comes in from a value, at a rate, in hundredths. */
const rampUniforms = ({stops, isBanded, quantity}: Ramp) => {
  const values = stops.map(({value}) => Math.round(value * 100));
  const edge = BAND_EDGE[quantity];
  return {
    stopColours: stops.flatMap(({color}) => channelsOf(color)),
    stopRises: values.flatMap((value, at) =>
      isBanded || at === 0 || value === values[at - 1]
        ? [value - 0.5 - edge / 2, 1 / edge]
        : [values[at - 1], 1 / (value - values[at - 1])],
    ),
  };
};

/** The terrain map of some ground, with a map multiplied over it if given. */
export const reliefPicture = (
  ground: Ground,
  view: ReliefView,
  look: TerrainLook,
  {map, hasLand = true, isSeaKnown = true}: ReliefOptions = {},
): ShadedPicture => {
  const ramp = rampOf(look);
  const recipe = recipeOf(look);
  const isSlope = ramp.quantity === 'slope';
  const isEnlarged = view.cellsPerPx < 1;
  const hues = recipe.broadWarmth > 0 ? 'coloured' : 'grey';
  const {open, shore, coast} = isSeaKnown ? WATER : UNKNOWN;
  return {
    kind: 'shaded',
    width: view.widthPx,
    height: view.heightPx,
    sksl: cachedColourSksl(ramp.stops.length, isEnlarged, !!map),
    uniforms: {
      ...rampUniforms(ramp),
      view: [
        view.left - FINE_INSET_CELLS,
        view.top - FINE_INSET_CELLS,
        view.cellsPerPx,
      ],
      valuesInset: isSlope ? 0 : FINE_INSET_CELLS,
      softness: Math.min(0.6, Math.max(0, -Math.log2(view.cellsPerPx) - 1) / 4),
      shadow: channelsOf(SHADOW[hues]),
      light: channelsOf(LIGHT[hues]),
      open: channelsOf(open),
      shore: channelsOf(shore),
      coast: channelsOf(coast),
      ...(map && {mapPart: [map.left, map.top, map.size / view.widthPx]}),
    },
    inputs: [
      {
        picture: hasLand ? shadePicture(ground, recipe) : OPEN_WATER,
        filter: isEnlarged ? 'linear' : 'nearest',
      },
      {
        picture: isSlope && hasLand ? slopePicture(ground) : ground.packed,
        filter: 'nearest',
      },
      ...(map
        ? [
            {
              picture: map.picture,
              filter: 'linear',
              isUnitSquare: true,
            } as const,
          ]
        : []),
    ],
  };
};
