import {METRES_PER_DEGREE, RADIANS} from '@/model/geo/sphere';
import type {IndexedTile, NameIndex} from '@/model/search/NameIndex';
import type {FeatureKind} from '@/model/search/types';
import type {Database} from '@/services/database/types';

/** Commits do not wait for the disk, since whatever is lost is indexed again. */
export const NAME_PRAGMAS =
  'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = NORMAL; PRAGMA cache_size = -8000;';

/**
 * Plain B-trees, since the browser's SQLite has neither FTS nor R-tree. When
 * folding changes, append a migration that empties all three.
 */
export const NAME_MIGRATIONS = [
  `CREATE TABLE places (
    id INTEGER PRIMARY KEY,
    keys TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    prominence REAL NOT NULL,
    zoom INTEGER NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    en TEXT,
    ja TEXT,
    eleM REAL
  );
  CREATE TABLE terms (
    scope INTEGER NOT NULL,
    term TEXT NOT NULL,
    id INTEGER NOT NULL,
    PRIMARY KEY (scope, term, id)
  ) WITHOUT ROWID;
  CREATE TABLE tiles (
    key TEXT PRIMARY KEY,
    storedAt INTEGER NOT NULL,
    isDownloaded INTEGER NOT NULL,
    ids TEXT NOT NULL
  )`,
];

const TERMS_PER_SCOPE_LIST = 100;
const TILES_PER_READ = 1_000;
const MOST_FOUND = 20;
/** Within about this distance, being nearer hardly counts. */
const CLOSE_BY_M = 3_000;
/** Against 1 for a later word. Like prominence, these count as nearness does. */
const FIT = {wholeName: 8, beginning: 2};

const FINER_COLUMNS = ['lat', 'lon', 'prominence', 'en', 'ja', 'eleM'];

const ADD_PLACES = `INSERT INTO places
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, ?2,
    value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9
  FROM json_each(?1) WHERE true
  ON CONFLICT (id) DO UPDATE SET zoom = max(zoom, ?2),
    keys = iif(instr(keys, excluded.keys), keys, keys || excluded.keys),
    ${FINER_COLUMNS.map(
      column =>
        `${column} = iif(?2 >= zoom, coalesce(excluded.${column}, ${column}),
          coalesce(${column}, excluded.${column}))`,
    ).join(', ')}`;

const ADD_TERMS = `INSERT OR IGNORE INTO terms
  SELECT scope.value, term.value, entry.value ->> 0
  FROM json_each(?) AS entry, json_each(entry.value, '$[1]') AS scope,
    json_each(entry.value, '$[2]') AS term`;

// The score is (fit × prominence ÷ distance)², which needs no square root.
const LOOK_UP = `SELECT lat, lon, kind, name, en, ja, eleM,
    prominence * prominence *
      CASE WHEN instr(keys, '|' || ?3 || '|') THEN ${FIT.wholeName ** 2}
        WHEN instr(keys, '|' || ?3) THEN ${FIT.beginning ** 2} ELSE 1 END /
      (${(CLOSE_BY_M / METRES_PER_DEGREE) ** 2} + coalesce(
        (lat - ?5) * (lat - ?5) +
          ?7 * (180 - abs(180 - abs(lon - ?6))) * (180 - abs(180 - abs(lon - ?6))),
        0)) AS score
  FROM json_each(?1) AS list CROSS JOIN places
  WHERE places.id IN (
    SELECT terms.id FROM json_each(list.value) AS cell CROSS JOIN terms
    WHERE scope = cell.value AND term >= ?2 AND term < ?2 || char(0x10ffff)
      AND (?4 IS NULL OR NOT EXISTS (
        SELECT 1 FROM places AS own CROSS JOIN json_each(?4) AS part
        WHERE own.id = terms.id AND NOT instr(own.keys, part.value)))
    LIMIT ${TERMS_PER_SCOPE_LIST})
  GROUP BY places.id ORDER BY score DESC, places.id LIMIT ${MOST_FOUND}`;

export type NameDatabase = Pick<Database, 'all' | 'run' | 'transaction'>;

type TileRow = {key: string; storedAt: number; isDownloaded: number};

type FoundRow = {
  lat: number;
  lon: number;
  kind: FeatureKind;
  name: string;
  en: string | null;
  ja: string | null;
  eleM: number | null;
  score: number;
};

/** The name index in SQLite. A statement takes a whole batch, as JSON. */
export const createNameIndex = (database: NameDatabase): NameIndex => ({
  add: (entries, zoom) => {
    const places = JSON.stringify(
      entries.map(({id, keys, prominence, place}) => {
        const {lat, lon, kind, name, names, eleM} = place;
        const en = names.en === name ? null : names.en;
        const ja = names.ja === name ? null : names.ja;
        return [id, keys, lat, lon, prominence, kind, name, en, ja, eleM];
      }),
    );
    const terms = JSON.stringify(entries.map(e => [e.id, e.scopes, e.terms]));
    return database.transaction(async sql => {
      await sql.run(ADD_PLACES, [places, zoom]);
      await sql.run(ADD_TERMS, [terms]);
    });
  },

  finishTile: ({key, storedAt, isDownloaded}, ids) =>
    database.run('REPLACE INTO tiles VALUES (?, ?, ?, ?)', [
      key,
      storedAt,
      Number(isDownloaded),
      JSON.stringify(ids),
    ]),

  prune: tileKeys =>
    database.transaction(async sql => {
      await sql.run(
        'DELETE FROM tiles WHERE key IN (SELECT value FROM json_each(?))',
        [JSON.stringify(tileKeys)],
      );
      await sql.run(
        'DELETE FROM places WHERE id NOT IN (SELECT value FROM tiles, json_each(ids))',
      );
      await sql.run(
        'DELETE FROM terms WHERE id NOT IN (SELECT id FROM places)',
      );
    }),

  tiles: async () => {
    const tiles = new Map<string, IndexedTile>();
    for (let after = ''; ;) {
      const rows = await database.all<TileRow>(
        `SELECT key, storedAt, isDownloaded FROM tiles WHERE key > ?
         ORDER BY key LIMIT ${TILES_PER_READ}`,
        [after],
      );
      for (const {key, storedAt, isDownloaded} of rows) {
        tiles.set(key, {key, storedAt, isDownloaded: !!isDownloaded});
        after = key;
      }
      if (rows.length < TILES_PER_READ) return tiles;
    }
  },

  lookUp: async ({scopeLists, prefix, key, parts, near}) => {
    const isPrefixEnough = parts.every(part => part === prefix);
    const rows = await database.all<FoundRow>(LOOK_UP, [
      JSON.stringify(scopeLists),
      prefix,
      key,
      isPrefixEnough ? null : JSON.stringify(parts),
      near?.lat ?? null,
      near?.lon ?? null,
      near ? Math.cos(near.lat * RADIANS) ** 2 : null,
    ]);
    return rows.map(({lat, lon, kind, name, en, ja, eleM, score}) => ({
      place: {
        lat,
        lon,
        kind,
        name,
        names: {en: en ?? name, ja: ja ?? name},
        eleM: eleM ?? undefined,
      },
      score,
    }));
  },
});
