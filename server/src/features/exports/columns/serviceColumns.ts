import {
  COMPLAINT_STATUS_LABELS,
  dayInIndia,
  EXPORT_LABELS,
  FAULT_CATEGORY_LABELS,
  getDisplayStatus,
  INVOICE_STATUS_LABELS,
  ROLE_LABELS,
  type Invoice,
  type Language,
} from '@pumpsetu/domain';
import type {SelectedComplaint} from '../../complaints/listComplaints';
import type {ExportColumn} from '../exportList';

function formatBoolean(value: boolean, language: Language): string {
  return EXPORT_LABELS[value ? 'yes' : 'no'][language];
}

export const COMPLAINT_COLUMNS: ExportColumn<SelectedComplaint>[] = [
  {title: 'complaint', getValue: row => row.number},
  {title: 'date', type: 'instant', getValue: row => row.createdAt},
  {
    title: 'status',
    getValue: (row, language) =>
      COMPLAINT_STATUS_LABELS[getDisplayStatus(row)][language],
  },
  {
    title: 'overdue',
    getValue: (row, language) => formatBoolean(row.overdue, language),
  },
  {
    title: 'fault',
    getValue: (row, language) => FAULT_CATEGORY_LABELS[row.category][language],
  },
  {title: 'description', getValue: row => row.description},
  {title: 'serial', getValue: row => row.serial},
  {title: 'model', getValue: row => row.modelName},
  {title: 'mfgDate', type: 'day', getValue: row => row.mfgDate},
  {
    title: 'covered',
    getValue: (row, language) => formatBoolean(row.inWarranty, language),
  },
  {title: 'customerName', getValue: row => row.customerName},
  {title: 'customerMobile', getValue: row => row.contact},
  {title: 'station', getValue: row => row.stationName},
  {title: 'closedAt', type: 'instant', getValue: row => row.closedAt},
  {title: 'rating', type: 'number', getValue: row => row.rating},
];

function formatTaxCodes({lines}: Invoice): string {
  const codes = lines.filter(line => line.amount > 0).map(line => line.taxCode);
  return [...new Set(codes)].join(', ');
}

export const INVOICE_COLUMNS: ExportColumn<Invoice>[] = [
  {title: 'invoiceNumber', getValue: row => row.number},
  {
    title: 'date',
    type: 'day',
    getValue: row => dayInIndia(row.issuedAt ?? row.createdAt),
  },
  {
    title: 'status',
    getValue: (row, language) => INVOICE_STATUS_LABELS[row.status][language],
  },
  {title: 'complaint', getValue: row => row.complaintNumber},
  {title: 'serial', getValue: row => row.serial},
  {title: 'station', getValue: row => row.seller.name},
  {title: 'stationGstin', getValue: row => row.seller.gstin},
  {
    title: 'payer',
    getValue: (row, language) => ROLE_LABELS[row.payer][language],
  },
  {title: 'buyer', getValue: row => row.buyer.name},
  {title: 'buyerGstin', getValue: row => row.buyer.gstin},
  {title: 'placeOfSupply', getValue: row => row.placeOfSupply},
  {title: 'taxCodes', getValue: formatTaxCodes},
  {title: 'discount', type: 'money', getValue: row => row.discount},
  {title: 'taxableValue', type: 'money', getValue: row => row.amount},
  {title: 'cgstRate', type: 'number', getValue: row => row.cgstRate},
  {title: 'cgst', type: 'money', getValue: row => row.cgst},
  {title: 'sgstRate', type: 'number', getValue: row => row.sgstRate},
  {title: 'sgst', type: 'money', getValue: row => row.sgst},
  {title: 'igstRate', type: 'number', getValue: row => row.igstRate},
  {title: 'igst', type: 'money', getValue: row => row.igst},
  {title: 'tax', type: 'money', getValue: row => row.tax},
  {title: 'total', type: 'money', getValue: row => row.total},
];
