import {
  equivalent,
  frac,
  gridIn,
  holds,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  orderSteps,
  percent,
  point,
  poly,
  round,
  slip,
  t,
} from '../../kit/index.js';
import {
  dividesRunByRise,
  fillInForm,
  functionOf,
  lineOf,
  slopeInterceptForm,
} from '../shared/linearFunctions.js';
import { askAbout } from '../shared/nonlinearFunctions.js';
import {
  dotsAt,
  drawTrend,
  fitOf,
  fitShown,
  passesThrough,
  pickOnLine,
  plants,
  soup,
  trendOf,
} from '../shared/scatterplots.js';

export const needs = ['scatterplots', 'line-from-points', 'interpret-linear-models'];

export const story = {
  text: t`You want to sell your old phone, which is 3.5 years old. Online, you find ads for seven
    phones like it. Those around 2 years old cost about $300. Those around 6 years old cost
    about $100. No ad matches yours exactly. What is a fair price to ask?`,
  picture: {
    kind: 'scene',
    description: t`A teenager compares two phones: $300 at 2 years old, and $100 at 6 years old.`,
    backdrop: 'shop',
    props: [
      { prop: 'phone', id: 'newer', at: 15, text: money(300), label: t`2 years` },
      { prop: 'teen', at: 50, look: 7, pose: 'think' },
      { prop: 'phone', id: 'older', at: 85, text: money(100), label: t`6 years` },
    ],
  },
};

const ads = [
  [2.2, 320],
  [2.5, 245],
  [3, 270],
  [4, 165],
  [5, 180],
  [5.5, 95],
  [6.5, 95],
];
const tablets = [
  [1, 430],
  [2, 395],
  [3, 305],
  [4, 280],
  [5, 185],
  [6, 145],
];

const pricePlot = (parts) => ({
  kind: 'scatter',
  description: t`${dotsAt(ads)} ${passesThrough([2, 300], [6, 100])}`,
  x: { range: [2, 7], step: 1, title: t`Age (years)` },
  y: { range: [0, 400], step: 50, title: t`Dollars` },
  fit: 'y=-50x+400',
  points: ads,
  ...parts,
});

const fromAgeZero = {
  x: { range: [0, 7], step: 1, title: t`Age (years)` },
  y: { range: [0, 600], step: 100, title: t`Dollars` },
};

export const worked = {
  where: { m: -50, b: 400 },
  given: math`y = -50x + 400`,
  steps: [
    {
      caption: t`Each dot is an ad. To find the equation of the line of best fit, pick two points on the line itself: \((2, 300)\) and \((6, 100)\).`,
      figure: pricePlot(),
    },
    {
      math: math`m = \frac{100 - 300}{6 - 2} = \changed{-50}`,
      caption: t`Divide the rise by the run. The slope says that the predicted price drops $50 for each year of age.`,
      figure: pricePlot({ slopeTriangles: [{ from: [2, 300], to: [6, 100] }] }),
    },
    {
      math: math`300 = -50(2) + \changed{b}`,
      caption: t`The intercept \(b\) is not 300, because this graph starts at age 2. To find it, put the point \((2, 300)\) into ${slopeInterceptForm}.`,
    },
    {
      math: math`b = 300 + 100 = \changed{400}`,
      caption: t`${move.add(100)} The intercept is the predicted price at age 0: a new phone costs about $400.`,
      figure: pricePlot({
        ...fromAgeZero,
        points: [...ads, { at: [0, 400], coordinates: true, color: 'rust' }],
      }),
    },
    {
      math: [math`y = -50x + 400`, math`-50(\changed{3.5}) + 400 = \changed{225}`],
      caption: t`${move.substitute(3.5, 'x')} A fair price for your phone is about $225.`,
    },
    {
      caption: t`These dots are ads for tablets. Move the line ${slopeInterceptForm} as close to the dots as you can: \(b\) slides it up and down, and \(m\) tilts it.`,
      figure: pricePlot({
        ...fromAgeZero,
        description: dotsAt(tablets),
        points: tablets.map((at) => ({ at, residual: true })),
        fit: 'y=mx+b',
        sliders: [
          { name: 'm', range: [-100, 20], step: 20, start: 0 },
          { name: 'b', range: [200, 600], step: 100, start: 200 },
        ],
        goal: {
          prompt: t`Make the gaps as small as you can.`,
          when: { m: -60, b: 500 },
          found: t`A tablet starts near $500 and loses about $60 a year.`,
        },
      }),
    },
  ],
};

