import {
  ascending,
  ask,
  equivalent,
  frac,
  gcd,
  gridIn,
  holds,
  isIncreasing,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  percent,
  slip,
  state,
  t,
} from '../../kit/index.js';
import {
  areDistinct,
  areWhole,
  gatherSteps,
  openParentheses,
  undoSteps,
} from '../shared/linearEquationSteps.js';

export const needs = ['two-step-equations', 'distributing', 'adding-fractions'];

export const story = {
  text: t`You and a friend plug in your phones at a café. Yours shows 10 percent, and your fast charger
    adds 2 points every minute. Your friend's shows 40 percent, but an old charger adds only half a
    point every minute. After how many minutes will both phones show the same number?`,
  picture: {
    kind: 'scene',
    description: t`One phone shows 10% and gains 2 points a minute. Another shows 40% and gains half a point a minute.`,
    backdrop: 'cafe',
    props: [
      { prop: 'phone', id: 'yours', at: 17, text: percent(10), label: t`\(+2\) a minute` },
      { prop: 'teen', at: 50, look: 7, pose: 'think' },
      {
        prop: 'phone',
        id: 'theirs',
        at: 83,
        text: percent(40),
        label: t`\(+\frac{1}{2}\) a minute`,
      },
    ],
  },
};

export const worked = {
  where: { x: 20 },
  steps: [
    {
      math: math`2x + 10 = \frac{x}{2} + 40`,
      caption: t`Call the minutes \(x\). The left side is your charge, and the right side is your friend's.`,
    },
    {
      math: [
        math`\changed{2}(2x + 10) = \changed{2}\left(\frac{x}{2} + 40\right)`,
        math`4x + 20 = x + 80`,
      ],
      caption: t`Clear the fraction: multiply both sides by its bottom number. Every term doubles, not only the fraction.`,
    },
    {
      math: math`\changed{3x} + 20 = 80`,
      caption: t`${move.subtract('x')} Now \(x\) is on one side only, and two steps are left.`,
    },
    {
      math: math`3x = \changed{60}`,
      caption: t`${move.subtract(20)} That leaves the \(x\) term alone.`,
    },
    {
      math: math`x = \changed{20}`,
      caption: t`${move.divide(3)} The phones match after 20 minutes.`,
    },
    {
      math: [math`2(20) + 10 = \changed{50}`, math`\frac{20}{2} + 40 = \changed{50}`],
      caption: t`Check each side. Both phones show 50 percent.`,
    },
  ],
};

export const review = {
  points: [
    t`To clear fractions, multiply every term by a number that all the bottoms divide into.`,
    t`Open any parentheses. Then gather the \(x\) terms on one side and the plain numbers on the other.`,
  ],
  trap: t`A term cannot cross the equals sign unchanged. To remove \(+3x\) from one side, subtract \(3x\) from both.`,
};

const keepsSign = (moved) =>
  t`That moves \(${moved}\) to the other side without changing its sign.`;
const clearFractions = (factor) => t`Clear the fractions. ${move.multiply(factor)}`;
const skipsTerm = (skipped, factor) => t`That does not multiply \(${skipped}\) by \(${factor}\).`;
const minusMissesTerm = t`That applies the minus sign to the first term only. Both terms must change sign.`;

