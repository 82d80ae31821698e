import {SETUP_STEPS, type SetupStep} from '@pumpsetu/domain';
import {eq, sql, type SQL, type Table} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import {onlyRow} from '../../db/queries';
import {amcPlans} from '../amc/amc.tables';
import {models, parts} from '../catalog/catalog.tables';
import {serials} from '../pumps/pumps.tables';
import {rewardRules} from '../rewards/rewards.tables';
import {readSettings} from '../settings/settings.service';
import {users} from '../users/users.tables';

function selectHasRows(table: Table, condition: SQL = sql`true`): SQL<boolean> {
  return sql`exists (select from ${table} where ${condition})`;
}

const selectCompletedSteps = prepared('completed_setup_steps', db =>
  db
    .select({
      dealers: selectHasRows(users, eq(users.role, sql`'dealer'`)),
      stations: selectHasRows(users, eq(users.role, sql`'ss'`)),
      models: selectHasRows(models),
      parts: selectHasRows(parts),
      serials: selectHasRows(serials),
      rewardRules: selectHasRows(rewardRules),
      amcPlans: selectHasRows(amcPlans),
    })
    .from(sql`(select 1) as single_row`),
);

export async function listPendingSetupSteps(db: Db): Promise<SetupStep[]> {
  const [{gstin, address}, completedSteps] = await Promise.all([
    readSettings(db),
    onlyRow(selectCompletedSteps(db).execute()),
  ]);
  const isComplete = {...completedSteps, company: Boolean(gstin && address)};
  return SETUP_STEPS.filter(step => !isComplete[step]);
}
