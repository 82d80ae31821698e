export * from './sales.contract';
