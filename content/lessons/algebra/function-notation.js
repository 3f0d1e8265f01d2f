import {
  ascending,
  ask,
  frac,
  gridIn,
  holds,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  range,
  slip,
  solve,
  state,
  t,
  valueOf,
} from '../../kit/index.js';
import { areWhole, gatherSteps, repeatsAdding, undoSteps } from '../shared/linearEquationSteps.js';
import { graphThrough, lineThrough, tableOfValues } from '../shared/linearFunctions.js';

export const needs = ['multi-step-equations', 'coordinate-plane'];

export const story = {
  text: t`A basketball game at the fair gives you 3 prize tickets for each basket, plus 5 tickets just for
    playing. You make 11 baskets. Your friend plays next and wins 11 tickets. How many tickets do
    you win, and how many baskets did your friend make?`,
  picture: {
    kind: 'scene',
    description: t`A teenager shoots a basketball. A sign offers 5 tickets, plus 3 for each basket.`,
    backdrop: 'fair',
    props: [
      { prop: 'teen', at: 14, look: 1, pose: 'cheer', says: t`11 baskets!` },
      { prop: 'sign', at: 51, text: [t`5 tickets`, t`\(+3\) per basket`] },
      { prop: 'basketball', at: 64, up: 48 },
      { prop: 'hoop', at: 88 },
    ],
  },
};

const ticketTable = (rows, highlight) => ({
  kind: 'table',
  description: t`A table of baskets and the tickets that they win.`,
  head: [t`Baskets, \(x\)`, t`Tickets, \(f(x)\)`],
  rows: [[0, 5], [1, 8], ...rows],
  highlight,
});

export const worked = {
  given: math`f(x) = 3x + 5`,
  where: { x: 2 },
  steps: [
    {
      math: math`f(x) = 3x + 5`,
      caption: t`A function is a rule that turns each input into one output. This one is named \(f\). Baskets, \(x\), go in. Tickets, \(f(x)\), come out.`,
      figure: ticketTable([], []),
    },
    {
      math: math`f(\changed{11}) = 3(\changed{11}) + 5`,
      caption: t`Your input is 11. \(f(11)\) means the output for 11. It is not a multiplication. ${move.substitute(11, 'x')}`,
      figure: ticketTable([[11, math`?`]], [{ row: 2, column: 0 }]),
    },
    {
      math: math`f(11) = 33 + 5 = \changed{38}`,
      caption: t`You win 38 tickets. On the graph of \(f\), this is the point \((11, 38)\): input across, output up. All its points lie on one line, so \(f\) is called linear.`,
      figure: ticketTable([[11, 38]], [{ row: 2, column: 1 }]),
    },
    {
      math: [math`f(x) = \changed{11}`, math`3x + 5 = 11`],
      caption: t`Your friend's 11 is an output. The input is unknown, so set the rule equal to 11.`,
      figure: ticketTable(
        [
          [11, 38],
          [math`?`, 11],
        ],
        [{ row: 3, column: 1 }],
      ),
    },
    {
      math: math`3x = \changed{6}`,
      caption: t`${move.subtract(5)} So 6 of the tickets came from baskets.`,
    },
    {
      math: math`x = \changed{2}`,
      caption: t`${move.divide(3)} Your friend made 2 baskets.`,
      figure: ticketTable(
        [
          [11, 38],
          [2, 11],
        ],
        [{ row: 3, column: 0 }],
      ),
    },
  ],
};

export const review = {
  points: [
    t`Whatever is inside the parentheses is the input. Put all of it in place of \(x\).`,
    t`On a graph, the input is \(x\) and the output is \(y\). A function whose graph is a straight line is called linear.`,
  ],
  trap: t`\(f(3)\) is the output when the input is 3. \(f(x) = 3\) says that the output is 3. Neither means \(f\) times 3.`.where(
    { f: () => 3 },
  ),
};

const usesAsInput = (output) => t`That uses \(${output}\) as the input. Here it is the output.`;
const isOutput = (output) => t`Here \(${output}\) is the output. You need the input that gives it.`;
const tableShows = t`The table shows some values of the linear function \(f\).`;

