import { type ChildProcess, fork } from 'node:child_process';
import { on } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

export type ProgressListener = (progressRatio: number) => void;

type TaskMessage<Output> =
  | { type: 'progress'; progressRatio: number }
  | { type: 'output'; output: Output }
  | { type: 'error'; error: unknown };

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/**
 * Forks a module that calls serveTasks. Native routing needs a process rather than a thread: it fills
 * libuv's thread pool, never returns its memory, and cannot be interrupted except by a kill.
 */
export function startTaskProcess(moduleUrl: URL): ChildProcess {
  return fork(moduleUrl, { execArgv: ['--import', TSX_URL], serialization: 'advanced' });
}

/** Rejects when the task throws, the process exits or `signal` aborts. A process runs one task at a time. */
export async function runTask<Output>(
  taskProcess: ChildProcess,
  input: object,
  { signal, onProgress }: { signal: AbortSignal; onProgress?: ProgressListener },
): Promise<Output> {
  const events = on(taskProcess, 'message', { signal, close: ['exit'] });
  taskProcess.send(input);
  for await (const [message] of events as AsyncIterable<[TaskMessage<Output>]>) {
    if (message.type === 'output') return message.output;
    if (message.type === 'error') throw message.error;
    onProgress?.(message.progressRatio);
  }
  throw new Error(`Task process exited with ${taskProcess.signalCode ?? taskProcess.exitCode}`);
}

/** The child's side of runTask. The process ends with its parent. */
export function serveTasks<Input, Output>(
  handleTask: (input: Input, onProgress: ProgressListener) => Promise<Output>,
): void {
  function sendMessage(message: TaskMessage<Output>): void {
    process.send?.(message);
  }

  process.on('disconnect', () => process.exit());
  process.on('message', (input: Input) => {
    handleTask(input, (progressRatio) => sendMessage({ type: 'progress', progressRatio })).then(
      (output) => sendMessage({ type: 'output', output }),
      (error: unknown) => sendMessage({ type: 'error', error }),
    );
  });
}
