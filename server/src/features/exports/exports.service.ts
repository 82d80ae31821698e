import {
  MAX_EXPORT_ROWS,
  type ComplaintQuery,
  type FileReply,
  type InvoiceQuery,
  type LedgerQuery,
  type ListFilters,
  type PayoutQuery,
  type PumpQuery,
  type SaleQuery,
  type WarrantyQuery,
} from '@pumpsetu/domain';
import type {Context} from '../../http/context';
import {complaints} from '../complaints/complaints.tables';
import {
  buildComplaintFilter,
  selectComplaints,
} from '../complaints/listComplaints';
import {buildInvoiceFilter, selectInvoices} from '../invoices/invoices.queries';
import {invoices} from '../invoices/invoices.tables';
import {buildPayoutFilter, selectPayouts} from '../payouts/payouts.service';
import {payouts} from '../payouts/payouts.tables';
import {selectPumps} from '../pumps/pumps.queries';
import {selectPageSerials} from '../pumps/pumps.service';
import {serials} from '../pumps/pumps.tables';
import {
  buildLedgerFilter,
  selectRewardEntries,
} from '../rewards/ledger.service';
import {rewardEntries} from '../rewards/rewards.tables';
import {buildSaleFilter, selectSales} from '../sales/sales.queries';
import {sales} from '../sales/sales.tables';
import {
  buildWarrantyFilter,
  selectWarranties,
} from '../warranty/warranty.queries';
import {warranties} from '../warranty/warranty.tables';
import {LEDGER_COLUMNS, PAYOUT_COLUMNS} from './columns/partnerColumns';
import {
  SALE_COLUMNS,
  SERIAL_COLUMNS,
  WARRANTY_COLUMNS,
} from './columns/pumpColumns';
import {COMPLAINT_COLUMNS, INVOICE_COLUMNS} from './columns/serviceColumns';
import {exportList} from './exportList';

/** For filters that stop at the end of the requested page. */
const EXPORT_PAGE = {page: 1, size: MAX_EXPORT_ROWS};

export function exportSerials(
  context: Context,
  filters: ListFilters<PumpQuery>,
): Promise<FileReply> {
  return exportList(context, {
    name: 'serials',
    columns: SERIAL_COLUMNS,
    key: serials.serial,
    matches: selectPageSerials(context, {...filters, ...EXPORT_PAGE}),
    selectRows: where =>
      selectPumps(context.db).where(where).orderBy(serials.serial),
  });
}

export function exportSales(
  context: Context,
  filters: ListFilters<SaleQuery>,
): Promise<FileReply> {
  return exportList(context, {
    name: 'sales',
    columns: SALE_COLUMNS,
    key: sales.id,
    matches: selectSales(context.db, buildSaleFilter(context, filters)),
    selectRows: where => selectSales(context.db, where),
  });
}

export function exportWarranties(
  context: Context,
  filters: ListFilters<WarrantyQuery>,
): Promise<FileReply> {
  return exportList(context, {
    name: 'warranties',
    columns: WARRANTY_COLUMNS,
    key: warranties.id,
    matches: selectWarranties(
      context,
      buildWarrantyFilter(context, {...filters, ...EXPORT_PAGE}),
    ),
    selectRows: where => selectWarranties(context, where),
  });
}

export function exportComplaints(
  context: Context,
  filters: ListFilters<ComplaintQuery>,
): Promise<FileReply> {
  return exportList(context, {
    name: 'complaints',
    columns: COMPLAINT_COLUMNS,
    key: complaints.id,
    matches: selectComplaints(context, buildComplaintFilter(context, filters)),
    selectRows: where => selectComplaints(context, where),
  });
}

export function exportInvoices(
  context: Context,
  filters: ListFilters<InvoiceQuery>,
): Promise<FileReply> {
  return exportList(context, {
    name: 'invoices',
    columns: INVOICE_COLUMNS,
    key: invoices.id,
    matches: selectInvoices(context.db, buildInvoiceFilter(context, filters)),
    selectRows: where => selectInvoices(context.db, where),
  });
}

export function exportPayouts(
  context: Context,
  filters: ListFilters<PayoutQuery>,
): Promise<FileReply> {
  return exportList(context, {
    name: 'payouts',
    columns: PAYOUT_COLUMNS,
    key: payouts.id,
    matches: selectPayouts(context.db, buildPayoutFilter(context, filters)),
    selectRows: where => selectPayouts(context.db, where),
  });
}

export function exportLedger(
  context: Context,
  filters: ListFilters<LedgerQuery>,
): Promise<FileReply> {
  return exportList(context, {
    name: 'ledger',
    columns: LEDGER_COLUMNS,
    key: rewardEntries.position,
    matches: selectRewardEntries(
      context.db,
      buildLedgerFilter(context, filters),
    ),
    selectRows: where => selectRewardEntries(context.db, where),
  });
}
