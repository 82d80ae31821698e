// The PDF threads' entry point, and the only module that loads pdfmake.
import pdfmake from 'pdfmake';
import {buildCertificateDocument} from '../features/documents/templates/certificate';
import {FONT_DIRECTORY, FONTS} from '../features/documents/templates/fonts';
import {buildInvoiceDocument} from '../features/documents/templates/invoice';
import {buildLabelsDocument} from '../features/documents/templates/labels';

const TEMPLATES = {
  certificate: buildCertificateDocument,
  invoice: buildInvoiceDocument,
  labels: buildLabelsDocument,
};

export type PdfTemplates = typeof TEMPLATES;

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => path.startsWith(FONT_DIRECTORY));

export default function renderTemplate({
  template,
  input,
}: {
  template: keyof PdfTemplates;
  input: never;
}): Promise<Uint8Array> {
  return pdfmake.createPdf(TEMPLATES[template](input)).getBuffer();
}
