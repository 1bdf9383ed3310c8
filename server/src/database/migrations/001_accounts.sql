CREATE TABLE organizations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  sensor_timeout_hours INTEGER NOT NULL,
  time_zone TEXT NOT NULL
) STRICT;

CREATE TABLE teams (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL,
  is_default INTEGER NOT NULL,
  zone_polygon_json TEXT,
  UNIQUE (org_id, name)
) STRICT;

-- email is unique across organisations, because sign-in names no organisation.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  email TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  role TEXT NOT NULL,
  is_disabled INTEGER NOT NULL,
  password_hash TEXT NOT NULL
) STRICT;

CREATE INDEX users_by_name ON users (org_id, name, id);
CREATE INDEX users_by_role ON users (org_id, role);

CREATE TABLE team_members (
  team_id TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (team_id, user_id)
) STRICT;

CREATE INDEX team_members_by_user ON team_members (user_id);

-- Deleting a row revokes its token.
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id),
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE api_keys (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL,
  key_hash TEXT NOT NULL UNIQUE,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE sso_configs (
  email_domain TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  issuer TEXT NOT NULL,
  client_id TEXT NOT NULL
) STRICT;

-- An ID token signs in once. Its row can be deleted when the token has expired.
CREATE TABLE used_id_tokens (
  claims_hash TEXT PRIMARY KEY,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
