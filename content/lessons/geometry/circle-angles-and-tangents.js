import {
  angleOf,
  lengthOf,
  polar,
  tangentPoints,
  triangleFromSides,
} from '../../../src/figures/geometry/index.js';
import {
  gridIn,
  matchPairs,
  math,
  move,
  near,
  numericChoice,
  sqrt,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  askAngle,
  askLength,
  degrees,
  isAngle,
  isLength,
  middleLetter,
  triangleSum,
} from '../shared/angleFacts.js';
import { centerO } from '../shared/circles.js';
import {
  addsSquares,
  angleIs,
  drawTriple,
  findHypotenuse,
  findLeg,
  hypotenuseLines,
  legLines,
  pythagoras,
  skipsSquares,
} from '../shared/rightTriangles.js';

export const needs = ['arcs-and-sectors', 'triangle-angles', 'pythagorean-theorem'];

export const story = {
  text: t`You are taking photos in a round plaza with a radius of 15 meters. Two trees stand on its
    edge. Seen from the center, they are 80 degrees apart. What is that angle from the far edge?
    Later you leave on a straight path that just touches the circle. It ends at a bus stop, 25 meters
    from the center. How long is the path?`,
  picture: {
    kind: 'scene',
    description: t`Two trees on a circle are 80 degrees apart. A bus is 25 meters from the center.`,
    backdrop: 'map',
    props: [
      { prop: 'camera', at: 36, up: 29, size: 0.5 },
      { prop: 'tree', id: 'left', at: 17, up: 54, size: 0.35 },
      { prop: 'tree', id: 'right', at: 55, up: 54, size: 0.35 },
      { prop: 'bus', at: 86, up: 12, size: 0.4 },
    ],
    rings: [{ around: 'camera', radius: 29 }],
    arrows: [
      { from: 'camera', to: [17, 54], style: 'dotted' },
      { from: 'camera', to: [55, 54], style: 'dotted' },
      { from: 'camera', to: [15, 12], label: t`${15} m` },
      { from: 'camera', to: 'bus', label: t`${25} m` },
    ],
    notes: [{ text: degrees(80), at: 36, up: 47 }],
  },
};

const circleFigure = (description, points, parts) => ({
  kind: 'geometry',
  description,
  points: { O: [0, 0], ...points },
  names: ['O', ...Object.keys(points)].join(''),
  dots: 'O',
  circles: ['OA'],
  ...parts,
});

const tangentAtA = t`Line \(PA\) is tangent to the circle at \(A\).`;

/** A and B lie at the bottom of the circle, and C near the top. The first angle is the given one. */
const inscribedFigure = (central, angles, segments = ['CA', 'CB']) =>
  circleFigure(
    t`Points \(A\) and \(B\) lie on the circle, and \(C\) is on the major arc between them. ${angleIs(angles[0].of, angles[0].label)}`,
    { A: polar(15, 270 - central / 2), B: polar(15, 270 + central / 2), C: polar(15, 100) },
    { dots: 'OC', segments: ['OA', 'OB', ...segments], angles },
  );

const plazaAngle = { of: 'AOB', label: 80 };
const plazaPath = (label) =>
  circleFigure(
    tangentAtA,
    { A: [9, 12], P: [25, 0] },
    {
      segments: [
        { of: 'OA', label: 15 },
        'OP',
        { of: 'OP', label: 25, bracket: true },
        { of: 'AP', label, highlight: true },
      ],
      angles: [{ of: 'OAP', right: true }],
    },
  );

const equalRadii = t`Every radius has the same length. So a triangle with two radii as sides has two equal angles.`;
const inscribedHalf = t`An inscribed angle is half of the central angle on the same arc.`;
const tangentSquare = t`A tangent line meets the radius at a right angle where it touches the circle.`;
const onDiameter = t`A diameter cuts off an arc of \(180^\circ\), so an inscribed angle on it is \(90^\circ\).`;

