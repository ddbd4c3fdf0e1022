import {HEIGHTS_SKSL, type Ground} from '@/model/relief/ground';
import {codesOf, exactly, momentsOf, pass, turnsOf} from '@/model/relief/sksl';

const [SIDES, CORNERS] = [turnsOf(1, 0), turnsOf(1, 1)];

const SLOPE_SKSL = `${HEIGHTS_SKSL}
// A cell's width where the projection is true, the top's northing, and its fall a row.
uniform float3 grid;

half4 main(float2 at) {
  float here = unpackCm(heights.eval(at));
  float4 sides = risesOf(${codesOf(SIDES)}, here);
  float4 corners = risesOf(${codesOf(CORNERS)}, here);
  float2 horn = ${momentsOf('sides', SIDES)} / 4.0 + ${momentsOf('corners', CORNERS)} / 8.0;
  float steepest = length(max(abs(sides.xy), abs(sides.zw)));

  float stretch = exp(grid.y - at.y * grid.z);
  float cellCm = 200.0 * grid.x / (stretch + 1.0 / stretch);
  float octaves = max(0.0, log2(cellCm / 1000.0));
  float rise = mix(length(horn), steepest, min(1.0, 1.5 * octaves));
  float grade = step(NO_DATA + 1.0, here) * rise / cellCm * exp2(octaves * min(0.55, 0.05 + 0.11 * octaves));
  return packCm(floor(100.0 * degrees(atan(grade)) + 0.5));
}`;

/**
 * Slope by Horn's method, packed like a height in hundredths of a degree. Cells
 * over 10 m wide average steep faces away, so theirs errs on the steep side.
 */
export const slopePicture = ({packed, cellM, northingRad, rowRad}: Ground) =>
  pass(
    SLOPE_SKSL,
    packed,
    {grid: [cellM, northingRad, rowRad]},
    exactly(packed),
  );
