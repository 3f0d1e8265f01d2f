import {
  ask,
  definition,
  gridIn,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  percent,
  range,
  round,
  t,
} from '../../kit/index.js';
import {
  askAbout,
  curveThrough,
  exponential,
  mistake,
  outputOf,
  say,
  tableOf,
} from '../shared/nonlinearFunctions.js';

export const needs = ['nonlinear-function-values', 'linear-models'];

export const story = {
  text: t`Your podcast has 400 listeners. They tell their friends, so each week the audience is 5% bigger than the week before.
    A bigger audience brings in more new people, so the growth keeps speeding up. How many listeners will you have after 10 weeks?`,
  picture: {
    kind: 'scene',
    description: t`A teenager records a podcast. A screen shows 400 listeners, up 5% a week.`,
    backdrop: 'room',
    props: [
      { prop: 'teen', at: 14, look: 1, pose: 'wave' },
      { prop: 'microphone', at: 32 },
      { prop: 'table', at: 69, size: 1.15 },
      { prop: 'laptop', on: 'table', text: [t`400 listeners`, t`Up 5% a week`] },
    ],
  },
};

const modelForm = t`In ${definition`y = a(b)^x`}, \(a\) is the starting amount and \(b\) is the factor.`;
const audienceGraph = {
  kind: 'graph',
  description: curveThrough([
    [0, 400],
    [10, 652],
  ]),
  x: { range: [0, 30], step: 5, title: t`Weeks` },
  y: { range: [0, 1600], step: 400, title: t`Listeners` },
  curves: ['y=400(1.05)^x'],
  points: [
    { at: [0, 400], coordinates: true },
    { at: [10, 652], coordinates: true },
  ],
};

export const worked = {
  given: math`y = 400(1.05)^x`,
  steps: [
    {
      math: math`1 + 0.05 = \changed{1.05}`,
      caption: t`Each week you keep the whole audience, which is 1, and add 5%, which is 0.05. The result is called the growth factor.`,
    },
    {
      math: [math`400\changed{(1.05)} = 420`, math`420\changed{(1.05)} = 441`],
      caption: t`Multiply by the factor once each week. You gain 20 listeners, then 21.`,
    },
    {
      math: math`y = 400(1.05)^{\changed{x}}`,
      caption: t`After \(x\) weeks you have multiplied \(x\) times. A rule with its input in the exponent is called exponential.`,
    },
    {
      math: math`400(1.05)^{\changed{10}} \approx 652`,
      caption: t`After 10 weeks you have about 652 listeners.`,
      figure: audienceGraph,
      calculator: { tab: 'scientific', entry: '400(1.05)^10' },
    },
    {
      caption: t`A factor between 0 and 1 makes an amount shrink. This is called decay. The factor is the part that stays. Find the one for a loss of 20%.`,
      figure: {
        ...audienceGraph,
        description: say.followsSliders,
        curves: ['y=400(b)^x'],
        points: [[0, 400]],
        sliders: [{ name: 'b', range: [0.2, 1.3], step: 0.05, start: 1.05, label: t`Factor` }],
        goal: {
          prompt: t`Show a loss of 20% each week. What is \(b\)?`,
          when: { b: 0.8 },
          found: t`If 20% leave, 80% stay. The factor is 0.8.`,
        },
      },
    },
  ],
};

export const review = {
  points: [
    modelForm,
    t`For growth, add the percent to 1 as a decimal. Growing 5% has the factor 1.05, not 0.05.`,
    t`A linear amount changes by the same number each time. An exponential amount changes by the same percent.`,
  ],
  trap: t`A factor of 0.8 means that 80% stays. The drop is 20%.`,
};

const factorOf = (change) => round(1 + change / 100, 4);

const findFactor = (change) =>
  change > 0
    ? t`An increase of ${percent(change)} has the factor \(1 + ${change / 100} = ${factorOf(change)}\).`
    : t`A decrease of ${percent(-change)} has the factor \(1 - ${-change / 100} = ${factorOf(change)}\).`;

