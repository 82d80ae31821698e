import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

/** A transaction failed to acquire its connection, or lost it. */
export class DatabaseConnectionError extends Error {}

// SQLSTATE classes: connection exception, insufficient resources, server shutdown.
const UNAVAILABLE_SQLSTATES = /^(08|53|57P)/;

/** True for a connectivity failure, false for an error in the query itself. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof DatabaseConnectionError;
  }
  const {cause} = error;
  if (cause instanceof pg.DatabaseError) {
    return (
      cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATES.test(cause.code ?? '')
    );
  }
  // pg reports socket failures as plain Errors and unserializable parameters as TypeErrors.
  return !(cause instanceof TypeError);
}
