import {
  ascending,
  ask,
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
  factoredForm,
  inputsOf,
  mistake,
  outputOf,
  parabolaGraph,
  say,
  vertexForm,
  vertexOf,
} from '../shared/nonlinearFunctions.js';

export const needs = ['parabola-vertex', 'factoring-trinomials', 'zero-product'];

export const story = {
  text: t`From a dock, you film a seabird diving for a fish. After \(x\) seconds it is \(y = 2x^2 - 12x + 10\) feet above the water.
    A rule whose highest power is \(x^2\) is called quadratic. How high does the bird start? When is it under water, and how deep does it go?`,
  picture: {
    kind: 'scene',
    description: t`A teenager on a dock films a bird diving toward a fish.`,
    backdrop: 'sea',
    props: [
      { prop: 'dock', at: 13 },
      { prop: 'teen', on: 'dock', look: 6, pose: 'phone', size: 0.6 },
      { prop: 'bird', at: 36, up: 12, size: 1.2 },
      { prop: 'fish', at: 66, up: -28, size: 1.3 },
    ],
    arrows: [{ from: 'bird', to: 'fish', label: t`How deep?` }],
    notes: [{ text: math`y = 2x^2 - 12x + 10`, at: 72, up: 24 }],
  },
};

const diveGraph = (points, parts) => ({
  kind: 'graph',
  description: curveThrough(points),
  x: { range: [-1, 7], step: 1 },
  y: { range: [-16, 16], step: 4 },
  curves: [{ equation: 'y=2x^2-12x+10', domain: [0, 7] }],
  points: points.map((at) => ({ at, coordinates: true })),
  ...parts,
});

const landmarks = [
  [0, 10],
  [1, 0],
  [5, 0],
  [3, -8],
];
const standardShows = t`Standard form, \(ax^2 + bx + c\), shows the \(y\)-intercept \((0, c)\).`;
const factoredShows = t`Factored form, \(a(x - r)(x - s)\), shows the \(x\)-intercepts \((r, 0)\) and \((s, 0)\).`;
const vertexShows = t`Vertex form, \(a(x - h)^2 + k\), shows the vertex \((h, k)\).`;

export const worked = {
  given: math`y = 2x^2 - 12x + 10`,
  steps: [
    {
      math: math`y = 2x^2 - 12x + \changed{10}`,
      caption: t`${standardShows} The bird starts 10 feet up.`,
      figure: diveGraph(landmarks.slice(0, 1)),
    },
    {
      math: math`y = \changed{2}(x^2 - 6x + 5)`,
      caption: t`To see when the height is 0, factor. First take out the 2.`,
    },
    {
      math: math`y = 2\changed{(x - 1)(x - 5)}`,
      caption: t`Factor what is left. This factored form shows the zeros, the inputs that give 0. The bird is under water from 1 to 5 seconds.`,
      figure: diveGraph(landmarks.slice(0, 3)),
    },
    {
      math: math`2(\changed{3} - 1)(\changed{3} - 5) = -8`,
      caption: t`${say.halfwayBetweenZeros} That is at 3 seconds, when the bird is 8 feet deep.`,
      figure: diveGraph(landmarks),
    },
    {
      math: math`y = 2\changed{(x - 3)^2 - 8}`,
      caption: t`Now you can write vertex form. All three forms draw the same curve, and all start with the same 2.`,
    },
    {
      math: math`-\frac{-12}{2(2)} = \changed{3}`,
      caption: t`There is a shortcut. ${say.vertexShortcut} Here \(a\) is 2 and \(b\) is \(-12\).`,
    },
    {
      caption: t`Many parabolas have the same zeros. One more point decides \(a\), the number in front. Change it until the curve hits the lowest dot.`,
      figure: diveGraph(
        [
          [3, -12],
          [1, 0],
          [5, 0],
        ],
        {
          description: say.followsSliders,
          curves: [{ equation: 'y=a(x-1)(x-5)', domain: [0, 7] }],
          sliders: [{ name: 'a', range: [0.5, 4], step: 0.5, start: 2 }],
          goal: {
            prompt: t`Reach a fish 12 feet deep. What is \(a\)?`,
            when: { a: 3 },
            found: t`With 3 in front, the dive is deeper. The zeros have not moved.`,
          },
        },
      ),
    },
  ],
};

