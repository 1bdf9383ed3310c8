-- A container is never deleted: removed_at retires it and keeps its history.
CREATE TABLE containers (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  team_id TEXT NOT NULL REFERENCES teams (id),

  -- Mirrored from the sensor platform.
  external_id TEXT NOT NULL,
  sensor_id TEXT COLLATE NOCASE,
  label TEXT NOT NULL,
  stream TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  address TEXT,
  capacity_l INTEGER NOT NULL,
  due_threshold_pct INTEGER NOT NULL,
  empty_distance_mm REAL,
  full_distance_mm REAL,

  -- Local changes that a re-import keeps. superseded_lat and superseded_lng hold the platform's
  -- position from the time a relocation is resolved until the platform reports a different one.
  is_threshold_overridden INTEGER NOT NULL DEFAULT 0,
  is_address_derived INTEGER NOT NULL DEFAULT 0,
  superseded_lat REAL,
  superseded_lng REAL,

  -- The latest values of the sensor.
  fill_pct INTEGER,
  is_overflow_reported INTEGER NOT NULL DEFAULT 0,
  temperature_c REAL,
  battery_pct REAL,
  fill_rate_pct_per_hour REAL,
  last_reading_at TEXT,

  removed_at TEXT,
  updated_at TEXT NOT NULL,
  UNIQUE (org_id, external_id)
) STRICT;

CREATE INDEX containers_by_sensor ON containers (org_id, sensor_id);
CREATE INDEX containers_by_id ON containers (org_id, id);
