import { ONE, apply, negated, over, plus, raised } from './algebra.js';
import { isNumber, number } from './tree.js';

export const CONSTANTS = { pi: Math.PI, e: Math.E };

const DEGREE = number(Math.PI / 180);

const inRadians = (degrees) => apply('multiply', degrees, DEGREE);
const withinOneTurn = (degrees) => (isNumber(degrees) ? number(degrees.value % 360) : degrees);
const unchanged = (tree) => tree;

function rewritesFor({ toRadians, fromRadians, degrees }) {
  const sin = (angle) => apply('sin', toRadians(angle));
  const cos = (angle) => apply('cos', toRadians(angle));
  return {
    sin,
    cos,
    tan: (angle) => over(sin(angle), cos(angle)),
    cot: (angle) => over(cos(angle), sin(angle)),
    sec: (angle) => over(ONE, cos(angle)),
    csc: (angle) => over(ONE, sin(angle)),
    asin: (ratio) => fromRadians(apply('asin', ratio)),
    acos: (ratio) => fromRadians(apply('acos', ratio)),
    atan: (ratio) => fromRadians(apply('atan', ratio)),
    degrees,
    percent: (a) => over(a, number(100)),
    exp: (a) => raised(number(Math.E), a),
    cbrt: (a) => raised(a, number(1 / 3)),
    nthroot: (a, index) => raised(a, over(ONE, index)),
    logBase: (a, base) => over(apply('ln', a), apply('ln', base)),
    ceil: (a) => negated(apply('floor', negated(a))),
    round: (a) =>
      apply('multiply', apply('sign', a), apply('floor', plus(apply('abs', a), number(0.5)))),
  };
}

const REWRITES = {
  rad: rewritesFor({ toRadians: unchanged, fromRadians: unchanged, degrees: inRadians }),
  deg: rewritesFor({
    toRadians: (angle) => inRadians(withinOneTurn(angle)),
    fromRadians: (angle) => over(angle, DEGREE),
    degrees: unchanged,
  }),
};

/**
 * Fixes a tree's parameters and angle mode, and works out its constant parts.
 * It is cheap enough to run on every move of a slider.
 */
export function bind(tree, { values = {}, angle = 'rad' } = {}) {
  const rewrites = REWRITES[angle];
  const visit = (part) => {
    if (isNumber(part)) return part;
    if (part.op === 'letter') {
      const value = values[part.name] ?? CONSTANTS[part.name];
      return value === undefined ? part : number(value);
    }
    const args = part.args.map(visit);
    return part.op in rewrites ? rewrites[part.op](...args) : apply(part.op, ...args);
  };
  return visit(tree);
}

const ANGLE_FUNCTIONS = /^(a?(sin|cos|tan)|sec|csc|cot|degrees)$/;

export const dependsOnAngle = (tree) =>
  ANGLE_FUNCTIONS.test(tree.op) || tree.args.some(dependsOnAngle);
