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

/** The box around the cells that have no ground. */
export const holesOf = (surface: Surface): CellWindow | null => {
  if (!surface.mayHaveHoles) return null;
  const {window, words} = surface;
  const first = words.indexOf(NO_DATA);
  if (first < 0) return null;
  const top = Math.floor(first / window.width);
  let [left, right, bottom] = [window.width, 0, top];
  for (let y = top; y < window.height; y++) {
    const row = words.subarray(y * window.width, (y + 1) * window.width);
    const start = row.indexOf(NO_DATA);
    if (start < 0) continue;
    left = Math.min(left, start);
    right = Math.max(right, row.lastIndexOf(NO_DATA));
    bottom = y;
  }
  return {
    z: window.z,
    left: window.left + left,
    top: window.top + top,
    width: right - left + 1,
    height: bottom - top + 1,
  };
};

export const hasGround = ({words}: Surface) => {
  for (let i = 0; i < words.length; i++) {
    if (words[i] !== NO_DATA) return true;
  }
  return false;
};
