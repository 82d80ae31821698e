import {
  AppError,
  calculateJobTotal,
  canEditJobCard,
  fieldError,
  formatRupees,
  getJobDefaults,
  MAX_RUPEES,
  type JobCard,
  type JobCardInput,
  type JobLine,
  type JobLineInput,
} from '@pumpsetu/domain';
import {eq, inArray, sql} from 'drizzle-orm';
import type {Db} from '../../db/database';
import {onlyRow} from '../../db/queries';
import type {Context} from '../../http/context';
import {parts} from '../catalog/catalog.tables';
import {lockComplaint} from '../complaints/complaintAccess';
import {recordStep} from '../complaints/recordStep';
import {attachPhotos} from '../media/attachPhotos';
import {readStoredJobCard, toJobCard} from './jobs.queries';
import {jobCards, jobLines} from './jobs.tables';

/** Copies each part's catalog code and list price onto its line. */
async function resolveLines(
  db: Db,
  lines: JobLineInput[],
  defaultChargeable: boolean,
): Promise<JobLine[]> {
  const partIds = lines.flatMap(line => line.partId ?? []);
  const catalogParts = await db
    .select()
    .from(parts)
    .where(inArray(parts.id, partIds));
  return lines.map((line, index) => {
    const part = catalogParts.find(({id}) => id === line.partId);
    if (line.partId && !part) {
      throw fieldError(`lines.${index}.partId`, 'job_part_unknown');
    }
    return {
      ...line,
      partId: part?.id ?? null,
      partCode: part?.code ?? null,
      listPrice: part?.price ?? null,
      chargeable: line.chargeable ?? defaultChargeable,
    };
  });
}

async function replaceLines(
  db: Db,
  jobCardId: string,
  lines: JobLine[],
): Promise<void> {
  await db.delete(jobLines).where(eq(jobLines.jobCardId, jobCardId));
  if (lines.length > 0) {
    await db
      .insert(jobLines)
      .values(lines.map((line, lineNo) => ({...line, jobCardId, lineNo})));
  }
}

/** Creates the complaint's job card, or replaces its contents and increments `revision`. */
export async function saveJobCard(
  context: Context,
  complaintId: string,
  input: JobCardInput,
): Promise<JobCard> {
  const {db, user, now} = context;
  const complaint = await lockComplaint(context, complaintId);
  if (!canEditJobCard(complaint)) {
    throw new AppError(
      complaint.status === 'assigned' ? 'accept_first' : 'job_card_frozen',
    );
  }
  const {notes, labour, photoUrls} = input;
  const {chargeable, payer} = getJobDefaults(complaint.inWarranty);
  const lines = await resolveLines(db, input.lines, chargeable);
  const total = calculateJobTotal(lines, labour);
  if (total > MAX_RUPEES) {
    const limit = formatRupees(MAX_RUPEES);
    throw new AppError('job_total_too_large', {limit});
  }

  const contents = {notes, labour, photoUrls, total, status: 'draft'} as const;
  const jobCard = await onlyRow(
    db
      .insert(jobCards)
      .values({...contents, complaintId, ssId: user.id, payer, createdAt: now})
      .onConflictDoUpdate({
        target: jobCards.complaintId,
        set: {...contents, revision: sql`${jobCards.revision} + 1`},
      })
      .returning(),
  );
  await replaceLines(db, jobCard.id, lines);
  const record = {kind: 'complaint', id: complaintId} as const;
  await attachPhotos(context, photoUrls, record, 'photoUrls');
  if (complaint.status === 'accepted') {
    const changes = {inspectedAt: now};
    await recordStep(context, complaint, 'inspect', {changes});
  }
  return toJobCard(context, jobCard);
}

export async function updateJobCard(
  context: Context,
  id: string,
  input: JobCardInput,
): Promise<JobCard> {
  const {complaintId} = await readStoredJobCard(context.db, id);
  return saveJobCard(context, complaintId, input);
}
