import { pipeline } from 'node:stream/promises';
import { type ExportName, type StatisticsQuery, statisticsQuerySchema } from '@fillway/core';
import type { Request, RequestHandler, Response } from 'express';
import { getTeam } from '../models/teamModel';
import { parseQuery } from '../parseInput';
import { createCsvExport } from '../services/exportService';
import { computeStatistics } from '../services/statisticsService';

function parseStatisticsQuery({ context, query }: Request): StatisticsQuery {
  const statisticsQuery = parseQuery(statisticsQuerySchema, query);
  if (statisticsQuery.teamId !== undefined) getTeam(context.database, context.orgId, statisticsQuery.teamId);
  return statisticsQuery;
}

export async function getStatistics(request: Request, response: Response): Promise<void> {
  const { context } = request;
  const statistics = await computeStatistics(
    context,
    context.orgId,
    parseStatisticsQuery(request),
    () => response.destroyed,
  );
  if (statistics !== null) response.json(statistics);
}

export function createExportHandler(name: ExportName): RequestHandler {
  return async (request, response) => {
    const csv = createCsvExport(request.context, request.context.orgId, name, parseStatisticsQuery(request));
    await pipeline(csv, response.attachment(`fillway-${name}.csv`));
  };
}