export const templates = [
  numericChoice('x-on-both-sides', {
    difficulty: 1,
    build(draw) {
      const [c, gap, x, b] = [
        draw.int(2, 5),
        draw.int(2, 5),
        draw.signed(2, 12),
        draw.signed(2, 15),
      ];
      const [a, d] = [c + gap, gap * x + b];
      draw.require(d !== 0 && areWhole((d - b) / (a + c), (d + b) / gap));
      return {
        prompt: [math`${a}x + ${b} = ${c}x + ${d}`, ask.solution],
        answer: x,
        wrong: [
          [(d - b) / (a + c), keepsSign(math`${c}x`)],
          [(d + b) / gap, keepsSign(b)],
          [d - b, slip.stopsBeforeDividing(gap)],
          [(d - b) * gap, slip.multipliesInstead(gap)],
        ],
        hints: [t`Get \(x\) on one side only. ${move.subtract(math`${c}x`)}`],
        steps: gatherSteps([a, b], [c, d]),
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  mcq('clear-the-fraction', {
    difficulty: 1,
    build(draw) {
      const [n, c, b, d] = [draw.int(2, 6), draw.int(2, 4), draw.int(2, 9), draw.signed(2, 9)];
      const key = [n * b, n * c, n * d];
      const mistakes = [
        [[b, n * c, n * d], skipsTerm(b, n)],
        [[n * b, n * c, d], skipsTerm(d, n)],
        [[n * b, c, d], slip.oneSideOnly],
        [[b, c, d], t`That multiplies only the fraction by \(${n}\).`],
      ];
      const equationOf = ([left, rate, right]) => math`x + ${left} = ${rate}x + ${right}`;
      const solutionOf = ([left, rate, right]) => frac(left - right, rate - 1);
      draw.require(areDistinct(solutionOf(key), ...mistakes.map(([parts]) => solutionOf(parts))));
      return {
        prompt: [
          math`\frac{x}{${n}} + ${b} = ${c}x + ${d}`,
          t`Which equation has the same solution as the given equation?`,
        ],
        answer: equationOf(key),
        wrong: mistakes.map(([parts, why]) => [equationOf(parts), why]),
        hints: [t`There are four terms. Multiply each one by \(${n}\).`],
        steps: [
          [move.multiply(n), math`${n}\left(\frac{x}{${n}} + ${b}\right) = ${n}(${c}x + ${d})`],
          [move.distribute(n), equationOf(key)],
        ],
      };
    },
    check: (option, { equations: [equation] }) => equivalent(option, equation),
  }),

  orderSteps('lines-of-a-solution', {
    difficulty: 2,
    build(draw) {
      const [n, gap, b, x] = [draw.int(2, 5), draw.int(2, 4), draw.int(1, 5), draw.int(2, 9)];
      const a = n + gap;
      const d = (a * (x + b)) / n - x;
      draw.require(gcd(a, n) === 1 && areWhole(d));
      const cleared = math`${a}(x + ${b}) = ${n}x + ${n * d}`;
      const opened = math`${a}x + ${a * b} = ${n}x + ${n * d}`;
      return {
        prompt: ask.orderToSolve(math`${frac(a, n)}(x + ${b}) = x + ${d}`),
        answer: [
          cleared,
          opened,
          math`${gap}x + ${a * b} = ${n * d}`,
          math`${gap}x = ${gap * x}`,
          math`x = ${x}`,
        ],
        hints: [t`Each line is one move from the line before. Start by clearing the fraction.`],
        steps: [
          [move.multiply(n), cleared],
          [move.distribute(a), opened],
          ...gatherSteps([a, a * b], [n, n * d]),
        ],
      };
    },
    check(lines, { equations: [equation] }) {
      const operationsIn = (line) => [...line.matchAll(/[(+]|\d(?=[x(])/g)].length;
      return (
        isIncreasing(lines.map(operationsIn).reverse()) &&
        lines.every((line) => equivalent(line, equation))
      );
    },
  }),

  gridIn('minus-before-parentheses', {
    difficulty: 2,
    build(draw) {
      const [a, c] = draw.distinct(2, 2, 6);
      const [start, b, x] = [draw.int(3, 15), draw.int(2, 7), draw.signed(2, 9)];
      const total = start + a * b;
      const d = total - (a + c) * x;
      draw.require(d !== 0 && Math.abs(d) < 50);
      return {
        prompt: [math`${start} - ${a}(x - ${b}) = ${c}x + ${d}`, ask.solution],
        answer: x,
        wrong: [
          [frac(start - a * b - d, a + c), minusMissesTerm],
          [frac(start - b - d, a + c), slip.firstTermOnly(-a)],
          [frac(total - d, a - c), keepsSign(math`${c}x`)],
        ],
        hints: [move.distribute(-a)],
        steps: [
          [move.distribute(-a), math`${start} - ${a}x + ${a * b} = ${c}x + ${d}`],
          [move.combine, math`${-a}x + ${total} = ${c}x + ${d}`],
          ...gatherSteps([-a, total], [c, d]),
        ],
      };
    },
    check: (x, { equations }) => holds(equations, { x }),
  }),

  numericChoice('one-drains-one-fills', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [fill, drain] = ascending(draw.distinct(2, 2, 9));
      const [minutes, low] = [draw.int(6, 24), (fill + drain) * draw.int(2, 6)];
      const gap = (fill + drain) * minutes;
      const high = low + gap;
      draw.require(areWhole(gap / (drain - fill), gap / drain));
      return {
        prompt: t`One tank holds ${high} liters of water and loses ${drain} liters per minute. Another holds ${low} liters and gains ${fill} liters per minute. After how many minutes will the tanks hold equal amounts?`,
        answer: minutes,
        wrong: [
          [gap / (drain - fill), keepsSign(math`${fill}x`)],
          [(high + low) / (fill + drain), keepsSign(low)],
          [gap / drain, t`That forgets that the second tank is filling.`],
          [
            low / (fill + drain),
            t`That uses the second tank's ${low} liters instead of the gap between the tanks.`,
          ],
        ],
        hints: [
          t`After \(x\) minutes, the first tank holds \(${high} - ${drain}x\) liters. What does the second hold?`,
        ],
        steps: [
          [
            t`Set the two amounts after \(x\) minutes equal.`,
            math`${low} + ${fill}x = ${high} - ${drain}x`,
          ],
          ...gatherSteps([fill, low], [-drain, high]),
        ],
        where: { x: minutes },
      };
    },
    check: (minutes, { numbers: [high, drain, low, fill] }) =>
      near(high - drain * minutes, low + fill * minutes),
  }),

  gridIn('solution-tied-to-a-constant', {
    difficulty: 3,
    build(draw) {
      const [a, b] = ascending(draw.distinct(2, 2, 5));
      const [k, d] = [draw.int(3, 14), draw.int(2, 9)];
      const x = 2 * k - d;
      const [rate, rest] = [3 * b - a, (a - b) * d];
      const cleared = rate * k + rest;
      const c = cleared / (a * b);
      draw.require(gcd(a, b) === 1 && areWhole(c));
      const substitute = move.substitute(math`2k - ${d}`, 'x');
      return {
        prompt: [
          math`\frac{x + k}{${a}} - \frac{x - k}{${b}} = ${c}`,
          t`${state.constant('k')} The solution is ${d} less than twice \(k\). ${ask.valueOf('x')}`,
        ],
        answer: x,
        wrong: [
          [k, slip.otherValue('k', 'x')],
          [frac(2 * (cleared + (a + b) * d), rate).sub(d), minusMissesTerm],
        ],
        hints: [substitute, t`${clearFractions(a * b)} Keep each top in parentheses.`],
        steps: [
          [
            t`${substitute} ${move.combine}`,
            math`\frac{3k - ${d}}{${a}} - \frac{k - ${d}}{${b}} = ${c}`,
          ],
          [clearFractions(a * b), math`${b}(3k - ${d}) - ${a}(k - ${d}) = ${cleared}`],
          [openParentheses, math`${3 * b}k - ${b * d} - ${a}k + ${a * d} = ${cleared}`],
          [move.combine, math`${rate}k + ${rest} = ${cleared}`],
          ...undoSteps([rate, rest], cleared, 'k'),
          [move.substitute(k, 'k'), math`x = 2(${k}) - ${d} = ${x}`],
        ],
        where: { x, k },
      };
    },
    check: (x, { equations, numbers: [less] }) => holds(equations, { x, k: (x + less) / 2 }),
  }),

  gridIn('fraction-of-what-is-left', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [p, q] = draw.distinct(2, 3, 5);
      const second = p * draw.int(6, 14);
      const [kept, parts] = [q - 1, 2 * q - 1];
      const [first, pages] = [kept * second, parts * second];
      const extra = first - pages / p;
      draw.require(extra < 70);
      const naming = t`Say the book has \(x\) pages, and \(y\) of them are read on Friday.`;
      const sunday = t`Friday leaves \(x - y\) pages, and ${frac(kept, q)} of those are read on Sunday.`;
      return {
        prompt: t`On Friday, a student reads ${frac(1, p)} of a book and then ${extra} more pages. On Saturday, the student reads ${frac(1, q)} of the remaining pages. On Sunday, the student finishes by reading as many pages as on Friday. How many pages does the book have?`,
        answer: pages,
        wrong: [
          [first, t`That is the number of pages read on Friday.`],
          [pages - first, t`That is the number of pages left after Friday.`],
          [pages / p, t`That is only ${frac(1, p)} of the book.`],
        ],
        hints: [naming, sunday],
        steps: [
          [naming, math`y = \frac{x}{${p}} + ${extra}`],
          [t`${sunday} That must match Friday.`, math`${frac(kept, q)}(x - y) = y`],
          [t`${move.multiply(q)} ${openParentheses}`, math`${kept}x - ${kept}y = ${q}y`],
          [move.add(math`${kept}y`), math`${kept}x = ${parts}y`],
          [
            t`${move.substitute(math`\frac{x}{${p}} + ${extra}`, 'y')} ${openParentheses}`,
            math`${kept}x = \frac{${parts}x}{${p}} + ${parts * extra}`,
          ],
          [move.multiply(p), math`${p * kept}x = ${parts}x + ${p * parts * extra}`],
          ...gatherSteps([p * kept, 0], [parts, p * parts * extra]),
        ],
        where: { x: pages, y: first },
      };
    },
    check(pages, { numbers: [fridayShare, extra, saturdayShare] }) {
      const friday = pages * fridayShare + extra;
      const saturday = (pages - friday) * saturdayShare;
      return near(friday + saturday + friday, pages);
    },
  }),
];
