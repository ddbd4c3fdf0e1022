import {openMemoryConnection} from '@testing/memoryDatabase';

type Opened = ReturnType<typeof open>;

const open = async (contents?: Uint8Array) => {
  const {exec, run, all} = await openMemoryConnection(contents);
  return {
    execAsync: exec,
    runAsync: run,
    getAllAsync: all,
    closeAsync: async () => {},
  };
};

// On the global, so that a test can restart the app and find its data.
const disk: Map<string, Opened> = ((globalThis as any).fakeDatabases ??=
  new Map());

export const eraseDatabases = () => disk.clear();

export const openDatabaseAsync = (name: string, _: unknown, directory = '') => {
  const path = `${directory}/${name}`;
  if (!disk.has(path)) disk.set(path, open());
  return disk.get(path);
};

export const deserializeDatabaseAsync = open;
