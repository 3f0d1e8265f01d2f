import { arcOf, polar } from '../../../src/figures/geometry/index.js';
import {
  ask,
  frac,
  gcd,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  move,
  near,
  numericChoice,
  point,
  slip,
  sqrt,
  t,
  timesPi,
  valueOf,
} from '../../kit/index.js';
import { degrees } from '../shared/angleFacts.js';
import { drawTriple, trig } from '../shared/rightTriangles.js';

export const needs = [
  'arcs-and-sectors',
  'special-right-triangles',
  'trig-ratios',
  'coordinate-plane',
];

export const story = {
  text: t`You are riding a Ferris wheel with a radius of 10 meters. Right now your seat is level with
    the center, on the right side. The wheel turns 150 degrees, carries you over the top, and stops
    so that you can take a photo. How far did you travel along the circle? How high above the center
    are you now?`,
  picture: {
    kind: 'scene',
    description: t`A Ferris wheel with a radius of 10 meters turns 150 degrees.`,
    backdrop: 'night',
    props: [
      { prop: 'ferrisWheel', at: 32, label: t`Radius ${10} m` },
      {
        prop: 'teen',
        at: 80,
        look: 2,
        pose: 'point',
        flip: true,
        size: 0.75,
        says: t`It turns ${degrees(150)}!`,
      },
    ],
  },
};

const radians = (angle) => timesPi(frac(angle, 180));

const wheel = (parts) => ({
  kind: 'unitCircle',
  description: t`A point on the unit circle at an angle of ${degrees(150)}.`,
  angle: 150,
  ...parts,
});

const halfTurn = t`Half a turn is \(180^\circ\), or \(\pi\) radians.`;
const toRadians = t`To change degrees to radians, multiply by \(\frac{\pi}{180}\).`;
const toDegrees = t`To change radians to degrees, multiply by \(\frac{180}{\pi}\).`;
const coordinates = t`On the unit circle, \(x\) is the cosine of the angle and \(y\) is its sine.`;
const tangentRule = t`The tangent is \(y\) divided by \(x\).`;
const fullTurns = t`A full turn, \(2\pi\), brings you back to the same point.`;

export const worked = {
  steps: [
    {
      caption: t`Shrink the wheel to a radius of 1, centered at \((0, 0)\). This is the unit circle. Angles start on the right and turn counterclockwise.`,
      figure: wheel(),
    },
    {
      math: math`150 \times \changed{\frac{\pi}{180}} = \frac{5\pi}{6}`,
      caption: t`The distance along this circle is the angle in radians. All the way around is \(2\pi\), so \(180^\circ\) is \(\pi\). Each degree is \(\frac{\pi}{180}\).`,
      figure: wheel({ unit: 'radians' }),
    },
    {
      caption: t`You are \(30^\circ\) short of half a turn. That makes a special triangle with hypotenuse 1, short leg \(\frac{1}{2}\) and long leg \(\frac{\sqrt{3}}{2}\). You are left of the center, so \(x\) is negative.`,
      figure: wheel({ unit: 'radians', triangle: true, point: true }),
    },
    {
      math: [
        math`\cos \frac{5\pi}{6} = \changed{-\frac{\sqrt{3}}{2}}`,
        math`\sin \frac{5\pi}{6} = \changed{\frac{1}{2}}`,
      ],
      caption: t`${coordinates} ${tangentRule}`,
    },
    {
      math: [
        math`10 \times \frac{5\pi}{6} \approx \changed{26}`,
        math`10 \times \frac{1}{2} = \changed{5}`,
      ],
      caption: t`The real wheel is 10 times as large. You traveled about 26 meters, and you are 5 meters above the center.`,
    },
    {
      caption: t`The Greek letter \(\theta\), theta, names the angle. Ride on, and find the angle where the sine is \(-1\).`,
      figure: wheel({
        description: t`A point that you move around the unit circle.`,
        unit: 'radians',
        triangle: true,
        slider: true,
        goal: {
          prompt: t`Make the sine \(-1\). What is the angle?`,
          when: 270,
          found: t`At \(\frac{3\pi}{2}\), you are at the very bottom.`,
        },
      }),
    },
  ],
};

