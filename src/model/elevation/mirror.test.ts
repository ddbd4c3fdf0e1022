import {unpackHeights} from '@/model/elevation/heightGrid';
import {FADE_CELLS} from '@/model/elevation/offsets';
import {Mesh, type HeightGrid} from '@/model/elevation/types';
import {windowOfTile} from '@/model/elevation/windows';
import {readMirror} from '@testing/mirror';
import {
  createMirrorElevation,
  mirrorTileSource,
} from '@testing/mirrorElevation';
import {describeShared} from '@testing/sharedData';

/** From 48 cells north of the 5 m tiles, down their middle. */
const VALLEY = {
  z: 15,
  left: 28990 * 256 + 96,
  top: 12950 * 256 - 48,
  width: 256,
  height: 320,
};

const only = (id: string) =>
  createMirrorElevation({
    ...mirrorTileSource,
    get: async (set, tile) =>
      set.id === id ? mirrorTileSource.get(set, tile) : {status: 'absent'},
  });

/** The greatest step between neighbours that come from different meshes. */
const borderStepM = ({meshes, window}: HeightGrid, heights: Float32Array) => {
  let greatest = 0;
  for (let i = 0; i < heights.length - window.width; i++) {
    for (const next of [i + 1, i + window.width]) {
      if (meshes[i] === meshes[next] || next % window.width === 0) continue;
      greatest = Math.max(greatest, Math.abs(heights[i] - heights[next]));
    }
  }
  return greatest;
};

describeShared()('heights on real ground', () => {
  it('reads known summits, sea and the world source', async () => {
    const elevation = await createMirrorElevation();
    const [fuji, takao, sea, innsbruck, slovenia] = await elevation.sample([
      {lat: 35.3606, lon: 138.7274},
      {lat: 35.6252, lon: 139.2436},
      {lat: 35.295, lon: 139.5},
      {lat: 47.27, lon: 11.39},
      {lat: 46.455, lon: 15.84},
    ]);
    expect(Math.abs(fuji.eleM - 3774)).toBeLessThan(1.5);
    expect(fuji).toMatchObject({mesh: Mesh.m10, spacingM: 10});
    expect(Math.abs(takao.eleM - 597.8)).toBeLessThan(1);
    expect(sea).toMatchObject({eleM: 0, mesh: Mesh.sea});
    expect(Math.abs(innsbruck.eleM - 580)).toBeLessThan(20);
    expect(slovenia).toMatchObject({mesh: Mesh.world, spacingM: 1});
  });

  it('agrees with the text twin to a centimetre', async () => {
    const twin = await readMirror(
      'https://cyberjapandata.gsi.go.jp/xyz/dem/8/229/94.txt',
    );
    const values = String(twin)
      .trim()
      .split(/[,\s]+/);
    const elevation = await createMirrorElevation();
    const grid = await elevation.grid(windowOfTile({z: 8, x: 229, y: 94}));
    const heights = unpackHeights(grid);
    const wrong = values.filter((text, i) =>
      text === 'e'
        ? grid.meshes[i] !== Mesh.sea
        : Math.abs(Math.round(heights[i] * 100) - Math.round(+text * 100)) > 1,
    );
    expect(values).toHaveLength(256 * 256);
    expect(wrong).toEqual([]);
  });

  it('joins the 5 m and 10 m meshes without a cliff, and bends only the coarser', async () => {
    const window = VALLEY;
    const grid = await (await createMirrorElevation()).grid(window);
    const fineGrid = await (await only('dem5a_png')).grid(window);
    const fine = unpackHeights(fineGrid);
    const coarse = unpackHeights(await (await only('dem_png')).grid(window));
    const merged = unpackHeights(grid);
    const isFine = (i: number) => fineGrid.meshes[i] === Mesh.m5;
    const pasted = merged.map((_, i) => (isFine(i) ? fine[i] : coarse[i]));

    expect(borderStepM(grid, pasted)).toBeGreaterThan(15);
    expect(borderStepM(grid, merged)).toBeLessThan(
      borderStepM(grid, coarse) + 3,
    );
    expect(merged.some((height, i) => isFine(i) && height !== fine[i])).toBe(
      false,
    );
    const clear = (48 - FADE_CELLS - 4) * window.width;
    expect(merged.subarray(0, clear)).toEqual(coarse.subarray(0, clear));
    expect(grid.meshes.includes(Mesh.sea)).toBe(false);
  });
});
