export * from './cover';
export * from './ownPumps';
export * from './personalDetails';
export * from './pumpActions';
export * from './pumps.contract';
export * from './pumps.labels';
export * from './pumps.terms';
export * from './whereabouts';
