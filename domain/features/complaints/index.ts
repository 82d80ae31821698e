export * from './complaintRules';
export * from './complaints.contract';
export * from './complaints.labels';
export * from './complaints.records';
export * from './complaints.terms';
export * from './customerCharge';
export * from './stateMachine';
export * from './displayStatus';
