import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';

import {indexTile} from '@/model/search/indexTile';
import {readTilePlaces} from '@/model/search/tilePlaces';
import {wholeTile} from '@/model/tiles/contents';
import {
  createNameIndex,
  NAME_MIGRATIONS,
} from '@/persistence/search/createNameIndex';
import {openMemoryDatabase} from '@testing/memoryDatabase';

const TILE_PATH = /(?:^|[\\/])(\d+)[\\/](\d+)[\\/](\d+)\.(?:pbf|mvt)$/;

/** The app's name index, in memory, over a folder of `Z/X/Y.pbf`. */
export const indexFolder = async (
  folder: string,
  onDamaged: (path: string) => void,
) => {
  const index = createNameIndex(openMemoryDatabase(NAME_MIGRATIONS));
  const paths = (await readdir(folder, {recursive: true}))
    .filter(path => TILE_PATH.test(path))
    .sort();
  if (paths.length === 0) throw new Error(`No Z/X/Y.pbf tiles in ${folder}`);
  for (const path of paths) {
    const [z, x, y] = TILE_PATH.exec(path)!.slice(1).map(Number);
    const tile = {z, x, y};
    const bytes = wholeTile('vector', await readFile(join(folder, path)));
    const places = bytes && (await readTilePlaces(bytes, tile).catch(() => {}));
    if (places)
      await indexTile(index, {tile, storedAt: 0, isDownloaded: true}, places);
    else onDamaged(path);
  }
  return index;
};
