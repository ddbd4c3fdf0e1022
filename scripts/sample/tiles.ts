import {NO_DATA, pixelsOf, wordOf} from '@/model/elevation/heightGrid';
import {TILE_CELLS, tileKey} from '@/model/geo/mercator';
import {SAMPLE_BLOCK, SAMPLE_TILES} from '@/model/sample/island';
import {loadCpuSkia} from '@scripts/lib/cpuDrawing';
import type {Field} from '@scripts/sample/field';

const COARSEST_ZOOM = 7;
/** Coarser steps in the hills, where no eye sees them, keep the zip under 3 MB. */
const stepCmAt = (height: number) => (height > 70 ? 8 : height > 15 ? 4 : 1);
const [RGBA, UNPREMULTIPLIED, WEBP, LOSSLESS] = [4, 3, 6, 100];

/** A cell is ground where at least half of its four are. */
const halve = ({size, cellM, h}: Field): Field => ({
  size: size / 2,
  cellM: cellM * 2,
  h: new Float32Array(h.length / 4).map((_, n) => {
    const i = 2 * (Math.floor(n / (size / 2)) * size + (n % (size / 2)));
    const four = [h[i], h[i + 1], h[i + size], h[i + size + 1]];
    const ground = four.filter(height => height > 0);
    if (ground.length < 2) return 0;
    return ground.reduce((sum, height) => sum + height) / ground.length;
  }),
});

/** The field as tiles in GSI's encoding, by `z/x/y`. */
export const cutTiles = async (finest: Field) => {
  const skia = await loadCpuSkia();
  const encode = (words: Int32Array) => {
    const {width, height, rgba} = pixelsOf(words, TILE_CELLS);
    return skia.Image.MakeImage(
      {width, height, colorType: RGBA, alphaType: UNPREMULTIPLIED},
      skia.Data.fromBytes(rgba),
      width * 4,
    )!.encodeToBytes(WEBP, LOSSLESS);
  };

  const tiles = new Map<string, Int32Array>();
  let field = finest;
  for (let z = SAMPLE_TILES.maxZoom; z >= COARSEST_ZOOM; z--) {
    const {size, h} = field;
    h.forEach((height, i) => {
      if (height <= 0) return;
      const column = SAMPLE_BLOCK.x * size + (i % size);
      const row = SAMPLE_BLOCK.y * size + Math.floor(i / size);
      const [x, y] = [column, row].map(cell => Math.floor(cell / TILE_CELLS));
      const stepCm = stepCmAt(height);
      const key = tileKey({z, x, y});
      const words =
        tiles.get(key) ?? new Int32Array(TILE_CELLS ** 2).fill(NO_DATA);
      tiles.set(key, words);
      words[(row % TILE_CELLS) * TILE_CELLS + (column % TILE_CELLS)] = wordOf(
        stepCm * Math.round((height * 100) / stepCm),
      );
    });
    field = halve(field);
  }
  return Object.fromEntries(
    [...tiles].map(([key, words]) => [key, encode(words)]),
  );
};
