import {
  ascending,
  equivalent,
  holds,
  list,
  matchPairs,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  point,
  poly,
  range,
  slip,
  solve,
  sum,
  t,
  verbatim,
} from '../../kit/index.js';

export const needs = ['words-to-math', 'two-step-equations'];

// The test is in English, so these stay in English in every translation.
const constant = verbatim('constant');
const integer = verbatim('integer');
const atMost = verbatim('at most');
const atLeast = verbatim('at least');
const noMoreThan = verbatim('no more than');
const exceeds = verbatim('exceeds');
const fewerThan = verbatim('fewer than');
const mustBe = verbatim('must be');
const couldBe = verbatim('could be');
const inTermsOf = verbatim('in terms of');
const greatestPossible = verbatim('greatest possible');
const leastPossible = verbatim('least possible value');
const forAll = verbatim('for all values of');

export const story = {
  text: t`Your team is ordering shirts. The bill for \(x\) shirts is \(kx + 6\) dollars, where \(k\) is
    a "${constant}". Four shirts cost $38. You can spend "${atMost}" $65. What is the
    "${greatestPossible}" number of shirts? The math here is short. The hard part is the test's
    English, so take it one phrase at a time.`,
  picture: {
    kind: 'scene',
    description: t`Four team shirts cost $38. A teenager has $65 to spend.`,
    backdrop: 'shop',
    props: [
      { prop: 'shirt', at: 28, count: 4, perRow: 2, color: 'teal', label: t`4 shirts: $38` },
      { prop: 'teen', at: 78, pose: 'hold', flip: true, look: 6 },
      { prop: 'cash', heldBy: 'teen', label: money(65) },
    ],
  },
};

const glossary = (rows) => ({
  kind: 'table',
  description: t`Phrases from the test, and what they mean.`,
  head: [t`The test says`, t`It means`],
  rows: rows.map(([phrase, meaning]) => [t`"${phrase}"`, meaning]),
});

const fixedNumber = t`A "${constant}" is one fixed number. It stays the same when \(x\) changes.`;
const integerMeans = t`An "${integer}" has no fraction part. It can be positive, negative or zero.`;
const mustOrCould = t`The phrase "${mustBe}" means true in every allowed case. The phrase "${couldBe}" needs only one case.`;
const readAgain = t`Before you answer, read the last sentence again. It names the number to give.`;

export const worked = {
  where: { k: 8 },
  given: math`8x + 6 \le 65`,
  steps: [
    {
      math: math`4k + 6 = 38`,
      caption: t`${fixedNumber} To find it, use the fact that 4 shirts cost $38.`,
      figure: glossary([[constant, t`One fixed number`]]),
    },
    {
      math: [math`4k = 32`, math`k = \changed{8}`],
      caption: t`${move.subtract(6)} ${move.divide(4)} Now \(k\) is 8 for every order, big or small.`,
    },
    {
      math: math`8x + 6 \changed{\le} 65`,
      caption: t`Spending "${atMost}" $65 means $65 or less. Each of these phrases stands for one sign.`,
      figure: glossary([
        [atMost, math`\le`],
        [noMoreThan, math`\le`],
        [atLeast, math`\ge`],
        [fewerThan, math`<`],
        [exceeds, math`>`],
      ]),
    },
    {
      math: [math`8x \le 59`, math`x \le \changed{7.375}`],
      caption: t`${move.subtract(6)} ${move.divide(8)} A number of shirts is an "${integer}", so the answer is 7.`,
      figure: glossary([
        [integer, t`No fraction part, like \(-2\), 0 or 7`],
        [greatestPossible, t`The largest that is allowed`],
      ]),
    },
    {
      caption: t`Your order "${couldBe}" 5 shirts, but it does not have to be. It "${mustBe}" fewer than 8 shirts, with no exceptions.`,
      figure: glossary([
        [couldBe, t`True in one case or more`],
        [mustBe, t`True in every case`],
      ]),
    },
    {
      caption: t`${readAgain} Here that was 7, not 8 or 7.375. Watch for these words too.`,
      figure: glossary([
        [verbatim('sum'), t`The result of adding`],
        [verbatim('product'), t`The result of multiplying`],
        [verbatim('y in terms of x'), t`\(y\) alone on one side, \(x\) on the other`],
      ]),
    },
  ],
};

export const review = {
  points: [fixedNumber, integerMeans, readAgain],
  trap: t`${mustOrCould} One example that works does not show that something is always true.`,
};

const LIMITS = [
  ['at least', '\\ge', (x, n) => Math.min(x, n) === n, (n) => t`That means ${n} or more.`],
  ['no more than', '\\le', (x, n) => Math.max(x, n) === n, (n) => t`That means ${n} or less.`],
  ['exceeds', '>', (x, n) => x - n >= 1, (n) => t`That means above ${n}, and not equal to it.`],
  ['fewer than', '<', (x, n) => n - x >= 1, (n) => t`That means under ${n}, and not equal to it.`],
];

