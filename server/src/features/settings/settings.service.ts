import {DEFAULT_SETTINGS, type CompanySettings} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import type {Context} from '../../http/context';
import {recordChange} from '../audit/recordChange';
import {settings} from './settings.tables';

const storedSettings = prepared('stored_settings', db =>
  db.select().from(settings),
);

export async function readSettings(db: Db): Promise<CompanySettings> {
  const [stored] = await storedSettings(db).execute();
  return {...DEFAULT_SETTINGS, ...stored?.company};
}

export async function updateSettings(
  context: Context,
  changes: Partial<CompanySettings>,
): Promise<CompanySettings> {
  const before = await readSettings(context.db);
  await context.db
    .insert(settings)
    .values({company: changes})
    .onConflictDoUpdate({
      target: settings.only,
      set: {company: sql`${settings.company} || excluded.company`},
    });
  const after = await readSettings(context.db);
  await recordChange(context, {
    subject: 'settings',
    label: after.companyName,
    before,
    after: changes,
  });
  return after;
}

export async function holdsTestLogins(db: Db): Promise<boolean> {
  const [stored] = await storedSettings(db).execute();
  return stored?.holdsTestLogins ?? false;
}
