export * from './Drawing';
export { loadGraphs } from './equations';
export * from './Figure';
export * from './Plot';
