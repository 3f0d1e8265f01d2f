import {
  ask,
  gridIn,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  point,
  read,
  slip,
  solve,
  state,
  t,
  terms,
  timesPi,
  valueOf,
} from '../../kit/index.js';
import {
  centerAndRadius,
  centerMakesZero,
  centerOf,
  circleArea,
  circleEquation,
  circleGraph,
  drawCenter,
  flipsCenter,
  graphIsCircle,
  isRadius,
  readTheGraph,
  rightSideIsSquare,
  standardForm,
  tracesCircle,
} from '../shared/circles.js';
import { forgetsRoot, pythagoras } from '../shared/rightTriangles.js';
import { radiusNotSquared } from '../shared/solids.js';

export const needs = ['circle-equations', 'completing-the-square'];

const SAFE_ZONE = math`2x^2 + 2y^2 - 12x + 8y = 6`;

export const story = {
  text: t`You are designing a level for a video game. Players are safe inside a circle, and you want to
    put a trophy at its center. But the game's file stores the circle with its parentheses multiplied
    out: ${SAFE_ZONE}. This is called general form, and it hides the numbers you need. Where does the
    trophy go? How far does the safe zone reach?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with a game controller and a trophy studies the equation ${SAFE_ZONE}.`,
    backdrop: 'desk',
    props: [
      { prop: 'teen', at: 15, look: 3, pose: 'think', size: 0.9 },
      { prop: 'laptop', at: 50, text: [t`Center?`, t`Radius?`] },
      { prop: 'controller', at: 76, size: 0.7 },
      { prop: 'trophy', at: 91, size: 0.9 },
    ],
    notes: [{ text: SAFE_ZONE, at: 56, up: 48 }],
  },
};

const group = t`Put the \(x\) terms together and the \(y\) terms together.`;
const writeSquares = t`Write each group as a square.`;
const halveAndSquare = (half) =>
  t`Half of \(${2 * half}\) is \(${half}\), and \(${half}^2 = ${half ** 2}\).`;
const divideFirst = t`If \(x^2\) and \(y^2\) have a number in front, divide both sides by it first.`;
const completeBoth = t`Complete the square twice: once for \(x\) and once for \(y\).`;

export const worked = {
  given: SAFE_ZONE,
  steps: [
    { math: SAFE_ZONE, caption: t`You want to bring the parentheses back. ${standardForm}` },
    {
      math: math`x^2 + y^2 - \changed{6}x + \changed{4}y = \changed{3}`,
      caption: t`You need a plain \(x^2\) before you can complete the square. ${move.divide(2)}`,
    },
    { math: math`x^2 \changed{- 6x} + y^2 + 4y = 3`, caption: group },
    {
      math: math`\changed{(x - 3)^2} + y^2 + 4y = 3 \changed{+ 9}`,
      caption: t`${halveAndSquare(-3)} ${move.add(9)} Then \(x^2 - 6x + 9\) is a square.`,
    },
    {
      math: math`(x - 3)^2 + \changed{(y + 2)^2} = 12 \changed{+ 4}`,
      caption: t`${halveAndSquare(2)} ${move.add(4)} Then \(y^2 + 4y + 4\) is a square.`,
    },
    {
      math: math`(x - 3)^2 + (y + 2)^2 = \changed{4^2}`,
      caption: t`The right side is 16, or \(4^2\). The trophy goes at \((3, -2)\), and the safe zone reaches 4 units from it.`,
      figure: {
        ...circleGraph([3, -2], 4),
        x: [-4, 10],
        y: [-7, 3],
        points: [{ at: [3, -2], coordinates: true }],
        segments: [{ from: [3, -2], to: [7, -2], label: math`4` }],
      },
      calculator: { tab: 'graph', rows: ['2x^2+2y^2-12x+8y=6'] },
    },
  ],
};

