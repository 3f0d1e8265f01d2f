export * from './Drawing';
export * from './Figure';
export * from './Plot';