const ASKED_OF_SOLUTIONS = {
  'sum of the solutions': sum,
  'product of the solutions': ([first, second]) => first * second,
  'positive solution': (solutions) => solutions.find((x) => x > 0),
  'negative solution': (solutions) => solutions.find((x) => x < 0),
};

export const templates = [
  numericChoice('a-constant-stays-fixed', {
    difficulty: 1,
    build(draw) {
      const [k, first, second] = draw.distinct(3, 2, 9);
      const b = draw.int(2, 12);
      const answer = k * second + b;
      return {
        prompt: t`In \(y = kx + ${b}\), \(k\) is a "${constant}". When \(x\) is ${first}, \(y\) is ${k * first + b}. What is \(y\) when \(x\) is ${second}?`,
        answer,
        wrong: [
          [k * second, t`That leaves out the last term, \(${b}\).`],
          [k, slip.otherValue('k', 'y')],
          [second ** 2 + b, t`That puts ${second} in place of \(k\) too. ${fixedNumber}`],
        ],
        hints: [t`Use the first pair of values to find \(k\).`],
        steps: [
          [
            t`Use the first pair of values to find \(k\).`,
            math`${first}k + ${b} = ${k * first + b}`,
          ],
          [
            t`${move.subtract(b)} ${move.divide(first)}`,
            math`${first}k = ${k * first}`,
            math`k = ${k}`,
          ],
          [
            t`Keep the same \(k\). ${move.substitute(second, 'x')}`,
            math`${k}(${second}) + ${b} = ${answer}`,
          ],
        ],
        where: { k },
      };
    },
    check(answer, { equations: [rule], numbers: [x, y, nextX] }) {
      const [k] = solve(rule, { x, y });
      return holds(rule, { k, x: nextX, y: answer });
    },
  }),

  matchPairs('phrase-to-sign', {
    difficulty: 1,
    build(draw) {
      const n = draw.int(12, 40);
      const phraseOf = (words) => verbatim(`${words} ${n}`);
      return {
        prompt: t`Each phrase describes a number \(x\). Match it to its inequality.`,
        answer: LIMITS.map(([words, sign, allows]) => [
          t`"${phraseOf(words)}"`.means((x) => allows(x, n)),
          math`x ${sign} ${n}`,
        ]),
        hints: [t`Ask two things. Is ${n} itself allowed? Is ${n + 1} allowed?`],
        steps: LIMITS.map(([words, sign, , meaning]) => [
          t`The test says "${phraseOf(words)}". ${meaning(n)}`,
          math`x ${sign} ${n}`,
        ]),
      };
    },
    check: (allows, inequality) =>
      range(10, 42).every((x) => allows(x) === holds(inequality, { x })),
  }),

  numericChoice('give-what-is-asked', {
    difficulty: 2,
    build(draw) {
      const [high, depth] = draw.distinct(2, 2, 9);
      const low = -depth;
      const [asked, ...others] = draw.shuffle([
        ['sum of the solutions', high + low, math`${low} + ${high} = ${high + low}`],
        ['product of the solutions', high * low, math`${low} \times ${high} = ${high * low}`],
        ['positive solution', high, math`x = ${high}`],
        ['negative solution', low, math`x = ${low}`],
      ]);
      const [phrase, answer, working] = asked;
      const wanted = t`The question asks for the "${verbatim(phrase)}".`;
      return {
        prompt: [
          math`${poly([1, -high - low, high * low])} = 0`,
          t`For the given equation, what is the "${verbatim(phrase)}"?`,
        ],
        answer,
        wrong: others.map(([name, value]) => [
          value,
          t`That is the "${verbatim(name)}". ${wanted}`,
        ]),
        hints: [t`Find both solutions by factoring or graphing. Then read the question again.`],
        steps: [
          [
            t`Factor with two numbers that multiply to \(${high * low}\) and add to \(${-high - low}\).`,
            math`(x + ${depth})(x - ${high}) = 0`,
          ],
          t`One factor must be 0, so the solutions are \(${low}\) and \(${high}\).`,
          [wanted, working],
        ],
        where: { x: [low, high] },
      };
    },
    check(value, { text, equations: [equation] }) {
      const [, phrase] = text.match(/“(.*)”/);
      return near(value, ASKED_OF_SOLUTIONS[phrase](solve(equation)));
    },
  }),

  mcq('in-terms-of', {
    difficulty: 2,
    comparesForm: true,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 9);
      const alone = t`The letter before "${inTermsOf}" must stand alone. Here that is \(q\).`;
      return {
        prompt: [
          math`p - ${a}q = ${b}`,
          t`Which equation expresses "${verbatim('q in terms of p')}"?`,
        ],
        answer: math`q = \frac{p - ${b}}{${a}}`,
        wrong: [
          [math`p = ${a}q + ${b}`, t`That is true, but it has \(p\) alone. ${alone}`],
          [math`q = \frac{p + ${b}}{${a}}`, slip.addsInstead(b)],
          [math`q = ${a}(p - ${b})`, slip.multipliesInstead(a)],
        ],
        hints: [alone],
        steps: [
          [t`${alone} ${move.add(math`${a}q`)}`, math`p = ${a}q + ${b}`],
          [move.subtract(b), math`p - ${b} = ${a}q`],
          [move.divide(a), math`q = \frac{p - ${b}}{${a}}`],
        ],
      };
    },
    check: (option, { text, equations: [given] }) =>
      text.includes(`${option.split(' = ')[0]} in terms of`) && equivalent(option, given),
  }),

  mcq('must-or-could', {
    difficulty: 2,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 7);
      const fails = (x, y) =>
        t`That "${couldBe}" true, but it is false when \(x = ${x}\) and \(y = ${y}\).`;
      const [answer, reason] = draw.pick([
        [math`xy < 0`, t`A negative times a positive is always negative.`],
        [math`x - y < 0`, t`A negative minus a positive is always negative.`],
        [math`y - x > 0`, t`A positive minus a negative is always positive.`],
      ]);
      return {
        prompt: t`If \(x < ${-a}\) and \(y > ${b}\), which statement "${mustBe}" true?`,
        answer,
        wrong: [
          [math`x + y > 0`, fails(-20, b + 1)],
          [math`x + y < 0`, fails(-a - 1, 20)],
          [math`y > ${a + b}`, fails(-a - 1, b + 1)],
          [math`x^2 < y^2`, fails(-20, b + 1)],
        ],
        hints: [
          t`Try to make each statement false. Use a number far from 0 for one letter at a time.`,
        ],
        steps: [
          mustOrCould,
          [t`Here \(x\) is always negative and \(y\) is always positive. ${reason}`, answer],
          t`Each of the other statements is false when \((x, y)\) is ${point(-20, b + 1)} or ${point(-a - 1, 20)}.`,
        ],
      };
    },
    check(statement, { equations: [forX, forY] }) {
      const tries = range(-15, 15);
      const xs = tries.filter((x) => holds(forX, { x }));
      const ys = tries.filter((y) => holds(forY, { y }));
      return xs.every((x) => ys.every((y) => holds(statement, { x, y })));
    },
  }),

  numericChoice('every-word-matters', {
    difficulty: 3,
    build(draw) {
      const [m, product] = [draw.int(2, 5), draw.pick([6, 10, 14, 15, 21])];
      const divisors = range(1, product).filter((n) => product % n === 0);
      const totals = divisors.map((a) => a + (m * product) / a);
      const answer = -totals[0];
      const matching = t`If an equation is true "${forAll}" \(x\), both sides are the same expression. Multiply out and match the terms.`;
      return {
        prompt: [
          math`(${m}x + a)(x + b) = ${m}x^2 + kx + ${product}`,
          t`The given equation is true "${forAll}" \(x\). Each of \(a\), \(b\) and \(k\) is an "${verbatim('integer constant')}". What is the "${leastPossible}" of \(k\)?`,
        ],
        answer,
        wrong: [
          [ascending(totals)[0], t`That tries only positive numbers. ${integerMeans}`],
          [-answer, t`That is the greatest value, not the least.`],
          [-product - m, t`That is possible, but swapping \(a\) and \(b\) gives a lower value.`],
          [
            -m * (product + 1),
            t`That multiplies both \(a\) and \(b\) by ${m}. Only \(b\) is multiplied.`,
          ],
        ],
        hints: [matching, t`List the pairs with \(ab = ${product}\). ${integerMeans}`],
        steps: [
          [matching, math`${m}x^2 + (a + ${m}b)x + ab`, math`k = a + ${m}b`, math`ab = ${product}`],
          t`To make \(k\) low, make both numbers negative. Then \((a, b)\) is one of ${list(divisors.map((a) => point(-a, -product / a)))}.`,
          t`For these pairs, \(k\) is ${list(totals.map((total) => -total))}. The least is \(${answer}\).`,
        ],
        where: { a: -1, b: -product, k: answer },
      };
    },
    check(least, { equations: [identity] }) {
      const values = range(-25, 25)
        .filter((a) => a !== 0)
        .map((a) => ({ a, b: solve(identity, { a, x: 0, k: 0 })[0] }))
        .filter(({ b }) => near(b, Math.round(b)))
        .flatMap((pair) => solve(identity, { ...pair, x: 1 }));
      return near(least, Math.min(...values));
    },
  }),
];
