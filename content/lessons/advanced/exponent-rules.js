import {
  ascending,
  ask,
  equivalent,
  frac,
  gridIn,
  holds,
  isIncreasing,
  matchPairs,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  orderSteps,
  solve,
  state,
  t,
  valueOf,
} from '../../kit/index.js';

export const needs = ['signed-numbers', 'powers-and-roots', 'variables-and-like-terms'];

export const story = {
  text: t`In a photo app, each tap on "zoom in" doubles the width of your picture. Each tap on
    "zoom out" halves it. You zoom in 3 times, then 2 more times. That is too close, so you zoom
    out 7 times. How wide is the picture now, compared with how it started?`,
  picture: {
    kind: 'scene',
    description: t`The same photo three times, each twice as wide as the one before.`,
    backdrop: 'desk',
    props: [
      { prop: 'photo', id: 'start', at: 11, size: 0.45, label: t`Start` },
      { prop: 'photo', id: 'once', at: 33, size: 0.9, label: math`\times 2` },
      { prop: 'photo', id: 'twice', at: 72, size: 1.8, label: math`\times 2 \times 2` },
    ],
    notes: [{ text: [t`Zoom in: 3, then 2`, t`Zoom out: 7`], at: 28, up: 50 }],
  },
};

const widthsAt = (exponent) => ({
  kind: 'table',
  description: t`Powers of 2 and their values. Each is half of the one before.`,
  head: [math`2^2`, math`2^1`, math`2^0`, math`2^{-1}`, math`2^{-2}`],
  rows: [[4, 2, 1, math`\frac{1}{2}`, math`\frac{1}{4}`]],
  highlight: [{ column: 2 - exponent }],
});

export const worked = {
  steps: [
    {
      math: math`2 \cdot 2 \cdot 2 = \changed{2^3}`,
      caption: t`Three taps double the width three times. Write that as the power \(2^3\). The 2 is called the base. The exponent, 3, counts how many twos are multiplied.`,
    },
    {
      math: math`2^3 \cdot 2^2 = 2^{\changed{3 + 2}} = 2^5`,
      caption: t`The next taps multiply the width by \(2^2\). That makes five doublings in all. So to multiply powers of the same base, add the exponents.`,
    },
    {
      math: math`\frac{2^5}{2^7} = 2^{\changed{5 - 7}} = 2^{-2}`,
      caption: t`Seven zooms out divide the width by \(2^7\). Each one undoes a doubling. So to divide powers of the same base, subtract the exponents.`,
    },
    {
      math: math`2^{5 - \changed{5}} = 2^0 = \changed{1}`,
      caption: t`What does \(2^{-2}\) mean? Go slowly. After 5 of the zooms out, you are back at the starting width. So an exponent of 0 gives 1.`,
      figure: widthsAt(0),
    },
    {
      math: math`2^{-2} = \changed{\frac{1}{2^2}} = \frac{1}{4}`,
      caption: t`The last 2 taps halve it twice more, so a negative exponent means divide. Your picture is \(\frac{1}{4}\) as wide as it started.`,
      figure: widthsAt(-2),
    },
    {
      math: math`(2^3)^4 = 2^{\changed{3 \cdot 4}} = 2^{12}`,
      caption: t`What if you had done your first 3 taps 4 times over? That is 12 taps. So for a power of a power, multiply the exponents.`,
      figure: null,
    },
  ],
};

const rule = {
  product: t`To multiply powers of the same base, add the exponents.`,
  quotient: t`To divide powers of the same base, subtract the exponents.`,
  power: t`For a power of a power, multiply the exponents.`,
  negative: t`A negative exponent means 1 divided by the power.`,
};

export const review = {
  points: [
    [rule.product, math`x^a \cdot x^b = x^{a + b}`],
    [t`${rule.quotient} ${rule.power}`, math`\frac{x^a}{x^b} = x^{a - b}`, math`(x^a)^b = x^{ab}`],
    t`${rule.negative} So \(5^{-2}\) is \(\frac{1}{25}\), which is not a negative number. And \(5^0 = 1\).`,
  ],
  trap: t`\(x^2 \cdot x^3\) is \(x^5\), not \(x^6\). If you forget a rule, write the powers out and count: \((x \cdot x)(x \cdot x \cdot x)\).`,
};

