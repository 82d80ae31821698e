// The worker threads' entry point. Lists the tasks that would block the event loop.
import {AppError, type Problem} from '@pumpsetu/domain';
import {packRefusedRows} from '../features/imports/packRefusedRows';
import {parseImportFile} from '../features/imports/parseImportFile';
import {packWorkbook} from '../features/spreadsheets/packWorkbook';

const TASKS = {packRefusedRows, packWorkbook, parseImportFile};

export type Tasks = typeof TASKS;

export type TaskOutcome<Result> = {result: Result} | {error: Problem};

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
    // Structured cloning does not preserve an error's class.
    if (error instanceof AppError) {
      return {error: {code: error.code, details: error.details}};
    }
    throw error;
  }
}
