import {channelsOf, skslRgb} from '@/model/pictures/skslColour';
import type {Ramp} from '@/model/relief/ramps';

/** In hundredths. Slope classes meet over one degree, which smooths their edges. */
const BAND_EDGE = {height: 0.02, slope: 100};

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

/**
 * `tintOf(value)`. An editable ramp goes in uniforms, so that an edit compiles
 * nothing. Others are written out, which halves their cost on a software GPU.
 */
export const tintShader = (ramp: Ramp, isEditable: boolean) => {
  const stops = stopsOf(ramp);
  const [first, ...rest] = stops.map(({colour, rise}, at) =>
    isEditable
      ? {colour: `stopColours[${at}]`, rise: `stopRises[${at}]`}
      : {colour: `float3(${colour})`, rise: `float2(${rise})`},
  );
  const sksl = `
${isEditable ? `uniform float3 stopColours[${stops.length}]; uniform float2 stopRises[${stops.length}];` : ''}
float3 tintOf(float value) {
  float3 colour = ${first.colour};
  ${rest.map(stop => `colour = mix(colour, ${stop.colour}, saturate((value - ${stop.rise}.x) * ${stop.rise}.y));`).join('\n')}
  return colour;
}`;
  const uniforms = {
    stopColours: stops.flatMap(({colour}) => colour),
    stopRises: stops.flatMap(({rise}) => rise),
  };
  return {sksl, uniforms};
};

/**
 * Lights a tint. Tone runs from -1, the deepest shadow, through 0 on level
 * ground to 1 in full light. The uniforms are a `Recipe`'s.
 */
export const LIGHTING_SKSL = `
uniform float3 shade;
uniform float2 broadShade;
uniform float evenSlope;
uniform float warmth;
uniform float4 shadow;
uniform float4 sunlight;
uniform float tintSpread;
uniform float darkest;
uniform float overview;
uniform float nearness;

// A face goes no further than these, which leaves room for its fine relief.
const float DARKEST_FACE = 0.8;
const float LIGHTEST_FACE = 0.7;
// Fine relief aims at this much shadow, and stops at the floor of lightness.
const float DARKEST_FINE = 1.45;
// Light has a third of shadow's range, so a tone above 0 counts for more.
const float LIGHT_GAIN = 2.4;
// How much of the way to full light a bank or a tread goes.
const float BANK_SHARE = 0.6;
// Close up, light turns to shadow within this share of its range, for solid forms.
const float SHADOW_EDGE = 0.16;
const float EDGE_SHARE = 0.3;
// Close up, the swells of a plain get this much more light, most at this slope.
const float SWELL_LIGHT = 1.4;
const float SWELL_SLOPE = 0.02;
// Overviews are shaded more strongly, and take their colour from height alone.
const float OVERVIEW_CONTRAST = 0.45;
const float OVERVIEW_WARMTH = 0.2;
const float OVERVIEW_SUNLIGHT = 0.55;
const float3 FOOTHILLS = ${skslRgb('#e2e8c6')};
// Warmth for each unit of ridge, of light from the side, and of fine relief.
const float RIDGE_WARMTH = 0.7;
const float SIDE_WARMTH = 0.18;
const float FINE_WARMTH = 0.42;
// Rises turn to sand and hollows to green, at nearly the same lightness.
const float3 WARM = float3(0.13, -0.02, -0.1);
const float3 COOL = float3(-0.22, 0.03, 0.01);

// A slope's third part is its size.
float3 lit(float3 tint, float3 slope, float fine, float3 broadSlope, float valley) {
  // The size of a slope is evened out, so that light turns quickly at a crest.
  float size = slope.z;
  float evening = 1.0 / (size + evenSlope);
  float2 facing = slope.xy * evening;
  float sun = dot(facing, light);
  sun = mix(sun, 0.7 * sun / (abs(sun) + SHADOW_EDGE), EDGE_SHARE * nearness * size * evening);
  float swell = broadSlope.z + SWELL_SLOPE;
  float broadSun = dot(broadSlope.xy, light) *
    (1.0 / (broadSlope.z + 2.0 * evenSlope) + SWELL_LIGHT * SWELL_SLOPE * nearness / (swell * swell));
  float tone = shade.x * sun - size * (shade.y * evening + shade.z / (size + 1.0)) +
    broadShade.x * broadSun - broadShade.y * valley;
  tone *= 1.0 + OVERVIEW_CONTRAST * overview;

  // Faces are compressed before the fine relief is added, which would otherwise
  // burn out in the sun and drown in a shadow.
  float limit = tone < 0.0 ? mix(DARKEST_FACE, 1.1, overview) : LIGHTEST_FACE / LIGHT_GAIN;
  float strength = tone * tone / (limit * limit);
  tone *= inversesqrt(sqrt(1.0 + strength * strength));
  tone += fine * (fine < 0.0 ? min(1.0, DARKEST_FINE + tone) : BANK_SHARE * (1.0 / LIGHT_GAIN - min(tone, 0.1)));

  tint += (tint - FOOTHILLS) * tintSpread * overview;
  float3 colour = tone < 0.0
    ? mix(tint, shadow.rgb + shadow.a * tint, -tone)
    : mix(tint, sunlight.rgb, sunlight.a * mix(1.0, OVERVIEW_SUNLIGHT, overview) * min(1.0, LIGHT_GAIN * tone));
  float side = facing.x * light.y - facing.y * light.x;
  float warm = warmth * (FINE_WARMTH * fine + (SIDE_WARMTH * side - RIDGE_WARMTH * valley) * mix(1.0, OVERVIEW_WARMTH, overview));
  colour += abs(warm) * (warm > 0.0 ? WARM : COOL);
  return colour * max(1.0, darkest * inversesqrt(dot(colour * colour, float3(0.2126, 0.7152, 0.0722)) + 1e-6));
}`;

/** Under a map the relief is paler and greyer, so that the map's colours stay clean. */
export const UNDER_MAP_SKSL = `
uniform shader relief;
uniform shader map;
uniform float3 mapPart;
const float PALING = 0.34;
const float GREYING = 0.45;
const float BRIGHTENING = 1.05;
half4 main(float2 p) {
  float3 colour = relief.eval(p).rgb;
  colour = mix(colour, dot(colour, float3(0.3, 0.6, 0.1)) * ${skslRgb('#fdfffe')}, GREYING);
  float4 ink = map.eval(mapPart.xy + p * mapPart.z);
  return half4(min(mix(colour, float3(1), PALING) * BRIGHTENING, 1.0) * (ink.rgb + 1.0 - ink.a), 1);
}`;
