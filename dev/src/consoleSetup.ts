import { exec } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { Page as ListPage, Plan, Vehicle } from '@fillway/core';
import type { Page } from 'playwright-core';
import { createSignedInClient } from './apiClient';
import { DEMO_PASSWORD, DEMO_SUPERVISOR } from './demo/demoLogins';

const PLAN_POLL_INTERVAL_MS = 100;

/** Writes admin/dist, which the server serves at /admin. */
export async function buildConsole(): Promise<void> {
  // Vitest sets NODE_ENV to "test", with which Vite would bundle React's development build.
  const env = { ...process.env, NODE_ENV: 'production' };
  await promisify(exec)('npm run build', { cwd: path.resolve(import.meta.dirname, '../../admin'), env });
}

export async function submitSignInForm(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** A background task runs only after React's queued rendering; the frames around it let the result paint. */
export async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await scheduler.postTask(() => new Promise(requestAnimationFrame), { priority: 'background' });
  });
}

/** Plans the demo city's day for all of its vehicles, so that the plan pages have content. */
export async function publishDemoPlan(apiUrl: string): Promise<void> {
  const client = await createSignedInClient(apiUrl, DEMO_SUPERVISOR.email, DEMO_PASSWORD);
  const vehicles = await client.get<ListPage<Vehicle>>('/vehicles');
  const vehicleIds = vehicles.items.map((vehicle) => vehicle.id);
  const { id } = await client.post<Plan>('/plans', { vehicleIds, timeLimitSeconds: 0.1 });
  while ((await client.get<Plan>(`/plans/${id}`)).status === 'running')
    await setTimeout(PLAN_POLL_INTERVAL_MS);
  await client.post(`/plans/${id}/publish`);
}
