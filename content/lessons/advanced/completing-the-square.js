import {
  ask,
  countSolutions,
  equivalent,
  frac,
  gridIn,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  poly,
  slip,
  solve,
  sqrt,
  state,
  t,
} from '../../kit/index.js';
import {
  action,
  differsByGap,
  equalsZero,
  isSolution,
  isSolutionSet,
  isSquareFree,
  leavesXAlone,
  rootsOf,
  say,
  solutionSet,
} from '../shared/nonlinearEquations.js';

export const needs = ['powers-and-roots', 'multiplying-polynomials', 'zero-product'];

export const story = {
  text: t`Your art club gets to paint a mural on a school wall. You have enough paint for 40 square
    meters. The design is a rectangle, 6 meters wider than it is tall. You want to use all the
    paint. How tall should the mural be? Cutting up your sketch will show the answer.`,
  picture: {
    kind: 'scene',
    description: t`A teenager with paint for 40 square meters stands by a mural, \(x\) tall and \(x + 6\) wide.`,
    backdrop: 'court',
    props: [
      {
        prop: 'teen',
        at: 13,
        look: 4,
        pose: 'hold',
        size: 0.8,
        says: t`Paint for 40 square meters!`,
      },
      { prop: 'paintCan', heldBy: 'teen' },
      { prop: 'photo', at: 60, up: 8, size: 1.7, height: math`x`, width: math`x + 6` },
    ],
  },
};

const sketch = (description, polygons, segments) => ({
  kind: 'geometry',
  description,
  points: {
    A: [0, 0],
    B: [4, 0],
    C: [4, 4],
    D: [0, 4],
    E: [7, 0],
    F: [7, 4],
    G: [10, 0],
    H: [10, 4],
    I: [0, 7],
    J: [4, 7],
    K: [7, 7],
  },
  polygons: [{ of: 'ABCD', label: math`x^2`, fill: true }, ...polygons],
  segments: [{ of: 'AB', label: math`x` }, { of: 'AD', label: math`x` }, ...segments],
});
const halves = ['BEFC', 'DCJI'].map((of) => ({ of, label: math`3x`, fill: 'green' }));
const halfWidths = ['BE', 'DI'].map((of) => ({ of, label: 3 }));

export const worked = {
  where: { x: [4, -10] },
  steps: [
    {
      math: math`x^2 + 6x = 40`,
      caption: t`Call the height \(x\). The mural is a square plus a strip 6 meters wide.`,
      figure: sketch(
        t`A square of side \(x\), beside a strip of width 6.`,
        [{ of: 'BGHC', label: math`6x`, fill: 'green' }],
        [{ of: 'BG', label: 6 }],
      ),
    },
    {
      math: math`x^2 + \changed{3x + 3x} = 40`,
      caption: t`Cut the strip in half and move one half to the top. Now it is almost a bigger square.`,
      figure: sketch(
        t`Strips of width 3 lie on two sides of the square. One corner is missing.`,
        [...halves, { of: 'CFKJ', dashed: true }],
        halfWidths,
      ),
    },
    {
      math: math`x^2 + 6x \changed{+ 9} = 40 \changed{+ 9}`,
      caption: t`The missing corner is \(3^2 = 9\). Add it to both sides. This is called completing the square.`,
      figure: sketch(
        t`A corner of area 9 completes the big square.`,
        [...halves, { of: 'CFKJ', label: 9, fill: 'rust' }],
        halfWidths,
      ),
    },
    {
      math: math`\changed{(x + 3)^2} = 49`,
      caption: t`The big square has side \(x + 3\) and area 49.`,
    },
    {
      math: math`x + 3 = \changed{\pm 7}`,
      caption: t`${move.squareRoot} Both 7 and \(-7\) square to 49. The sign \(\pm\) means "plus or minus".`,
    },
    {
      math: [math`x = 7 - 3 = \changed{4}`, math`x = -7 - 3 = \changed{-10}`],
      caption: t`${move.subtract(3)} A height cannot be negative, so the mural is 4 meters tall.`,
    },
  ],
};

const halveAndSquare = t`To complete the square, halve the number in front of \(x\), then square that half.`;

export const review = {
  points: [
    t`${halveAndSquare} Add the result to both sides.`,
    t`If \(x^2\) has a number in front, divide both sides by it first.`,
  ],
  trap: t`Do not forget the negative root. If \(x^2 = 25\), then \(x\) is 5 or \(-5\).`.where({
    x: 5,
  }),
};

const corner = (half) =>
  t`Half of \(${2 * half}\) is \(${half}\), and \(${half}^2 = ${frac(half).mul(half)}\).`;
