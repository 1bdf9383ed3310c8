import { tz } from '@date-fns/tz';
import type { ExportName, Page, PageQuery, StatisticsQuery } from '@fillway/core';
import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import type { AppContext } from '../context';
import { scanPages } from '../database/pagination';
import { listContainers } from '../models/containerModel';
import { type ExportRow, listExportColumns, listExportRows } from '../models/exportModel';
import { getOrganization } from '../models/organizationModel';
import { createHistoryFilter, type HistoryFilter } from '../models/statisticsModel';
import { listAllTeams } from '../models/teamModel';
import { parsePeriod } from '../statistics/period';

/** Papa Parse's default pattern misses a cell that has a line break. It escapes only strings, never numbers. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const TIME_COLUMN_PATTERN = /^at$|At$/;

const CONTAINER_COLUMNS = [
  'externalId',
  'label',
  'stream',
  'address',
  'zone',
  'lat',
  'lng',
  'capacityL',
  'dueThresholdPct',
  'sensorId',
  'status',
  'fillPct',
  'temperatureC',
  'batteryPct',
  'lastReadingAt',
  'lastCollectedAt',
];

interface ExportSource {
  columns: string[];
  loadPage(query: PageQuery): Page<ExportRow>;
}

function createContainerSource(
  { database, clock }: AppContext,
  { orgId, teamId, stream }: HistoryFilter,
): ExportSource {
  const teamNameById = new Map(listAllTeams(database, orgId).map(({ id, name }) => [id, name]));
  return {
    columns: CONTAINER_COLUMNS,
    loadPage(query) {
      const page = listContainers(database, orgId, query, clock());
      const items = page.items
        .filter(
          (container) =>
            (teamId === undefined || container.teamId === teamId) &&
            (stream === undefined || container.stream === stream),
        )
        .map((container) => ({
          ...container,
          zone: teamNameById.get(container.teamId),
          lastCollectedAt: container.lastCollection?.at,
        }));
      return { ...page, items };
    },
  };
}

function formatLines(rows: unknown[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

async function* generateCsv({ columns, loadPage }: ExportSource, timeZone: string): AsyncGenerator<string> {
  function formatCell(column: string, value: unknown): unknown {
    return typeof value === 'string' && TIME_COLUMN_PATTERN.test(column)
      ? formatISO(value, { in: tz(timeZone) })
      : value;
  }

  // Excel reads a file as UTF-8 only when it starts with a byte order mark.
  yield `\uFEFF${formatLines([columns])}`;
  for await (const rows of scanPages(loadPage)) {
    yield formatLines(rows.map((row) => columns.map((column) => formatCell(column, row[column]))));
  }
}

/** Validates `query` at once, and reads the rows as the caller consumes the text. */
export function createCsvExport(
  context: AppContext,
  orgId: string,
  name: ExportName,
  query: StatisticsQuery,
): AsyncGenerator<string> {
  const { database } = context;
  const { timeZone } = getOrganization(database, orgId);
  const filter = createHistoryFilter(orgId, query, parsePeriod(query, timeZone));
  const source: ExportSource =
    name === 'containers'
      ? createContainerSource(context, filter)
      : {
          columns: listExportColumns(database, name),
          loadPage: (pageQuery) => listExportRows(database, name, filter, pageQuery),
        };
  return generateCsv(source, timeZone);
}