export const worked = {
  steps: [
    {
      math: math`(180 - 80) \div 2 = \changed{50}`,
      caption: t`You stand at \(O\), with the trees at \(A\) and \(B\). ${equalRadii}`,
      figure: inscribedFigure(
        80,
        [plazaAngle, ...['OAB', 'OBA'].map((of) => ({ of, label: 50, highlight: true }))],
        ['AB'],
      ),
    },
    {
      caption: t`Walk back to \(C\). An angle with its corner on the circle is an inscribed angle. This one opens onto the same arc as the central angle.`,
      figure: {
        ...inscribedFigure(80, [plazaAngle, { of: 'ACB', highlight: true }]),
        arcs: [{ of: 'AOB', highlight: true }],
      },
    },
    {
      math: math`80 \div 2 = \changed{40}`,
      caption: t`${inscribedHalf} From anywhere on the far edge, the trees are \(40^\circ\) apart.`,
      figure: inscribedFigure(80, [plazaAngle, { of: 'ACB', label: 40, highlight: true }]),
    },
    {
      caption: t`Your path touches the circle at just one point, so it is called a tangent line. ${tangentSquare}`,
      figure: plazaPath(math`x`),
    },
    {
      math: math`\sqrt{25^2 - 15^2} = \sqrt{400} = \changed{20}`,
      caption: t`${findLeg} The path is 20 meters long.`,
      figure: plazaPath(20),
    },
  ],
};

export const review = {
  points: [equalRadii, inscribedHalf, onDiameter],
  trap: t`${tangentSquare} Figures often leave that angle unmarked, so mark it yourself.`,
};

const findRightAngle = t`There is a right angle that is not marked. Where is it?`;

/** How far from the center a tangent line is, `angle` degrees around from where it touches. */
const reachOfTangent = (radius, angle) => radius / Math.cos((angle * Math.PI) / 180);

