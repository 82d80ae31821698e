import {
  COMPLAINT_NUMBER_PREFIX,
  parseComplaintNumber,
  readMobile,
  toLatinDigits,
  type Instant,
} from '@pumpsetu/domain';
import {eq, isNotNull, or, sql, type Placeholder, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {matchesWords} from '../../db/queries';
import {models} from '../catalog/catalog.tables';
import {users} from '../users/users.tables';
import {complaints} from './complaints.tables';

export const stations = alias(users, 'stations');

/** The predicate of the partial indexes, which exclude closed and cancelled complaints. */
export const isUnfinished = isNotNull(complaints.dueAt);

export const complaintNumber = sql<string>`${COMPLAINT_NUMBER_PREFIX}::text || ${complaints.number}`;

/** The columns of a ComplaintRow except `overdue`. They need joins to `models` and `stations`. */
export const complaintRowColumns = {
  id: complaints.id,
  number: complaintNumber,
  serial: complaints.serial,
  modelName: models.name,
  raisedBy: complaints.raisedBy,
  customerName: complaints.customerName,
  category: complaints.category,
  description: complaints.description,
  photoUrls: complaints.photoUrls,
  contact: complaints.contact,
  status: complaints.status,
  needsRevision: complaints.needsRevision,
  ssId: complaints.ssId,
  stationName: stations.name,
  inWarranty: complaints.inWarranty,
  rating: complaints.rating,
  createdAt: complaints.createdAt,
  updatedAt: complaints.updatedAt,
};

export function selectIsOverdue(now: Instant | Placeholder): SQL<boolean> {
  return sql`(${complaints.dueAt} < ${now}) is true`;
}

/** Builds the condition that matches `search` to a complaint number, serial, mobile or name. */
export function buildComplaintSearch(search: string): SQL | undefined {
  const number = parseComplaintNumber(search);
  return or(
    number === null ? undefined : eq(complaints.number, number),
    matchesWords(readMobile(search) ?? toLatinDigits(search), [
      complaints.serial,
      complaints.contact,
      complaints.customerName,
    ]),
  );
}
