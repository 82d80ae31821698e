export * from './points';
export * from './rewardRules.contract';
export * from './rewards.contract';
export * from './rewards.labels';
export * from './rewards.terms';
export * from './schemeStatus';
export * from './schemes.contract';
