import {
  equivalent,
  holds,
  math,
  mcq,
  move,
  multiSelect,
  orderSteps,
  slip,
  solve,
  state,
  t,
} from '../../kit/index.js';
import { action, leavesXAlone, say } from '../shared/nonlinearEquations.js';

export const needs = ['common-factors-and-squares', 'radical-equations', 'rational-equations'];

export const story = {
  text: t`You are baking a cake from a video. It says to heat the oven to 356 degrees Fahrenheit, but
    your oven shows Celsius. You find the formula \(F = 1.8C + 32\). It goes the wrong way: it
    turns Celsius into Fahrenheit. Can you turn the formula around, so that it works for this
    recipe and every other one?`,
  picture: {
    kind: 'scene',
    description: t`A teenager is baking. A laptop shows 356 degrees Fahrenheit.`,
    backdrop: 'kitchen',
    props: [
      { prop: 'teen', at: 20, look: 1, pose: 'shrug', says: t`What is that in Celsius?` },
      { prop: 'bowl', at: 49, size: 0.8 },
      { prop: 'laptop', at: 79, text: t`356°F` },
    ],
  },
};

export const worked = {
  given: math`F = 1.8C + 32`,
  where: { F: 356, C: 180 },
  steps: [
    {
      math: math`F = 1.8C + 32`,
      caption: t`You want \(C\) in terms of \(F\). That means \(C\) stands alone on one side, and does not appear on the other.`,
    },
    {
      math: math`F \changed{- 32} = 1.8C`,
      caption: t`Treat \(F\) like a number. The 32 was added last, so undo it first. ${move.subtract(32)}`,
    },
    {
      math: math`\frac{F - 32}{\changed{1.8}} = C`,
      caption: t`${move.divide(1.8)} The whole left side gets divided, including the 32.`,
    },
    {
      math: math`\changed{C} = \frac{F - 32}{1.8}`,
      caption: t`Swap the sides. This formula works for any recipe.`,
    },
    {
      math: math`C = \frac{\changed{356} - 32}{1.8} = 180`,
      caption: t`${move.substitute(356, 'F')} Set your oven to 180 degrees Celsius.`,
    },
  ],
};

const undoInReverse = t`Treat the other letters like numbers. Undo the last operation first.`;

export const review = {
  points: [
    undoInReverse,
    t`If your letter appears twice, gather its terms on one side. Take it out as a common factor, then divide.`,
  ],
  trap: t`When you multiply, divide or square a side, do it to the whole side, not just one term.`,
};

const askFor = (letter, first, second) =>
  t`Which equation correctly expresses \(${letter}\) in terms of \(${first}\) and \(${second}\)?`;
const relates = (first, second, third) =>
  t`The given equation relates the positive numbers \(${first}\), \(${second}\) and \(${third}\).`;
const dividesOneTerm = (divisor) =>
  t`That divides only one term by \(${divisor}\). Divide the whole side.`;
const gather = (letter) =>
  t`Gather the terms with \(${letter}\) on one side, and the rest on the other.`;

/** Whether an option such as `n = …` has its letter alone, and makes the printed formula true. */
function rearranges(option, { equations: [formula] }) {
  const [letter, expression] = option.split(' = ');
  const isAlone = !expression.replace(/\\[a-z]+/g, '').includes(letter);
  return isAlone && holds(formula, { [letter]: expression });
}

