export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  run(sql: string, values?: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  /** Runs several statements. */
  exec(sql: string): Promise<void>;
}

export interface Database extends Sql {
  /** Nothing else runs meanwhile, so `work` must use the `sql` it is given. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}
