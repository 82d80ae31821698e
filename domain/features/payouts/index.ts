export * from './netByPartner';
export * from './payouts.contract';
