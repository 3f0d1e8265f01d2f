import {
  ascending,
  ask,
  frac,
  gcd,
  gridIn,
  holds,
  list,
  matchPairs,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  point,
  read,
  row,
  slip,
  solve,
  t,
  valueOf,
} from '../../kit/index.js';

export const needs = [
  'signed-numbers',
  'equivalent-fractions',
  'coordinate-plane',
  'function-notation',
];

export const story = {
  text: t`You are saving for a concert ticket. Your piggy bank starts with a little money in it, and you
    add the same amount every week. After 2 weeks it holds $25. After 6 weeks it holds $65.
    An amount per week, like this one, is called a rate. How many dollars do you add each week?`,
  picture: {
    kind: 'scene',
    description: t`A piggy bank holds $25 in week 2 and $65 in week 6. A concert poster hangs above it.`,
    backdrop: 'desk',
    props: [
      { prop: 'piggyBank', id: 'before', at: 21, size: 1.2, text: money(25), label: t`Week 2` },
      { prop: 'piggyBank', id: 'after', at: 79, size: 1.2, text: money(65), label: t`Week 6` },
      { prop: 'poster', at: 50, up: 30, color: 'purple', text: t`Concert` },
    ],
    arrows: [{ from: 'before', to: 'after' }],
  },
};

const savingsGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 10], step: 1, title: t`Weeks` },
  y: { range: [0, 80], step: 10, title: t`Dollars` },
  ...parts,
});

const savings = {
  curves: ['y=10x+5'],
  points: [
    { at: [2, 25], coordinates: true },
    { at: [6, 65], coordinates: true },
  ],
};

const weeklySlider = { name: 'm', range: [-20, 20], step: 5, start: 10, label: t`Slope` };

export const worked = {
  where: { m: 10 },
  steps: [
    {
      caption: t`Draw each fact as a point, with weeks across and dollars up. You add the same amount every week, so the graph is a straight line.`,
      figure: savingsGraph(t`A line through \((2, 25)\) and \((6, 65)\).`, savings),
    },
    {
      math: math`65 - 25 = \changed{40}`,
      caption: t`From $25 to $65, the money goes up $40. This change in \(y\) is called the rise.`,
      figure: savingsGraph(
        t`The same line, with a path that goes 4 across and 40 up between the points.`,
        {
          ...savings,
          points: savings.points.map(({ at }) => at),
          slopeTriangles: [{ from: [2, 25], to: [6, 65], rise: t`rise`, run: t`run` }],
        },
      ),
    },
    {
      math: math`6 - 2 = \changed{4}`,
      caption: t`From week 2 to week 6 is 4 weeks. This change in \(x\) is called the run. Subtract in the same order as before: later minus earlier.`,
    },
    {
      math: math`m = \frac{40}{4} = \changed{10}`,
      caption: t`Share the $40 among the 4 weeks: you add $10 a week. Rise divided by run is called the slope, and its letter is \(m\).`,
    },
    {
      caption: t`The slope is how much \(y\) changes each time \(x\) goes up by 1. You started with $5. Find the slope that reaches $65 in 4 weeks.`,
      figure: savingsGraph(
        t`A line from \((0, 5)\) whose slope you set, and a target at \((4, 65)\).`,
        {
          curves: ['y=mx+5'],
          points: [{ at: [4, 65], coordinates: true }],
          sliders: [weeklySlider],
          goal: {
            prompt: t`Reach $65 in only 4 weeks. What is \(m\)?`,
            when: { m: 15 },
            found: t`That takes $15 a week. Saving faster makes the line steeper.`,
          },
        },
      ),
    },
    {
      caption: t`Now start with $60. If you leave the money alone, the line is flat and its slope is 0. Find the slope that spends it all in 6 weeks.`,
      figure: savingsGraph(
        t`A line from \((0, 60)\) whose slope you set, and a target at \((6, 0)\).`,
        {
          curves: ['y=mx+60'],
          points: [{ at: [6, 0], coordinates: true }],
          sliders: [{ ...weeklySlider, start: 0 }],
          goal: {
            prompt: t`Spend it all in exactly 6 weeks. What is \(m\)?`,
            when: { m: -10 },
            found: t`Spending $10 a week is a slope of \(-10\). A line with a negative slope falls from left to right.`,
          },
        },
      ),
    },
  ],
};

const riseOverRun = t`Slope is the rise divided by the run.`;