const slopeMeaning = t`The slope is the predicted change in \(y\) when \(x\) goes up by 1.`;
const interceptMeaning = t`The intercept is the predicted \(y\) when \(x\) is 0.`;
const useTheLine = t`Take the slope from points on the line, not from dots off it.`;

export const review = {
  points: [useTheLine, slopeMeaning, interceptMeaning],
  trap: t`Check where each axis starts. The left edge shows the intercept only if \(x\) is 0 there.`,
};

const findIntercept = t`Use the slope and one point to find the intercept \(b\).`;
const TILTS = [0.5, 0.75, 1];

/** Slopes of data are decimals, where those of algebra are fractions. */
const decimalSlopeStep = ([[x1, y1], [x2, y2]]) => [
  t`Slope is the rise divided by the run.`,
  math`\frac{${y2} - ${y1}}{${x2} - ${x1}} = ${(y2 - y1) / (x2 - x1)}`,
];

function equationSteps({ m, b, onLine }) {
  const [[x, y]] = onLine;
  return [
    passesThrough(...onLine),
    decimalSlopeStep(onLine),
    [findIntercept, math`${y} = ${m}(${x}) + b`, math`b = ${y} + ${-m * x} = ${b}`],
    [fillInForm, lineOf(m, b)],
  ];
}

const plantClaims = {
  rate: (amount) => t`The predicted height increases by ${amount} cm each week.`,
  reversed: (amount) => t`The predicted height increases by 1 cm every ${amount} weeks.`,
  start: (amount) => t`The predicted height at an age of 0 weeks is ${amount} cm.`,
  greatest: (amount) => t`The height of the tallest plant is ${amount} cm.`,
};

const soupClaims = {
  rate: (amount) => t`Predicted sales fall by ${amount} bowls for each rise of 1°C.`,
  reversed: (amount) => t`Predicted sales fall by 1 bowl for each rise of ${amount}°C.`,
  start: (amount) => t`Predicted sales at a temperature of 0°C are ${amount} bowls.`,
  greatest: (amount) => t`The greatest actual sales on any of the days were ${amount} bowls.`,
};

