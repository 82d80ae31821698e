export * from './inbox.contract';
export * from './inbox.terms';
