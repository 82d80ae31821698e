export * from './news.contract';
export * from './news.rules';
