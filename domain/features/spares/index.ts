export * from './spares.contract';
export * from './spares.rules';
