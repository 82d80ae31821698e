export * from './warranty.contract';
