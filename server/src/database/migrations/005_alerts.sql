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

-- rule_id has no foreign key, and rule_name is a copy, because an alert outlives its rule.
CREATE TABLE alerts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  container_id TEXT NOT NULL REFERENCES containers (id),
  rule_id TEXT NOT NULL,
  rule_name TEXT NOT NULL,
  event_type TEXT NOT NULL,
  value REAL,
  at TEXT NOT NULL
) STRICT;

CREATE INDEX alerts_by_id ON alerts (org_id);
CREATE INDEX alerts_by_time ON alerts (org_id, at);
CREATE INDEX alerts_by_type ON alerts (org_id, event_type, at);
CREATE INDEX alerts_by_container ON alerts (container_id, at);

-- at repeats alerts.at so that one index orders a collector's feed.
CREATE TABLE alert_recipients (
  alert_id INTEGER NOT NULL REFERENCES alerts (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id),
  at TEXT NOT NULL,
  PRIMARY KEY (alert_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX alert_recipients_by_id ON alert_recipients (user_id, alert_id);
CREATE INDEX alert_recipients_by_time ON alert_recipients (user_id, at);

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
