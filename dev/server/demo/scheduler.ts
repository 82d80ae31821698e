import {dayInIndia, type Day} from '@pumpsetu/domain';

const DAY_MS = 86_400_000;

type Task = () => Promise<unknown>;

/** Runs tasks in chronological order against a simulated clock. */
export interface Scheduler {
  getTime(): Date;
  getDay(daysAgo: number): Day;
  /** Ignores a task whose `daysAgo` is negative. A task may schedule later ones. */
  scheduleTask(daysAgo: number, task: Task): void;
  runTasks(): Promise<void>;
}

export function createScheduler(now: Date, startDaysAgo: number): Scheduler {
  const queue: {daysAgo: number; task: Task}[] = [];
  const toTime = (daysAgo: number): Date =>
    new Date(now.getTime() - daysAgo * DAY_MS);
  let time = toTime(startDaysAgo);

  return {
    getTime: () => time,
    getDay: daysAgo => dayInIndia(toTime(daysAgo)),
    scheduleTask(daysAgo, task) {
      if (daysAgo >= 0) {
        queue.push({daysAgo, task});
        queue.sort((first, second) => second.daysAgo - first.daysAgo);
      }
    },
    async runTasks() {
      for (let next = queue.shift(); next; next = queue.shift()) {
        time = toTime(next.daysAgo);
        await next.task();
      }
    },
  };
}
