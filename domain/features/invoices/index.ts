export * from './gst';
export * from './invoiceNumber';
export * from './invoices.contract';
export * from './invoices.labels';
export * from './invoices.terms';
export * from './incompleteParties';
