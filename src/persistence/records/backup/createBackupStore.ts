import type {Job} from '@/model/async/pacer';
import type {BackupStore} from '@/model/backup/BackupStore';
import type {Entry} from '@/model/backup/entries';
import type {RecordChange} from '@/model/records/RecordStore';
import type {Around} from '@/persistence/records/applyChange';
import * as drafts from '@/persistence/records/backup/drafts';
import * as ledger from '@/persistence/records/backup/ledger';
import * as pages from '@/persistence/records/backup/pages';
import * as staging from '@/persistence/records/backup/staging';
import {pastDamage} from '@/persistence/records/findDamage';
import {IS_OPEN, LIST, putRows} from '@/persistence/records/sql';
import type {Database, Sql} from '@/services/database/types';

type Apply = (change: RecordChange, job: Job, around: Around) => Promise<void>;
type VersionsRow = {id: string; draft: string | null; base: string | null};

class OutdatedPlan extends Error {}

const versionsIn = ({draft, base}: VersionsRow) => ({
  draft: drafts.parseEntry(draft),
  base: drafts.parseEntry(base),
});

const anyEntry = (condition: string) =>
  `EXISTS (SELECT 1 FROM backup_entries WHERE ${condition})`;

const holds = async (sql: Sql, condition: string) =>
  (await sql.all(`SELECT 1 WHERE ${condition}`)).length > 0;

export const createBackupStore = (
  database: Database,
  apply: Apply,
): BackupStore => {
  const inTransaction = <Result>(work: (sql: Sql) => Promise<Result>) =>
    pastDamage(database, () => database.transaction(work));
  const column = async (query: string) =>
    (await database.all<{value: string}>(query)).map(({value}) => value);

  return {
    ledger: () => pastDamage(database, () => ledger.readLedger(database)),
    requireLedger: () => ledger.requireLedger(database),
    startLedger: started =>
      inTransaction(sql =>
        pages.adopt(sql, {
          ledger: started,
          entries: [],
          keepsSentPhotos: false,
        }),
      ),
    changeLedger: changes =>
      inTransaction(sql => ledger.changeLedger(sql, changes)),
    revisionAtUpgrade: async () =>
      Number(
        await column('SELECT revisionAtUpgrade AS value FROM backup_ledger'),
      ),
    hasChanges: () =>
      holds(
        database,
        ['changes > 0', 'draft IS NOT base', 'unsent IS NOT NULL']
          .map(anyEntry)
          .join(' OR '),
      ),

    noteNewVertices: id =>
      database.run(
        `UPDATE backup_entries SET changes = changes + 1, hasNewVertices = 1
         WHERE id IN (${id ? '?' : `SELECT id FROM items WHERE ${IS_OPEN}`})`,
        id ? [id] : [],
      ),
    nextChanges: () => inTransaction(drafts.nextChanges),
    readPart: (...part) => inTransaction(sql => drafts.readPart(sql, ...part)),
    saveDrafts: changes =>
      inTransaction(sql => drafts.saveDrafts(sql, changes)),

    unsent: kind =>
      inTransaction(async sql => {
        const rows = await sql.all<VersionsRow>(
          'SELECT draft, base FROM backup_entries WHERE unsent = ?',
          [kind],
        );
        return rows.map(versionsIn) as {draft: Entry}[];
      }),
    markUnsent: (id, kind) =>
      database.run('UPDATE backup_entries SET unsent = ? WHERE id = ?', [
        kind,
        id,
      ]),
    stalePages: () => inTransaction(pages.stalePages),
    readPage: page => inTransaction(sql => pages.readPage(sql, page)),
    markPublished: changes =>
      inTransaction(async sql => {
        await ledger.changeLedger(sql, changes);
        await pages.markPublished(sql);
      }),
    filesInUse: async () => ({
      parts: await column(
        "SELECT value FROM backup_entries, json_each(draft, '$.parts')",
      ),
      photoIds: await column(
        "SELECT id AS value FROM backup_entries WHERE draft -> '$.photo' IS NOT NULL",
      ),
    }),

    versionsOf: ids =>
      inTransaction(async sql => {
        const isIn = (table: string) =>
          `EXISTS (SELECT 1 FROM ${table} WHERE id = backup_entries.id)`;
        const rows = await sql.all<VersionsRow>(
          `SELECT id, draft, base FROM backup_entries WHERE id IN ${LIST}
           AND (${isIn('items')} OR ${isIn('palettes')})`,
          [JSON.stringify(ids)],
        );
        return new Map(rows.map(row => [row.id, versionsIn(row)]));
      }),
    staged: async () => {
      const rows = await database.all<{id: string; fingerprint: string}>(
        `SELECT id, fingerprint FROM staged_items
         UNION ALL SELECT id, path FROM staged_files`,
      );
      return new Map(rows.map(({id, fingerprint}) => [id, fingerprint]));
    },
    stageItem: (...item) => staging.stageItem(database, ...item),
    stageFile: (id, path) =>
      putRows(database, 'staged_files', [{id, path, stagedAt: Date.now()}]),
    discardStaged: before => staging.discardStaged(database, before),
    commit: ({change, stagedItemIds, adoption}, job) =>
      apply(change, job, {
        before: async sql => {
          const isOutdated =
            !(await ledger.readLedger(sql)) ||
            (await holds(sql, anyEntry('changes > 0')));
          if (isOutdated) throw new OutdatedPlan();
          await staging.revealStaged(sql, stagedItemIds);
        },
        after: async sql => adoption && pages.adopt(sql, adoption),
      }).then(
        () => true,
        error =>
          error instanceof OutdatedPlan ? false : Promise.reject(error),
      ),
  };
};
