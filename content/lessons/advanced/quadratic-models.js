import {
  gridIn,
  matchPairs,
  math,
  mcq,
  mean,
  move,
  near,
  numericChoice,
  orderSteps,
  point,
  poly,
  range,
  row,
  t,
} from '../../kit/index.js';
import {
  askAbout,
  curveThrough,
  factorFor,
  factoredForm,
  inputsOf,
  mistake,
  outputOf,
  parabolaThrough,
  say,
  vertexForm,
  vertexOf,
} from '../shared/nonlinearFunctions.js';

export const needs = ['quadratic-forms', 'zero-product'];

export const story = {
  text: t`Your science club launches a water rocket from a roof 25 meters high. It leaves at 20 meters per second.
    After \(t\) seconds, its height above the ground is \(h(t) = -5t^2 + 20t + 25\) meters. You want photos of the landing and of the highest point. When does each happen?`,
  picture: {
    kind: 'scene',
    description: t`A rocket leaves a roof 25 meters high at 20 meters per second.`,
    backdrop: 'park',
    props: [
      { prop: 'building', at: 30, size: 0.75 },
      { prop: 'rocket', on: 'building', size: 0.6, label: t`20 m/s` },
      { prop: 'teen', at: 88, look: 7, pose: 'phone', flip: true, size: 0.7 },
    ],
    arrows: [
      { from: 'rocket', to: [72, 0], style: 'arc', peak: 58 },
      { from: [10, 0], to: [10, 34], style: 'measure', label: t`${25} m` },
    ],
  },
};

const flightGraph = (points, parts) => ({
  kind: 'graph',
  description: curveThrough(points),
  x: { range: [-2, 7], step: 1, title: t`Seconds` },
  y: { range: [0, 80], step: 10, title: t`Height in meters` },
  curves: [{ equation: 'y=-5x^2+20x+25', domain: [0, 5] }],
  points: points.map((at) => ({ at, coordinates: true })),
  ...parts,
});

const groundIsZero = t`On the ground, the height is 0.`;
const noNegativeTime = t`A negative time is before the launch, so it does not count.`;

export const worked = {
  where: { t: [5, -1], h: 'h(t) = -5t^2 + 20t + 25' },
  steps: [
    {
      math: math`-5t^2 + 20t + 25 = \changed{0}`,
      caption: t`Start with the landing. ${groundIsZero}`,
      figure: flightGraph([[0, 25]]),
    },
    { math: math`\changed{t^2 - 4t - 5} = 0`, caption: move.divide(-5) },
    {
      math: math`\changed{(t + 1)(t - 5)} = 0`,
      caption: t`Factor. The zeros are \(-1\) and 5. ${noNegativeTime} The rocket lands after 5 seconds.`,
      figure: flightGraph(
        [
          [0, 25],
          [5, 0],
        ],
        {
          curves: [
            { equation: 'y=-5x^2+20x+25', domain: [0, 5] },
            { equation: 'y=-5x^2+20x+25', domain: [-1, 0], dashed: true },
          ],
        },
      ),
    },
    {
      math: math`\frac{-1 + 5}{2} = \changed{2}`,
      caption: t`${say.halfwayBetweenZeros} The rocket is highest after 2 seconds.`,
    },
    {
      math: math`-5(\changed{2})^2 + 20(\changed{2}) + 25 = 45`,
      caption: t`That tells you when. To find how high, put the time into the rule. The peak is 45 meters up.`,
      figure: flightGraph([
        [0, 25],
        [5, 0],
        [2, 45],
      ]),
    },
    {
      caption: t`In the rule, 25 is the starting height and 20 is the launch speed. The \(-5\) comes from gravity. Which speed reaches 70 meters?`,
      figure: flightGraph(
        [
          [0, 25],
          [3, 70],
        ],
        {
          description: say.followsSliders,
          curves: [{ equation: 'y=-5x^2+vx+25', domain: [0, 7] }],
          sliders: [{ name: 'v', range: [0, 30], step: 5, start: 20, label: t`Speed` }],
          goal: {
            prompt: t`Make the rocket peak at 70 meters.`,
            when: { v: 30 },
            found: t`A faster launch peaks later and higher. It still starts at 25 meters.`,
          },
        },
      ),
    },
  ],
};

