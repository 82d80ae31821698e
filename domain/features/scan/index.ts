export * from './scanDeduplicator';
export * from './scannedCode';
