const TOLERANCE = 1e-8;

export const startValues = ({ sliders = [] }) =>
  Object.fromEntries(sliders.map(({ name, start }) => [name, start]));

/** `when` maps expressions in the sliders to the value each must have, or to a range for it. */
export const isGoalMet = ({ when }, values, equations) =>
  Object.entries(when).every(([expression, target]) => {
    const [low, high] = Array.isArray(target) ? target : [target, target];
    const value = equations.evaluate(expression, values);
    return value >= low - TOLERANCE && value <= high + TOLERANCE;
  });
