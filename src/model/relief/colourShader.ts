import QuickLRU from 'quick-lru';

import {PACKING_SKSL} from '@/model/elevation/heightGrid';
import {channelsOf, skslColour} from '@/model/pictures/skslColour';
import {LEVEL_TONE} from '@/model/relief/finePasses';
import {offsetsWithin, sumOf} from '@/model/relief/ground';
import type {Ramp} from '@/model/relief/ramps';

export const WATER = {open: '#a4cbe6', shore: '#c4e2f2', coast: '#5b8fb4'};
const UNKNOWN = {open: '#e6e6e8', shore: '#e6e6e8', coast: '#e6e6e8'};
const DAYLIGHT = {shadow: '#30384c', light: '#fffdec'};
const COLOURLESS = {shadow: '#383838', light: '#ffffff'};

/** Light must leave the colours of a palette or a slope class to be read. */
const COLOURLESS_GLOW = 0.55;

/** How far the relief pales under a map, whose darkest ink must still stand out. */
const PALING_UNDER_MAP = 0.25;

/** In hundredths. Slope classes meet over one degree, which smooths their edges. */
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

/** Each stop's colour, the value at which it starts to come in, and how fast. */
const stopsOf = ({stops, isBanded, quantity}: Ramp) => {
  const values = stops.map(({value}) => Math.round(value * 100));
  const edge = BAND_EDGE[quantity];
  return values.map((value, at) => ({
    colour: channelsOf(stops[at].color).slice(0, 3),
    rise:
      isBanded || at === 0 || value === values[at - 1]
        ? [value - 0.5 - edge / 2, 1 / edge]
        : [values[at - 1], 1 / (value - values[at - 1])],
  }));
};

export type ColourOptions = {
  ramp: Ramp;
  /**
   * Puts the ramp in uniforms, so that an edit compiles nothing. Others are
   * written into the shader, which halves its cost on a software GPU.
   */
  isRampEditable: boolean;
  isColourless: boolean;
  isSeaKnown: boolean;
  isEnlarged: boolean;
  hasMap: boolean;
};

const rgb = (hex: string) => `${skslColour(hex)}.rgb`;

const writeShader = (options: ColourOptions) => {
  const {isRampEditable, hasMap} = options;
  const {shadow, light} = options.isColourless ? COLOURLESS : DAYLIGHT;
  const {open, shore, coast} = options.isSeaKnown ? WATER : UNKNOWN;
  const stops = stopsOf(options.ramp);
  const [first, ...rest] = stops.map(({colour, rise}, at) =>
    isRampEditable
      ? {colour: `stopColours[${at}]`, rise: `stopRises[${at}]`}
      : {colour: `float3(${colour})`, rise: `float2(${rise})`},
  );

  const sksl = `
uniform shader shade;
uniform shader values;
${hasMap ? 'uniform shader map; uniform float3 mapPart;' : ''}
${isRampEditable ? `uniform float3 stopColours[${stops.length}]; uniform float2 stopRises[${stops.length}];` : ''}
uniform float3 view;
uniform float valuesInset;
${PACKING_SKSL}
float levelled(float2 at) {
  float value = unpackCm(values.eval(at));
  return value == NO_DATA ? 0.0 : value;
}
${options.isEnlarged ? ENLARGED_SKSL : CELL_BY_CELL_SKSL}

half4 main(float2 p) {
  float2 at = view.xy + p * view.z;
  float3 cell = shadeAt(at);
  float value = valueAt(at + valuesInset);

  float3 colour = ${first.colour};
  ${rest.map(stop => `colour = mix(colour, ${stop.colour}, saturate((value - ${stop.rise}.x) * ${stop.rise}.y));`).join('\n')}
  // Rises turn to sand and hollows to green.
  float warmth = cell.g - 128.0 / 255.0;
  colour += warmth * (warmth > 0.0 ? float3(0.36, 0.04, -0.3) : float3(0.66, 0.04, 0.0));
  colour *= mix(${rgb(shadow)}, float3(1), min(1.0, cell.r / ${LEVEL_TONE}));
  float glow = saturate((cell.r - ${LEVEL_TONE}) / (1.0 - ${LEVEL_TONE}));
  colour = mix(colour, ${rgb(light)}, glow * ${options.isColourless ? COLOURLESS_GLOW : 1});

  // The shore is where land passes one half, and is as sharp at any zoom.
  float inland = (cell.b - 0.5) / (0.45 * view.z);
  float3 water = mix(${rgb(open)}, ${rgb(shore)}, saturate(3.0 * glow));
  water = mix(water, ${rgb(coast)}, 0.8 * smoothstep(-1.8, -0.5, inland) * smoothstep(0.05, 0.3, cell.b));
  colour = mix(water, colour, smoothstep(-0.5, 0.5, inland));
  ${
    hasMap
      ? `float4 ink = map.eval(mapPart.xy + p * mapPart.z);
        colour = mix(colour, float3(1), ${PALING_UNDER_MAP}) * (ink.rgb + 1.0 - ink.a);`
      : ''
  }
  return half4(saturate(colour), 1);
}`;
  const uniforms = {
    stopColours: stops.flatMap(({colour}) => colour),
    stopRises: stops.flatMap(({rise}) => rise),
  };
  return {sksl, uniforms};
};

const written = new QuickLRU<string, ReturnType<typeof writeShader>>({
  maxSize: 16,
});

/** The last pass: enlarges the shade, then adds the ramp, water and a map. */
export const colourShader = (options: ColourOptions) => {
  const key = JSON.stringify(options);
  const shader = written.get(key) ?? writeShader(options);
  written.set(key, shader);
  return shader;
};
