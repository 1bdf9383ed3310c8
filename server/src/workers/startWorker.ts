import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Runs the TypeScript module at `moduleUrl` on a new thread. */
export function startWorker(moduleUrl: URL, options: Omit<WorkerOptions, 'argv' | 'execArgv'> = {}): Worker {
  return new Worker(new URL('./bootstrap.js', import.meta.url), {
    ...options,
    argv: [moduleUrl.href],
    execArgv: [],
  });
}