export const review = {
  points: [t`${halfTurn} ${fullTurns}`, t`${coordinates} ${tangentRule}`],
  trap: t`Do not flip the fraction. ${toRadians} ${toDegrees}`,
};

const SPECIAL_ANGLES = [120, 150, 210, 240, 300, 330];

/** Exact coordinates at a multiple of 30° or 45°, where each is half of a square root. */
const exactPoint = (angle, radius = 1) =>
  polar(1, angle).map((value) =>
    sqrt(Math.round(4 * value ** 2), frac(Math.sign(value) * radius, 2)),
  );

const angleToAxis = (angle) => Math.min(angle % 180, 180 - (angle % 180));

const quarterOf = (angle) =>
  [
    t`The point is in the upper right, where both coordinates are positive.`,
    t`The point is in the upper left, where only \(x\) is negative.`,
    t`The point is in the lower left, where both coordinates are negative.`,
    t`The point is in the lower right, where only \(y\) is negative.`,
  ][Math.floor(angle / 90)];

function specialTriangle(angle) {
  const [across, up] = exactPoint(angleToAxis(angle));
  return t`The radius makes ${degrees(angleToAxis(angle))} with the \(x\)-axis. With hypotenuse 1, that special triangle is ${across} wide and ${up} tall.`;
}

const degreesStep = (angle) => [
  toDegrees,
  math`${radians(angle)} \times \frac{180}{\pi} = ${angle}`,
];
const wrongSign = (angle) => t`That has the wrong sign. ${quarterOf(angle)}`;
const swapsCoordinates = t`That swaps the two coordinates. ${coordinates}`;
const piAsFullTurn = t`That treats \(\pi\) as a full turn. ${halfTurn}`;

const unitArc = (angle) =>
  arcOf({ points: { O: [0, 0], A: [1, 0], B: polar(1, angle) } }, 'AOB').length;
const isPointAt = (option, angle) =>
  near(
    valueOf(option),
    ['\\cos', '\\sin'].map((name) => valueOf(`${name}(${angle})`)),
  );

