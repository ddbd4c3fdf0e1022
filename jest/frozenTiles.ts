import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';

import {createTileRig} from '@testing/tileRig';

const frozen = (name: string) =>
  gunzipSync(readFileSync(join(__dirname, 'frozen', name)));

export const frozenTileDatabase = () => frozen('tiles-2.db.gz');

/**
 * A rig over what the first release stored: a finished download at Takao, a
 * paused one in the Alps with one of its two blocks, and one cached tile.
 */
export const openFrozenTiles = (
  databaseFile: Uint8Array = frozenTileDatabase(),
) => {
  const rig = createTileRig({databaseFile});
  const files = JSON.parse(frozen('tiles-2.files.json.gz').toString());
  for (const [key, text] of Object.entries<string>(files)) {
    rig.disk.files.set(key, new Uint8Array(Buffer.from(text, 'base64')));
  }
  return rig;
};
