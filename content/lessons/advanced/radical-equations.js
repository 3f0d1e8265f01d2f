import {
  ask,
  countSolutions,
  frac,
  gridIn,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  point,
  poly,
  row,
  slip,
  solve,
  solveSystem,
  state,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  action,
  countRule,
  equalsZero,
  factorFor,
  factoringSteps,
  isSolution,
  isSolutionSet,
  leavesXAlone,
  say,
  solutionSet,
  withRoots,
} from '../shared/nonlinearEquations.js';

export const needs = ['powers-and-roots', 'zero-product', 'completing-the-square'];

export const story = {
  text: t`The higher you stand, the farther you see. From \(h\) meters above the sea, you can see about
    \(\sqrt{13h}\) kilometers. Your room in a tall beach hotel is 40 meters up.
    Your cousin's boat is 26 kilometers away. How many meters higher must you climb to see
    that far?`,
  picture: {
    kind: 'scene',
    description: t`A hotel window is 40 meters up. A boat is 26 kilometers away.`,
    backdrop: 'beach',
    props: [
      { prop: 'building', at: 33, size: 1.15, behind: true },
      { prop: 'teen', at: 57, look: 7, pose: 'point', size: 0.5 },
      { prop: 'boat', at: 87, up: 16, size: 0.5 },
    ],
    arrows: [
      { from: [49, 27], to: [79, 27], style: 'measure', label: t`${26} km` },
      { from: [9, 0], to: [9, 38], style: 'measure', label: t`${40} m` },
    ],
  },
};

const neverNegative = t`The square root sign never gives a negative number.`;
const undoRoot = t`Squaring undoes a square root.`;

export const worked = {
  where: { x: 12 },
  steps: [
    {
      math: math`\sqrt{13(x + 40)} = 26`,
      caption: t`Climb \(x\) meters, and your height is \(x + 40\). An equation with the unknown under a root is called a radical equation.`,
    },
    {
      math: math`13(x + 40) = \changed{26^2} = 676`,
      caption: t`${undoRoot} The root is alone on its side, so square both sides.`,
    },
    {
      math: math`x + 40 = \changed{52}`,
      caption: t`${move.divide(13)} You need to be 52 meters above the sea.`,
    },
    { math: math`x = \changed{12}`, caption: t`${move.subtract(40)} You must climb 12 meters.` },
    {
      math: math`\sqrt{13(\changed{12} + 40)} = 26`,
      caption: t`Always check in the original equation. This answer works.`,
    },
    {
      math: math`(\changed{-26})^2 = 676`,
      caption: t`Why check? With \(-26\) on the right, squaring would also lead to 12. That would be a false, or extraneous, solution. ${neverNegative}`,
    },
  ],
};

export const review = {
  points: [
    t`Get the root alone on one side. Then square both sides.`,
    t`Square each side as a whole, not term by term: \((x + 3)^2 = x^2 + 6x + 9\).`,
  ],
  trap: t`Squaring can create a false solution. Always check in the original equation. ${neverNegative}`,
};

const termByTerm = t`That squares term by term. Get the root alone, then square each whole side.`;
const notSquared = (value) => t`That drops the root without squaring \(${value}\).`;
const doubles = (value) => t`That doubles \(${value}\) instead of squaring it.`;
const isFalse = (x, right) => t`At \(${x}\), the right side is \(${right}\). ${neverNegative}`;

/** From a squared left side, for a right side of x + shift, to the one solution that is true. */
const quadraticSteps = (left, shift, [kept, lost]) => [
  [move.square, math`${left} = (x + ${shift})^2`],
  [say.expand, math`${left} = ${poly([1, 2 * shift, shift ** 2])}`],
  [say.makeZero, equalsZero(withRoots(kept, lost))],
  ...factoringSteps(kept, lost),
  t`${isFalse(lost, lost + shift)} At \(${kept}\), both sides are \(${kept + shift}\), so only that solution works.`,
];

