import { angleOf, lengthOf } from '../../../src/figures/geometry/index.js';
import {
  ask,
  frac,
  gridIn,
  holds,
  isIncreasing,
  math,
  mcq,
  move,
  near,
  numericChoice,
  orderSteps,
  slip,
  t,
  valueOf,
} from '../../kit/index.js';
import { askLength, degrees, isLength, measuresOf } from '../shared/angleFacts.js';
import {
  drawTriple,
  findLeg,
  forgetsRoot,
  legLines,
  ratioRule,
  rightAngleAtB,
  rightTriangleFigure,
  triangleArea,
  triangleFitting,
  trig,
} from '../shared/rightTriangles.js';

export const needs = ['pythagorean-theorem', 'similar-triangles'];

export const story = {
  text: t`At a fair, your friend rides a hot-air balloon that is tied to the ground. The rope is 50
    meters long. The wind pulls it tight, at an angle of 37 degrees to the ground. Your friend sends
    a message: "How high am I?" You cannot measure that, but one side and one angle are enough to work it out.`,
  picture: {
    kind: 'scene',
    description: t`A balloon on a 50-meter rope that meets the ground at 37 degrees.`,
    backdrop: 'fair',
    props: [
      { prop: 'teen', at: 12, look: 6, pose: 'phone', size: 0.7 },
      { prop: 'hotAirBalloon', at: 74, up: 36, size: 0.85 },
    ],
    arrows: [
      { from: [26, 0], to: [74, 36], style: 'string', label: t`${50} m`, angle: degrees(37) },
      { from: [80, 0], to: [80, 36], style: 'measure', label: math`h` },
    ],
  },
};

const rope = (labels, focus) =>
  rightTriangleFigure([40, 30], { A: 37, AC: 50, BC: math`h`, ...labels }, focus);
const allSides = { BC: 30, AB: 40 };

export const worked = {
  where: { h: math`50\sin 37^\circ` },
  steps: [
    {
      caption: t`Name the sides from the angle you know. The opposite leg is across from it. The adjacent leg touches it.`,
      figure: {
        ...rope({}, ['A']),
        segments: [
          { of: 'AC', label: t`hypotenuse` },
          { of: 'BC', label: t`opposite` },
          { of: 'AB', label: t`adjacent` },
        ],
      },
    },
    {
      math: math`\sin 37^\circ = \frac{h}{50}`,
      caption: t`You know the hypotenuse and want the opposite leg. Opposite divided by hypotenuse is called the sine of the angle, written \(\sin\).`,
      figure: rope({}, ['BC', 'AC']),
    },
    {
      math: math`h = \changed{50}\sin 37^\circ \approx 30`,
      caption: t`${move.multiply(50)} A calculator set to degrees says this sine is about 0.6. Your friend is about 30 meters up.`,
      figure: rope({ BC: 30 }, ['BC']),
    },
    {
      math: math`\cos 37^\circ \approx 0.8 = \frac{40}{50}`,
      caption: t`By the Pythagorean theorem, the adjacent leg is about 40. Adjacent divided by hypotenuse is called the cosine, written \(\cos\).`,
      figure: rope(allSides, ['AB', 'AC']),
    },
    {
      math: math`\tan 37^\circ \approx 0.75 = \frac{30}{40}`,
      caption: t`Opposite divided by adjacent is called the tangent, written \(\tan\). It is the slope of the rope.`,
      figure: rope(allSides, ['BC', 'AB']),
    },
  ],
};

const chooseRatio = t`Choose the ratio that uses the side you know and the side you want.`;

export const review = {
  points: [
    t`${ratioRule.sin} ${ratioRule.cos} ${ratioRule.tan}`,
    chooseRatio,
    t`The hypotenuse also touches the angle, but it is never called adjacent.`,
  ],
  trap: t`Name the sides from the angle in the question. From the other angle, opposite and adjacent change places.`,
};