const complete = (half) => t`${corner(half)} ${move.add(half ** 2)}`;
const squareOf = (half) => math`(x + ${half})^2`;
const openSquare = (half) => poly([1, 2 * half, half ** 2]);
const leftOnly = (half) => t`That adds \(${half ** 2}\) to the left side only.`;
const skipsRoot = (square) => t`That never takes the square root of \(${square}\).`;

const completingSteps = (half, right) => [
  [complete(half), math`${openSquare(half)} = ${right} + ${half ** 2}`],
  [say.writeAsSquare, math`${squareOf(half)} = ${right + half ** 2}`],
];

const rootSteps = (half, root) => [
  [say.bothRoots, math`x + ${half} = \pm ${root}`],
  [move.undoAdding(half), math`x = ${-half} \pm ${root}`],
];

export const templates = [
  numericChoice('fill-in-the-corner', {
    difficulty: 1,
    build(draw) {
      const [half, right] = [draw.int(3, 8), draw.int(2, 30)];
      const k = right + half ** 2;
      return {
        prompt: t`The equation \(x^2 + ${2 * half}x = ${right}\) can be written as \(${squareOf(half)} = k\), where \(k\) is a constant. ${ask.valueOf('k')}`,
        answer: k,
        wrong: [
          [right, leftOnly(half)],
          [right + half, t`That adds \(${half}\) without squaring it.`],
          [right + 4 * half ** 2, t`That squares \(${2 * half}\) without halving it first.`],
          [right - half ** 2, slip.subtractsInstead(half ** 2)],
        ],
        hints: [halveAndSquare],
        steps: completingSteps(half, right),
      };
    },
    check: (k, { equations: [first, second] }) => equivalent(first, second, { k }),
  }),

  mcq('two-square-roots', {
    difficulty: 1,
    build(draw) {
      const [half, root] = [draw.signed(1, 8), draw.int(2, 9)];
      const [high, low] = [root - half, -root - half];
      return {
        prompt: [math`${squareOf(half)} = ${root ** 2}`, say.allSolutions],
        answer: solutionSet(low, high),
        wrong: [
          [
            solutionSet(high),
            t`That forgets the negative root: \(${-root}^2 = ${root ** 2}\) too.`,
          ],
          [solutionSet(-low, -high), say.keepsSign(half)],
          [solutionSet(root ** 2 - half), skipsRoot(root ** 2)],
          [solutionSet(root, -root), t`Those are the values of \(x + ${half}\), not of \(x\).`],
        ],
        hints: [t`Which two numbers have a square of \(${root ** 2}\)?`],
        steps: [...rootSteps(half, root), say.either(math`x = ${high}`, math`x = ${low}`)],
        where: { x: [low, high] },
      };
    },
    check: isSolutionSet,
  }),

  matchPairs('what-is-missing', {
    difficulty: 1,
    build(draw) {
      const [small, other] = draw.distinct(2, 2, 6);
      const chosen = [small, 2 * small, -other, frac(draw.signed(3, 7, 2), 2)];
      return {
        prompt: t`Match each expression to the number you add to complete the square.`,
        answer: chosen.map((half) => [poly([1, 2 * half, 0]), frac(half).mul(half)]),
        hints: [halveAndSquare],
        steps: chosen.map(corner),
      };
    },
    check: (start, added) => countSolutions(`${start} + ${added} = 0`) === 1,
  }),

  orderSteps('divide-first', {
    difficulty: 2,
    build(draw) {
      const [a, half] = [draw.int(2, 5), draw.int(2, 5)];
      const root = half + draw.int(1, 4);
      const right = root ** 2 - half ** 2;
      return {
        prompt: ask.orderToSolve(math`${a}x^2 + ${2 * a * half}x = ${a * right}`),
        answer: [
          action.divide(a),
          action.undoAdding(-(half ** 2)),
          action.squareRoot,
          action.undoAdding(half),
        ],
        hints: [t`You need a plain \(x^2\) before you can complete the square.`],
        steps: [
          [move.divide(a), math`x^2 + ${2 * half}x = ${right}`],
          ...completingSteps(half, right),
          ...rootSteps(half, root),
        ],
        where: { x: [root - half, -root - half] },
      };
    },
    check: leavesXAlone,
  }),

  mcq('root-stays-in-the-answer', {
    difficulty: 2,
    build(draw) {
      const [half, right] = [draw.signed(2, 6), draw.pick([2, 3, 5, 6, 7, 10, 11, 13])];
      const area = right + half ** 2;
      draw.require(isSquareFree(area));
      const sign = draw.pick(['+', '-']);
      const option = (start, radicand) => math`${start} ${sign} \sqrt{${radicand}}`;
      return {
        prompt: [equalsZero([1, 2 * half, -right]), say.whichSolution],
        answer: option(-half, area),
        wrong: [
          [option(-half, right), leftOnly(half)],
          [option(half, area), say.keepsSign(half)],
          [option(half, right), t`${leftOnly(half)} The sign of \(${half}\) is also wrong.`],
        ],
        hints: [t`${move.add(right)} ${halveAndSquare}`],
        steps: [
          [move.add(right), math`x^2 + ${2 * half}x = ${right}`],
          ...completingSteps(half, right),
          ...rootSteps(half, sqrt(area)),
        ],
        where: { x: rootsOf([1, 2 * half, -right]) },
      };
    },
    check: isSolution,
  }),

  gridIn('gap-between-solutions', {
    difficulty: 3,
    build(draw) {
      const [a, half, area] = [
        draw.int(2, 5),
        draw.signed(3, 7),
        draw.pick([2, 3, 5, 7, 8, 12, 18]),
      ];
      const [root, gap, c] = [sqrt(area), sqrt(area, 2), a * (half ** 2 - area)];
      const rightSide = math`${half ** 2} - \frac{c}{${a}}`;
      return {
        prompt: [
          math`${a}x^2 + ${2 * a * half}x + c = 0`,
          t`${state.constant('c')} The two real solutions differ by \(${gap}\). ${ask.valueOf('c')}`,
        ],
        answer: c,
        wrong: [
          [c / a, slip.otherValue(math`\frac{c}{${a}}`, 'c')],
          [
            a * (half ** 2 - 4 * area),
            t`That uses the whole gap. Each solution is only half the gap from \(${-half}\).`,
          ],
        ],
        hints: [
          t`${move.divide(a)} ${halveAndSquare}`,
          t`The solutions lie the same distance above and below \(${-half}\). What is that distance?`,
        ],
        steps: [
          [t`${move.subtract('c')} ${move.divide(a)}`, math`x^2 + ${2 * half}x = -\frac{c}{${a}}`],
          [t`${complete(half)} ${say.writeAsSquare}`, math`${squareOf(half)} = ${rightSide}`],
          [
            t`The solutions lie the same distance above and below \(${-half}\). That distance is half of \(${gap}\).`,
            math`x + ${half} = \pm ${root}`,
            math`${squareOf(half)} = ${area}`,
          ],
          [
            t`The two values of the square must be equal.`,
            math`${rightSide} = ${area}`,
            math`\frac{c}{${a}} = ${c / a}`,
            math`c = ${c}`,
          ],
        ],
        where: { c, x: rootsOf([a, 2 * a * half, c]) },
      };
    },
    check: differsByGap('c'),
  }),

  numericChoice('hidden-square', {
    difficulty: 3,
    build(draw) {
      const [p, times, low] = [draw.int(2, 5), draw.int(2, 5), draw.int(2, 12)];
      const high = times * low;
      const [middle, root] = [(high + low) / 2, (high - low) / 2];
      draw.require(Number.isInteger(root) && root > 1 && root <= 15);
      const k = frac(middle, p);
      const gather = move.subtract(math`${2 * p}kx`);
      const isRoot = t`That is one of the solutions for \(x\). The question asks for \(k\).`;
      return {
        prompt: [
          math`x^2 + ${p * p}k^2 = ${2 * p}kx + ${root ** 2}`,
          t`${say.positiveK} One solution is ${times} times the other. ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [middle, slip.otherValue(math`${p}k`, 'k')],
          [low, isRoot],
          [high, isRoot],
          [frac(2 * root, (times - 1) * p), slip.firstTermOnly(times)],
          [k.mul(root), skipsRoot(root ** 2)],
        ],
        hints: [
          t`${gather} ${say.writeAsSquare}`,
          t`Write both solutions using \(k\). Which one is greater?`,
        ],
        steps: [
          [gather, math`x^2 - ${2 * p}kx + ${p * p}k^2 = ${root ** 2}`],
          [say.writeAsSquare, math`(x - ${p}k)^2 = ${root ** 2}`],
          [say.bothRoots, math`x - ${p}k = \pm ${root}`, math`x = ${p}k \pm ${root}`],
          [
            t`Since \(k\) is positive, the greater solution is ${times} times the lesser.`,
            math`${p}k + ${root} = ${times}(${p}k - ${root})`,
          ],
          [say.expand, math`${p}k + ${root} = ${times * p}k - ${times * root}`],
          [say.solveFor('k'), math`${(times + 1) * root} = ${(times - 1) * p}k`, math`k = ${k}`],
        ],
        where: { k, x: [low, high] },
      };
    },
    check(k, { equations, numbers: [times] }) {
      const [low, high] = solve(equations, { k });
      return near(high, times * low);
    },
  }),
];
