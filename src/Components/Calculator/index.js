export * from './CalculatorButton';
export * from './CalculatorSheet';
export { loadCalculator } from './loadCalculator';
