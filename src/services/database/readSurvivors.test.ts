import {DamageError} from '@/services/database/damage';
import {readSurvivors} from '@/services/database/readSurvivors';
import type {Salvage} from '@/services/database/types';
import {damagedCopies, openRecoverable} from '@testing/damage';
import {openMemoryConnection} from '@testing/memoryDatabase';

const ROWS = 2000;
const ROWS_A_PAGE = 40;

type Note = {id: string; text: string};

const schemaOf = (kind: string) =>
  `CREATE TABLE notes (id TEXT PRIMARY KEY, text) ${kind}`;

const fileOf = async (schema: string) => {
  const file = await openMemoryConnection();
  await file.exec(`${schema}; PRAGMA user_version = 1;
    WITH RECURSIVE n (i) AS (SELECT 1 UNION SELECT i + 1 FROM n LIMIT ${ROWS})
    INSERT INTO notes SELECT printf('%04d', i), printf('%100d', i) FROM n`);
  return file.toFile();
};

const copyNotes =
  (key?: string[]): Salvage =>
  async ({damaged, fresh}) => {
    await readSurvivors<Note>(damaged, {table: 'notes', key}, async notes => {
      for (const {id, text} of notes) {
        await fresh.run('INSERT OR IGNORE INTO notes VALUES (?, ?)', [
          id,
          text,
        ]);
      }
    });
  };

test.each([
  ['', undefined],
  ['WITHOUT ROWID', ['id']],
])('a bad page costs only its own rows %s', async (kind, key) => {
  const schema = schemaOf(kind);
  for (const copy of damagedCopies(await fileOf(schema), 9)) {
    const opened = openRecoverable(copy.bytes, [schema], copyNotes(key));
    const notes = await opened.database.all<Note>('SELECT * FROM notes');
    expect(await opened.salvaged()).toBe(true);
    // The first pages hold the roots, and a cut can take a keyed table's branches.
    if (copy.page < 4 || (key && copy.harm === 'cut')) continue;
    const least = copy.harm === 'cut' ? ROWS_A_PAGE : ROWS - ROWS_A_PAGE;
    expect(notes.length).toBeGreaterThanOrEqual(least);
  }
});

test('others write while a salvage that has let them in goes on', async () => {
  const schema = schemaOf('');
  let finish = () => {};
  const {database, salvaged} = openRecoverable(
    await fileOf(schema),
    [schema],
    async files => {
      files.letOthersIn();
      await new Promise<void>(resolve => (finish = resolve));
      await copyNotes()(files);
    },
  );
  let hasMetDamage = false;
  await database.transaction(async sql => {
    await sql.run("INSERT INTO notes VALUES ('new', '')");
    if (hasMetDamage) return;
    hasMetDamage = true;
    throw new DamageError();
  });
  expect(await database.all('SELECT id FROM notes')).toEqual([{id: 'new'}]);
  finish();
  await salvaged();
  expect(await database.all('SELECT id FROM notes')).toHaveLength(ROWS + 1);
});
