import {
  ask,
  definition,
  gridIn,
  list,
  matchPairs,
  math,
  mcq,
  mean,
  money,
  move,
  multiSelect,
  near,
  numericChoice,
  percent,
  point,
  poly,
  range,
  read,
  round,
  row,
  signed,
  slip,
  t,
  valueOf,
} from '../../kit/index.js';
import { lineOf, lineThrough, tableOfValues } from '../shared/linearFunctions.js';
import { curveThrough, exponential, vertexForm } from '../shared/nonlinearFunctions.js';
import { askBestModel, dotsAt, fitOf, followsDots, trendOf } from '../shared/scatterplots.js';

export const needs = ['line-of-best-fit', 'exponential-models', 'quadratic-forms'];

export const story = {
  text: t`You post three dance clips, and each gets 10 likes right away. You check them once a day.
    By day 3, clip A has 70 likes, clip B has 100 and clip C has 80. But each clip is growing in its
    own way. If the patterns continue, which clip will lead on day 5?`,
  picture: {
    kind: 'scene',
    description: t`A teenager dances beside three phones that show 70, 100 and 80 likes on day 3.`,
    backdrop: 'stage',
    props: [
      { prop: 'teen', at: 15, look: 2, pose: 'cheer' },
      { prop: 'phone', id: 'a', at: 41, size: 1.1, text: 70, label: math`A` },
      { prop: 'phone', id: 'b', at: 63, size: 1.1, text: 100, label: math`B` },
      { prop: 'phone', id: 'c', at: 85, size: 1.1, text: 80, label: math`C` },
    ],
    notes: [{ text: t`Likes on day 3`, at: 62, up: 52 }],
  },
};

const differences = (values) => values.slice(1).map((value, index) => value - values[index]);
const ratios = (values) => values.slice(1).map((value, index) => value / values[index]);
const isConstant = (values) => values.every((value) => near(value, values[0]));

const likes = {
  a: [10, 30, 50, 70, 90, 110],
  b: [10, 20, 50, 100, 170, 260],
  c: [10, 20, 40, 80, 160, 320],
};
const clips = { a: t`Clip A`, b: t`Clip B`, c: t`Clip C` };
const likesByDay = t`A table of likes on each day.`;

const clipTable = (clip, changes) => ({
  kind: 'table',
  description: likesByDay,
  head: [t`Day`, clips[clip], t`Change`],
  rows: range(0, 3).map((day) => [day, likes[clip][day], day === 0 ? '' : changes[day - 1]]),
  highlight: [{ column: 2 }],
});

export const worked = {
  steps: [
    {
      caption: t`A model is a rule that follows the data. To choose one, look at the changes. Clip A adds 20 every day. Equal differences mean a linear model.`,
      figure: clipTable('a', differences(likes.a).map(signed)),
    },
    {
      math: math`30 - 10 = 50 - 30 = \changed{20}`,
      caption: t`Clip B adds 10, then 30, then 50. The differences themselves grow by the same amount. That means a quadratic model.`,
      figure: clipTable('b', differences(likes.b).map(signed)),
    },
    {
      math: math`\frac{20}{10} = \frac{40}{20} = \frac{80}{40} = \changed{2}`,
      caption: t`For clip C, divide instead. Each day multiplies the likes by 2, an increase of 100%. Equal factors mean an exponential model.`,
      figure: clipTable(
        'c',
        ratios(likes.c).map((factor) => math`\times ${factor}`),
      ),
    },
    {
      caption: t`Continue each pattern. A adds 20 twice. B adds 70, then 90. C doubles twice, and leads on day 5 with 320 likes.`,
      figure: {
        kind: 'table',
        description: likesByDay,
        head: [t`Day`, ...Object.values(clips)],
        rows: range(3, 5).map((day) => [day, likes.a[day], likes.b[day], likes.c[day]]),
        highlight: [{ row: 2, column: 3 }],
      },
    },
    {
      caption: t`Both B and C curve upward, so a curve alone does not prove that a model is exponential. But exponential growth always wins in the end.`,
      figure: {
        kind: 'graph',
        description: t`Line A is straight. Curves B and C bend upward, and C passes B.`,
        x: { range: [0, 6], step: 1, title: t`Day` },
        y: { range: [0, 400], step: 50, title: t`Likes` },
        curves: [
          { equation: 'y=20x+10', label: math`A` },
          { equation: 'y=10x^2+10', label: math`B` },
          { equation: 'y=10(2)^x', label: math`C` },
        ],
      },
    },
  ],
};

const shapes = {
  linear: t`A linear model adds the same amount each step. Its graph is straight.`,
  quadratic: t`In a quadratic model, the differences change by the same amount each step. Its graph turns around once.`,
  exponential: t`An exponential model multiplies by the same factor each step. Its graph bends but never turns around.`,
};

