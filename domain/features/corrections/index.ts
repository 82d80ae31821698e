export * from './corrections.contract';
export * from './corrections.rules';
