import {
  ask,
  equivalent,
  frac,
  gridIn,
  holds,
  math,
  mcq,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  slip,
  solveSystem,
  state,
  t,
  term,
  terms,
  valueOf,
} from '../../kit/index.js';
import { areWhole, gatherSteps, undoSteps } from '../shared/linearEquationSteps.js';
import { lineOf } from '../shared/linearFunctions.js';
import {
  askFor,
  equationOf,
  isValueAtSolution,
  lineAt,
  mistake,
  say,
  substitutionSteps,
} from '../shared/linearSystems.js';

export const needs = ['systems-by-graph', 'distributing', 'multi-step-equations'];

export const story = {
  text: t`You buy lunch for your friends: 3 tacos and 2 burgers, for $30 in all. Now everyone wants
    to pay you back, but the receipt shows only the total. You do remember one more thing. A burger
    costs $5 more than a taco. How much does one burger cost?`,
  picture: {
    kind: 'scene',
    description: t`Three tacos, two burgers and a receipt for $30. A burger costs $5 more than a taco.`,
    backdrop: 'cafe',
    props: [
      { prop: 'taco', at: 21, count: 3, perRow: 2 },
      { prop: 'burger', at: 57, count: 2, label: t`$5 more than a taco` },
      { prop: 'receipt', at: 87, text: [t`Total`, money(30)] },
    ],
  },
};

const keepParentheses = t`Keep the whole expression in parentheses.`;

export const worked = {
  where: { x: 4, y: 9 },
  steps: [
    {
      math: [math`y = x + 5`, math`3x + 2y = 30`],
      caption: t`A taco costs \(x\) dollars and a burger costs \(y\). ${say.writeBoth}`,
    },
    {
      math: math`3x + 2\changed{(x + 5)} = 30`,
      caption: t`\(y\) and \(x + 5\) are equal, so one can replace the other. This is called substitution. Now only one letter is left.`,
    },
    {
      math: math`3x + \changed{2x + 10} = 30`,
      caption: t`The parentheses matter: both burgers cost $5 more. ${move.distribute(2)}`,
    },
    { math: math`\changed{5x} + 10 = 30`, caption: move.combine },
    { math: math`5x = \changed{20}`, caption: move.subtract(10) },
    {
      math: math`x = \changed{4}`,
      caption: t`${move.divide(5)} A taco costs $4. But the question asks about a burger.`,
    },
    {
      math: math`y = \changed{4} + 5 = 9`,
      caption: t`${say.intoFirst(4, 'x')} A burger costs $9. ${move.check(math`3(4) + 2(9) = 30`)}`,
    },
  ],
};

export const review = {
  points: [
    t`Get one letter alone. In the other equation, replace that letter with what it equals.`,
    t`After you find one letter, read the question again. It may ask for the other.`,
  ],
  trap: t`${keepParentheses} \(2(x + 5)\) is \(2x + 10\), not \(2x + 5\).`,
};

const getAlone = (letter) => t`Get \(${letter}\) alone in the first equation.`;

