export {isRoundedNumber, toCodeText, toNumberText} from './cellSchemas';
export * from './findHeader';
export * from './importColumns';
export * from './imports.contract';
export * from './imports.terms';
export * from './mergeSerial';
export * from './parseTable';
export * from './rowSchemas';
export * from './sheet';
