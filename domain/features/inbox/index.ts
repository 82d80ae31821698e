export * from './inbox.terms';
