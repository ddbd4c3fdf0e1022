import {ancestorAt, tileAt} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {createIndexer} from '@/model/search/createIndexer';
import {findPlaces} from '@/model/search/findPlaces';
import type {TileSource} from '@/model/tiles/types';
import {
  createNameIndex,
  NAME_MIGRATIONS,
} from '@/persistence/search/createNameIndex';
import {createDatabase} from '@/services/database/createDatabase';
import {damagedCopies, openRecoverable} from '@testing/damage';
import {tilesThatAre} from '@testing/madeGround';
import {openMemoryConnection} from '@testing/memoryDatabase';
import {mirrorLandmarks} from '@testing/mirrorSight';
import {describeShared} from '@testing/sharedData';

const TAKAO = {lat: 35.6252, lon: 139.2436};
const HAFELEKAR = {lat: 47.3129, lon: 11.3863};
const [AT_TAKAO, AT_HAFELEKAR] = [TAKAO, HAFELEKAR].map(at => tileAt(at, 14));

const rig = (
  held: TileId[],
  tiles: TileSource = mirrorLandmarks,
  database = createDatabase(openMemoryConnection, NAME_MIGRATIONS),
) => {
  const index = createNameIndex(database);
  const downloads = {held, storedAt: 1};
  const indexer = createIndexer({
    index,
    tiles,
    heldTiles: async z =>
      downloads.held
        .filter(tile => tile.z === z)
        .map(tile => ({tile, storedAt: downloads.storedAt})),
  });
  const first = async (typed: string) =>
    (await findPlaces(index, typed))[0]?.name;
  return {indexer, downloads, first};
};

afterEach(() => jest.restoreAllMocks());

test('says so when the tiles around the view cannot be had', async () => {
  const lookAround = (status: 'absent' | 'unreachable') =>
    rig([], tilesThatAre(status)).indexer.lookAround(TAKAO);
  expect(await lookAround('unreachable')).toBe(false);
  expect(await lookAround('absent')).toBe(true);
});

describeShared()('on real tiles', () => {
  test('follows downloads as they come and go, and reads each tile once', async () => {
    const get = jest.fn(mirrorLandmarks.get);
    const {indexer, downloads, first} = rig([AT_TAKAO, AT_HAFELEKAR], {
      ...mirrorLandmarks,
      get,
    });
    await Promise.all([
      indexer.catchUp(),
      indexer.catchUp(),
      indexer.catchUp(),
    ]);
    expect(get.mock.calls.map(([, , request]) => request)).toEqual(
      Array(2).fill({storedOnly: true}),
    );
    expect(await first('たかお')).toBe('高尾山');
    expect(await first('hafelekarsp')).toBe('Hafelekarspitze');

    downloads.held = [AT_HAFELEKAR];
    await indexer.catchUp();
    expect(await first('たかお')).toBeUndefined();
    expect(await first('hafelekarsp')).toBe('Hafelekarspitze');
  });

  test('a first-release download, which holds only coarse tiles, gives its peaks', async () => {
    const {indexer, first} = rig(
      [7, 9, 11].map(z => ancestorAt(AT_HAFELEKAR, z)),
    );
    await indexer.catchUp();
    expect(await first('grosser solstein')).toBe('Großer Solstein');
  });

  test('an update drops the names that have gone', async () => {
    let served = AT_TAKAO;
    const {indexer, downloads, first} = rig([AT_TAKAO], {
      ...mirrorLandmarks,
      get: set => mirrorLandmarks.get(set, served),
    });
    await indexer.catchUp();
    [served, downloads.storedAt] = [AT_HAFELEKAR, 2];
    await indexer.catchUp();
    expect(await first('高尾山')).toBeUndefined();
    expect(await first('hafelekarsp')).toBe('Hafelekarspitze');
  });

  test('a tile that will not decode stops no other', async () => {
    const {indexer, first} = rig([AT_TAKAO, AT_HAFELEKAR], {
      ...mirrorLandmarks,
      get: async (set, tile) =>
        tile === AT_TAKAO
          ? {status: 'found', bytes: Uint8Array.of(0x1a, 3, 0xff, 0xff, 7)}
          : mirrorLandmarks.get(set, tile),
    });
    await indexer.catchUp();
    expect(await first('hafelekarsp')).toBe('Hafelekarspitze');
  });

  test('finds far peaks and near temples around the view, for a month', async () => {
    const {indexer, first} = rig([]);
    expect(await indexer.lookAround(TAKAO)).toBe(true);
    await indexer.catchUp();
    expect(await first('富士山')).toBe('富士山<剣ヶ峯>');
    expect(await first('やくおういん')).toBe('高尾山薬王院');

    const later = Date.now() + 31 * 24 * 3600_000;
    jest.spyOn(Date, 'now').mockReturnValue(later);
    await indexer.catchUp();
    expect(await first('富士山')).toBeUndefined();
  }, 60_000);

  test('a damaged index is rebuilt from the stored tiles', async () => {
    const held = [AT_TAKAO, AT_HAFELEKAR];
    const connection = await openMemoryConnection();
    const sound = createDatabase(async () => connection, NAME_MIGRATIONS);
    await rig(held, mirrorLandmarks, sound).indexer.catchUp();

    for (const {bytes} of damagedCopies(connection.toFile(), 6)) {
      let rebuilt: Promise<void> | undefined;
      const {database, salvaged} = openRecoverable(
        bytes,
        NAME_MIGRATIONS,
        async () => {
          rebuilt = indexer.rebuild();
        },
      );
      const {indexer, first} = rig(held, mirrorLandmarks, database);
      await salvaged();
      await rebuilt;
      expect(await first('たかお')).toBe('高尾山');
      expect(await first('hafelekarsp')).toBe('Hafelekarspitze');
    }
  }, 60_000);
});
