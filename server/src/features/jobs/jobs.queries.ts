import {AppError, found, type JobCard} from '@pumpsetu/domain';
import {eq, sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {prepared} from '../../db/prepared';
import type {Context} from '../../http/context';
import {canSeeComplaint, canSeeRemarks} from '../complaints/complaintAccess';
import {jobCards, jobLines, type StoredJobCard} from './jobs.tables';

const selectByComplaint = prepared('job_card_by_complaint', db =>
  db
    .select()
    .from(jobCards)
    .where(eq(jobCards.complaintId, sql.placeholder('complaintId'))),
);

const selectLines = prepared('job_card_lines', db =>
  db
    .select()
    .from(jobLines)
    .where(eq(jobLines.jobCardId, sql.placeholder('id')))
    .orderBy(jobLines.lineNo),
);

/** Reads the row without checking access. Throws 404 for an unknown `id`. */
export async function readStoredJobCard(
  db: Db,
  id: string,
): Promise<StoredJobCard> {
  const [jobCard] = await db.select().from(jobCards).where(eq(jobCards.id, id));
  return found(jobCard);
}

/** Adds the lines to a stored row, and hides `hoRemark` from customers and dealers. */
export async function toJobCard(
  {db, user}: Context,
  jobCard: StoredJobCard,
): Promise<JobCard> {
  return {
    ...jobCard,
    hoRemark: canSeeRemarks(user) ? jobCard.hoRemark : null,
    lines: await selectLines(db).execute({id: jobCard.id}),
  };
}

/** The caller must have checked that the user may see the complaint. */
export async function findJobCardOfComplaint(
  context: Context,
  complaintId: string,
): Promise<JobCard | null> {
  const [jobCard] = await selectByComplaint(context.db).execute({complaintId});
  return jobCard ? toJobCard(context, jobCard) : null;
}

export async function readJobCard(
  context: Context,
  id: string,
): Promise<JobCard> {
  const jobCard = await readStoredJobCard(context.db, id);
  if (!(await canSeeComplaint(context, jobCard.complaintId))) {
    throw new AppError('not_allowed');
  }
  return toJobCard(context, jobCard);
}
