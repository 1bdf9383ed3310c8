import type { ExportName, Page, PageQuery } from '@fillway/core';
import { prepareStatement, type Database } from '../database/connection';
import { queryPage } from '../database/pagination';
import { CONTAINER_FILTER, type HistoryFilter } from './statisticsModel';

type HistoryExportName = Exclude<ExportName, 'containers'>;
export type ExportRow = Record<string, unknown>;

const CONTAINER_COLUMNS = `
  containers.external_id AS externalId, containers.label, containers.stream, containers.address, teams.name AS zone`;
const JOIN_CONTAINER = `
  CROSS JOIN containers ON containers.id = record.container_id
  CROSS JOIN teams ON teams.id = containers.team_id`;

function buildConditionSql(timeColumn: string): string {
  return `WHERE record.org_id = @orgId AND ${CONTAINER_FILTER} AND ${timeColumn} >= @from AND ${timeColumn} < @to`;
}

/** The result columns of each query are the columns of its file. */
const SQL_BY_EXPORT_NAME: Record<HistoryExportName, string> = {
  collections: `
    SELECT record.id, at, ${CONTAINER_COLUMNS}, users.name AS collectedBy, fill_at_pickup AS fillAtPickup, note,
      confirmed_at AS confirmedAt
    FROM collections AS record ${JOIN_CONTAINER}
    CROSS JOIN users ON users.id = user_id
    ${buildConditionSql('at')} AND undone_at IS NULL`,
  reports: `
    SELECT record.id, record.created_at AS at, ${CONTAINER_COLUMNS}, users.name AS reportedBy, type, description,
      new_lat AS newLat, new_lng AS newLng, new_address AS newAddress, status, reviewers.name AS reviewedBy,
      reviewed_at AS reviewedAt, resolution_note AS resolutionNote
    FROM reports AS record ${JOIN_CONTAINER}
    CROSS JOIN users ON users.id = user_id
    LEFT JOIN users AS reviewers ON reviewers.id = reviewer_id
    ${buildConditionSql('record.created_at')}`,
  alerts: `
    SELECT record.id, at, ${CONTAINER_COLUMNS}, rule_name AS rule, event_type AS eventType, value
    FROM alerts AS record ${JOIN_CONTAINER}
    ${buildConditionSql('at')}`,
};

export function listExportColumns(database: Database, name: HistoryExportName): string[] {
  return prepareStatement(database, SQL_BY_EXPORT_NAME[name])
    .columns()
    .map((column) => column.name);
}

export function listExportRows(
  database: Database,
  name: HistoryExportName,
  filter: HistoryFilter,
  query: PageQuery,
): Page<ExportRow> {
  return queryPage<ExportRow>(
    database,
    { sql: SQL_BY_EXPORT_NAME[name], parameters: filter, keyColumns: ['at', 'id'], direction: 'DESC' },
    query,
  );
}