const SIDES_FROM = {
  A: { sin: ['BC', 'AC'], cos: ['AB', 'AC'], tan: ['BC', 'AB'] },
  C: { sin: ['AB', 'AC'], cos: ['BC', 'AC'], tan: ['AB', 'BC'] },
};

const ratioIn = (sides, name, angle) => frac(...SIDES_FROM[angle][name].map((side) => sides[side]));

function ratioLine(sides, name, angle) {
  const [top, bottom] = SIDES_FROM[angle][name];
  return math`${trig(name, angle)} = \frac{${top}}{${bottom}} = ${ratioIn(sides, name, angle)}`;
}

const nameSides = (angle) =>
  t`Stand at angle \(${angle}\). Which leg is opposite, and which is adjacent?`;

function sidesFrom(angle) {
  const [opposite, adjacent] = SIDES_FROM[angle].tan;
  return t`From angle \(${angle}\), \(${opposite}\) is opposite, \(${adjacent}\) is adjacent and \(AC\) is the hypotenuse.`;
}

const upsideDown = t`That ratio is upside down.`;
const measured = (figure) => measuresOf(figure.points, 'ABC');
const measuredLegs = (legs) => measured(rightTriangleFigure(legs, {}));

export const templates = [
  mcq('choose-the-ratio', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [length, angle] = [draw.int(120, 480, 20), draw.int(24, 38)];
      const ratio = (name) => trig(name, degrees(angle));
      const [AB, h] = ['cos', 'sin'].map((name) => length * valueOf(ratio(name)));
      return {
        prompt: t`A cable car travels ${length} meters along a straight cable that rises at ${degrees(angle)}, as shown. Which expression gives the height \(h\), in meters, that the car gains?`,
        figure: rightTriangleFigure([AB, h], { A: angle, AC: length, BC: math`h` }),
        answer: math`${length}${ratio('sin')}`,
        wrong: [
          [math`${length}${ratio('cos')}`, t`${isLength('AB')} ${ratioRule.cos}`],
          [math`${length}${ratio('tan')}`, t`That uses the hypotenuse as the adjacent leg.`],
          [math`\dfrac{${length}}{${ratio('sin')}}`, slip.dividesInstead(ratio('sin'))],
        ],
        hints: [chooseRatio],
        steps: [
          sidesFrom('A'),
          [ratioRule.sin, math`${ratio('sin')} = \frac{h}{${length}}`],
          [move.multiply(length), math`h = ${length}${ratio('sin')}`],
        ],
        where: { h },
      };
    },
    check: (option, { figure }) => near(valueOf(option), lengthOf(figure, 'BC')),
  }),

  numericChoice('read-a-ratio', {
    difficulty: 1,
    build(draw) {
      const [AB, BC, AC] = drawTriple(draw);
      const sides = { AB, BC, AC };
      const [name, ...others] = draw.shuffle(['sin', 'cos', 'tan']);
      const angle = draw.pick(['A', 'C']);
      const answer = ratioIn(sides, name, angle);
      return {
        prompt: t`${rightAngleAtB} ${ask.valueOf(trig(name, angle))}`,
        figure: rightTriangleFigure([AB, BC], sides),
        answer,
        wrong: [
          ...others.map((other) => [
            ratioIn(sides, other, angle),
            t`${slip.otherValue(trig(other, angle), trig(name, angle))} ${ratioRule[name]}`,
          ]),
          [answer.inverse(), t`${upsideDown} ${ratioRule[name]}`],
        ],
        hints: [nameSides(angle)],
        steps: [sidesFrom(angle), [ratioRule[name], ratioLine(sides, name, angle)]],
        where: measuredLegs([AB, BC]),
      };
    },
    check: (ratio, { formulas: [asked], figure }) => near(ratio, valueOf(asked, measured(figure))),
  }),

  orderSteps('order-the-ratios', {
    difficulty: 2,
    build(draw) {
      const [AB, BC, AC] = drawTriple(draw);
      const sides = { AB, BC, AC };
      const [small, large] = BC < AB ? ['A', 'C'] : ['C', 'A'];
      const ratios = [
        ['sin', small],
        ['cos', small],
        ['tan', large],
      ];
      return {
        prompt: ask.orderByValue,
        figure: rightTriangleFigure([AB, BC], sides),
        answer: ratios.map((ratio) => trig(...ratio)),
        hints: [t`Write each one as a fraction. Watch which angle it uses.`],
        steps: [
          ...ratios.map(([name, angle]) => [ratioRule[name], ratioLine(sides, name, angle)]),
          t`The first two have the same bottom, so compare their tops. Only the last is greater than 1.`,
        ],
        where: measuredLegs([AB, BC]),
      };
    },
    check: (ratios, { figure }) =>
      isIncreasing(ratios.map((ratio) => valueOf(ratio, measured(figure)))),
  }),

  gridIn('unknown-on-the-bottom', {
    difficulty: 2,
    build(draw) {
      const [top, bottom] = draw.pick([
        [2, 3],
        [2, 5],
        [3, 4],
        [3, 7],
        [4, 9],
        [5, 8],
      ]);
      const scale = draw.int(2, 9);
      const name = draw.pick(['sin', 'cos']);
      const [leg] = SIDES_FROM.A[name];
      const [known, AC] = [top * scale, bottom * scale];
      return {
        prompt: t`${rightAngleAtB} In this triangle, \(${trig(name, 'A')} = ${frac(top, bottom)}\) and \(${leg} = ${known}\). ${askLength('AC')}`,
        answer: AC,
        wrong: [
          [frac(known * top, bottom), slip.multipliesInstead(frac(top, bottom))],
          [bottom, t`The fraction compares the sides. It does not give their real lengths.`],
        ],
        hints: [t`${ratioRule[name]} Write that with the sides of this triangle.`],
        steps: [
          sidesFrom('A'),
          [ratioRule[name], math`\frac{${known}}{AC} = ${frac(top, bottom)}`],
          [
            t`The top, ${known}, is ${scale} times ${top}. Scale the bottom in the same way.`,
            math`AC = ${scale} \times ${bottom} = ${AC}`,
          ],
        ],
        where: { AC },
      };
    },
    check(length, { equations: [ratio, side] }) {
      const { AB, BC, CA: AC } = triangleFitting(ratio);
      return holds(side, { AB: (AB * length) / AC, BC: (BC * length) / AC });
    },
  }),

  numericChoice('one-ratio-from-another', {
    difficulty: 2,
    build(draw) {
      const [AB, BC, AC] = drawTriple(draw);
      return {
        prompt: t`${rightAngleAtB} ${ask.ifThenValueOf(math`\cos A = ${frac(AB, AC)}`, trig('tan', 'A'))}`,
        answer: frac(BC, AB),
        wrong: [
          [frac(BC, AC), slip.otherValue(trig('sin', 'A'), trig('tan', 'A'))],
          [frac(AB, BC), t`${upsideDown} ${ratioRule.tan}`],
          [
            frac(AC - AB, AB),
            t`That finds the missing leg by subtracting the sides instead of their squares.`,
          ],
        ],
        hints: [
          t`Sketch a triangle with two sides that give this cosine. Then find its third side.`,
        ],
        steps: [
          t`${ratioRule.cos} So sketch a triangle with \(AB = ${AB}\) and \(AC = ${AC}\).`,
          [findLeg, ...legLines(AC, AB)],
          [ratioRule.tan, ratioLine({ AB, BC }, 'tan', 'A')],
        ],
        where: measuredLegs([AB, BC]),
      };
    },
    check: (ratio, { formulas: [given, asked] }) =>
      near(ratio, valueOf(asked, triangleFitting(given))),
  }),

  numericChoice('perimeter-from-sine-and-area', {
    difficulty: 3,
    build(draw) {
      const [a, b, c] = drawTriple(draw);
      const k = draw.int(2, 6);
      const [unitArea, around] = [(a * b) / 2, a + b + c];
      draw.require(c < 20);
      const nameByScale = t`${ratioRule.sin} So call those sides \(${a}k\) and \(${c}k\).`;
      return {
        prompt: t`${rightAngleAtB} Its area is ${unitArea * k * k}, and \(\sin A = ${frac(a, c)}\). What is the perimeter of the triangle?`,
        answer: around * k,
        wrong: [
          [around, t`That triangle has the right shape, but its area is only ${unitArea}.`],
          [(a + b) * k, t`That leaves out the hypotenuse.`],
          [c * k, isLength('AC')],
          [around * k * k, t`${forgetsRoot} The area grows by the square of the scale factor.`],
        ],
        hints: [
          nameByScale,
          t`Write the other leg with \(k\) too. Then use the area to find \(k\).`,
        ],
        steps: [
          nameByScale,
          [findLeg, math`\sqrt{${c * c}k^2 - ${a * a}k^2} = ${b}k`],
          [
            triangleArea,
            math`\frac{1}{2}(${b}k)(${a}k) = ${unitArea * k * k}`,
            math`${unitArea}k^2 = ${unitArea * k * k}`,
          ],
          [t`${move.divide(unitArea)} ${move.squareRoot}`, math`k^2 = ${k * k}`, math`k = ${k}`],
          [t`Add the three sides.`, math`${a * k} + ${b * k} + ${c * k} = ${around * k}`],
        ],
        where: { k },
      };
    },
    check(perimeter, { numbers: [area], equations: [ratio] }) {
      const { AB, BC, CA: AC } = triangleFitting(ratio);
      return near(((AB * BC) / 2) * (perimeter / (AB + BC + AC)) ** 2, area);
    },
  }),

  numericChoice('two-angles-one-height', {
    difficulty: 3,
    build(draw) {
      const [rise, nearRun, farRun] = draw.pick([
        [3, 2, 4],
        [3, 2, 7],
        [4, 3, 5],
        [5, 3, 7],
        [5, 4, 7],
        [5, 2, 8],
        [7, 4, 9],
      ]);
      const k = draw.int(2, 7);
      const [gap, height] = [(farRun - nearRun) * k, rise * k];
      const triangle = rightTriangleFigure([farRun * k, height], {});
      const points = { ...triangle.points, D: [gap, 0] };
      const shareLeg = t`Both right triangles have the opposite leg \(BC\). Call it \(${rise}k\).`;
      const notALeg = t`That uses \(AD\) as the adjacent leg. A leg must reach the right angle.`;
      return {
        prompt: t`In the figure, \(D\) lies on \(\overline{AB}\), \(AD = ${gap}\), \(\tan A = ${frac(rise, farRun)}\) and \(\tan(\angle BDC) = ${frac(rise, nearRun)}\). ${askLength('BC')}`,
        figure: { ...triangle, points, names: 'ABCD', segments: ['DC'] },
        answer: height,
        wrong: [
          [frac(gap * rise, farRun), notALeg],
          [frac(gap * rise, nearRun), notALeg],
          [nearRun * k, isLength('DB')],
          [farRun * k, isLength('AB')],
        ],
        hints: [shareLeg, t`Write \(AB\) and \(DB\) with \(k\). Their difference is \(AD\).`],
        steps: [
          shareLeg,
          [ratioRule.tan, math`AB = ${farRun}k`, math`DB = ${nearRun}k`],
          [t`Their difference is \(AD\).`, math`${farRun}k - ${nearRun}k = ${gap}`, math`k = ${k}`],
          [move.substitute(k, 'k'), math`BC = ${rise}(${k}) = ${height}`],
        ],
        where: { k, AB: farRun * k, DB: nearRun * k, BC: height },
      };
    },
    check(height, { equations, figure }) {
      const tried = { points: { ...figure.points, C: [figure.points.B[0], height] } };
      return holds(equations, {
        AD: lengthOf(tried, 'AD'),
        A: angleOf(tried, 'CAB'),
        BDC: angleOf(tried, 'BDC'),
      });
    },
  }),
];
