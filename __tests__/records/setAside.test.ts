import {openDatabase} from '@/services/database/openDatabase';
import {readSurvivors} from '@/services/database/readSurvivors';
import type {Salvage} from '@/services/database/types';
import {openMemoryConnection} from '@testing/memoryDatabase';

const {fakeDisk} = require('expo-file-system');

const FOLDER = 'file:///app/Documents/SQLite/';
const SCHEMA = 'CREATE TABLE notes (id INTEGER PRIMARY KEY, text)';

const copyNotes: Salvage = async ({damaged, fresh}) => {
  await readSurvivors<{id: number}>(damaged, {table: 'notes'}, async notes => {
    for (const {id} of notes) {
      await fresh.run('INSERT OR IGNORE INTO notes (id) VALUES (?)', [id]);
    }
  });
};

const launch = async (salvage: Salvage) => {
  const database = openDatabase('notes.db', [SCHEMA], {salvage});
  const notes = await database.all('SELECT id FROM notes');
  await new Promise(resume => setTimeout(resume));
  const files = [...fakeDisk.files.keys()].map(uri => uri.replace(FOLDER, ''));
  return {count: notes.length, files};
};

test('a file cut short is set aside, and a salvage that fails is tried again', async () => {
  const file = await openMemoryConnection();
  await file.exec(`${SCHEMA}; PRAGMA user_version = 1;
    WITH RECURSIVE n (i) AS (SELECT 1 UNION SELECT i + 1 FROM n LIMIT 100)
    INSERT INTO notes SELECT i, zeroblob(3000) FROM n`);
  fakeDisk.put(`${FOLDER}notes.db`, file.toFile().slice(0, 52 * 4096));

  expect(await launch(() => Promise.reject(new Error('full')))).toEqual({
    count: 0,
    files: ['notes.db.salvaging'],
  });
  expect(await launch(copyNotes)).toEqual({
    count: 50,
    files: ['notes.db.damaged'],
  });
});