export const templates = [
  numericChoice('slope-of-the-fit', {
    difficulty: 1,
    build(draw) {
      const tilt = draw.pick(TILTS);
      const { m, b, points, onLine, figure } = drawTrend(draw, { tilt, up: draw.pick([2, 4, 10]) });
      const dotSlope = round((points[6][1] - points[0][1]) / 6, 1);
      draw.require(Math.abs(dotSlope / m - 1) > 0.3);
      return {
        prompt: t`${fitShown} Which value is closest to the slope of the line?`,
        figure,
        answer: m,
        wrong: [
          [dotSlope, t`That uses the first and last dots. ${useTheLine}`],
          [-m, t`That has the wrong sign. ${trendOf(m)}`],
          [round(1 / m, 2), dividesRunByRise],
          [b, t`That is the intercept, not the slope.`],
        ],
        hints: [pickOnLine],
        steps: [t`${pickOnLine} ${passesThrough(...onLine)}`, decimalSlopeStep(onLine)],
      };
    },
    check: (slope, { figure }) => near(slope, fitOf(figure)(1) - fitOf(figure)(0)),
  }),

  mcq('what-the-number-means', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [setting, claims] = draw.pick([
        [plants, plantClaims],
        [soup, soupClaims],
      ]);
      const { m, b, figure } = drawTrend(draw, setting);
      const isSlope = draw.pick([true, false]);
      const asked = isSlope ? m : b;
      const claim = (kind) => claims[kind](Math.abs(asked)).means(kind);
      const role = isSlope
        ? t`The number \(${m}\) multiplies \(x\), so it is the slope.`
        : t`The number \(${b}\) stands alone, so it is the intercept.`;
      const meaning = isSlope ? slopeMeaning : interceptMeaning;
      draw.require(m !== b && Math.max(...figure.points.map(([, y]) => y)) !== b);
      return {
        prompt: t`${setting.intro} The line's equation is ${lineOf(m, b)}. ${askAbout.meaningOf(asked)}`,
        figure,
        answer: claim(isSlope ? 'rate' : 'start'),
        wrong: [
          [
            claim(isSlope ? 'start' : 'rate'),
            t`That mixes up the slope and the intercept. ${role}`,
          ],
          [claim('reversed'), t`${role} ${meaning}`],
          [claim('greatest'), t`That describes one dot. The equation describes the line.`],
        ],
        hints: [t`Compare with ${slopeInterceptForm}. Is \(${asked}\) the slope or the intercept?`],
        steps: [role, meaning, claims[isSlope ? 'rate' : 'start'](Math.abs(asked))],
      };
    },
    check(kind, { figure, numbers: [asked] }) {
      const [start, next] = [0, 1].map(fitOf(figure));
      const greatest = Math.max(...figure.points.map(([, y]) => y));
      return near(
        asked,
        { start, greatest, rate: next - start, reversed: 1 / (next - start) }[kind],
      );
    },
  }),

  orderSteps('plan-a-prediction', {
    difficulty: 2,
    build(draw) {
      const { m, b, predict, onLine, figure } = drawTrend(draw, {
        direction: 1,
        corner: [draw.int(5, 8), 0],
      });
      const x = draw.int(18, 20);
      return {
        prompt: t`${fitShown} Put the steps for predicting \(y\) when \(x\) is ${x} in order.`,
        figure,
        answer: [
          t`Read two points on the line.`.means(() => ({
            x1: onLine[0][0],
            y1: onLine[0][1],
            x2: onLine[1][0],
            y2: onLine[1][1],
          })),
          t`Divide the rise by the run.`.means(({ x1, y1, x2, y2 }) => ({
            slope: (y2 - y1) / (x2 - x1),
          })),
          findIntercept.means(({ x1, y1, slope }) => ({ intercept: y1 - slope * x1 })),
          t`Put \(${x}\) into the finished equation.`.means(({ slope, intercept }) => ({
            y: slope * x + intercept,
          })),
        ],
        hints: [t`Each step needs a result from the step before it.`],
        steps: [
          ...equationSteps({ m, b, onLine }),
          [move.substitute(x, 'x'), math`${m}(${x}) + ${b} = ${predict(x)}`],
        ],
        given: lineOf(m, b),
        where: { b },
      };
    },
    check(actions, { figure, numbers: [x] }) {
      const { y } = actions.reduce((known, action) => ({ ...known, ...action(known) }), {});
      return near(y, fitOf(figure)(x));
    },
  }),

  numericChoice('predicted-difference', {
    difficulty: 2,
    build(draw) {
      const [m, b, run] = [draw.int(1.2, 4.8, 0.4), draw.int(11, 39), draw.int(5, 25, 5)];
      const rise = round(m * run, 1);
      const interceptCancels = t`Both predictions include \(${b}\), so it does not affect their difference.`;
      return {
        prompt: t`A line of best fit for a data set is ${lineOf(m, b)}. The \(x\)-values of two data points differ by ${run}. By how much do their predicted \(y\)-values differ?`,
        answer: rise,
        wrong: [
          [rise + b, t`That is the prediction when \(x\) is \(${run}\). ${interceptCancels}`],
          [m, t`That is the change for a run of 1, not \(${run}\).`],
          [run, t`That is the change in \(x\). Multiply it by the slope.`],
          [round(run / m, 1), slip.dividesInstead(m)],
        ],
        hints: [slopeMeaning],
        steps: [
          interceptCancels,
          [t`${slopeMeaning} Here that happens ${run} times.`, math`${run} \times ${m} = ${rise}`],
        ],
      };
    },
    check: (gap, { equations: [line], numbers: [run] }) =>
      near(gap, functionOf(line)(3 + run) - functionOf(line)(3)),
  }),

  mcq('axis-not-from-zero', {
    difficulty: 2,
    build(draw) {
      const tilt = draw.pick(TILTS);
      const { m, b, onLine, figure } = drawTrend(draw, {
        tilt,
        up: draw.pick([4, 20]),
        corner: [draw.pick([10, 20]), 0],
      });
      const [[left, edge]] = onLine;
      draw.require(b !== 0 && edge + m * left !== 0);
      const readsEdge = t`That takes \(${edge}\) as the intercept, but there \(x\) is \(${left}\), not 0.`;
      const wrongSign = t`The slope has the wrong sign. ${trendOf(m)}`;
      return {
        prompt: t`${fitShown} Which equation best represents the line?`,
        figure,
        answer: lineOf(m, b),
        wrong: [
          [lineOf(m, edge), readsEdge],
          [lineOf(-m, edge), t`${readsEdge} ${wrongSign}`],
          [lineOf(-m, edge + m * left), wrongSign],
        ],
        hints: [t`Find the slope first. Then notice where the \(x\)-axis starts.`],
        steps: equationSteps({ m, b, onLine }),
        where: { b },
      };
    },
    check: (line, { figure }) => equivalent(line, figure.fit),
  }),

  gridIn('beyond-the-graph', {
    difficulty: 3,
    story: true,
    build(draw) {
      const { m, onLine, figure } = drawTrend(draw, {
        direction: -1,
        across: draw.pick([10, 20]),
        up: 5,
        tilt: draw.pick([0.5, 1]),
        corner: [draw.int(20, 60, 20), draw.pick([20, 30])],
        gaps: [-0.8, -0.6, -0.4, 0.2, 0.4, 0.4, 0.8],
        titles: [t`Time in use (minutes)`, t`Charge (%)`],
      });
      const [[left, charge]] = onLine;
      const more = round(charge / -m, 6);
      const minutes = left + more;
      draw.require(charge - m * left <= 100 && minutes % 30 === 0);
      return {
        prompt: t`The scatterplot shows the time in use and remaining charge of seven batteries, with a line of best fit. After how many hours of use does the line predict a charge of 0%?`,
        figure,
        answer: frac(minutes, 60),
        wrong: [
          [minutes, t`That is in minutes. The question asks for hours.`],
          [frac(more, 60), t`That leaves out the ${left} minutes before the graph starts.`],
          [
            frac(charge - figure.y.range[0], -m)
              .add(left)
              .div(60),
            t`That stops at the bottom of the grid, where the charge is still ${percent(figure.y.range[0])}.`,
          ],
        ],
        hints: [
          t`${pickOnLine} Neither axis starts at 0.`,
          t`At ${left} minutes, the predicted charge is ${percent(charge)}. How long does it take to lose all of that?`,
        ],
        steps: [
          passesThrough(...onLine),
          decimalSlopeStep(onLine),
          [
            t`From ${point(left, charge)}, find the minutes needed to fall to 0.`,
            math`${charge} \div ${-m} = ${more}`,
          ],
          [
            t`Add the first ${left} minutes. Then divide by 60 to get hours.`,
            math`\frac{${left} + ${more}}{60} = ${frac(minutes, 60)}`,
          ],
        ],
      };
    },
    check: (hours, { figure }) => near(fitOf(figure)(60 * hours), 0),
  }),

  mcq('fit-for-changed-data', {
    difficulty: 3,
    build(draw) {
      const { m, b, onLine, figure } = drawTrend(draw, { tilt: draw.pick(TILTS), up: 4 });
      const [shift, factor] = draw.distinct(2, 2, 6);
      const lineWith = (intercept) => lineOf(factor * m, intercept);
      const answer = lineWith(factor * (b - m * shift));
      const movesRight = t`Adding ${shift} to each \(x\) moves the line right, so \(x\) becomes \(x - ${shift}\).`;
      const scalesAll = t`Multiplying each \(y\) by ${factor} multiplies both the slope and the intercept.`;
      return {
        prompt: t`${fitShown} A new data set is made by adding ${shift} to each \(x\)-value and multiplying each \(y\)-value by ${factor}. Which equation is a line of best fit for the new data set?`,
        figure,
        answer,
        wrong: [
          [lineWith(factor * (b + m * shift)), t`That moves the line left. ${movesRight}`],
          [lineWith(factor * b), t`That changes only the \(y\)-values. ${movesRight}`],
          [lineWith(b - m * shift), t`That multiplies only the slope. ${scalesAll}`],
          [
            lineOf(m, factor * (b - m * shift)),
            t`That multiplies only the intercept. ${scalesAll}`,
          ],
        ],
        hints: [
          t`The line moves with the dots. First find the equation of the line shown.`,
          t`The point ${point(0, b)} moves to ${point(shift, factor * b)}.`,
        ],
        steps: [
          passesThrough(...onLine),
          decimalSlopeStep(onLine),
          [fillInForm, lineOf(m, b)],
          [movesRight, math`${m}(x - ${shift}) + ${b} = ${poly([m, b - m * shift])}`],
          [scalesAll, answer],
        ],
        given: lineOf(m, b),
      };
    },
    check: (line, { figure, numbers: [shift, factor] }) =>
      [0, 5].every((x) => holds(line, { x: x + shift, y: factor * fitOf(figure)(x) })),
  }),
];
