import {
  along,
  angleOf,
  lengthOf,
  polar,
  regularPolygon,
  triangleFromAngles,
} from '../../../src/figures/geometry/index.js';
import {
  ask,
  gridIn,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import { askAngle, degrees, isAngle, straightLine, triangleSum } from '../shared/angleFacts.js';

export const needs = ['angles-and-parallel-lines'];

export const story = {
  text: t`You are putting up a tent on a camping trip. Its door is a triangle made by the ground and
    two poles of equal length. The poles meet at an angle of 70 degrees at the top. Nearby, a fire
    pit has five equal sides and five equal corners. At what angle does each pole meet the ground?
    What is the angle at each corner of the pit?`,
  picture: {
    kind: 'scene',
    description: t`A teenager stands by a tent whose poles meet at 70 degrees.`,
    backdrop: 'mountains',
    props: [
      { prop: 'teen', at: 12, look: 8, pose: 'point', size: 0.85 },
      { prop: 'tent', at: 52, size: 1.25, label: t`${degrees(70)} at the top` },
      { prop: 'pine', at: 89, size: 0.95 },
    ],
  },
};

const equalSides = (...sides) => sides.map((of) => ({ of, ticks: 1 }));

const tentDoor = (angles, segments = []) => ({
  kind: 'geometry',
  description: t`A triangle whose two equal sides meet at ${degrees(70)}.`,
  points: { ...triangleFromAngles('ABC', 55, 55), D: [14, 0] },
  polygons: ['ABC'],
  segments: [...equalSides('AC', 'BC'), ...segments],
  angles: [{ of: 'ACB', label: 70 }, ...angles],
});
const baseAngles = (label, highlight) => ['CAB', 'CBA'].map((of) => ({ of, label, highlight }));

const firePit = (description, parts) => ({
  kind: 'geometry',
  description,
  points: regularPolygon('PQRST', 5),
  polygons: ['PQRST'],
  ...parts,
});

const equalAngles = t`The angles opposite equal sides are equal.`;
const exteriorAngle = t`An exterior angle of a triangle equals the sum of the two far angles.`;
const polygonSum = t`The angles of a polygon with \(n\) sides add up to \((n - 2) \times 180^\circ\).`;

export const worked = {
  steps: [
    {
      math: math`180 - 70 = \changed{110}`,
      caption: t`${triangleSum} That leaves \(110^\circ\) for the two bottom corners.`,
      figure: tentDoor([]),
    },
    {
      math: math`110 \div 2 = \changed{55}`,
      caption: t`The small marks show equal sides. A triangle with two equal sides is isosceles. ${equalAngles}`,
      figure: tentDoor(baseAngles(55, true)),
    },
    {
      math: math`180 - 55 = \changed{125} = 70 + 55`,
      caption: t`Extend a side to make an outside, or exterior, angle. ${exteriorAngle}`,
      figure: tentDoor([...baseAngles(55), { of: 'CBD', label: 125, highlight: true }], ['BD']),
    },
    {
      math: math`5 - 2 = \changed{3}`,
      caption: t`The pit's outline is a polygon: a flat shape with straight sides. Cut it from one corner. You always get two fewer triangles than sides.`,
      figure: firePit(t`A five-sided shape cut into three triangles.`, {
        polygons: [
          { of: 'SPQ', fill: 'rust' },
          { of: 'STP', fill: 'blue' },
          { of: 'SQR', fill: 'green' },
        ],
      }),
    },
    {
      math: math`3 \times 180 = \changed{540}`,
      caption: t`Together, the triangles' angles make up all five inside, or interior, angles.`,
    },
    {
      math: math`540 \div 5 = \changed{108}`,
      caption: t`A polygon with equal sides and equal angles is called regular. Each corner gets an equal share.`,
      figure: firePit(t`A five-sided shape with five equal angles.`, {
        angles: ['PQR', 'QRS', 'RST', 'STP', 'TPQ'].map((of) => ({ of, label: 108 })),
      }),
    },
  ],
};

export const review = {
  points: [triangleSum, exteriorAngle, polygonSum],
  trap: t`${equalAngles} They are not always at the bottom, so find the equal sides first.`,
};

const wrongPair = t`That makes the wrong two angles equal. ${equalAngles}`;
const sharedTotal = t`That is the total of the equal angles. Divide it among them.`;

const triangleWith = (left, right) => ({ points: triangleFromAngles('ABC', left, right) });

/** A polygon with these angles, whose sides all touch one circle so that none is too short. */
function polygonWith(names, angles) {
  const turns = angles.map((angle) => 180 - angle);
  const corners = turns.map((turn, index) => {
    const heading = -90 + sum(turns.slice(0, index)) + turn / 2;
    return [names[index], polar(5 / Math.cos((turn * Math.PI) / 360), heading)];
  });
  return Object.fromEntries(corners);
}

export const templates = [
  numericChoice('base-angle', {
    difficulty: 1,
    story: true,
    build(draw) {
      const top = draw.int(36, 56, 2);
      const x = (180 - top) / 2;
      return {
        prompt: t`The two legs of a swing frame have equal length and form a triangle with the ground, as shown. ${ask.valueOf('x')}`,
        figure: {
          kind: 'geometry',
          description: t`A triangle whose two equal sides meet at ${degrees(top)}. ${t`Another angle is \(x^\circ\).`}`,
          ...triangleWith(x, x),
          polygons: ['ABC'],
          segments: equalSides('AC', 'BC'),
          angles: [
            { of: 'ACB', label: top },
            { of: 'CAB', label: degrees('x') },
          ],
        },
        answer: x,
        wrong: [
          [top, wrongPair],
          [180 - 2 * top, wrongPair],
          [180 - top, sharedTotal],
        ],
        hints: [t`How many degrees are left for the two bottom angles?`],
        steps: [
          [triangleSum, math`180 - ${top} = ${2 * x}`],
          [equalAngles, math`x = ${2 * x} \div 2 = ${x}`],
        ],
        where: { x },
      };
    },
    check: (x, { figure }) => near(x, angleOf(figure, 'CAB')),
  }),

  gridIn('exterior-angle', {
    difficulty: 1,
    build(draw) {
      const [left, top] = [draw.int(40, 65), draw.int(58, 80)];
      const x = left + top;
      return {
        prompt: t`In the figure, one side of a triangle is extended. ${ask.valueOf('x')}`,
        figure: {
          kind: 'geometry',
          description: t`A triangle has angles of ${degrees(left)} and ${degrees(top)}. Outside its third corner is \(x^\circ\).`,
          points: { ...triangleFromAngles('ABC', left, 180 - x), D: [14, 0] },
          polygons: ['ABC'],
          segments: ['BD'],
          angles: [
            { of: 'CAB', label: left },
            { of: 'ACB', label: top },
            { of: 'CBD', label: degrees('x') },
          ],
        },
        answer: x,
        wrong: [[180 - x, t`That is the angle inside the triangle. ${straightLine}`]],
        hints: [t`Find the triangle's third angle first.`],
        steps: [
          [triangleSum, math`180 - ${left} - ${top} = ${180 - x}`],
          [straightLine, math`x = 180 - ${180 - x} = ${x}`],
        ],
        where: { x },
      };
    },
    check: (x, { figure }) => near(x, angleOf(figure, 'CBD')),
  }),

  numericChoice('which-angles-are-equal', {
    difficulty: 2,
    build(draw) {
      const base = draw.int(32, 80, 2);
      const apex = 180 - 2 * base;
      return {
        prompt: t`In triangle \(ABC\), \(AB = BC\) and angle \(A\) measures ${degrees(base)}. ${askAngle('B')}`,
        answer: apex,
        wrong: [
          [base, wrongPair],
          [(180 - base) / 2, wrongPair],
          [180 - base, t`That takes away only one of the two equal angles.`],
        ],
        hints: [t`Sketch it. Which angle is opposite each of the equal sides?`],
        steps: [
          t`${equalAngles} Those are \(C\) and \(A\), so both measure ${degrees(base)}.`,
          [triangleSum, math`180 - ${base} - ${base} = ${apex}`],
        ],
      };
    },
    check(atB, { numbers: [atA] }) {
      if (atA + atB >= 180) return false;
      const triangle = triangleWith(atA, atB);
      return near(lengthOf(triangle, 'AB'), lengthOf(triangle, 'BC'));
    },
  }),

  numericChoice('angles-of-a-pentagon', {
    difficulty: 2,
    build(draw) {
      const [x, first] = [draw.int(122, 128), draw.int(74, 86)];
      const known = 540 - 3 * x;
      const second = known - first;
      draw.require(first !== second && second !== 90);
      const labels = [degrees('x'), first, degrees('x'), second, degrees('x')];
      const usesTotal = (total) => t`That uses a total of ${degrees(total)}. ${polygonSum}`;
      return {
        prompt: t`The figure shows a polygon with five sides. ${ask.valueOf('x')}`,
        figure: {
          kind: 'geometry',
          description: t`Two angles are ${degrees(first)} and ${degrees(second)}. The other three are each \(x^\circ\).`,
          points: polygonWith('ABCDE', [x, first, x, second, x]),
          polygons: ['ABCDE'],
          angles: ['EAB', 'ABC', 'BCD', 'CDE', 'DEA'].map((of, index) => ({
            of,
            label: labels[index],
          })),
        },
        answer: x,
        wrong: [
          [x - 120, usesTotal(180)],
          [x - 60, usesTotal(360)],
          [108, t`That would be right only if all five angles were equal.`],
        ],
        hints: [t`Cut the shape into triangles from one corner. How many are there?`],
        steps: [
          [polygonSum, math`(5 - 2) \times 180 = 540`],
          [t`Take away the two known angles.`, math`3x = 540 - ${first} - ${second} = ${3 * x}`],
          [move.divide(3), math`x = ${x}`],
        ],
        where: { x },
      };
    },
    check: (x, { figure }) => near(x, angleOf(figure, 'EAB')),
  }),

  multiSelect('two-isosceles-cases', {
    difficulty: 2,
    build(draw) {
      const given = draw.int(20, 84, 4);
      const [shared, apex] = [(180 - given) / 2, 180 - 2 * given];
      draw.require(given !== 72);
      return {
        prompt: t`One angle of an isosceles triangle measures ${degrees(given)}. Select every measure that another of its angles could have.`,
        answer: [given, shared, apex].map(degrees),
        wrong: [
          [degrees(180 - given), t`That leaves nothing for the third angle.`],
          [
            degrees(90 - given),
            t`The third angle would be \(90^\circ\), and no two angles would be equal.`,
          ],
        ],
        hints: [t`The given angle may be one of the equal pair, or it may not. Try both.`],
        steps: [
          t`If it is one of the equal pair, the others are ${given} and \(180 - 2(${given}) = ${apex}\) degrees.`,
          t`If not, the others are each \((180 - ${given}) \div 2 = ${shared}\) degrees.`,
        ],
      };
    },
    check(option, { numbers: [given] }) {
      if (given + valueOf(option) >= 180) return false;
      const triangle = triangleWith(given, valueOf(option));
      const sides = ['AB', 'BC', 'CA'].map((side) => lengthOf(triangle, side));
      return sides.some((side, index) => near(side, sides.at(index - 1)));
    },
  }),

  gridIn('chain-of-isosceles', {
    difficulty: 3,
    build(draw) {
      const x = draw.int(24, 35);
      draw.require(x !== 30);
      const { A, B, C } = triangleFromAngles('ABC', x, 2 * x);
      const answer = 180 - 4 * x;
      const nameAngle = t`Let \(x\) be the measure of angle \(A\).`;
      return {
        prompt: t`In the figure, \(D\) lies on \(\overline{AB}\), \(C\) lies on \(\overline{AE}\), and \(AD = DC = CB\). Angle \(BCE\) measures ${degrees(3 * x)}. ${askAngle('DCB')}`,
        figure: {
          kind: 'geometry',
          description: t`Triangle \(ABC\) is cut in two by \(\overline{CD}\). Side \(\overline{AC}\) extends to \(E\).`,
          points: { A, B, C, D: [2 * C[0] - B[0], 0], E: along(A, C, 1.35) },
          names: 'ABCDE',
          polygons: ['ABC'],
          segments: [...equalSides('AD', 'DC', 'CB'), 'CE'],
          angles: [{ of: 'BCE', label: 3 * x }],
        },
        answer,
        wrong: [
          [x, isAngle('A')],
          [2 * x, isAngle('B')],
          [180 - 3 * x, isAngle('ACB')],
        ],
        hints: [t`${nameAngle} ${equalAngles}`, t`${exteriorAngle} Use that twice.`],
        steps: [
          t`${nameAngle} ${t`Since \(AD = DC\), angle \(ACD\) is also \(x\).`}`,
          [exteriorAngle, math`\angle CDB = x + x = 2x`],
          t`Since \(DC = CB\), angle \(B\) is also \(2x\).`,
          [
            t`Angle \(BCE\) is an exterior angle of triangle \(ABC\).`,
            math`x + 2x = ${3 * x}`,
            math`x = ${x}`,
          ],
          [triangleSum, math`\angle DCB = 180 - ${2 * x} - ${2 * x} = ${answer}`],
        ],
        where: { x, CDB: 2 * x, DCB: answer, AD: 1, DC: 1, CB: 1 },
      };
    },
    check: (size, { figure }) => near(size, angleOf(figure, 'DCB')),
  }),

  numericChoice('tiles-around-a-point', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [first, second, n] = draw.pick([
        [4, 5, 20],
        [4, 6, 12],
        [3, 8, 24],
        [3, 9, 18],
        [3, 10, 15],
        [3, 15, 10],
        [3, 18, 9],
        [4, 12, 6],
        [4, 20, 5],
        [3, 24, 8],
      ]);
      const corner = (sides) => ((sides - 2) * 180) / sides;
      const cornerStep = (sides) =>
        math`\frac{(${sides} - 2) \times 180}{${sides}} = ${corner(sides)}`;
      const [inside, outside] = [corner(n), 360 / n];
      const fullTurn = t`Angles all the way around a point add up to \(360^\circ\).`;
      return {
        prompt: t`Three floor tiles, each a regular polygon, meet corner to corner at one point with no gap or overlap. One tile has ${first} sides and another has ${second} sides. How many sides does the third tile have?`,
        answer: n,
        wrong: [
          [outside, t`That is the size of an exterior angle, not the number of sides.`],
          [n - 2, t`That is the number of triangles in the tile. It has two more sides than that.`],
          [first + second, t`That adds the numbers of sides. It is the angles that add up.`],
        ],
        hints: [fullTurn, t`Find the third tile's angle. ${polygonSum}`],
        steps: [
          [t`Find one angle of each known tile.`, cornerStep(first), cornerStep(second)],
          [fullTurn, math`360 - ${corner(first)} - ${corner(second)} = ${inside}`],
          [t`The third tile has \(n\) such angles. ${polygonSum}`, math`180(n - 2) = ${inside}n`],
          [move.distribute(180), math`180n - 360 = ${inside}n`],
          [t`${move.subtract(math`${inside}n`)} ${move.add(360)}`, math`${outside}n = 360`],
          [move.divide(outside), math`n = ${n}`],
        ],
        where: { n },
      };
    },
    check(third, { numbers: [first, second] }) {
      const measuredCorner = (sides) => {
        const [A, B, C] = [0, 1, 2].map((index) => polar(1, (360 * index) / sides));
        return angleOf({ points: { A, B, C } }, 'ABC');
      };
      return near(sum([first, second, third].map(measuredCorner)), 360);
    },
  }),
];
