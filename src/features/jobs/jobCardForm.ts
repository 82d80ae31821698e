import {
  calculateJobTotal,
  field,
  JobCardInput,
  JobLineInput,
  readNumber,
  type JobCard,
  type Part,
  type Rupees,
} from '@pumpsetu/domain';
import * as v from 'valibot';
import {FormPhoto} from '../../services/photos';

const catalogFields = {
  partCode: v.nullable(v.string()),
  listPrice: v.nullable(v.number()),
};

export const JobCardFormSchema = v.object({
  notes: JobCardInput.entries.notes,
  lines: v.array(
    v.object({
      ...JobLineInput.entries,
      ...catalogFields,
      chargeable: v.boolean(),
    }),
  ),
  labour: field.blankable(field.rupees),
  photos: v.array(FormPhoto),
});
export type JobCardValues = v.InferInput<typeof JobCardFormSchema>;
type LineValues = JobCardValues['lines'][number];

const UnparsedNumber = v.union([v.string(), v.number()]);

/** Checks only the shape of JobCardValues, since a draft may hold invalid input. */
export const JobCardDraft: v.GenericSchema<unknown, JobCardValues> = v.object({
  notes: v.string(),
  lines: v.array(
    v.object({
      ...catalogFields,
      partId: v.nullable(v.string()),
      description: v.string(),
      qty: UnparsedNumber,
      rate: UnparsedNumber,
      chargeable: v.boolean(),
    }),
  ),
  labour: UnparsedNumber,
  photos: v.array(FormPhoto),
});

export function toJobCardValues(jobCard: JobCard | null): JobCardValues {
  return {
    notes: jobCard?.notes ?? '',
    lines: jobCard?.lines ?? [],
    labour: jobCard?.labour ?? '',
    photos: jobCard?.photoUrls ?? [],
  };
}

/** Creates a line for `part`, or a free-text line if `part` is null. */
export function createLine(part: Part | null, chargeable: boolean): LineValues {
  return {
    partId: part?.id ?? null,
    partCode: part?.code ?? null,
    listPrice: part?.price ?? null,
    description: part?.name ?? '',
    qty: 1,
    rate: part?.price ?? '',
    chargeable,
  };
}

function parseOrZero(value: unknown): number {
  return Math.max(0, readNumber(String(value)) ?? 0);
}

/** Calculates the running total while the user types. Invalid numbers count as 0. */
export function calculateDraftTotal(
  lines: LineValues[],
  labour: JobCardValues['labour'] = 0,
): Rupees {
  const parsedLines = lines.map(({qty, rate, chargeable}) => ({
    qty: parseOrZero(qty),
    rate: parseOrZero(rate),
    chargeable,
  }));
  return calculateJobTotal(parsedLines, parseOrZero(labour));
}
