import {str as crc32} from 'crc-32';
import {strFromU8, strToU8} from 'fflate';
import PQueue from 'p-queue';

import type {DrawnTile, DrawnTileStore} from '@/model/relief/keepDrawnTiles';
import {digestOf, type Sha256} from '@/persistence/tiles/checksums';
import {RESERVE_BYTES} from '@/persistence/tiles/diskRoom';
import type {FileStore} from '@/services/files/types';
import type {KeyValue} from '@/services/keyValue/types';

export const DRAWN_CAP_BYTES = 80e6;
const FOLDER = 'drawn';
const STATE_KEY = 'drawnTiles.1';
const DISK_BLOCK_BYTES = 4096;
const NEWLINE = 10;

type Ports = {files: FileStore; keyValue: KeyValue; sha256: Sha256};
type Heading = Omit<DrawnTile, 'jpeg'> & {digest: number};

/**
 * Each tile is a file: a line of JSON, then the picture. Tiles are written to
 * one of two folders, and move there when read. Once that holds half the cap,
 * the other is emptied and takes over, so the least used go with no index.
 */
export const createDrawnTileStore = (
  {files, keyValue, sha256}: Ports,
  capBytes = DRAWN_CAP_BYTES,
): DrawnTileStore => {
  const changes = new PQueue({concurrency: 1});

  const filling = () => {
    const [half, bytes] = (keyValue.get(STATE_KEY) ?? '')
      .split(' ')
      .map(Number);
    // With no count, the folder may be full already.
    return {half: half === 1 ? 1 : 0, bytes: bytes >= 0 ? bytes : capBytes};
  };
  const pathOf = (half: number, name: string) =>
    `${FOLDER}/${half}/${(crc32(name) >>> 0).toString(16)}`;

  const put = (name: string, file: Uint8Array) =>
    changes.add(async () => {
      if ((await files.freeBytes()) < RESERVE_BYTES + capBytes) return;
      const cost = Math.ceil(file.length / DISK_BLOCK_BYTES) * DISK_BLOCK_BYTES;
      let {half, bytes} = filling();
      if (bytes + cost > capBytes / 2) {
        [half, bytes] = [1 - half, 0];
        await files.remove(`${FOLDER}/${half}`);
      }
      keyValue.set(STATE_KEY, `${half} ${bytes + cost}`);
      await files.write(pathOf(half, name), file);
    });

  const parse = async (file: Uint8Array, name: string) => {
    const end = file.indexOf(NEWLINE);
    const {digest, ...tile}: Heading = JSON.parse(
      strFromU8(file.subarray(0, end)),
    );
    const jpeg = file.slice(end + 1);
    const isSound =
      tile.name === name && (await digestOf(sha256, jpeg)) === digest;
    return isSound ? {...tile, jpeg} : undefined;
  };

  return {
    read: async name => {
      const {half} = filling();
      const recent = await files.read(pathOf(half, name));
      const file = recent ?? (await files.read(pathOf(1 - half, name)));
      if (file && !recent) put(name, file).catch(() => {});
      return file && parse(file, name).catch(() => undefined);
    },
    write: async ({jpeg, ...tile}) => {
      const heading: Heading = {...tile, digest: await digestOf(sha256, jpeg)};
      const line = strToU8(`${JSON.stringify(heading)}\n`);
      const file = new Uint8Array(line.length + jpeg.length);
      file.set(line);
      file.set(jpeg, line.length);
      await put(tile.name, file);
    },
    clear: () =>
      changes.add(async () => {
        await files.remove(FOLDER);
        keyValue.set(STATE_KEY, '0 0');
      }),
  };
};
