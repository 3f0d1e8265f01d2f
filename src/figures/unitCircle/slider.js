/** The angles that a unit circle's slider stops at, in degrees. */
export const sliderOf = ({ slider }) => ({ range: [0, 360], step: 15, ...slider });

export const goalAngles = ({ goal }) => [goal.when].flat();
