import type {Language} from '../values/language';
import {ERRORS, type ErrorCode} from './codes';
import type {ErrorList} from './errorList';

/** A code, with the values that its sentence or its reader needs. */
export interface Problem {
  code: ErrorCode;
  details?: Record<string, unknown>;
}

/** Problems by field name; a nested field is written as `lines.0.qty`. */
export type FieldProblems = Record<string, Problem>;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.keys(ERRORS).includes(code);
}

export function describeProblem(
  {code, details}: Problem,
  language: Language,
): string {
  return ERRORS[code][language].replace(/{{(\w+)}}/g, (_, name: string) =>
    String(details?.[name] ?? ''),
  );
}

/** A refusal that a person can read. The server throws it and the app shows it. */
export class AppError extends Error implements Problem {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details?: Record<string, unknown>;
  readonly fields?: FieldProblems;

  constructor(
    code: ErrorCode,
    details?: Record<string, unknown>,
    fields?: FieldProblems,
  ) {
    super(describeProblem({code, details}, 'en'));
    const listed: ErrorList[string] = ERRORS[code];
    this.code = code;
    this.status = listed.status ?? 422;
    this.details = details;
    this.fields = fields;
  }
}

/** A refusal that the form shows beside one field. */
export function fieldError(
  name: string,
  code: ErrorCode,
  details?: Record<string, unknown>,
): AppError {
  return new AppError(code, details, {[name]: {code, details}});
}

/** The record that a lookup found; 404 if it found none. */
export function found<T>(
  record: T | null | undefined,
  code: ErrorCode = 'not_found',
): T {
  if (record === undefined || record === null) {
    throw new AppError(code);
  }
  return record;
}

const TRANSIENT_CODES: ErrorCode[] = [
  'connection_needed',
  'timed_out',
  'unexpected_reply',
  'server_fault',
  'service_unavailable',
  'too_many_requests',
  'storage_failed',
  'keystore_failed',
];

/** True when retrying the same request may succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof AppError && TRANSIENT_CODES.includes(error.code);
}
