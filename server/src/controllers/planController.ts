import { pageQuerySchema, planInputSchema } from '@fillway/core';
import type { Request, Response } from 'express';
import { getPlanRecord, listPlanSummaries } from '../models/planModel';
import { listPlanPaths } from '../models/routeModel';
import { parseCreationBody, parseQuery } from '../parseInput';
import { cancelPlan, getPlan, startPlan } from '../services/planService';
import { publishPlan } from '../services/publishService';

export function getPlans(request: Request, response: Response): void {
  const { database, orgId } = request.context;
  response.json(listPlanSummaries(database, orgId, parseQuery(pageQuerySchema, request.query)));
}

export async function postPlan(request: Request, response: Response): Promise<void> {
  const id = await startPlan(request.context, parseCreationBody(planInputSchema, request.body));
  response.status(202).json({ id });
}

export function getPlanById(request: Request<{ id: string }>, response: Response): void {
  response.json(getPlan(request.context, request.params.id));
}

export function getPlanPaths(request: Request<{ id: string }>, response: Response): void {
  const { database, orgId } = request.context;
  const plan = getPlanRecord(database, orgId, request.params.id);
  response.json({ items: listPlanPaths(database, orgId, plan.id) });
}

export function postPlanCancellation(request: Request<{ id: string }>, response: Response): void {
  cancelPlan(request.context, request.params.id);
  getPlanById(request, response);
}

export function postPlanPublication(request: Request<{ id: string }>, response: Response): void {
  publishPlan(request.context, request.params.id);
  getPlanById(request, response);
}
