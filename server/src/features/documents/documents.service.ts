import {
  AppError,
  fieldError,
  formatRupees,
  maySeeDetails,
  type FileReply,
  type Language,
} from '@pumpsetu/domain';
import {eq, inArray} from 'drizzle-orm';
import type {Db} from '../../db/database';
import type {Context} from '../../http/context';
import {renderPdf} from '../../workers/renderPdf';
import {getAmcContract} from '../amc/amc.queries';
import {models} from '../catalog/catalog.tables';
import {readInvoice} from '../invoices/invoices.queries';
import {listAssignedMobiles} from '../pumps/listAssignedMobiles';
import {getPumpRow} from '../pumps/pumps.queries';
import {serials} from '../pumps/pumps.tables';
import {getSellingDealerId} from '../pumps/redactPump';
import {readSettings} from '../settings/settings.service';
import {getWarranty} from '../warranty/warranty.queries';
import {canSeeWarrantyDetails} from '../warranty/warrantyAccess';
import type {Certificate} from './templates/certificate';
import type {PumpLabel} from './templates/labels';

const MAX_SERIALS_IN_MESSAGE = 20;

function toPdfReply(baseName: string, bytes: Uint8Array): FileReply {
  return {name: `${baseName}.pdf`, type: 'application/pdf', bytes};
}

export async function renderInvoice(
  context: Context,
  id: string,
): Promise<FileReply> {
  const invoice = await readInvoice(context, id);
  const {number, issuedAt} = invoice;
  if (number === null || issuedAt === null) {
    throw new AppError('invoice_not_approved');
  }
  const bytes = await renderPdf('invoice', {...invoice, number, issuedAt});
  return toPdfReply(`invoice-${number}`, bytes);
}

async function renderCertificate(
  {db, today}: Context,
  contents: Omit<Certificate, 'company' | 'today'>,
): Promise<FileReply> {
  const company = await readSettings(db);
  const bytes = await renderPdf('certificate', {...contents, company, today});
  return toPdfReply(`${contents.kind}-${contents.cover.serial}`, bytes);
}

export async function renderWarrantyCertificate(
  context: Context,
  id: string,
  language: Language = context.user.language,
): Promise<FileReply> {
  const warranty = await getWarranty(context, id);
  if (!(await canSeeWarrantyDetails(context, id))) {
    throw new AppError('not_allowed');
  }
  if (warranty.status === 'void') {
    throw new AppError('cover_cancelled');
  }
  const pump = await getPumpRow(context.db, warranty.serial);
  return renderCertificate(context, {
    kind: 'warranty',
    language,
    cover: warranty,
    model: pump.model,
    extraFacts: [
      {label: 'location', value: warranty.location},
      {label: 'soldBy', value: pump.dealerName},
      {label: 'replacementFor', value: pump.replacementFor},
    ],
  });
}

export async function renderAmcCertificate(
  context: Context,
  id: string,
  language: Language = context.user.language,
): Promise<FileReply> {
  const contract = await getAmcContract(context, id);
  const pump = await getPumpRow(context.db, contract.serial);
  const assignedMobiles = await listAssignedMobiles(context, contract.serial);
  const isAllowed = maySeeDetails(context.user, {
    mobile: contract.customerMobile,
    enteredBy: contract.sellerId,
    sellingDealerId: getSellingDealerId(pump, contract.customerMobile),
    viewerAssigned: assignedMobiles.includes(contract.customerMobile),
  });
  if (!isAllowed) {
    throw new AppError('not_allowed');
  }
  if (contract.status === 'cancelled') {
    throw new AppError('cover_cancelled');
  }
  return renderCertificate(context, {
    kind: 'amc',
    language,
    cover: contract,
    model: pump.model,
    extraFacts: [
      {label: 'plan', value: contract.planName},
      {label: 'price', value: formatRupees(contract.price)},
      {label: 'soldBy', value: contract.sellerName},
    ],
  });
}

/** Returns one label per entry of `serialNumbers`, or throws `serials_not_recognised`. */
async function listLabels(
  db: Db,
  serialNumbers: string[],
): Promise<PumpLabel[]> {
  const rows = await db
    .select({
      serial: serials.serial,
      modelName: models.name,
      hp: models.hp,
      stage: models.stage,
      phase: models.phase,
    })
    .from(serials)
    .innerJoin(models, eq(models.id, serials.modelId))
    .where(inArray(serials.serial, serialNumbers));
  const labelsBySerial = new Map(rows.map(row => [row.serial, row]));
  const unknownSerials = [...new Set(serialNumbers)].filter(
    serial => !labelsBySerial.has(serial),
  );
  const count = unknownSerials.length;
  if (count > 0) {
    const preview = unknownSerials.slice(0, MAX_SERIALS_IN_MESSAGE).join(', ');
    throw fieldError('serials', 'serials_not_recognised', {
      serials: unknownSerials,
      count,
      preview: count > MAX_SERIALS_IN_MESSAGE ? `${preview}…` : preview,
    });
  }
  return serialNumbers.flatMap(serial => labelsBySerial.get(serial) ?? []);
}

export async function renderLabels(
  {db, today}: Context,
  serialNumbers: string[],
): Promise<FileReply> {
  const labels = await listLabels(db, serialNumbers);
  return toPdfReply(`qr-labels-${today}`, await renderPdf('labels', labels));
}
