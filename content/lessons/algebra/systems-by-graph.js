import {
  ask,
  frac,
  gcd,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  point,
  poly,
  read,
  row,
  slip,
  solve,
  solveSystem,
  t,
  term,
  valueOf,
} from '../../kit/index.js';
import { areWhole, undoSteps } from '../shared/linearEquationSteps.js';
import { lineOf, lineThrough } from '../shared/linearFunctions.js';
import { equationOf, lineAt, mistake, say } from '../shared/linearSystems.js';

export const needs = ['coordinate-plane', 'slope-intercept-form', 'standard-form'];

export const story = {
  text: t`Your younger cousin challenges you to a race. You run 5 meters each second, and your cousin
    runs only 3. To make it fair, your cousin starts 12 meters ahead of you. You both set off at the
    same moment. When do you catch up, and how far have you run by then?`,
  picture: {
    kind: 'scene',
    description: t`A runner at 5 meters a second is 12 meters behind a runner at 3 meters a second.`,
    backdrop: 'field',
    props: [
      { prop: 'teen', id: 'you', at: 17, look: 2, pose: 'run', label: t`${5} meters a second` },
      {
        prop: 'teen',
        id: 'cousin',
        at: 78,
        look: 1,
        size: 0.8,
        pose: 'run',
        label: t`${3} meters a second`,
      },
    ],
    arrows: [{ from: 'you', to: 'cousin', style: 'measure', label: t`12 meters` }],
  },
};

const raceGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 10], step: 1, title: t`Seconds` },
  y: { range: [0, 50], step: 10, title: t`Meters` },
  ...parts,
});
const you = { equation: 'y=5x', label: t`You` };
const cousin = { equation: 'y=3x+12', label: t`Cousin` };

const twoLines = (...places) => {
  const [a, b, c, d] = places.map((place) => point(...place));
  return t`One line passes through ${a} and ${b}. Another passes through ${c} and ${d}.`;
};
const bothRunners = twoLines([0, 0], [6, 30], [0, 12], [6, 30]);
const crossing = t`The solution is the point where the lines cross.`;
const fitsBoth = t`A solution must make both equations true.`;

export const worked = {
  where: { x: 6, y: 30 },
  steps: [
    {
      math: math`y = 5x`,
      caption: t`After \(x\) seconds, you are \(y\) meters from the start. Each point on this line is one moment of your run.`,
      figure: raceGraph(t`A line through \((0, 0)\) and \((6, 30)\).`, { curves: [you] }),
    },
    {
      math: math`y = 3x + 12`,
      caption: t`Your cousin's line starts at 12 and is less steep. Two equations about the same \(x\) and \(y\) are called a system.`,
      figure: raceGraph(bothRunners, { curves: [you, cousin] }),
    },
    {
      math: math`(\changed{6}, \changed{30})`,
      caption: t`Only one point is on both lines. It is called the solution of the system. You catch up after 6 seconds, at 30 meters.`,
      figure: raceGraph(bothRunners, {
        curves: [you, cousin],
        points: [{ at: [6, 30], coordinates: true, guides: true }],
      }),
    },
    {
      math: [math`5(\changed{6}) = 30`, math`3(\changed{6}) + 12 = 30`],
      caption: t`${fitsBoth} You can also graph both in the calculator and look for the crossing.`,
      calculator: { rows: ['y=5x', 'y=3x+12'], window: [-1, 10, -5, 50] },
    },
    {
      caption: t`Your cousin wants a bigger head start, \(b\). Move your cousin's line until the solution is at 40 meters.`,
      figure: raceGraph(t`Your line, a second line that you move, and a target at \((8, 40)\).`, {
        curves: ['y=5x', 'y=3x+b'],
        points: [
          { at: ['b/2', '5b/2'], guides: true },
          { at: [8, 40], open: true, coordinates: true },
        ],
        sliders: [{ name: 'b', range: [2, 20], step: 2, start: 12, label: t`Head start` }],
        goal: {
          prompt: t`Make a race of 40 meters end in a tie.`,
          when: { b: 16 },
          found: t`With a head start of 16 meters, you both finish in 8 seconds.`,
        },
      }),
    },
  ],
};

