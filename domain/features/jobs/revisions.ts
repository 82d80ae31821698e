import {AppError} from '../../errors/AppError';

/** A job card or an invoice. Every edit increments `revision`. */
interface RevisedRecord {
  status: string;
  revision: number;
}

/** Resubmitting a rejected record increments `revision` even without an edit. */
export function getSubmittedRevision(record: RevisedRecord): number {
  return record.status === 'rejected' ? record.revision + 1 : record.revision;
}

export function assertCurrentRevision(
  record: RevisedRecord,
  expectedRevision: number,
): void {
  if (record.revision !== expectedRevision) {
    throw new AppError('stale_revision');
  }
}
