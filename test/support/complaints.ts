import {gstinCheckCharacter, type ComplaintStatus} from '@pumpsetu/domain';
import {ok} from './caller';
import type {TestUser, TestBackend} from './testBackend';

/** The two excluded statuses appear only in the timeline. */
type TargetStatus = Exclude<
  ComplaintStatus,
  'estimate_approved' | 'estimate_rejected'
>;

export interface RepairOptions {
  ho: TestUser;
  station: TestUser;
  /** Overrides fields of the default job card, whose total is 1,300. */
  jobCard?: object;
  /** The invoice's amount before tax. Defaults to the approved total. */
  amount?: number;
}

export function buildComplaintInput(serial: string, overrides: object = {}) {
  return {
    serial,
    category: 'no_water',
    description: 'The pump gives no water.',
    contact: '9000000001',
    ...overrides,
  };
}

export function buildJobCardInput(overrides: object = {}) {
  return {
    notes: 'Two impellers worn by sand.',
    lines: [{description: 'Impeller', qty: 2, rate: 500, chargeable: true}],
    labour: 300,
    ...overrides,
  };
}

/** Raises an open complaint as `raiser`, on a new unregistered pump unless `input.serial` is given. */
export async function createTestComplaint(
  backend: TestBackend,
  raiser: TestUser,
  input: {serial?: string; [field: string]: unknown} = {},
) {
  const serial = input.serial ?? (await backend.createPump()).serial;
  return ok(raiser.post('/complaints', buildComplaintInput(serial, input)));
}

async function takeNextStep(complaint: any, options: RepairOptions) {
  const {ho, station, amount} = options;
  const {id, jobCard, invoice} = complaint;
  switch (complaint.status as TargetStatus) {
    case 'open':
      return ho.post(`/complaints/${id}/assign`, {ssId: station.id});
    case 'assigned':
      return station.post(`/complaints/${id}/accept`);
    case 'accepted':
      return station.post('/job-cards', {
        complaintId: id,
        ...buildJobCardInput(options.jobCard),
      });
    case 'inspected':
      return station.post(`/job-cards/${jobCard.id}/submit`);
    case 'estimate_pending':
      return ho.post(`/job-cards/${jobCard.id}/approve`, {
        revision: jobCard.revision,
      });
    case 'in_repair': {
      const draft =
        invoice ??
        (await ok(station.post('/invoices', {jobCardId: jobCard.id, amount})));
      return station.post(`/invoices/${draft.id}/submit`);
    }
    case 'invoice_pending':
      return ho.post(`/invoices/${invoice.id}/approve`, {
        revision: invoice.revision,
      });
    default:
      throw new Error(`No step follows status "${complaint.status}"`);
  }
}

/** Advances a complaint to `status` through the API, and returns it as head office reads it. */
export async function advanceComplaint(
  complaintId: string,
  status: TargetStatus,
  options: RepairOptions,
) {
  const path = `/complaints/${complaintId}`;
  if (status === 'cancelled') {
    return ok(options.ho.post(`${path}/cancel`));
  }
  let complaint = await ok(options.ho.get(path));
  while (complaint.status !== status) {
    await ok(takeNextStep(complaint, options));
    complaint = await ok(options.ho.get(path));
  }
  return complaint;
}

/** Raises a complaint as `options.raiser` (default: head office) and advances it to `status`. */
export async function createComplaintAt(
  backend: TestBackend,
  status: TargetStatus,
  options: RepairOptions & {raiser?: TestUser; input?: Record<string, unknown>},
) {
  const {raiser = options.ho, input} = options;
  const {id} = await createTestComplaint(backend, raiser, input);
  return advanceComplaint(id, status, options);
}

/** Builds a GSTIN with a valid check character for the two-digit `stateCode`. */
export function buildGstin(stateCode: string) {
  const prefix = `${stateCode}AAAAA0000A1Z`;
  return prefix + gstinCheckCharacter(prefix);
}

export async function listTimelineStatuses(
  viewer: TestUser,
  complaintId: string,
): Promise<string[]> {
  const {timeline} = await ok(viewer.get(`/complaints/${complaintId}`));
  return timeline.map((event: any) => event.status);
}

/** Returns the `id` of every item on the page at `path`. */
export async function listIds(
  viewer: TestUser,
  path: string,
): Promise<string[]> {
  const {items} = await ok(viewer.get(path));
  return items.map((item: any) => item.id);
}
