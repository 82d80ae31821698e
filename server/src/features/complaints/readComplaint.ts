import type {Complaint, ComplaintEvent} from '@pumpsetu/domain';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {prepared} from '../../db/prepared';
import type {Context} from '../../http/context';
import {models} from '../catalog/catalog.tables';
import {findInvoiceOfComplaint} from '../invoices/invoices.queries';
import {findJobCardOfComplaint} from '../jobs/jobs.queries';
import {users} from '../users/users.tables';
import {
  canSeeAddress,
  canSeeRemarks,
  requireVisible,
  selectIsVisible,
} from './complaintAccess';
import {
  complaintRowColumns,
  selectIsOverdue,
  stations,
} from './complaintColumns';
import {complaintEvents, complaints} from './complaints.tables';

const selectEvents = prepared('complaint_events', db =>
  db
    .select({
      status: complaintEvents.status,
      step: complaintEvents.step,
      at: complaintEvents.at,
      remark: complaintEvents.remark,
      actorName: users.name,
      stationName: stations.name,
    })
    .from(complaintEvents)
    .innerJoin(users, eq(users.id, complaintEvents.actorId))
    .leftJoin(stations, eq(stations.id, complaintEvents.ssId))
    .where(eq(complaintEvents.complaintId, sql.placeholder('id')))
    .orderBy(complaintEvents.position),
);

async function listEvents(
  {db, user}: Context,
  id: string,
): Promise<ComplaintEvent[]> {
  const events = await selectEvents(db).execute({id});
  return canSeeRemarks(user)
    ? events
    : events.map(event => ({...event, remark: null}));
}

export async function readComplaint(
  context: Context,
  id: string,
): Promise<Complaint> {
  const {db, user, now} = context;
  const [row] = await db
    .select({
      ...getTableColumns(complaints),
      ...complaintRowColumns,
      overdue: selectIsOverdue(now),
      stationMobile: stations.mobile,
      isVisible: selectIsVisible(user),
    })
    .from(complaints)
    .innerJoin(models, eq(models.id, complaints.modelId))
    .leftJoin(stations, eq(stations.id, complaints.ssId))
    .where(eq(complaints.id, id));
  const complaint = requireVisible(row);
  const jobCard = await findJobCardOfComplaint(context, id);
  return {
    ...complaint,
    address: canSeeAddress(user, complaint) ? complaint.address : null,
    timeline: await listEvents(context, id),
    jobCard,
    invoice: jobCard && (await findInvoiceOfComplaint(context, id)),
  };
}
