export * from './statements.contract';
