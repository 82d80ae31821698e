export * from './documents.contract';
export * from './documents.terms';
export * from './rupeesInWords';