export const templates = [
  gridIn('find-the-output', {
    difficulty: 1,
    build(draw) {
      const [a, b, input] = [draw.int(2, 9), draw.signed(2, 12), draw.int(3, 12)];
      const output = a * input + b;
      return {
        prompt: t`${state.functionRule('f', math`f(x) = ${a}x + ${b}`)} ${ask.valueOf(math`f(${input})`)}`,
        answer: output,
        wrong: [
          [frac(input - b, a), t`That uses \(${input}\) as the output. Here it is the input.`],
          [
            input * (a + b),
            t`That multiplies every number in the rule by \(${input}\). Only \(x\) is replaced.`,
          ],
          [a * input, t`That leaves out the term \(${b}\).`],
        ],
        hints: [t`The number in the parentheses is the input. ${move.substitute(input, 'x')}`],
        steps: [
          [move.substitute(input, 'x'), math`f(${input}) = ${a}(${input}) + ${b}`],
          [t`Multiply first.`, math`${a * input} + ${b} = ${output}`],
        ],
      };
    },
    check: (output, { formulas: [f, asked] }) => near(output, valueOf(asked, { f })),
  }),

  numericChoice('find-the-input', {
    difficulty: 1,
    build(draw) {
      const [a, x] = [draw.int(2, 6), draw.signed(2, 9)];
      const b = a * draw.signed(1, 4);
      const output = a * x + b;
      return {
        prompt: t`${state.functionRule('g', math`g(x) = ${a}x + ${b}`)} For what value of \(x\) is \(g(x) = ${output}\)?`,
        answer: x,
        wrong: [
          [a * output + b, usesAsInput(output)],
          [a * x, slip.stopsBeforeDividing(a)],
          [(output + b) / a, repeatsAdding(b)],
        ],
        hints: [isOutput(output)],
        steps: [
          [t`Set the rule equal to the output.`, math`${a}x + ${b} = ${output}`],
          ...undoSteps([a, b], output),
        ],
        where: { x },
      };
    },
    check: (x, { equations: [g, goal] }) => holds(goal, { g, x }),
  }),

  multiSelect('read-a-table', {
    difficulty: 1,
    build(draw) {
      const [a, b] = [draw.int(2, 4), draw.int(1, 5)];
      const rows = ascending(draw.distinct(4, 0, 7)).map((x) => [x, a * x + b]);
      const mixed = draw.shuffle(rows);
      const rightCount = draw.int(1, 3);
      const [right, swapped] = [mixed.slice(0, rightCount), mixed.slice(rightCount)];
      const fact = ([input, output]) => math`f(${input}) = ${output}`;
      const inputInside = t`The input goes inside the parentheses. Find it in the \(x\) column.`;
      return {
        prompt: t`${tableShows} Select every true statement.`,
        figure: tableOfValues('f(x)', rows),
        answer: right.map(fact),
        wrong: swapped.map(([x, y]) => [
          fact([y, x]),
          t`That swaps the input and the output. The table shows ${fact([x, y])}.`,
        ]),
        hints: [inputInside],
        steps: [
          inputInside,
          ...right.map(
            ([x, y]) => t`The input \(${x}\) has the output \(${y}\), so ${fact([x, y])}.`,
          ),
        ],
        given: math`f(x) = ${a}x + ${b}`,
      };
    },
    check: (option, { figure }) => holds(option, { f: lineThrough(figure.rows) }),
  }),

  numericChoice('input-from-a-graph', {
    difficulty: 2,
    build(draw) {
      const [slope, b, input] = [
        draw.pick([-2, -0.5, 0.5, 2]),
        draw.signed(1, 4),
        draw.signed(1, 5),
      ];
      const output = slope * input + b;
      const [mixedUp, root] = [slope * output + b, -b / slope];
      draw.require(
        areWhole(output, mixedUp, root) &&
          [output, mixedUp, root].every((value) => Math.abs(value) < 6),
      );
      const marked = ascending([input, output]).map((x) => [x, slope * x + b]);
      return {
        prompt: t`The graph of \(y = f(x)\) is shown. ${ask.ifThenValueOf(math`f(a) = ${output}`, 'a')}`,
        figure: graphThrough(...marked),
        answer: input,
        wrong: [
          [mixedUp, usesAsInput(output)],
          [output, slip.otherValue('f(a)', 'a')],
          [b, slip.otherValue('f(0)', 'a')],
          [root, t`That input gives the output 0.`],
        ],
        hints: [isOutput(output)],
        steps: [
          t`Outputs are heights. Find \(${output}\) on the \(y\)-axis, and move across to the line.`,
          t`You reach ${point(input, output)}. The input is its first number, \(${input}\).`,
        ],
      };
    },
    check: (a, { figure, equations }) => holds(equations[1], { a, f: lineThrough(figure.points) }),
  }),

  numericChoice('find-the-constant-first', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [known, asked, k] = [draw.int(2, 5), draw.int(6, 12), draw.int(6, 15)];
      const start = known * draw.int(5, 12);
      const [height, later] = [start + k * known, start + k * asked];
      const useFact = t`The input \(${known}\) gives the output \(${height}\). Use that to find \(k\).`;
      return {
        prompt: t`The function \(h(x) = kx + ${start}\) gives the height, in centimeters, of a bamboo shoot after \(x\) days, where \(k\) is a constant. ${ask.ifThenValueOf(math`h(${known}) = ${height}`, math`h(${asked})`)}`,
        answer: later,
        wrong: [
          [k, slip.otherValue('k', math`h(${asked})`)],
          [k * asked, t`That leaves out the term \(${start}\).`],
          [(height / known) * asked, t`That treats \(h(${known})\) as \(h\) times \(${known}\).`],
          [later - height, slip.otherValue(math`h(${asked}) - h(${known})`, math`h(${asked})`)],
        ],
        hints: [useFact],
        steps: [
          [useFact, math`${known}k + ${start} = ${height}`],
          ...undoSteps([known, start], height, 'k'),
          [move.substitute(asked, 'x'), math`h(${asked}) = ${k}(${asked}) + ${start} = ${later}`],
        ],
        where: { k },
      };
    },
    check(height, { formulas: [h, fact, asked] }) {
      const [k] = solve(fact, { h });
      return near(height, valueOf(asked, { h, k }));
    },
  }),

  numericChoice('input-is-an-expression', {
    difficulty: 3,
    build(draw) {
      const [a, b, x] = [draw.int(2, 4), draw.signed(1, 7), draw.signed(2, 6)];
      const [c, d] = [draw.signed(3, 8), draw.signed(1, 9)];
      const [inside, input, output] = [poly([a, b]), a * x + b, c * x + d];
      draw.require(a !== c);
      return {
        prompt: t`For the linear function \(f\), \(f(${inside}) = ${c}x + ${d}\) for every value of \(x\). ${ask.valueOf(math`f(${input})`)}`,
        answer: output,
        wrong: [
          [
            c * input + d,
            t`That puts \(${input}\) in place of \(x\), which gives \(f(${a * input + b})\).`,
          ],
          [x, slip.otherValue('x', math`f(${input})`)],
          [c * a * x + d, t`That uses \(${a * x}\) for \(x\), but it is the value of \(${a}x\).`],
          [frac(c * (input + b), a).add(d), repeatsAdding(b)],
        ],
        hints: [
          t`The input is all of \(${inside}\), not just \(x\).`,
          t`Which \(x\) makes \(${inside}\) equal to \(${input}\)?`,
        ],
        steps: [
          [t`Make the whole input equal to \(${input}\).`, math`${inside} = ${input}`],
          ...undoSteps([a, b], input),
          [move.substitute(x, 'x'), math`f(${input}) = ${c}(${x}) + ${d} = ${output}`],
        ],
        where: { x, f: (value) => (c * (value - b)) / a + d },
      };
    },
    check(output, { formulas: [rule, asked] }) {
      const pairAt = (x) =>
        rule.split('=').map((side) => valueOf(side, { x, f: (input) => input }));
      return near(output, valueOf(asked, { f: lineThrough([pairAt(0), pairAt(1)]) }));
    },
  }),

  gridIn('inside-and-outside', {
    difficulty: 3,
    build(draw) {
      const [outer, inner] = ascending(draw.distinct(2, 2, 5));
      const [a, b, shift] = [draw.int(2, 6), draw.signed(2, 9), draw.int(1, 4)];
      const plain = outer * (a * shift + b);
      const k = (plain - b) / (a * (inner - outer));
      draw.require(areWhole(k) && k !== 0 && plain !== 0);
      const [left, right] = [math`f(${inner}k)`, math`f(k + ${shift})`];
      return {
        prompt: t`${state.functionRule('f', math`f(x) = ${a}x + ${b}`)} ${ask.ifThenValueOf(math`${left} = ${outer}${right}`, 'f(k)')}`,
        answer: a * k + b,
        wrong: [
          [k, slip.otherValue('k', 'f(k)')],
          [
            frac(outer * a * shift, inner - outer).add(b),
            t`That does not multiply \(${b}\) by \(${outer}\).`,
          ],
        ],
        hints: [
          t`Use the rule to write ${left} and ${right} separately.`,
          t`The \(${inner}\) multiplies only the input. The \(${outer}\) multiplies the whole output.`,
        ],
        steps: [
          [move.substitute(math`${inner}k`, 'x'), math`${left} = ${a * inner}k + ${b}`],
          [
            move.substitute(math`k + ${shift}`, 'x'),
            math`${right} = ${a}(k + ${shift}) + ${b}`,
            math`= ${a}k + ${a * shift + b}`,
          ],
          [
            t`The first output is \(${outer}\) times the second.`,
            math`${a * inner}k + ${b} = ${a * outer}k + ${plain}`,
          ],
          ...gatherSteps([a * inner, b], [a * outer, plain], 'k'),
          [move.substitute(k, 'x'), math`f(${k}) = ${a}(${k}) + ${b} = ${a * k + b}`],
        ],
        where: { k },
      };
    },
    check(output, { formulas: [f, condition, asked] }) {
      const [k] = solve(condition, { f });
      return near(output, valueOf(asked, { f, k }));
    },
  }),

  numericChoice('backward-through-two-functions', {
    difficulty: 3,
    build(draw) {
      const [slope, b, shift] = [draw.signed(2, 5), draw.signed(1, 9), draw.signed(2, 3)];
      const [scale, extra, first] = [draw.int(2, 4), draw.signed(2, 9), draw.int(1, 3)];
      const input = draw.signed(9, 15);
      const rows = range(0, 2)
        .map((index) => first + 2 * index)
        .map((x) => [x, slope * x + b]);
      const [output, k] = [slope * input + b, input - shift];
      const [goal, chunk] = [scale * output + extra, math`f(k + ${shift})`];
      return {
        prompt: t`${tableShows} ${state.functionRule('g', math`g(x) = ${scale}f(x + ${shift}) + ${extra}`)} ${ask.ifThenValueOf(math`g(k) = ${goal}`, 'k')}`,
        figure: tableOfValues('f(x)', rows),
        answer: k,
        wrong: [
          [input, slip.otherValue(math`k + ${shift}`, 'k')],
          [input + shift, repeatsAdding(shift)],
          [output, slip.otherValue(chunk, 'k')],
        ],
        hints: [
          t`Treat \(${chunk}\) as one chunk, and get it alone.`,
          t`The table does not show the output that you need. Use the table to find a rule for \(f\).`,
        ],
        steps: [
          [t`Set the rule equal to the output.`, math`${scale}${chunk} + ${extra} = ${goal}`],
          ...undoSteps([scale, extra], goal, chunk),
          t`In the table, the output changes by \(${2 * slope}\) when \(x\) goes up by 2. So it changes by \(${slope}\) when \(x\) goes up by 1.`,
          [
            t`The rule starts with \(${slope}x\). The first row shows what to add: \(${slope}(${first}) + ${b} = ${rows[0][1]}\).`,
            math`f(x) = ${slope}x + ${b}`,
          ],
          [t`Set the rule equal to the output.`, math`${slope}x + ${b} = ${output}`],
          ...undoSteps([slope, b], output),
          [t`Make the whole input equal to \(${input}\).`, math`k + ${shift} = ${input}`],
          ...undoSteps([1, shift], input, 'k'),
        ],
        where: { k, x: input, f: (x) => slope * x + b },
      };
    },
    check: (k, { figure, equations: [g, goal] }) =>
      holds(goal, { k, g, f: lineThrough(figure.rows) }),
  }),
];
