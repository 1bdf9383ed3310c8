CREATE TABLE alert_rules (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL,
  event_type TEXT NOT NULL,
  threshold REAL,
  scope_type TEXT NOT NULL,
  scope_id TEXT,
  recipients_json TEXT NOT NULL,
  is_enabled INTEGER NOT NULL
) STRICT;

CREATE INDEX alert_rules_by_organization ON alert_rules (org_id);

-- A row exists from the time a rule fires for a container until the rule clears.
CREATE TABLE alert_states (
  container_id TEXT NOT NULL REFERENCES containers (id),
  rule_id TEXT NOT NULL REFERENCES alert_rules (id) ON DELETE CASCADE,
  event_type TEXT NOT NULL,
  fired_at TEXT NOT NULL,
  clearing_since_ms INTEGER,
  PRIMARY KEY (container_id, rule_id)
) STRICT, WITHOUT ROWID;

-- An audience is the set of users that an alert was addressed to. It never changes, so alerts share it.
CREATE TABLE audiences (
  id INTEGER PRIMARY KEY,
  user_ids_json TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE audience_members (
  user_id TEXT NOT NULL REFERENCES users (id),
  audience_id INTEGER NOT NULL REFERENCES audiences (id),
  PRIMARY KEY (user_id, audience_id)
) STRICT, WITHOUT ROWID;

-- rule_id has no foreign key, and rule_name is a copy, because an alert outlives its rule.
CREATE TABLE alerts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  container_id TEXT NOT NULL REFERENCES containers (id),
  rule_id TEXT NOT NULL,
  rule_name TEXT NOT NULL,
  event_type TEXT NOT NULL,
  value REAL,
  at TEXT NOT NULL,
  audience_id INTEGER NOT NULL REFERENCES audiences (id)
) STRICT;

CREATE INDEX alerts_by_id ON alerts (org_id);
CREATE INDEX alerts_by_time ON alerts (org_id, at);
CREATE INDEX alerts_by_type ON alerts (org_id, event_type, at);
CREATE INDEX alerts_by_container ON alerts (container_id, at);
CREATE INDEX alerts_by_audience_and_id ON alerts (audience_id);
CREATE INDEX alerts_by_audience_and_time ON alerts (audience_id, at);

-- A user has read every alert up to last_alert_id, and the later ones that alert_reads lists.
CREATE TABLE alert_read_cursors (
  user_id TEXT PRIMARY KEY REFERENCES users (id),
  last_alert_id INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE alert_reads (
  alert_id INTEGER NOT NULL REFERENCES alerts (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (alert_id, user_id)
) STRICT, WITHOUT ROWID;
