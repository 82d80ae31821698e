export * from './complaintRules';
export * from './complaints.contract';
export * from './complaints.records';
export * from './complaints.terms';
export * from './customerCharge';
export * from './stateMachine';
