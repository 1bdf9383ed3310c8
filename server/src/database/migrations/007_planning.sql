CREATE TABLE sites (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  streams_json TEXT NOT NULL
) STRICT;

CREATE INDEX sites_by_organization ON sites (org_id);

CREATE TABLE vehicles (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL,
  stream TEXT NOT NULL,
  capacity_l INTEGER NOT NULL,
  compaction_ratio REAL NOT NULL,
  shift_minutes INTEGER NOT NULL,
  depot_site_id TEXT NOT NULL REFERENCES sites (id),
  driver_user_id TEXT REFERENCES users (id)
) STRICT;

CREATE INDEX vehicles_by_organization ON vehicles (org_id);

CREATE TABLE plans (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  status TEXT NOT NULL,
  progress_pct INTEGER NOT NULL DEFAULT 0,
  failure_reason TEXT,
  travel_time_source TEXT NOT NULL,
  container_count INTEGER NOT NULL,
  driving_seconds INTEGER,
  baseline_driving_seconds INTEGER,
  created_at TEXT NOT NULL,
  vehicle_ids_json TEXT NOT NULL,
  -- The containerIds of the request. The plan may take only these over from other vehicles' routes.
  chosen_container_ids_json TEXT NOT NULL,
  unassigned_containers_json TEXT NOT NULL DEFAULT '[]'
) STRICT;

CREATE INDEX plans_by_organization ON plans (org_id, sequence);

-- route_json is a snapshot and vehicle_id has no foreign key, so a plan outlives its vehicles and sites.
CREATE TABLE routes (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  plan_id TEXT NOT NULL REFERENCES plans (id),
  vehicle_id TEXT NOT NULL,
  -- Null until the plan is published.
  driver_user_id TEXT REFERENCES users (id),
  published_at TEXT,
  expires_at TEXT,
  is_withdrawn INTEGER NOT NULL DEFAULT 0,
  route_json TEXT NOT NULL,
  path_json TEXT NOT NULL
) STRICT;

CREATE INDEX routes_by_plan ON routes (plan_id);
CREATE INDEX routes_by_expiry ON routes (org_id, expires_at);

-- The containers of each route that has been published.
CREATE TABLE route_containers (
  route_id TEXT NOT NULL REFERENCES routes (id),
  container_id TEXT NOT NULL REFERENCES containers (id),
  -- 0 once the route is withdrawn or another route has taken the container.
  is_assigned INTEGER NOT NULL,
  -- A collection or skip counts for the stop from planned_at until expires_at.
  planned_at TEXT NOT NULL,
  expires_at TEXT NOT NULL,
  PRIMARY KEY (route_id, container_id)
) STRICT, WITHOUT ROWID;

-- Keeps a container off two crews' routes.
CREATE UNIQUE INDEX route_containers_by_container ON route_containers (container_id) WHERE is_assigned = 1;

CREATE VIEW route_container_states AS
SELECT
  stop.route_id,
  stop.container_id,
  stop.is_assigned,
  stop.expires_at,
  CASE
    WHEN EXISTS (
      SELECT 1 FROM collections
      WHERE container_id = stop.container_id AND at BETWEEN stop.planned_at AND stop.expires_at
        AND undone_at IS NULL
    ) THEN 'collected'
    WHEN EXISTS (
      SELECT 1 FROM skips
      WHERE container_id = stop.container_id AND at BETWEEN stop.planned_at AND stop.expires_at
    ) THEN 'skipped'
    ELSE 'pending'
  END AS state
FROM route_containers AS stop;

-- At most one row a container. The driver comes from a subquery because SQLite would materialise a
-- view that holds a join whenever a query left-joins it.
CREATE VIEW container_assignments AS
SELECT
  container_id,
  route_id,
  (SELECT driver_user_id FROM routes WHERE id = route_id) AS driver_user_id,
  expires_at
FROM route_container_states
WHERE is_assigned = 1 AND state = 'pending';
