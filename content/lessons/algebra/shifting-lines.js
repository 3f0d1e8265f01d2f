import {
  ask,
  frac,
  gridIn,
  isIncreasing,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  orderSteps,
  point,
  poly,
  slip,
  t,
} from '../../kit/index.js';
import {
  graphThrough,
  lineOf,
  lineThrough,
  slopeStep,
  tableOfValues,
} from '../shared/linearFunctions.js';
import { coprimePair, fits, say, standardForm, yAt } from '../shared/linesAndInequalities.js';

export const needs = ['slope-intercept-form', 'standard-form', 'parallel-perpendicular'];

export const story = {
  text: t`You are hanging a straight cable of lights for a street party. At \(x\) meters from the
    wall, it is \(y\) meters high, where \(x + 4y = 16\). The food truck cannot fit under the low end! You
    raise the whole cable by 2 meters. What is its equation now?`,
  picture: {
    kind: 'scene',
    description: t`A cable slopes down from a building to a lamp post. It must go up 2 meters for a food truck.`,
    backdrop: 'street',
    props: [
      { prop: 'building', at: 13 },
      { prop: 'teen', at: 36, size: 0.45, pose: 'point', look: 2 },
      { prop: 'lampPost', at: 60, size: 0.8 },
      { prop: 'foodTruck', at: 82, size: 0.65, flip: true },
    ],
    arrows: [
      { from: [24, 27], to: [60, 18], style: 'string' },
      { from: [24, 41], to: [60, 32], style: 'dotted' },
      { from: [48, 22], to: [48, 34] },
    ],
    notes: [{ text: [math`x + 4y = 16`, t`Up 2 meters`], at: 52, up: 49 }],
  },
};

const cableGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 10], step: 2, title: t`Distance (meters)` },
  y: { range: [0, 8], step: 1, title: t`Height (meters)` },
  ...parts,
});

const oldCable = { equation: 'x+4y=16', dashed: true, label: t`Before` };
const raisedEnd = { at: [0, 6], coordinates: true };

export const worked = {
  given: [math`x + 4y = 16`, math`x + 4y = 24`],
  steps: [
    {
      math: [math`x + 4y = 16`, math`y = -\frac{1}{4}x + 4`],
      caption: t`${say.getYAlone} Subtract \(x\), then divide by 4. The cable starts 4 meters up the wall.`,
      figure: cableGraph(t`A line through \((0, 4)\) and \((8, 2)\).`, { curves: ['x+4y=16'] }),
    },
    {
      math: math`y = -\frac{1}{4}x + \changed{6}`,
      caption: t`Every height grows by 2, so add 2. The slope stays the same. Sliding a graph without turning it is called a translation.`,
      figure: cableGraph(t`The line moves up 2 and stays parallel to where it was.`, {
        curves: [oldCable, { equation: 'x+4y=24', label: t`After` }],
        segments: [{ from: [4, 3], to: [4, 5], arrow: true, label: math`+2` }],
      }),
    },
    {
      caption: t`In standard form, it is tempting to change 16 to 18. Find the total that really raises the cable by 2 meters.`,
      figure: cableGraph(t`A line whose total you set, and a target at \((0, 6)\).`, {
        curves: [oldCable, 'x+4y=c'],
        points: [raisedEnd],
        sliders: [{ name: 'c', range: [16, 28], step: 2, start: 18 }],
        goal: {
          prompt: t`Raise the cable by 2 meters. What is \(c\)?`,
          when: { c: 24 },
          found: t`It is 24. When \(y\) grows by 2, \(4y\) grows by 8.`,
        },
      }),
    },
    {
      math: [math`x + 4(\changed{y - 2}) = 16`, math`x + 4y - 8 = 16`, math`x + 4y = 24`],
      caption: t`Here is a shortcut. Each new height minus 2 is an old height. So put \(y - 2\) in place of \(y\).`,
      figure: cableGraph(t`The line moves up 2 and stays parallel to where it was.`, {
        curves: [oldCable, 'x+4y=24'],
        points: [raisedEnd],
      }),
    },
    {
      math: math`(\changed{x - 8}) + 4y = 16`,
      caption: t`It works sideways too. To move right 8, put \(x - 8\) in place of \(x\). Here that gives the same line as moving up 2.`,
      figure: cableGraph(t`An arrow goes 8 to the right, from the old line to the new line.`, {
        curves: [oldCable, 'x+4y=24'],
        segments: [{ from: [0, 4], to: [8, 4], arrow: true, label: math`+8` }],
      }),
    },
  ],
};

