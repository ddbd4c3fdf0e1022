import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

import {wholeTile} from '@/model/tiles/contents';
import type {TileSource} from '@/model/tiles/types';

/** Serves a folder of `Z/X/Y.pbf` as the service would. A damaged file is unreachable. */
export const folderTiles = (folder: string): TileSource => ({
  async get(_, {z, x, y}) {
    const path = join(folder, `${z}/${x}/${y}.pbf`);
    if (!existsSync(path)) return {status: 'absent'};
    const bytes = wholeTile('vector', await readFile(path));
    return bytes ? {status: 'found', bytes} : {status: 'unreachable'};
  },
  discard: async () => {},
});
