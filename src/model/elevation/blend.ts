import {centimetresOf, NO_DATA, wordOf} from '@/model/elevation/heightGrid';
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

/** The coarse mesh is untouched from this many cells beyond a border. */
export const FADE_CELLS = 24;
const SMOOTHING_STRIDES = [6, 4, 3, 2, 1];
/** No blended cell depends on one farther away, so windows always agree. */
const REACH_CELLS = SMOOTHING_STRIDES.reduce((a, b) => a + b, FADE_CELLS + 2);
const CELLS_PER_STEP = 4096;
const RUNS_PER_STEP = 64;

type Pace = () => Promise<void>;

/** `rings` counts cells from the fine mesh: 1 on its rim, 0 out of reach. */
type Offsets = {width: number; rings: Uint8Array; cm: Float32Array};

const neighboursOf = (width: number) => [
  ...[-1, 1, -width, width],
  ...[-width - 1, -width + 1, width - 1, width + 1],
];

const OPEN = 255;

/** Marks the holes that the coarse mesh can fill, and measures their rim. */
const measureRim = async (
  fine: Surface,
  coarse: Surface,
  runs: Run[],
  pace: Pace,
) => {
  const {width} = fine.window;
  const [own, under] = [fine.words, coarse.words];
  const rings = new Uint8Array(own.length);
  const cm = new Float32Array(own.length);
  const rim: number[] = [];
  const measure = (i: number) => {
    if (rings[i] !== 0 || under[i] === NO_DATA) return;
    rings[i] = 1;
    cm[i] = centimetresOf(own[i]) - centimetresOf(under[i]);
    rim.push(i);
  };
  for (let n = 0; n < runs.length; n++) {
    const {start, end} = runs[n];
    for (let i = start; i < end; i++) {
      if (under[i] === NO_DATA) continue;
      rings[i] = OPEN;
      if (own[i - width] !== NO_DATA) measure(i - width);
      if (own[i + width] !== NO_DATA) measure(i + width);
    }
    if (rings[start] && own[start - 1] !== NO_DATA) measure(start - 1);
    if (rings[end - 1] && own[end] !== NO_DATA) measure(end);
    if (n % RUNS_PER_STEP === 0) await pace();
  }
  return {offsets: {width, rings, cm}, rim};
};

/** Carries the rim's offsets outward a ring at a time, fading them to nothing. */
const spread = async (
  {width, rings, cm}: Offsets,
  rim: number[],
  pace: Pace,
) => {
  const steps = neighboursOf(width);
  const band: number[] = [];
  let front = rim;
  for (let ring = 2; ring <= FADE_CELLS && front.length > 0; ring++) {
    const next: number[] = [];
    for (let n = 0; n < front.length; n++) {
      for (let s = 0; s < 8; s++) {
        const i = front[n] + steps[s];
        if (rings[i] !== OPEN) continue;
        let sum = 0;
        let count = 0;
        for (let t = 0; t < 8; t++) {
          if (rings[i + steps[t]] !== ring - 1) continue;
          sum += cm[i + steps[t]];
          count++;
        }
        rings[i] = ring;
        cm[i] = sum / count;
        next.push(i);
        band.push(i);
      }
    }
    front = next;
    await pace();
  }
  for (let n = 0; n < band.length; n++) {
    const t = (rings[band[n]] - 1) / FADE_CELLS;
    cm[band[n]] *= 1 - t * t * (3 - 2 * t);
  }
  return band;
};

/** Removes the crease where offsets from two banks meet. */
const smooth = async (
  {width, rings, cm}: Offsets,
  band: number[],
  pace: Pace,
) => {
  const steps = neighboursOf(width);
  const means = new Float32Array(band.length);
  for (const [pass, longest] of SMOOTHING_STRIDES.entries()) {
    const from = pass % 2 === 0 ? 0 : 4;
    for (let n = 0; n < band.length; n++) {
      const i = band[n];
      const stride = Math.min(longest, rings[i] - 1);
      let sum = cm[i];
      let count = 1;
      for (let s = from; s < from + 4; s++) {
        const other = i + steps[s] * stride;
        if (!rings[other]) continue;
        sum += cm[other];
        count++;
      }
      means[n] = sum / count;
      if (n % CELLS_PER_STEP === 0) await pace();
    }
    for (let n = 0; n < band.length; n++) cm[band[n]] = means[n];
  }
};

/** Fills `fine` in place. Its own cells never change: the coarse mesh bends to meet them. */
const blend = async (fine: Surface, coarse: Surface, pace: Pace) => {
  const {width} = fine.window;
  // The outer rows are margin, and have no neighbours to measure.
  const runs = holeRuns(fine).filter(
    ({start}) => start >= width && start < fine.words.length - width,
  );
  const {offsets, rim} = await measureRim(fine, coarse, runs, pace);
  await smooth(offsets, await spread(offsets, rim, pace), pace);
  const {rings, cm} = offsets;
  const [own, under] = [fine.words, coarse.words];
  const [meshes, coarseMeshes] = [meshesOf(fine), meshesOf(coarse)];
  for (let n = 0; n < runs.length; n++) {
    const {start, end} = runs[n];
    for (let i = start; i < end; i++) {
      if (rings[i] === 0) continue;
      own[i] =
        rings[i] === OPEN
          ? under[i]
          : wordOf(centimetresOf(under[i]) + Math.round(cm[i]));
      meshes[i] = coarseMeshes[i];
    }
    if (n % RUNS_PER_STEP === 0) await pace();
  }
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
  return {...result, meshes, zooms: {...filled.zooms, ...result.zooms}};
};
