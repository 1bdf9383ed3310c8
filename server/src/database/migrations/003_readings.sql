-- fill_pct is null when the message held no usable fill value.
CREATE TABLE readings (
  container_id TEXT NOT NULL REFERENCES containers (id),
  at_ms INTEGER NOT NULL,
  fill_pct INTEGER,
  is_overflow INTEGER NOT NULL,
  temperature_c REAL,
  tilt_deg REAL,
  battery_pct REAL,
  is_rodent_event INTEGER NOT NULL,
  PRIMARY KEY (container_id, at_ms)
) STRICT, WITHOUT ROWID;

-- Running values that each message updates, beside the latest values in the same row.
ALTER TABLE containers ADD COLUMN last_message_at_ms INTEGER;
ALTER TABLE containers ADD COLUMN message_count INTEGER NOT NULL DEFAULT 0;
ALTER TABLE containers ADD COLUMN unusable_ratio REAL NOT NULL DEFAULT 0;
ALTER TABLE containers ADD COLUMN needs_calibration INTEGER NOT NULL DEFAULT 0;
ALTER TABLE containers ADD COLUMN trend_gained_pct REAL NOT NULL DEFAULT 0;
ALTER TABLE containers ADD COLUMN trend_observed_hours REAL NOT NULL DEFAULT 0;

ALTER TABLE api_keys ADD COLUMN last_message_at TEXT;

CREATE TABLE unknown_devices (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  device_id TEXT NOT NULL COLLATE NOCASE,
  message_count INTEGER NOT NULL,
  last_message_at TEXT NOT NULL,
  PRIMARY KEY (org_id, device_id)
) STRICT, WITHOUT ROWID;
