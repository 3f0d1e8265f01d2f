export * from './construct.js';
export * from './measureFigure.js';
