import {
  ascending,
  ask,
  frac,
  gridIn,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  slip,
  solve,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  differsByGap,
  factorFor,
  isProductOfSolutions,
  isSolution,
  isSolutionSet,
  say,
  solutionSet,
} from '../shared/nonlinearEquations.js';

export const needs = ['signed-numbers', 'two-step-equations', 'multi-step-equations'];

export const story = {
  text: t`A long road has a numbered marker at every kilometer. Your friend gets into a taxi at marker
    12. The taxi charges $4, plus $2 for each kilometer. Later you get a message: "The ride cost
    $14. Come and join me!" Your friend forgot to say which way the taxi went. At which markers
    could your friend be?`,
  picture: {
    kind: 'scene',
    description: t`A teenager reads a message at marker 12. A taxi costs $4, plus $2 a kilometer.`,
    backdrop: 'road',
    props: [
      { prop: 'teen', at: 14, look: 6, pose: 'phone', size: 0.85, says: t`$14, but which way?` },
      { prop: 'sign', at: 40, size: 0.85, color: 'green', text: 12 },
      { prop: 'car', at: 76, color: 'yellow', label: t`$4, plus $2 per km` },
    ],
  },
};

const road = (description, parts) => ({
  kind: 'numberLine',
  description,
  range: [5, 19],
  step: 1,
  ...parts,
});
const twoCases = (distance) =>
  t`The inside of the bars can be \(${distance}\) or \(${math`-${distance}`}\).`;
const neverNegative = t`An absolute value is a distance, so it is never negative.`;

export const worked = {
  where: { x: [7, 17] },
  steps: [
    {
      math: math`|x - 12|`,
      caption: t`Call your friend's marker \(x\). The bars mean absolute value: the size of a number without its sign. So this is the distance from 12, either way.`,
      figure: road(t`A number line with a point at 12.`, { points: [12] }),
    },
    {
      math: math`2|x - 12| + 4 = 14`,
      caption: t`Each kilometer costs $2, and the $4 is paid once.`,
    },
    {
      math: math`2|x - 12| = \changed{10}`,
      caption: t`${say.getAlone(math`|x - 12|`)} ${move.subtract(4)}`,
    },
    {
      math: math`|x - 12| = \changed{5}`,
      caption: t`${move.divide(2)} The taxi went 5 kilometers.`,
    },
    {
      math: [math`x - 12 = \changed{5}`, math`x - 12 = \changed{-5}`],
      caption: t`Now split into two cases, one for each direction. ${twoCases(5)}`,
      figure: road(t`Jumps of 5 go left and right from 12.`, {
        points: [12],
        numbered: [7, 12, 17],
        jumps: [
          { from: 12, to: 17, label: math`+5` },
          { from: 12, to: 7, label: math`-5` },
        ],
      }),
    },
    {
      math: [math`x = \changed{17}`, math`x = \changed{7}`],
      caption: t`${move.add(12)} Your friend is at marker 17 or marker 7.`,
    },
  ],
};

const distanceRule = t`\(|x - a|\) is the distance between \(x\) and \(a\) on the number line.`;

export const review = {
  points: [
    distanceRule,
    t`If the bars equal a positive number, solve two cases. If they equal 0, there is one case. If they equal a negative number, there is no solution.`,
  ],
  trap: t`Get the bars alone on one side before you split into two cases.`,
};

const distanceFrom = (center) => math`|${factorFor(center)}|`;
const oneCase = (distance) => t`That solves only one case. ${twoCases(distance)}`;

const splitSteps = (center, distance) => [
  [
    twoCases(distance),
    math`${factorFor(center)} = ${distance}`,
    math`${factorFor(center)} = ${-distance}`,
  ],
  t`${move.undoAdding(-center)} ${say.either(math`x = ${center + distance}`, math`x = ${center - distance}`)}`,
];

