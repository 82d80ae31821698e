export * from './settings.contract';
