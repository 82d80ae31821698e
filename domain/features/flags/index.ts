export * from './flagRules';
export * from './flags.contract';
export * from './flags.terms';
