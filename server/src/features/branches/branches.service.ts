import {
  fieldError,
  found,
  type Branch,
  type BranchInput,
  type Page,
  type PageRequest,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import {matchesWords, onlyRow, readPage, refusing} from '../../db/queries';
import type {Context} from '../../http/context';
import {recordChange} from '../audit/recordChange';
import {branches} from './branches.tables';

const refuseTakenName = refusing({
  branches_one_per_name: () => fieldError('name', 'branch_name_taken'),
});

export function listBranches(
  {db}: Context,
  query: PageRequest & {q: string},
): Promise<Page<Branch>> {
  return readPage(
    db
      .select()
      .from(branches)
      .where(matchesWords(query.q, [branches.name, branches.address]))
      .orderBy(branches.name),
    query,
  );
}

export async function readBranch({db}: Context, id: string): Promise<Branch> {
  const [branch] = await db.select().from(branches).where(eq(branches.id, id));
  return found(branch);
}

export async function createBranch(
  context: Context,
  input: BranchInput,
): Promise<Branch> {
  const branch = await onlyRow(
    context.db.insert(branches).values(input).returning(),
  ).catch(refuseTakenName);
  await recordChange(context, {
    subject: 'branch',
    label: branch.name,
    after: input,
  });
  return branch;
}

export async function updateBranch(
  context: Context,
  id: string,
  changes: Partial<BranchInput>,
): Promise<Branch> {
  const before = await readBranch(context, id);
  const branch = await onlyRow(
    context.db
      .update(branches)
      .set({...changes, id})
      .where(eq(branches.id, id))
      .returning(),
  ).catch(refuseTakenName);
  await recordChange(context, {
    subject: 'branch',
    label: branch.name,
    before,
    after: changes,
  });
  return branch;
}
