import {strFromU8, strToU8} from 'fflate';

import type {DownloadJob, JobStore} from '@/model/downloads/types';
import {TRAILS_ID} from '@/model/layers/catalogue';
import {readSurvivors} from '@/services/database/readSurvivors';
import type {Database, Salvage} from '@/services/database/types';
import type {FileStore} from '@/services/files/types';

type Row = {id: string; job: string};

/** The first release stored every height, and no trails. */
const upgraded = (job: DownloadJob): DownloadJob =>
  job.heights
    ? job
    : {
        ...job,
        heights: 'full',
        skippedIds: [...(job.skippedIds ?? []), TRAILS_ID],
      };

/** Undefined for text that damage has garbled. */
const jobOf = ({id, job: text}: Row) => {
  try {
    const job: DownloadJob = JSON.parse(text);
    const lists = [job.blocks, job.layerIds, job.doneBlocks];
    return job.id === id && lists.every(Array.isArray)
      ? upgraded(job)
      : undefined;
  } catch {
    return undefined;
  }
};

/** Keeps the downloads that still read. The tiles are listed again from their files. */
export const salvageJobs: Salvage = async ({damaged, fresh}) => {
  await readSurvivors<Row>(damaged, {table: 'downloads'}, async rows => {
    for (const {id, job} of rows.filter(jobOf)) {
      await fresh.run('INSERT OR IGNORE INTO downloads VALUES (?, ?)', [
        id,
        job,
      ]);
    }
  });
};

/** Each job is also a file in `copies`, so that a damaged database loses none. */
export const createJobStore = (
  database: Database,
  copies: FileStore,
): JobStore => {
  const saveRow = (job: DownloadJob) =>
    database.run(
      `INSERT INTO downloads VALUES (?, ?)
       ON CONFLICT (id) DO UPDATE SET job = excluded.job`,
      [job.id, JSON.stringify(job)],
    );

  // A full disk must still let a download be paused or deleted.
  const saveCopy = (job: DownloadJob) =>
    copies.write(job.id, strToU8(JSON.stringify(job))).catch(() => {});

  const readCopy = async (id: string) =>
    jobOf({id, job: strFromU8((await copies.read(id)) ?? new Uint8Array())});

  return {
    list: async () => {
      const rows = await database.all<Row>(
        'SELECT id, job FROM downloads ORDER BY rowid',
      );
      const jobs = rows.flatMap(row => jobOf(row) ?? []);
      const copied: string[] = [];
      await copies.walk(async ids => void copied.push(...ids));
      for (const job of jobs) if (!copied.includes(job.id)) await saveCopy(job);
      for (const id of copied) {
        const lost = !jobs.some(job => job.id === id) && (await readCopy(id));
        if (lost) jobs.push(lost);
      }
      return jobs.sort((a, b) => a.createdAt - b.createdAt);
    },
    save: async job => {
      await saveRow(job);
      if (job.state !== 'running') await saveCopy(job);
    },
    remove: async id => {
      await copies.remove(id);
      await database.run('DELETE FROM downloads WHERE id = ?', [id]);
    },
  };
};
