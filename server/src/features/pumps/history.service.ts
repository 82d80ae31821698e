import {
  formatComplaintNumber,
  type Page,
  type PageRequest,
  type PumpHistoryEntry,
} from '@pumpsetu/domain';
import {and, eq, inArray} from 'drizzle-orm';
import {toPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {buildComplaintVisibility} from '../complaints/complaintAccess';
import {complaintEvents, complaints} from '../complaints/complaints.tables';
import {users} from '../users/users.tables';
import {listEventEntries} from './eventHistory';
import {listAssignedMobiles} from './listAssignedMobiles';
import {getPumpRow} from './pumps.queries';
import {redactPump} from './redactPump';

async function listComplaintEntries(
  {db, user}: Context,
  serial: string,
): Promise<PumpHistoryEntry[]> {
  const rows = await db
    .select({
      id: complaints.id,
      number: complaints.number,
      category: complaints.category,
      status: complaints.status,
      createdAt: complaints.createdAt,
      stationName: users.name,
    })
    .from(complaints)
    .leftJoin(users, eq(users.id, complaints.ssId))
    .where(and(eq(complaints.serial, serial), buildComplaintVisibility(user)))
    .orderBy(complaints.number);
  const events = await db
    .select({
      complaintId: complaintEvents.complaintId,
      status: complaintEvents.status,
      at: complaintEvents.at,
    })
    .from(complaintEvents)
    .where(
      inArray(
        complaintEvents.complaintId,
        rows.map(row => row.id),
      ),
    )
    .orderBy(complaintEvents.position);

  return rows.map(row => ({
    id: row.id,
    kind: 'complaint',
    at: row.createdAt,
    actorName: null,
    subject: row.stationName,
    reason: null,
    changes: [],
    complaint: {
      ...row,
      number: formatComplaintNumber(row.number),
      timeline: events.filter(event => event.complaintId === row.id),
    },
  }));
}

/** Pages in memory, because the history of one pump is small. */
export async function listPumpHistory(
  context: Context,
  serial: string,
  request: PageRequest,
): Promise<Page<PumpHistoryEntry>> {
  const row = await getPumpRow(context.db, serial);
  const assignedMobiles = await listAssignedMobiles(context, serial);
  const pump = redactPump(context, row, assignedMobiles);
  const entries = [
    ...(await listEventEntries(context, pump, assignedMobiles)),
    ...(await listComplaintEntries(context, serial)),
  ].sort((first, second) => first.at.localeCompare(second.at));
  return toPage(entries.slice((request.page - 1) * request.size), request);
}