const slopeStays = t`A translation does not change the slope.`;

export const review = {
  points: [
    t`${slopeStays} With \(y\) alone, add to move up and subtract to move down.`,
    t`In any form, \(y - k\) in place of \(y\) moves a line up \(k\), and \(x - k\) in place of \(x\) moves it right \(k\). Use plus for down or left.`,
  ],
  trap: t`In standard form, do not add the shift straight to the total. It gets multiplied by the number in front of the letter.`,
};

const wrongWay = t`That moves the line the opposite way.`;
const changesSlope = t`That changes the number in front of \(x\). ${slopeStays}`;
const shiftsTheTotal = (b) =>
  t`That applies the shift straight to the total. It must be multiplied by \(${b}\) first.`;
const askNewEquation = t`Which equation represents the new line?`;

const translated = (equation, up) =>
  up > 0
    ? t`The graph of ${equation} is translated up ${up} units in the \(xy\)-plane.`
    : t`The graph of ${equation} is translated down ${-up} units in the \(xy\)-plane.`;

const replaceY = (up) =>
  up > 0
    ? t`To move up ${up}, put \(y - ${up}\) in place of \(y\).`
    : t`To move down ${-up}, put \(y + ${-up}\) in place of \(y\).`;

const replaceX = (right) =>
  right > 0
    ? t`To move right ${right}, put \(x - ${right}\) in place of \(x\).`
    : t`To move left ${-right}, put \(x + ${-right}\) in place of \(x\).`;

const changeHeights = (up) =>
  up > 0
    ? t`Moving up adds ${up} to every \(y\).`
    : t`Moving down subtracts ${-up} from every \(y\).`;

const raiseStep = (m, b, up) => [
  changeHeights(up),
  math`y = ${m}x + ${b} + ${up}`,
  lineOf(m, b + up),
];

const raiseStandardSteps = ([a, b, c], up) => [
  [replaceY(up), math`${a}x + ${b}(y + ${-up}) = ${c}`],
  [move.distribute(b), math`${a}x + ${b}y + ${-b * up} = ${c}`],
  [move.undoAdding(-b * up), standardForm([a, b, c + b * up])],
];

const riseIn = ({ text, numbers: [units] }) => (text.includes(' down ') ? -units : units);

const isRaisedLine = (option, printed) =>
  [0, 1].every((x) => near(yAt(option, x) - yAt(printed.equations[0], x), riseIn(printed)));

