export * from './Formula';
export * from './Prose';
export { useSpoken } from './spoken';
export * from './typesetter';
export * from './warmProse';
