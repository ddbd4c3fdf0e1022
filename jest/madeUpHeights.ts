import {createElevationService} from '@/model/elevation/createElevationService';
import {NO_DATA, pixelsOf, wordOf} from '@/model/elevation/heightGrid';
import type {TileId} from '@/model/geo/types';
import {storeKey} from '@/model/tiles/address';
import type {TileSet, TileSource} from '@/model/tiles/types';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';

/** Metres at a place given in cells of zoom 15; null has no ground. */
type Ground = (x: number, y: number) => number | null;
export type Survey = {ground: Ground; has?: (tile: TileId) => boolean};

const terrariumWord = (metres: number) => {
  const value = Math.round((metres + 32768) * 256);
  return wordOf(value);
};

const paint = (set: TileSet, {z, x, y}: TileId, ground: Ground) => {
  const isWorld = set.id === 'mapterhorn';
  const side = isWorld ? 512 : 256;
  const span = 256 * 2 ** (15 - z);
  const words = new Int32Array(side * side);
  for (let i = 0; i < words.length; i++) {
    const metres = ground(
      (x + ((i % side) + 0.5) / side) * span,
      (y + (Math.floor(i / side) + 0.5) / side) * span,
    );
    if (isWorld) words[i] = terrariumWord(metres ?? 0);
    else
      words[i] = metres === null ? NO_DATA : wordOf(Math.round(metres * 100));
  }
  return pixelsOf(words, side).rgba;
};

/** The real service over surveys given by set id. Its files are bare pixels. */
export const createMadeUpHeights = async (surveys: Record<string, Survey>) => {
  const cpu = await createCpuDrawing();
  const world = {
    asked: [] as string[],
    discarded: [] as string[],
    canDraw: true,
    /** Both take names like `dem_png/14/1/2`. */
    canReach: (_name: string) => true as boolean,
    isDamaged: (_name: string) => false as boolean,
  };
  const tileSource: TileSource = {
    get: async (set, tile) => {
      const name = storeKey(set, tile);
      world.asked.push(name);
      if (!world.canReach(name)) return {status: 'unreachable'};
      const survey = surveys[set.id];
      if (!survey || survey.has?.(tile) === false) return {status: 'absent'};
      const bytes = paint(set, tile, survey.ground);
      return {
        status: 'found',
        bytes: world.isDamaged(name) ? bytes.slice(9) : bytes,
      };
    },
    discard: async (set, tile) =>
      void world.discarded.push(storeKey(set, tile)),
  };
  const elevation = createElevationService({
    tileSource,
    drawing: {
      ...cpu,
      toPixels: async picture => {
        if (!world.canDraw) throw new Error('Cannot draw');
        if (picture.kind !== 'encoded') return cpu.toPixels(picture);
        const side = Math.sqrt(picture.bytes.length / 4);
        if (side % 1) throw new Error('damaged');
        return {kind: 'pixels', width: side, height: side, rgba: picture.bytes};
      },
    },
  });
  return {elevation, world};
};