export const review = {
  points: Object.values(shapes),
  trap: t`Growing by 5% of the current amount each year is exponential, not linear. Each year multiplies the amount by 1.05.`,
};

const subtractThenDivide = t`Subtract each value from the next. If the differences are not equal, try dividing.`;

function drawValues(draw, family) {
  const [start, step, bend, factor] = [
    draw.int(2, 7),
    draw.int(2, 9),
    draw.int(1, 3),
    draw.int(2, 3),
  ];
  const rules = {
    linear: (x) => start + step * x,
    quadratic: (x) => start + step * x + bend * x * (x - 1),
    exponential: (x) => start * factor ** x,
  };
  return range(0, 4).map(rules[family]);
}

function familyOf(values) {
  if (isConstant(differences(values))) return 'linear';
  if (isConstant(differences(differences(values)))) return 'quadratic';
  return isConstant(ratios(values)) ? 'exponential' : null;
}

function patternIn(values, family) {
  const gaps = differences(values);
  if (family === 'linear')
    return t`In ${list(values)}, each step adds \(${gaps[0]}\). That is linear.`;
  return family === 'quadratic'
    ? t`In ${list(values)}, the differences are ${list(gaps)}. They grow by \(${gaps[1] - gaps[0]}\) each time. That is quadratic.`
    : t`In ${list(values)}, each step multiplies by \(${values[1] / values[0]}\). That is exponential.`;
}

const dotsFigure = (points) => ({
  kind: 'scatter',
  description: dotsAt(points),
  x: { range: [0, 7], step: 1 },
  y: { range: [0, 100], step: 10 },
  points,
});

/** Whole-number dots that lie near a rule, as measurements would. */
const dotsNear = (draw, rule) => range(0, 6).map((x) => [x, round(rule(x)) + draw.int(-1, 1)]);

