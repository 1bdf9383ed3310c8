import pLimit from 'p-limit';
import { type ProgressListener, runTask, startTaskProcess } from '../workers/taskProcess';
import type { PlanJob, PlanOutcome } from './planJob';

/** One plan already uses every core. A second slot keeps a long plan from holding up everyone else's. */
const CONCURRENT_PLAN_COUNT = 2;

async function runPlanProcess(
  job: PlanJob,
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<PlanOutcome> {
  signal.throwIfAborted();
  const planProcess = startTaskProcess(new URL('./planProcess.ts', import.meta.url));
  try {
    return await runTask<PlanOutcome>(planProcess, job, { signal, onProgress });
  } finally {
    planProcess.kill();
  }
}

/** Queues plans and computes each in a process of its own. */
export class PlanRunner {
  private readonly queue = pLimit(CONCURRENT_PLAN_COUNT);
  private readonly controllersByPlanId = new Map<string, AbortController>();

  /** Resolves to null when the plan is aborted. */
  async runPlan(planId: string, job: PlanJob, onProgress: ProgressListener): Promise<PlanOutcome | null> {
    const controller = new AbortController();
    this.controllersByPlanId.set(planId, controller);
    try {
      return await this.queue(runPlanProcess, job, controller.signal, onProgress);
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      this.controllersByPlanId.delete(planId);
    }
  }

  abortPlan(planId: string): void {
    this.controllersByPlanId.get(planId)?.abort();
  }

  abortAllPlans(): void {
    for (const controller of this.controllersByPlanId.values()) controller.abort();
  }
}
