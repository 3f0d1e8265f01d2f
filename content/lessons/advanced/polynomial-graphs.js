import {
  ascending,
  ask,
  frac,
  gridIn,
  list,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  range,
  row,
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
  factoredForm,
  gridGraph,
  inputsOf,
  mistake,
  outputOf,
  say,
  signedSizes,
  valueTable,
} from '../shared/nonlinearFunctions.js';

export const needs = ['quadratic-forms', 'zero-product', 'discriminant'];

export const story = {
  text: t`You are designing a roller coaster in a game. At \(x\) blocks from the start, the track is \(f(x) = -(x - 2)^2(x - 5)\) meters above the ground.
    It swoops down to brush the grass, climbs again, then dives into a tunnel. Where is the track at ground level? How high does it start?`,
  picture: {
    kind: 'scene',
    description: t`A teenager watches a roller coaster car race down to the ground. Its path then rises and dives again.`,
    backdrop: 'fair',
    props: [
      { prop: 'hill', at: 22, rise: 2, run: 3, size: 0.75, flip: true },
      { prop: 'train', on: 'hill', size: 0.35, color: 'red' },
      { prop: 'teen', at: 91, size: 0.7, look: 5, pose: 'think', flip: true },
    ],
    arrows: [{ from: [45, 0], to: [80, 0], style: 'arc', peak: 11 }],
    notes: [{ text: math`f(x) = -(x - 2)^2(x - 5)`, at: 50, up: 55 }],
  },
};

const trackGraph = (points, parts) => ({
  kind: 'graph',
  description: curveThrough([
    [0, 20],
    [2, 0],
    [4, 4],
    [5, 0],
  ]),
  x: { range: [-1, 9], step: 1 },
  y: { range: [-10, 30], step: 5 },
  curves: [{ equation: 'y=-(x-2)^2(x-5)', domain: [0, 9] }],
  points: points.map((at) => ({ at, coordinates: true })),
  ...parts,
});

const factorRule = t`If \((x - r)\) is a factor, the output at \(r\) is 0. The reverse is also true.`;
const touchRule = t`A graph crosses the \(x\)-axis at the zero of a single factor. At the zero of a squared factor, it touches and turns back.`;

export const worked = {
  where: { x: [2, 5], f: 'f(x) = -(x - 2)^2(x - 5)' },
  steps: [
    {
      math: math`-(x - 2)^2(x - 5) = \changed{0}`,
      caption: t`On the ground, the height is 0. A product is 0 when one of its factors is 0.`,
      figure: trackGraph([]),
    },
    {
      math: math`x = \changed{5}`,
      caption: t`The factor \((x - 5)\) gives the zero 5. There the track crosses the \(x\)-axis into the tunnel.`,
      figure: trackGraph([[5, 0]]),
    },
    {
      math: math`x = \changed{2}`,
      caption: t`The factor \((x - 2)^2\) gives only one zero. A square is never negative, so the height does not change sign here. The track touches the ground and turns back.`,
      figure: trackGraph([
        [5, 0],
        [2, 0],
      ]),
    },
    {
      math: math`f(\changed{0}) = -(-2)^2(-5) = 20`,
      caption: t`The start is a different question. Now the input is 0, not the output. The track starts 20 meters up.`,
      figure: trackGraph([
        [5, 0],
        [2, 0],
        [0, 20],
      ]),
    },
    {
      caption: t`${factorRule} Find the \(r\) that puts the tunnel at 7.`,
      figure: trackGraph([[7, 0]], {
        description: say.followsSliders,
        curves: [{ equation: 'y=-(x-2)^2(x-r)', domain: [0, 9] }],
        sliders: [{ name: 'r', range: [3, 8], start: 5 }],
        goal: {
          prompt: t`Move the tunnel to \((7, 0)\).`,
          when: { r: 7 },
          found: t`The factor \((x - 7)\) puts an \(x\)-intercept at 7.`,
        },
      }),
    },
  ],
};

const countOnce = t`A repeated factor gives only one \(x\)-intercept.`;

export const review = {
  points: [factorRule, touchRule, countOnce],
  trap: t`${say.xInterceptAtZero} ${say.yInterceptAtZero} Do not mix them up.`,
};

const productAt = (zeros, x) => zeros.reduce((product, zero) => product * (x - zero), 1);
const isZeroOf = (rule, x) => near(outputOf(rule, x), 0);
const touching = (touch, cross) => math`${factorFor(touch)}^2${factorFor(cross)}`;

