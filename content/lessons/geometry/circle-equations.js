import {
  ask,
  countSolutions,
  gridIn,
  holds,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  point,
  poly,
  read,
  sqrt,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  centerAndRadius,
  centerMakesZero,
  circleEquation,
  circleGraph,
  drawCenter,
  flipsCenter,
  graphIsCircle,
  readTheGraph,
  rightSideIsSquare,
  standardForm,
  tracesCircle,
} from '../shared/circles.js';
import { gatherSteps } from '../shared/linearEquationSteps.js';
import { forgetsRoot, hypotenuseLines, skipsSquares } from '../shared/rightTriangles.js';
import { diameterAsRadius, radiusNotSquared } from '../shared/solids.js';

export const needs = ['pythagorean-theorem', 'coordinate-plane'];

export const story = {
  text: t`A food truck delivers for free to any place within 5 kilometers, measured in a straight line.
    On the map in its app, each unit is 1 kilometer. The truck is parked at \((2, 1)\), and your home
    is at \((6, 4)\). Do you get free delivery? And what equation does the app use to draw the edge of
    the free zone?`,
  picture: {
    kind: 'scene',
    description: t`A map shows a food truck at \((2, 1)\) and a home at \((6, 4)\).`,
    backdrop: 'map',
    props: [
      { prop: 'foodTruck', at: 28, up: 14, size: 0.55, label: point(2, 1) },
      { prop: 'house', at: 74, up: 46, size: 0.5, label: point(6, 4) },
      {
        prop: 'teen',
        at: 90,
        up: 6,
        look: 8,
        pose: 'phone',
        size: 0.6,
        flip: true,
        says: t`Free within 5 km!`,
      },
    ],
    arrows: [{ from: 'foodTruck', to: 'house', style: 'dotted', label: math`?` }],
  },
};

const TRUCK = [2, 1];
const HOME = [6, 4];

const deliveryMap = (description, parts) => ({
  kind: 'graph',
  description,
  x: [-9, 10],
  y: [-7, 9],
  points: [TRUCK, { at: HOME, coordinates: true }],
  ...parts,
});
const route = (label) =>
  deliveryMap(story.picture.description, {
    x: [0, 8],
    y: [-1, 6],
    points: [TRUCK, HOME].map((at) => ({ at, coordinates: true })),
    segments: [{ from: TRUCK, to: HOME, label }],
    slopeTriangles: [{ from: TRUCK, to: HOME }],
  });

export const worked = {
  where: { d: 5, x: 6, y: 4 },
  steps: [
    {
      math: [math`6 - 2 = \changed{4}`, math`4 - 1 = \changed{3}`],
      caption: t`Subtract the coordinates. Your home is 4 across and 3 up from the truck. These are the legs of a right triangle.`,
      figure: route(math`d`),
    },
    {
      math: math`d = \sqrt{4^2 + 3^2} = \changed{5}`,
      caption: t`The distance is the hypotenuse. You are exactly 5 kilometers away, so delivery is free.`,
      figure: route(math`5`),
    },
    {
      math: math`(\changed{x} - 2)^2 + (\changed{y} - 1)^2 = 5^2`,
      caption: t`Every point \((x, y)\) on the edge is 5 from the truck. Its legs are \(x - 2\) and \(y - 1\). The Pythagorean theorem becomes the circle's equation.`,
      figure: deliveryMap(centerAndRadius(TRUCK, 5), {
        curves: ['(x-2)^2+(y-1)^2=25'],
        segments: [{ from: TRUCK, to: HOME, label: math`5` }],
      }),
    },
    {
      caption: t`The truck drives to a new center, \((h, k)\). Move it to \((-3, 2)\), and watch the signs in the equation.`,
      figure: deliveryMap(t`A circle whose center you move.`, {
        curves: ['(x-h)^2+(y-k)^2=25'],
        points: [{ at: ['h', 'k'], coordinates: true }],
        sliders: [
          { name: 'h', range: [-4, 4], start: 2 },
          { name: 'k', range: [-2, 4], start: 1 },
        ],
        goal: {
          prompt: t`Move the center to \((-3, 2)\).`,
          when: { h: -3, k: 2 },
          found: t`Subtracting \(-3\) gives \(x + 3\). ${centerMakesZero}`,
        },
      }),
    },
    {
      caption: t`On busy nights, the zone shrinks. ${rightSideIsSquare} Find the radius that makes the right side 4.`,
      figure: deliveryMap(t`A circle whose radius you set.`, {
        curves: ['(x-2)^2+(y-1)^2=r^2'],
        sliders: [{ name: 'r', range: [1, 7], start: 5 }],
        readouts: [{ label: math`r^2`, value: 'r^2' }],
        goal: {
          prompt: t`Make the right side 4. What is the radius?`,
          when: { r: 2 },
          found: t`The radius is 2, not 4.`,
        },
      }),
    },
  ],
};

