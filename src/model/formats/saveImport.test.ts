import {removeUnfinishedImports, saveImport} from '@/model/formats/saveImport';
import {createRecordStore} from '@/persistence/records/createRecordStore';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {destination, fileOf, write} from '@testing/formats';
import {aFolder, aPoint} from '@testing/items';
import {openMemoryDatabase} from '@testing/memoryDatabase';

const openStore = () =>
  createRecordStore(openMemoryDatabase(RECORD_MIGRATIONS));

/** Long notes make a file of several batches out of a few points. */
const pointsOf = (
  count: number,
  noteLength = 0,
  folderId: string | null = null,
) =>
  Array.from({length: count}, (_, sort) =>
    aPoint(`p${sort}`, {
      sort,
      folderId,
      lat: sort,
      note: 'x'.repeat(noteLength),
    }),
  );

const treeOf = async (store: ReturnType<typeof openStore>) => {
  const all = await store.list();
  const pathOf = (id: string | null): string => {
    const item = all.find(one => one.id === id);
    return item
      ? `${pathOf(item.folderId)}/${item.name}${item.isVisible ? '' : '?'}`
      : '';
  };
  return all.map(item => pathOf(item.id)).sort();
};

describe.each([
  ['small', 0, 1],
  ['large', 1e6, 3],
])('a %s file', (_, noteLength, leastChanges) => {
  it.each(['gpx', 'geojson'] as const)(
    'of many rows gets a folder, as %s',
    async format => {
      const store = openStore();
      const file = fileOf(
        await write(pointsOf(6, noteLength), format),
        'Huts.x',
      );
      expect(await saveImport(store, file, destination)).toMatchObject({
        counts: {point: 6},
        folderName: 'Huts',
        bounds: {south: 0, north: 5},
      });
      expect(await treeOf(store)).toEqual([
        '/Huts',
        ...pointsOf(6).map(p => `/Huts/${p.name}`),
      ]);
      expect(await store.revision()).toBeGreaterThanOrEqual(leastChanges);
    },
  );

  it('of few rows lands where asked, with what it says last of its folders', async () => {
    const store = openStore();
    await store.apply({items: [aFolder('Here')]});
    const items = [
      aFolder('a:b', {isVisible: false}),
      ...pointsOf(6, noteLength, 'a:b'),
    ];
    const file = fileOf(await write(items, 'gpx'));
    const {counts} = await saveImport(store, file, {
      ...destination,
      folderId: 'Here',
    });
    expect(counts).toEqual({folder: 1, point: 6});
    expect(await treeOf(store)).toEqual([
      '/Here',
      '/Here/a:b?',
      ...pointsOf(6).map(p => `/Here/a:b?/${p.name}`),
    ]);
  });

  it('leaves nothing if its end is missing', async () => {
    const store = openStore();
    const bytes = await write(pointsOf(6, noteLength), 'gpx');
    await expect(
      saveImport(store, fileOf(bytes.subarray(0, -5)), destination),
    ).rejects.toThrow('truncated');
    expect(await store.list()).toEqual([]);
  });
});

it('hides what a killed import had saved, and removes it at the next launch', async () => {
  const store = openStore();
  await store.apply({items: [aFolder('Mine', {createdAt: 0})]});
  const file = fileOf(await write(pointsOf(6, 1e6), 'gpx'), 'Big');
  await new Promise<void>(killed => {
    const list = () => new Promise<never>(() => killed());
    void saveImport({apply: store.apply, list}, file, destination);
  });
  expect(await treeOf(store)).toContain('/Big?/Big/p0');
  await removeUnfinishedImports(store, destination.now + 1);
  expect(await treeOf(store)).toEqual(['/Mine']);
});