export const review = {
  points: [
    t`The starting value is the output at time 0.`,
    t`The greatest height, area or profit is at the vertex. Its input says when, and its output says how much.`,
    t`${groundIsZero} ${noNegativeTime}`,
  ],
  trap: t`The peak and the landing happen at different times. Check which one is asked for.`,
};

const ballModel = (body) =>
  t`The function \(h(t) = ${body}\) models the height, in meters, of a ball \(t\) seconds after it is launched.`;
const thatIsPeakTime = t`That is the time of the highest point.`;

/** A flight under gravity, whose zeros and peak fall on whole seconds. */
function drawFlight(draw) {
  const [before, peak] = [-draw.int(1, 3), draw.int(1, 4)];
  const landing = 2 * peak - before;
  const start = -5 * before * landing;
  return {
    ...{ before, peak, landing, start },
    top: 5 * (landing - peak) ** 2,
    factored: factoredForm(-5, [before, landing], 't'),
    standard: poly([-5, 10 * peak, start], 't'),
  };
}

const peakSteps = ({ before, landing, peak, top }) => [
  [say.halfwayBetweenZeros, math`\frac{${before} + ${landing}}{2} = ${peak}`],
  [move.substitute(peak, 't'), math`h(${peak}) = -5(${peak - before})(${peak - landing}) = ${top}`],
];