export const review = {
  points: [divideFirst, completeBoth, t`${centerMakesZero} ${rightSideIsSquare}`],
  trap: t`You add two numbers to the left side. Add both to the right side too, or the radius comes out wrong.`,
};

const leftSide = ([h, k], scale = 1) =>
  terms([scale, 'x^2'], [scale, 'y^2'], [-2 * h * scale, 'x'], [-2 * k * scale, 'y']);

/** `added` is what completing both squares adds, and `right` is the right side before that. */
function drawCircle(draw, { farthest = 6, radii = [3, 10] } = {}) {
  const [center, radius] = [drawCenter(draw, farthest), draw.int(...radii)];
  const added = center[0] ** 2 + center[1] ** 2;
  const right = radius ** 2 - added;
  draw.require(right !== 0);
  return { center, radius, added, right, equation: math`${leftSide(center)} = ${right}` };
}

const completingSteps = ([h, k], right, total) => [
  [
    t`${halveAndSquare(-h)} ${halveAndSquare(-k)} Add both squares to both sides.`,
    math`(${terms('x^2', [-2 * h, 'x'], h * h)}) + (${terms('y^2', [-2 * k, 'y'], k * k)})`,
    math`= ${right} + ${h * h} + ${k * k}`,
  ],
  [writeSquares, circleEquation([h, k], total)],
];

const leftOnly = t`That completes the squares without adding to the right side.`;
const skipsDividing = (scale) => t`That does not divide every term by \(${scale}\) first.`;
const hasRadius = (equation, radius, constants) =>
  tracesCircle(equation, centerOf(equation, constants), radius, constants);

