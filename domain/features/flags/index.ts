export * from './flags.terms';
