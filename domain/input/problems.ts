import * as v from 'valibot';
import {AppError, type FieldProblems, type Problem} from '../errors/AppError';
import type {ErrorCode} from '../errors/codes';

/** valibot and react-hook-form carry only strings, so a problem travels as JSON. */
export function packProblem(
  code: ErrorCode,
  details?: Problem['details'],
): string {
  return JSON.stringify({code, details});
}

export function unpackProblem(message: string): Problem {
  return JSON.parse(message) as Problem;
}

function codeFor({type, input}: v.BaseIssue<unknown>): ErrorCode {
  if (input === undefined || input === null || input === '') {
    return 'required';
  }
  switch (type) {
    case 'min_length':
      return Array.isArray(input) ? 'too_few' : 'too_short';
    case 'max_length':
      return Array.isArray(input) ? 'too_many' : 'too_long';
    case 'min_value':
      return 'too_small';
    case 'max_value':
      return 'too_big';
    case 'integer':
      return 'not_whole';
    default:
      return 'invalid_value';
  }
}

/** Gives valibot's own checks our codes, for forms and routes alike. */
export const CODED_MESSAGES = {
  abortPipeEarly: true,
  message: (issue: v.BaseIssue<unknown>): string =>
    packProblem(
      codeFor(issue),
      typeof issue.requirement === 'number'
        ? {limit: issue.requirement}
        : undefined,
    ),
};

const MAX_REPORTED_FIELDS = 100;

export function parseInput<S extends v.GenericSchema>(
  schema: S,
  input: unknown,
): v.InferOutput<S> {
  const result = v.safeParse(schema, input, CODED_MESSAGES);
  if (result.success) {
    return result.output;
  }
  const fields: FieldProblems = {};
  for (const issue of result.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[v.getDotPath(issue) ?? 'value'] ??= unpackProblem(issue.message);
  }
  throw new AppError('invalid_input', undefined, fields);
}