export const review = {
  points: [
    t`${standardShows} ${say.vertexShortcut}`,
    t`${factoredShows} ${say.halfwayBetweenZeros}`,
    vertexShows,
  ],
  trap: t`The \(c\) in standard form is the height at the \(y\)-axis. To get the height of the vertex, put its \(x\) into the rule.`,
};

const standardForm = (a, h, k) => poly([a, -2 * a * h, a * h ** 2 + k]);
const shortcutStep = (a, h) => [say.vertexShortcut, math`-\frac{${-2 * a * h}}{2(${a})} = ${h}`];
const averageZeros = (r, s) => [
  say.halfwayBetweenZeros,
  math`\frac{${r} + ${s}}{2} = ${(r + s) / 2}`,
];

/** A parabola whose zeros and vertex are whole numbers other than 0. */
function drawParabola(draw) {
  const [a, h, half] = [draw.signed(2, 3), draw.signed(1, 5), draw.int(1, 4)];
  draw.require(Math.abs(h) !== half);
  const [r, s] = [h - half, h + half];
  return { a, h, k: -a * half ** 2, r, s, c: a * r * s };
}

/** Whether the size of each value is written in a formula as a number added or subtracted. */
function displays(tex, values) {
  const constants = [...tex.matchAll(/[+-] (\d+)(?![\dx])/g)].map(([, digits]) => Number(digits));
  return near(ascending(constants), ascending(values.map(Math.abs)));
}

