import {TILE_CELLS, tileBounds} from '@/model/geo/mercator';
import {bearingDeg, distanceM, RADIANS} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {skslColour} from '@/model/pictures/skslColour';
import type {TilePainter} from '@/model/pictures/types';
import {VERDICTS_PER_PIXEL} from '@/model/sight/judgeRay';
import {boundsAround} from '@/model/sight/tilesAround';
import {
  VISIBILITY_RAYS,
  VISIBILITY_RING_CELLS,
  type Visibility,
} from '@/model/sight/visibility';

export const VISIBILITY_COLOURS = {
  visible: '#FFD60073',
  borderline: '#F4511E80',
  hidden: '#10183A8C',
  unknown: '#B0209099',
};

const SKSL = `
uniform shader verdicts;
// The tile's corners, east and north of the spot in first-ring cells.
uniform float4 north;
uniform float4 south;
uniform float side;
uniform float radius;

half4 colourAt(float ray, float step) {
  float pixel = floor((step + 0.5) / ${VERDICTS_PER_PIXEL}.0);
  float slot = step - pixel * ${VERDICTS_PER_PIXEL}.0;
  float3 bytes = floor(255.0 * float3(
    verdicts.eval(float2(pixel, mod(ray, ${VISIBILITY_RAYS}.0)) + 0.5).rgb) + 0.5);
  float held = slot < 4.0 ? bytes.r : slot < 8.0 ? bytes.g : bytes.b;
  float code = mod(floor((held + 0.5) / exp2(2.0 * mod(slot, 4.0))), 4.0);
  return code < 0.5 ? ${skslColour(VISIBILITY_COLOURS.hidden)}
    : code < 1.5 ? ${skslColour(VISIBILITY_COLOURS.visible)}
    : code < 2.5 ? ${skslColour(VISIBILITY_COLOURS.unknown)}
    : ${skslColour(VISIBILITY_COLOURS.borderline)};
}

half4 main(float2 p) {
  float2 share = p / side;
  float2 at = mix(
    mix(north.xy, north.zw, share.x), mix(south.xy, south.zw, share.x), share.y);
  float away = max(1.0, length(at));
  if (away > radius) return half4(0);
  float ring = max(0.0, floor(log2(away / ${VISIBILITY_RING_CELLS}.0)) + 1.0);
  float step = ring * ${VISIBILITY_RING_CELLS / 2}.0 + away / exp2(ring) - 1.0;
  float ray = atan(at.x, at.y) * ${VISIBILITY_RAYS / (2 * Math.PI)};
  float r = floor(ray);
  float s = floor(step);
  return mix(
    mix(colourAt(r, s), colourAt(r, s + 1.0), step - s),
    mix(colourAt(r + 1.0, s), colourAt(r + 1.0, s + 1.0), step - s),
    ray - r);
}`;

let painted = 0;

export const visibilityPainter = ({
  centre,
  radiusM,
  cellM,
  verdicts,
}: Visibility): TilePainter => {
  const offsetOf = (place: LatLon) => {
    const cells = distanceM(centre, place) / cellM;
    const bearing = bearingDeg(centre, place) * RADIANS;
    return [cells * Math.sin(bearing), cells * Math.cos(bearing)];
  };
  return {
    id: `visibility-${Date.now()}-${painted++}`,
    minZoom: 6,
    maxZoom: 16,
    bounds: boundsAround(centre, radiusM),
    isOpaque: false,
    paint: async (tile, {scale}) => {
      const {west, south, east, north} = tileBounds(tile);
      const edge = (lat: number) =>
        [west, east].flatMap(lon => offsetOf({lat, lon}));
      const side = TILE_CELLS * scale;
      return {
        state: 'complete',
        picture: {
          kind: 'shaded',
          width: side,
          height: side,
          sksl: SKSL,
          uniforms: {
            north: edge(north),
            south: edge(south),
            side,
            radius: radiusM / cellM,
          },
          inputs: [{picture: verdicts, filter: 'nearest'}],
        },
      };
    },
  };
};