export const templates = [
  mcq('up-or-down', {
    difficulty: 1,
    build(draw) {
      const [m, b, up] = [draw.signed(2, 6), draw.signed(1, 9), draw.signed(2, 7)];
      draw.require(m + up !== 0 && b + up !== 0);
      return {
        prompt: t`${translated(lineOf(m, b), up)} ${askNewEquation}`,
        answer: lineOf(m, b + up),
        wrong: [
          [lineOf(m + up, b), changesSlope],
          [lineOf(m, b - up), wrongWay],
          [lineOf(m + up, b + up), changesSlope],
          [lineOf(m, up), t`That uses the shift as the new \(y\)-intercept. Start from \(${b}\).`],
        ],
        hints: [t`${slopeStays} Where does the point ${point(0, b)} move to?`],
        steps: [slopeStays, raiseStep(m, b, up)],
      };
    },
    check: isRaisedLine,
  }),

  numericChoice('fee-goes-up', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [fee, rate, extra, hours] = [draw.int(10, 30, 10), 10, draw.int(3, 9), draw.int(2, 5)];
      const cost = fee + rate * hours;
      return {
        prompt: t`The graph shows the cost of renting a music studio, including a booking fee that is paid once. If the fee rises by ${money(extra)}, what will it cost to rent the studio for ${hours} hours?`,
        figure: graphThrough([0, fee], [hours, cost], {
          x: { range: [0, 6], step: 1, title: t`Hours` },
          y: { range: [0, 90], step: 10, title: t`Dollars` },
        }),
        answer: money(cost + extra),
        wrong: [
          [money(cost), t`That is the cost before the fee rises.`],
          [money(fee + extra), t`That is the new fee alone, without the hours.`],
          [money(cost + extra * hours), t`That adds ${money(extra)} for every hour. ${slopeStays}`],
          [money(cost - extra), slip.subtractsInstead(extra)],
          [
            money(cost - fee + extra),
            t`That uses ${money(extra)} as the whole fee. Add it to the old fee.`,
          ],
        ],
        hints: [t`Read the old cost for ${hours} hours from the graph.`],
        steps: [
          t`The graph shows that ${hours} hours cost ${money(cost)}.`,
          [
            t`The higher fee moves the whole line up by ${extra}.`,
            math`${cost} + ${extra} = ${cost + extra}`,
          ],
        ],
      };
    },
    check: (cost, { figure, numbers: [extra, hours] }) =>
      near(cost - extra, lineThrough(figure.points)(hours)),
  }),

  mcq('shift-in-standard-form', {
    difficulty: 2,
    build(draw) {
      const [a, size] = coprimePair(draw, 2, 7);
      const [b, c, up] = [size * draw.pick([-1, 1]), draw.int(5, 30), draw.signed(2, 5)];
      return {
        prompt: t`${translated(standardForm([a, b, c]), up)} ${askNewEquation}`,
        answer: standardForm([a, b, c + b * up]),
        wrong: [
          [standardForm([a, b, c + up]), shiftsTheTotal(b)],
          [standardForm([a, b, c - b * up]), wrongWay],
          [standardForm([a, b, c + a * up]), t`That changes \(x\), which moves the line sideways.`],
        ],
        hints: [replaceY(up)],
        steps: raiseStandardSteps([a, b, c], up),
      };
    },
    check: isRaisedLine,
  }),

  mcq('undo-a-shift', {
    difficulty: 2,
    build(draw) {
      const [m, shownB, up] = [draw.signed(1, 3), draw.signed(1, 3), draw.signed(4, 9)];
      const rule = (slope, b) => math`f(x) = ${poly([slope, b])}`;
      const marked = [
        [0, shownB],
        [1, shownB + m],
      ];
      draw.require(Math.abs(shownB + m) < 6);
      return {
        prompt: t`The graph of \(y = f(x) + ${up}\) is shown. Which equation defines the linear function \(f\)?`,
        figure: graphThrough(...marked),
        answer: rule(m, shownB - up),
        wrong: [
          [rule(m, shownB), t`That is the line shown, which has already been moved.`],
          [rule(m, shownB + up), t`That repeats the shift instead of undoing it.`],
          [rule(m - up, shownB), changesSlope],
        ],
        hints: [t`Write the equation of the line shown. Then undo the shift.`],
        steps: [
          slopeStep(...marked),
          [
            t`The line shown crosses the \(y\)-axis at \(${shownB}\).`,
            math`f(x) + ${up} = ${poly([m, shownB])}`,
          ],
          [move.undoAdding(up), rule(m, shownB - up)],
        ],
      };
    },
    check: (f, { equations: [shifted], figure }) =>
      figure.points.every((at) => fits(shifted, at, { f })),
  }),

  orderSteps('four-directions', {
    difficulty: 2,
    build(draw) {
      const [m, b, units] = [draw.signed(2, 4), draw.signed(1, 9), draw.int(2, 5)];
      const shifts = [
        [t`Up ${units} units`, 0, units],
        [t`Down ${units} units`, 0, -units],
        [t`Right ${units} units`, units, 0],
        [t`Left ${units} units`, -units, 0],
      ]
        .map(([name, right, up]) => ({ name, right, up, intercept: b + up - m * right }))
        .sort((first, second) => first.intercept - second.intercept);
      return {
        prompt: t`Each move starts from the line ${lineOf(m, b)}. Order the moves by the new \(y\)-intercept, from lowest to highest.`,
        answer: shifts.map(({ name, right, up }) => name.means([right, up])),
        hints: [replaceX(units)],
        steps: shifts.map(({ right, up, intercept }) =>
          right === 0
            ? raiseStep(m, b, up)
            : [replaceX(right), math`y = ${m}(x + ${-right}) + ${b}`, lineOf(m, intercept)],
        ),
        given: shifts.map(({ intercept }) => lineOf(m, intercept)),
      };
    },
    check: (shifts, { equations: [line] }) =>
      isIncreasing(shifts.map(([right, up]) => yAt(line, -right) + up)),
  }),

  gridIn('x-intercept-after-a-shift', {
    difficulty: 3,
    build(draw) {
      const [a, size] = coprimePair(draw, 2, 9);
      const [b, c, up] = [size * draw.pick([-1, 1]), draw.int(10, 40), draw.signed(2, 7)];
      const total = c + b * up;
      draw.require(total !== 0);
      return {
        prompt: t`${translated(standardForm([a, b, c]), up)} What is the \(x\)-coordinate of the \(x\)-intercept of the new line?`,
        answer: frac(total, a),
        wrong: [
          [frac(c + up, a), shiftsTheTotal(b)],
          [frac(c - b * up, a), wrongWay],
          [frac(total, b), t`That is the \(y\)-intercept. ${say.onXAxis}`],
        ],
        hints: [replaceY(up), say.onXAxis],
        steps: [
          ...raiseStandardSteps([a, b, c], up),
          [say.onXAxis, math`${a}x = ${total}`],
          [move.divide(a), math`x = ${frac(total, a)}`],
        ],
        where: { x: frac(total, a), y: 0 },
      };
    },
    check: (x, printed) => fits(printed.equations, [x, -riseIn(printed)]),
  }),

  numericChoice('sideways-equals-upward', {
    difficulty: 3,
    build(draw) {
      const [drop, run] = coprimePair(draw, 2, 5);
      const [x, y] = [draw.int(1, 5), draw.int(12, 25)];
      const rows = [0, 1, 3].map((count) => [x + count * run, y - count * drop]);
      const up = drop * run * draw.int(1, 3);
      const [slope, k] = [frac(-drop, run), (up * run) / drop];
      const sidewaysShift = t`To move right \(k\), put \(x - k\) in place of \(x\).`;
      return {
        prompt: t`The table shows three points on a line in the \(xy\)-plane. Translating the line up ${up} units gives the same result as translating it right \(k\) units. ${ask.valueOf('k')}`,
        figure: tableOfValues('y', rows),
        answer: k,
        wrong: [
          [up, t`The two shifts are equal only when the slope is \(-1\).`],
          [(up * drop) / run, slip.multipliesInstead(slope.neg())],
          [up / drop, t`That uses a run of 1. Between the first two rows, the run is ${run}.`],
        ],
        hints: [t`Start with the slope of the given line.`, sidewaysShift],
        steps: [
          slopeStep(rows[0], rows[1]),
          [sidewaysShift, math`${slope}(x - k) = ${slope}x + ${slope.neg()}k`],
          [
            t`So every \(y\) grows by \(${slope.neg()}k\). That must match the move up.`,
            math`${slope.neg()}k = ${up}`,
          ],
          [move.multiply(run), math`${drop}k = ${up * run}`],
          [move.divide(drop), math`k = ${k}`],
        ],
        where: { k },
      };
    },
    check(k, { figure, numbers: [up] }) {
      const line = lineThrough(figure.rows);
      return near(line(-k), line(0) + up);
    },
  }),

  gridIn('constant-from-two-shifts', {
    difficulty: 3,
    build(draw) {
      const [a, b] = [draw.signed(2, 9), draw.int(2, 7)];
      const [right, down] = draw.distinct(2, 2, 6);
      const [x, y] = [draw.signed(2, 5), draw.int(1, 9)];
      const [newX, newY, c] = [x + right, y - down, a * x + b * y];
      const moveBack = t`Move the point back: left ${right} and up ${down}.`;
      return {
        prompt: t`In the \(xy\)-plane, the graph of \(ax + ${b}y = ${c}\), where \(a\) is a constant, is translated right ${right} units and down ${down} units. The new line passes through ${point(newX, newY)}. ${ask.valueOf('a')}`,
        answer: a,
        wrong: [
          [frac(c - b * newY, newX), t`That puts a point of the new line into the old equation.`],
          [frac(c - b * (newY - down), newX + right), wrongWay],
        ],
        hints: [t`Which point of the old line lands on ${point(newX, newY)}?`, moveBack],
        steps: [
          [moveBack, math`${newX} - ${right} = ${x}`, math`${newY} + ${down} = ${y}`],
          [t`So ${point(x, y)} fits the old equation.`, math`${x}a + ${b}(${y}) = ${c}`],
          [move.subtract(b * y), math`${x}a = ${a * x}`],
          [move.divide(x), math`a = ${a}`],
        ],
        where: { a },
      };
    },
    check: (a, { equations, numbers: [right, down], points: [[x, y]] }) =>
      fits(equations, [x - right, y + down], { a }),
  }),
];
