export * from './profile.contract';
