import {blocksAlong, blocksIn, rangeBetween} from '@/model/downloads/blocks';
import {WALKING_DETAIL} from '@/model/downloads/contents';
import {estimate, MAX_BLOCKS} from '@/model/downloads/estimate';
import {planForLine, planToCheck} from '@/model/downloads/linePlans';
import {visitBlock} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import {TRAIL_MAP} from '@/model/layers/catalogue';
import {mayHold, storeKey} from '@/model/tiles/address';

const noPause = async () => {};

const boxPlan = (south, west, north, east, fields = {}): DownloadPlan => ({
  ...WALKING_DETAIL,
  blocks: blocksIn(
    rangeBetween({lat: south, lon: west}, {lat: north, lon: east}),
  ),
  layerIds: ['gsi-std'],
  ...fields,
});

const countByVisiting = async (plan: DownloadPlan) => {
  const keys = new Set<string>();
  for (const block of plan.blocks) {
    await visitBlock(
      block,
      plan,
      async ({set, tile}) => {
        if (mayHold(set, tile)) keys.add(storeKey(set, tile));
        return 'found';
      },
      noPause,
    );
  }
  return keys.size;
};

describe.each(['coarse', 'walking', 'full'])('with %s heights', heights => {
  test.each([
    ['the Alps', [46.5, 7.9, 46.6, 8.1]],
    ['Kyushu', [32.85, 131, 32.95, 131.15]],
    ['Norway', [61.55, 8.2, 61.65, 8.4]],
    ['Fiji, across the antimeridian', [-16.9, 179.9, -16.8, -179.9]],
  ])('the count for %s is within 15%% of the truth', async (_, box) => {
    const plan = boxPlan(...box, {heights});
    const ratio = estimate(plan).tiles / (await countByVisiting(plan));
    expect(Math.abs(ratio - 1)).toBeLessThan(0.15);
  });
});

test('20 × 17 km of the Alps is under 100 MB, wherever the blocks fall', () => {
  for (let shift = 0; shift < 0.05; shift += 0.005) {
    const [south, west] = [47.2 + shift, 11.25 + shift];
    const plan = boxPlan(south, west, south + 0.153, west + 0.265);
    expect(estimate(plan).bytes).toBeLessThan(100e6);
  }
});

test('a national park is one download, and no map of Japan counts there', () => {
  const yosemite = boxPlan(37.49, -119.89, 38.19, -119.19, {
    detail: 'full',
    heights: 'full',
  });
  expect(estimate(yosemite)).toEqual(estimate({...yosemite, layerIds: []}));
  expect(estimate(yosemite).isOverLimit).toBe(false);
  expect(estimate(boxPlan(62.3, -152.9, 64, -148.8)).isOverLimit).toBe(false);
});

test.each([
  [
    'America',
    [
      [32.6, -116.5],
      [38, -121],
      [42, -112],
      [49, -121],
      [54, -116],
    ],
  ],
  [
    'Japan',
    [
      [31, 130.6],
      [35, 132],
      [33, 134],
      [37, 137],
      [34.6, 139],
      [41, 140],
      [39, 142],
      [45, 142],
      [43, 145],
      [42, 140],
      [36, 140.5],
    ],
  ],
])('4,000 km across %s is one download', async (_, corners) => {
  const line = corners.map(([lat, lon]) => ({lat, lon}));
  const blocks = await blocksAlong([line], MAX_BLOCKS, noPause);
  expect(blocks.length).toBeGreaterThan(1000);
  const size = estimate(
    planForLine(planToCheck(blocks, [TRAIL_MAP]), [TRAIL_MAP]),
  );
  expect(size.isOverLimit).toBe(false);
  expect(size.parts).toBeGreaterThan(1);
});