/** Scaled so that every hump between the zeros shows clearly. */
function zerosGraph(draw, sign, zeros) {
  const distinct = ascending([...new Set(zeros)]);
  const humps = distinct
    .slice(1)
    .map((zero, index) =>
      Math.max(...range(distinct[index], zero, 0.25).map((x) => Math.abs(productAt(zeros, x)))),
    );
  const divisor = Math.ceil(Math.max(...humps) / 5);
  draw.require(Math.min(...humps) > divisor);
  const scale = frac(sign, divisor);
  const touches = zeros.filter((zero, index) => zeros.indexOf(zero) < index);
  const crosses = distinct.filter((zero) => !touches.includes(zero));
  const figure = gridGraph(
    t`A curve that crosses the \(x\)-axis at ${list(crosses)} and touches it at ${list(touches)}.`,
    {
      curves: [row`y = ${scale}${factoredForm(1, zeros)}`],
    },
  );
  return { figure, scale, distinct };
}

export const templates = [
  mcq('intercept-from-factors', {
    difficulty: 1,
    build(draw) {
      const zeros = signedSizes(draw, 3, 2, 7);
      const [asked, ...others] = draw.shuffle(zeros);
      return {
        prompt: t`${defineF(factoredForm(1, zeros))} ${askAbout.xIntercept}`,
        answer: point(asked, 0),
        wrong: [
          ...others.map((zero) => [point(-zero, 0), mistake.signOfZero(zero)]),
          [point(productAt(zeros, 0), 0), t`That uses \(f(0)\). ${say.xInterceptAtZero}`],
        ],
        hints: [say.zeroEachFactor],
        steps: [
          [say.xInterceptAtZero, math`${factoredForm(1, zeros)} = 0`],
          t`${say.zeroEachFactor} The \(x\)-intercepts are ${list(zeros.map((zero) => point(zero, 0)))}.`,
        ],
        where: { x: zeros },
      };
    },
    check: (option, { equations: [f] }) => isZeroOf(f, valueOf(option)[0]),
  }),

  gridIn('count-zeros-on-a-graph', {
    difficulty: 1,
    build(draw) {
      const places = draw.sample([-4, -3, -2, -1, 1, 2, 3, 4], draw.pick([2, 3, 3, 3, 4, 4, 4, 4]));
      const { figure, distinct } = zerosGraph(draw, draw.pick([-1, 1]), [places[0], ...places]);
      return {
        prompt: t`${say.graphShown()} For how many values of \(x\) from \(-6\) to \(6\) does \(f(x) = 0\)?`,
        figure,
        answer: distinct.length,
        wrong: [
          [
            distinct.length + 1,
            t`Count each point on the \(x\)-axis once, and leave out the \(y\)-intercept.`,
          ],
          [
            distinct.length - 1,
            t`The output is also 0 where the curve only touches the \(x\)-axis.`,
          ],
        ],
        hints: [say.xInterceptAtZero],
        steps: [
          say.xInterceptAtZero,
          t`The \(x\)-intercepts are ${list(distinct.map((zero) => point(zero, 0)))}. That makes ${distinct.length}.`,
        ],
      };
    },
    check: (count, { figure }) => count === inputsOf(figure.curves[0], 0).length,
  }),

  multiSelect('every-zero', {
    difficulty: 2,
    build(draw) {
      const [r, s] = signedSizes(draw, 2, 1, 6);
      const quadratic = [1, -r - s, r * s];
      const takeOutX = t`Every term has the factor \(x\). Take it out first.`;
      return {
        prompt: t`${defineF(poly([...quadratic, 0]))} Select every zero of \(f\).`,
        answer: [0, r, s],
        wrong: [r, s].map((zero) => [-zero, mistake.signOfZero(zero)]),
        hints: [takeOutX],
        steps: [
          [takeOutX, math`f(x) = x(${poly(quadratic)})`],
          [t`Factor.`, math`= ${factoredForm(1, [0, r, s])}`],
          t`${say.zeroEachFactor} The zeros are ${list([0, r, s])}.`,
        ],
      };
    },
    check: (x, { equations: [f] }) => isZeroOf(f, valueOf(x)),
  }),

  mcq('touch-or-cross', {
    difficulty: 2,
    build(draw) {
      const [touch, cross] = signedSizes(draw, 2, 1, 4);
      const { figure, scale } = zerosGraph(draw, draw.pick([-1, 1]), [touch, touch, cross]);
      const equation = (...zeros) => math`y = ${scale}${touching(...zeros)}`;
      const squaresOther = t`That squares the wrong factor. The curve turns back at \(${touch}\).`;
      return {
        prompt: ask.equationOfGraph,
        figure,
        answer: equation(touch, cross),
        wrong: [
          [equation(cross, touch), squaresOther],
          [equation(-touch, -cross), mistake.signOfFactor(touch)],
          [equation(-cross, -touch), mistake.signOfFactor(cross)],
        ],
        hints: [touchRule],
        steps: [
          t`The curve touches the \(x\)-axis at \(${touch}\), which gives \(${factorFor(touch)}^2\).`,
          t`It crosses at \(${cross}\), which gives ${factorFor(cross)}.`,
          [t`Only one equation has both factors.`, equation(touch, cross)],
        ],
      };
    },
    check: (rule, { figure }) =>
      range(-3, 3).every((x) => near(outputOf(rule, x), outputOf(figure.curves[0], x))),
  }),

  mcq('factor-from-a-table', {
    difficulty: 2,
    build(draw) {
      const [zero, atZero, other] = signedSizes(draw, 3, 1, 8);
      const rows = [
        [zero, 0],
        [0, atZero],
        [other, draw.signed(9, 20)],
        [-zero, draw.signed(9, 20)],
      ];
      const factor = (root) => poly([1, -root]);
      const usesIntercept = t`That uses \(f(0)\). Look for the row whose output is 0.`;
      return {
        prompt: t`The table shows some values of the polynomial function \(f\). Which expression must be a factor of \(f(x)\)?`,
        figure: valueTable(rows.sort(([first], [second]) => first - second)),
        answer: factor(zero),
        wrong: [
          [factor(-zero), mistake.signOfFactor(zero)],
          [factor(atZero), usesIntercept],
          [factor(-atZero), usesIntercept],
        ],
        hints: [t`Look for the row whose output is 0.`],
        steps: [factorRule, t`The output is 0 at \(${zero}\), so ${factor(zero)} is a factor.`],
      };
    },
    check: (factor, { figure }) =>
      figure.rows.some(([x, y]) => y === 0 && near(valueOf(factor, { x }), 0)),
  }),

  numericChoice('constant-from-a-factor', {
    difficulty: 2,
    build(draw) {
      const [zero, k, multiple] = [draw.signed(2, 4), draw.signed(2, 8), draw.int(2, 6)];
      const weight = zero ** 2 + multiple;
      const b = -(zero ** 3 + weight * k) / zero;
      draw.require(Number.isInteger(b) && b !== 0 && Math.abs(b) < 40);
      const answer = multiple * k;
      return {
        prompt: t`${defineF(math`x^3 + kx^2 + ${b}x + ${multiple}k`)} ${say.constant('k')} If ${poly([1, -zero])} is a factor of \(f(x)\), what is the \(y\)-coordinate of the \(y\)-intercept of its graph?`,
        answer,
        wrong: [
          [-answer, mistake.signOfZero(zero)],
          [k, slip.otherValue('k', 'f(0)')],
          [zero, t`That is a zero. ${say.yInterceptAtZero}`],
        ],
        hints: [factorRule, t`${move.substitute(zero, 'x')} ${say.setOutput(0)}`],
        steps: [
          [
            t`The factor tells you that \(f(${zero}) = 0\).`,
            math`${zero ** 3} + ${zero ** 2}k + ${b * zero} + ${multiple}k = 0`,
          ],
          [t`${move.combine} ${move.undoAdding(-weight * k)}`, math`${weight}k = ${weight * k}`],
          [move.divide(weight), math`k = ${k}`],
          [say.yInterceptAtZero, math`f(0) = ${multiple}k = ${multiple}(${k}) = ${answer}`],
        ],
        where: { k },
      };
    },
    check(height, { formulas: [f, factor] }) {
      const [k] = solve(`f(0) = ${height}`, { f });
      return near(outputOf(f, solve(`${factor} = 0`)[0], { k }), 0);
    },
  }),

  gridIn('coefficient-from-a-touch', {
    difficulty: 3,
    build(draw) {
      const [touch, cross] = signedSizes(draw, 2, 2, 6);
      const square = touch ** 2;
      const [a, b, last] = [-2 * touch - cross, square + 2 * touch * cross, -square * cross];
      draw.require(a !== 0 && b !== 0);
      const nameZero = t`Call the other zero \(r\). Use \(f(0)\) to find it.`;
      return {
        prompt: t`${defineF(math`x^3 + ax^2 + bx + ${last}`)} ${say.twoConstants('a', 'b')} Its graph touches the \(x\)-axis at ${point(touch, 0)} and turns back. ${ask.valueOf('b')}`,
        answer: b,
        wrong: [
          [a, slip.otherValue('a', 'b')],
          [cross, t`That is the other zero. Use it to write the rule.`],
        ],
        hints: [touchRule, nameZero],
        steps: [
          [touchRule, math`${factorFor(touch)}^2`],
          [
            nameZero,
            math`f(x) = ${factorFor(touch)}^2(x - r)`,
            math`f(0) = ${square}(-r) = ${last}`,
            math`r = ${cross}`,
          ],
          [
            t`Multiply out the parentheses.`,
            math`(${poly([1, -2 * touch, square])})${factorFor(cross)}`,
            math`= ${poly([1, a, b, last])}`,
          ],
          [t`Read off the number in front of \(x\).`, math`b = ${b}`],
        ],
        where: { a, b, r: cross },
      };
    },
    check(b, { formulas: [f], points: [[x]] }) {
      const [a] = solve(`f(${x}) = 0`, { f, b });
      const [before, after] = [x - 0.001, x + 0.001].map((input) => outputOf(f, input, { a, b }));
      return before * after > 0;
    },
  }),

  numericChoice('three-crossings', {
    difficulty: 3,
    build(draw) {
      const [left, width, high, low] = [
        -draw.int(1, 3),
        draw.int(3, 4),
        draw.int(1, 5),
        -draw.int(2, 5),
      ];
      draw.require(left + width > 0);
      const turns = [
        [left, high],
        [left + width, low],
      ];
      const asLine = t`The solutions are where the curve meets the horizontal line at the height \(-k\).`;
      const between = t`A horizontal line meets this curve three times only between the heights of the two turning points.`;
      return {
        prompt: t`The graph of \(y = f(x)\) is shown, where \(f\) is a polynomial of degree 3. The equation \(f(x) + k = 0\) has three distinct real solutions, and \(k\) is an integer. ${ask.greatestValueOf('k')}`,
        figure: gridGraph(
          t`A curve that rises to ${point(...turns[0])}, falls to ${point(...turns[1])} and rises again.`,
          {
            curves: [
              row`y = ${frac(high - low, width ** 3)}(x - ${left})^2(2x - ${2 * left + 3 * width}) + ${high}`,
            ],
            points: turns.map((at) => ({ at, coordinates: true })),
          },
        ),
        answer: -low - 1,
        wrong: [
          [-low, t`That line touches a turning point, so there are only two distinct solutions.`],
          [high - 1, t`That puts the line at the height \(k\) instead of \(-k\).`],
          [high - low - 1, t`That counts the possible values of \(k\).`],
          [1 - high, t`That is the least possible value.`],
        ],
        hints: [asLine, between],
        steps: [
          asLine,
          [between, math`${low} < -k < ${high}`],
          [t`Multiplying by \(-1\) reverses the order.`, math`${-high} < k < ${-low}`],
          t`The greatest integer in that range is ${-low - 1}.`,
        ],
        where: { k: -low - 1 },
      };
    },
    check: (k, { figure }) =>
      k === range(-8, 8).findLast((tried) => inputsOf(figure.curves[0], -tried).length === 3),
  }),

  numericChoice('exactly-two-intercepts', {
    difficulty: 3,
    build(draw) {
      const [root, shared] = [draw.int(3, 12), draw.int(1, 9)];
      const partner = root ** 2 / shared;
      draw.require(Number.isInteger(partner) && partner <= 36 && shared !== root);
      const k = shared + partner;
      const twoWays = t`One zero is \(${-shared}\). The quadratic factor must add exactly one new zero.`;
      const repeats = t`It could have two zeros, if one of them is \(${-shared}\) again.`;
      const notGreatest = t`That gives two intercepts, but a greater value does too.`;
      return {
        prompt: t`In the \(xy\)-plane, the graph of \(y = (x + ${shared})(x^2 + kx + ${root ** 2})\) has exactly two distinct \(x\)-intercepts. ${say.constant('k')} ${ask.greatestValueOf('k')}`,
        answer: k,
        wrong: [
          [2 * root, notGreatest],
          [-2 * root, notGreatest],
          [-k, mistake.signOfZero(-shared)],
          [4 * root ** 2, t`That is \(k^2\) when the discriminant is 0.`],
        ],
        hints: [twoWays, repeats],
        steps: [
          twoWays,
          t`It could be a perfect square, \((x + ${root})^2\) or \((x - ${root})^2\). Then \(k\) is \(${2 * root}\) or \(${-2 * root}\).`,
          [
            t`${repeats} Since \(${shared} \cdot ${partner} = ${root ** 2}\), its other factor is then \((x + ${partner})\).`,
            factoredForm(1, [-shared, -partner]),
            math`= ${poly([1, k, root ** 2])}`,
          ],
          t`The greatest of the three values is ${k}.`,
        ],
      };
    },
    check: (k, { equations: [rule] }) =>
      k === range(-45, 45).findLast((tried) => inputsOf(rule, 0, { k: tried }).length === 2),
  }),
];