export const templates = [
  mcq('multiply-two-terms', {
    difficulty: 1,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 7);
      const [m, n] = draw.distinct(2, 2, 7);
      return {
        prompt: ask.equivalentTo(math`(${a}x^${m})(${b}x^${n})`),
        answer: math`${a * b}x^${m + n}`,
        wrong: [
          [math`${a * b}x^${m * n}`, t`That multiplies the exponents. ${rule.product}`],
          [
            math`${a + b}x^${m + n}`,
            t`That adds \(${a}\) and \(${b}\). They are not exponents, so multiply them.`,
          ],
          [
            math`${a + b}x^${m * n}`,
            t`That swaps the two jobs. Multiply the numbers in front, and add the exponents.`,
          ],
        ],
        hints: [
          t`Multiply \(${a}\) by \(${b}\) first. Then count how many times \(x\) is multiplied in all.`,
        ],
        steps: [
          t`Multiply the numbers in front: \(${a} \cdot ${b} = ${a * b}\).`,
          [rule.product, math`x^${m} \cdot x^${n} = x^{${m} + ${n}} = x^${m + n}`],
          t`Put the parts together to get \(${a * b}x^${m + n}\).`,
        ],
      };
    },
    check: (option, { formulas: [product] }) => equivalent(option, product),
  }),

  matchPairs('which-rule-fits', {
    difficulty: 1,
    build(draw) {
      const n = draw.int(2, 4);
      const m = n * draw.int(3, 6);
      const [product, quotient, power] = [
        math`x^${m} \cdot x^${n}`,
        math`\frac{x^${m}}{x^${n}}`,
        math`(x^${m})^${n}`,
      ];
      return {
        prompt: t`${state.positive('x')} ${ask.matchEquivalent}`,
        answer: [
          [product, math`x^${m + n}`],
          [quotient, math`x^${m - n}`],
          [power, math`x^${m * n}`],
          [math`x^${m} + x^${m}`, math`2x^${m}`],
        ],
        hints: [
          t`Picture \(x^${m}\) as ${m} copies of \(x\), multiplied. How many copies does each expression end up with?`,
        ],
        steps: [
          [rule.product, math`${product} = x^{${m} + ${n}} = x^${m + n}`],
          [rule.quotient, math`${quotient} = x^{${m} - ${n}} = x^${m - n}`],
          [rule.power, math`${power} = x^{${m} \cdot ${n}} = x^${m * n}`],
          [
            t`Adding like terms only counts them. The exponent stays the same.`,
            math`x^${m} + x^${m} = 2x^${m}`,
          ],
        ],
      };
    },
    check: (left, right) => equivalent(left, right),
  }),

  orderSteps('zero-and-negative-exponents', {
    difficulty: 1,
    build(draw) {
      const [base, other] = [draw.int(2, 6), draw.int(7, 12)];
      return {
        prompt: ask.orderByValue,
        answer: [0, math`${base}^{-2}`, math`${base}^{-1}`, math`${other}^0`, math`${base}^2`],
        hints: [t`Write \(${base}^{-2}\) as a fraction. Is it above or below zero?`],
        steps: [
          [
            rule.negative,
            math`${base}^{-2} = \frac{1}{${base}^2} = ${frac(1, base ** 2)}`,
            math`${base}^{-1} = ${frac(1, base)}`,
          ],
          t`An exponent of 0 gives 1, so \(${other}^0 = 1\). Last, \(${base}^2 = ${base ** 2}\).`,
          [
            t`Now put the values in order.`,
            math`0 < ${frac(1, base ** 2)} < ${frac(1, base)} < 1 < ${base ** 2}`,
          ],
        ],
      };
    },
    check: (items) => isIncreasing(items.map(valueOf)),
  }),

  multiSelect('many-ways-to-write-it', {
    difficulty: 2,
    build(draw) {
      const [a, b] = ascending(draw.distinct(2, 2, 5));
      const n = a * b;
      const right = draw.sample(
        [
          [math`(x^${a})^${-b}`, rule.power, math`${a} \cdot ${-b}`],
          [math`\frac{x^${a}}{x^${a + n}}`, rule.quotient, math`${a} - ${a + n}`],
          [math`x^${b} \cdot x^${-n - b}`, rule.product, math`${b} + (${-n - b})`],
        ],
        draw.int(2, 3),
      );
      const wrong = [
        [
          math`-x^${n}`,
          t`That is a negative number. The minus sign belongs in the exponent: \(x^${-n}\).`,
        ],
        [math`x^${a} \cdot x^${-b}`, t`${rule.product} This one is \(x^${a - b}\).`],
        [math`\frac{x^${a}}{x^${a * n}}`, t`${rule.quotient} This one is \(x^${a - a * n}\).`],
      ];
      return {
        prompt: t`${state.positive('x')} ${ask.selectEquivalent(math`\frac{1}{x^${n}}`)}`,
        answer: right.map(([expression]) => expression),
        wrong: draw.sample(wrong, 5 - right.length),
        hints: [
          t`Write \(\frac{1}{x^${n}}\) with a negative exponent. Then write each option as one power of \(x\).`,
        ],
        steps: [
          [rule.negative, math`\frac{1}{x^${n}} = x^${-n}`],
          ...right.map(([expression, reason, exponent]) => [
            reason,
            math`${expression} = x^${exponent} = x^${-n}`,
          ]),
        ],
      };
    },
    check: (option, { formulas: [target] }) => equivalent(option, target),
  }),

  mcq('power-then-quotient', {
    difficulty: 2,
    build(draw) {
      const [a, n] = [draw.int(2, 5), draw.int(2, 3)];
      const [m, p] = draw.distinct(2, 3, 7);
      const [top, front] = [math`(${a}x^${m})^${n}`, a ** n];
      const wrongSign = t`That subtracts \(${p}\). The exponent below is \(${-p}\), and subtracting a negative adds.`;
      const wrongFront = t`That multiplies \(${a}\) by \(${n}\). You need the power \(${a}^${n} = ${front}\).`;
      draw.require(m * n > p);
      return {
        prompt: t`${state.positive('x')} ${ask.equivalentTo(math`\frac{${top}}{x^${-p}}`)}`,
        answer: math`${front}x^${m * n + p}`,
        wrong: [
          [math`${front}x^${m * n - p}`, wrongSign],
          [math`${a * n}x^${m * n + p}`, wrongFront],
          // Without an option that makes both mistakes, the commonest parts would spell the key.
          [math`${a * n}x^${m * n - p}`, [wrongFront, wrongSign]],
        ],
        hints: [
          t`Start with the top. The exponent \(${n}\) applies to both \(${a}\) and \(x^${m}\).`,
        ],
        steps: [
          [
            t`Everything multiplied inside the parentheses gets the exponent. ${rule.power}`,
            math`${top} = ${a}^${n} \cdot x^{${m} \cdot ${n}} = ${front}x^${m * n}`,
          ],
          [
            rule.quotient,
            math`\frac{${front}x^${m * n}}{x^${-p}} = ${front}x^{${m * n} - ${-p}} = ${front}x^${m * n + p}`,
          ],
        ],
      };
    },
    check: (option, { formulas: [quotient] }) => equivalent(option, quotient),
  }),

  gridIn('hidden-common-base', {
    difficulty: 3,
    build(draw) {
      const base = draw.pick([2, 3]);
      const [m, n] = draw.shuffle(
        draw.pick([
          [2, 3],
          [3, 4],
        ]),
      );
      const [exponent, scale] = [draw.signed(2, 4), draw.int(2, 3)];
      const answer = frac(base).pow(exponent);
      const [quotient, chunk] = [math`\frac{${base ** m}^a}{${base ** n}^b}`, math`${m}a - ${n}b`];
      return {
        prompt: ask.ifThenValueOf(
          math`${scale * n}b - ${scale * m}a = ${-scale * exponent}`,
          quotient,
        ),
        answer,
        wrong: [
          [
            answer.inverse(),
            t`That has the wrong sign in the exponent. The equation gives \(${n}b - ${m}a\), and you need its opposite.`,
          ],
          [
            exponent,
            t`That is only the exponent. The question asks for the whole power, \(${base}^${exponent}\).`,
          ],
          [
            base * exponent,
            t`That multiplies \(${base}\) by \(${exponent}\). You need the power \(${base}^${exponent} = ${answer}\).`,
          ],
        ],
        hints: [
          t`You cannot find \(a\) and \(b\), and you do not need to. Write \(${base ** m}\) and \(${base ** n}\) as powers of the same base.`,
          t`The fraction equals \(${base}^${chunk}\). Divide the given equation by a number that turns its left side into that exponent.`,
        ],
        steps: [
          [
            t`Write each base as a power of \(${base}\). ${rule.power}`,
            math`${quotient} = \frac{(${base}^${m})^a}{(${base}^${n})^b} = \frac{${base}^{${m}a}}{${base}^{${n}b}}`,
          ],
          [rule.quotient, math`= ${base}^${chunk}`],
          [
            t`That exponent is hiding in the given equation. ${move.divide(-scale)}`,
            math`${chunk} = ${exponent}`,
          ],
          [move.substitute(exponent, chunk), math`${base}^${exponent} = ${answer}`],
        ],
      };
    },
    check: (value, { formulas: [equation, quotient] }) =>
      [0, 1].every((b) => near(value, valueOf(quotient, { a: solve(equation, { b })[0], b }))),
  }),

  numericChoice('difference-of-powers', {
    difficulty: 3,
    build(draw) {
      const [base, gap] = draw.pick([
        [2, 3],
        [2, 4],
        [3, 2],
        [5, 2],
      ]);
      const k = draw.int(5, 12);
      const [square, copies] = [base ** 2, base ** gap - 1];
      const n = 2 * k + 1;
      return {
        prompt: [
          math`${base}^{n + ${gap}} - ${base}^n = ${copies * base} \cdot ${square}^${k}`,
          ask.solution,
        ],
        answer: n,
        wrong: [
          [
            2 * k,
            t`That loses a factor of \(${base}\). Dividing \(${copies * base}\) by \(${copies}\) leaves \(${base}\), which adds 1 to the exponent.`,
          ],
          [
            k + 1,
            t`That treats \(${square}^${k}\) as \(${base}^${k}\). The bases must match before you compare exponents.`,
          ],
          [
            2 * k + base,
            t`That adds \(${base}\) to the exponent. Multiplying by one more \(${base}\) adds only 1.`,
          ],
          [
            2 * k * base,
            t`That multiplies the exponent by \(${base}\). Multiplying by one more \(${base}\) adds only 1.`,
          ],
        ],
        hints: [
          t`There is no rule for subtracting powers. Split \(${base}^{n + ${gap}}\) into \(${base}^${gap} \cdot ${base}^n\) to get like terms.`,
          t`The left side is \(${copies} \cdot ${base}^n\). Divide by \(${copies}\), then write the right side as one power of \(${base}\).`,
        ],
        steps: [
          [
            t`Added exponents come from multiplying, so split the first power.`,
            math`${base}^{n + ${gap}} = ${base}^${gap} \cdot ${base}^n = ${base ** gap} \cdot ${base}^n`,
          ],
          [
            t`That is ${base ** gap} copies of \(${base}^n\). Taking one copy away leaves ${copies}.`,
            math`${copies} \cdot ${base}^n = ${copies * base} \cdot ${square}^${k}`,
          ],
          [move.divide(copies), math`${base}^n = ${base} \cdot ${square}^${k}`],
          [
            t`Write \(${square}\) as \(${base}^2\). ${rule.power}`,
            math`${base}^n = ${base} \cdot (${base}^2)^${k} = ${base} \cdot ${base}^${2 * k}`,
          ],
          t`One more factor of \(${base}\) makes \(${base}^${n}\), so \(n = ${n}\).`,
        ],
        where: { n },
      };
    },
    check: (n, { equations }) => holds(equations, { n }),
  }),
];
