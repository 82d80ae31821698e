import type {AuditSubject} from '@pumpsetu/domain';
import type {Context} from '../../http/context';
import {auditEntries} from './audit.tables';

export type AuditContext = Pick<Context, 'db' | 'now'> & {user: {id: string}};

interface Change {
  subject: AuditSubject;
  /** The record's name, as head office knows it. */
  label: string;
  /** Left out for a new record. */
  before?: Record<string, unknown>;
  after: Record<string, unknown>;
}

function asText(value: unknown): string | null {
  if (value === undefined || value === null) {
    return null;
  }
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Logs who changed which fields. Give it no secrets. */
export async function recordChange(
  {db, user, now}: AuditContext,
  {subject, label, before, after}: Change,
): Promise<void> {
  const changes = Object.entries(after)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => ({
      field,
      from: asText(before?.[field]),
      to: asText(value),
    }))
    .filter(({from, to}) => from !== to);
  if (changes.length > 0) {
    await db.insert(auditEntries).values({
      actorId: user.id,
      subject,
      label,
      created: !before,
      changes,
      at: now,
    });
  }
}
