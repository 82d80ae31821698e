export * from './pumps.terms';
