import {
  blankOffsets,
  fill,
  measureRim,
  REACH_CELLS,
  smooth,
  SMOOTHING_STRIDES,
  spread,
} from '@/model/elevation/offsets';
import {
  blankSurface,
  holeRuns,
  holesOf,
  meshesOf,
  type Run,
  type Surface,
  type SurfaceReader,
} from '@/model/elevation/surface';
import {Mesh, type CellWindow} from '@/model/elevation/types';
import {copyArea, growWindow} from '@/model/elevation/windows';

const CELLS_PER_STEP = 8192;
const RUNS_PER_STEP = 128;

type Pace = () => Promise<void>;

/** Fills `fine` in place. Its own cells never change: the coarse mesh bends to meet them. */
const blend = async (fine: Surface, coarse: Surface, pace: Pace) => {
  const {width} = fine.window;
  // The outer rows are margin, and have no neighbours to measure.
  const runs = holeRuns(fine).filter(
    ({start}) => start >= width && start < fine.words.length - width,
  );
  const offsets = blankOffsets(fine.words, coarse.words, width);
  const overRuns = async (step: (some: Run[]) => void) => {
    for (let n = 0; n < runs.length; n += RUNS_PER_STEP) {
      step(runs.slice(n, n + RUNS_PER_STEP));
      await pace();
    }
  };
  // The band may grow meanwhile.
  const overBand = async (
    from: number,
    step: (from: number, to: number) => void,
  ) => {
    while (from < offsets.count) {
      const to = Math.min(offsets.count, from + CELLS_PER_STEP);
      step(from, to);
      from = to;
      await pace();
    }
  };

  await overRuns(some => measureRim(offsets, some));
  const rimCells = offsets.count;
  await overBand(0, (from, to) => spread(offsets, from, to));
  let means: Float32Array = new Float32Array(offsets.cm.length);
  means.set(offsets.cm);
  for (const pass of SMOOTHING_STRIDES.keys()) {
    await overBand(rimCells, (from, to) =>
      smooth(offsets, pass, means, from, to),
    );
    [offsets.cm, means] = [means, offsets.cm];
  }
  const [meshes, coarseMeshes] = [meshesOf(fine), meshesOf(coarse)];
  await overRuns(some => fill(offsets, some, meshes, coarseMeshes));
  return {...fine, meshes, zooms: {...coarse.zooms, ...fine.zooms}};
};

/** Reads `readFine`, and `readCoarse` only around its holes. */
export const fillHoles = async (
  window: CellWindow,
  readFine: SurfaceReader,
  readCoarse: SurfaceReader,
  pace: Pace,
): Promise<Surface | null> => {
  const fine = await readFine(window);
  const holes = fine ? holesOf(fine) : window;
  if (!holes) return fine;
  const around = growWindow(holes, REACH_CELLS);
  const nearby = fine ? null : await readFine(around);
  if (!fine && !nearby) return readCoarse(window);
  const coarse = await readCoarse(around);
  if (!coarse) return fine;
  const banks =
    nearby ?? (await readFine(around)) ?? blankSurface(around, Mesh.sea);
  const filled = await blend(banks, coarse, pace);
  const result = fine ?? blankSurface(window, Mesh.sea);
  const meshes = meshesOf(result);
  copyArea(holes, filled.words, around, result.words, window);
  copyArea(holes, filled.meshes, around, meshes, window);
  const zooms = {...filled.zooms, ...result.zooms};
  return {...result, meshes, zooms, mayHaveHoles: coarse.mayHaveHoles};
};
