import fc from 'fast-check';

import {
  destinationsFor,
  readTreeRows,
  reorderEdits,
} from '@/model/records/tree';
import {aFolder, aPoint, openMemoryRecords} from '@testing/items';

const NESTED = [
  aFolder('a', {isVisible: false}),
  aFolder('b'),
  aFolder('a1', {folderId: 'a'}),
  aPoint('a2', {folderId: 'a'}),
  aPoint('a11', {folderId: 'a1'}),
  aPoint('b1', {folderId: 'b'}),
];

test('lists the open folders depth first, up to the limit', async () => {
  const records = openMemoryRecords();
  await records.apply({items: NESTED});
  const read = async (limit: number) =>
    (await readTreeRows(records, folder => folder.id !== 'b', limit)).map(
      row => `${row.depth} ${row.item.id}${row.isInHiddenFolder ? ' off' : ''}`,
    );
  const all = ['0 a', '1 a1 off', '2 a11 off', '1 a2 off', '0 b'];
  expect(await read(50)).toEqual(all);
  expect(await read(2)).toEqual(all.slice(0, 2));
});

test('offers a folder neither itself nor what is inside it', () => {
  const folders = NESTED.filter(item => item.kind === 'folder');
  const idsFor = (id: string) =>
    destinationsFor([id], folders).map(row => row.item.id);
  expect(idsFor('a')).toEqual(['b']);
  expect(idsFor('b1')).toEqual(['a', 'a1', 'b']);
});

test('reordering swaps two neighbours and no others, even among ties', async () => {
  const records = openMemoryRecords();
  const sorts = fc.array(fc.nat(3), {minLength: 2, maxLength: 8});
  await fc.assert(
    fc.asyncProperty(sorts, fc.nat(), async (offsets, pick) => {
      await records.apply({
        remove: (await records.list()).map(item => item.id),
        items: offsets.map((n, id) => aFolder(`${id}`, {sort: 1.8e12 + n})),
      });
      const before = await records.list();
      const from = pick % (before.length - 1);
      await records.apply({edits: reorderEdits(before, before[from].id, 1)});
      const ids = before.map(item => item.id);
      ids.splice(from, 2, ids[from + 1], ids[from]);
      expect((await records.list()).map(item => item.id)).toEqual(ids);
      expect(reorderEdits(before, before[0].id, -1)).toEqual([]);
    }),
    {numRuns: 40},
  );
});
