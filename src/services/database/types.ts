export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  run(sql: string, values?: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  /** Runs several statements. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface Database extends Sql {
  /**
   * Nothing else runs meanwhile, so `work` must use the `sql` it is given.
   * If it meets damage, it runs once more on the salvaged database.
   */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** A transaction that may add rows ahead of the rows that they refer to. */
  withoutForeignKeys(work: (sql: Sql) => Promise<void>): Promise<void>;
}

/**
 * Copies what reads from a damaged file into the new one, and tells the user.
 * If the app dies or this throws, it runs again at the next launch, so it must
 * skip what it has already copied. `damaged` may have no readable table at all,
 * or be at an earlier migration.
 */
export type Salvage = (files: {
  damaged: Sql;
  fresh: Database;
  /** The database's users wait for the salvage to end, or for this call. */
  letOthersIn(): void;
}) => Promise<void>;

/** The names of the files behind one database. */
export interface DatabaseFiles {
  current(): string;
  /** Leaves `current` naming a file that is yet to be made. It must be closed. */
  setAside(): Promise<void>;
  /** The file that was set aside, until `markSalvaged`. */
  awaitingSalvage(): string | undefined;
  /** Keeps that file, closed, in place of any earlier one. */
  markSalvaged(): Promise<void>;
}

export type Recovery = Pick<DatabaseFiles, 'setAside' | 'markSalvaged'> & {
  openAwaitingSalvage(): Promise<SqlConnection | undefined>;
  salvage: Salvage;
};
