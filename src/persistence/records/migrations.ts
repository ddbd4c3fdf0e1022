import {BACKUP_TABLES} from '@/persistence/records/backup/schema';

export const RECORD_MIGRATIONS = [
  `
  CREATE TABLE items (
    id TEXT PRIMARY KEY NOT NULL,
    folderId TEXT REFERENCES items (id) DEFERRABLE INITIALLY DEFERRED,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    sort REAL NOT NULL,
    isVisible INTEGER NOT NULL,
    createdAt REAL NOT NULL,
    state TEXT,
    isSimulated INTEGER,
    distanceM REAL,
    startedAt REAL,
    endedAt REAL,
    vertices INTEGER NOT NULL,
    bounds TEXT,
    style TEXT,
    note TEXT NOT NULL,
    detail TEXT NOT NULL
  );
  CREATE INDEX items_by_folder ON items (folderId, sort, createdAt);
  CREATE INDEX items_by_kind ON items (kind, isVisible);
  CREATE INDEX open_tracks ON items (state) WHERE state <> 'done';

  CREATE TABLE chunks (
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    first INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (itemId, first)
  );

  CREATE TABLE pieces (
    pieceId INTEGER PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    coarsest INTEGER NOT NULL,
    finest INTEGER NOT NULL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    vertices INTEGER NOT NULL,
    geometry TEXT NOT NULL
  );
  CREATE INDEX pieces_by_item ON pieces (itemId);
  CREATE INDEX pieces_by_place ON pieces
    (south, north, west, east, coarsest, finest, vertices, itemId);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    pointId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    takenAt REAL
  );
  CREATE INDEX photos_by_point ON photos (pointId);

  CREATE TABLE discarded_files (path TEXT NOT NULL);
  CREATE TRIGGER discard_photo AFTER DELETE ON photos BEGIN
    INSERT INTO discarded_files VALUES (old.path);
  END;

  CREATE TABLE palettes (id TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);

  CREATE TABLE revision (count INTEGER NOT NULL);
  INSERT INTO revision VALUES (0)
  `,
  BACKUP_TABLES,
  // Their stored lengths and lines still count what nobody could have walked.
  `CREATE TABLE tracks_to_remeasure AS
   SELECT id FROM items WHERE kind = 'track' AND state = 'done'`,
];