export const templates = [
  numericChoice('degrees-to-radians', {
    difficulty: 1,
    story: true,
    build(draw) {
      const angle = draw.pick([20, 36, 40, 45, 60, 72, 100, 120, 135, 210, 240]);
      return {
        prompt: t`A robot's arm turns through an angle of ${degrees(angle)}. What is the measure of this angle in radians?`,
        answer: radians(angle),
        wrong: [
          [math`\frac{${angle * 180}}{\pi}`, t`That uses the fraction upside down. ${toRadians}`],
          [radians(angle / 2), piAsFullTurn],
          [radians(2 * angle), t`That treats \(2\pi\) as half a turn. ${halfTurn}`],
          [timesPi(angle), slip.stopsBeforeDividing(180)],
        ],
        hints: [halfTurn],
        steps: [
          [toRadians, math`${angle} \times \frac{\pi}{180} = \frac{${angle}\pi}{180}`],
          [move.reduce(gcd(angle, 180)), math`\frac{${angle}\pi}{180} = ${radians(angle)}`],
        ],
      };
    },
    check: (size, { numbers: [angle] }) => near(size, unitArc(angle)),
  }),

  gridIn('radians-to-degrees', {
    difficulty: 1,
    build(draw) {
      const angle = draw.pick([40, 54, 75, 80, 105, 108, 140, 144, 225, 252, 315]);
      return {
        prompt: t`An angle measures ${radians(angle)} radians. What is the measure of the angle in degrees?`,
        answer: angle,
        wrong: [[2 * angle, piAsFullTurn]],
        hints: [halfTurn],
        steps: [
          [toDegrees, math`${radians(angle)} \times \frac{180}{\pi}`],
          [t`Cancel \(\pi\).`, math`${frac(angle, 180)} \times 180 = ${angle}`],
        ],
      };
    },
    check: (angle, { numbers: [size] }) => near(unitArc(angle), size),
  }),

  matchPairs('quarter-turns', {
    difficulty: 1,
    build(draw) {
      const stops = [
        [90, point(0, 1)],
        [180, point(-1, 0)],
        [270, point(0, -1)],
        [360, point(1, 0)],
      ].map(([angle, place]) => [angle + draw.pick([0, 360]), place]);
      return {
        prompt: t`Match each angle, in radians, to its point on the unit circle.`,
        answer: stops.map(([angle, place]) => [radians(angle), place]),
        hints: [t`Start at \((1, 0)\). Each \(\frac{\pi}{2}\) is a quarter turn counterclockwise.`],
        steps: [
          fullTurns,
          ...stops.map(
            ([angle, place]) =>
              t`A turn of ${radians(angle)} is ${degrees(angle)}. It ends at ${place}.`,
          ),
        ],
      };
    },
    check: (angle, place) => isPointAt(place, angle),
  }),

  numericChoice('ratio-from-a-point', {
    difficulty: 2,
    build(draw) {
      const [a, b, c] = drawTriple(draw);
      const [signX, signY] = draw.pick([
        [-1, 1],
        [-1, -1],
        [1, -1],
      ]);
      const [x, y] = [frac(signX * a, c), frac(signY * b, c)];
      const angle = ((Math.atan2(y, x) * 180) / Math.PI + 360) % 360;
      const [name, answer, swapped] = draw.pick([
        ['sin', y, x],
        ['cos', x, y],
        ['tan', y.div(x), x.div(y)],
      ]);
      const asked = trig(name, '\\theta');
      const [otherName, otherValue] = name === 'tan' ? ['sin', y] : ['tan', y.div(x)];
      draw.require(c < 30);
      return {
        prompt: t`In the \(xy\)-plane, the angle \(\theta\) shown meets the unit circle at ${point(x, y)}. ${ask.valueOf(asked)}`,
        figure: {
          kind: 'unitCircle',
          description: t`A point on the unit circle at an angle of \(\theta\).`,
          angle,
          angleLabel: math`\theta`,
        },
        answer,
        wrong: [
          [swapped, swapsCoordinates],
          [answer.neg(), wrongSign(angle)],
          [otherValue, slip.otherValue(trig(otherName, '\\theta'), asked)],
        ],
        hints: [t`Which coordinate is the cosine, and which is the sine?`],
        steps: [
          t`The point has \(x = ${x}\) and \(y = ${y}\).`,
          [coordinates, math`\cos \theta = ${x}`, math`\sin \theta = ${y}`],
          ...(name === 'tan' ? [[tangentRule, math`${y} \div ${x} = ${answer}`]] : []),
        ],
        where: { theta: angle, x, y },
      };
    },
    check: (ratio, { formulas, figure }) =>
      near(ratio, valueOf(formulas.at(-1), { theta: figure.angle })),
  }),

  mcq('point-from-an-angle', {
    difficulty: 2,
    build(draw) {
      const angle = draw.pick([30, 60, ...SPECIAL_ANGLES]);
      const pointAt = (turn) => point(...exactPoint(turn));
      return {
        prompt: t`Point \(P\) lies on the unit circle at an angle of ${radians(angle)} radians, measured counterclockwise from the positive \(x\)-axis. What are the coordinates of \(P\)?`,
        answer: pointAt(angle),
        wrong: [
          [pointAt(90 - angle), swapsCoordinates],
          [
            pointAt(180 * Math.floor(angle / 90) + 90 - angle),
            t`That swaps the long leg and the short leg.`,
          ],
          [pointAt(-angle), wrongSign(angle)],
          [pointAt(180 - angle), wrongSign(angle)],
        ],
        hints: [t`Change the angle to degrees. How far is it from the \(x\)-axis?`],
        steps: [degreesStep(angle), specialTriangle(angle), [quarterOf(angle), pointAt(angle)]],
      };
    },
    check: (option, { formulas: [angle] }) => isPointAt(option, angle),
  }),

  numericChoice('many-turns-clockwise', {
    difficulty: 3,
    build(draw) {
      const [radius, turns, end] = [draw.int(6, 18, 6), draw.int(2, 6), draw.pick(SPECIAL_ANGLES)];
      const extra = 360 - end;
      const total = 360 * turns + extra;
      const distance = radians(radius * total);
      const [x, y] = exactPoint(end, radius);
      const [, sine] = exactPoint(end);
      const findAngle = t`An arc's length divided by the radius is its angle in radians.`;
      return {
        prompt: t`In the \(xy\)-plane, a point starts at ${point(radius, 0)} and moves clockwise along a circle centered at the origin. It travels a distance of ${distance}. What is the \(y\)-coordinate of the point where it stops?`,
        answer: y,
        wrong: [
          [exactPoint(extra, radius)[1], t`That turns counterclockwise.`],
          [x, swapsCoordinates],
          [sine, t`That is on the unit circle. Multiply by the radius.`],
        ],
        hints: [findAngle, fullTurns],
        steps: [
          [findAngle, math`${distance} \div ${radius} = ${radians(total)}`],
          [
            t`${fullTurns} Take away ${turns} full turns.`,
            math`${radians(total)} - ${timesPi(2 * turns)} = ${radians(extra)}`,
          ],
          degreesStep(extra),
          t`Turning ${degrees(extra)} clockwise ends at ${degrees(end)}. ${quarterOf(end)}`,
          specialTriangle(end),
          [t`Multiply the sine by the radius.`, math`${radius} \times ${sine} = ${y}`],
        ],
      };
    },
    check: (y, { points: [[radius]], numbers: [distance] }) =>
      near(y, -radius * Math.sin(distance / radius)),
  }),

  numericChoice('angle-from-two-clues', {
    difficulty: 3,
    build(draw) {
      const acute = draw.pick([30, 45, 60]);
      const [angle, ...others] = draw.shuffle([acute, 180 - acute, 180 + acute, 360 - acute]);
      const [name, axis] = draw.pick([
        ['cos', 0],
        ['sin', 1],
      ]);
      const start = 360 * draw.int(1, 3);
      draw.require(angle > 90);
      const ratioAt = (turn) => math`${trig(name, '\\theta')} = ${exactPoint(turn)[axis]}`;
      const tangentAt = (turn) => (turn % 180 < 90 ? math`\tan \theta > 0` : math`\tan \theta < 0`);
      const brokenClue = (turn) =>
        ratioAt(turn).tex === ratioAt(angle).tex ? tangentAt(turn) : ratioAt(turn);
      return {
        prompt: t`An angle of \(\theta\) radians has ${ratioAt(angle)} and ${tangentAt(angle)}. ${ask.ifThenValueOf(math`${radians(start)} < \theta < ${radians(start + 360)}`, '\\theta')}`,
        answer: radians(start + angle),
        wrong: others.map((other) => [
          radians(start + other),
          t`That is in the wrong quarter of the circle. There, ${brokenClue(other)}.`,
        ]),
        hints: [t`Use the signs to find the quarter of the circle. ${tangentRule}`, fullTurns],
        steps: [
          t`${coordinates} ${tangentRule} It is positive only when their signs match.`,
          quarterOf(angle),
          t`${specialTriangle(angle)} In this quarter, the angle is ${degrees(angle)}.`,
          [toRadians, math`${angle} \times \frac{\pi}{180} = ${radians(angle)}`],
          [
            t`Add full turns to reach the given range.`,
            math`${radians(angle)} + ${radians(start)} = ${radians(start + angle)}`,
          ],
        ],
      };
    },
    check: (theta, { equations: [ratio, sign, limits] }) =>
      holds(limits, { theta }) && holds([ratio, sign], { theta: (theta * 180) / Math.PI }),
  }),
];
