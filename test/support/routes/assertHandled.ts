import {ERRORS} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import * as v from 'valibot';

const CLIENT_ERROR_STATUSES = [400, 401, 403, 404, 409, 413, 422, 429];

const Problem = v.strictObject({
  code: v.picklist(Object.keys(ERRORS)),
  message: v.pipe(v.string(), v.nonEmpty()),
  details: v.optional(v.record(v.string(), v.unknown())),
});

const ErrorBody = v.strictObject({
  ...Problem.entries,
  fields: v.optional(v.record(v.string(), Problem)),
});

interface ParsedResponse {
  status: number;
  body: unknown;
}

export function assertCodedError({status, body}: ParsedResponse) {
  assert.ok(
    CLIENT_ERROR_STATUSES.includes(status) && v.is(ErrorBody, body),
    `Expected a coded 4xx error, got ${status} ${JSON.stringify(body)}`,
  );
}

/** Asserts that `response` is a success or a coded 4xx error. */
export function assertHandled(response: ParsedResponse) {
  if (response.status !== 200) {
    assertCodedError(response);
  }
}
