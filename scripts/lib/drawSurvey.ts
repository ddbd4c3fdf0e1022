import {NO_DATA, pixelsOf, wordOf, wordsOf} from '@/model/elevation/heightGrid';
import type {CellWindow} from '@/model/elevation/types';
import {copyArea, growWindow} from '@/model/elevation/windows';
import {TILE_CELLS} from '@/model/geo/mercator';
import type {Drawing} from '@/model/pictures/types';
import {MARGIN_CELLS, PATCH_CELLS} from '@/model/relief/ground';
import {reliefPicture} from '@/model/relief/reliefPicture';
import {DEFAULT_LOOK} from '@/model/relief/types';

/** Heights on a flat grid of square cells, in metres; NaN where there are none. */
export type Survey = {
  heights: ArrayLike<number>;
  width: number;
  height: number;
  cellM: number;
};

/** Past an edge the ground carries on, as its own image turned about that edge. */
const heightAt = ({heights, width, height}: Survey, x: number, y: number) => {
  const within = (at: number, size: number) =>
    Math.max(0, Math.min(size - 1, at));
  const [edgeX, edgeY] = [within(x, width), within(y, height)];
  const edge = heights[edgeY * width + edgeX];
  const image =
    heights[
      within(2 * edgeY - y, height) * width + within(2 * edgeX - x, width)
    ];
  return Number.isNaN(image) ? edge : 2 * edge - image;
};

const packedHeights = (
  survey: Survey,
  {left, top, width, height}: CellWindow,
) =>
  pixelsOf(
    Int32Array.from({length: width * height}, (_, at) => {
      const metres = heightAt(
        survey,
        left + (at % width),
        top + Math.floor(at / width),
      );
      return Number.isFinite(metres)
        ? wordOf(Math.round(metres * 100))
        : NO_DATA;
    }),
    width,
  );

const inWholePatches = (cells: number) =>
  Math.ceil(cells / PATCH_CELLS) * PATCH_CELLS;

/** The terrain map of a survey, one pixel a cell, drawn a tile at a time. */
export const drawSurvey = async (
  drawing: Pick<Drawing, 'toPixels'>,
  survey: Survey,
  look = DEFAULT_LOOK,
  tileCells = TILE_CELLS,
) => {
  const whole = {
    z: 0,
    left: 0,
    top: 0,
    width: survey.width,
    height: survey.height,
  };
  const words = new Int32Array(whole.width * whole.height);
  for (let top = 0; top < whole.height; top += tileCells) {
    for (let left = 0; left < whole.width; left += tileCells) {
      const width = Math.min(tileCells, whole.width - left);
      const height = Math.min(tileCells, whole.height - top);
      const area = {z: 0, left, top, width, height};
      const patches = {
        ...area,
        width: inWholePatches(width),
        height: inWholePatches(height),
      };
      const packed = packedHeights(survey, growWindow(patches, MARGIN_CELLS));
      const tile = await drawing.toPixels(
        reliefPicture(
          {packed, cellM: survey.cellM, northingRad: 0, rowRad: 0},
          {
            left: MARGIN_CELLS,
            top: MARGIN_CELLS,
            cellsPerPx: 1,
            widthPx: width,
            heightPx: height,
          },
          look,
          {hasWater: wordsOf(packed).includes(NO_DATA)},
        ),
      );
      copyArea(area, wordsOf(tile), area, words, whole);
    }
  }
  return pixelsOf(words, whole.width);
};
