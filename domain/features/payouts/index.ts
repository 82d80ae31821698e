export * from './payouts.contract';
export * from './sumPayoutsByPartner';
