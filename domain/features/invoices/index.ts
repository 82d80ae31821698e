export * from './invoices.terms';
