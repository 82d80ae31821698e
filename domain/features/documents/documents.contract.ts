import * as v from 'valibot';
import {IdParams, type Endpoints} from '../../http/endpoint';
import * as field from '../../input/field';
import {packProblem} from '../../input/problems';
import {LANGUAGES} from '../../values/language';
import {MAX_LABEL_COUNT} from './documents.terms';

/** One label per entry, in order, so a repeated serial prints again. */
export const LabelSerials = v.pipe(
  v.array(field.serial),
  v.minLength(1),
  v.maxLength(
    MAX_LABEL_COUNT,
    packProblem('too_many_labels', {limit: MAX_LABEL_COUNT}),
  ),
);

/** `language` defaults to that of the user's profile. */
const CertificateQuery = v.object({
  language: v.optional(v.picklist(LANGUAGES)),
});

export const documentEndpoints = {
  getInvoice: {
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: 'Download an approved invoice as a PDF',
    access: 'readComplaints',
    params: IdParams,
    response: 'file',
  },
  getWarrantyCertificate: {
    method: 'GET',
    path: '/warranties/:id/certificate',
    summary: 'Download a warranty certificate as a PDF',
    access: 'signedIn',
    params: IdParams,
    query: CertificateQuery,
    response: 'file',
  },
  getAmcCertificate: {
    method: 'GET',
    path: '/amc-contracts/:id/certificate',
    summary: 'Download an AMC certificate as a PDF',
    access: 'signedIn',
    params: IdParams,
    query: CertificateQuery,
    response: 'file',
  },
  createLabels: {
    method: 'POST',
    path: '/admin/labels',
    summary: `Download A4 sheets of up to ${MAX_LABEL_COUNT} QR labels as a PDF`,
    access: 'administer',
    body: v.object({serials: LabelSerials}),
    response: 'file',
  },
} as const satisfies Endpoints;
