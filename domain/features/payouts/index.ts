export * from './payouts.contract';
export * from './payouts.labels';
export * from './sumPayoutsByPartner';
