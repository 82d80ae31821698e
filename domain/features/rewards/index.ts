export * from './points';
export * from './rewardRules.contract';
export * from './rewards.contract';
export * from './rewards.terms';
export * from './schemes.contract';
export * from './schemeStatus';