export const review = {
  points: [
    t`A system is two equations about the same \(x\) and \(y\). ${crossing}`,
    t`${fitsBoth} Checking only one is not enough.`,
  ],
  trap: t`Look for where the lines cross each other, not where one line crosses an axis.`,
};

const GRID_EDGE = 6;
const grid = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [-GRID_EDGE, GRID_EDGE], step: 1 },
  y: { range: [-GRID_EDGE, GRID_EDGE], step: 1 },
  ...parts,
});
const fitsGrid = (...numbers) => numbers.every((number) => Math.abs(number) < GRID_EDGE);

const systemShown = t`The graph of a system of two linear equations is shown.`;
const onAnAxis = t`That is where one line crosses an axis, not where the lines cross each other.`;

function isSolution(option, equations) {
  const [x, y] = valueOf(option);
  return holds(equations, { x, y });
}

/** A system, with its solution and a point that is on only one of its lines. */
function drawSystem(draw) {
  const [x, y] = draw.distinct(2, 3, 8);
  const a = draw.int(2, 4);
  const lines = [lineAt([1, 1], [x, y]), lineAt([a, -1], [x, y])];
  return {
    equations: lines.map(equationOf),
    both: [x, y],
    firstOnly: [x + 2, y - 2],
    secondOnly: [x + 1, y + a],
    test: ([p, q]) =>
      t`For ${point(p, q)}, the left sides are \(${p} + ${q} = ${p + q}\) and \(${a}(${p}) - ${q} = ${a * p - q}\).`,
    targets: t`The first left side must equal \(${lines[0][2]}\), and the second must equal \(${lines[1][2]}\).`,
  };
}
const tryPoints = t`Put each point's \(x\) and \(y\) into both equations.`;

