export * from './jobs.terms';
