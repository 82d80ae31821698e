// The worker threads' entry. List here whatever would hold up other requests.
import {AppError, type Problem} from '@pumpsetu/domain';
import {packWorkbook} from '../features/spreadsheets/packWorkbook';

const TASKS = {packWorkbook};

export type Tasks = typeof TASKS;

export type TaskOutcome<Result> = {result: Result} | {refusal: Problem};

export default async function runTask({
  name,
  input,
}: {
  name: keyof Tasks;
  input: never;
}): Promise<TaskOutcome<unknown>> {
  try {
    return {result: await TASKS[name](input)};
  } catch (error) {
    // An error loses its class on the way to another thread.
    if (error instanceof AppError) {
      return {refusal: {code: error.code, details: error.details}};
    }
    throw error;
  }
}
