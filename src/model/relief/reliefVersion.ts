import {bstr as crc32} from 'crc-32';
import QuickLRU from 'quick-lru';

import {contourUniforms} from '@/model/contours/contourInk';
import {stepsOf} from '@/model/pictures/steps';
import type {Pixels} from '@/model/pictures/types';
import {MARGIN_CELLS, PATCH_CELLS} from '@/model/relief/ground';
import {reliefPicture} from '@/model/relief/reliefPicture';
import type {TerrainLook} from '@/model/relief/types';

const SIDE_CELLS = 2 * MARGIN_CELLS + PATCH_CELLS;
const NEVER_DRAWN: Pixels = {
  kind: 'pixels',
  width: SIDE_CELLS,
  height: SIDE_CELLS,
  rgba: new Uint8Array(0),
};

/** Between them, these use every pass. */
const SCALES = [
  {cellM: 0.5, cellsPerPx: 1 / 8},
  {cellM: 40, cellsPerPx: 1},
];

const checksums = new QuickLRU<string, number>({maxSize: 64});
const checksumOf = (text: string) => {
  const checksum = checksums.get(text) ?? crc32(text);
  checksums.set(text, checksum);
  return checksum;
};

/**
 * Changes with the look, and with any shader that draws it, so that a tile kept
 * from an earlier release is never shown beside a new one.
 */
export const reliefVersion = (look: TerrainLook) => {
  const passes = SCALES.flatMap(({cellM, cellsPerPx}) => {
    const sidePx = PATCH_CELLS / cellsPerPx;
    const picture = reliefPicture(
      {packed: NEVER_DRAWN, cellM, northingRad: 0, rowRad: 0},
      {
        left: MARGIN_CELLS,
        top: MARGIN_CELLS,
        cellsPerPx,
        widthPx: sidePx,
        heightPx: sidePx,
      },
      look,
      {contours: contourUniforms(0, 1)},
    );
    return stepsOf(picture).filter(step => step.kind === 'shaded');
  });
  const parts = passes.flatMap(({sksl, uniforms}) => [
    sksl,
    JSON.stringify(uniforms),
  ]);
  return `${look.style}-${crc32(parts.map(checksumOf).join())}`;
};
