import {TILE_MIGRATIONS} from '@/persistence/tiles/schema';
import {createDatabase} from '@/services/database/createDatabase';
import {openMemoryConnection} from '@testing/memoryDatabase';

test('a first-version store keeps its finished downloads, and doubts other 404s', async () => {
  const connection = await openMemoryConnection();
  await connection.exec(`${TILE_MIGRATIONS[0]}; PRAGMA user_version = 1;
    INSERT INTO downloads VALUES
      ('done', '{"state":"complete","doneBlocks":["13/1/1"]}'),
      ('stopped', '{"state":"failed","doneBlocks":["13/2/2"]}');
    INSERT INTO tiles VALUES ('a', 0, 0, null, 0, 0, 0, 0),
      ('b', 0, 0, null, 0, 0, 0, 0), ('c', 9, 0, null, 0, 0, 0, 0);
    INSERT INTO holds VALUES ('a', 'done'), ('b', 'stopped'), ('c', 'stopped')`);

  const database = createDatabase(async () => connection, TILE_MIGRATIONS);
  expect(await database.all('SELECT key, isDoubted FROM tiles')).toEqual([
    {key: 'a', isDoubted: 0},
    {key: 'b', isDoubted: 1},
    {key: 'c', isDoubted: 0},
  ]);
  const rows = await database.all<{job: string}>(
    'SELECT job FROM downloads ORDER BY rowid',
  );
  expect(rows.map(row => JSON.parse(row.job))).toEqual([
    {state: 'complete', doneBlocks: ['13/1/1']},
    {state: 'failed', doneBlocks: []},
  ]);
});
