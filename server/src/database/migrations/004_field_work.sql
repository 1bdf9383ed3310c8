-- Phones generate the ids of collections, skips and reports, so each id is unique only within its organisation.
CREATE TABLE collections (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  id TEXT NOT NULL,
  container_id TEXT NOT NULL REFERENCES containers (id),
  user_id TEXT NOT NULL REFERENCES users (id),
  at TEXT NOT NULL,
  fill_at_pickup TEXT NOT NULL,
  note TEXT,
  confirmed_at TEXT,
  undone_at TEXT,
  PRIMARY KEY (id, org_id)
) STRICT;

CREATE INDEX collections_by_time ON collections (org_id, at, id);
CREATE INDEX collections_by_container ON collections (container_id, at, id);
CREATE INDEX unconfirmed_collections ON collections (container_id, at)
  WHERE confirmed_at IS NULL AND undone_at IS NULL;

-- An undo that arrived before its collection.
CREATE TABLE pending_undos (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  collection_id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id),
  at TEXT NOT NULL,
  PRIMARY KEY (org_id, collection_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE skips (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  id TEXT NOT NULL,
  container_id TEXT NOT NULL REFERENCES containers (id),
  user_id TEXT NOT NULL REFERENCES users (id),
  at TEXT NOT NULL,
  reason TEXT NOT NULL,
  note TEXT,
  PRIMARY KEY (org_id, id)
) STRICT;

CREATE INDEX skips_by_time ON skips (org_id, at, id);
CREATE INDEX skips_by_container ON skips (container_id, at, id);

CREATE TABLE reports (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  id TEXT NOT NULL,
  container_id TEXT NOT NULL REFERENCES containers (id),
  user_id TEXT NOT NULL REFERENCES users (id),
  type TEXT NOT NULL,
  description TEXT NOT NULL,
  new_lat REAL,
  new_lng REAL,
  new_address TEXT,
  created_at TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'open',
  resolution_note TEXT,
  reviewer_id TEXT REFERENCES users (id),
  reviewed_at TEXT,
  PRIMARY KEY (org_id, id)
) STRICT;

CREATE INDEX reports_by_time ON reports (org_id, created_at, id);
CREATE INDEX reports_by_status ON reports (org_id, status, created_at, id);
CREATE INDEX reports_by_author ON reports (org_id, user_id, created_at, id);
CREATE INDEX reports_by_container ON reports (container_id, status);

CREATE TABLE report_photos (
  org_id TEXT NOT NULL,
  report_id TEXT NOT NULL,
  photo_index INTEGER NOT NULL,
  jpeg BLOB NOT NULL,
  PRIMARY KEY (org_id, report_id, photo_index),
  FOREIGN KEY (org_id, report_id) REFERENCES reports (org_id, id)
) STRICT;

-- A device is registered for as long as the session that registered it.
CREATE TABLE devices (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  token TEXT NOT NULL,
  platform TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- Phones keep id as a cursor. AUTOINCREMENT prevents its reuse after old rows are deleted.
CREATE TABLE notifications (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users (id),
  type TEXT NOT NULL,
  at TEXT NOT NULL,
  data_json TEXT NOT NULL
) STRICT;

CREATE INDEX notifications_by_user ON notifications (user_id, id);
