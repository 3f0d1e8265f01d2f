import {
  ascending,
  ask,
  definition,
  equivalent,
  gridIn,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  point,
  poly,
  slip,
  solve,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  askAbout,
  curveThrough,
  defineF,
  factorFor,
  mistake,
  outputOf,
  parabolaGraph,
  parabolaThrough,
  say,
  signedSizes,
  tableOf,
  vertexForm,
  vertexOf,
} from '../shared/nonlinearFunctions.js';

export const needs = ['nonlinear-function-values', 'coordinate-plane'];

export const story = {
  text: t`You chip a soccer ball over a friend. When it has gone \(x\) feet forward, it is \(y = -(x - 3)^2 + 9\) feet high.
    The ball rises, turns and falls along a curve called a parabola. How high does it get, and how far away does it land?`,
  picture: {
    kind: 'scene',
    description: t`A soccer ball flies in an arch over a friend.`,
    backdrop: 'field',
    props: [
      { prop: 'teen', id: 'you', at: 13, look: 2, pose: 'run', size: 0.75 },
      { prop: 'soccerBall', at: 29 },
      { prop: 'teen', at: 57, look: 5, size: 0.75, flip: true },
      { prop: 'trafficCone', at: 93 },
    ],
    arrows: [
      { from: 'soccerBall', to: [85, 0], style: 'arc', peak: 46, label: math`y = -(x - 3)^2 + 9` },
    ],
  },
};

const kickGraph = (description, parts) => ({
  kind: 'graph',
  description,
  x: { range: [0, 10], step: 1, title: t`Feet forward` },
  y: { range: [0, 12], step: 2, title: t`Height in feet` },
  curves: ['y=-(x-3)^2+9'],
  ...parts,
});

const kickPath = curveThrough([
  [0, 0],
  [3, 9],
  [6, 0],
]);
const top = { at: [3, 9], coordinates: true };
const formRule = t`In vertex form, ${definition`y = a(x - h)^2 + k`}, the vertex is \((h, k)\).`;
const mirrorRule = t`Two points at the same height are equally far from the vertex, one on each side.`;
const opens = (a) =>
  a > 0
    ? t`With a positive number in front of the square, a parabola opens up. Its vertex gives the minimum, or least, value.`
    : t`With a negative number in front of the square, a parabola opens down. Its vertex gives the maximum, or greatest, value.`;

export const worked = {
  where: { x: 3, y: 9 },
  steps: [
    {
      math: math`y = \changed{-(x - 3)^2} + 9`,
      caption: t`A square is never negative, and this one is taken away from 9. So the ball is highest when the square is 0.`,
      figure: kickGraph(kickPath),
    },
    {
      math: math`y = -(\changed{3} - 3)^2 + 9 = 9`,
      caption: t`The square is 0 when \(x = 3\). There the ball is 9 feet high. This turning point is called the vertex.`,
      figure: kickGraph(kickPath, { points: [top] }),
    },
    {
      math: math`3 + 3 = \changed{6}`,
      caption: t`The two halves are mirror images. The ball goes 3 feet forward as it rises and 3 more as it falls. It lands 6 feet away.`,
      figure: kickGraph(kickPath, {
        points: [top, { at: [6, 0], coordinates: true }],
        segments: [{ from: [3, 0], to: [3, 9], dashed: true }],
      }),
    },
    {
      caption: t`${formRule} Use \(h\) and \(k\) to move it onto the other dot.`,
      figure: kickGraph(say.followsSliders, {
        curves: ['y=-(x-h)^2+k'],
        points: [{ at: [6, 8], coordinates: true }, { at: ['h', 'k'] }],
        sliders: [
          { name: 'h', range: [0, 8], start: 3 },
          { name: 'k', range: [2, 11], start: 9 },
        ],
        goal: {
          prompt: t`Move the vertex to \((6, 8)\).`,
          when: { h: 6, k: 8 },
          found: t`The vertex is at positive 6, but the rule shows \(x - 6\).`,
        },
      }),
    },
    {
      caption: t`${opens(-1)} Change \(a\) until it opens up.`,
      figure: kickGraph(say.followsSliders, {
        x: [-1, 7],
        y: { range: [0, 18], step: 3 },
        curves: ['y=a(x-3)^2+9'],
        points: [top],
        sliders: [{ name: 'a', range: [-2, 2], step: 0.5, start: -1 }],
        goal: {
          prompt: t`Make the vertex the lowest point.`,
          when: { a: [0.5, 2] },
          found: t`A positive \(a\) opens it upward. Now 9 is the minimum, or least, value.`,
        },
      }),
    },
  ],
};

