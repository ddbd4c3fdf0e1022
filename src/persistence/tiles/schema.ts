/**
 * Commits do not wait for the disk: a power cut may undo the last few, in order,
 * and those tiles are fetched again. A browser has WAL only with this locking.
 */
export const TILE_PRAGMAS =
  'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = NORMAL;';

/**
 * `size` is 0 where the service has no tile, and `cost` is what a row and its
 * file take on disk. Triggers keep the totals, so that nothing is ever counted
 * at start-up.
 */
export const TILE_MIGRATIONS = [
  `CREATE TABLE tiles (
    key TEXT PRIMARY KEY,
    size INTEGER NOT NULL,
    checksum INTEGER NOT NULL,
    etag TEXT,
    expiresAt INTEGER NOT NULL,
    storedAt INTEGER NOT NULL,
    usedAt INTEGER NOT NULL,
    holds INTEGER NOT NULL,
    cost INTEGER GENERATED ALWAYS AS (128 + (size + 4095) / 4096 * 4096)
  ) WITHOUT ROWID;
  CREATE INDEX cached_tiles ON tiles (usedAt) WHERE holds = 0;

  CREATE TABLE holds (
    key TEXT NOT NULL,
    downloadId TEXT NOT NULL,
    PRIMARY KEY (key, downloadId)
  ) WITHOUT ROWID;
  CREATE INDEX holds_by_download ON holds (downloadId);

  CREATE TABLE usage (cacheBytes INTEGER NOT NULL, totalBytes INTEGER NOT NULL);
  INSERT INTO usage VALUES (0, 0);

  CREATE TABLE downloads (id TEXT PRIMARY KEY, job TEXT NOT NULL);

  CREATE TRIGGER tile_added AFTER INSERT ON tiles BEGIN
    UPDATE usage SET totalBytes = totalBytes + new.cost,
      cacheBytes = cacheBytes + new.cost * (new.holds = 0);
  END;
  CREATE TRIGGER tile_changed AFTER UPDATE OF size, holds ON tiles BEGIN
    UPDATE usage SET totalBytes = totalBytes + new.cost - old.cost,
      cacheBytes = cacheBytes + new.cost * (new.holds = 0)
        - old.cost * (old.holds = 0);
  END;
  CREATE TRIGGER tile_removed AFTER DELETE ON tiles BEGIN
    UPDATE usage SET totalBytes = totalBytes - old.cost,
      cacheBytes = cacheBytes - old.cost * (old.holds = 0);
  END;
  CREATE TRIGGER hold_added AFTER INSERT ON holds BEGIN
    UPDATE tiles SET holds = holds + 1 WHERE key = new.key;
  END;
  CREATE TRIGGER hold_removed AFTER DELETE ON holds BEGIN
    UPDATE tiles SET holds = holds - 1 WHERE key = old.key;
  END`,
  // Until this, a 404 was stored as it came. Unfinished downloads check theirs.
  `ALTER TABLE tiles ADD COLUMN isDoubted INTEGER NOT NULL DEFAULT 0;
  UPDATE tiles SET isDoubted = 1 WHERE size = 0 AND key NOT IN (
    SELECT key FROM holds JOIN downloads ON id = downloadId
    WHERE job ->> 'state' = 'complete');
  UPDATE downloads SET job = json_set(job, '$.doneBlocks', json('[]'))
    WHERE job ->> 'state' != 'complete'`,
  // `digest` takes over from `checksum`. An empty index may stand for a lost one.
  `ALTER TABLE tiles ADD COLUMN digest INTEGER;
  ALTER TABLE usage ADD COLUMN isUnindexed INTEGER NOT NULL DEFAULT 0;
  UPDATE usage SET isUnindexed = NOT EXISTS (SELECT 1 FROM tiles)`,
];
