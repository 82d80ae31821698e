export * from './approvals.contract';
export * from './estimateWarnings';
