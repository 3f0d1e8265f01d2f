import {
  ask,
  frac,
  gridIn,
  list,
  math,
  mcq,
  money,
  move,
  multiSelect,
  numericChoice,
  point,
  range,
  read,
  slip,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import { tableOfValues } from '../shared/linearFunctions.js';
import {
  SIGNS,
  fits,
  flipped,
  gridPoints,
  isGreater,
  isInRegion,
  mistake,
  pointTest,
  regionFormula,
  regionGraph,
  roundingStep,
  say,
  shadedBy,
  standardForm,
  stepsToSolve,
  stepsToYAlone,
  yAlone,
} from '../shared/linesAndInequalities.js';

export const needs = ['substitution', 'inequality-word-problems', 'inequality-graphs'];

export const story = {
  text: t`You have two weekend jobs. Walking dogs pays $10 an hour, and mowing lawns pays $20 an
    hour. You can work at most 8 hours, and you want to earn at least $120. You like the dogs best.
    Does a plan of 5 hours with dogs and 2 hours of mowing work?`,
  picture: {
    kind: 'scene',
    description: t`A teenager wants $120 in 8 hours. Walking a dog pays $10 an hour, and mowing pays $20 an hour.`,
    backdrop: 'park',
    props: [
      { prop: 'dog', at: 18, size: 1.2, label: t`$10 an hour` },
      { prop: 'teen', at: 48, pose: 'shrug', look: 3, says: t`$120 in 8 hours?` },
      { prop: 'lawnMower', at: 81, label: t`$20 an hour` },
    ],
  },
};

const timeLimit = { equation: 'x+y<=8', label: t`Time` };
const moneyGoal = { equation: '10x+20y>=120', label: t`Money` };

const jobsGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 9], step: 1, title: t`Hours with dogs` },
  y: { range: [0, 9], step: 1, title: t`Hours mowing` },
  curves: [timeLimit, moneyGoal],
  points: [{ at: [5, 2], coordinates: true }],
  ...parts,
});

const mustFitBoth = t`A solution must make both inequalities true.`;
const overlapRule = t`The solutions are where the two shaded regions overlap.`;

export const worked = {
  given: [math`x + y \le 8`, math`10x + 20y \ge 120`],
  steps: [
    {
      math: [math`x + y \le 8`, math`10x + 20y \ge 120`],
      caption: t`Call the hours with dogs \(x\) and the hours mowing \(y\). One rule is for time, and one is for money. Together they are a system of inequalities.`,
    },
    {
      math: math`\changed{5} + \changed{2} = 7 \le 8`,
      caption: t`Test your plan, \((5, 2)\), in the time rule. It passes.`,
      figure: jobsGraph(t`The point \((5, 2)\) is in the region under the time line.`, {
        curves: [timeLimit],
      }),
    },
    {
      math: math`10(\changed{5}) + 20(\changed{2}) = 90`,
      caption: t`Now test the money rule. $90 is less than $120, so the plan fails. ${mustFitBoth}`,
      figure: jobsGraph(t`The region above the money line is shaded too. The point is outside it.`),
    },
    {
      caption: t`${overlapRule} Find a plan in that overlap.`,
      figure: jobsGraph(
        t`Two regions overlap in a triangle with a corner at \((4, 4)\). You move a point.`,
        {
          points: [{ at: ['a', 'b'], coordinates: true }],
          sliders: [
            { name: 'a', range: [0, 8], start: 5, label: t`Dogs` },
            { name: 'b', range: [0, 8], start: 2, label: t`Mowing` },
          ],
          goal: {
            prompt: t`Move the point to a plan that passes both rules.`,
            when: { 'a+b': [0, 8], '10a+20b': [120, 240] },
            found: t`That plan works. A system can have many solutions.`,
          },
        },
      ),
    },
    {
      math: [math`4 + 4 = 8`, math`10(4) + 20(4) = 120`],
      caption: t`The most time you can spend with dogs is 4 hours. That plan is at the corner where the lines cross, and it meets both rules exactly.`,
      figure: jobsGraph(t`The two lines cross at \((4, 4)\).`, {
        points: [{ at: [4, 4], coordinates: true }],
      }),
    },
  ],
};

