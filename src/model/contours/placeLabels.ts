import {contourIntervalM, INDEX_EVERY} from '@/model/contours/levels';
import {centimetresOf, NO_DATA, wordsOf} from '@/model/elevation/heightGrid';
import type {HeightGrid} from '@/model/elevation/types';
import {latOfMercator, lonOfMercator, TILE_CELLS} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';

/** A straight baseline, as longitudes and latitudes, that touches an index line at its middle. */
export type ContourLabel = {eleM: number; baseline: number[][]};

// All in screen points. Each square of a tile gets at most one label.
const SQUARE = 128;
const INSET = 24;
const SEARCH_STEP = 8;
const HALF_TEXT = 20;
const MOST_BEND = 4;
/** The engines drop a label that is longer than its line at the zoom below. */
const HALF_BASELINE = 64;

/** Bilinear metres at a point of the tile; NaN without ground. */
const heightReader = (grid: HeightGrid, tile: TileId) => {
  const {z, left, top, width, height} = grid.window;
  const words = wordsOf(grid.packed);
  const scale = 2 ** (z - tile.z);
  const originX = tile.x * TILE_CELLS * scale - left - 0.5;
  const originY = tile.y * TILE_CELLS * scale - top - 0.5;
  const cm = (i: number) =>
    words[i] === NO_DATA ? NaN : centimetresOf(words[i]);
  return (pointX: number, pointY: number) => {
    const x = originX + pointX * scale;
    const y = originY + pointY * scale;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return NaN;
    const i = Math.floor(y) * width + Math.floor(x);
    const east = x % 1;
    const north = cm(i) * (1 - east) + cm(i + 1) * east;
    const south = cm(i + width) * (1 - east) + cm(i + width + 1) * east;
    return (north + (south - north) * (y % 1)) / 100;
  };
};

type HeightAt = ReturnType<typeof heightReader>;

/** Slides from a point onto the nearest index line, and tells how straight it is there. */
const tryPlace = (
  at: HeightAt,
  indexM: number,
  fromX: number,
  fromY: number,
) => {
  const eleM = Math.round(at(fromX, fromY) / indexM) * indexM;
  let [x, y, east, south, slope] = [fromX, fromY, 0, 0, 0];
  for (let turn = 0; turn < 3; turn++) {
    east = (at(x + 2, y) - at(x - 2, y)) / 4;
    south = (at(x, y + 2) - at(x, y - 2)) / 4;
    slope = Math.hypot(east, south);
    const away = (eleM - at(x, y)) / slope;
    if (!(Math.abs(away) < SEARCH_STEP / 2 ** (turn + 1))) return undefined;
    x += (away * east) / slope;
    y += (away * south) / slope;
  }
  const [alongX, alongY] = [-south / slope, east / slope];
  const strays = [-HALF_TEXT, -HALF_TEXT / 2, HALF_TEXT / 2, HALF_TEXT].map(
    reach => Math.abs(at(x + alongX * reach, y + alongY * reach) - eleM),
  );
  return {eleM, x, y, alongX, alongY, bend: Math.max(...strays) / slope};
};

const straightestIn = (
  at: HeightAt,
  indexM: number,
  left: number,
  top: number,
) => {
  let best: ReturnType<typeof tryPlace>;
  for (let y = INSET; y <= SQUARE - INSET; y += SEARCH_STEP) {
    for (let x = INSET; x <= SQUARE - INSET; x += SEARCH_STEP) {
      const place = tryPlace(at, indexM, left + x, top + y);
      if (place && place.bend < (best?.bend ?? MOST_BEND)) best = place;
    }
  }
  return best;
};

/** Depends on the tile alone, so labels stay put as the map is panned. */
export const placeLabels = (grid: HeightGrid, tile: TileId): ContourLabel[] => {
  const at = heightReader(grid, tile);
  const indexM = contourIntervalM(tile.z) * INDEX_EVERY;
  const position = (x: number, y: number) => [
    lonOfMercator((tile.x + x / TILE_CELLS) / 2 ** tile.z),
    latOfMercator((tile.y + y / TILE_CELLS) / 2 ** tile.z),
  ];
  return [0, SQUARE].flatMap(top =>
    [0, SQUARE].flatMap(left => {
      const place = straightestIn(at, indexM, left, top);
      if (!place) return [];
      const baseline = [-HALF_BASELINE, HALF_BASELINE].map(reach =>
        position(
          place.x + place.alongX * reach,
          place.y + place.alongY * reach,
        ),
      );
      return {eleM: place.eleM, baseline};
    }),
  );
};
