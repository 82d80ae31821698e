export * from './audit.terms';
