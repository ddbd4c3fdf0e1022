const noteChange = (id: string, hasNewVertices: string) => `
  INSERT INTO backup_entries (id, changes, hasNewVertices)
  VALUES (${id}, 1, ${hasNewVertices})
  ON CONFLICT (id) DO UPDATE SET changes = changes + 1,
    hasNewVertices = hasNewVertices OR excluded.hasNewVertices;`;

const WAS_OPEN = "coalesce(old.state, 'done') <> 'done'";

/**
 * A migration, so never edit it. Triggers count each record's changes, so that
 * an upload looks at those records alone. A recording's fixes are left out,
 * since each would write more pages.
 */
export const BACKUP_TABLES = `
  CREATE TABLE backup_entries (
    id TEXT PRIMARY KEY NOT NULL,
    changes INTEGER NOT NULL,
    hasNewVertices INTEGER NOT NULL,
    page INTEGER,
    unsent TEXT,
    draft TEXT,
    base TEXT
  );
  CREATE INDEX undrafted ON backup_entries (hasNewVertices) WHERE changes > 0;
  CREATE INDEX unpublished ON backup_entries (page) WHERE draft IS NOT base;
  CREATE INDEX with_unsent_files ON backup_entries (unsent)
    WHERE unsent IS NOT NULL;
  CREATE INDEX entries_by_page ON backup_entries (page) WHERE page IS NOT NULL;
  INSERT INTO backup_entries (id, changes, hasNewVertices)
    SELECT id, 1, 1 FROM (
      SELECT id, 1 AS kind, rowid AS at FROM items
      UNION ALL SELECT id, 2, rowid FROM photos
      UNION ALL SELECT id, 3, rowid FROM palettes
    ) WHERE TRUE ORDER BY kind, at ON CONFLICT DO NOTHING;

  CREATE TABLE backup_ledger (body TEXT, revisionAtUpgrade INTEGER NOT NULL);
  INSERT INTO backup_ledger SELECT NULL, count FROM revision;

  CREATE TABLE staged_items (
    id TEXT PRIMARY KEY NOT NULL,
    rowsId TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    stagedAt REAL NOT NULL,
    itemRow TEXT NOT NULL
  );
  CREATE TABLE staged_files (
    id TEXT PRIMARY KEY NOT NULL,
    path TEXT NOT NULL,
    stagedAt REAL NOT NULL
  );

  CREATE TRIGGER item_added AFTER INSERT ON items BEGIN
    ${noteChange('new.id', '1')}
    DELETE FROM staged_items WHERE id = new.id AND rowsId = new.id;
  END;
  CREATE TRIGGER item_edited AFTER UPDATE ON items
  WHEN NOT (${WAS_OPEN} AND new.state = old.state AND new.vertices > old.vertices)
  BEGIN ${noteChange('new.id', WAS_OPEN)} END;
  CREATE TRIGGER item_replaced AFTER UPDATE OF vertices ON items
  WHEN NOT ${WAS_OPEN} BEGIN ${noteChange('new.id', '1')} END;
  CREATE TRIGGER item_removed AFTER DELETE ON items
  BEGIN ${noteChange('old.id', '1')} END;
  ${['photos', 'palettes']
    .flatMap(table =>
      ['INSERT', 'UPDATE', 'DELETE'].map(
        event => `CREATE TRIGGER ${table}_${event} AFTER ${event} ON ${table}
          BEGIN ${noteChange(event === 'DELETE' ? 'old.id' : 'new.id', '0')} END`,
      ),
    )
    .join(';')}`;
