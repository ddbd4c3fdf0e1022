import type {Chance} from '@scripts/sample/chance';
import {
  blur,
  clamp,
  densify,
  forCellsNear,
  gap,
  heightAt,
  mix,
  reshapeAlong,
  smoothstep,
  type Field,
  type Spot,
} from '@scripts/sample/field';
import {plainAt} from '@scripts/sample/landform';
import {roundOff} from '@scripts/sample/path';

const FIELD_M: Spot = [64, 36];
const FARM_TURN = 0.16;
const FARM_CENTRE: Spot = [120, 860];

const turned = ([x, y]: Spot, angle: number): Spot => [
  x * Math.cos(angle) + y * Math.sin(angle),
  y * Math.cos(angle) - x * Math.sin(angle),
];
const moved = (spot: Spot, by: Spot, times = 1): Spot => [
  spot[0] + by[0] * times,
  spot[1] + by[1] * times,
];

/** The place of a corner of the farm's fields, counted from its middle. */
export const farmCorner = (east: number, south: number) =>
  moved(
    turned([east * FIELD_M[0], south * FIELD_M[1]], -FARM_TURN),
    FARM_CENTRE,
  );

/** Level treads `stepM` apart, with the last `riser` of each step a bank. */
const stepped = (height: number, stepM: number, riser: number) =>
  stepM *
  (Math.floor(height / stepM) + smoothstep(1 - riser, 1, (height / stepM) % 1));

/** Level fields with low banks near the sea, and contour paddies up the fan. */
export const farmThePlain = (field: Field, {noise}: Chance) =>
  forCellsNear(field, FARM_CENTRE, 700, (i, spot) => {
    const plain = plainAt(spot);
    const open = smoothstep(0.7, 0.1, field.h[i] - plain);
    if (plain < 1.5 || open === 0) return;
    const [u, v] = turned(moved(spot, FARM_CENTRE, -1), FARM_TURN);
    const [east, south] = [u / FIELD_M[0], v / FIELD_M[1]];
    const middle = farmCorner(Math.floor(east) + 0.5, Math.floor(south) + 0.5);
    const toBankM = Math.min(
      Math.abs(east - Math.round(east)) * FIELD_M[0],
      Math.abs(south - Math.round(south)) * FIELD_M[1],
    );
    let farmed = plain;
    if (south < -3) {
      farmed = stepped(plain + 0.9 * noise(spot, 150, 2) + 0.3, 0.7, 0.3);
    } else if (south < 6) {
      const level = plainAt(middle) + 0.06 * noise(middle, 20);
      farmed = mix(level, plain + 0.08, smoothstep(3, 0.5, toBankM));
    }
    field.h[i] += (farmed - plain) * open;
  });

export const digChannel = (
  field: Field,
  line: Spot[],
  widthM: number,
  depthM: number,
) =>
  reshapeAlong(field, densify(line, 0.5), widthM, (height, distanceM) =>
    Math.max(0.05, height - depthM * smoothstep(widthM, widthM / 5, distanceM)),
  );

/** A river that winds more as it nears the sea, on a floor of its own. */
export const runRiver = (field: Field, course: Spot[], {noise}: Chance) => {
  const line = roundOff(course, 60).map(([x, y], n, {length}): Spot => {
    const turn = y / 23 + 1.6 * noise([x, y], 260);
    return [x + 34 * Math.sqrt(n / length) * Math.sin(turn), y];
  });
  const dense = densify(line, 0.5);
  reshapeAlong(field, dense, 19, (height, distanceM, index) => {
    const floor = Math.min(height, plainAt(dense[index]) - 0.7);
    const bed = floor - 0.9 * smoothstep(6, 2, distanceM);
    const grown = smoothstep(0, 400, index);
    return mix(height, bed, grown * smoothstep(18, 13, distanceM));
  });
  return line;
};

export const terraceHillside = (
  field: Field,
  centre: Spot,
  radiusM: number,
) => {
  const even = blur(field, 120);
  forCellsNear(field, centre, radiusM, (i, spot) => {
    const share = smoothstep(radiusM, radiusM * 0.75, gap(spot, centre));
    field.h[i] = mix(field.h[i], stepped(even.h[i] + 1, 2.5, 0.35), share);
  });
};

/** A keyhole tomb inside its moat. */
export const raiseTomb = (field: Field, centre: Spot) => {
  const base = plainAt(centre);
  forCellsNear(field, centre, 110, (i, spot) => {
    const [u, v] = turned(moved(spot, centre, -1), -0.5);
    const round = 30 - Math.hypot(u, v + 18);
    const front = Math.min(52 - v, 15 + 0.26 * v - Math.abs(u), v + 18);
    const mound = stepped(clamp(Math.max(round, front) * 0.42, 0, 9), 3, 0.75);
    const outsideM = Math.max(v - 62, Math.hypot(u, Math.min(0, v + 18)) - 41);
    const moat = mix(-1, 0.9, smoothstep(-2, 2, outsideM));
    const tomb = base + moat + mound;
    field.h[i] = mix(field.h[i], tomb, smoothstep(11, 6, outsideM));
  });
};

/** Baileys cut in tiers along a ridge that runs at `angle`, with a trench at each end. */
export const buildCastle = (field: Field, keep: Spot, angle: number) => {
  const top = heightAt(field, keep) - 4;
  const even = blur(field, 12);
  forCellsNear(field, keep, 130, (i, spot) => {
    const [along, across] = turned(moved(spot, keep, -1), angle);
    const outM =
      (Math.abs(along / 1.6) ** 3 + Math.abs(across) ** 3) ** (1 / 3);
    const tiers = top - stepped(Math.max(0, outM - 6) * 0.46, 6, 0.42);
    const rampart = 1.4 * smoothstep(3.5, 0.5, Math.abs(outM - 12));
    const cut = mix(even.h[i], tiers + rampart, smoothstep(58, 42, outM));
    field.h[i] = mix(field.h[i], cut, smoothstep(70, 55, outM));
  });
  for (const along of [-112, -94, 96]) {
    const ends = [-42, 42].map(across =>
      moved(keep, turned([along, across], -angle)),
    );
    digChannel(field, ends, 7, 4);
  }
};
