import {AppError} from '@pumpsetu/domain';
import {extname} from 'node:path';
import {Piscina} from 'piscina';
import type {TaskOutcome, Tasks} from './tasks';

const pool = new Piscina({
  // tasks.ts is beside this file, and tasks.mjs is beside its bundle.
  filename: new URL(`tasks${extname(import.meta.url)}`, import.meta.url).href,
  // The thread starts on demand and releases its memory when idle.
  minThreads: 0,
  // Two threads at the heap limit would take the process past 1 GB.
  maxThreads: 1,
  idleTimeout: 30_000,
  resourceLimits: {maxOldGenerationSizeMb: 400},
});

let previousTask: Promise<unknown> = Promise.resolve();

// Piscina's own queue stalls when its only thread runs out of memory.
function enqueueTask<Outcome>(task: object): Promise<Outcome> {
  const outcome = previousTask.then(() => pool.run(task));
  previousTask = outcome.then(
    () => undefined,
    () => undefined,
  );
  return outcome;
}

type TaskResult<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>;

/**
 * Runs a task in a worker thread. `input` and the result are cloned on the
 * event loop, so pass a long list as a few JSON strings.
 */
export async function runInWorker<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<TaskResult<Name>> {
  const outcome = await enqueueTask<TaskOutcome<TaskResult<Name>>>({
    name,
    input,
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? new AppError('too_much_data')
      : error;
  });
  if ('error' in outcome) {
    throw new AppError(outcome.error.code, outcome.error.details);
  }
  return outcome.result;
}
