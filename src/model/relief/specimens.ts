import {bstr as crc32} from 'crc-32';
import QuickLRU from 'quick-lru';

import {contourUniforms} from '@/model/contours/contourInk';
import {doubledHeights} from '@/model/elevation/enlarge';
import {pixelsOf} from '@/model/elevation/heightGrid';
import {stepsOf} from '@/model/pictures/steps';
import {MARGIN_CELLS, PATCH_CELLS} from '@/model/relief/ground';
import {reliefPicture} from '@/model/relief/reliefPicture';
import type {TerrainLook} from '@/model/relief/types';

const SIDE_CELLS = 2 * MARGIN_CELLS + PATCH_CELLS;

/** Small pictures that between them use every pass of a look. */
export const specimensOf = (look: TerrainLook) => {
  const packed = pixelsOf(new Int32Array(SIDE_CELLS ** 2), SIDE_CELLS);
  const reliefs = [
    {cellM: 0.5, cellsPerPx: 1 / 4},
    {cellM: 40, cellsPerPx: 1},
  ].map(({cellM, cellsPerPx}) => {
    const sidePx = PATCH_CELLS / cellsPerPx;
    return reliefPicture(
      {packed, cellM, northingRad: 0, rowRad: 0},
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
  });
  return [doubledHeights(packed, packed, [0, 0]), ...reliefs];
};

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
  const passes = specimensOf(look)
    .flatMap(stepsOf)
    .filter(step => step.kind === 'shaded');
  const parts = passes.flatMap(({sksl, uniforms}) => [
    sksl,
    JSON.stringify(uniforms),
  ]);
  return `${look.style}-${crc32(parts.map(checksumOf).join())}`;
};
