import type {SqlValue} from '@/services/database/types';
import {openMemoryConnection} from '@testing/memoryDatabase';

const {fakeDisk} = require('expo-file-system');

const DEFAULT_DIRECTORY = 'file:///app/Documents/SQLite';

type Opened = ReturnType<typeof open>;

const open = async (
  contents?: Uint8Array,
  onClose?: (file: Uint8Array) => void,
) => {
  const {exec, run, all, toFile} = await openMemoryConnection(contents);
  return {
    execAsync: exec,
    runAsync: run,
    getAllAsync: all,
    getEachAsync: async function* (sql: string) {
      yield* await all(sql);
    },
    prepareAsync: async (sql: string) => ({
      executeAsync: async (values: SqlValue[]) => {
        const rows = await all(sql, values);
        return {getAllAsync: async () => rows};
      },
      finalizeAsync: async () => {},
    }),
    closeAsync: async () => onClose?.(toFile()),
  };
};

// On the global, so that a test can restart the app and find its data.
const opened: Map<string, Opened> = ((globalThis as any).fakeDatabases ??=
  new Map());

export const eraseDatabases = () => opened.clear();

/** A closed database is a file on the fake disk, where a test can put one too. */
export const openDatabaseAsync = (
  name: string,
  _: unknown,
  directory = DEFAULT_DIRECTORY,
) => {
  const uri = `${directory.replace(/\/$/, '')}/${name}`;
  const onClose = (file: Uint8Array) => {
    opened.delete(uri);
    fakeDisk.put(uri, file);
  };
  if (!opened.has(uri)) opened.set(uri, open(fakeDisk.files.get(uri), onClose));
  return opened.get(uri);
};

export const deserializeDatabaseAsync = (contents: Uint8Array) =>
  open(contents);
