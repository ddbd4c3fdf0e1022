import {Mesh} from '@/model/elevation/types';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {
  measureLine,
  pointsToMeasure,
  sampleAt,
  withTerrainHeights,
} from '@/model/recording/lineProfile';
import {aRoute} from '@testing/items';
import {at, fixesAlong} from '@testing/walks';

describe('a profile', () => {
  const line = [at([0, 0]), at([0, 1000])];
  const groundOf = (heightAt: (northM: number) => number) => ({
    sample: async (places: readonly LatLon[]) =>
      places.map(place => ({
        eleM: heightAt(distanceM(line[0], place)),
        mesh: Mesh.m5,
        spacingM: 5,
      })),
  });

  it('takes the ground between the points of a line with no heights', async () => {
    const hill = groundOf(northM => 100 - Math.abs(northM - 500) / 5);
    const {stats, heights, samples} = await withTerrainHeights(
      await measureLine(line),
      hill,
    );
    expect(heights).toBe('terrain');
    expect(stats.ascentM).toBeCloseTo(100);
    expect(sampleAt(samples, 'alongM', 255).eleM).toBeCloseTo(51);
  });

  it('finds the hill between two drawn points, and claims no climb offline', async () => {
    const drawn = await measureLine(line.map(point => ({...point, ele: 10})));
    const hill = groundOf(northM => 110 - Math.abs(northM - 500) / 5);
    expect((await withTerrainHeights(drawn, hill)).stats.ascentM).toBeCloseTo(
      100,
    );
    expect(
      (
        await withTerrainHeights(
          drawn,
          groundOf(() => NaN),
        )
      ).heights,
    ).toBe('missing');
  });

  it('claims no heights where some of the ground is unknown', async () => {
    const half = groundOf(northM => (northM < 500 ? 10 : NaN));
    expect(
      (await withTerrainHeights(await measureLine(line), half)).heights,
    ).toBe('missing');
  });

  it("takes neither a route's creation times for a walk, nor -1 for a height", async () => {
    const points = [1741, -1, -0.001, -0.001, 1790].map((ele, index) => ({
      ...at([0, 50 * index, ele]),
      time: index * 1000,
    }));
    const {stats, heights} = await measureLine(
      pointsToMeasure(aRoute('route', {points})),
    );
    expect(stats).toMatchObject({
      durationMs: 0,
      distanceM: expect.closeTo(200),
    });
    expect(heights).toBe('missing');
  });

  it('draws its graph at the level of most heights, without the wild ones', async () => {
    const fixes = fixesAlong([
      [0, 0, 900],
      [0, 1000, 1000],
    ]).map((fix, second) => ({
      ...fix,
      ele: second < 20 ? 300 : second % 50 === 0 ? 0 : fix.ele,
    }));
    const heights = (await measureLine(fixes)).samples.map(({eleM}) => eleM);
    expect(Math.min(...heights)).toBeCloseTo(900, -1);
    expect(Math.max(...heights)).toBeCloseTo(1000, -1);
  });

  it('ends on the figures of the track, and gives its speed', async () => {
    const fixes = fixesAlong([
      [0, 0, 100],
      [0, 3000, 400],
    ]);
    const {samples, stats} = await measureLine(fixes);
    expect(samples.length).toBeLessThan(520);
    expect(samples.at(-1)?.alongM).toBe(stats.distanceM);
    expect(sampleAt(samples, 'elapsedMs', 1_000_000).speedMs).toBeCloseTo(1);
  });
});
