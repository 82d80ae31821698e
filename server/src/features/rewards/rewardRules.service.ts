import {
  AppError,
  found,
  type Page,
  type PageRequest,
  type RewardRule,
  type RewardRuleInput,
} from '@pumpsetu/domain';
import {desc, eq, sql} from 'drizzle-orm';
import {onlyRow, readPage, refusing} from '../../db/queries';
import type {Context} from '../../http/context';
import {recordChange} from '../audit/recordChange';
import {rewardRules} from './rewards.tables';

export const RULE_ORDER = [
  desc(rewardRules.active),
  rewardRules.role,
  rewardRules.event,
  sql`${rewardRules.modelCategory} nulls first`,
  rewardRules.id,
];

const refuseSecondRule = refusing({
  reward_rules_one_active: () => new AppError('reward_rule_exists'),
});

function labelOf({role, event, modelCategory}: RewardRule): string {
  return [role, event, modelCategory].filter(Boolean).join(' · ');
}

export function listRewardRules(
  {db}: Context,
  query: PageRequest,
): Promise<Page<RewardRule>> {
  return readPage(
    db
      .select()
      .from(rewardRules)
      .orderBy(...RULE_ORDER),
    query,
  );
}

export async function readRewardRule(
  {db}: Context,
  id: string,
): Promise<RewardRule> {
  const [rule] = await db
    .select()
    .from(rewardRules)
    .where(eq(rewardRules.id, id));
  return found(rule);
}

export async function createRewardRule(
  context: Context,
  input: RewardRuleInput,
): Promise<RewardRule> {
  const rule = await onlyRow(
    context.db.insert(rewardRules).values(input).returning(),
  ).catch(refuseSecondRule);
  await recordChange(context, {
    subject: 'reward_rule',
    label: labelOf(rule),
    after: input,
  });
  return rule;
}

export async function updateRewardRule(
  context: Context,
  id: string,
  changes: Partial<RewardRuleInput>,
): Promise<RewardRule> {
  const before = await readRewardRule(context, id);
  const rule = await onlyRow(
    context.db
      .update(rewardRules)
      .set({...changes, id})
      .where(eq(rewardRules.id, id))
      .returning(),
  ).catch(refuseSecondRule);
  await recordChange(context, {
    subject: 'reward_rule',
    label: labelOf(rule),
    before,
    after: changes,
  });
  return rule;
}
