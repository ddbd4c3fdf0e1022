import type {Chance} from '@scripts/sample/chance';
import {erode} from '@scripts/sample/erode';
import {
  blur,
  createField,
  gap,
  heightAt,
  mix,
  resample,
  smoothstep,
  spotOf,
  type Field,
  type Spot,
} from '@scripts/sample/field';

export const CONE: Spot = [-1010, -1250];
const PLAIN: Spot = [130, 1000];

/** Overlapping discs, which noise then turns into a coast. */
const LOBES: [Spot, radiusM: number][] = [
  [[150, -250], 1300],
  [[620, -1200], 620],
  [[60, 650], 950],
  [[-760, 1300], 470],
  [[860, 1000], 430],
  [[-800, -1050], 420],
  [[1120, 1640], 190],
  [[-1480, 520], 190],
];
const SEA_FLOOR_M = -0.5;
/** The sea rises by this much after the valleys are cut, and drowns their mouths. */
const SEA_RISE_M = 24;
/** Steep ground erodes into finer gullies, and is then eased to walkable slopes. */
const FLATTENING = 0.78;

/** Metres inland; negative at sea. */
const inlandM = (spot: Spot, {noise}: Chance) => {
  const reach = LOBES.reduce(
    (sum, [centre, radiusM]) =>
      sum + Math.exp((radiusM - gap(spot, centre)) / 60),
    0,
  );
  return 60 * Math.log(reach) + 80 * noise(spot, 800, 3);
};

const steepnessAt = (spot: Spot, {noise}: Chance) => {
  const massif = Math.exp(-((gap(spot, [200, -450]) / 950) ** 2));
  const rock = 1 + 0.25 * noise(spot, 530, 4);
  const lowland = smoothstep(750, 300, gap(spot, PLAIN));
  return mix((3.6 + 10 * massif) * rock, 0.5, lowland);
};

/** The silt that has filled the bay, behind a curved beach. */
export const plainAt = (spot: Spot) => {
  const fromBeachM = gap(spot, [170, 1960]) - 800;
  const inlandKm = Math.max(0, fromBeachM) / 1000;
  const dune = 1.3 * Math.exp(-(((fromBeachM - 42) / 14) ** 2));
  const fan = 1.6 + 5 * inlandKm + 42 * inlandKm ** 3 + dune;
  const fromEdgeM = 690 - gap(spot, [140, 760]);
  return Math.min(fan, fromBeachM * 0.08, fromEdgeM * 0.3);
};

const softMax = (a: number, b: number, softness: number) =>
  (a + b + Math.hypot(a - b, softness)) / 2;

const STAGES = [
  {size: 128, rounds: 160, pace: 0.1, creep: 0.01},
  {size: 256, rounds: 70, pace: 0.06, creep: 0.04},
  {size: 512, rounds: 50, pace: 0.04, creep: 0.06},
  {size: 1024, rounds: 30, pace: 0.025, creep: 0.12},
];

/** A young cinder cone, which rain has not yet cut. */
const coneAt = (spot: Spot, {noise}: Chance) => {
  const fromVentM = gap(spot, CONE);
  const [east, south] = [spot[0] - CONE[0], spot[1] - CONE[1]];
  const ray: Spot = [(east / fromVentM) * 100, (south / fromVentM) * 100];
  const furrows = Math.abs(noise(ray, 55, 2)) * smoothstep(80, 200, fromVentM);
  const flank =
    250 * Math.exp(-((fromVentM / 230) ** 1.25)) -
    28 +
    5 * furrows +
    3 * noise(spot, 230, 3);
  const crater = 118 + 0.0085 * fromVentM ** 2 + 0.12 * east;
  return -softMax(-flank, -crater, 8);
};

export const growLandform = (size: number, sideM: number, chance: Chance) => {
  const coast = createField(size / 2, sideM, spot => inlandM(spot, chance));
  /** Fits the heights to a coast as fine as their cells. */
  const shore = (field: Field, riseAt: (spot: Spot) => number) => {
    field.h = field.h.map((height, i) => {
      const spot = spotOf(field, i);
      const fromSeaM = heightAt(coast, spot);
      if (fromSeaM <= 0) return SEA_FLOOR_M;
      return Math.min(Math.max(0.1, height + riseAt(spot)), 0.1 + fromSeaM * 2);
    });
    return field;
  };

  let field = createField(64, sideM, spot => heightAt(coast, spot) * 0.2);
  for (const stage of STAGES) {
    const cellM = sideM / stage.size;
    const steepness = createField(stage.size, sideM, spot =>
      steepnessAt(spot, chance),
    );
    field = shore(
      resample(field, stage.size),
      spot =>
        chance.noise(spot, cellM * 6, 2) *
        cellM *
        Math.min(0.3, heightAt(steepness, spot) / 18),
    );
    erode(field, {...stage, steepness: steepness.h, random: chance.random});
  }

  // Bending the finished ground makes straight streams wind.
  const bent = createField(size, sideM, ([x, y]) =>
    heightAt(field, [
      x + 16 * chance.noise([x, y], 290, 2),
      y + 16 * chance.noise([x, y], 310, 2),
    ]),
  );
  const eroded = blur(bent, 2);
  return createField(size, sideM, spot => {
    const hills = (heightAt(eroded, spot) - SEA_RISE_M) * FLATTENING;
    const ground = softMax(hills, plainAt(spot), 0.6);
    const height = softMax(ground, coneAt(spot, chance), 2);
    return height > 0 ? height : SEA_FLOOR_M;
  });
};
