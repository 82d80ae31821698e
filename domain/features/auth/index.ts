export * from './auth.contract';
export * from './auth.rules';
export * from './recovery.contract';
