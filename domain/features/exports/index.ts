export * from './exports.contract';
export * from './exports.labels';
