/** For each schema version, one row for every table that its migration creates. Entries are never edited. */
export const ROWS_BY_SCHEMA_VERSION: Record<number, string> = {
  1: `
    INSERT INTO organizations VALUES ('org', 'Old City', 6, 'UTC');
    INSERT INTO teams VALUES ('team', 'org', 'Default team', 1, NULL);
    INSERT INTO users VALUES ('user', 'org', 'ana@old.example', 'Ana', 'supervisor', 0, 'hash');
    INSERT INTO team_members VALUES ('team', 'user');
    INSERT INTO sessions VALUES ('session', 'user', '2026-04-01T00:00:00.000Z');
    INSERT INTO api_keys VALUES ('key', 'org', 'Feed', 'hash', '2026-03-01T00:00:00.000Z');
    INSERT INTO sso_configs VALUES ('old.example', 'org', 'https://login.old.example', 'fillway');
    INSERT INTO used_id_tokens VALUES ('hash', '2026-03-01T00:00:00.000Z');`,
  2: `
    INSERT INTO containers (
      id, org_id, team_id, external_id, label, stream, lat, lng, capacity_l, due_threshold_pct, updated_at)
    VALUES ('container', 'org', 'team', 'A', 'Park', 'trash', 42, -71, 240, 80, '2026-03-01T00:00:00.000Z');`,
  3: `
    INSERT INTO readings (container_id, at_ms, fill_pct, is_overflow, is_rodent_event)
    VALUES ('container', 1772323200000, 85, 0, 0);
    INSERT INTO unknown_devices VALUES ('org', 'device', 1, '2026-03-01T00:00:00.000Z');`,
  4: `
    INSERT INTO collections (org_id, id, container_id, user_id, at, fill_at_pickup)
    VALUES ('org', 'collection', 'container', 'user', '2026-03-01T00:00:00.000Z', 'full');
    INSERT INTO pending_undos VALUES ('org', 'late', 'user', '2026-03-01T00:00:00.000Z');
    INSERT INTO skips VALUES ('org', 'skip', 'container', 'user', '2026-03-01T00:00:00.000Z', 'blocked', NULL);
    INSERT INTO reports (org_id, id, container_id, user_id, type, description, created_at)
    VALUES ('org', 'report', 'container', 'user', 'damaged', 'The lid is broken', '2026-03-01T00:00:00.000Z');
    INSERT INTO report_photos VALUES ('org', 'report', 0, x'ffd8ff');
    INSERT INTO devices VALUES ('session', 'token', 'ios');
    INSERT INTO notifications VALUES (1, 'user', 'alert_summary', '2026-03-01T00:00:00.000Z', '{"alertCount":6}');`,
  5: `
    INSERT INTO alert_rules VALUES ('rule', 'org', 'Full', 'fill_above', 80, 'all', NULL, '["container_team"]', 1);
    INSERT INTO alert_states VALUES ('container', 'rule', 'fill_above', '2026-03-01T00:00:00.000Z', NULL);
    INSERT INTO audiences VALUES (1, '["user"]');
    INSERT INTO audience_members VALUES ('user', 1);
    INSERT INTO alerts VALUES (1, 'org', 'container', 'rule', 'Full', 'fill_above', 85, '2026-03-01T00:00:00.000Z', 1);
    INSERT INTO alert_read_cursors VALUES ('user', 0);
    INSERT INTO alert_reads VALUES (1, 'user');`,
  6: `
    INSERT INTO addresses VALUES (1, 'org', '7 Elm St', 42, -71);`,
};
