import {sql} from 'drizzle-orm';
import {buildApp} from '../../../server/src/app';
import type {ServerConfig} from '../../../server/src/config';
import type {Db} from '../../../server/src/db/database';
import {notices} from '../../../server/src/features/inbox/inbox.tables';
import {users} from '../../../server/src/features/users/users.tables';
import {addDemoAmc} from './amc';
import {addDemoCatalog} from './catalog';
import type {DemoContext} from './demoContext';
import {scheduleFlaggedSales} from './flags';
import {scheduleNews} from './news';
import {schedulePayments} from './payments';
import {createRandomInt} from './random';
import {planDemoRepairs} from './repairPlan';
import {scheduleRepair} from './repairs';
import {addDemoRewards} from './rewards';
import {buildDemoSales, scheduleSale} from './sales';
import {createScheduler} from './scheduler';
import {scheduleSpareOrders} from './spareOrders';
import {addDemoStock} from './stock';
import {addDemoUsers} from './users';

const HISTORY_DAYS = 420;

/** Replays a year of business through the API, inside the transaction of `db`. */
export async function addDemoData(
  db: Db,
  config: ServerConfig,
  now: Date,
): Promise<void> {
  await addDemoCatalog(db);
  const scheduler = createScheduler(now, HISTORY_DAYS);
  const app = await buildApp({
    database: {db, transaction: work => work(db), close: async () => {}},
    config: {...config, RATE_LIMIT_PER_MINUTE: 0, ACCESS_TOKEN_SECONDS: 3600},
    clock: scheduler.getTime,
  });
  const context: DemoContext = {
    db,
    getRandomInt: createRandomInt(20_270_301),
    ...scheduler,
    ...(await addDemoUsers(app)),
  };

  const sales = buildDemoSales(context, await addDemoStock(context));
  sales.forEach(sale => scheduleSale(context, sale));
  planDemoRepairs(context, sales).forEach(repair =>
    scheduleRepair(context, repair),
  );
  await addDemoRewards(context);
  await addDemoAmc(context, sales);
  scheduleFlaggedSales(context);
  scheduleSpareOrders(context);
  schedulePayments(context);
  scheduleNews(context);
  await scheduler.runTasks();
  await app.close();

  await db.update(users).set({passwordIssued: false});
  await db
    .update(notices)
    .set({readAt: sql`created_at`})
    .where(sql`created_at < ${scheduler.getDay(2)}`);
  await db.execute(sql`analyze`);
}
