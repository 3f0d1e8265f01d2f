import {
  ascending,
  ask,
  frac,
  gridIn,
  list,
  math,
  mcq,
  multiSelect,
  near,
  numericChoice,
  point,
  range,
  read,
  round,
  signed,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import { lineOf, lineThrough, slopeStep, tableOfValues } from '../shared/linearFunctions.js';
import {
  askBestModel,
  dotsAt,
  drawTrend,
  fitOf,
  fitShown,
  followsDots,
  passesThrough,
  plants,
  soup,
  trendOf,
} from '../shared/scatterplots.js';

export const needs = ['coordinate-plane', 'slope-intercept-form', 'percent-change'];

export const story = {
  text: t`You and six friends train for a basketball contest. You record everyone's hours of practice
    and baskets made. More practice tends to mean more baskets, but not always. You practiced for
    4 hours and made 14 baskets. Did you do better than the pattern predicts, and by how much?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with 4 hours of practice shoots at a hoop. The score is 14 baskets.`,
    backdrop: 'court',
    props: [
      { prop: 'teen', at: 16, look: 4, pose: 'cheer', label: t`4 hours` },
      { prop: 'basketball', at: 33, up: 34 },
      { prop: 'easel', at: 54, text: t`14 baskets` },
      { prop: 'hoop', at: 86 },
    ],
    arrows: [{ from: 'basketball', to: 'hoop', style: 'arc', peak: 56 }],
  },
};

const friends = [
  [1, 5],
  [2, 4],
  [3, 7],
  [4, 14],
  [5, 11],
  [6, 12],
  [7, 17],
];

const practicePlot = (hours, marks, parts) => ({
  kind: 'scatter',
  description: parts ? t`${dotsAt(friends)} ${passesThrough([4, 10], [6, 14])}` : dotsAt(friends),
  x: { range: [0, 8], step: 1, title: t`Hours` },
  y: { range: [0, 20], step: 2, title: t`Baskets` },
  points: friends.map((at) => (at[0] === hours ? { at, highlight: true, ...marks } : at)),
  ...parts,
});

const fit = 'y=2x+2';

const lineGraph = (points, title, step) => ({
  kind: 'scatter',
  description: dotsAt(points),
  x: { range: [0, 7], step: 1, title: t`Week` },
  y: { range: [0, 10 * step], step, title },
  joined: true,
  points,
});

export const worked = {
  steps: [
    {
      caption: t`Draw one dot for each person. This is a scatterplot. Your dot is at \((4, 14)\), so 14 is your actual value.`,
      figure: practicePlot(4, { coordinates: true }),
    },
    {
      caption: t`A line of best fit runs through the middle of the dots. This one rises, which is called a positive association. A falling line shows a negative one.`,
      figure: practicePlot(4, {}, { fit }),
    },
    {
      caption: t`To predict, use the line. Go up from 4 hours to the line, then across. The predicted value is 10 baskets.`,
      figure: practicePlot(
        4,
        {},
        {
          fit,
          segments: [
            { from: [4, 0], to: [4, 10], dashed: true, color: 'green' },
            { from: [4, 10], to: [0, 10], dashed: true, arrow: true, color: 'green' },
          ],
        },
      ),
    },
    {
      math: math`14 - 10 = \changed{4}`,
      caption: t`Subtract predicted from actual. You beat the prediction by 4 baskets. The line guessed too low: it underestimates your result.`,
      figure: practicePlot(4, { residual: true }, { fit }),
    },
    {
      math: math`12 - 14 = \changed{-2}`,
      caption: t`The dot at 6 hours is 2 under the line. There the line guessed too high: it overestimates.`,
      figure: practicePlot(6, { residual: true }, { fit }),
    },
    {
      caption: t`A line graph joins dots to follow one thing over time. Here your score is highest in week 6. But it rises fastest on the steepest piece, from week 2 to week 3.`,
      figure: {
        ...lineGraph(
          [
            [1, 2],
            [2, 4],
            [3, 10],
            [4, 10],
            [5, 12],
            [6, 14],
          ],
          t`Baskets`,
          2,
        ),
        slopeTriangles: [{ from: [2, 4], to: [3, 10] }],
      },
    },
  ],
};

