import alea from 'alea';

import {createDatabase} from '@/services/database/createDatabase';
import {READ_PAST_DAMAGE} from '@/services/database/readSurvivors';
import type {Salvage} from '@/services/database/types';
import {openMemoryConnection} from '@testing/memoryDatabase';

const HARMS = ['zeroed', 'scrambled', 'cut'] as const;

const pageBytesOf = (file: Uint8Array) => {
  const stated = (file[16] << 8) | file[17];
  return stated === 1 ? 65_536 : stated;
};

/**
 * Copies of a SQLite file, each with one page zeroed or scrambled, or cut off
 * inside it. The places spread over the file from its first page to its last.
 */
export const damagedCopies = (file: Uint8Array, count = 20) => {
  const random = alea(process.env.SEED ?? 'damage');
  const pageBytes = pageBytesOf(file);
  const pages = file.length / pageBytes;
  return Array.from({length: count}, (_, place) => {
    const harm = HARMS[place % HARMS.length];
    const page = place && Math.floor(((place + random()) / count) * pages);
    const [start, end] = [page * pageBytes, (page + 1) * pageBytes];
    let bytes = Uint8Array.from(file);
    if (harm === 'zeroed') bytes.fill(0, start, end);
    else if (harm === 'cut') bytes = bytes.slice(0, start + pageBytes / 2);
    else for (let at = start; at < end; at++) bytes[at] = random() * 256;
    return {name: `page ${page + 1} of ${pages} ${harm}`, harm, page, bytes};
  });
};

/**
 * A database as the app opens it, over a file in memory. `salvaged` resolves
 * once no salvage is under way, and tells whether the file was set aside.
 */
export const openRecoverable = (
  file: Uint8Array | undefined,
  migrations: string[],
  salvage: Salvage,
) => {
  let current = openMemoryConnection(file);
  let damaged: Uint8Array | undefined;
  let wasSetAside = false;
  let salvaging: Promise<void> | undefined;
  const database = createDatabase(() => current, migrations, {
    setAside: async () => {
      damaged = (await current).toFile();
      wasSetAside = true;
      current = openMemoryConnection();
    },
    openAwaitingSalvage: async () => {
      if (!damaged) return undefined;
      const connection = await openMemoryConnection(damaged);
      await connection.exec(READ_PAST_DAMAGE).catch(() => {});
      return connection;
    },
    markSalvaged: async () => (damaged = undefined),
    salvage: files => (salvaging = salvage(files)),
  });
  const salvaged = async () => {
    await database.all('SELECT 1');
    await salvaging;
    return wasSetAside;
  };
  return {database, salvaged};
};
