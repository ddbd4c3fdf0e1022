import QuickLRU from 'quick-lru';

import {
  NO_DATA,
  PACKING_SKSL,
  pixelsOf,
  wordsOf,
} from '@/model/elevation/heightGrid';
import type {HeightSource} from '@/model/elevation/sources';
import {ancestorAt, TILE_CELLS, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Drawing, Pixels} from '@/model/pictures/types';
import type {TileRequest, TileSource} from '@/model/tiles/types';

/** One decoded file, in GSI's encoding whatever it came in. */
export type Sheet = {
  size: number;
  words: Int32Array;
  hasHoles: boolean;
  fileBytes: number;
};
export type SheetAnswer = Sheet | 'absent' | 'unreachable';

/** By `zoomShift`. A cache holds up to twice its size: 32 MB and 24 MB. */
const SHEETS_KEPT = [64, 12];
/** The tile source asks again after an outage, so an absence must lapse here too. */
const ABSENCES_KEPT = {maxSize: 4096, maxAge: 60_000};

// The world source writes sea as 0 m. Beside ground below sea level, such as a
// polder, 0 m is ground too.
const TERRARIUM_SKSL = `
uniform shader file;
uniform float stride;
${PACKING_SKSL}
float metres(float2 at) {
  float3 bytes = floor(float4(file.eval(at)).rgb * 255.0 + 0.5);
  return (bytes.r - 128.0) * 256.0 + bytes.g + bytes.b / 256.0;
}

half4 main(float2 xy) {
  float2 at = floor(xy) * stride + 0.5;
  float here = metres(at);
  if (here != 0.0) return half4(packCm(floor(here * 100.0 + 0.5)));
  float lowest = min(
    min(metres(at + float2(2.0, 0.0)), metres(at - float2(2.0, 0.0))),
    min(metres(at + float2(0.0, 2.0)), metres(at - float2(0.0, 2.0))));
  return half4(packCm(lowest < 0.0 ? 0.0 : NO_DATA));
}`;

/** The file that holds a tile of cells. */
export const fileOf = (source: HeightSource, tile: TileId) =>
  ancestorAt(tile, Math.max(0, tile.z - source.zoomShift));

export const sheetKey = (source: HeightSource, tile: TileId) =>
  `${source.set.id}/${tile.z}/${tileKey(fileOf(source, tile))}`;

/** Remembers files and absences, and never a failure. */
export const createSheetReader = (tileSource: TileSource, drawing: Drawing) => {
  const caches = SHEETS_KEPT.map(
    maxSize => new QuickLRU<string, Sheet>({maxSize}),
  );
  const absences = new QuickLRU<string, 'absent'>(ABSENCES_KEPT);
  const decoding = new Map<string, Promise<SheetAnswer>>();

  const fromTerrarium = (picture: Pixels, size: number) =>
    drawing.toPixels({
      kind: 'shaded',
      width: size,
      height: size,
      sksl: TERRARIUM_SKSL,
      uniforms: {stride: picture.width / size},
      inputs: [{picture, filter: 'nearest'}],
    });

  const decode = async (
    source: HeightSource,
    tile: TileId,
    bytes: Uint8Array,
  ): Promise<SheetAnswer> => {
    const file = fileOf(source, tile);
    const pixels = await drawing
      .toPixels({kind: 'encoded', bytes})
      .catch(() => null);
    const side = TILE_CELLS << source.zoomShift;
    if (pixels?.width !== side || pixels.height !== side) {
      // If drawing itself is at fault this throws, and a download is not lost.
      await drawing.toPixels(pixelsOf(Int32Array.of(NO_DATA), 1));
      await tileSource.discard(source.set, file);
      return 'unreachable';
    }
    const size = TILE_CELLS << (tile.z - file.z);
    const words = wordsOf(
      source.encoding === 'gsi' ? pixels : await fromTerrarium(pixels, size),
    );
    const sheet = {
      size,
      words,
      hasHoles: words.indexOf(NO_DATA) >= 0,
      fileBytes: bytes.length,
    };
    caches[source.zoomShift].set(sheetKey(source, tile), sheet);
    return sheet;
  };

  const recall = (source: HeightSource, key: string) =>
    absences.get(key) ?? caches[source.zoomShift].get(key);

  const read = async (
    source: HeightSource,
    tile: TileId,
    request: TileRequest,
  ): Promise<SheetAnswer> => {
    const key = sheetKey(source, tile);
    const pending = decoding.get(key);
    if (pending) return pending;
    // Each caller asks for itself, so that one's cancelling fails no other.
    const result = await tileSource.get(
      source.set,
      fileOf(source, tile),
      request,
    );
    if (result.status === 'absent') absences.set(key, 'absent');
    if (result.status !== 'found') return result.status;
    const shared = recall(source, key) ?? decoding.get(key);
    if (shared) return shared;
    const work = decode(source, tile, result.bytes);
    decoding.set(key, work);
    return work.finally(() => decoding.delete(key));
  };

  return {recall, read};
};

export type SheetReader = ReturnType<typeof createSheetReader>;