export const templates = [
  mcq('isolate-then-split', {
    difficulty: 1,
    build(draw) {
      const [a, center, distance] = [draw.int(2, 4), draw.signed(1, 9), draw.int(2, 8)];
      const added = a * draw.int(1, 4);
      const [low, high] = [center - distance, center + distance];
      return {
        prompt: [
          math`${a}${distanceFrom(center)} + ${added} = ${a * distance + added}`,
          say.allSolutions,
        ],
        answer: solutionSet(low, high),
        wrong: [
          [solutionSet(high), oneCase(distance)],
          [
            solutionSet(high, low - (2 * added) / a),
            t`That splits into two cases before the bars are alone.`,
          ],
          [solutionSet(-low, -high), say.keepsSign(-center)],
        ],
        hints: [say.getAlone(distanceFrom(center))],
        steps: [
          [move.subtract(added), math`${a}${distanceFrom(center)} = ${a * distance}`],
          [move.divide(a), math`${distanceFrom(center)} = ${distance}`],
          ...splitSteps(center, distance),
        ],
        where: { x: [low, high] },
      };
    },
    check: isSolutionSet,
  }),

  gridIn('the-negative-case', {
    difficulty: 1,
    build(draw) {
      const [a, b, x] = [draw.int(2, 5), draw.signed(1, 9), -draw.int(2, 9)];
      const size = -(a * x + b);
      draw.require(size > Math.abs(b));
      const positive = frac(size - b, a);
      return {
        prompt: [
          math`|${a}x + ${b}| = ${size}`,
          t`What is the negative solution to the given equation?`,
        ],
        answer: x,
        wrong: [
          [positive, t`That is the positive solution. ${twoCases(size)}`],
          [
            positive.neg(),
            t`That is the opposite of the positive solution. Solve \(${a}x + ${b} = ${-size}\) instead.`,
          ],
          [a * x, slip.stopsBeforeDividing(a)],
        ],
        hints: [twoCases(size)],
        steps: [
          [twoCases(size), math`${a}x + ${b} = ${size}`, math`${a}x + ${b} = ${-size}`],
          t`${move.undoAdding(b)} ${say.either(math`${a}x = ${size - b}`, math`${a}x = ${a * x}`)}`,
          t`${move.divide(a)} ${say.either(math`x = ${positive}`, math`x = ${x}`)} The negative solution is \(${x}\).`,
        ],
        where: { x: [x, positive] },
      };
    },
    check: (x, printed) => x < 0 && isSolution(x, printed),
  }),

  matchPairs('read-as-distance', {
    difficulty: 1,
    build(draw) {
      const [p, q] = draw.distinct(2, 2, 9);
      const cases = [
        [p, q],
        [-p, q],
        [q, p],
      ].map(([center, distance]) => ({
        equation: math`${distanceFrom(center)} = ${distance}`,
        center,
        distance,
        ends: [center - distance, center + distance],
      }));
      return {
        prompt: t`Match each equation to its solutions.`,
        answer: [
          ...cases.map(({ equation, ends }) => [equation, solutionSet(...ends)]),
          [math`${distanceFrom(p)} = ${-q}`, t`No solution`.means([])],
        ],
        hints: [t`${distanceRule} Read \(x + ${p}\) as \(x - ${-p}\).`],
        steps: [
          ...cases.map(
            ({ equation, center, distance, ends }) =>
              t`${equation} asks for the numbers at a distance of ${distance} from \(${center}\). They are \(${ends[0]}\) and \(${ends[1]}\).`,
          ),
          t`${neverNegative} It cannot equal \(${-q}\).`,
        ],
        where: { x: cases.flatMap(({ ends }) => ends) },
      };
    },
    check: (equation, values) => near(values, solve(equation)),
  }),

  mcq('equation-from-two-points', {
    difficulty: 2,
    build(draw) {
      const [center, distance] = [draw.signed(1, 4), draw.int(2, 5)];
      const [low, high] = [center - distance, center + distance];
      const option = (from, size) => math`${distanceFrom(from)} = ${size}`;
      const wrongCenter = t`That measures from \(${-center}\). The point halfway between the solutions is \(${center}\).`;
      return {
        prompt: t`The number line shows both solutions to an equation. Which of the following could be the equation?`,
        figure: {
          kind: 'numberLine',
          description: t`A number line with points at \(${low}\) and \(${high}\).`,
          range: [low - 2, high + 2],
          step: 1,
          points: [low, high],
        },
        answer: option(center, distance),
        wrong: [
          [option(-center, distance), wrongCenter],
          [
            option(center, 2 * distance),
            t`That uses the whole gap. Each solution is only half the gap from \(${center}\).`,
          ],
          [option(-center, 2 * distance), wrongCenter],
        ],
        hints: [t`Find the number halfway between the two points. How far is each point from it?`],
        steps: [
          [
            t`Find the number halfway between the two points.`,
            math`\frac{${low} + ${high}}{2} = ${center}`,
          ],
          [
            t`Find the distance from there to either point.`,
            math`${high} - ${center} = ${distance}`,
          ],
          [distanceRule, option(center, distance)],
        ],
      };
    },
    check: (equation, { figure }) => near(solve(equation), figure.points),
  }),

  numericChoice('past-the-station', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [speed, arrival, gap] = [draw.int(2, 3), draw.int(15, 40, 5), draw.int(3, 12)];
      const [start, distance] = [speed * arrival, speed * gap];
      const [before, after] = [arrival - gap, arrival + gap];
      const inside = math`${start} - ${speed}t`;
      return {
        prompt: t`A train passes a station without stopping. Its distance from the station \(t\) minutes after noon is \(|${inside}|\) kilometers. How many minutes after noon is the train ${distance} kilometers past the station?`,
        answer: after,
        wrong: [
          [before, t`At that time, the train is still on its way to the station.`],
          [arrival, t`At that time, the train is at the station.`],
          [gap, t`That counts the minutes from the station, not from noon.`],
          [start + distance, slip.stopsBeforeDividing(speed)],
        ],
        hints: [t`Solve \(|${inside}| = ${distance}\). What does each of the two solutions mean?`],
        steps: [
          [twoCases(distance), math`${inside} = ${distance}`, math`${inside} = ${-distance}`],
          t`${move.subtract(start)} ${say.either(math`${-speed}t = ${distance - start}`, math`${-speed}t = ${-distance - start}`)}`,
          t`${move.divide(-speed)} ${say.either(math`t = ${before}`, math`t = ${after}`)}`,
          t`The train is past the station at the later time, ${after} minutes after noon.`,
        ],
        where: { t: [before, after] },
      };
    },
    check: (time, { formulas: [rule], numbers: [distance] }) =>
      near(valueOf(rule, { t: time }), distance) && valueOf(rule, { t: time + 1 }) > distance,
  }),

  numericChoice('same-distance-in-disguise', {
    difficulty: 3,
    build(draw) {
      const [outside, inside] = ascending(draw.distinct(2, 2, 6));
      const [center, distance] = draw.distinct(2, 2, 9);
      const [bars, count] = [distanceFrom(center), inside + outside];
      const total = count * distance;
      const [low, high] = [center - distance, center + distance];
      const mistaken = total / (inside - outside);
      draw.require(Number.isInteger(mistaken) && mistaken <= 20);
      const [scaled, reversed] = [math`|${inside}x - ${inside * center}|`, math`|${center} - x|`];
      const eitherOrder = t`A distance is the same in both directions, so \(${reversed} = ${bars}\).`;
      return {
        prompt: [math`${scaled} + ${outside}${reversed} = ${total}`, say.productOfSolutions],
        answer: low * high,
        wrong: [
          [
            center ** 2 - mistaken ** 2,
            t`That treats \(${reversed}\) as \(-${bars}\). ${neverNegative}`,
          ],
          [
            -(distance ** 2),
            t`That multiplies the two values of \(${factorFor(center)}\), not of \(x\).`,
          ],
          [-(high ** 2), t`That takes \(${-high}\) as the second solution. ${twoCases(distance)}`],
          [2 * center, t`That is the sum of the solutions.`],
        ],
        hints: [t`Write both absolute values using \(${bars}\).`, eitherOrder],
        steps: [
          [say.takeOut(inside), math`${scaled} = ${inside}${bars}`],
          [eitherOrder, math`${inside}${bars} + ${outside}${bars} = ${total}`],
          [
            t`${move.combine} ${move.divide(count)}`,
            math`${count}${bars} = ${total}`,
            math`${bars} = ${distance}`,
          ],
          ...splitSteps(center, distance),
          t`The product of the solutions is \(${high} \times ${low} = ${low * high}\).`,
        ],
        where: { x: [low, high] },
      };
    },
    check: isProductOfSolutions,
  }),

  gridIn('x-outside-the-bars', {
    difficulty: 3,
    build(draw) {
      const [b, low] = [draw.int(2, 9), draw.int(1, 8)];
      const k = 3 * low + b;
      const [high, right] = [k + b, math`x + ${b}`];
      const gap = high - low;
      const cases = twoCases(math`(${right})`);
      return {
        prompt: [
          math`|2x - k| - ${b} = x`,
          t`${say.positiveK} The two real solutions differ by \(${gap}\). ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [(3 * gap) / 2 - b, t`That splits into two cases before the bars are alone.`],
          [high, t`That is one of the solutions for \(x\). The question asks for \(k\).`],
        ],
        hints: [say.getAlone(math`|2x - k|`), t`${cases} Write both solutions using \(k\).`],
        steps: [
          [move.add(b), math`|2x - k| = ${right}`],
          [cases, math`2x - k = ${right}`, math`2x - k = -x - ${b}`],
          t`${say.solveFor('x')} ${say.either(math`x = k + ${b}`, math`x = \frac{k - ${b}}{3}`)}`,
          [
            t`Since \(k\) is positive, the first solution is the greater one.`,
            math`k + ${b} - \frac{k - ${b}}{3} = ${gap}`,
          ],
          [move.multiply(3), math`3k + ${3 * b} - k + ${b} = ${3 * gap}`],
          [say.solveFor('k'), math`2k = ${2 * k}`, math`k = ${k}`],
          t`The solutions are \(${low}\) and \(${high}\). Neither makes \(${right}\) negative, so both work.`,
        ],
        where: { k, x: [low, high] },
      };
    },
    check: differsByGap('k'),
  }),
];
