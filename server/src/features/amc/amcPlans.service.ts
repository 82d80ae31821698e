import {
  can,
  found,
  type AmcPlan,
  type AmcPlanInput,
  type Page,
  type PageRequest,
} from '@pumpsetu/domain';
import {desc, eq} from 'drizzle-orm';
import {onlyRow, readPage} from '../../db/queries';
import type {Context} from '../../http/context';
import {recordChange} from '../audit/recordChange';
import {amcPlans} from './amc.tables';

export function listAmcPlans(
  {db, user}: Context,
  query: PageRequest,
): Promise<Page<AmcPlan>> {
  const {active, months, price, id} = amcPlans;
  return readPage(
    db
      .select()
      .from(amcPlans)
      .where(can(user.role, 'administer') ? undefined : eq(active, true))
      .orderBy(desc(active), months, price, id),
    query,
  );
}

export async function readAmcPlan({db}: Context, id: string): Promise<AmcPlan> {
  const [plan] = await db.select().from(amcPlans).where(eq(amcPlans.id, id));
  return found(plan);
}

export async function createAmcPlan(
  context: Context,
  input: AmcPlanInput,
): Promise<AmcPlan> {
  const plan = await onlyRow(
    context.db.insert(amcPlans).values(input).returning(),
  );
  await recordChange(context, {
    subject: 'amc_plan',
    label: plan.name,
    after: input,
  });
  return plan;
}

export async function updateAmcPlan(
  context: Context,
  id: string,
  changes: Partial<AmcPlanInput>,
): Promise<AmcPlan> {
  const before = await readAmcPlan(context, id);
  const plan = await onlyRow(
    context.db
      .update(amcPlans)
      .set({...changes, id})
      .where(eq(amcPlans.id, id))
      .returning(),
  );
  await recordChange(context, {
    subject: 'amc_plan',
    label: plan.name,
    before,
    after: changes,
  });
  return plan;
}
