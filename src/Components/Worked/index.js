export * from './StepCard';
export * from './WorkedExample';