export const templates = [
  matchPairs('name-the-pattern', {
    difficulty: 1,
    build(draw) {
      const names = { linear: t`Linear`, quadratic: t`Quadratic`, exponential: t`Exponential` };
      const lists = Object.keys(names).map((family) => [
        drawValues(draw, family).slice(0, 4),
        family,
      ]);
      return {
        prompt: t`Each list gives \(y\) at equal steps of \(x\). Match each list to its model.`,
        answer: lists.map(([values, family]) => [list(values), names[family].means(family)]),
        hints: [subtractThenDivide],
        steps: lists.map(([values, family]) => patternIn(values, family)),
      };
    },
    check: (values, family) => familyOf(read(values).numbers) === family,
  }),

  gridIn('continue-the-table', {
    difficulty: 2,
    build(draw) {
      const family = draw.pick(['quadratic', 'exponential']);
      const values = drawValues(draw, family);
      const [before, last, k] = values.slice(2);
      const shown = values.slice(0, 4);
      return {
        prompt: t`The relationship in the table is linear, quadratic or exponential. ${ask.valueOf('k')}`,
        figure: tableOfValues(
          'y',
          [...shown, math`k`].map((y, x) => [x, y]),
        ),
        answer: k,
        wrong: [
          [
            2 * last - before,
            t`That adds \(${last - before}\) again, but the differences are not equal.`,
          ],
        ],
        hints: [subtractThenDivide],
        steps: [
          patternIn(shown, family),
          [
            t`Take one more step.`,
            family === 'quadratic'
              ? math`${last} + (${last - before} + ${k - 2 * last + before}) = ${k}`
              : math`${last} \times ${k / last} = ${k}`,
          ],
        ],
      };
    },
    check: (k, { figure }) => familyOf(figure.rows.map(([, y]) => valueOf(y, { k }))) !== null,
  }),

  mcq('shape-of-the-dots', {
    difficulty: 1,
    build(draw) {
      const [low, high] = [draw.int(4, 6), draw.int(80, 95)];
      const models = [
        {
          name: t`Linear`.means('straight'),
          rule: (x) => high - 2 * low * x,
          look: t`Linear data stay close to one straight line.`,
        },
        {
          name: t`Quadratic, opening downward`.means('turns'),
          rule: (x) => high - (low + 2) * (x - 3) ** 2,
          look: t`Data on a downward parabola rise, turn around and fall.`,
        },
        {
          name: t`Increasing exponential`.means('grows'),
          rule: (x) => high * 0.55 ** (6 - x),
          look: t`Increasing exponential data rise slowly, then faster and faster.`,
        },
        {
          name: t`Decreasing exponential`.means('decays'),
          rule: (x) => high * 0.55 ** x,
          look: t`Decreasing exponential data fall fast, then level off near 0.`,
        },
      ];
      const [shown, ...others] = draw.shuffle(models);
      const points = dotsNear(draw, shown.rule);
      return {
        prompt: t`Which type of model best fits the data in the scatterplot?`,
        figure: dotsFigure(points),
        answer: shown.name,
        wrong: others.map(({ name, look }) => [name, t`${look} These dots do not.`]),
        hints: [t`Follow the dots from left to right. Do they go straight, bend or turn around?`],
        steps: [
          t`From dot to dot, \(y\) changes by about ${list(differences(points.map(([, y]) => y)))}.`,
          shown.look,
        ],
      };
    },
    check(shape, { figure }) {
      const [first, middle, last] = [0, 3, 6].map((index) => figure.points[index][1]);
      if (middle > Math.max(first, last)) return shape === 'turns';
      if (Math.abs(middle - mean([first, last])) < 5) return shape === 'straight';
      return shape === (last > first ? 'grows' : 'decays');
    },
  }),

  multiSelect('percent-or-amount', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [gain, loss, share] = draw.distinct(3, 2, 15);
      const amount = draw.int(20, 90, 10);
      const byFactor = (option, factor) => [
        option.means((value) => value * factor),
        t`${option} Each year multiplies it by \(${factor}\), so it is exponential.`,
      ];
      const sameDollars = t`That is the same number of dollars each year, so it is linear.`;
      const byAmount = (option, next) => [option.means(next), t`${option} ${sameDollars}`];
      const count = draw.int(2, 3);
      const multiplying = draw.sample(
        [
          byFactor(t`It gains ${percent(gain)} of the previous year's value.`, 1 + gain / 100),
          byFactor(t`It loses ${percent(loss)} of the previous year's value.`, 1 - loss / 100),
          byFactor(t`It doubles.`, 2),
          byFactor(t`It halves.`, 0.5),
        ],
        count,
      );
      const adding = draw.sample(
        [
          byAmount(
            t`It gains ${percent(share)} of its original value.`,
            (value, original) => value + (original * share) / 100,
          ),
          byAmount(t`It gains ${money(amount)}.`, (value) => value + amount),
          byAmount(t`It loses ${money(loss)}.`, (value) => value - loss),
        ],
        5 - count,
      );
      return {
        prompt: t`The value of a guitar changes in the same way every year. Select every yearly change that makes its value exponential.`,
        answer: multiplying.map(([option]) => option),
        wrong: adding.map(([option]) => [option, sameDollars]),
        hints: [
          t`Start with $100 and try two years. Is the change in dollars the same both times?`,
        ],
        steps: [...multiplying, ...adding].map(([, reason]) => reason),
      };
    },
    check: (next) => familyOf([500, next(500, 500), next(next(500, 500), 500)]) !== 'linear',
  }),

  mcq('curve-for-the-dots', {
    difficulty: 2,
    build(draw) {
      const grows = draw.pick([true, false]);
      const [start, factor] = grows
        ? [draw.int(4, 12), draw.int(1.4, 1.7, 0.1)]
        : [draw.int(70, 95, 5), draw.int(0.5, 0.7, 0.1)];
      const points = dotsNear(draw, (x) => start * factor ** x);
      draw.require(points.every(([, y]) => y > 1 && y < 100));
      const curve = (first, base) => math`y = ${exponential(first, base)}`;
      const [[, first], [, last]] = [points[0], points[6]];
      const startsNear = t`When \(x\) is 0, the dot is at \(${first}\). The number in front must be close to that.`;
      const factorSize = t`${trendOf(factor - 1)} ${grows ? t`The factor must be greater than 1.` : t`The factor must be less than 1.`}`;
      const bends = t`The dots bend, so a straight line does not fit.`;
      return {
        prompt: askBestModel,
        figure: dotsFigure(points),
        answer: curve(start, factor),
        wrong: [
          [curve(start, 2 - factor), factorSize],
          [curve(last, factor), startsNear],
          [curve(last, 2 - factor), t`${startsNear} ${factorSize}`],
          [lineOf(grows ? factor : -factor, start), bends],
        ],
        hints: [
          t`In ${definition`y = a(b)^x`}, \(a\) is the value when \(x\) is 0, and \(b\) is the factor for each step.`,
        ],
        steps: [bends, startsNear, [factorSize, curve(start, factor)]],
      };
    },
    check: followsDots,
  }),

  numericChoice('two-models-apart', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [start, factor, span] = [
        draw.int(40, 240, 40),
        draw.pick([1.5, 2, 2.5, 3]),
        draw.int(2, 5),
      ];
      const later = start * factor ** 2;
      const gain = (later - start) / 2;
      const [straight, curved] = [later + gain, later * factor];
      return {
        prompt: t`The table shows two counts of the birds on an island. A linear model and an exponential model each fit both counts exactly. For year ${3 * span}, how many more birds does the exponential model predict than the linear model?`,
        figure: {
          kind: 'table',
          description: t`Two counts of birds.`,
          head: [t`Year`, t`Birds`],
          rows: [
            [0, start],
            [2 * span, later],
          ],
        },
        answer: curved - straight,
        wrong: [
          [curved, t`That is only the exponential prediction.`],
          [straight, t`That is only the linear prediction.`],
          [
            later * factor ** 2 - later - 2 * gain,
            t`That compares the models in year ${4 * span}.`,
          ],
          [curved - later, t`That subtracts the last count. The linear model keeps growing too.`],
        ],
        hints: [
          t`Think in steps of ${span} years. The table covers two steps, and you need one more.`,
          t`Two equal steps add \(${later - start}\) in one model, and multiply by \(${factor ** 2}\) in the other. What does one step do?`,
        ],
        steps: [
          t`Think in steps of ${span} years. The table covers two steps, and you need one more.`,
          [
            t`Each linear step adds half of the total change.`,
            math`\frac{${later} - ${start}}{2} = ${gain}`,
            math`${later} + ${gain} = ${straight}`,
          ],
          [
            t`Each exponential step multiplies by the square root of the total factor.`,
            math`\sqrt{\frac{${later}}{${start}}} = ${factor}`,
            math`${later} \times ${factor} = ${curved}`,
          ],
          [t`Subtract to find the gap.`, math`${curved} - ${straight} = ${curved - straight}`],
        ],
      };
    },
    check(gap, { figure: { rows }, numbers: [year] }) {
      const [[, first], [lastYear, last]] = rows;
      return near(lineThrough(rows)(year) + gap, first * (last / first) ** (year / lastYear));
    },
  }),

  numericChoice('constant-of-a-quadratic-fit', {
    difficulty: 3,
    build(draw) {
      const [up, h, opens] = [draw.pick([2, 4, 10, 20]), draw.int(3, 5), draw.pick([-1, 1])];
      const [a, k] = [(opens * up) / 2, up * (opens > 0 ? draw.int(1, 3) : draw.int(9, 11))];
      const curveAt = (x) => [x, a * (x - h) ** 2 + k];
      const [x, y] = curveAt(h + 2);
      const b = -2 * a * h;
      const points = range(h - 2.5, h + 2.5).map((at, index) => [
        at,
        round(curveAt(at)[1] + 0.5 * up * (-1) ** index),
      ]);
      return {
        prompt: t`The scatterplot shows a data set and the model \(y = ax^2 + bx + c\), where \(a\), \(b\) and \(c\) are constants. Which value is closest to \(b\)?`,
        figure: {
          kind: 'scatter',
          description: t`${dotsAt(points)} ${curveThrough([h - 2, h, h + 2].map(curveAt))}`,
          x: { range: [0, 8], step: 1 },
          y: { range: [0, 12 * up], step: up },
          fit: row`y = ${a}(x - ${h})^2 + ${k}`,
          points,
        },
        answer: b,
        wrong: [
          [-b, t`That uses \((x + ${h})^2\). A vertex at \(${h}\) needs \((x - ${h})^2\).`],
          [a, slip.otherValue('a', 'b')],
          [b / 2, t`The middle term of \((x - ${h})^2\) is \(${-2 * h}x\), not \(${-h}x\).`],
          [a * h * h + k, slip.otherValue('c', 'b')],
        ],
        hints: [
          t`You cannot read \(b\) from the graph. Start with the vertex of the curve.`,
          t`Write \(y = a(x - ${h})^2 + ${k}\). Use another point on the curve to find \(a\).`,
        ],
        steps: [
          [
            t`The curve has its vertex at ${point(h, k)} and passes through ${point(x, y)}. Put both into vertex form.`,
            math`${y} = a(${x} - ${h})^2 + ${k}`,
          ],
          [t`${move.subtract(k)} ${move.divide(4)}`, math`${y - k} = 4a`, math`a = ${a}`],
          [
            t`Multiply out the model.`,
            vertexForm(a, h, k),
            math`= ${a}(${poly([1, -2 * h, h * h])}) + ${k}`,
            math`= ${poly([a, b, a * h * h + k])}`,
          ],
          t`The number that multiplies \(x\) is \(b = ${b}\).`,
        ],
        where: { a, b, y: `y = ${a}(x - ${h})^2 + ${k}` },
      };
    },
    check: (b, { figure }) => near(2 * b, fitOf(figure)(1) - fitOf(figure)(-1)),
  }),
];
