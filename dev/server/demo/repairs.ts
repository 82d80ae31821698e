import {
  catalogEndpoints,
  complaintEndpoints,
  invoiceEndpoints,
  jobEndpoints,
  type ComplaintStatus,
  type JobLineInput,
} from '@pumpsetu/domain';
import {eq} from 'drizzle-orm';
import {complaints} from '../../../server/src/features/complaints/complaints.tables';
import type {DemoContext} from './demoContext';
import {DEMO_FAULTS, type DemoFault} from './faults';
import {uploadDemoPhoto} from './photo';
import {getCyclicItem} from './random';
import type {DemoSale} from './sales';

export interface DemoRepair {
  sale: DemoSale;
  raisedDaysAgo: number;
  /** The repair stops once it records this status. */
  finalStatus: ComplaintStatus;
}

async function buildJobLines(
  {getRandomInt}: DemoContext,
  {modelId, territory}: DemoSale,
  fault: DemoFault,
): Promise<JobLineInput[]> {
  const lines: JobLineInput[] = [];
  for (const q of fault.partQueries) {
    const {items} = await territory.station.callApi(catalogEndpoints.parts, {
      query: {q, firstForModelId: modelId, active: true, size: 1},
    });
    const markup = getRandomInt(8) === 0 ? 150 : 0;
    lines.push(
      ...items.map(({id, name, price}) => ({
        partId: id,
        description: name,
        qty: 1 + getRandomInt(2),
        rate: price + markup,
      })),
    );
  }
  return lines;
}

/** Performs one step of a repair per iteration and yields the status that it recorded. */
async function* performRepairSteps(
  context: DemoContext,
  {sale, finalStatus}: DemoRepair,
): AsyncGenerator<ComplaintStatus, void> {
  const {db, ho, customer, getRandomInt} = context;
  const {dealer, station} = sale.territory;
  const author = sale.customerMobile === customer.mobile ? customer : dealer;
  const fault = getCyclicItem(
    DEMO_FAULTS,
    sale.isFaulty ? 0 : getRandomInt(DEMO_FAULTS.length),
  );
  const hasPhoto = finalStatus !== 'closed' && fault.category === 'no_water';

  const {id} = await author.callApi(complaintEndpoints.create, {
    body: {
      serial: sale.serial,
      category: fault.category,
      description: fault.description,
      contact: sale.customerMobile,
      address: sale.location,
    },
  });
  yield 'open';
  if (finalStatus === 'cancelled') {
    await author.callApi(complaintEndpoints.cancel, {params: {id}});
    return;
  }
  await ho.callApi(complaintEndpoints.assign, {
    params: {id},
    body: {ssId: station.id},
  });
  yield 'assigned';
  await station.callApi(complaintEndpoints.accept, {params: {id}});
  yield 'accepted';

  const {id: jobCardId} = await station.callApi(jobEndpoints.create, {
    body: {
      complaintId: id,
      notes: fault.inspectionNotes,
      lines: await buildJobLines(context, sale, fault),
      labour: 300 + 50 * getRandomInt(14),
      photoUrls: hasPhoto ? [await uploadDemoPhoto(station)] : [],
    },
  });
  yield 'inspected';
  const estimate = await station.callApi(jobEndpoints.submit, {
    params: {id: jobCardId},
  });
  yield 'estimate_pending';
  if (finalStatus === 'estimate_rejected') {
    await ho.callApi(jobEndpoints.reject, {
      params: {id: jobCardId},
      body: {
        revision: estimate.revision,
        remark: 'Labour is above the rate card.',
      },
    });
    return;
  }
  await ho.callApi(jobEndpoints.approve, {
    params: {id: jobCardId},
    body: {revision: estimate.revision},
  });
  yield 'in_repair';

  const draft = await station.callApi(invoiceEndpoints.create, {
    body: {jobCardId},
  });
  const invoice = await station.callApi(invoiceEndpoints.submit, {
    params: {id: draft.id},
  });
  yield 'invoice_pending';
  await ho.callApi(invoiceEndpoints.approve, {
    params: {id: invoice.id},
    body: {revision: invoice.revision},
  });
  if (author !== customer) {
    // Written directly, because these owners have no login to call the API with.
    await db
      .update(complaints)
      .set({rating: 3 + getRandomInt(3)})
      .where(eq(complaints.id, id));
  }
}

export function scheduleRepair(context: DemoContext, repair: DemoRepair): void {
  const steps = performRepairSteps(context, repair);
  // At most an eighth of the age, so that all eight steps lie in the past.
  const stepIntervalDays = Math.min(
    0.2 + context.getRandomInt(100) / 100,
    repair.raisedDaysAgo / 8,
  );

  function scheduleStep(daysAgo: number): void {
    context.scheduleTask(daysAgo, async () => {
      const {done, value: status} = await steps.next();
      if (!done && status !== repair.finalStatus) {
        scheduleStep(daysAgo - stepIntervalDays);
      }
    });
  }

  scheduleStep(repair.raisedDaysAgo);
}