export const templates = [
  gridIn('find-the-radius', {
    difficulty: 1,
    build(draw) {
      const [half, radius] = [draw.signed(1, 5), draw.int(6, 10)];
      const right = radius ** 2 - half ** 2;
      return {
        prompt: [
          math`${leftSide([-half, 0])} = ${right}`,
          t`${graphIsCircle} What is the radius of the circle?`,
        ],
        answer: radius,
        wrong: [
          [radius ** 2, forgetsRoot],
          [right, t`That reads the right side too soon. Complete the square first.`],
        ],
        hints: [t`The \(y\) part is already a square. Complete the square for \(x\).`],
        steps: [
          [
            t`${halveAndSquare(half)} ${move.add(half ** 2)}`,
            math`(x^2 + ${2 * half}x + ${half ** 2}) + y^2 = ${radius ** 2}`,
          ],
          [writeSquares, math`(x + ${half})^2 + y^2 = ${radius ** 2}`],
          [rightSideIsSquare, math`\sqrt{${radius ** 2}} = ${radius}`],
        ],
      };
    },
    check: (radius, { equations: [equation] }) => hasRadius(equation, radius),
  }),

  mcq('find-the-center', {
    difficulty: 2,
    build(draw) {
      const { center, radius, right, equation } = drawCircle(draw);
      const [h, k] = center;
      const notHalved = t`That does not halve the numbers in front of \(x\) and \(y\).`;
      return {
        prompt: [equation, t`${graphIsCircle} What is the center of the circle?`],
        answer: point(h, k),
        wrong: [
          [point(-h, -k), flipsCenter],
          [point(2 * h, 2 * k), notHalved],
          [point(-2 * h, -2 * k), t`${notHalved} The signs are also reversed.`],
        ],
        hints: [completeBoth],
        steps: [...completingSteps(center, right, radius ** 2), [centerMakesZero, point(h, k)]],
      };
    },
    check: (option, { equations: [equation] }) => near(valueOf(option), centerOf(equation)),
  }),

  orderSteps('plan-the-moves', {
    difficulty: 2,
    build(draw) {
      const { center, radius, added, right, equation } = drawCircle(draw, {
        farthest: 4,
        radii: [6, 8],
      });
      const scale = draw.int(2, 3);
      const constant = scale * right;
      const takeRoot = t`Take the square root of the right side.`;
      const doubleIt = t`Double the result.`;
      return {
        prompt: [
          math`${leftSide(center, scale)} = ${constant}`,
          t`Put the steps for finding this circle's diameter in order.`,
        ],
        answer: [
          move.divide(scale).means((side) => side / scale),
          t`Add ${center[0] ** 2} and ${center[1] ** 2} to both sides.`.means(
            (side) => side + added,
          ),
          takeRoot.means(Math.sqrt),
          doubleIt.means((length) => 2 * length),
        ],
        hints: [t`You need a plain \(x^2\) before you can complete the square.`],
        steps: [
          [move.divide(scale), equation],
          ...completingSteps(center, right, radius ** 2),
          [takeRoot, math`\sqrt{${radius ** 2}} = ${radius}`],
          [t`${isRadius} ${doubleIt}`, math`2 \times ${radius} = ${2 * radius}`],
        ],
      };
    },
    check(moves, { equations: [equation] }) {
      const rightSide = valueOf(equation.split('=')[1]);
      const diameter = moves.reduce((side, apply) => apply(side), rightSide);
      return hasRadius(equation, diameter / 2);
    },
  }),

  numericChoice('area-after-dividing', {
    difficulty: 2,
    story: true,
    build(draw) {
      const { center, radius, added, right, equation } = drawCircle(draw, {
        farthest: 4,
        radii: [6, 9],
      });
      const scale = draw.int(2, 4);
      return {
        prompt: [
          math`${leftSide(center, scale)} = ${scale * right}`,
          t`On a plan of a park, the given equation represents the edge of a circular ice rink, where \(x\) and \(y\) are in meters. What is the area of the rink, in square meters?`,
        ],
        answer: timesPi(radius ** 2),
        wrong: [
          [timesPi(right), leftOnly],
          [timesPi(scale * right + scale ** 2 * added), skipsDividing(scale)],
          [timesPi(radius), radiusNotSquared],
          [timesPi(2 * radius), t`That is the circumference, not the area.`],
        ],
        hints: [divideFirst],
        steps: [
          [move.divide(scale), equation],
          ...completingSteps(center, right, radius ** 2),
          [
            t`${rightSideIsSquare} ${circleArea}`,
            math`\pi \times ${radius ** 2} = ${timesPi(radius ** 2)}`,
          ],
        ],
      };
    },
    check: (area, { equations: [equation] }) => hasRadius(equation, Math.sqrt(area / Math.PI)),
  }),

  mcq('from-graph-to-general-form', {
    difficulty: 2,
    build(draw) {
      const { center, radius, added, right, equation } = drawCircle(draw, {
        farthest: 3,
        radii: [2, 4],
      });
      const flipped = center.map((coordinate) => -coordinate);
      const dropsNumbers = t`That loses the plain numbers that come from multiplying out the squares.`;
      return {
        prompt: ask.equationOfGraph,
        figure: circleGraph(center, radius),
        answer: equation,
        wrong: [
          [math`${leftSide(flipped)} = ${right}`, flipsCenter],
          [math`${leftSide(center)} = ${radius ** 2}`, dropsNumbers],
          [
            math`${leftSide(flipped)} = ${radius ** 2}`,
            t`${dropsNumbers} The signs are also reversed.`,
          ],
        ],
        hints: [readTheGraph],
        steps: [
          [centerAndRadius(center, radius), circleEquation(center, radius ** 2)],
          [
            t`Multiply out the parentheses. ${move.combine}`,
            math`${leftSide(center)} + ${added} = ${radius ** 2}`,
          ],
          [move.subtract(added), equation],
        ],
      };
    },
    check(option, { figure }) {
      const [center] = figure.points;
      const [[leftEnd]] = read(figure.description).points;
      return tracesCircle(option, center, center[0] - leftEnd);
    },
  }),

  numericChoice('coefficient-from-the-radius', {
    difficulty: 3,
    build(draw) {
      const [scale, times, half] = [draw.int(2, 4), draw.int(2, 3), draw.int(2, 4)];
      const radius = draw.int(5, 14);
      const count = 1 + times ** 2;
      const right = radius ** 2 - count * half ** 2;
      const k = 2 * scale * half;
      const nameHalf = t`Let \(p\) be half of the number in front of \(x\), so \(p = \frac{k}{${2 * scale}}\).`;
      return {
        prompt: [
          math`${scale}x^2 + ${scale}y^2 + kx - ${times}ky = ${scale * right}`,
          t`In the given equation, \(k\) is a positive constant. ${t`Its graph in the \(xy\)-plane is a circle with radius ${radius}.`} ${ask.valueOf('k')}`,
        ],
        answer: k,
        wrong: [
          [2 * half, slip.otherValue(math`\frac{k}{${scale}}`, 'k')],
          [
            scale * half,
            t`That squares the numbers in front of \(x\) and \(y\) without halving them.`,
          ],
          [half, slip.otherValue(math`\frac{k}{${2 * scale}}`, 'k')],
          [k * half, forgetsRoot],
        ],
        hints: [divideFirst, t`${completeBoth} The right side must then equal \(${radius}^2\).`],
        steps: [
          [t`${move.divide(scale)} ${nameHalf}`, math`x^2 + 2px + y^2 - ${2 * times}py = ${right}`],
          [
            completeBoth,
            math`(x + p)^2 + (y - ${times}p)^2`,
            math`= ${right} + p^2 + ${times ** 2}p^2`,
          ],
          [rightSideIsSquare, math`${right} + ${count}p^2 = ${radius ** 2}`],
          [t`${move.undoAdding(right)} ${move.divide(count)}`, math`p^2 = ${half ** 2}`],
          [state.positive('p'), math`p = ${half}`, math`k = ${2 * scale}p = ${k}`],
        ],
        where: { k, p: half, x: radius - half, y: times * half },
      };
    },
    check: (k, { equations: [equation], numbers: [radius] }) =>
      k > 0 && hasRadius(equation, radius, { k }),
  }),

  numericChoice('constant-from-a-chord', {
    difficulty: 3,
    build(draw) {
      const [h, k] = drawCenter(draw, 5);
      const [gap, half] = draw.distinct(2, 2, 8);
      const [added, square] = [h * h + k * k, gap ** 2 + half ** 2];
      const c = square - added;
      draw.require(k + gap !== 0);
      const buildTriangle = t`Join the center to \(A\) and to the midpoint of \(\overline{AB}\). This makes a right triangle whose hypotenuse is the radius.`;
      return {
        prompt: [
          math`${leftSide([h, k])} = c`,
          t`${graphIsCircle} The line \(y = ${k + gap}\) crosses it at points \(A\) and \(B\), which are ${2 * half} units apart. What is the value of the constant \(c\)?`,
        ],
        answer: c,
        wrong: [
          [square, leftOnly],
          [half ** 2 - added, t`That treats the two points as the ends of a diameter.`],
          [c + 3 * half ** 2, t`That uses all of \(\overline{AB}\) as a leg, instead of half.`],
          [square + added, slip.addsInstead(added)],
        ],
        hints: [completeBoth, buildTriangle],
        steps: [
          ...completingSteps([h, k], 'c', math`c + ${added}`),
          t`${buildTriangle} Its legs are \(${k + gap} - ${k} = ${gap}\) and \(${2 * half} \div 2 = ${half}\).`,
          [pythagoras, math`r^2 = ${gap}^2 + ${half}^2 = ${square}`],
          [rightSideIsSquare, math`c + ${added} = ${square}`, math`c = ${c}`],
        ],
        where: { c, r: Math.sqrt(square), x: h + half, y: k + gap },
      };
    },
    check(c, { equations: [circle, line], numbers: [apart] }) {
      const [left, right] = solve(circle, { c, y: line });
      return near(right - left, apart);
    },
  }),
];
