export * from './complaints.terms';
