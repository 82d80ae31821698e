import * as v from 'valibot';
import type {Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';
import {cleanCode} from '../../values/typed';

export const CompanySettings = v.object({
  companyName: v.string(),
  address: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  gstin: v.nullable(v.string()),
  gstRate: v.number(),
  defaultHsn: v.string(),
  defaultSac: v.string(),
  inspectionDueDays: v.number(),
  closingDueDays: v.number(),
});
export type CompanySettings = v.InferOutput<typeof CompanySettings>;

export const DEFAULT_SETTINGS: CompanySettings = {
  companyName: 'PumpSetu',
  address: null,
  phone: null,
  gstin: null,
  gstRate: 18,
  defaultHsn: '84139190',
  defaultSac: '998717',
  inspectionDueDays: 2,
  closingDueDays: 7,
};

/** An HSN code for goods, or an SAC for services. */
export const TaxCode = v.pipe(
  field.text(12),
  v.transform(cleanCode),
  v.regex(/^(\d\d){2,4}$/, packProblem('invalid_tax_code')),
);

export const SettingsInput = v.object({
  companyName: field.name,
  address: field.blankable(field.address),
  phone: field.blankable(field.phone),
  gstin: field.blankable(field.gstin),
  gstRate: field.percent,
  defaultHsn: TaxCode,
  defaultSac: TaxCode,
  inspectionDueDays: field.integer(1, 90),
  closingDueDays: field.integer(1, 365),
});

export const settingsEndpoints = {
  get: {
    method: 'GET',
    path: '/admin/settings',
    summary: 'Read the company settings',
    access: 'administer',
    response: CompanySettings,
  },
  update: {
    method: 'PATCH',
    path: '/admin/settings',
    summary: 'Change the company settings',
    access: 'administer',
    body: v.partial(SettingsInput),
    response: CompanySettings,
  },
} as const satisfies Endpoints;
