import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {createIndexer} from '@/model/search/createIndexer';
import {createOwnDataSearch} from '@/model/search/ownData';
import {tileOfKey} from '@/model/tiles/address';
import {
  createNameIndex,
  NAME_MIGRATIONS,
  NAME_PRAGMAS,
} from '@/persistence/search/createNameIndex';
import {onDownloadsSettled} from '@/runtime/downloads';
import {records} from '@/runtime/records';
import {sampleArchive} from '@/runtime/sampleArchive';
import {tileSource, tileStore} from '@/runtime/tiles';
import {openDatabase} from '@/services/database/openDatabase';
import {openFileStore} from '@/services/files/openFileStore';

/** The next search tries again, and shows the error to someone who is looking. */
const leaveToNextSearch = () => {};

export const nameIndex = createNameIndex(
  openDatabase('names.db', NAME_MIGRATIONS, {
    // Beside the tiles, which the phone's backup leaves out.
    directory: openFileStore('tiles').directory,
    pragmas: NAME_PRAGMAS,
    salvage: async () => void indexer.rebuild().catch(leaveToNextSearch),
  }),
);

export const indexer: ReturnType<typeof createIndexer> = createIndexer({
  index: nameIndex,
  tiles: sampleArchive.serveWith(tileSource),
  heldTiles: async z =>
    (await tileStore.heldTiles(OPEN_FREE_MAP.id, z)).map(({key, storedAt}) => ({
      tile: tileOfKey(key),
      storedAt,
    })),
});

export const findOwnData = createOwnDataSearch(records);

/** Called once at start-up, before the downloads are listed. */
export const startSearch = () =>
  onDownloadsSettled(() => void indexer.catchUp().catch(leaveToNextSearch));
