import {
  LEAD_WINDOW_DAYS,
  readMobile,
  type AmcLead,
  type Page,
  type PageRequest,
} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {matchesWords, toPage} from '../../db/queries';
import type {Context} from '../../http/context';

const SEARCH_COLUMNS = [
  sql`serial`,
  sql`"customerName"`,
  sql`"customerMobile"`,
];

/**
 * Lists the user's customers whose cover ends within `LEAD_WINDOW_DAYS` of
 * `today`: running cover first, each group nearest end date first.
 *
 * `can_see_owner` is true for a pump that the user sold, registered or was
 * assigned to repair. Otherwise the lead is the customer on the user's own contract.
 */
export async function listAmcLeads(
  {db, user, today}: Context,
  query: PageRequest & {q: string},
): Promise<Page<AmcLead>> {
  const searchFilter =
    matchesWords(readMobile(query.q) ?? query.q, SEARCH_COLUMNS) ?? sql`true`;
  const {rows} = await db.execute<AmcLead>(sql`
    with relations (serial, can_see_owner) as (
      select serial, true from serials
        where dealer_id = ${user.id} and status = 'registered'
      union all
      select serial, true from warranties
        where registered_by = ${user.id} and voided_at is null
      union all
      select serial, true from complaints join serials using (serial)
        where ss_id = ${user.id} and owner_id = serials.customer_id
      union all
      select serial, false from amc_contracts where seller_id = ${user.id}
    ), own as (
      select serial, bool_or(can_see_owner) as can_see_owner
      from relations group by serial
    -- Materialized, so that names are read only for the pumps inside the window.
    ), ending as materialized (
      select own.serial, amc.customer_name, amc.customer_mobile,
        case when own.can_see_owner then warranty.customer_id end as owner_id,
        case when amc.end_date is null or amc.end_date < warranty.end_date
          then 'warranty' else 'amc' end as cover,
        greatest(amc.end_date, warranty.end_date) as end_date,
        case when amc.end_date >= ${today} then amc.end_date + 1 end as renewable_from
      from own
      left join warranties as warranty
        on warranty.serial = own.serial and warranty.voided_at is null
      left join lateral (
        select * from amc_contracts
        where serial = own.serial and cancelled_at is null
        order by end_date desc limit 1
      ) as amc on true
      where (own.can_see_owner or amc.seller_id = ${user.id})
        and abs(greatest(amc.end_date, warranty.end_date) - ${today}::date) <= ${LEAD_WINDOW_DAYS}
    ), leads as (
      select ending.serial, models.name as "modelName",
        coalesce(owner.name, customer_name) as "customerName",
        coalesce(owner.mobile, customer_mobile) as "customerMobile",
        cover, end_date as "endDate", renewable_from as "renewableFrom"
      from ending
      join serials on serials.serial = ending.serial and serials.replaced_by is null
      join models on models.id = serials.model_id
      left join users as owner on owner.id = ending.owner_id
    )
    select * from leads
    where ${searchFilter}
    order by "endDate" < ${today}, abs("endDate" - ${today}::date), serial
    limit ${query.size + 1} offset ${(query.page - 1) * query.size}`);
  return toPage(rows, query);
}
