import {
  maySeeDetails,
  stockKeeperOf,
  type Pump,
  type PumpHistoryEntry,
} from '@pumpsetu/domain';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Db} from '../../db/database';
import type {Actor, Context} from '../../http/context';
import {amcContracts} from '../amc/amc.tables';
import {sales} from '../sales/sales.tables';
import {users} from '../users/users.tables';
import {warranties} from '../warranty/warranty.tables';
import {pumpEvents} from './pumps.tables';

type EventRow = typeof pumpEvents.$inferSelect & {
  actorName: string;
  planName: string | null;
  /** The customer and author of the event's sale, warranty or contract. Null for a stock event. */
  mobile: string | null;
  enteredBy: string | null;
};

const owners = alias(users, 'owners');

function listEventRows(db: Db, serial: string): Promise<EventRow[]> {
  return db
    .select({
      ...getTableColumns(pumpEvents),
      actorName: users.name,
      planName: amcContracts.planName,
      mobile: sql<
        string | null
      >`coalesce(${sales.customerMobile}, ${owners.mobile}, ${amcContracts.customerMobile})`,
      enteredBy: sql<
        string | null
      >`coalesce(${sales.sellerId}, ${warranties.registeredBy}, ${amcContracts.sellerId})`,
    })
    .from(pumpEvents)
    .innerJoin(users, eq(users.id, pumpEvents.actorId))
    .leftJoin(sales, eq(sales.id, pumpEvents.recordId))
    .leftJoin(warranties, eq(warranties.id, pumpEvents.recordId))
    .leftJoin(owners, eq(owners.id, warranties.customerId))
    .leftJoin(amcContracts, eq(amcContracts.id, pumpEvents.recordId))
    .where(eq(pumpEvents.serial, serial))
    .orderBy(pumpEvents.position);
}

/** Only head office and dealers read the values that can identify a previous buyer or owner. */
function toHistoryEntry(row: EventRow, {role}: Actor): PumpHistoryEntry {
  const canSeeOthers = role === 'ho' || role === 'dealer';
  const changes = (row.changes ?? []).filter(
    ({field}) =>
      canSeeOthers || (field !== 'customerName' && field !== 'customerMobile'),
  );
  const isReasonPrivate =
    row.kind === 'warranty_transferred' || row.mobile === null;
  return {
    id: String(row.position),
    kind: row.kind,
    at: row.at,
    actorName: row.actorName,
    subject: row.details?.dealer ?? row.details?.serial ?? row.planName,
    reason: isReasonPrivate && !canSeeOthers ? null : row.reason,
    changes,
    complaint: null,
  };
}

/** Lists the events that the user may read. `pump` must be redacted for the same user. */
export async function listEventEntries(
  {db, user}: Context,
  pump: Pump,
  assignedMobiles: string[],
): Promise<PumpHistoryEntry[]> {
  const rows = await listEventRows(db, pump.serial);
  const currentMobiles = [pump.sale?.customerMobile, pump.holder?.mobile];

  function isVisible({mobile, enteredBy, recordId}: EventRow): boolean {
    if (mobile === null || enteredBy === null) {
      const visibleDealerIds = [pump.dealerId, stockKeeperOf(user)];
      return (
        user.role === 'ho' ||
        (recordId !== null && visibleDealerIds.includes(recordId))
      );
    }
    return maySeeDetails(user, {
      mobile,
      enteredBy,
      // The current dealer is not necessarily the one who sold to an earlier buyer.
      sellingDealerId: currentMobiles.includes(mobile) ? pump.dealerId : null,
      viewerAssigned: assignedMobiles.includes(mobile),
    });
  }

  return rows.filter(isVisible).map(row => toHistoryEntry(row, user));
}
