import {
  fieldError,
  found,
  type Page,
  type PageRequest,
  type Scheme,
  type SchemeInput,
} from '@pumpsetu/domain';
import {desc, eq} from 'drizzle-orm';
import {matchesWords, onlyRow, readPage, refusing} from '../../db/queries';
import type {Context} from '../../http/context';
import {recordChange} from '../audit/recordChange';
import {rewardSchemes} from './rewards.tables';

const refuseBadScheme = refusing({
  reward_schemes_one_per_name: () => fieldError('name', 'scheme_name_taken'),
  reward_schemes_dates_in_order: () =>
    fieldError('endDate', 'scheme_ends_before_start'),
});

export function listSchemes(
  {db}: Context,
  query: PageRequest & {q: string},
): Promise<Page<Scheme>> {
  return readPage(
    db
      .select()
      .from(rewardSchemes)
      .where(matchesWords(query.q, [rewardSchemes.name]))
      .orderBy(desc(rewardSchemes.endDate), rewardSchemes.name),
    query,
  );
}

export async function readScheme({db}: Context, id: string): Promise<Scheme> {
  const [scheme] = await db
    .select()
    .from(rewardSchemes)
    .where(eq(rewardSchemes.id, id));
  return found(scheme);
}

export async function createScheme(
  context: Context,
  input: SchemeInput,
): Promise<Scheme> {
  const scheme = await onlyRow(
    context.db.insert(rewardSchemes).values(input).returning(),
  ).catch(refuseBadScheme);
  await recordChange(context, {
    subject: 'scheme',
    label: scheme.name,
    after: input,
  });
  return scheme;
}

export async function updateScheme(
  context: Context,
  id: string,
  changes: Partial<SchemeInput>,
): Promise<Scheme> {
  const before = await readScheme(context, id);
  const scheme = await onlyRow(
    context.db
      .update(rewardSchemes)
      .set({...changes, id})
      .where(eq(rewardSchemes.id, id))
      .returning(),
  ).catch(refuseBadScheme);
  await recordChange(context, {
    subject: 'scheme',
    label: scheme.name,
    before,
    after: changes,
  });
  return scheme;
}
