export * from './warranty.contract';
export * from './warranty.labels';