function readFactor(factor) {
  const change = percent(round(Math.abs(factor - 1) * 100, 2));
  return factor > 1
    ? t`A factor of ${factor} is an increase of ${change}.`
    : t`A factor of ${factor} is a decrease of ${change}.`;
}

const turnIntoFactor = t`Turn each percent change into a factor.`;
const partThatStays = t`That is the percent that stays, not the percent that is lost.`;

/** The amount after a percent change has been applied again and again. */
const afterChanges = (start, change, times) =>
  range(1, times).reduce((amount) => amount + (amount * change) / 100, start);

export const templates = [
  mcq('write-a-growth-model', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [start, change] = [draw.int(200, 900, 50), draw.int(2, 9)];
      const model = (factor) => math`y = ${exponential(start, factor)}`;
      const wrongFactors = [change / 100, factorOf(10 * change), factorOf(-change)];
      return {
        prompt: t`An island has ${start} penguins. Each year, the number is ${percent(change)} greater than the year before. Which equation gives the number of penguins, \(y\), after \(x\) years?`,
        answer: model(factorOf(change)),
        wrong: wrongFactors.map((factor) => [model(factor), readFactor(factor)]),
        hints: [
          t`Write ${percent(change)} as a decimal. It is added to the whole amount, which is 1.`,
        ],
        steps: [findFactor(change), [modelForm, model(factorOf(change))]],
      };
    },
    check: (model, { numbers: [start, change] }) =>
      [0, 1, 2].every((years) => near(outputOf(model, years), afterChanges(start, change, years))),
  }),

  mcq('meaning-of-a-constant', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [start, loss] = [draw.int(400, 950, 50), draw.int(12, 35)];
      const factor = factorOf(-loss);
      const startsAt = (dollars) =>
        t`The phone was worth $${dollars} when it was bought.`.means((f) => near(f(0), dollars));
      const losesDollars = (dollars) =>
        t`The phone loses $${dollars} of its value each year.`.means((f) =>
          near(f(1) - f(2), dollars),
        );
      const losesPercent = (share) =>
        t`The phone loses ${percent(share)} of its value each year.`.means((f) =>
          near(f(1), afterChanges(f(0), -share, 1)),
        );
      const afterAYear = t`The phone was worth $${start} after one year of use.`.means((f) =>
        near(f(1), start),
      );
      const neverLess = t`The phone will never be worth less than $${start}.`.means(
        (f) => f(10) >= start,
      );
      const question = draw.pick([
        {
          constant: start,
          answer: startsAt(start),
          wrong: [
            [losesDollars(start), mistake.linear],
            [afterAYear, t`After one year, the value has already been multiplied by ${factor}.`],
            [neverLess, readFactor(factor)],
          ],
        },
        {
          constant: factor,
          answer: losesPercent(loss),
          wrong: [
            [losesDollars(factor), mistake.linear],
            [losesPercent(100 - loss), partThatStays],
            [losesPercent(factor), readFactor(factor)],
          ],
        },
      ]);
      return {
        prompt: t`The function \(f(t) = ${exponential(start, factor, 't')}\) gives the value, in dollars, of a phone \(t\) years after it was bought. ${askAbout.meaningOf(question.constant)}`,
        answer: question.answer,
        wrong: question.wrong,
        hints: [t`Compare \(f(0)\) with \(f(1)\).`],
        steps: [modelForm, findFactor(-loss), question.answer],
      };
    },
    check: (isTrueOf, { equations: [rule] }) => isTrueOf((years) => outputOf(rule, years)),
  }),

  multiSelect('which-ones-decay', {
    difficulty: 1,
    build(draw) {
      const shrinking = draw.distinct(draw.int(2, 3), 0.35, 0.95, 0.1);
      const [slow, fast] = [draw.int(1.01, 1.09, 0.01), draw.int(2, 4)];
      const model = (factor) => math`y = ${exponential(draw.int(20, 90, 10), factor)}`;
      const smallStart = draw.int(0.2, 0.8, 0.2);
      return {
        prompt: t`Select every equation in which \(y\) decreases as \(x\) increases.`,
        answer: shrinking.map(model),
        wrong: [
          [model(slow), readFactor(slow)],
          [
            math`y = ${exponential(smallStart, fast)}`,
            t`Here ${smallStart} is only the starting amount. ${readFactor(fast)}`,
          ],
        ],
        hints: [t`Look at the number that has the exponent. Is it less than 1?`],
        steps: [modelForm, shrinking.map(readFactor), [slow, fast].map(readFactor)],
      };
    },
    check: (model) => outputOf(model, 2) < outputOf(model, 1),
  }),

  gridIn('amount-left', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [start, loss] = [draw.int(200, 800, 100), draw.int(10, 40, 10)];
      const factor = factorOf(-loss);
      const left = round(start * factor ** 2);
      return {
        prompt: t`A patient's body holds ${start} milligrams of a medicine. Each hour, the amount decreases by ${percent(loss)} of the amount an hour earlier. How many milligrams remain after 2 hours?`,
        answer: left,
        wrong: [
          [start * factorOf(-2 * loss), mistake.linear],
          [
            start * (loss / 100) ** 2,
            t`That multiplies by the part that is lost. ${findFactor(-loss)}`,
          ],
        ],
        hints: [t`What percent stays each hour?`],
        steps: [
          findFactor(-loss),
          [
            t`Multiply by the factor twice.`,
            math`${start}(${factor}) = ${start * factor}`,
            math`${start * factor}(${factor}) = ${left}`,
          ],
        ],
      };
    },
    check: (left, { numbers: [start, loss, hours] }) =>
      near(left, afterChanges(start, -loss, hours)),
  }),

  numericChoice('percent-from-a-table', {
    difficulty: 2,
    build(draw) {
      const [start, loss] = [
        draw.int(400, 2000, 400),
        draw.pick([5, 10, 15, 20, 25, 30, 40, 60, 70, 75]),
      ];
      const factor = factorOf(-loss);
      const f = (x) => round(start * factor ** x);
      return {
        prompt: t`The table shows some values of the exponential function \(f\). Each time \(x\) increases by 1, \(f(x)\) decreases by \(p\%\). ${ask.valueOf('p')}`,
        figure: tableOf([0, 1, 2], f),
        answer: loss,
        wrong: [
          [100 - loss, partThatStays],
          [start - f(1), t`That is the size of the first drop, not a percent.`],
          [round(100 - 100 * factor ** 2, 2), t`That is the percent lost over two steps.`],
        ],
        hints: [say.divideOutputs],
        steps: [
          [say.divideOutputs, math`\frac{${f(1)}}{${start}} = ${factor}`],
          [
            t`That is the part that stays. The rest is lost.`,
            math`1 - ${factor} = ${loss / 100} = ${percent(loss)}`,
          ],
        ],
      };
    },
    check: (p, { figure: { rows } }) =>
      rows.every(([x, y]) => near(y, afterChanges(rows[0][1], -p, x))),
  }),

  mcq('model-from-a-later-count', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [change, unit] = draw.pick([
        [150, 36],
        [200, 40],
        [250, 100],
        [300, 90],
        [400, 80],
      ]);
      const start = unit * draw.int(1, 5);
      const [factor, added] = [factorOf(change), change / 100];
      const later = start * factor ** 2;
      const model = (first, base) => math`y = ${exponential(first, base)}`;
      const notTheStart = t`The count was ${later} after 2 days, not at the start.`;
      const goBack = t`The starting amount \(a\) was multiplied by the factor twice to reach ${later}.`;
      return {
        prompt: t`Each day of a study, the number of insects in a colony increased by ${percent(change)} of the number the day before. After 2 days, there were ${later} insects. Which equation gives the number of insects, \(y\), after \(x\) days?`,
        answer: model(start, factor),
        wrong: [
          [model(later / added ** 2, added), readFactor(added)],
          [model(later, factor), notTheStart],
          [model(later, added), t`${readFactor(added)} ${notTheStart}`],
        ],
        hints: [turnIntoFactor, goBack],
        steps: [
          findFactor(change),
          [goBack, math`a(${factor})^2 = ${later}`],
          [move.divide(factor ** 2), math`a = ${start}`],
          [modelForm, model(start, factor)],
        ],
        where: { a: start },
      };
    },
    check: (model, { numbers: [change, days, later] }) =>
      [0, 1].every((more) => near(outputOf(model, days + more), afterChanges(later, change, more))),
  }),

  gridIn('start-from-one-drop', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [start, loss] = [draw.int(4000, 24000, 1000), draw.int(10, 40, 10)];
      const factor = factorOf(-loss);
      const share = round(factor ** 2 - factor ** 3, 3);
      const drop = round(start * share);
      const nameStart = t`Call the starting value \(a\). Write the values after 2 years and after 3 years.`;
      const thirdYear = t`The loss during the third year is the difference between those values.`;
      return {
        prompt: t`Each year, a machine loses ${percent(loss)} of the value it had at the start of that year. During its third year, it lost $${drop} in value. What was its value, in dollars, when it was new?`,
        answer: start,
        wrong: [
          [round(start * factor ** 2), t`That is its value at the start of the third year.`],
          [round(start * factor), t`That goes back one year too few.`],
        ],
        hints: [nameStart, thirdYear],
        steps: [
          findFactor(-loss),
          [nameStart, ...[2, 3].map((years) => math`a(${factor})^${years} = ${factor ** years}a`)],
          [thirdYear, math`${factor ** 2}a - ${factor ** 3}a = ${drop}`, math`${share}a = ${drop}`],
          [move.divide(share), math`a = ${start}`],
        ],
        where: { a: start },
      };
    },
    check: (start, { numbers: [loss, drop] }) =>
      near(afterChanges(start, -loss, 2) - afterChanges(start, -loss, 3), drop),
  }),

  numericChoice('growth-against-decay', {
    difficulty: 3,
    build(draw) {
      const [loss, ratio] = [draw.int(10, 60, 5), draw.pick([1.4, 1.5, 1.6, 1.8, 2, 2.5, 3])];
      const gain = round((100 - loss) * ratio - 100, 1);
      draw.require(gain > 0 && Number.isInteger(gain));
      const answer = round(100 * ratio ** 2 - 100);
      const compare = t`Divide \(f(2)\) by \(g(2)\). The equal starting amounts cancel.`;
      return {
        prompt: t`Each time \(x\) increases by 1, \(f(x)\) increases by ${percent(gain)} and \(g(x)\) decreases by ${percent(loss)}. If \(f(0) = g(0) > 0\), then \(f(2)\) is \(p\%\) greater than \(g(2)\). ${ask.valueOf('p')}`,
        answer,
        wrong: [
          [2 * (gain + loss), mistake.addsPercents],
          [answer + 100, mistake.includesTheWhole],
          [round(100 * ratio - 100), t`That compares \(f(1)\) with \(g(1)\).`],
          [round(100 * factorOf(gain) ** 2 - 100, 2), t`That compares \(f(2)\) with \(g(0)\).`],
        ],
        hints: [turnIntoFactor, compare],
        steps: [
          t`${findFactor(gain)} ${findFactor(-loss)}`,
          [
            compare,
            math`\frac{${factorOf(gain)}^2}{${factorOf(-loss)}^2} = ${ratio}^2 = ${ratio ** 2}`,
          ],
          readFactor(round(ratio ** 2, 2)),
        ],
      };
    },
    check: (p, { numbers: [, gain, loss] }) =>
      near(afterChanges(50, gain, 2), afterChanges(afterChanges(50, -loss, 2), p, 1)),
  }),
];
