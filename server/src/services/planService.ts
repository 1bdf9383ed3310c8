import type { Plan, PlanInput } from '@fillway/core';
import type { RequestContext } from '../context';
import { createId } from '../database/ids';
import { runTransaction } from '../database/transaction';
import { ConflictError, TooManyRequestsError } from '../errors';
import { getStopProgress } from '../models/assignmentModel';
import {
  countRunningPlans,
  getPlanRecord,
  insertRunningPlan,
  markPlanReady,
  updatePlanProgress,
  updatePlanStatus,
} from '../models/planModel';
import { insertRoutes, listPlanRoutes } from '../models/routeModel';
import type { PlanJob, PlanOutcome } from '../planning/planJob';
import { applyStopStates } from '../planning/routeProgress';
import { buildPlanJob } from './planJobService';

/** Per organisation, so that one cannot fill the server's queue. */
const MAX_RUNNING_PLAN_COUNT = 5;

function storeOutcome(context: RequestContext, planId: string, outcome: PlanOutcome): void {
  const { database, orgId } = context;
  if (outcome.status === 'failed') {
    updatePlanStatus(database, orgId, planId, outcome);
    return;
  }
  runTransaction(context, () => {
    insertRoutes(database, orgId, planId, outcome.routes);
    markPlanReady(database, orgId, planId, outcome);
  });
}

async function executePlan(context: RequestContext, planId: string, job: PlanJob): Promise<void> {
  const { database, orgId, planRunner } = context;
  try {
    const outcome = await planRunner.runPlan(planId, job, (progressRatio) =>
      updatePlanProgress(database, orgId, planId, Math.floor(progressRatio * 100)),
    );
    if (outcome !== null) storeOutcome(context, planId, outcome);
  } catch (error) {
    const failureReason = 'Planning stopped unexpectedly. The server log has the cause.';
    storeOutcome(context, planId, { status: 'failed', failureReason });
    throw error;
  }
}

/** Returns the id of the new plan, which is computed in the background. */
export async function startPlan(context: RequestContext, input: PlanInput): Promise<string> {
  const { database, orgId, logger } = context;
  const now = context.clock();
  const job = await buildPlanJob(context, input, now);
  if (countRunningPlans(database, orgId) >= MAX_RUNNING_PLAN_COUNT) {
    throw new TooManyRequestsError(
      `${MAX_RUNNING_PLAN_COUNT} plans are already running, which is the limit. Wait for one or cancel it.`,
      { limit: MAX_RUNNING_PLAN_COUNT },
    );
  }
  const planId = createId();
  insertRunningPlan(database, orgId, {
    id: planId,
    travelTimeSource: job.graphDirectory === null ? 'estimate' : 'road',
    containerCount: job.containers.length,
    createdAt: now.toISOString(),
    vehicleIds: job.vehicles.map((vehicle) => vehicle.id),
    chosenContainerIds: input.containerIds ?? [],
  });
  executePlan(context, planId, job).catch((error) => logger.error({ err: error, planId }, 'Plan failed'));
  return planId;
}

/** A plan keeps its stops as planned, also those that were later moved to another route. */
export function getPlan({ database, orgId }: RequestContext, planId: string): Plan {
  const { vehicleIds, chosenContainerIds, ...plan } = getPlanRecord(database, orgId, planId);
  const routes = listPlanRoutes(database, orgId, planId).map(({ id, stops, ...route }) => ({
    ...route,
    stops: applyStopStates(stops, getStopProgress(database, id)),
  }));
  return { ...plan, routes };
}

/** Stops a running plan, or discards a ready one. */
export function cancelPlan({ database, orgId, planRunner }: RequestContext, planId: string): void {
  const { status } = getPlanRecord(database, orgId, planId);
  if (status === 'published' || status === 'failed') {
    throw new ConflictError(`A ${status} plan cannot be cancelled`, { status });
  }
  updatePlanStatus(database, orgId, planId, { status: 'cancelled' });
  planRunner.abortPlan(planId);
}