const dotOrLine = t`A dot is an actual value. The line gives the predicted value.`;
const overOrUnder = t`The line overestimates dots under it, and underestimates dots above it.`;
const steepestPiece = t`The greatest increase is on the piece that climbs most steeply.`;

export const review = {
  points: [
    t`A line of best fit follows the middle of the dots. It need not touch any of them.`,
    overOrUnder,
    steepestPiece,
  ],
  trap: t`Check which one the question asks for. ${dotOrLine}`,
};

const compareAt = (x, actual, predicted) =>
  t`At \(${x}\), the actual value is \(${actual}\) and the predicted value is \(${predicted}\).`;

const greatestBy = (items, sizeOf) => [...items].sort((a, b) => sizeOf(b) - sizeOf(a))[0];

export const templates = [
  numericChoice('read-the-prediction', {
    difficulty: 1,
    story: true,
    build(draw) {
      const setting = draw.pick([plants, soup]);
      const { b, predict, points, onLine, figure } = drawTrend(draw, setting);
      const [x, actual] = draw.pick(points.slice(1));
      // The figure's spoken description names these points, so it would say the answer.
      draw.require(onLine.every(([named]) => named !== x));
      const question =
        setting === plants
          ? t`What height, in centimeters, does the line predict at ${x} weeks?`
          : t`How many bowls does the line predict the cafe sells at ${x}°C?`;
      const goUp = t`Find \(${x}\) on the bottom axis. Go straight up to the line, not to the dot.`;
      return {
        prompt: t`${setting.intro} ${question}`,
        figure,
        answer: predict(x),
        wrong: [
          [actual, t`That reads the dot. ${dotOrLine}`],
          [b, t`That is the prediction at 0, not at \(${x}\).`],
          [Math.abs(actual - predict(x)), t`That is the gap between the dot and the line.`],
          [predict(x + draw.pick([-1, 1])), t`That reads the line one square away from \(${x}\).`],
        ],
        hints: [goUp],
        steps: [t`${dotOrLine} ${goUp}`, t`Go across to the side axis and read \(${predict(x)}\).`],
      };
    },
    check: (value, { figure, numbers: [x] }) => near(value, fitOf(figure)(x)),
  }),

  mcq('fastest-rise', {
    difficulty: 1,
    story: true,
    build(draw) {
      const step = draw.pick([2, 5, 10]);
      const changes = draw.shuffle([-2, 1, 1, 2, 4]).map((squares) => squares * step);
      const first = draw.int(1, 3) * step;
      const counts = range(0, 5).map((index) => first + sum(changes.slice(0, index)));
      const [steepest, falling] = [4, -2].map((squares) => changes.indexOf(squares * step));
      const toPeak = counts.indexOf(Math.max(...counts)) - 1;
      draw.require(toPeak !== steepest && counts.every((count) => count > 0 && count < 10 * step));
      const other = draw.pick(
        range(0, 4).filter((index) => ![steepest, falling, toPeak].includes(index)),
      );
      const piece = (index) => t`From week ${index + 1} to week ${index + 2}`;
      const risesOnly = (index) => t`The increase there is only \(${changes[index]}\).`;
      return {
        prompt: t`The line graph shows the number of bikes a shop repaired each week. When did the number increase the most?`,
        figure: lineGraph(
          counts.map((count, index) => [index + 1, count]),
          t`Bikes`,
          step,
        ),
        answer: piece(steepest),
        wrong: [
          [
            piece(toPeak),
            t`That piece reaches the highest point, but it is not the steepest. ${risesOnly(toPeak)}`,
          ],
          [piece(falling), t`That piece falls, so it shows a decrease.`],
          [piece(other), t`${risesOnly(other)} ${steepestPiece}`],
        ],
        hints: [steepestPiece],
        steps: [
          t`From each week to the next, the changes are ${list(changes.map(signed))}.`,
          t`The greatest is \(${changes[steepest]}\), from week ${steepest + 1} to week ${steepest + 2}.`,
        ],
      };
    },
    check(option, { figure: { points } }) {
      const counts = new Map(points);
      const [end] = greatestBy(points.slice(1), ([week, count]) => count - counts.get(week - 1));
      return read(option).numbers[1] === end;
    },
  }),

  multiSelect('where-it-overestimates', {
    difficulty: 2,
    build(draw) {
      const { predict, points, figure } = drawTrend(draw);
      const offered = draw.sample(points, 5);
      const under = offered.filter(([x, y]) => y < predict(x));
      const above = offered.filter((dot) => !under.includes(dot));
      return {
        prompt: t`${fitShown} Select every listed \(x\)-value at which the line overestimates the actual \(y\)-value.`,
        figure,
        answer: under.map(([x]) => x),
        wrong: above.map(([x, y]) => [
          x,
          t`${compareAt(x, y, predict(x))} That is an underestimate.`,
        ]),
        hints: [t`To overestimate is to guess too high. Where is the line higher than the dot?`],
        steps: [
          overOrUnder,
          ...points
            .filter((dot) => under.includes(dot))
            .map(([x, y]) => compareAt(x, y, predict(x))),
        ],
      };
    },
    check(option, { figure }) {
      const x = valueOf(option);
      return fitOf(figure)(x) > new Map(figure.points).get(x);
    },
  }),

  gridIn('gap-to-the-line', {
    difficulty: 2,
    build(draw) {
      const { predict, points, figure } = drawTrend(draw, { gaps: [-2, -2, -1, -1, 1, 2, 3] });
      const [x, actual] = draw.pick(points);
      draw.require(points.filter(([, y]) => y === actual).length === 1);
      const [low, high] = ascending([actual, predict(x)]);
      return {
        prompt: t`${fitShown} One data point has a \(y\)-value of \(${actual}\). What is the positive difference between its actual and predicted \(y\)-values?`,
        figure,
        answer: high - low,
        wrong: [
          [predict(x), t`That is the predicted value. Compare it with \(${actual}\).`],
          [
            (high - low) / figure.y.step,
            t`That counts squares. Each square is \(${figure.y.step}\) high.`,
          ],
        ],
        hints: [t`Find the dot at height \(${actual}\). Then go straight up or down to the line.`],
        steps: [
          t`The dot is at ${point(x, actual)}.`,
          compareAt(x, actual, predict(x)),
          [t`Subtract to find the gap.`, math`${high} - ${low} = ${high - low}`],
        ],
      };
    },
    check(gap, { figure, numbers: [actual] }) {
      const [x] = figure.points.find(([, y]) => y === actual);
      return near(gap, Math.abs(fitOf(figure)(x) - actual));
    },
  }),

  mcq('line-for-the-dots', {
    difficulty: 2,
    build(draw) {
      const { m, b, points, figure } = drawTrend(draw, {
        up: draw.pick([2, 4, 10]),
        tilt: draw.int(0.7, 1.1, 0.1),
        gaps: [-1, -0.5, -0.5, 0, 0.5, 0.5, 1],
      });
      draw.require(b > 2 * figure.y.step);
      const slopeSign = t`${trendOf(m)} ${m > 0 ? t`The slope is positive.` : t`The slope is negative.`}`;
      const intercept = t`A line through the dots meets the \(y\)-axis near \(${b}\).`;
      return {
        prompt: askBestModel,
        figure: { kind: 'scatter', description: dotsAt(points), x: figure.x, y: figure.y, points },
        answer: lineOf(m, b),
        wrong: [
          [lineOf(-m, b), slopeSign],
          [lineOf(m, -b), intercept],
          [lineOf(-m, -b), t`${slopeSign} ${intercept}`],
        ],
        hints: [
          t`Picture a line through the dots. Does it rise or fall? Where does it meet the \(y\)-axis?`,
        ],
        steps: [slopeSign, intercept, t`Only ${lineOf(m, b)} fits both facts.`],
      };
    },
    check: followsDots,
  }),

  numericChoice('line-from-its-misses', {
    difficulty: 3,
    build(draw) {
      const [x1, run, further] = [draw.int(2, 6), draw.int(2, 5), draw.int(3, 9)];
      const [x2, x3] = [x1 + run, x1 + run + further];
      const [over, under] = draw.distinct(2, 2, 9);
      const [slope, first] = [draw.signed(2, 6), draw.int(90, 140)];
      const second = first + slope * run;
      const [y1, y2] = [first - over, second + under];
      draw.require((over + under) % run === 0 && y1 !== y2);
      const extend = (from, to) => to + ((to - from) / run) * further;
      return {
        prompt: t`The table shows two points from a large data set. A line of best fit overestimates \(y\) by ${over} for the first point, and underestimates \(y\) by ${under} for the second. What \(y\)-value does the line predict when \(x\) is ${x3}?`,
        figure: tableOfValues('y', [
          [x1, y1],
          [x2, y2],
        ]),
        answer: extend(first, second),
        wrong: [
          [extend(y1, y2), t`That draws the line through the two data points, but it misses both.`],
          [extend(y1 - over, y2 + under), t`That moves each value the wrong way. ${overOrUnder}`],
          [
            y2 + slope * further,
            t`That continues from the actual value \(${y2}\), which is not on the line.`,
          ],
          [
            second + slope * x3,
            t`That uses a run of \(${x3}\). From \(${x2}\), the run is only \(${further}\).`,
          ],
        ],
        hints: [
          t`The data points are not on the line. Find the predicted value for each.`,
          t`An overestimate is too high, so the first predicted value is \(${y1} + ${over}\).`,
        ],
        steps: [
          t`The first prediction is too high: \(${y1} + ${over} = ${first}\). The second is too low: \(${y2} - ${under} = ${second}\).`,
          passesThrough([x1, first], [x2, second]),
          slopeStep([x1, first], [x2, second]),
          [
            t`Follow the line from \(${x2}\) to \(${x3}\), a run of \(${further}\).`,
            math`${second} + ${further}(${slope}) = ${extend(first, second)}`,
          ],
        ],
      };
    },
    check(value, { figure, numbers: [over, under, x] }) {
      const [[x1, y1], [x2, y2]] = figure.rows;
      return near(
        y2 -
          lineThrough([
            [x1, y1 + over],
            [x, value],
          ])(x2),
        under,
      );
    },
  }),

  gridIn('best-rate-against-the-line', {
    difficulty: 3,
    story: true,
    build(draw) {
      const { predict, points, figure } = drawTrend(draw, {
        direction: 1,
        start: draw.int(1, 2),
        gaps: [-2, -1, -1, -1, 0, 2, 3],
        titles: [t`Hours`, t`Berries (kg)`],
      });
      const [hours, actual] = greatestBy(points, ([x, y]) => y / x);
      const [topHours, topActual] = greatestBy(points, ([, y]) => y);
      const [predicted, gap] = [predict(hours), actual - predict(hours)];
      const excess = (100 * gap) / predicted;
      const isOnlyBest = points.filter(([x, y]) => near(y / x, actual / hours)).length === 1;
      draw.require(
        isOnlyBest && hours > 1 && actual < topActual && gap > 0 && Number.isInteger(excess),
      );
      return {
        prompt: t`The scatterplot shows the hours worked and berries picked by seven workers, with a line of best fit. The worker who picked the most kilograms per hour picked \(p\%\) more than the line predicts. ${ask.valueOf('p')}`,
        figure,
        answer: excess,
        wrong: [
          [
            frac(100 * gap, actual),
            t`That divides by the actual value. Compare with the predicted value.`,
          ],
          [gap, t`That is the gap in kilograms, not as a percent.`],
          [
            frac(100 * topActual, predict(topHours)).sub(100),
            t`That uses the highest dot: the most in total, not the most per hour.`,
          ],
        ],
        hints: [
          t`For each dot, divide the kilograms by the hours.`,
          t`The greatest rate belongs to the dot at ${point(hours, actual)}.`,
        ],
        steps: [
          [
            t`From left to right, the kilograms per hour are about ${list(points.map(([x, y]) => round(y / x, 1)))}.`,
            t`The greatest rate belongs to the dot at ${point(hours, actual)}.`,
          ],
          compareAt(hours, actual, predicted),
          [
            t`Write the gap as a percent of the predicted value.`,
            math`\frac{${actual} - ${predicted}}{${predicted}} \times 100 = ${excess}`,
          ],
        ],
      };
    },
    check(p, { figure }) {
      const [hours, actual] = figure.points.find(([x, y]) =>
        figure.points.every(([otherX, otherY]) => y * otherX >= otherY * x),
      );
      return near(fitOf(figure)(hours) * (1 + p / 100), actual);
    },
  }),
];
