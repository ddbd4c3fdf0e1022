import type {PaintedTile, Picture} from '@/model/pictures/types';

export const HATCH_RGB = [158, 163, 172];

const CLEAR: Picture = {
  kind: 'pixels',
  width: 1,
  height: 1,
  rgba: new Uint8Array(4),
};

const SIZE = 256;
const STAND_IN_FADE = 0.55;

const HATCH_SKSL = `
uniform shader under;
uniform float3 line;
uniform float scale;
uniform float fade;
half4 main(float2 at) {
  float4 wash = float4(0.9, 0.9, 0.91, 1) * fade;
  float4 washed = wash + under.eval(at * scale) * (1 - wash.a);
  float onLine = smoothstep(3, 2, abs(mod(at.x + at.y, 16) - 8));
  return half4(mix(washed, float4(line, 1), onLine));
}`;

const hatched = (under: Picture, fade: number): Picture => ({
  kind: 'shaded',
  width: SIZE,
  height: SIZE,
  sksl: HATCH_SKSL,
  uniforms: {
    line: HATCH_RGB.map(level => level / 255),
    fade,
    // Map files are 256 pixels a side, and their size is unknown until decoded.
    scale: under.kind === 'encoded' ? 1 : under.width / SIZE,
  },
  inputs: [{picture: under, filter: 'linear'}],
});

/** Lines alone, so that a missing overlay leaves the map under it readable. */
export const BARE_HATCH = hatched(CLEAR, 0);

/** What the map shows for a tile: its picture, hatched if it is missing. */
export const shownPicture = ({picture, state}: PaintedTile): Picture => {
  if (state !== 'missing') return picture ?? CLEAR;
  return picture ? hatched(picture, STAND_IN_FADE) : BARE_HATCH;
};
