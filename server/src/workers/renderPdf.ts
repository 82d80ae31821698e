import {extname} from 'node:path';
import {Piscina} from 'piscina';
import type {PdfTemplates} from './pdfTasks';

// Separate from the pool of `runInWorker`, where an import can run for minutes.
const pool = new Piscina({
  filename: new URL(`pdfTasks${extname(import.meta.url)}`, import.meta.url)
    .href,
  minThreads: 0,
  // The second thread serves invoices while the first renders label sheets.
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: {maxOldGenerationSizeMb: 160},
});

/** Renders `template` with `input` in a worker thread, and returns the PDF. */
export function renderPdf<Name extends keyof PdfTemplates>(
  template: Name,
  input: Parameters<PdfTemplates[Name]>[0],
): Promise<Uint8Array> {
  return pool.run({template, input});
}
