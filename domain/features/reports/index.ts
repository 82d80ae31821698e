export * from './complaintRates';
export * from './figures';
export * from './reportDefinitions';
export * from './reportLinks';
export * from './reportPeriods';
export * from './reports.contract';
export * from './reports.labels';
