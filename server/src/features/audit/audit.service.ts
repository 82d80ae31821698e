import type {AuditEntry, AuditQuery, Page} from '@pumpsetu/domain';
import {and, desc, eq, getTableColumns} from 'drizzle-orm';
import {eqIfGiven, matchesWords, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {users} from '../users/users.tables';
import {auditEntries} from './audit.tables';

const {position, ...ENTRY} = getTableColumns(auditEntries);

export function listChanges(
  {db}: Context,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  return readPage(
    db
      .select({...ENTRY, id: position, actorName: users.name})
      .from(auditEntries)
      .innerJoin(users, eq(users.id, auditEntries.actorId))
      .where(
        and(
          eqIfGiven(auditEntries.subject, query.subject),
          matchesWords(query.q, [auditEntries.label]),
        ),
      )
      .orderBy(desc(position)),
    query,
  );
}
