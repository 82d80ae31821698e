import {services} from '../services';

const lastTasks = new Map<string, Promise<unknown>>();

/** Runs `task` after every earlier task with the same `lockName`, across browser tabs too. */
export async function runExclusive<Result>(
  lockName: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const {tabs} = services();
  const runTask = (): Promise<Result> =>
    tabs ? tabs.runExclusive(lockName, task) : task();
  const result = Promise.resolve(lastTasks.get(lockName)).then(
    runTask,
    runTask,
  );
  lastTasks.set(lockName, result);
  try {
    return await result;
  } finally {
    if (lastTasks.get(lockName) === result) {
      lastTasks.delete(lockName);
    }
  }
}