export const review = {
  points: [
    formRule,
    t`The minimum or maximum value is \(k\). It happens where \(x\) is \(h\).`,
    mirrorRule,
  ],
  trap: t`The sign inside looks backward. The vertex of \((x + 4)^2\) is at \(-4\), because that input makes the square 0.`,
};

const squareIsZero = (h, k) =>
  t`The square is 0 when \(x\) is \(${h}\). The output there is \(${k}\).`;

export const templates = [
  numericChoice('extreme-value', {
    difficulty: 1,
    build(draw) {
      const a = draw.signed(1, 4);
      const [h, k] = signedSizes(draw, 2, 1, 12);
      return {
        prompt: t`${defineF(vertexForm(a, h, k))} ${askAbout.extremeValue(a)}`,
        answer: k,
        wrong: [
          [h, mistake.inputForValue],
          [-h, t`The number inside the square only moves the vertex left or right.`],
          [-k, t`The number outside the square keeps its sign.`],
        ],
        hints: [t`What is left of the rule when the square is 0?`],
        steps: [t`${squareIsZero(h, k)} ${say.vertexIs(h, k)}`, [opens(a), math`f(${h}) = ${k}`]],
      };
    },
    check: (value, { equations: [f] }) => near(value, vertexOf(f)[1]),
  }),

  gridIn('turning-point-on-a-graph', {
    difficulty: 1,
    build(draw) {
      const a = draw.signed(1, 2);
      const [h, k] = [draw.int(1, 4), -Math.sign(a) * draw.int(1, 5)];
      return {
        prompt: t`${say.graphShown()} ${askAbout.extremeInput(a)}`,
        figure: parabolaGraph({ a, h, k }, [h]),
        answer: h,
        wrong: [[k, mistake.valueForInput]],
        hints: [t`Find the point where the curve turns.`],
        steps: [
          say.vertexIs(h, k),
          t`The question asks for \(x\), which is the first coordinate: \(${h}\).`,
        ],
      };
    },
    check: (x, { figure }) => near(x, vertexOf(figure.curves[0])[0]),
  }),

  matchPairs('match-the-vertex', {
    difficulty: 1,
    build(draw) {
      const [p, q] = draw.distinct(2, 1, 9);
      const vertices = [
        [p, q],
        [-p, q],
        [p, -q],
        [-p, -q],
      ];
      return {
        prompt: t`Match each rule to the vertex of its graph.`,
        answer: vertices.map(([h, k]) => [vertexForm(1, h, k), point(h, k)]),
        hints: [say.whatMakesZero(factorFor(-p))],
        steps: vertices.map(([h, k]) => [
          vertexForm(1, h, k),
          t`${squareIsZero(h, k)} ${say.vertexIs(h, k)}`,
        ]),
      };
    },
    check: (rule, vertex) => near(valueOf(vertex), vertexOf(`y = ${rule}`)),
  }),

  mcq('equation-from-a-graph', {
    difficulty: 2,
    build(draw) {
      const [h, k] = signedSizes(draw, 2, 1, 4);
      const a = -Math.sign(k);
      const equation = (...constants) => math`y = ${vertexForm(...constants)}`;
      const opensWrongly = t`That parabola opens the other way.`;
      return {
        prompt: ask.equationOfGraph,
        figure: parabolaGraph({ a, h, k }, [h]),
        answer: equation(a, h, k),
        wrong: [
          [equation(a, -h, k), mistake.signOfFactor(h)],
          [equation(-a, h, k), opensWrongly],
          [equation(-a, -h, k), t`${opensWrongly} ${mistake.signOfFactor(h)}`],
        ],
        hints: [t`Find the point where the curve turns.`],
        steps: [
          [t`${say.vertexIs(h, k)} ${say.writeVertexForm}`, equation('a', h, k)],
          [opens(a), equation(a, h, k)],
        ],
        where: { a },
      };
    },
    check: (equation, { figure }) => equivalent(equation, figure.curves[0]),
  }),

  mcq('meaning-of-the-vertex', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [a, h, k] = [draw.pick([0.01, 0.02]), draw.int(20, 50, 10), draw.int(3, 9)];
      const lowestAt = (x, y) =>
        t`The cable is lowest ${x} meters from the tower, at a height of ${y} meters.`.means([
          x,
          y,
        ]);
      const atTower = a * h ** 2 + k;
      const swapped = t`The distance from the tower is the input that makes the square 0.`;
      const towerHeight = t`The height is ${atTower} meters at the tower, not at the vertex.`;
      return {
        prompt: t`The function \(f(x) = ${vertexForm(a, h, k)}\) gives the height, in meters, of a bridge cable \(x\) meters from a tower. What is the best interpretation of the vertex of its graph?`,
        answer: lowestAt(h, k),
        wrong: [
          [lowestAt(k, h), swapped],
          [lowestAt(h, atTower), towerHeight],
          [lowestAt(k, atTower), t`${swapped} ${towerHeight}`],
        ],
        hints: [say.whatMakesZero(factorFor(h))],
        steps: [squareIsZero(h, k), opens(a), lowestAt(h, k)],
      };
    },
    check: (vertex, { equations: [f] }) => near(vertex, vertexOf(f)),
  }),

  gridIn('vertex-hidden-in-a-table', {
    difficulty: 3,
    build(draw) {
      const [a, h, k] = [draw.signed(2, 4), draw.signed(1, 6), draw.signed(3, 20)];
      const [far, close] = [draw.int(4, 5), draw.signed(2, 3)];
      const f = (x) => a * (x - h) ** 2 + k;
      const rowStep = (gap) => [
        say.usePoint(h + gap, f(h + gap)),
        math`${gap ** 2}a + k = ${f(h + gap)}`,
      ];
      const difference = far ** 2 - close ** 2;
      return {
        prompt: t`The table shows three values of the quadratic function \(f\). ${askAbout.extremeValue(a)}`,
        figure: tableOf([h - far, h + close, h + far], f),
        answer: k,
        wrong: [
          [h, mistake.inputForValue],
          [
            f(h + close),
            t`The middle row is not the vertex. Its input is not halfway between the other two.`,
          ],
        ],
        hints: [
          mirrorRule,
          t`Put two rows into \(${vertexForm('a', h, 'k')}\) to find \(a\) and \(k\).`,
        ],
        steps: [
          [
            mirrorRule,
            math`h = \frac{${h - far} + ${h + far}}{2} = ${h}`,
            math`f(x) = ${vertexForm('a', h, 'k')}`,
          ],
          rowStep(close),
          rowStep(far),
          [say.subtractEquations, math`${difference}a = ${difference * a}`, math`a = ${a}`],
          [move.substitute(a, 'a'), math`${a * close ** 2} + k = ${f(h + close)}`, math`k = ${k}`],
        ],
        where: { a, h, k, f },
      };
    },
    check: (value, { figure }) => near(value, vertexOf(parabolaThrough(figure.rows))[1]),
  }),

  numericChoice('width-at-a-height', {
    difficulty: 3,
    build(draw) {
      const [a, h, k, half] = [
        draw.signed(2, 4, 2),
        draw.signed(2, 6, 2),
        draw.signed(1, 9),
        draw.int(2, 5),
      ];
      const level = a * half ** 2 + k;
      const answer = a * h ** 2 + k;
      return {
        prompt: t`The graph of the quadratic function \(f\) has vertex ${point(h, k)}. It meets the line \(y = ${level}\) at two points that are ${2 * half} units apart. ${ask.valueOf('f(0)')}`,
        answer,
        wrong: [
          [
            (a / 4) * h ** 2 + k,
            t`Each point is ${half} units to the side of the vertex, not ${2 * half}.`,
          ],
          [h ** 2 + k, mistake.assumesA(1, a)],
          [a, slip.otherValue('a', 'f(0)')],
          [k, slip.otherValue(math`f(${h})`, 'f(0)')],
          [a * h ** 2 - k, t`The number outside the square keeps its sign.`],
        ],
        hints: [mirrorRule, t`${say.writeVertexForm} ${say.usePoint(h + half, level)}`],
        steps: [
          [say.writeVertexForm, math`f(x) = ${vertexForm('a', h, k)}`],
          t`${mirrorRule} Half of ${2 * half} is ${half}, so one has the input \(${h} + ${half} = ${h + half}\).`,
          [
            say.usePoint(h + half, level),
            math`a(${half})^2 + ${k} = ${level}`,
            math`${half ** 2}a = ${level - k}`,
            math`a = ${a}`,
          ],
          [move.substitute(0, 'x'), math`f(0) = ${a}(${-h})^2 + ${k} = ${answer}`],
        ],
        where: { a, f: (x) => a * (x - h) ** 2 + k },
      };
    },
    check(value, { points: [vertex], equations: [line], numbers: [width] }) {
      const ends = [-width / 2, width / 2].map((gap) => [vertex[0] + gap, solve(line)[0]]);
      return near(value, outputOf(parabolaThrough([vertex, ...ends]), 0));
    },
  }),

  numericChoice('mirror-points-in-letters', {
    difficulty: 3,
    build(draw) {
      const [a, gap, multiple] = [draw.signed(2, 3), draw.signed(2, 5), draw.int(2, 4)];
      const [h, k] = signedSizes(draw, 2, 1, 9);
      const c = h + gap;
      const shift = h - gap - multiple * c;
      const mirrored = poly([multiple, shift], 'c');
      const d = a * gap ** 2 + k;
      draw.require(shift !== 0 && c !== 0 && Math.abs(shift) < 20);
      const average = t`The average of \(c\) and ${mirrored} must be \(${h}\).`;
      return {
        prompt: t`In the \(xy\)-plane, the graph of \(y = ${vertexForm(a, h, k)}\) passes through two different points, ${point('c', 'd')} and ${point(mirrored, 'd')}. ${ask.valueOf('d')}`,
        answer: d,
        wrong: [
          [c, slip.otherValue('c', 'd')],
          [h - gap, slip.otherValue(mirrored, 'd')],
          [k, t`Only one point has that height: the vertex.`],
          [
            4 * a * gap ** 2 + k,
            t`Each point is ${Math.abs(gap)} units to the side of the vertex, not ${2 * Math.abs(gap)}.`,
          ],
        ],
        hints: [mirrorRule, average],
        steps: [
          t`${say.vertexIs(h, k)} ${mirrorRule}`,
          [average, math`\frac{c + ${mirrored}}{2} = ${h}`],
          [t`${move.multiply(2)} ${move.combine}`, math`${multiple + 1}c + ${shift} = ${2 * h}`],
          [
            t`${move.undoAdding(shift)} ${move.divide(multiple + 1)}`,
            math`${multiple + 1}c = ${2 * h - shift}`,
            math`c = ${c}`,
          ],
          [move.substitute(c, 'x'), math`d = ${a}(${c} + ${-h})^2 + ${k} = ${d}`],
        ],
        where: { c, d },
      };
    },
    check(d, { formulas: [rule, first, second] }) {
      const inputs = solve(rule, { y: d });
      const inputsFor = (c) => ascending([first, second].map((at) => valueOf(at, { c, d })[0]));
      return inputs.some((c) => near(inputsFor(c), inputs));
    },
  }),
];
