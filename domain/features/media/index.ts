export * from './media.contract';