export const templates = [
  numericChoice('landing-time', {
    difficulty: 1,
    story: true,
    build(draw) {
      const { before, peak, landing, start, factored } = drawFlight(draw);
      return {
        prompt: t`${ballModel(factored)} How many seconds after launch does the ball hit the ground?`,
        answer: landing,
        wrong: [
          [before, noNegativeTime],
          [peak, thatIsPeakTime],
          [-before, mistake.signOfZero(before, 't')],
          [start, t`That is the starting height.`],
          [-landing, mistake.signOfZero(landing, 't')],
        ],
        hints: [t`${groundIsZero} ${say.zeroEachFactor}`],
        steps: [
          [groundIsZero, math`${factored} = 0`],
          t`${say.zeroEachFactor} ${say.zerosAre(before, landing)}`,
          [noNegativeTime, math`t = ${landing}`],
        ],
        where: { t: landing },
      };
    },
    check: (time, { equations: [h] }) => time > 0 && near(outputOf(h, time), 0),
  }),

  mcq('meaning-of-a-point', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [low, half, scale] = [draw.int(2, 6, 2), draw.int(4, 6, 2), draw.int(5, 15, 5)];
      const [best, high, most] = [low + half, low + 2 * half, scale * half ** 2];
      const greatest = (price, profit) =>
        t`The greatest profit is $${profit}, at a price of $${price}.`.means((rule) =>
          near(vertexOf(rule), [price, profit]),
        );
      const steady = (price, profit) =>
        t`Profit rises by $${profit} for every $${price} added to the price.`.means((rule) =>
          [0, 1].every((x) => near(outputOf(rule, x + price) - outputOf(rule, x), profit)),
        );
      const axes = t`The first coordinate is the price, and the second is the profit.`;
      const notARate = t`One point is not a rate. This profit rises and then falls.`;
      return {
        prompt: t`The graph models a club's profit from selling shirts at different prices. ${askAbout.meaningOf(point(best, most))}`,
        figure: {
          kind: 'graph',
          description: curveThrough([
            [low, 0],
            [best, most],
            [high, 0],
          ]),
          x: { range: [0, high + 2], step: 2, title: t`Price in dollars` },
          y: { range: [0, most * 1.25], title: t`Profit in dollars` },
          curves: [row`y = ${-scale}(x - ${low})(x - ${high})`],
          points: [{ at: [best, most], coordinates: true }],
        },
        answer: greatest(best, most),
        wrong: [
          [greatest(most, best), axes],
          [steady(best, most), notARate],
          [steady(most, best), notARate],
        ],
        hints: [t`Read the title of each axis. What is special about this point?`],
        steps: [t`${say.vertexIs(best, most)} ${axes}`, greatest(best, most)],
      };
    },
    check: (isTrueOf, { figure }) => isTrueOf(figure.curves[0]),
  }),

  orderSteps('plan-for-the-peak', {
    difficulty: 1,
    story: true,
    build(draw) {
      const flight = drawFlight(draw);
      const { before, landing, factored, standard } = flight;
      return {
        prompt: t`${ballModel(standard)} Put the steps for finding its greatest height in order.`,
        answer: [
          t`Factor the rule.`.means(() => ({ factors: `h(t) = ${factored}` })),
          t`Read off the zeros.`.means(({ factors }) => ({
            zeros: factors && inputsOf(factors, 0),
          })),
          t`Average the zeros.`.means(({ zeros }) => ({ time: zeros && mean(zeros) })),
          t`Put the time into the rule.`.means(({ time }, h) => ({
            height: time && outputOf(h, time),
          })),
        ],
        hints: [t`You need to know when the ball is highest before you can find how high.`],
        steps: [
          [t`Factor the rule.`, math`h(t) = ${factored}`],
          say.zerosAre(before, landing),
          ...peakSteps(flight),
        ],
      };
    },
    check(steps, { equations: [h] }) {
      const { height } = steps.reduce((known, step) => step(known, h), {});
      return near(height, vertexOf(h)[1]);
    },
  }),

  matchPairs('parts-of-a-flight', {
    difficulty: 2,
    story: true,
    build(draw) {
      const flight = drawFlight(draw);
      const { before, peak, landing, start, top, factored } = flight;
      return {
        prompt: t`${ballModel(factored)} Match each part of the flight to its value.`,
        answer: [
          [t`Starting height`.means((h) => outputOf(h, 0)), start],
          [t`Time of the peak`.means((h) => vertexOf(h)[0]), peak],
          [t`Greatest height`.means((h) => vertexOf(h)[1]), top],
          [t`Time of landing`.means((h) => inputsOf(h, 0).at(-1)), landing],
        ],
        hints: [t`${groundIsZero} ${say.zeroEachFactor}`],
        steps: [
          [review.points[0], math`h(0) = -5(${-before})(${-landing}) = ${start}`],
          t`${groundIsZero} ${say.zerosAre(before, landing)} ${noNegativeTime}`,
          ...peakSteps(flight),
        ],
      };
    },
    check: (measure, value, { equations: [h] }) => near(measure(h), Number(value)),
  }),

  numericChoice('length-from-an-area', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [width, extra] = [draw.int(3, 9), draw.int(2, 7)];
      const length = width + extra;
      const area = width * length;
      const nameSides = t`Call the width \(x\). Then the length is \(x + ${extra}\).`;
      return {
        prompt: t`A rectangular stage is ${extra} meters longer than it is wide. Its area is ${area} square meters. What is its length, in meters?`,
        answer: length,
        wrong: [
          [width, t`That is the width.`],
          [extra, t`That is the difference between the length and the width.`],
          [length + extra, t`That uses ${length} as the width. ${mistake.signOfZero(-length)}`],
          [area - extra, t`That subtracts from the area. Area is width times length.`],
        ],
        hints: [nameSides],
        steps: [
          [nameSides, math`x(x + ${extra}) = ${area}`],
          [t`${move.distribute('x')} ${move.subtract(area)}`, math`${poly([1, extra, -area])} = 0`],
          [t`Factor.`, math`${factoredForm(1, [-length, width])} = 0`],
          t`${say.zerosAre(-length, width)} A width must be positive, so the length is \(${width} + ${extra} = ${length}\).`,
        ],
        where: { x: width },
      };
    },
    check: (length, { numbers: [extra, area] }) => near(length * (length - extra), area),
  }),

  gridIn('best-ticket-price', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [rise, lost, cost] = [draw.int(2, 3), draw.int(10, 25, 5), draw.pick([4, 6])];
      const [cuts, raises] = [draw.int(3, 7), draw.int(2, 5)];
      const emptyAt = cuts + 2 * raises;
      const [margin, sold] = [rise * cuts, lost * emptyAt];
      const price = margin + cost;
      const best = price + rise * raises;
      const model = t`Call the number of price increases \(x\). Multiply the profit on one ticket by the number sold.`;
      const perTicket = t`The profit on one ticket starts at \(${price} - ${cost} = ${margin}\) dollars.`;
      return {
        prompt: t`A theater sells ${sold} tickets when the price is $${price}. For each increase of $${rise} in the price, it sells ${lost} fewer tickets. Its only cost is $${cost} for each ticket sold. What price, in dollars, gives the greatest profit?`,
        answer: best,
        wrong: [
          [best - cost / 2, t`That price takes in the most money, but it leaves out the cost.`],
          [raises, t`That is the number of increases, not the price.`],
          [rise * raises, t`That is only the increase. Add the original price.`],
        ],
        hints: [perTicket, model],
        steps: [
          perTicket,
          [model, math`(${margin} + ${rise}x)(${sold} - ${lost}x)`],
          t`${say.zeroEachFactor} ${say.zerosAre(-cuts, emptyAt)}`,
          [say.halfwayBetweenZeros, math`\frac{${-cuts} + ${emptyAt}}{2} = ${raises}`],
          t`After ${raises} increases, the price is \(${price} + ${rise}(${raises}) = ${best}\) dollars.`,
        ],
      };
    },
    check(best, { numbers: [sold, price, rise, lost, cost] }) {
      const profitAt = (tried) => (tried - cost) * (sold - (lost * (tried - price)) / rise);
      return range(0, 100, 0.5).every((tried) => profitAt(tried) <= profitAt(best));
    },
  }),

  gridIn('largest-fenced-area', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [dividers, depth] = [draw.int(2, 4), draw.int(5, 15)];
      const pieces = dividers + 2;
      const fence = 2 * pieces * depth;
      const area = (depth * fence) / 2;
      const countPieces = t`There are ${pieces} pieces of fence that meet the wall. Call the length of each \(x\).`;
      const model = t`The rest of the fence is the last side, so the area is \(x(${fence} - ${pieces}x)\).`;
      return {
        prompt: t`A gardener has ${fence} meters of fence for three sides of a rectangular plot and ${dividers} dividers across it. A wall forms the fourth side. The dividers are perpendicular to the wall. What is the greatest possible area of the whole plot, in square meters?`,
        answer: area,
        wrong: [
          [depth, t`That is the length of one divider, not the area.`],
          [fence ** 2 / 8, t`That leaves no fence for the dividers.`],
        ],
        hints: [countPieces, model],
        steps: [
          countPieces,
          model,
          t`${say.zeroEachFactor} ${say.zerosAre(0, 2 * depth)}`,
          [
            t`${say.halfwayBetweenZeros} ${move.substitute(depth, 'x')}`,
            math`${depth}(${fence} - ${pieces * depth}) = ${area}`,
          ],
        ],
      };
    },
    check(area, { numbers: [fence, dividers] }) {
      const areas = range(0, fence).map((front) => (front * (fence - front)) / (dividers + 2));
      return near(area, Math.max(...areas));
    },
  }),

  gridIn('time-above-a-height', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [pull, peak, start] = [draw.int(2, 5), draw.int(3, 7), draw.int(4, 20, 2)];
      const half = draw.int(2, peak - 1);
      const top = start + pull * peak ** 2;
      const level = top - pull * half ** 2;
      return {
        prompt: t`In a video game, a ball's height is a quadratic function of time. The ball starts ${start} meters high and reaches its maximum height of ${top} meters after ${peak} seconds. For how many seconds is it at least ${level} meters high?`,
        answer: 2 * half,
        wrong: [
          [half, t`That counts only the way up. The way down takes just as long.`],
          [
            peak + half,
            t`That is when it falls back past that height. Subtract the time when it first gets there.`,
          ],
        ],
        hints: [
          say.writeVertexForm,
          t`Find \(a\) from the starting height. ${say.setOutput(level)}`,
        ],
        steps: [
          [t`${say.vertexIs(peak, top)} ${say.writeVertexForm}`, vertexForm('a', peak, top, 't')],
          [
            say.usePoint(0, start),
            math`${peak ** 2}a + ${top} = ${start}`,
            math`${peak ** 2}a = ${start - top}`,
            math`a = ${-pull}`,
          ],
          [say.setOutput(level), math`${vertexForm(-pull, peak, top, 't')} = ${level}`],
          [
            t`${move.subtract(top)} ${move.divide(-pull)}`,
            math`${factorFor(peak, 't')}^2 = ${half ** 2}`,
          ],
          [move.squareRoot, math`t - ${peak} = \pm ${half}`],
          t`The ball is high enough from \(t = ${peak - half}\) to \(t = ${peak + half}\). That is ${2 * half} seconds.`,
        ],
        where: { a: -pull, t: [peak - half, peak + half] },
      };
    },
    check(seconds, { numbers: [start, top, peak, level] }) {
      const [up, down] = inputsOf(
        parabolaThrough([
          [0, start],
          [peak, top],
          [2 * peak, start],
        ]),
        level,
      );
      return near(seconds, down - up);
    },
  }),
];
