export * from './home.contract';
