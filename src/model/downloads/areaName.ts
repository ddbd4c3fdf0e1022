import {BLOCK_ZOOM, boundsOfBlocks} from '@/model/downloads/blocks';
import {centreOf} from '@/model/geo/bounds';
import {tileAt, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {loadPeaks, type Peak} from '@/model/landmarks/peaks';
import type {TileSource} from '@/model/tiles/types';

/** The coordinates of its centre. */
export const areaName = (blocks: TileId[]) => {
  const {lat, lon} = centreOf(boundsOfBlocks(blocks));
  const part = (degrees: number, sides: string) =>
    `${Math.abs(degrees).toFixed(2)}°${sides[degrees < 0 ? 1 : 0]}`;
  return `${part(lat, 'NS')} ${part(lon, 'EW')}`;
};

/** The name, with a number after it if it is taken. */
export const unusedName = (name: string, taken: string[]) => {
  let candidate = name;
  for (let number = 2; taken.includes(candidate); number++) {
    candidate = `${name} (${number})`;
  }
  return candidate;
};

export const highestIn = async (
  tiles: TileSource,
  blocks: TileId[],
): Promise<Peak | undefined> => {
  const keys = new Set(blocks.map(tileKey));
  const {peaks} = await loadPeaks(tiles, centreOf(boundsOfBlocks(blocks)));
  return peaks
    .filter(peak => keys.has(tileKey(tileAt(peak, BLOCK_ZOOM))))
    .sort((a, b) => (b.eleM ?? 0) - (a.eleM ?? 0))[0];
};
