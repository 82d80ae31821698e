import {AppError} from '@pumpsetu/domain';
import {extname} from 'node:path';
import {Piscina} from 'piscina';
import type {TaskOutcome, Tasks} from './tasks';

const pool = new Piscina({
  // tasks.ts lies beside this file, and tasks.mjs beside its bundle.
  filename: new URL(`tasks${extname(import.meta.url)}`, import.meta.url).href,
  // Threads start when needed and give their memory back when idle.
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
  resourceLimits: {maxOldGenerationSizeMb: 400},
});

type ResultOf<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>;

/**
 * Runs a task off the event loop. Its input and result are copied between
 * threads, so a long list travels best as a few strings of JSON.
 */
export async function inWorker<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<ResultOf<Name>> {
  const outcome: TaskOutcome<ResultOf<Name>> = await pool
    .run({name, input})
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? new AppError('too_much_data')
        : error;
    });
  if ('refusal' in outcome) {
    throw new AppError(outcome.refusal.code, outcome.refusal.details);
  }
  return outcome.result;
}
