import {NO_DATA} from '@/model/elevation/heightGrid';
import type {CellWindow, MeshCode} from '@/model/elevation/types';

/** Heights on their way to being merged. */
export type Surface = {
  window: CellWindow;
  words: Int32Array;
  /** One code stands for every cell, so that ordinary tiles need no loop. */
  meshes: MeshCode | Uint8Array;
  /** The finest zoom that each mesh was read at. */
  zooms: Partial<Record<MeshCode, number>>;
  /** False promises that every cell has ground. */
  mayHaveHoles: boolean;
};

/** Null is a window without any ground. */
export type SurfaceReader = (window: CellWindow) => Promise<Surface | null>;

export const blankSurface = (
  window: CellWindow,
  meshes: MeshCode,
): Surface => ({
  window,
  words: new Int32Array(window.width * window.height).fill(NO_DATA),
  meshes,
  zooms: {},
  mayHaveHoles: true,
});

export const meshesOf = ({meshes, words}: Surface) =>
  typeof meshes === 'number'
    ? new Uint8Array(words.length).fill(meshes)
    : meshes;

/** Cells without ground, from `start` up to `end` within one row. */
export type Run = {start: number; end: number};

/** Leaps over ground with the engine's own search, which is far quicker than a loop. */
export const holeRuns = ({window, words, mayHaveHoles}: Surface) => {
  const runs: Run[] = [];
  const hole = NO_DATA;
  let start = mayHaveHoles ? words.indexOf(hole) : -1;
  while (start >= 0) {
    const rowEnd = start - (start % window.width) + window.width;
    let end = start + 1;
    while (end < rowEnd && words[end] === hole) end++;
    runs.push({start, end});
    start = words.indexOf(hole, end);
  }
  return runs;
};

/** The box around the cells that have no ground. */
export const holesOf = (surface: Surface): CellWindow | null => {
  const runs = holeRuns(surface);
  if (runs.length === 0) return null;
  const {z, left, top, width} = surface.window;
  let [west, east] = [width, 0];
  for (const {start, end} of runs) {
    west = Math.min(west, start % width);
    east = Math.max(east, (start % width) + end - start);
  }
  const north = Math.floor(runs[0].start / width);
  const south = Math.floor(runs[runs.length - 1].start / width) + 1;
  return {
    z,
    left: left + west,
    top: top + north,
    width: east - west,
    height: south - north,
  };
};

export const hasGround = ({words}: Surface) => {
  const {length} = words;
  for (let i = 0; i < length; i++) {
    if (words[i] !== NO_DATA) return true;
  }
  return false;
};
