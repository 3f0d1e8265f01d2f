export { warmUpSolids } from './loadSolidCanvas';
export * from './Solid';
