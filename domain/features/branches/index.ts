export * from './branches.contract';