const distanceRule = t`For the distance between two points, use the changes in \(x\) and \(y\) as the legs of a right triangle.`;
const shiftRule = t`Shifting a circle moves its center and keeps its radius.`;

export const review = {
  points: [distanceRule, standardForm, shiftRule],
  trap: t`Take care with ${circleEquation([-3, 2], 16)}. ${centerAndRadius([-3, 2], 4)}`.where({
    x: 1,
    y: 2,
  }),
};

const readEquation = (center, radius) =>
  t`${centerMakesZero} ${rightSideIsSquare} ${centerAndRadius(center, radius)}`;
const findCenterFirst = t`Find the center and the radius first.`;

export const templates = [
  mcq('write-the-equation', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [[h, k], radius] = [drawCenter(draw, 9), draw.int(3, 9)];
      return {
        prompt: t`On a map in the \(xy\)-plane, a radio tower is at ${point(h, k)}. Its signal reaches ${radius} units in every direction. Which equation represents the edge of the region that the signal reaches?`,
        answer: circleEquation([h, k], radius ** 2),
        wrong: [
          [circleEquation([-h, -k], radius ** 2), flipsCenter],
          [circleEquation([h, k], radius), radiusNotSquared],
          [circleEquation([-h, -k], radius), t`${radiusNotSquared} The signs are also reversed.`],
        ],
        hints: [t`The edge is a circle. ${findCenterFirst}`],
        steps: [
          centerAndRadius([h, k], radius),
          [
            standardForm,
            math`(x - ${h})^2 + (y - ${k})^2 = ${radius}^2`,
            circleEquation([h, k], radius ** 2),
          ],
        ],
        where: { x: h + radius, y: k },
      };
    },
    check: (option, { points: [center], numbers: [radius] }) =>
      tracesCircle(option, center, radius),
  }),

  mcq('read-the-equation', {
    difficulty: 1,
    build(draw) {
      const [[h, k], radius] = [drawCenter(draw, 9), draw.int(2, 10)];
      const option = (center, size) => t`Center ${point(...center)}, radius ${size}`;
      return {
        prompt: [
          circleEquation([h, k], radius ** 2),
          t`${graphIsCircle} What are its center and radius?`,
        ],
        answer: option([h, k], radius),
        wrong: [
          [option([-h, -k], radius), flipsCenter],
          [option([h, k], radius ** 2), t`${forgetsRoot} ${rightSideIsSquare}`],
          [option([-h, -k], radius ** 2), t`${forgetsRoot} The signs are also reversed.`],
        ],
        hints: [centerMakesZero],
        steps: [
          [centerMakesZero, math`${h} + ${-h} = 0`, math`${k} + ${-k} = 0`],
          [rightSideIsSquare, math`\sqrt{${radius ** 2}} = ${radius}`],
          centerAndRadius([h, k], radius),
        ],
      };
    },
    check(option, { equations: [equation] }) {
      const { points, numbers } = read(option);
      return tracesCircle(equation, points[0], numbers[0]);
    },
  }),

  multiSelect('points-inside', {
    difficulty: 2,
    build(draw) {
      const [h, k] = drawCenter(draw, 5);
      const place = (legs) => {
        const [across, up] = draw.shuffle(legs).map((leg) => leg * draw.pick([-1, 1]));
        const option = point(h + across, k + up);
        return [
          option,
          t`At ${option}, the left side is \(${across}^2 + ${up}^2 = ${across ** 2 + up ** 2}\).`,
        ];
      };
      const inside = draw
        .sample(
          [
            [1, 2],
            [2, 4],
            [3, 3],
            [1, 4],
          ],
          draw.int(2, 3),
        )
        .map(place);
      const [onEdge, edgeSum] = place([3, 4]);
      const [outside, outsideSum] = place(
        draw.pick([
          [4, 4],
          [2, 5],
        ]),
      );
      const insideRule = t`The left side is the squared distance from the center. Inside this circle, it is less than 25.`;
      return {
        prompt: [
          circleEquation([h, k], 25),
          t`${graphIsCircle} Select every point that is inside the circle, and not on it.`,
        ],
        answer: inside.map(([option]) => option),
        wrong: [
          [onEdge, t`${edgeSum} That point is on the circle.`],
          [outside, t`${outsideSum} That point is outside the circle.`],
        ],
        hints: [t`Put each point into the left side, and compare with the right side.`],
        steps: [insideRule, ...inside.map(([, working]) => working)],
      };
    },
    check(option, { equations: [equation] }) {
      const [x, y] = valueOf(option);
      return holds(equation.replace('=', '<'), { x, y });
    },
  }),

  mcq('shift-the-graph', {
    difficulty: 2,
    build(draw) {
      const [[h, k], radius] = [drawCenter(draw, 3), draw.int(2, 4)];
      const [right, down] = draw.distinct(2, 2, 6);
      const moved = [h + right, k - down];
      draw.require(Math.abs(h) !== right && Math.abs(k) !== down);
      return {
        prompt: t`The circle shown is shifted ${right} units to the right and ${down} units down. Which equation represents the new circle?`,
        figure: circleGraph([h, k], radius),
        answer: circleEquation(moved, radius ** 2),
        wrong: [
          [
            circleEquation([h - right, k + down], radius ** 2),
            t`That shifts the circle left and up. ${centerMakesZero}`,
          ],
          [circleEquation(moved, radius), radiusNotSquared],
          [circleEquation([-moved[0], -moved[1]], radius ** 2), flipsCenter],
          [circleEquation([h, k], radius ** 2), t`That is the circle before the shift.`],
        ],
        hints: [readTheGraph],
        steps: [
          centerAndRadius([h, k], radius),
          [shiftRule, math`(${h} + ${right}, ${k} - ${down}) = ${point(...moved)}`],
          [standardForm, circleEquation(moved, radius ** 2)],
        ],
        where: { x: moved[0] + radius, y: moved[1] },
      };
    },
    check(option, { figure, numbers: [right, down] }) {
      const [[leftEnd, y], [rightEnd]] = read(figure.description).points;
      return tracesCircle(
        option,
        [(leftEnd + rightEnd) / 2 + right, y - down],
        (rightEnd - leftEnd) / 2,
      );
    },
  }),

  gridIn('ends-of-a-diameter', {
    difficulty: 2,
    build(draw) {
      const [h, k] = drawCenter(draw, 6);
      const [across, up] = draw.distinct(2, 1, 6);
      const [start, end] = [
        [h - across, k - up],
        [h + across, k + up],
      ];
      const c = across ** 2 + up ** 2;
      const midpoint = t`The center is halfway between the ends of a diameter.`;
      return {
        prompt: t`In the \(xy\)-plane, a diameter of the circle \((x - h)^2 + (y - k)^2 = c\) has endpoints ${point(...start)} and ${point(...end)}. ${ask.valueOf('c')}`,
        answer: c,
        wrong: [
          [4 * c, diameterAsRadius],
          [2 * c, t`That halves the diameter after squaring it. Halve it first.`],
        ],
        hints: [midpoint],
        steps: [
          [
            midpoint,
            math`h = \frac{${start[0]} + ${end[0]}}{2} = ${h}`,
            math`k = \frac{${start[1]} + ${end[1]}}{2} = ${k}`,
          ],
          [
            t`The point ${point(...end)} is on the circle, so put it into the equation.`,
            math`c = (${end[0]} - ${h})^2 + (${end[1]} - ${k})^2`,
            math`c = ${across ** 2} + ${up ** 2} = ${c}`,
          ],
        ],
        where: { h, k, c },
      };
    },
    check: (c, { points: [start, end] }) =>
      near(2 * Math.sqrt(c), Math.hypot(end[0] - start[0], end[1] - start[1])),
  }),

  numericChoice('shift-until-it-touches', {
    difficulty: 3,
    build(draw) {
      const [[h, k], radius] = [drawCenter(draw, 7), draw.int(2, 6)];
      const line = Math.abs(k) + radius + draw.int(1, 6);
      const n = line + radius - k;
      const oneRadiusAway = t`A line touches a circle at exactly one point when it is one radius from the center.`;
      return {
        prompt: [
          circleEquation([h, k], radius ** 2),
          t`${graphIsCircle} After a shift of \(n\) units up, the circle meets the line \(y = ${line}\) at exactly one point. ${ask.greatestValueOf('n')}`,
        ],
        answer: n,
        wrong: [
          [n - 2 * radius, t`That is the lesser of the two possible values.`],
          [line - k, t`That puts the center on the line, so they meet twice.`],
          [line + radius + k, flipsCenter],
          [line + radius ** 2 - k, t`${forgetsRoot} ${rightSideIsSquare}`],
        ],
        hints: [findCenterFirst, t`${oneRadiusAway} The circle can be on either side.`],
        steps: [
          readEquation([h, k], radius),
          [
            t`${oneRadiusAway} So the new center has one of two heights.`,
            math`${line} - ${radius} = ${line - radius}`,
            math`${line} + ${radius} = ${line + radius}`,
          ],
          [t`The higher one needs the greater shift.`, math`n = ${line + radius} - ${k} = ${n}`],
        ],
        where: { n },
      };
    },
    check(n, { equations: [circle, line] }) {
      const meetings = (shift) =>
        countSolutions(circle, { y: valueOf(line.split('=')[1]) - shift });
      return meetings(n) === 1 && meetings(n + 0.5) === 0;
    },
  }),

  numericChoice('center-on-an-axis', {
    difficulty: 3,
    build(draw) {
      const h = draw.signed(1, 6);
      const [short, long] = [draw.int(1, 3), draw.int(4, 7)];
      const [[x1, y1], [x2, y2]] = [
        [h - short, long],
        [h + long, short * draw.pick([-1, 1])],
      ];
      const square = short ** 2 + long ** 2;
      draw.require(x1 !== 0 && x2 !== 0);
      const [left, right] = [
        [-2 * x1, x1 ** 2 + y1 ** 2],
        [-2 * x2, x2 ** 2 + y2 ** 2],
      ];
      const nameCenter = t`Call the center \((h, 0)\).`;
      const equalDistances = t`Its squared distances to the two points are equal.`;
      return {
        prompt: t`A circle in the \(xy\)-plane has its center on the \(x\)-axis and passes through ${point(x1, y1)} and ${point(x2, y2)}. What is the radius of the circle?`,
        answer: sqrt(square),
        wrong: [
          [
            sqrt((x2 - x1) ** 2 + (y2 - y1) ** 2, 0.5),
            t`That treats the two points as the ends of a diameter.`,
          ],
          [square, forgetsRoot],
          [short + long, skipsSquares],
          [sqrt(left[1]), t`That measures from the origin, which is not the center.`],
        ],
        hints: [nameCenter, equalDistances],
        steps: [
          [
            t`${nameCenter} ${equalDistances}`,
            math`(h + ${-x1})^2 + ${y1 ** 2} = (h + ${-x2})^2 + ${y2 ** 2}`,
          ],
          [
            t`Multiply out the parentheses. ${move.subtract('h^2')}`,
            math`${poly(left, 'h')} = ${poly(right, 'h')}`,
          ],
          ...gatherSteps(left, right, 'h'),
          [
            t`The radius is the distance from ${point(h, 0)} to ${point(x1, y1)}.`,
            ...hypotenuseLines(short, long),
          ],
        ],
        where: { h },
      };
    },
    check(radius, { points: [[x1, y1], [x2, y2]] }) {
      const reach = Math.sqrt(radius ** 2 - y1 ** 2);
      return [x1 - reach, x1 + reach].some((h) => near(Math.hypot(x2 - h, y2), radius));
    },
  }),
];