export const templates = [
  numericChoice('halfway-between-zeros', {
    difficulty: 1,
    build(draw) {
      const { a, h, k, r, s } = drawParabola(draw);
      return {
        prompt: t`${defineF(factoredForm(a, [r, s]))} ${askAbout.extremeInput(a)}`,
        answer: h,
        wrong: [
          [-h, mistake.signOfZero(r)],
          [r + s, slip.stopsBeforeDividing(2)],
          [h > 0 ? s : r, t`That is a zero. ${say.halfwayBetweenZeros}`],
          [k, mistake.valueForInput],
        ],
        hints: [t`${say.zeroEachFactor} ${say.halfwayBetweenZeros}`],
        steps: [t`${say.zeroEachFactor} ${say.zerosAre(r, s)}`, averageZeros(r, s)],
      };
    },
    check: (x, { equations: [f] }) => near(x, vertexOf(f)[0]),
  }),

  mcq('intercept-from-vertex-form', {
    difficulty: 1,
    build(draw) {
      const [a, h, k] = [draw.int(2, 4), draw.signed(2, 4), draw.signed(1, 9)];
      const c = a * h ** 2 + k;
      return {
        prompt: t`${defineF(vertexForm(a, h, k))} ${askAbout.yIntercept}`,
        answer: point(0, c),
        wrong: [
          [
            point(0, k),
            t`In this form, \(${k}\) is the height of the vertex. ${say.yInterceptAtZero}`,
          ],
          [point(0, h ** 2 + k), mistake.assumesA(1, a)],
          [point(0, k - a * h), t`That leaves out the square.`],
          [point(0, (a * h) ** 2 + k), mistake.multipliesFirst(a, -h)],
        ],
        hints: [say.yInterceptAtZero],
        steps: [
          [say.yInterceptAtZero, math`f(0) = ${a}(0 + ${-h})^2 + ${k}`],
          [say.powerFirst, math`= ${a}(${h ** 2}) + ${k} = ${c}`],
          t`The \(y\)-intercept is ${point(0, c)}.`,
        ],
      };
    },
    check: (option, { equations: [f] }) => near(valueOf(option), [0, outputOf(f, 0)]),
  }),

  matchPairs('what-each-form-shows', {
    difficulty: 1,
    comparesForm: true,
    build(draw) {
      const { h, r, s } = drawParabola(draw);
      const k = (h - r) * (h - s);
      const [standard, factored, vertex] = [
        standardForm(1, h, k),
        factoredForm(1, [r, s]),
        vertexForm(1, h, k),
      ];
      return {
        prompt: t`These rules draw the same parabola. Match each to what you can read from it directly.`,
        answer: [
          [standard, t`The \(y\)-intercept`.means((rule) => [outputOf(rule, 0)])],
          [factored, t`The \(x\)-intercepts`.means((rule) => inputsOf(rule, 0))],
          [vertex, t`The vertex`.means(vertexOf)],
        ],
        hints: [t`${say.xInterceptAtZero} ${say.yInterceptAtZero}`],
        steps: [
          [standard, t`The \(y\)-intercept is ${point(0, r * s)}.`],
          [factored, t`${say.zerosAre(r, s)} ${say.xInterceptAtZero}`],
          [vertex, say.vertexIs(h, k)],
        ],
      };
    },
    check: (form, featureOf) => displays(form, featureOf(`y = ${form}`)),
  }),

  gridIn('least-from-standard-form', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [a, h, k] = [draw.int(2, 3), draw.int(2, 5), draw.int(6, 25)];
      const [b, c] = [-2 * a * h, a * h ** 2 + k];
      return {
        prompt: t`A kite dips and then climbs. The function \(f(x) = ${standardForm(a, h, k)}\) models its height, in feet, \(x\) seconds after the dip begins. What is its minimum height, in feet?`,
        answer: k,
        wrong: [
          [c, t`That is the starting height.`],
          [h, mistake.inputForValue],
        ],
        hints: [say.vertexShortcut],
        steps: [
          shortcutStep(a, h),
          [
            move.substitute(h, 'x'),
            math`f(${h}) = ${a}(${h})^2 + ${b}(${h}) + ${c}`,
            math`= ${a * h ** 2} + ${b * h} + ${c} = ${k}`,
          ],
        ],
      };
    },
    check: (height, { equations: [f] }) => near(height, vertexOf(f)[1]),
  }),

  mcq('form-that-shows-the-vertex', {
    difficulty: 2,
    comparesForm: true,
    build(draw) {
      const { a, h, k, r, s, c } = drawParabola(draw);
      const equation = (body) => math`y = ${body}`;
      return {
        prompt: [
          equation(standardForm(a, h, k)),
          t`Which equation is equivalent to the given equation and shows the coordinates of the vertex of its graph as constants?`,
        ],
        answer: equation(vertexForm(a, h, k)),
        wrong: [
          [equation(factoredForm(a, [r, s])), t`That is equivalent, but it shows the zeros.`],
          [
            equation(vertexForm(a, h, c)),
            t`The height is \(${c}\) at the \(y\)-intercept, not at the vertex.`,
          ],
          [equation(vertexForm(a, -h, k)), t`${say.vertexIs(h, k)} ${mistake.signOfFactor(h)}`],
        ],
        hints: [say.vertexShortcut],
        steps: [
          shortcutStep(a, h),
          [move.substitute(h, 'x'), math`${a}(${h})^2 + ${-2 * a * h}(${h}) + ${c} = ${k}`],
          [t`${say.vertexIs(h, k)} ${say.writeVertexForm}`, equation(vertexForm(a, h, k))],
        ],
      };
    },
    check: (form, { equations: [given] }) =>
      equivalent(form, given) && displays(form, vertexOf(given)),
  }),

  numericChoice('coefficients-from-a-graph', {
    difficulty: 3,
    build(draw) {
      const [a, h] = [draw.signed(2, 4), draw.signed(2, 4)];
      const k = -Math.sign(a) * draw.int(1, 5);
      const [b, c] = [-2 * a * h, a * h ** 2 + k];
      const unit = Math.sign(a);
      return {
        prompt: t`${say.graphShown('y = ax^2 + bx + c')} ${say.threeConstants} ${ask.valueOf('b + c')}`,
        figure: parabolaGraph({ a, h, k }, [h - 1, h, h + 1]),
        answer: b + c,
        wrong: [
          [unit * (h ** 2 - 2 * h) + k, mistake.assumesA(unit, a)],
          [b + k, t`That takes \(c\) to be the height of the vertex. ${standardShows}`],
          [c - b, mistake.signOfFactor(h)],
          [c, slip.otherValue('c', 'b + c')],
        ],
        hints: [
          say.writeVertexForm,
          t`Find \(a\) from the point ${point(h + 1, k + a)}. Then multiply out.`,
        ],
        steps: [
          [t`${say.vertexIs(h, k)} ${say.writeVertexForm}`, math`y = ${vertexForm('a', h, k)}`],
          [say.usePoint(h + 1, k + a), math`a(1)^2 + ${k} = ${k + a}`, math`a = ${a}`],
          [
            t`Multiply out to get standard form.`,
            math`y = ${a}(${standardForm(1, h, 0)}) + ${k}`,
            math`y = ${standardForm(a, h, k)}`,
          ],
          [t`Read off \(b\) and \(c\).`, math`b + c = ${b} + ${c} = ${b + c}`],
        ],
        where: { a, b, c },
      };
    },
    check(total, { figure }) {
      const [left, middle, right] = [-1, 0, 1].map((x) => outputOf(figure.curves[0], x));
      return near(total, (right - left) / 2 + middle);
    },
  }),

  gridIn('missing-zero-from-the-minimum', {
    difficulty: 3,
    build(draw) {
      const [a, r, half] = [draw.int(2, 5), draw.signed(1, 5), draw.int(3, 7)];
      const least = -a * half ** 2;
      const s = r + 2 * half;
      const nameTheGap = t`${say.zerosAre(r, 's')} Call the distance from each zero to the middle \(d\).`;
      const factorsThere = t`At the vertex, the two factors in parentheses equal \(d\) and \(-d\).`;
      return {
        prompt: t`${defineF(math`${factoredForm(a, [r])}(x - s)`)} The constant \(s\) is positive, and the minimum value of \(f(x)\) is \(${least}\). ${ask.valueOf('s')}`,
        answer: s,
        wrong: [
          [r + half, t`That is where the vertex is. The second zero is ${half} units farther.`],
          [2 * half, t`That is the distance between the zeros. Add it to \(${r}\).`],
        ],
        hints: [nameTheGap, factorsThere],
        steps: [
          nameTheGap,
          [factorsThere, math`${a}(d)(-d) = ${least}`],
          [t`${move.divide(-a)} ${move.squareRoot}`, math`d^2 = ${half ** 2}`, math`d = ${half}`],
          [
            t`The zeros are \(2d\) apart. Go to the right, since \(s\) is positive.`,
            math`s = ${r} + 2(${half}) = ${s}`,
          ],
        ],
        where: { s, d: half },
      };
    },
    check: (s, { equations: [f], numbers: [least] }) =>
      s > 0 && inputsOf(f, least, { s }).length === 1,
  }),

  numericChoice('gap-from-intercept-to-vertex', {
    difficulty: 3,
    build(draw) {
      const { a, h, k, r, s, c } = drawParabola(draw);
      draw.require(Math.abs(h) > 1 && s - r > 2);
      const gap = Math.abs(c - k);
      const position =
        a > 0
          ? t`Its vertex is ${gap} units lower than its \(y\)-intercept.`
          : t`Its vertex is ${gap} units higher than its \(y\)-intercept.`;
      const startFactored = t`Write the rule in factored form, with \(a\) in front.`;
      const bothHeights = t`Write the heights of the \(y\)-intercept and the vertex, using \(a\).`;
      const [higher, lower] = ascending([c, k])
        .reverse()
        .map((height) => math`${height / a}a`);
      return {
        prompt: t`The graph of the quadratic function \(f\) passes through ${point(r, 0)} and ${point(s, 0)}. ${position} ${askAbout.extremeValue(a)}`,
        answer: k,
        wrong: [
          [k / Math.abs(a), mistake.assumesA(Math.sign(a), a)],
          [c, mistake.yInterceptHeight],
          [h, mistake.inputForValue],
          [k - c, t`That measures from the \(x\)-axis instead of from the \(y\)-intercept.`],
        ],
        hints: [startFactored, bothHeights],
        steps: [
          [startFactored, math`f(x) = ${factoredForm('a', [r, s])}`],
          averageZeros(r, s),
          [
            bothHeights,
            math`f(0) = a(${-r})(${-s}) = ${r * s}a`,
            math`f(${h}) = a(${h - r})(${h - s}) = ${k / a}a`,
          ],
          [
            t`The higher minus the lower is ${gap}.`,
            math`${higher} - ${lower} = ${gap}`,
            math`${gap / a}a = ${gap}`,
            math`a = ${a}`,
          ],
          [move.substitute(a, 'a'), math`f(${h}) = ${k / a}(${a}) = ${k}`],
        ],
        where: { a, f: (x) => a * (x - r) * (x - s) },
      };
    },
    check(value, { points: [[r], [s]], numbers: [gap], text }) {
      const f = `f(x) = a(x - (${r}))(x - (${s}))`;
      const [a] = solve(`f(${(r + s) / 2}) = ${value}`, { f });
      return near(outputOf(f, 0, { a }) - value, text.includes('lower') ? gap : -gap);
    },
  }),
];
