export * from './jobs.contract';
export * from './jobs.terms';
export * from './jobTotal';
export * from './revisions';