export const templates = [
  gridIn('replace-and-solve', {
    difficulty: 1,
    build(draw) {
      const [x, more] = draw.distinct(2, 2, 8);
      const [a, b, c] = lineAt(draw.distinct(2, 2, 5), [x, x + more]);
      return {
        prompt: [lineOf(1, more), equationOf([a, b, c]), askFor('x')],
        answer: x,
        wrong: [
          [x + more, slip.otherValue('y', 'x')],
          [frac(c - more, a + b), slip.firstTermOnly(b)],
          [(a + b) * x, slip.stopsBeforeDividing(a + b)],
        ],
        hints: [t`${say.intoSecond(poly([1, more]), 'y')} ${keepParentheses}`],
        where: { x },
        steps: substitutionSteps([1, more], [a, b, c]),
      };
    },
    check: isValueAtSolution('x'),
  }),

  numericChoice('go-back-for-the-other', {
    difficulty: 1,
    build(draw) {
      const [y, m, b] = [draw.signed(2, 9), draw.int(2, 5), draw.int(2, 6)];
      const [x, c] = [m * y, (m + b) * y];
      const replace = say.intoSecond(term(m, 'y'), 'x');
      return {
        prompt: [math`x = ${m}y`, equationOf([1, b, c]), askFor('x')],
        answer: x,
        wrong: [
          [y, slip.otherValue('y', 'x')],
          [b * y, slip.otherValue(term(b, 'y'), 'x')],
          [m * c, t`That uses \(${c}\) for \(y\), without dividing by \(${m + b}\).`],
        ],
        hints: [replace],
        where: { x, y },
        steps: [
          [replace, math`${m}y + ${b}y = ${c}`],
          [move.combine, math`${m + b}y = ${c}`],
          ...undoSteps([m + b, 0], c, 'y'),
          [say.intoFirst(y, 'y'), math`x = ${m}(${y}) = ${x}`],
        ],
      };
    },
    check: isValueAtSolution('x'),
  }),

  multiSelect('keep-the-parentheses', {
    difficulty: 2,
    comparesForm: true,
    build(draw) {
      const [a, b, m] = draw.distinct(3, 2, 6);
      const [x, d] = [draw.int(1, 5), draw.int(2, 7)];
      const line = lineAt([a, -b], [x, m * x - d]);
      draw.require(a !== b * m);
      const withTerms = (...rest) => math`${terms([a, 'x'], ...rest)} = ${line[2]}`;
      return {
        prompt: [
          lineOf(m, -d),
          equationOf(line),
          t`Select every equation that comes from substituting correctly for \(y\).`,
        ],
        answer: [withTerms(math`${-b}(${poly([m, -d])})`), withTerms([-b * m, 'x'], b * d)],
        wrong: [
          [withTerms([-b * m, 'x'], -d), slip.firstTermOnly(-b)],
          [withTerms([-b * m, 'x'], -b * d), t`Check the sign: \((${-b})(${-d}) = ${b * d}\).`],
          [
            math`${a}(${poly([m, -d])}) - ${b}y = ${line[2]}`,
            t`That replaces \(x\) instead of \(y\).`,
          ],
        ],
        hints: [t`${say.intoSecond(poly([m, -d]), 'y')} ${keepParentheses}`],
        where: { x },
        steps: substitutionSteps([m, -d], line).slice(0, 2),
      };
    },
    check: (option, { equations: [first, second] }) =>
      equivalent(option.split('=')[0], second.split('=')[0], { y: first }),
  }),

  mcq('both-equal-y', {
    difficulty: 2,
    build(draw) {
      const [x, y] = [draw.signed(2, 6), draw.signed(1, 9)];
      const [m, n] = [draw.int(3, 6), draw.signed(1, 2)];
      const [b, d] = [y - m * x, y - n * x];
      draw.require(b * d !== 0 && m - n > 1);
      const undivided = d - b;
      return {
        prompt: [lineOf(m, b), lineOf(n, d), ask.systemSolution],
        answer: point(x, y),
        wrong: [
          [point(y, x), mistake.swapsCoordinates],
          [
            point(-x, b - m * x),
            t`That has the wrong sign for \(x\), so it fits only the first equation.`,
          ],
          [
            point(undivided, n * undivided + d),
            t`That uses \(${undivided}\) for \(x\), without dividing by \(${m - n}\).`,
          ],
        ],
        hints: [say.setEqual],
        where: { x, y },
        steps: [
          [say.setEqual, math`${poly([m, b])} = ${poly([n, d])}`],
          ...gatherSteps([m, b], [n, d]),
          [say.intoFirst(x, 'x'), math`y = ${m}(${x}) + ${b} = ${y}`],
        ],
      };
    },
    check(option, { equations }) {
      const [x, y] = valueOf(option);
      return holds(equations, { x, y });
    },
  }),

  numericChoice('get-a-letter-alone', {
    difficulty: 2,
    build(draw) {
      const [x, y] = [draw.signed(2, 7), draw.signed(2, 9)];
      const [m, , d] = lineAt([draw.int(2, 4), 1], [x, y]);
      const [a, b, c] = lineAt(draw.distinct(2, 2, 5), [x, y]);
      draw.require(d !== 0 && a !== b * m && a !== m);
      const undistributed = frac(c - b * d, a - m);
      draw.require(areWhole(undistributed));
      return {
        prompt: [equationOf([m, 1, d]), equationOf([a, b, c]), askFor('y')],
        answer: y,
        wrong: [
          [x, slip.otherValue('x', 'y')],
          [d - m * undistributed, slip.firstTermOnly(b)],
          [d + m * x, slip.addsInstead(term(m, 'x'))],
        ],
        hints: [getAlone('y')],
        where: { x, y },
        steps: [
          [t`${getAlone('y')} ${move.subtract(term(m, 'x'))}`, math`y = ${d} - ${m}x`],
          ...substitutionSteps([-m, d], [a, b, c]),
          [move.substitute(x, 'x'), math`y = ${d} - ${m}(${x}) = ${y}`],
        ],
      };
    },
    check: isValueAtSolution('y'),
  }),

  gridIn('solution-with-a-pattern', {
    difficulty: 3,
    build(draw) {
      const [n, m, k] = [draw.int(2, 8, 2), draw.int(2, 3), frac(draw.int(3, 19, 2), 2)];
      const [a, b] = draw.distinct(2, 2, 5);
      const [c, d] = [k * n + b * m * n, a * n - m * k * n];
      draw.require(d !== 0);
      const expression = terms(c, [-b * m, 'n']);
      const usePair = t`In both equations, replace \(x\) with \(n\) and \(y\) with \(${m}n\).`;
      const getProductAlone = t`Treat \(kn\) as one letter. Get it alone in the first equation.`;
      return {
        prompt: [
          math`kx + ${b}y = ${c}`,
          math`${a}x - ky = ${d}`,
          t`${say.solutionIs(point('n', term(m, 'n')))} Here \(k\) and \(n\) are constants. ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [n, slip.otherValue('n', 'k')],
          [k * n, slip.otherValue('kn', 'k')],
        ],
        hints: [usePair, getProductAlone],
        where: { n, k },
        steps: [
          [usePair, math`kn + ${b * m}n = ${c}`, math`${a}n - ${m}kn = ${d}`],
          [getProductAlone, math`kn = ${expression}`],
          [say.intoSecond(expression, 'kn'), math`${a}n - ${m}(${expression}) = ${d}`],
          [
            t`${move.distribute(-m)} ${move.combine}`,
            math`${poly([a + b * m * m, -m * c], 'n')} = ${d}`,
          ],
          ...undoSteps([a + b * m * m, -m * c], d, 'n'),
          [move.substitute(n, 'n'), math`${n}k = ${c} - ${b * m}(${n}) = ${k * n}`],
          [move.divide(n), math`k = ${k}`],
        ],
      };
    },
    check(k, { equations, formulas }) {
      const { count, x, y } = solveSystem(equations, { k });
      return count === 1 && near(valueOf(formulas[2], { n: x }), [x, y]);
    },
  }),

  mcq('answer-with-a-constant', {
    difficulty: 3,
    build(draw) {
      const [a, b, c] = draw.sample([2, 3, 5, 7], 3);
      const p = draw.int(2, 6);
      const [top, bottom] = [poly([c, -a * p], 'k'), poly([a, b], 'k')];
      const over = (above, below) => math`\dfrac{${above}}{${below}}`;
      const expression = math`ky + ${p}`;
      const replace = say.intoSecond(expression, 'x');
      return {
        prompt: [
          math`x - ky = ${p}`,
          math`${a}x + ${b}y = ${c}k`,
          t`${say.constantK} ${state.positive('k')} If \((x, y)\) is the solution, which expression must equal \(y\)?`,
        ],
        answer: over(top, bottom),
        wrong: [
          [over(poly([c, -p], 'k'), bottom), slip.firstTermOnly(a)],
          [over(poly([c, a * p], 'k'), bottom), slip.addsInstead(a * p)],
          [over(top, terms(b, [-a, 'k'])), slip.subtractsInstead('ky')],
        ],
        hints: [
          t`Treat \(k\) like any other number. ${getAlone('x')}`,
          t`${replace} ${keepParentheses}`,
        ],
        where: {
          x: `x = k(${c}k - ${a * p})/(${a}k + ${b}) + ${p}`,
          y: `y = (${c}k - ${a * p})/(${a}k + ${b})`,
        },
        steps: [
          [t`${getAlone('x')} ${move.add('ky')}`, math`x = ${expression}`],
          [replace, math`${a}(${expression}) + ${b}y = ${c}k`],
          [move.distribute(a), math`${a}ky + ${a * p} + ${b}y = ${c}k`],
          [move.subtract(a * p), math`${a}ky + ${b}y = ${top}`],
          [
            t`Combine the \(y\)-terms by adding what multiplies \(y\) in each.`,
            math`(${bottom})y = ${top}`,
          ],
          [move.divide(bottom), math`y = ${over(top, bottom)}`],
        ],
      };
    },
    check: (option, { equations }) =>
      [2, 7].every((k) => near(valueOf(option, { k }), solveSystem(equations, { k }).y)),
  }),
];