export const templates = [
  gridIn('square-both-sides', {
    difficulty: 1,
    build(draw) {
      const [a, x, root] = [draw.int(2, 5), draw.int(2, 15), draw.int(3, 9)];
      const b = root ** 2 - a * x;
      draw.require(b !== 0 && Math.abs(b) < 20);
      return {
        prompt: [math`\sqrt{${a}x + ${b}} = ${root}`, ask.solution],
        answer: x,
        wrong: [
          [frac(root - b, a), notSquared(root)],
          [frac(2 * root - b, a), doubles(root)],
          [a * x, slip.stopsBeforeDividing(a)],
        ],
        hints: [t`${undoRoot} ${move.square}`],
        steps: [
          [move.square, math`${a}x + ${b} = ${root ** 2}`],
          [move.undoAdding(b), math`${a}x = ${a * x}`],
          [move.divide(a), math`x = ${x}`],
          move.check(math`\sqrt{${a}(${x}) + ${b}} = \sqrt{${root ** 2}} = ${root}`),
        ],
        where: { x },
      };
    },
    check: isSolution,
  }),

  numericChoice('root-alone-first', {
    difficulty: 1,
    build(draw) {
      const [root, added] = [draw.int(3, 10), draw.signed(2, 7)];
      const right = root + added;
      draw.require(right > 0 && right + added > 0);
      return {
        prompt: [math`\sqrt{x} + ${added} = ${right}`, ask.solution],
        answer: root ** 2,
        wrong: [
          [right ** 2 - added * Math.abs(added), termByTerm],
          [root, slip.otherValue(math`\sqrt{x}`, 'x')],
          [2 * root, doubles(root)],
          [(right + added) ** 2, say.keepsSign(added)],
        ],
        hints: [say.getAlone(math`\sqrt{x}`)],
        steps: [
          [move.undoAdding(added), math`\sqrt{x} = ${root}`],
          [move.square, math`x = ${root}^2 = ${root ** 2}`],
          move.check(math`\sqrt{${root ** 2}} + ${added} = ${right}`),
        ],
        where: { x: root ** 2 },
      };
    },
    check: isSolution,
  }),

  orderSteps('from-the-outside-in', {
    difficulty: 1,
    build(draw) {
      const [a, inner, outer, root] = draw.distinct(4, 2, 8);
      const radical = math`\sqrt{x - ${inner}}`;
      return {
        prompt: ask.orderToSolve(math`${a}${radical} + ${outer} = ${a * root + outer}`),
        answer: [
          action.undoAdding(outer),
          action.divide(a),
          action.square,
          action.undoAdding(-inner),
        ],
        hints: [say.getAlone(radical)],
        steps: [
          [move.subtract(outer), math`${a}${radical} = ${a * root}`],
          [move.divide(a), math`${radical} = ${root}`],
          [move.square, math`x - ${inner} = ${root ** 2}`],
          [move.add(inner), math`x = ${root ** 2 + inner}`],
        ],
        where: { x: root ** 2 + inner },
      };
    },
    check: leavesXAlone,
  }),

  mcq('spot-the-false-solution', {
    difficulty: 2,
    build(draw) {
      const [a, shift] = [draw.int(1, 3), draw.signed(1, 5)];
      const right = a + draw.int(1, 4);
      const [kept, lost] = [right - shift, a - right - shift];
      const inside = poly([a, right ** 2 - a * kept]);
      draw.require(kept * lost !== 0 && kept + lost !== 0);
      return {
        prompt: [math`\sqrt{${inside}} = x + ${shift}`, say.allSolutions],
        answer: solutionSet(kept),
        wrong: [
          [solutionSet(kept, lost), isFalse(lost, lost + shift)],
          [solutionSet(lost), isFalse(lost, lost + shift)],
          [solutionSet(-kept, -lost), say.flipsRoot(factorFor(kept), kept)],
        ],
        hints: [t`${move.square} Always check in the original equation.`],
        steps: quadraticSteps(inside, shift, [kept, lost]),
        where: { x: [kept, lost] },
      };
    },
    check: isSolutionSet,
  }),

  numericChoice('roller-coaster-drop', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [start, end] = [draw.int(2, 9), draw.int(12, 28)];
      const gain = end ** 2 - start ** 2;
      draw.require(gain % 20 === 0);
      const speed = math`\sqrt{${start ** 2} + 20d}`;
      return {
        prompt: t`After a roller coaster drops \(d\) meters, its speed is ${speed} meters per second. How many meters has it dropped when its speed is ${end} meters per second?`,
        answer: gain / 20,
        wrong: [
          [
            (end - start) ** 2 / 20,
            t`That splits the root into \(${start} + \sqrt{20d}\). The root of a sum cannot be split.`,
          ],
          [(end ** 2 + start ** 2) / 20, slip.addsInstead(start ** 2)],
          [gain, slip.stopsBeforeDividing(20)],
          [end ** 2 / 20, t`That leaves out the \(${start ** 2}\) under the root.`],
        ],
        hints: [t`Set the expression for the speed equal to ${end}. ${undoRoot}`],
        steps: [
          [t`Set the expression for the speed equal to ${end}.`, math`${speed} = ${end}`],
          [move.square, math`${start ** 2} + 20d = ${end ** 2}`],
          [move.subtract(start ** 2), math`20d = ${gain}`],
          [move.divide(20), math`d = ${gain / 20}`],
        ],
        where: { d: gain / 20 },
      };
    },
    check: (d, { formulas: [speed], numbers: [end] }) => near(valueOf(speed, { d }), end),
  }),

  numericChoice('constants-from-the-curve', {
    difficulty: 3,
    build(draw) {
      const [width, height] = draw.pick([
        [1, 2],
        [2, 2],
        [4, 2],
        [3, 3],
        [4, 4],
        [2, 4],
      ]);
      const [a, b] = [height ** 2 / width, height ** 2];
      const right = a + draw.int(1, 6);
      const kept = (right ** 2 - b) / a;
      const shift = right - kept;
      const lost = a - right - shift;
      draw.require(Number.isInteger(kept) && kept <= 24 && shift * lost !== 0);
      const usePoints = t`Put the marked points into \(y^2 = ax + b\).`;
      return {
        prompt: t`The graph of \(y = \sqrt{ax + b}\) is shown, where \(a\) and \(b\) are constants. What is the sum of all solutions to \(\sqrt{ax + b} = x + ${shift}\)?`,
        figure: {
          kind: 'graph',
          description: t`A curve that starts at ${point(-width, 0)} and rises through ${point(0, height)}.`,
          x: { range: [-5, 5], step: 1 },
          y: { range: [-1, 7], step: 1 },
          curves: [row`y = sqrt(${a}x + ${b})`],
          points: [
            [-width, 0],
            [0, height],
          ],
        },
        answer: kept,
        wrong: [
          [kept + lost, t`That includes a false solution. ${isFalse(lost, lost + shift)}`],
          [lost, isFalse(lost, lost + shift)],
          [right, slip.otherValue(math`x + ${shift}`, 'x')],
          [-width, t`That makes the left side 0, not \(x + ${shift}\).`],
        ],
        hints: [usePoints, t`${move.square} Always check in the original equation.`],
        steps: [
          [usePoints, math`${height}^2 = a(0) + b`, math`0^2 = a(${-width}) + b`],
          [
            t`The first gives \(b = ${b}\). Then the second gives \(a = ${a}\).`,
            math`\sqrt{${a}x + ${b}} = x + ${shift}`,
          ],
          ...quadraticSteps(poly([a, b]), shift, [kept, lost]),
        ],
        where: { a, b, x: [kept, lost], y: right },
      };
    },
    check(total, { equations: [, equation], figure }) {
      const { a, b } = solveSystem(figure.points.map(([x, y]) => `(${x})a + b = ${y}^2`));
      return near(total, sum(solve(equation, { a, b })));
    },
  }),

  gridIn('keep-both-solutions', {
    difficulty: 3,
    build(draw) {
      const [half, shift] = [draw.int(2, 5), draw.int(2, 9)];
      const [a, k] = [2 * half, 2 * half * shift];
      const touching = k - half ** 2;
      draw.require(touching !== 0);
      const area = factorFor(touching, 'k');
      const rename = t`Call the right side \(u\), so \(x = u - ${shift}\).`;
      const bothTrue = t`${neverNegative} So both values of \(u\) must be at least 0.`;
      return {
        prompt: [
          math`\sqrt{${a}x + k} = x + ${shift}`,
          t`${state.constant('k')} ${say.twoSolutions} ${ask.greatestValueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [touching, t`At \(${touching}\), the discriminant is 0. ${countRule(1)}`],
          [k - 1, t`A square root can equal 0, so \(k\) can be greater than that.`],
        ],
        hints: [t`${rename} ${move.square}`, bothTrue],
        steps: [
          [t`${rename} ${move.square}`, math`${a}(u - ${shift}) + k = u^2`],
          [t`${say.expand} ${move.subtract(math`${a}u`)}`, math`u^2 - ${a}u = k - ${k}`],
          [t`${move.add(half ** 2)} ${say.writeAsSquare}`, math`(u - ${half})^2 = ${area}`],
          [t`${say.bothRoots} ${move.add(half)}`, math`u = ${half} \pm \sqrt{${area}}`],
          [bothTrue, math`\sqrt{${area}} \le ${half}`],
          [
            t`${move.square} ${say.solveFor('k')}`,
            math`${area} \le ${half ** 2}`,
            math`k \le ${k}`,
          ],
          t`When \(k = ${k}\), the values of \(u\) are 0 and \(${a}\), and both work.`,
        ],
        where: { k, u: [0, a], x: math`u - ${shift}` },
      };
    },
    check: (k, { equations }) =>
      countSolutions(equations, { k }) === 2 && countSolutions(equations, { k: k + 0.05 }) < 2,
  }),
];
