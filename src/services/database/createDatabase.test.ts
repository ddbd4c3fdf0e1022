import {createDatabase} from '@/services/database/createDatabase';
import {
  openMemoryConnection,
  openMemoryDatabase,
} from '@testing/memoryDatabase';

const FIRST = 'CREATE TABLE notes (text)';
const SECOND = 'ALTER TABLE notes ADD stars DEFAULT 3';

test('a later release migrates stored rows, and an earlier one refuses them', async () => {
  const file = await openMemoryConnection();
  const release = (...steps: string[]) =>
    createDatabase(async () => file, steps);
  await release(FIRST).run('INSERT INTO notes VALUES (?)', ['kept']);
  expect(await release(FIRST, SECOND).all('SELECT * FROM notes')).toEqual([
    {text: 'kept', stars: 3},
  ]);
  await expect(release(FIRST).all('SELECT 1')).rejects.toThrow(
    'newer_database',
  );
});

test("a failed transaction undoes its own writes and nobody else's", async () => {
  const database = openMemoryDatabase([FIRST]);
  const failing = database.transaction(async sql => {
    await sql.run("INSERT INTO notes VALUES ('undone')");
    throw new Error('stop');
  });
  await database.run("INSERT INTO notes VALUES ('kept')");
  await expect(failing).rejects.toThrow('stop');
  expect(await database.all('SELECT * FROM notes')).toEqual([{text: 'kept'}]);
});
