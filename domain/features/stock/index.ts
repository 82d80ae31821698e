export * from './stock.contract';
