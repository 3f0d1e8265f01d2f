export * from './Formula';
export * from './Glyphs';
export * from './Prose';
export { useSpoken } from './spoken';
export * from './typesetter';
export * from './warmProse';