export const templates = [
  mcq('read-the-crossing', {
    difficulty: 1,
    build(draw) {
      const [x, y] = [draw.signed(1, 4), draw.signed(1, 4)];
      const [up, down] = [draw.int(1, 3), -draw.int(1, 2)];
      const [b, d] = [y - up * x, y - down * x];
      draw.require(fitsGrid(b, d) && b * d !== 0);
      return {
        prompt: t`${systemShown} What is the solution \((x, y)\) to the system?`,
        figure: grid(twoLines([0, b], [1, b + up], [0, d], [1, d + down]), {
          curves: [row`y = ${up}x + ${b}`, row`y = ${down}x + ${d}`],
        }),
        answer: point(x, y),
        wrong: [
          [point(y, x), mistake.swapsCoordinates],
          [point(0, b), onAnAxis],
          [point(0, d), onAnAxis],
        ],
        hints: [t`Find the one point that is on both lines.`],
        steps: [
          crossing,
          t`That point lines up with \(${x}\) on the \(x\)-axis and \(${y}\) on the \(y\)-axis. It is ${point(x, y)}.`,
        ],
      };
    },
    check: (option, { figure }) => isSolution(option, figure.curves),
  }),

  mcq('test-a-point', {
    difficulty: 1,
    build(draw) {
      const { equations, both, firstOnly, secondOnly, test, targets } = drawSystem(draw);
      return {
        prompt: [
          ...equations,
          t`At which point do the graphs of the given equations intersect in the \(xy\)-plane?`,
        ],
        answer: point(...both),
        wrong: [
          [point(...firstOnly), t`That point fits only the first equation. ${test(firstOnly)}`],
          [point(...secondOnly), t`That point fits only the second equation. ${test(secondOnly)}`],
          [point(both[1], both[0]), mistake.swapsCoordinates],
        ],
        hints: [t`To intersect means to cross. ${tryPoints}`],
        steps: [t`${fitsBoth} ${targets}`, t`${test(both)} Both match.`],
      };
    },
    check: (option, { equations }) => isSolution(option, equations),
  }),

  matchPairs('on-which-line', {
    difficulty: 1,
    build(draw) {
      const { equations, both, firstOnly, secondOnly, test, targets } = drawSystem(draw);
      const neither = [both[0] - 1, both[1]];
      return {
        prompt: [...equations, t`Match each point to the equations that it makes true.`],
        answer: [
          [point(...both), t`Both`.means([true, true])],
          [point(...firstOnly), t`Only the first`.means([true, false])],
          [point(...secondOnly), t`Only the second`.means([false, true])],
          [point(...neither), t`Neither`.means([false, false])],
        ],
        hints: [tryPoints],
        steps: [
          targets,
          t`${test(both)} Both match.`,
          t`${test(firstOnly)} That point fits only the first equation.`,
          t`${test(secondOnly)} That point fits only the second equation.`,
          t`${test(neither)} Neither matches.`,
        ],
      };
    },
    check: (option, fits, { equations }) =>
      equations.every((equation, index) => isSolution(option, equation) === fits[index]),
  }),

  numericChoice('same-cost', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [visits, cost] = [draw.int(3, 8), draw.int(40, 70, 10)];
      const fees = draw.distinct(2, 10, cost - 10, 10);
      const costsOfTwo = fees.map((fee) => fee + (2 * (cost - fee)) / visits);
      draw.require(Math.abs(fees[0] - fees[1]) > 10 && areWhole(...costsOfTwo));
      const feeOnly = t`That is what one gym costs before any visits.`;
      return {
        prompt: t`The graph shows the total cost of using each of two gyms. For one number of visits, both gyms cost the same. What is that cost?`,
        figure: {
          kind: 'graph',
          description: twoLines([0, fees[0]], [2, costsOfTwo[0]], [0, fees[1]], [2, costsOfTwo[1]]),
          x: { range: [0, 10], step: 1, title: t`Visits` },
          y: { range: [0, 90], step: 10, title: t`Dollars` },
          curves: fees.map((fee) => row`y = ${frac(cost - fee, visits)}x + ${fee}`),
        },
        answer: money(cost),
        wrong: [
          [money(visits), t`That is the number of visits. Read the cost on the other axis.`],
          ...fees.map((fee) => [money(fee), feeOnly]),
          [money(2 * cost), t`That adds the costs of the two gyms.`],
        ],
        hints: [t`Find the one point that is on both lines.`],
        steps: [
          t`The lines cross at ${point(visits, cost)}.`,
          t`So ${visits} visits cost ${money(cost)} at either gym.`,
        ],
      };
    },
    check: (cost, { figure }) => near(cost, solveSystem(figure.curves).y),
  }),

  mcq('system-from-a-graph', {
    difficulty: 2,
    build(draw) {
      const [[p, q], [r, s]] = [draw.distinct(2, 2, 5), [-draw.int(1, 5), draw.int(1, 5)]];
      draw.require(gcd(p, q) === 1 && gcd(r, s) === 1 && s !== -r && q !== s);
      const [first, second] = [
        [q, p, p * q],
        [s, r, r * s],
      ];
      const { x, y } = solveSystem([first, second].map((line) => equationOf(line).tex));
      draw.require(fitsGrid(x, y + 1));
      const [swapped, mirrored] = [
        [p, q, p * q],
        [s, r, -r * s],
      ];
      const misses = (line, place) =>
        t`One line passes through ${point(...place)}, but ${equationOf(line)} does not fit that point.`;
      const fits = (line, across, up) =>
        t`One line crosses the axes at ${point(across, 0)} and ${point(0, up)}. Both points fit ${equationOf(line)}.`;
      const places = [
        [p, 0],
        [0, q],
        [r, 0],
        [0, s],
      ];
      return {
        prompt: t`Which system of equations is represented by the lines shown?`,
        figure: grid(twoLines(...places), {
          curves: [first, second].map(([a, b, c]) => row`${a}x + ${b}y = ${c}`),
          points: places,
        }),
        answer: [first, second].map(equationOf),
        wrong: [
          [[swapped, second].map(equationOf), misses(swapped, [p, 0])],
          [[first, mirrored].map(equationOf), misses(mirrored, [r, 0])],
          [[swapped, mirrored].map(equationOf), misses(swapped, [p, 0])],
        ],
        hints: [t`Read where each line crosses the axes. Test those points in the equations.`],
        steps: [
          [
            fits(first, p, q),
            math`${q}(${p}) + ${p}(0) = ${p * q}`,
            math`${q}(0) + ${p}(${q}) = ${p * q}`,
          ],
          [
            fits(second, r, s),
            math`${s}(${r}) + ${r}(0) = ${r * s}`,
            math`${s}(0) + ${r}(${s}) = ${r * s}`,
          ],
        ],
      };
    },
    check: (option, { figure }) =>
      figure.points.every(([x, y]) =>
        read(option).equations.some((equation) => holds(equation, { x, y })),
      ),
  }),

  gridIn('crossing-off-the-grid', {
    difficulty: 3,
    build(draw) {
      const [high, low] = [draw.int(1, 3), -draw.int(2, 5)];
      const [[upperRun, lowerRun], upperRise, lowerRise] = [
        draw.distinct(2, 2, 5),
        draw.int(1, 3),
        draw.int(1, 4),
      ];
      const [upper, lower] = [frac(upperRise, upperRun), frac(lowerRise, lowerRun)];
      draw.require(lower > upper && fitsGrid(high + upperRise));
      const closing = lower.sub(upper);
      const x = frac(high - low).div(closing);
      const y = upper.mul(x).add(high);
      draw.require(areWhole(x, y) && x > 12 && !areWhole(upper));
      const places = [
        [0, high],
        [upperRun, high + upperRise],
        [0, low],
        [lowerRun, low + lowerRise],
      ];
      const writeLines = t`Use the marked points to write each line's equation.`;
      const sameHeight = t`Where the lines cross, their \(y\)-values are equal.`;
      return {
        prompt: t`${systemShown} The solution to the system is \((x, y)\). ${ask.valueOf('y')}`,
        figure: grid(twoLines(...places), {
          curves: [row`y = ${upper}x + ${high}`, row`y = ${lower}x + ${low}`],
          points: places,
        }),
        answer: y,
        wrong: [
          [x, slip.otherValue('x', 'y')],
          [high, onAnAxis],
        ],
        hints: [t`The lines cross outside the picture. ${writeLines}`, sameHeight],
        where: { x, y },
        steps: [
          t`The upper line rises ${upperRise} in a run of ${upperRun}. The lower line rises ${lowerRise} in a run of ${lowerRun}.`,
          [writeLines, lineOf(upper, high), lineOf(lower, low)],
          [sameHeight, math`${poly([lower, low])} = ${poly([upper, high])}`],
          [move.subtract(term(upper, 'x')), math`${poly([closing, low])} = ${high}`],
          [move.undoAdding(low), math`${closing}x = ${high - low}`],
          [move.multiply(closing.inverse()), math`x = ${x}`],
          [say.intoFirst(x, 'x'), math`y = ${upper}(${x}) + ${high} = ${y}`],
        ],
      };
    },
    check(y, { figure }) {
      const sideways = figure.points.map(([across, up]) => [up, across]);
      return near(lineThrough(sideways)(y), lineThrough(sideways.slice(2))(y));
    },
  }),

  numericChoice('crossing-on-an-axis', {
    difficulty: 3,
    build(draw) {
      const [x, k, extra] = [draw.signed(2, 7), draw.signed(2, 9), draw.int(2, 5)];
      const [b, d] = draw.distinct(2, 2, 7);
      const [first, second] = [k * x, (k + extra) * x];
      draw.require(second !== 0 && -k * d !== b * (k + extra));
      const onAxis = t`Every point on the \(x\)-axis has \(y = 0\).`;
      return {
        prompt: [
          math`kx + ${b}y = ${first}`,
          math`(k + ${extra})x - ${d}y = ${second}`,
          t`${say.constantK} The graphs of the equations intersect at a point on the \(x\)-axis. ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [x, slip.otherValue('x', 'k')],
          [k + extra, slip.otherValue(math`k + ${extra}`, 'k')],
          [first, slip.otherValue('kx', 'k')],
          [-k, t`That has the wrong sign. Here \(kx = ${first}\) and \(x = ${x}\).`],
        ],
        hints: [
          onAxis,
          t`The first equation then gives the value of \(kx\). Find \(kx\) inside the second.`,
        ],
        where: { x, k, y: 0 },
        steps: [
          [
            t`${onAxis} ${move.substitute(0, 'y')}`,
            math`kx = ${first}`,
            math`kx + ${extra}x = ${second}`,
          ],
          [say.intoSecond(first, 'kx'), math`${first} + ${extra}x = ${second}`],
          ...undoSteps([extra, first], second),
          [say.intoFirst(x, 'x'), math`${x}k = ${first}`],
          ...undoSteps([x, 0], first, 'k'),
        ],
      };
    },
    check: (k, { equations }) => solve(equations, { k, y: 0 }).length === 1,
  }),
];
