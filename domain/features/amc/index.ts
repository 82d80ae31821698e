export * from './amc.contract';
export * from './amc.rules';
export * from './amc.terms';
export * from './amcPlans.contract';
