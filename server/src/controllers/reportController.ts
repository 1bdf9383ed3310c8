import {
  numberTextSchema,
  type ReportInput,
  reportInputSchema,
  reportQuerySchema,
  reportReviewSchema,
} from '@fillway/core';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { getUserContext } from '../context';
import { ConflictError } from '../errors';
import { getContainerSummary } from '../models/containerModel';
import { findReport, getReportPhoto, getVisibleReport, listVisibleReports } from '../models/reportModel';
import { omitValues, parseInput, parseQuery } from '../parseInput';
import { sanitizePhoto } from '../services/photoService';
import { createReport, reviewReport } from '../services/reportService';

/** What FormData sends for a field that has no value. */
const ABSENT_FORM_VALUES = ['', 'null', 'undefined'];

/** Converts the multipart text fields to the types of reportInputSchema. */
const reportFormSchema = z.looseObject({
  // Multipart encoders send each line break as CRLF, which would count twice towards the length limit.
  description: z.string().transform((text) => text.replaceAll('\r\n', '\n')),
  newLat: numberTextSchema.optional(),
  newLng: numberTextSchema.optional(),
  isDistanceConfirmed: z.stringbool().optional(),
});

function parseReportForm(body: object = {}): ReportInput {
  return parseInput(reportInputSchema, parseInput(reportFormSchema, omitValues(body, ABSENT_FORM_VALUES)));
}

export function getReports(request: Request, response: Response): void {
  const { database, orgId, user } = getUserContext(request);
  const query = parseQuery(reportQuerySchema, request.query);
  if (query.containerId !== undefined) getContainerSummary(database, orgId, query.containerId);
  response.json(listVisibleReports(database, user, query));
}

export function getReportById(request: Request<{ id: string }>, response: Response): void {
  const { database, user } = getUserContext(request);
  response.json(getVisibleReport(database, user, request.params.id));
}

export function getPhoto(request: Request<{ id: string; index: string }>, response: Response): void {
  const { database, orgId, user } = getUserContext(request);
  const report = getVisibleReport(database, user, request.params.id);
  response.type('jpeg').send(getReportPhoto(database, orgId, report.id, request.params.index));
}

export async function postReport(request: Request, response: Response): Promise<void> {
  const context = getUserContext(request);
  const input = parseReportForm(request.body);
  const uploads = Array.isArray(request.files) ? request.files : [];
  const photos = await Promise.all(uploads.map(({ buffer }, index) => sanitizePhoto(buffer, index)));

  // The lookup follows the last await, so a retry that overlaps the first request finds its report.
  const storedReport = findReport(context.database, context.orgId, input.id);
  if (storedReport === undefined) response.status(201).json(createReport(context, input, photos));
  else if (storedReport.userId === context.user.id) response.json(storedReport);
  else
    throw new ConflictError(`id ${input.id} belongs to another user's report`, {
      field: 'id',
      value: input.id,
    });
}

export function patchReport(request: Request<{ id: string }>, response: Response): void {
  const review = parseInput(reportReviewSchema, request.body);
  response.json(reviewReport(getUserContext(request), request.params.id, review));
}