export const templates = [
  numericChoice('inscribed-and-central', {
    difficulty: 1,
    build(draw) {
      const inscribed = draw.int(36, 66, 2);
      const sizes = { ACB: inscribed, AOB: 2 * inscribed };
      const [given, asked] = draw.shuffle(['AOB', 'ACB']);
      const known = sizes[given];
      return {
        prompt: t`${centerO} ${askAngle(asked)}`,
        figure: inscribedFigure(sizes.AOB, [{ of: given, label: known }]),
        answer: sizes[asked],
        wrong: [
          [known, t`That makes the two angles equal. ${inscribedHalf}`],
          [
            known ** 2 / sizes[asked],
            t`That goes the wrong way. The angle at the center is the larger one.`,
          ],
          [180 - known, t`That subtracts from \(180^\circ\). ${inscribedHalf}`],
        ],
        hints: [
          t`${middleLetter} Which angle has its corner at the center, and which on the circle?`,
        ],
        steps: [
          t`Angle \(AOB\) is central and angle \(ACB\) is inscribed. Both open onto arc \(AB\).`,
          [
            inscribedHalf,
            asked === 'ACB'
              ? math`${known} \div 2 = ${inscribed}`
              : math`2 \times ${known} = ${sizes.AOB}`,
          ],
        ],
      };
    },
    check: (size, { text, figure }) => near(size, angleOf(figure, text.match(/A[OC]B/)[0])),
  }),

  numericChoice('angle-at-a-tangent', {
    difficulty: 1,
    build(draw) {
      const atP = draw.int(26, 42);
      const atO = 90 - atP;
      return {
        prompt: t`${centerO} ${tangentAtA} ${askAngle('APO')}`,
        figure: circleFigure(
          angleIs('AOP', atO),
          { A: polar(5, atO), P: [reachOfTangent(5, atO), 0] },
          { polygons: ['OAP'], angles: [{ of: 'AOP', label: atO }] },
        ),
        answer: atP,
        wrong: [
          [180 - atO, t`That forgets to take away the angle at \(A\). ${tangentSquare}`],
          [
            (180 - atO) / 2,
            t`That treats \(\overline{OP}\) as a radius, but \(P\) is outside the circle.`,
          ],
          [90, isAngle('OAP')],
        ],
        hints: [findRightAngle],
        steps: [
          t`${tangentSquare} ${angleIs('OAP', 90)}`,
          [triangleSum, math`180 - 90 - ${atO} = ${atP}`],
        ],
      };
    },
    check: (size, { figure }) => near(size, angleOf(figure, 'APO')),
  }),

  matchPairs('chase-the-angles', {
    difficulty: 2,
    build(draw) {
      const base = draw.int(31, 43);
      const sizes = { OBA: base, AOB: 180 - 2 * base, ACB: 90 - base };
      return {
        prompt: t`${centerO} Match each angle to its measure.`,
        figure: inscribedFigure(sizes.AOB, [{ of: 'OAB', label: base }], ['CA', 'CB', 'AB']),
        answer: Object.entries(sizes).map(([name, size]) => [math`\angle ${name}`, degrees(size)]),
        hints: [t`Which two sides of triangle \(AOB\) are radii?`],
        steps: [
          [equalRadii, math`\angle OBA = ${degrees(base)}`],
          [triangleSum, math`\angle AOB = 180^\circ - 2(${degrees(base)}) = ${degrees(sizes.AOB)}`],
          [inscribedHalf, math`\angle ACB = ${degrees(sizes.AOB)} \div 2 = ${degrees(sizes.ACB)}`],
        ],
        where: sizes,
      };
    },
    check: (angle, size, { figure }) => near(angleOf(figure, angle.slice(-3)), valueOf(size)),
  }),

  gridIn('distance-to-the-edge', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [radius, path, toCenter] = drawTriple(draw, 4);
      draw.require(toCenter < 40);
      return {
        prompt: t`A circular pond has a radius of ${radius} meters. A straight path runs ${path} meters from a gate to the point where it is tangent to the pond. What is the shortest distance, in meters, from the gate to the pond's edge?`,
        answer: toCenter - radius,
        wrong: [
          [toCenter, t`That is the distance to the center, not to the edge.`],
          [path, t`That follows the path. Heading toward the center is shorter.`],
        ],
        hints: [t`Sketch it. Join the center to both ends of the path.`],
        steps: [
          t`${tangentSquare} So the line from the gate to the center is a hypotenuse.`,
          [findHypotenuse, ...hypotenuseLines(radius, path)],
          [
            t`The edge is one radius closer than the center.`,
            math`${toCenter} - ${radius} = ${toCenter - radius}`,
          ],
        ],
      };
    },
    check(gap, { numbers: [radius, path] }) {
      if (gap <= 0) return false;
      const G = [radius + gap, 0];
      const [T] = tangentPoints(G, [0, 0], radius);
      return near(lengthOf({ points: { G, T } }, 'GT'), path);
    },
  }),

  numericChoice('triangle-on-a-diameter', {
    difficulty: 2,
    build(draw) {
      const radius = draw.int(3, 9);
      const [diameter, chord] = [2 * radius, draw.int(2, radius - 1)];
      return {
        prompt: t`Points \(A\), \(B\) and \(C\) lie on a circle with radius ${radius}. Segment \(AB\) is a diameter, and segment \(AC\) has length ${chord}. ${askLength('BC')}`,
        answer: sqrt(diameter ** 2 - chord ** 2),
        wrong: [
          [sqrt(radius ** 2 - chord ** 2), t`That uses the radius as the hypotenuse.`],
          [diameter - chord, skipsSquares],
          [sqrt(diameter ** 2 + chord ** 2), addsSquares],
          [radius, t`That treats \(\overline{BC}\) as a radius, but neither end is the center.`],
        ],
        hints: [t`Sketch it. How large is the inscribed angle at \(C\)?`],
        steps: [
          t`${onDiameter} ${angleIs('C', 90)}`,
          [t`The diameter is the hypotenuse.`, math`2 \times ${radius} = ${diameter}`],
          [findLeg, ...legLines(diameter, chord)],
        ],
      };
    },
    check(length, { numbers: [radius, chord] }) {
      if (length + chord <= 2 * radius) return false;
      const points = { ...triangleFromSides('ABC', 2 * radius, length, chord), O: [radius, 0] };
      return near(lengthOf({ points }, 'OC'), radius);
    },
  }),

  numericChoice('between-two-tangents', {
    difficulty: 3,
    build(draw) {
      const atP = draw.int(44, 70, 2);
      const central = 180 - atP;
      const major = 360 - central;
      const farArc = t`Angle \(ACB\) opens onto the major arc, which does not contain \(C\).`;
      return {
        prompt: t`Lines \(PA\) and \(PB\) are tangent at \(A\) and \(B\) to a circle with center \(O\). ${angleIs('APB', atP)} Point \(C\) lies on minor arc \(AB\). ${askAngle('ACB')}`,
        answer: major / 2,
        wrong: [
          [central, isAngle('AOB')],
          [central / 2, t`That halves the minor arc. ${farArc}`],
          [major, t`That is the measure of the major arc. ${inscribedHalf}`],
          [2 * atP, t`That doubles angle \(P\), which is not an inscribed angle.`],
        ],
        hints: [t`Sketch it. Draw the radii to \(A\) and \(B\), and find angle \(AOB\).`, farArc],
        steps: [
          [
            t`${tangentSquare} The four angles of \(OAPB\) add up to \(360^\circ\).`,
            math`\angle AOB = 360 - 90 - 90 - ${atP}`,
            math`= ${central}`,
          ],
          [farArc, math`360 - ${central} = ${major}`],
          [inscribedHalf, math`${major} \div 2 = ${major / 2}`],
        ],
        where: { AOB: central },
      };
    },
    check(size, { numbers: [atP] }) {
      const P = [reachOfTangent(1, 90 - atP / 2), 0];
      const [A, B] = tangentPoints(P, [0, 0], 1);
      const sketch = { points: { A, B, C: polar(1, 10), P } };
      return near(atP, angleOf(sketch, 'APB')) && near(size, angleOf(sketch, 'ACB'));
    },
  }),

  gridIn('two-circles-on-a-line', {
    difficulty: 3,
    build(draw) {
      const [small, r] = draw.pick([
        [4, 9],
        [8, 18],
        [9, 16],
        [9, 25],
        [12, 27],
        [16, 25],
        [16, 36],
        [18, 32],
        [20, 45],
        [25, 36],
      ]);
      const span = 2 * Math.sqrt(small * r);
      const buildTriangle = t`Draw the radii to \(A\) and \(B\). Then draw a line from \(O\), parallel to \(\overline{AB}\), to make a right triangle.`;
      const nameSides = t`Call the larger radius \(r\). The hypotenuse \(OP\) is \(r + ${small}\), and the upright leg is \(r - ${small}\).`;
      return {
        prompt: t`The circles shown, with centers \(O\) and \(P\), touch at exactly one point. A line is tangent to them at \(A\) and \(B\). The smaller radius is ${small}, and \(\overline{AB}\) has length ${span}. What is the larger radius?`,
        figure: circleFigure(
          t`A small circle and a large circle rest side by side on a line.`,
          { A: [0, -small], B: [span, -small], P: [span, r - small] },
          { dots: 'OPAB', circles: ['OA', 'PB'], segments: ['AB'] },
        ),
        answer: r,
        wrong: [
          [r + small, isLength('OP')],
          [span - small, t`That uses \(AB\) as the distance between the centers.`],
        ],
        hints: [buildTriangle, nameSides],
        steps: [
          t`${tangentSquare} ${buildTriangle}`,
          nameSides,
          [pythagoras, math`(r + ${small})^2 = (r - ${small})^2 + ${span}^2`],
          [
            t`Multiply out the parentheses. ${move.subtract(math`r^2 + ${small ** 2}`)}`,
            math`${2 * small}r = ${-2 * small}r + ${span ** 2}`,
          ],
          [
            t`${move.add(math`${2 * small}r`)} ${move.divide(4 * small)}`,
            math`${4 * small}r = ${span ** 2}`,
            math`r = ${r}`,
          ],
        ],
        where: { r },
      };
    },
    check: (radius, { numbers: [small, span] }) =>
      near(lengthOf({ points: { O: [0, small], P: [span, radius] } }, 'OP'), small + radius),
  }),
];