export const templates = [
  mcq('undo-two-steps', {
    difficulty: 1,
    story: true,
    build(draw) {
      const price = draw.int(3, 14);
      return {
        prompt: t`The formula \(T = ${price}g + s\) gives the total cost \(T\), in dollars, of bowling \(g\) games and renting shoes for \(s\) dollars. ${askFor('g', 'T', 's')}`,
        answer: math`g = \frac{T - s}{${price}}`,
        wrong: [
          [math`g = \frac{T}{${price}} - s`, dividesOneTerm(price)],
          [math`g = \frac{T + s}{${price}}`, slip.addsInstead('s')],
          [math`g = ${price}(T - s)`, slip.multipliesInstead(price)],
        ],
        hints: [say.getAlone(math`${price}g`)],
        steps: [
          [move.subtract('s'), math`T - s = ${price}g`],
          [move.divide(price), math`g = \frac{T - s}{${price}}`],
        ],
      };
    },
    check: rearranges,
  }),

  mcq('out-of-a-fraction', {
    difficulty: 1,
    build(draw) {
      const [a, b] = [draw.int(2, 9), draw.signed(2, 12)];
      const bottom = math`${a}r`;
      return {
        prompt: [
          math`p = \frac{q + ${b}}{${bottom}}`,
          t`${relates('p', 'q', 'r')} ${askFor('q', 'p', 'r')}`,
        ],
        answer: math`q = ${a}pr + ${-b}`,
        wrong: [
          [math`q = ${a}pr + ${b}`, say.keepsSign(b)],
          [
            math`q = ${bottom}(p + ${-b})`,
            t`That undoes the steps in the wrong order. The division came last, so undo it first.`,
          ],
          [math`q = \frac{p}{${bottom}} + ${-b}`, slip.dividesInstead(bottom)],
        ],
        hints: [t`The whole top is divided by \(${bottom}\). How do you undo that?`],
        steps: [
          [move.multiply(bottom), math`${a}pr = q + ${b}`],
          [move.undoAdding(b), math`q = ${a}pr + ${-b}`],
        ],
      };
    },
    check: rearranges,
  }),

  orderSteps('last-in-first-out', {
    difficulty: 1,
    build(draw) {
      const [inner, outer] = draw.distinct(2, 2, 9);
      const radicand = math`n(y + ${outer}) - ${inner}`;
      return {
        prompt: [
          math`y = \frac{x^2 + ${inner}}{n} - ${outer}`,
          t`${state.positive('x')} Put the steps for getting \(x\) alone in order.`,
        ],
        answer: [
          action.undoAdding(-outer),
          action.multiply('n'),
          action.undoAdding(inner),
          action.squareRoot,
        ],
        hints: [undoInReverse],
        steps: [
          [move.add(outer), math`y + ${outer} = \frac{x^2 + ${inner}}{n}`],
          [move.multiply('n'), math`n(y + ${outer}) = x^2 + ${inner}`],
          [move.subtract(inner), math`${radicand} = x^2`],
          [move.squareRoot, math`x = \sqrt{${radicand}}`],
        ],
        where: { y: math`\frac{x^2 + ${inner}}{n} - ${outer}` },
      };
    },
    check: leavesXAlone,
  }),

  multiSelect('one-formula-many-forms', {
    difficulty: 2,
    build(draw) {
      const n = draw.int(2, 9);
      const divided = math`\frac{P}{${n}} = a + b`;
      const subtracted = math`a = \frac{P}{${n}} - b`;
      const expanded = math`b = \frac{P - ${n}a}{${n}}`;
      return {
        prompt: t`Select every equation that is equivalent to \(P = ${n}(a + b)\).`,
        answer: draw.sample([divided, subtracted, expanded], draw.int(2, 3)),
        wrong: [
          [math`a = \frac{P - b}{${n}}`, slip.firstTermOnly(n)],
          [math`b = \frac{P}{${n}} + a`, slip.addsInstead('a')],
          [math`b = \frac{P}{${n}} - ${n}a`, dividesOneTerm(n)],
        ],
        hints: [
          t`There are two ways to start: divide by \(${n}\), or multiply out the parentheses. Try both.`,
        ],
        steps: [
          [move.divide(n), divided],
          [move.subtract('b'), subtracted],
          [t`Now start again the other way. ${say.expand}`, math`P = ${n}a + ${n}b`],
          [t`${move.subtract(math`${n}a`)} ${move.divide(n)}`, expanded],
        ],
      };
    },
    check: (option, { equations: [formula] }) => equivalent(option, formula),
  }),

  mcq('out-of-a-root', {
    difficulty: 2,
    story: true,
    build(draw) {
      const n = draw.int(3, 12);
      const root = math`\sqrt{\frac{m}{A}}`;
      return {
        prompt: t`An engineer models the landing speed \(v\) of a parachute by \(v = ${n}${root}\), where \(m\) is the mass it carries and \(A\) is its area. ${askFor('m', 'v', 'A')}`,
        answer: math`m = \frac{Av^2}{${n * n}}`,
        wrong: [
          [
            math`m = \frac{Av^2}{${n}}`,
            t`That squares \(v\) but not \(${n}\). Square the whole side.`,
          ],
          [math`m = \frac{v^2}{${n * n}A}`, slip.dividesInstead('A')],
          [math`m = ${n * n}Av^2`, slip.multipliesInstead(n)],
          [math`m = \dfrac{Av}{${n}}`, t`That drops the root without squaring \(\frac{v}{${n}}\).`],
        ],
        hints: [say.getAlone(root)],
        steps: [
          [move.divide(n), math`\frac{v}{${n}} = ${root}`],
          [move.square, math`\frac{v^2}{${n * n}} = \frac{m}{A}`],
          [move.multiply('A'), math`m = \frac{Av^2}{${n * n}}`],
        ],
        where: { v: math`${n}${root}` },
      };
    },
    check: rearranges,
  }),

  mcq('letter-appears-twice', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [strong, weak] = [draw.int(50, 90, 10), draw.int(5, 25, 5)];
      const top = math`${strong}x + ${weak}y`;
      const answer = math`x = \frac{y(p - ${weak})}{${strong} - p}`;
      return {
        prompt: [
          math`p = \frac{${top}}{x + y}`,
          t`A café mixes \(x\) liters of one drink with \(y\) liters of another. The given equation gives the percent \(p\) of juice in the mix. ${askFor('x', 'p', 'y')}`,
        ],
        answer,
        wrong: [
          [
            math`x = \frac{p(x + y)}{${strong}} - ${weak}y`,
            t`That still has \(x\) on both sides. ${gather('x')}`,
          ],
          [math`x = \frac{y(p - ${weak})}{${strong} + p}`, say.keepsSign('px')],
          [math`x = \frac{y(p + ${weak})}{${strong} - p}`, say.keepsSign(math`${weak}y`)],
          [
            math`x = \frac{y(${strong} - p)}{p - ${weak}}`,
            t`That swaps the two factors. Divide by the one that multiplies \(x\).`,
          ],
        ],
        hints: [move.multiply('x + y'), t`${gather('x')} ${say.takeOut('x')}`],
        steps: [
          [t`${move.multiply('x + y')} ${say.expand}`, math`px + py = ${top}`],
          [gather('x'), math`py - ${weak}y = ${strong}x - px`],
          [
            t`Factor each side. Now \(x\) appears only once.`,
            math`y(p - ${weak}) = x(${strong} - p)`,
          ],
          [move.divide(math`${strong} - p`), answer],
        ],
        where: { p: math`\frac{${top}}{x + y}` },
      };
    },
    check: rearranges,
  }),

  mcq('root-in-a-denominator', {
    difficulty: 3,
    build(draw) {
      const [a, b, c] = draw.sample([2, 3, 5, 7], 3);
      const [difference, top] = [math`${c}q - ${b}r`, math`${a}qr`];
      const squared = (above, below) => math`\left(\frac{${above}}{${below}}\right)^2`;
      const first = math`\frac{${a}}{\sqrt{p}}`;
      const oneFraction = t`Write the right side as one fraction, with the common denominator \(qr\).`;
      return {
        prompt: [
          math`${first} + \frac{${b}}{q} = \frac{${c}}{r}`,
          t`${relates('p', 'q', 'r')} ${askFor('p', 'q', 'r')}`,
        ],
        answer: math`p = ${squared(top, difference)}`,
        wrong: [
          [math`p = ${squared(top, math`${c}q + ${b}r`)}`, say.keepsSign(math`\frac{${b}}{q}`)],
          [
            math`p = ${squared(top, math`${c}r - ${b}q`)}`,
            t`That multiplies each top by its own bottom. Use the other fraction's bottom.`,
          ],
          [math`p = ${squared(difference, top)}`, slip.otherValue(math`\frac{1}{p}`, 'p')],
          [
            math`p = \left(\frac{${a}r}{${c}} - \frac{${a}q}{${b}}\right)^2`,
            t`That flips each fraction separately. You can flip a side only when it is one fraction.`,
          ],
        ],
        hints: [say.getAlone(first), oneFraction],
        steps: [
          [move.subtract(math`\frac{${b}}{q}`), math`${first} = \frac{${c}}{r} - \frac{${b}}{q}`],
          [oneFraction, math`${first} = \frac{${difference}}{qr}`],
          [
            t`Each side is one fraction, so you can flip both.`,
            math`\frac{\sqrt{p}}{${a}} = \frac{qr}{${difference}}`,
          ],
          [move.multiply(a), math`\sqrt{p} = \frac{${top}}{${difference}}`],
          [move.square, math`p = ${squared(top, difference)}`],
        ],
        where: { r: math`${c} \div \left(${first} + \frac{${b}}{q}\right)` },
      };
    },
    check(option, { equations }) {
      const sample = { p: 2.3, q: 1.7 };
      const [r] = solve(equations, sample);
      return holds(option, { ...sample, r });
    },
  }),
];