const cornerRule = t`Look for a greatest or least value at a corner, where boundaries cross.`;

export const review = {
  points: [mustFitBoth, overlapRule, cornerRule],
  trap: t`Do not stop after one test passes. Try every inequality, and every row of a table.`,
};

const askSolution = t`Which point \((x, y)\) is a solution to the system of inequalities?`;

/** A rising and a falling boundary, and the grid points off both, by the tests that they pass. */
function drawSystem(draw, reach) {
  const regions = [1, -1].map((direction) => ({
    line: [direction * draw.int(1, 2), draw.signed(1, 3)],
    sign: draw.pick(SIGNS),
  }));
  const clear = gridPoints(reach).filter(([x, y]) =>
    regions.every(({ line: [m, b] }) => Math.abs(m * x + b - y) > 1),
  );
  const passing = (...results) =>
    clear.filter((at) =>
      regions.every((region, index) => isInRegion(at, region) === results[index]),
    );
  return {
    regions,
    both: passing(true, true),
    failing: [passing(true, false), passing(false, true), passing(false, false)],
  };
}

const failedTest = (at, regions) =>
  pointTest(
    at,
    regions.find((region) => !isInRegion(at, region)),
  );

const tableOfPoints = (rows) => ({
  ...tableOfValues('y', rows),
  description: t`A table with the rows ${list(rows.map((at) => point(...at)))}.`,
});

