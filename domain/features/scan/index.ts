export * from './codeGate';
export * from './scannedCode';