export const review = {
  points: [
    t`${riseOverRun} The rise is the change in \(y\), and the run is the change in \(x\).`,
    t`Slope is a rate, like dollars per week. It is how much \(y\) changes when \(x\) goes up by 1.`,
    t`From left to right, a positive slope rises, a negative slope falls, and a slope of 0 is flat.`,
  ],
  trap: t`The change in \(y\) goes on top. Subtract in the same order on the top and the bottom, or the sign comes out wrong.`,
};

const upsideDown = t`That divides the run by the rise. The change in \(y\) goes on top.`;

const slopeBetween = ([x1, y1], [x2, y2]) => (y2 - y1) / (x2 - x1);

/** Rise over run, and then in lowest terms if that looks different. */
function quotient(rise, run) {
  const fraction = math`\frac{${rise}}{${run}}`;
  return rise > 0 && run > 1 && gcd(rise, run) === 1
    ? fraction
    : math`${fraction} = ${frac(rise, run)}`;
}

export const templates = [
  gridIn('from-two-points', {
    difficulty: 1,
    build(draw) {
      const [slope, run] = draw.distinct(2, 2, 6);
      const rise = slope * run;
      const [x1, y1] = draw.distinct(2, 1, 9);
      const [x2, y2] = [x1 + run, y1 + rise];
      return {
        prompt: t`A line in the \(xy\)-plane passes through the points ${point(x1, y1)} and ${point(x2, y2)}. What is the slope of the line?`,
        answer: slope,
        wrong: [
          [frac(run, rise), upsideDown],
          [rise, t`That is only the rise. Divide it by the run, \(${run}\).`],
          [
            -slope,
            t`That subtracts in two different orders. Start with the same point both times.`,
          ],
        ],
        hints: [t`Find the rise first. How much does \(y\) change from \(${y1}\) to \(${y2}\)?`],
        steps: [
          t`The rise is the change in \(y\): \(${y2} - ${y1} = ${rise}\).`,
          t`The run is the change in \(x\), in the same order: \(${x2} - ${x1} = ${run}\).`,
          [riseOverRun, quotient(rise, run)],
        ],
      };
    },
    check: (slope, { points }) => near(slope, slopeBetween(...points)),
  }),

  numericChoice('count-on-a-graph', {
    difficulty: 1,
    build(draw) {
      const [run, rise] = [draw.int(2, 5), draw.signed(1, 5)];
      const left = [draw.int(-4, -1), -Math.sign(rise) * draw.int(1, 3)];
      const right = [left[0] + run, left[1] + rise];
      const slope = frac(rise, run);
      const direction =
        rise > 0
          ? t`The line rises from left to right, so its slope is positive.`
          : t`The line falls from left to right, so its slope is negative.`;
      return {
        prompt: t`What is the slope of the line shown?`,
        figure: {
          kind: 'graph',
          description: t`A line through the marked points ${point(...left)} and ${point(...right)}.`,
          x: { range: [-5, 5], step: 1 },
          y: { range: [-5, 5], step: 1 },
          curves: [row`y = ${slope}(x - ${left[0]}) + ${left[1]}`],
          points: [left, right],
        },
        answer: slope,
        wrong: [
          [frac(run, rise), upsideDown],
          [frac(-rise, run), t`That has the wrong sign. ${direction}`],
          [frac(-run, rise), t`${upsideDown} ${direction}`],
        ],
        hints: [
          t`Start at the dot on the left. Count the squares across, then up or down, to the other dot.`,
        ],
        steps: [
          t`From ${point(...left)} to ${point(...right)}, the run is \(${run}\) and the rise is \(${rise}\).`,
          [t`${riseOverRun} ${direction}`, quotient(rise, run)],
        ],
      };
    },
    check: (slope, { figure }) => near(slope, slopeBetween(...figure.points)),
  }),

  matchPairs('which-way-it-goes', {
    difficulty: 1,
    build(draw) {
      const [x1, x2] = ascending(draw.distinct(2, 1, 9));
      const [low, high] = ascending(draw.distinct(2, 1, 9));
      const through = (first, second) => list([point(...first), point(...second)]);
      const rising = through([x2, high], [x1, low]);
      const falling = through([x1, high], [x2, low]);
      const flat = through([x1, low], [x2, low]);
      const upright = through([x1, low], [x1, high]);
      return {
        prompt: t`Match each pair of points to the slope of the line through them.`,
        answer: [
          [rising, t`Positive`.means(1)],
          [falling, t`Negative`.means(-1)],
          [flat, t`Zero`.means(0)],
          [upright, t`Undefined: the run is 0`.means('undefined')],
        ],
        hints: [
          t`In each pair, start from the point with the smaller \(x\). Does \(y\) go up, go down or stay the same?`,
        ],
        steps: [
          t`For ${rising}, \(y\) goes up as \(x\) goes from \(${x1}\) to \(${x2}\). The slope is positive.`,
          t`For ${falling}, \(y\) goes down as \(x\) goes from \(${x1}\) to \(${x2}\). The slope is negative.`,
          t`For ${flat}, \(y\) does not change. The rise is 0, so the slope is 0.`,
          t`For ${upright}, \(x\) does not change. You cannot divide by a run of 0, so the slope has no value. We call it undefined.`,
        ],
      };
    },
    check(pair, sign) {
      const slope = slopeBetween(...read(pair).points);
      return sign === (Number.isFinite(slope) ? Math.sign(slope) : 'undefined');
    },
  }),

  numericChoice('rate-from-a-table', {
    difficulty: 2,
    story: true,
    build(draw) {
      const rate = draw.int(6, 14);
      const first = draw.int(2, 3);
      const run = draw.int(2, 3);
      const hours = [first, first + run, first + 2 * run + 1];
      const fee = first * draw.int(2, 6);
      const costs = hours.map((time) => fee + rate * time);
      const rise = rate * run;
      return {
        prompt: t`A kayak shop charges a fixed fee plus the same amount for each hour. The table shows the total cost of three rentals. How much does the shop charge for each hour?`,
        figure: {
          kind: 'table',
          description: t`The hours and total cost of three rentals.`,
          head: [t`Hours`, t`Total cost`],
          rows: hours.map((time, index) => [time, money(costs[index])]),
        },
        answer: money(rate),
        wrong: [
          [money(fee), t`That is the fixed fee, which is paid only once.`],
          [
            money(costs[0] / first),
            t`That divides one total by its hours. The total also includes the fixed fee.`,
          ],
          [
            money(rise),
            t`That is the change in cost over ${run} hours. Divide by ${run} to get one hour.`,
          ],
          [money(run), t`That is the change in hours between the first two rows, not a cost.`],
        ],
        hints: [
          t`Compare the first two rows. How many more hours are there, and how many more dollars?`,
        ],
        steps: [
          t`Both rentals include the same fee, so any extra cost comes from the extra hours.`,
          t`From the first row to the second, the cost goes up \(${costs[1]} - ${costs[0]} = ${rise}\) dollars. The time goes up \(${hours[1]} - ${first} = ${run}\) hours.`,
          [t`Divide to get the dollars per hour. This rate is the slope.`, quotient(rise, run)],
        ],
      };
    },
    check(rate, { figure }) {
      const fees = figure.rows.map(([hours, cost]) => valueOf(cost) - rate * hours);
      return fees.every((fee) => near(fee, fees[0]));
    },
  }),

  mcq('step-to-another-point', {
    difficulty: 2,
    build(draw) {
      const [rise, run] = [draw.signed(2, 5), draw.int(2, 5)];
      const [x, y] = [draw.signed(1, 6), draw.signed(1, 6)];
      draw.require(gcd(rise, run) === 1 && x * rise !== y * run);
      const stepping = t`A slope of ${frac(rise, run)} means that \(y\) changes by \(${rise}\) when \(x\) goes up by \(${run}\).`;
      return {
        prompt: t`A line in the \(xy\)-plane has a slope of ${frac(rise, run)} and passes through ${point(x, y)}. Which point also lies on the line?`,
        answer: point(x + run, y + rise),
        wrong: [
          [point(x + rise, y + run), t`That swaps the rise and the run. ${stepping}`],
          [point(x + run, y - rise), t`That moves \(y\) the wrong way. ${stepping}`],
          [
            point(run, rise),
            t`That takes the step from \((0, 0)\). Start from ${point(x, y)} instead.`,
          ],
          [point(x + 1, y + rise), t`That uses a run of 1. ${stepping}`],
        ],
        hints: [
          t`Read the slope as directions. The bottom number says how far to move right from ${point(x, y)}.`,
        ],
        steps: [
          stepping,
          t`The new \(x\) is \(${x} + ${run} = ${x + run}\), and the new \(y\) is \(${y} + ${rise} = ${y + rise}\). That is the point ${point(x + run, y + rise)}.`,
        ],
      };
    },
    check: (option, { numbers: [slope], points: [start] }) =>
      near(slopeBetween(start, valueOf(option)), slope),
  }),

  gridIn('three-points-one-unknown', {
    difficulty: 3,
    build(draw) {
      const [run, farRun] = ascending(draw.distinct(2, 2, 9));
      const multiple = draw.int(3, 5);
      const slope = frac(draw.signed(3, 9), 2);
      const k = (slope * run) / (multiple - 1);
      const lastY = k + slope * farRun;
      const x = draw.int(-5, -1);
      const gain = multiple - 1;
      draw.require(Number.isInteger(k) && Number.isInteger(lastY) && gcd(gain, run) === 1);
      const [nearSlope, farSlope] = [
        math`\frac{${gain}k}{${run}}`,
        math`\frac{${lastY} - k}{${farRun}}`,
      ];
      return {
        prompt: t`In the \(xy\)-plane, the points ${point(x, 'k')}, ${point(x + run, math`${multiple}k`)} and ${point(x + farRun, lastY)} lie on one line, where \(k\) is a constant. What is the slope of the line?`,
        answer: slope,
        wrong: [
          [k, t`That is the value of \(k\). Use it to find the slope.`],
          [slope.inverse(), upsideDown],
          [
            multiple,
            t`That divides one \(y\)-value by another. Slope compares the change in \(y\) with the change in \(x\).`,
          ],
        ],
        hints: [
          t`A line has the same slope between any two of its points. Write the slope in two ways, using \(k\).`,
          t`The first two points give ${nearSlope}. Set that equal to the slope from the first point to the third.`,
        ],
        steps: [
          [
            t`Write the slope from the first point to the second.`,
            math`\frac{${multiple}k - k}{${x + run} - ${x}} = ${nearSlope}`,
          ],
          [
            t`Write the slope from the first point to the third.`,
            math`\frac{${lastY} - k}{${x + farRun} - ${x}} = ${farSlope}`,
          ],
          [t`It is one line, so the two slopes are equal.`, math`${nearSlope} = ${farSlope}`],
          [
            t`Clear the fractions. ${move.multiply(run * farRun)}`,
            math`${farRun}(${gain}k) = ${run}(${lastY} - k)`,
            math`${gain * farRun}k = ${run * lastY} - ${run}k`,
          ],
          [
            t`${move.add(math`${run}k`)} ${move.divide(gain * farRun + run)}`,
            math`${gain * farRun + run}k = ${run * lastY}`,
            math`k = ${k}`,
          ],
          [
            t`Put \(${k}\) in place of \(k\) in the first slope.`,
            math`\frac{${gain}(${k})}{${run}} = ${slope}`,
          ],
        ],
        where: { k },
      };
    },
    check(slope, { formulas: [first, second], points: [last] }) {
      const [firstX] = valueOf(first, { k: 0 });
      const k = last[1] - slope * (last[0] - firstX);
      return near(slopeBetween(valueOf(second, { k }), last), slope);
    },
  }),

  numericChoice('rate-hidden-in-a-rule', {
    difficulty: 3,
    build(draw) {
      const [run, drop] = draw.distinct(2, 2, 9);
      const gap = drop * draw.int(2, 6);
      const slope = frac(-drop, run);
      const answer = frac(gap, slope);
      draw.require(drop % run !== 0);
      return {
        prompt: t`For the linear function \(f\), \(f(x + ${run}) = f(x) - ${drop}\) for every value of \(x\). ${ask.ifThenValueOf(math`f(a) - f(b) = ${gap}`, 'a - b')}`,
        answer,
        wrong: [
          [
            answer.neg(),
            t`That uses a positive slope. The output goes down as the input goes up, so the slope is negative.`,
          ],
          [slope.mul(gap), slip.multipliesInstead(slope)],
          [
            -gap / drop,
            t`That uses \(${-drop}\) as the slope. The output needs a run of \(${run}\) to change that much.`,
          ],
          [
            -gap * run,
            t`That lets the output drop by only 1 for each run of \(${run}\). It drops by \(${drop}\).`,
          ],
        ],
        hints: [
          t`The graph of a linear function is a line. What happens to the output each time the input goes up by \(${run}\)?`,
          t`Between the inputs \(b\) and \(a\), the rise is \(f(a) - f(b)\) and the run is \(a - b\).`,
        ],
        steps: [
          t`When the input goes up by \(${run}\), the output goes down by \(${drop}\). So the slope is ${quotient(-drop, run)}.`,
          [
            t`From \(b\) to \(a\), the rise is \(${gap}\) and the run is \(a - b\). They must give the same slope.`,
            math`\frac{${gap}}{a - b} = ${slope}`,
          ],
          [
            t`So the run is the rise divided by the slope.`,
            math`a - b = ${gap} \div ${slope}`,
            math`= ${gap} \times ${slope.inverse()} = ${answer}`,
          ],
        ],
        where: { a: math`b + ${answer}` },
      };
    },
    check(run, { equations: [rule, gap] }) {
      const [slope] = solve(gap, { f: 'f(x) = mx', a: run, b: 0 });
      return holds(rule, { f: (x) => slope * x });
    },
  }),
];