export const templates = [
  mcq('test-a-point', {
    difficulty: 1,
    build(draw) {
      const { regions, both, failing } = drawSystem(draw, 5);
      const solution = draw.pick(both);
      return {
        prompt: [...regions.map(regionFormula), askSolution],
        answer: point(...solution),
        wrong: failing
          .map(draw.pick)
          .map((at) => [point(...at), t`${mustFitBoth} ${failedTest(at, regions)}`]),
        hints: [t`Put each point into the first inequality. If it passes, try the second.`],
        steps: [mustFitBoth, ...regions.map((region) => pointTest(solution, region))],
      };
    },
    check: (option, { equations }) => fits(equations, valueOf(option)),
  }),

  mcq('point-in-the-overlap', {
    difficulty: 1,
    build(draw) {
      const { regions, both, failing } = drawSystem(draw, 5);
      const [solution, firstOnly, secondOnly, neither] = [both, ...failing].map((points) =>
        point(...draw.pick(points)),
      );
      const inOneRegion = t`That point is in only one of the shaded regions.`;
      const [rising, falling] = regions.map(({ sign }) => isGreater(sign));
      return {
        prompt: t`The graph shows a system of two inequalities, each with its own shading. ${askSolution}`,
        figure: regionGraph(regions),
        answer: solution,
        wrong: [
          [firstOnly, inOneRegion],
          [secondOnly, inOneRegion],
          [neither, t`That point is in neither shaded region.`],
        ],
        hints: [overlapRule],
        steps: [
          rising
            ? t`One region is above the rising line.`
            : t`One region is under the rising line.`,
          falling
            ? t`The other is above the falling line.`
            : t`The other is under the falling line.`,
          t`Of the four points, only ${solution} is in both regions.`,
        ],
      };
    },
    check: (option, { figure }) => fits(shadedBy(figure), valueOf(option)),
  }),

  multiSelect('orders-that-work', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [taco, burger, count] = [draw.int(2, 3), draw.int(5, 7), draw.int(8, 10)];
      const budget = taco * (count - 4) + burger * 4;
      const orders = range(2, 8).flatMap((x) =>
        range(2, 6).map((y) => ({ x, y, items: x + y, cost: taco * x + burger * y })),
      );
      const name = ({ x, y }) => t`${x} tacos and ${y} burgers`;
      const totals = ({ x, y, items, cost }) =>
        t`There are \(${x} + ${y} = ${items}\) items, and they cost \(${taco}(${x}) + ${burger}(${y}) = ${cost}\) dollars.`;
      const working = draw.sample(
        orders.filter(({ items, cost }) => items >= count && cost <= budget),
        draw.int(2, 3),
      );
      const tooFew = draw.pick(
        orders.filter(({ items, cost }) => items === count - 1 && cost <= budget),
      );
      const tooDear = draw.pick(
        orders.filter(({ items, cost }) => items >= count && cost > budget),
      );
      const wrong = [
        [name(tooFew), t`${totals(tooFew)} That is too few items.`],
        [name(tooDear), t`${totals(tooDear)} That costs too much.`],
      ];
      return {
        prompt: t`Tacos cost ${money(taco)} each and burgers cost ${money(burger)} each. You need at least ${count} items and can spend at most ${money(budget)}. Select every order that works.`,
        answer: working.map(name),
        wrong,
        hints: [t`For each order, count the items. Then find the cost.`],
        steps: [
          ...working.map((order) => t`${totals(order)} That passes both rules.`),
          ...wrong.map(([, why]) => why),
        ],
      };
    },
    check(option, { numbers: [taco, burger, count, budget] }) {
      const [tacos, burgers] = read(option).numbers;
      const prices = [...Array(tacos).fill(taco), ...Array(burgers).fill(burger)];
      return prices.length >= count && sum(prices) <= budget;
    },
  }),

  mcq('every-row-must-work', {
    difficulty: 2,
    build(draw) {
      const { regions, both, failing } = drawSystem(draw, 6);
      const [first, ...others] = draw.sample(both, 6);
      const solutions = [first, ...others.slice(3)];
      const spoilers = draw.sample([...failing[0], ...failing[1]], 3);
      return {
        prompt: [
          ...regions.map(regionFormula),
          t`In which table is every pair \((x, y)\) a solution to the given system of inequalities?`,
        ],
        answer: tableOfPoints(solutions),
        wrong: spoilers.map((at, index) => [
          tableOfPoints([first, ...draw.shuffle([at, others[index]])]),
          t`One row fails. ${failedTest(at, regions)}`,
        ]),
        hints: [t`One row that fails either inequality rules out its whole table.`],
        steps: [
          ...solutions.map((at) => t`${pointTest(at, regions[0])} ${pointTest(at, regions[1])}`),
          t`Each of the other tables has a row that fails.`,
        ],
      };
    },
    check: (table, { equations }) => table.rows.every((at) => fits(equations, at)),
  }),

  mcq('write-the-system', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [small, large, tents] = [draw.int(2, 3), draw.int(4, 6), draw.int(9, 14)];
      const people = small * tents + (large - small) * draw.int(3, 6);
      const system = (tentSign, bedSign, sizes = [small, large]) => [
        standardForm([1, 1, tents], tentSign),
        standardForm([...sizes, people], bedSign),
      ];
      const [tentRule, bedRule] = system('\\le', '\\ge');
      const tentLimit = t`The number of tents must be ${tents} or less.`;
      const bedGoal = t`The number of places to sleep must be ${people} or more.`;
      return {
        prompt: t`A campsite has room for no more than ${tents} tents. A group needs places for at least ${people} people, using \(x\) tents for ${small} people each and \(y\) tents for ${large} people each. Which system represents this situation?`,
        answer: [tentRule, bedRule],
        wrong: [
          [system('\\ge', '\\ge'), t`The first sign is backward. ${tentLimit}`],
          [system('\\le', '\\le'), t`The second sign is backward. ${bedGoal}`],
          [system('\\ge', '\\le'), t`Both signs are backward. ${tentLimit} ${bedGoal}`],
          [system('\\le', '\\ge', [large, small]), t`That pairs each number with the wrong item.`],
        ],
        hints: [t`Write one inequality that counts tents, and one that counts people.`],
        steps: [
          [tentLimit, tentRule],
          [bedGoal, bedRule],
        ],
      };
    },
    check(option, { numbers: [tents, people, small, large] }) {
      const works = (x, y) => x + y <= tents && small * x + large * y >= people;
      const { equations } = read(option);
      return range(0, 15).every((x) =>
        range(0, 15).every((y) => fits(equations, [x, y]) === works(x, y)),
      );
    },
  }),

  gridIn('most-of-the-dearer-item', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [cheap, gap, count] = [draw.int(6, 12), draw.int(3, 9), draw.int(30, 60, 5)];
      const dear = cheap + gap;
      const budget = Math.ceil((cheap * count + gap * draw.int(8, 20)) / 10) * 10;
      const bound = frac(budget - cheap * count, gap);
      const spending = math`${cheap}(${count} - x) + ${dear}x \le ${budget}`;
      const exactCount = t`Extra balls only use up money, so buy exactly ${count}.`;
      const nameCounts = t`With \(x\) match balls, there are \(${count} - x\) practice balls.`;
      draw.require(!Number.isInteger(Number(bound)));
      return {
        prompt: t`A club must buy at least ${count} balls and can spend at most ${money(budget)}. Practice balls cost ${money(cheap)} each and match balls cost ${money(dear)} each. What is the greatest number of match balls the club can buy?`,
        answer: Math.floor(bound),
        wrong: [
          [
            Math.floor(budget / dear),
            t`That fits the budget, but the club gets fewer than ${count} balls.`,
          ],
          [Math.ceil(bound), mistake.roundsUp],
          [count - Math.floor(bound), t`That is the number of practice balls.`],
        ],
        hints: [exactCount, nameCounts],
        steps: [
          [t`${exactCount} ${nameCounts}`, spending],
          [
            t`${move.distribute(cheap)} ${move.combine}`,
            math`${cheap * count} + ${gap}x \le ${budget}`,
          ],
          ...stepsToSolve([gap, cheap * count, budget], '\\le'),
          roundingStep('\\le', bound),
        ],
        given: spending,
      };
    },
    check(most, { numbers: [count, budget, cheap, dear] }) {
      const isAffordable = (match) => dear * match + cheap * Math.max(0, count - match) <= budget;
      return most === range(0, 200).findLast(isAffordable);
    },
  }),

  numericChoice('extreme-at-the-corner', {
    difficulty: 3,
    build(draw) {
      const [up, down] = draw.distinct(2, 2, 6);
      const [x, y, sign] = [draw.signed(2, 6), draw.signed(3, 20), draw.pick(['\\le', '\\ge'])];
      const [risingB, fallingB] = [y - up * x, y + down * x];
      const interceptOnly = t`That is the \(y\)-intercept of one boundary. ${cornerRule}`;
      draw.require(risingB !== 0 && fallingB !== 0);
      return {
        prompt: [
          standardForm([up, -1, -risingB], flipped[sign]),
          yAlone([-down, fallingB], sign),
          t`The point \((a, b)\) is a solution to the given system of inequalities. ${isGreater(sign) ? ask.leastValueOf('b') : ask.greatestValueOf('b')}`,
        ],
        answer: y,
        wrong: [
          [x, slip.otherValue('a', 'b')],
          [draw.pick([risingB, fallingB]), interceptOnly],
          [up * x - risingB, t`That changes the sign of \(${risingB}\) when finding \(y\).`],
        ],
        hints: [t`${say.getYAlone} Then sketch both regions.`, cornerRule],
        steps: [
          ...stepsToYAlone([up, -1, -risingB], flipped[sign]),
          [
            isGreater(sign)
              ? t`The solutions are on or above a rising line and a falling line. The lowest solution is where the lines cross.`
              : t`The solutions are on or under a rising line and a falling line. The highest solution is where the lines cross.`,
            math`${up}x + ${risingB} = ${-down}x + ${fallingB}`,
          ],
          [
            t`${move.add(math`${down}x`)} ${move.undoAdding(risingB)}`,
            math`${up + down}x = ${fallingB - risingB}`,
          ],
          [move.divide(up + down), math`x = ${x}`],
          [move.substitute(x, 'x'), math`b = ${up}(${x}) + ${risingB} = ${y}`],
        ],
        where: { x, b: y },
      };
    },
    check(b, { equations, text }) {
      const isReached = (y) => range(-10, 10).some((x) => fits(equations, [x, y]));
      return isReached(b) && !isReached(text.includes('least') ? b - 0.5 : b + 0.5);
    },
  }),
];
