import { arcOf, areaOf, polar } from '../../../src/figures/geometry/index.js';
import {
  frac,
  gridIn,
  isIncreasing,
  math,
  move,
  near,
  numericChoice,
  orderSteps,
  read,
  sqrt,
  t,
  timesPi,
} from '../../kit/index.js';
import { degrees } from '../shared/angleFacts.js';
import { centerO, circleArea, isRadius } from '../shared/circles.js';
import {
  angleIs,
  longLeg,
  reducing,
  shortLeg,
  sideIs,
  triangleArea,
} from '../shared/rightTriangles.js';
import { radiusNotSquared } from '../shared/solids.js';

export const needs = ['area-and-perimeter', 'multiplying-fractions', 'special-right-triangles'];

export const story = {
  text: t`You and five friends share a pizza with cheese in its crust. The pizza has a radius of 18
    centimeters. It is cut from the center, and the tip of your slice makes an angle of 60 degrees.
    The crust is your favorite part. How long is the curved crust on your slice? And how many square
    centimeters of pizza do you get?`,
  picture: {
    kind: 'scene',
    description: t`A pizza with a radius of 18 centimeters is missing a 60-degree slice.`,
    backdrop: 'cafe',
    props: [
      { prop: 'teen', at: 18, look: 1, pose: 'cheer', says: t`My slice is ${degrees(60)}!` },
      { prop: 'pizza', at: 64, size: 1.35, slices: 6, left: 5, label: t`Radius ${18} cm` },
      { prop: 'cup', at: 92, size: 0.9 },
    ],
  },
};

/** A sector that opens upward, from A on the right to B on the left. */
const sectorPoints = (radius, angle) => ({
  O: [0, 0],
  A: polar(radius, 90 - angle / 2),
  B: polar(radius, 90 + angle / 2),
});
const measureSector = (radius, angle) => arcOf({ points: sectorPoints(radius, angle) }, 'AOB');

const sectorFigure = (radius, angle, parts) => ({
  kind: 'geometry',
  description: t`${centerO} ${angleIs('AOB', angle)}`,
  points: sectorPoints(radius, angle),
  names: 'OAB',
  dots: 'O',
  circles: ['OA'],
  sectors: ['AOB'],
  angles: [{ of: 'AOB', label: angle }],
  ...parts,
});

const withRadius = (radius, angle, parts) =>
  sectorFigure(radius, angle, {
    description: t`${centerO} ${angleIs('AOB', angle)} ${sideIs('OA', radius)}`,
    segments: [{ of: 'OA', label: radius }],
    ...parts,
  });

const circumference = t`The distance around a circle is its circumference, \(2\pi r\).`;
const findShare = t`Divide the central angle by \(360^\circ\) to get its fraction of the circle.`;
const arcShare = t`An arc's length is that fraction of the circumference.`;
const sectorShare = t`A sector's area is that fraction of the circle's area.`;
const arcMeasure = t`An arc's measure in degrees equals its central angle.`;

const shortWay = t`The minor arc is the shorter way around.`;
const longWay = t`The major arc is the longer way around.`;

export const worked = {
  steps: [
    {
      math: math`\frac{60}{360} = \changed{\frac{1}{6}}`,
      caption: t`An angle at the center is a central angle. A full turn is \(360^\circ\), so your slice is one sixth of the pizza.`,
      figure: withRadius(18, 60),
    },
    {
      math: math`2\pi(18) = \changed{36\pi}`,
      caption: t`Find the whole crust first. ${circumference}`,
      figure: withRadius(18, 60, { arcs: ['AOB', 'BOA'].map((of) => ({ of, highlight: true })) }),
    },
    {
      math: math`\frac{1}{6} \times 36\pi = \changed{6\pi}`,
      caption: t`A piece of a circle's edge is an arc. Yours measures \(60^\circ\), like its angle. Its length is one sixth of the crust: about 19 centimeters.`,
      figure: withRadius(18, 60, { arcs: [{ of: 'AOB', label: timesPi(6), highlight: true }] }),
    },
    {
      math: math`\pi(18)^2 = \changed{324\pi}`,
      caption: t`Now find the area of the whole pizza. ${circleArea}`,
      figure: withRadius(18, 60, { circles: [{ of: 'OA', fill: true }] }),
    },
    {
      math: math`\frac{1}{6} \times 324\pi = \changed{54\pi}`,
      caption: t`A slice of a circle is a sector. Yours is one sixth of the area: about 170 square centimeters.`,
      figure: withRadius(18, 60, { sectors: [{ of: 'AOB', label: timesPi(54), fill: true }] }),
    },
    {
      caption: t`Two arcs join \(A\) and \(B\). ${shortWay} ${longWay}`,
      figure: withRadius(18, 60, {
        arcs: [
          { of: 'AOB', label: t`minor arc`, highlight: true },
          { of: 'BOA', label: t`major arc` },
        ],
      }),
    },
  ],
};

export const review = {
  points: [findShare, t`${arcShare} ${sectorShare}`],
  trap: t`${arcMeasure} That is not its length. The same angle cuts a longer arc from a larger circle.`,
};

const ANGLES = [40, 45, 60, 72, 80, 100, 120, 135, 150];

const whatShare = t`What fraction of the whole circle is this?`;
const shareStep = (angle) => [findShare, reducing(angle, 360)];
const turnStep = (angle) => [
  t`Take the same fraction of a full turn.`,
  math`${frac(angle, 360)} \times 360 = ${angle}`,
];
const halfTurn = t`That uses \(180^\circ\) for a full turn.`;
const degreesAsLength = t`That is the arc's measure in degrees, not its length.`;
const shareFromLength = t`Divide the arc's length by the circumference.`;
const wholeCircle = t`That is for the whole circle, not just this part.`;
const restOfCircle = t`That is for the rest of the circle.`;

export const templates = [
  numericChoice('arc-length', {
    difficulty: 1,
    build(draw) {
      const [radius, angle] = [draw.int(3, 20), draw.pick(ANGLES)];
      const share = frac(angle, 360);
      const arc = share.mul(2 * radius);
      draw.require((radius * angle) % 180 === 0 && angle >= 60);
      return {
        prompt: t`${centerO} What is the length of minor arc \(AB\)?`,
        figure: withRadius(radius, angle),
        answer: timesPi(arc),
        wrong: [
          [
            timesPi(share.mul(radius ** 2)),
            t`That is the area of the sector, not the length of the arc.`,
          ],
          [timesPi(2 * radius), wholeCircle],
          [angle, degreesAsLength],
        ],
        hints: [t`${shortWay} ${whatShare}`],
        steps: [
          shareStep(angle),
          [circumference, math`2\pi(${radius}) = ${timesPi(2 * radius)}`],
          [arcShare, math`${share} \times ${timesPi(2 * radius)} = ${timesPi(arc)}`],
        ],
      };
    },
    check: (length, { figure }) => near(length, arcOf(figure, 'AOB').length),
  }),

  numericChoice('sector-area', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [radius, angle] = [draw.int(3, 12), draw.pick(ANGLES)];
      const share = frac(angle, 360);
      const area = timesPi(share.mul(radius ** 2));
      draw.require((radius ** 2 * angle) % 360 === 0);
      return {
        prompt: t`A sprinkler waters a sector of a circle with a radius of ${radius} meters and a central angle of ${degrees(angle)}. What area, in square meters, does it water?`,
        answer: area,
        wrong: [
          [
            timesPi(share.mul(2 * radius)),
            t`That is the length of the arc, not the area of the sector.`,
          ],
          [timesPi(share.mul(radius)), radiusNotSquared],
          [timesPi(radius ** 2), wholeCircle],
          [share.mul(radius ** 2), t`That leaves out \(\pi\).`],
        ],
        hints: [whatShare],
        steps: [
          shareStep(angle),
          [circleArea, math`\pi(${radius})^2 = ${timesPi(radius ** 2)}`],
          [sectorShare, math`${share} \times ${timesPi(radius ** 2)} = ${area}`],
        ],
      };
    },
    check: (area, { numbers }) => near(area, measureSector(...numbers).sectorArea),
  }),

  orderSteps('order-the-arcs', {
    difficulty: 2,
    build(draw) {
      const arcs = draw
        .sample([30, 45, 60, 90, 180], 3)
        .map((angle) => ({ angle, length: draw.int(2, 6) }))
        .map((arc) => ({ ...arc, radius: (180 * arc.length) / arc.angle }));
      const rises = (field) => isIncreasing(arcs.map((arc) => arc[field]));
      draw.require(rises('length') && !rises('angle') && !rises('radius'));
      return {
        prompt: t`Put these arcs in order from shortest to longest.`,
        answer: arcs.map(({ radius, angle }) => t`Radius ${radius}, angle ${degrees(angle)}`),
        hints: [t`Both the angle and the radius matter. Work out each length.`],
        steps: [
          findShare,
          [
            arcShare,
            ...arcs.map(
              ({ radius, angle, length }) =>
                math`\frac{${angle}}{360} \times 2\pi(${radius}) = ${timesPi(length)}`,
            ),
          ],
        ],
      };
    },
    check: (arcs) => isIncreasing(arcs.map((arc) => measureSector(...read(arc).numbers).length)),
  }),

  gridIn('degrees-from-length', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [lap, angle] = [draw.pick([200, 240, 300, 400, 450, 600]), draw.pick(ANGLES)];
      const run = (lap * angle) / 360;
      draw.require(Number.isInteger(run));
      return {
        prompt: t`A circular track has a circumference of ${lap} meters. A runner covers an arc of the track that is ${run} meters long. What is the measure, in degrees, of this arc?`,
        answer: angle,
        wrong: [
          [run, t`That is the arc's length, not its measure in degrees.`],
          [angle / 2, halfTurn],
          [360 - angle, restOfCircle],
        ],
        hints: [whatShare],
        steps: [[shareFromLength, reducing(run, lap)], turnStep(angle)],
      };
    },
    check: (angle, { numbers: [lap, run] }) =>
      near(measureSector(lap / (2 * Math.PI), angle).length, run),
  }),

  numericChoice('the-long-way-around', {
    difficulty: 2,
    build(draw) {
      const [angle, minor] = [draw.pick(ANGLES), draw.int(4, 20)];
      const rest = 360 - angle;
      const major = (minor * rest) / angle;
      draw.require(Number.isInteger(major) && angle >= 60);
      return {
        prompt: t`Points \(A\) and \(B\) lie on a circle with center \(O\). ${angleIs('AOB', angle)} Minor arc \(AB\) has length ${minor}. What is the length of major arc \(AB\)?`,
        answer: major,
        wrong: [
          [major + minor, wholeCircle],
          [rest, degreesAsLength],
          [frac(minor * rest, 360), t`That uses ${minor} as the whole circumference.`],
          [frac(minor * (180 - angle), angle), halfTurn],
        ],
        hints: [t`${longWay} How many degrees does it cover?`],
        steps: [
          [longWay, math`360 - ${angle} = ${rest}`],
          [
            t`In one circle, arc lengths have the same ratio as their angles.`,
            reducing(rest, angle),
            math`${frac(rest, angle)} \times ${minor} = ${major}`,
          ],
        ],
      };
    },
    check(length, { numbers: [angle, minor] }) {
      const circle = { points: sectorPoints(1, angle) };
      return near(length / minor, arcOf(circle, 'BOA').length / arcOf(circle, 'AOB').length);
    },
  }),

  numericChoice('angle-from-arc-and-area', {
    difficulty: 3,
    build(draw) {
      const [r, angle] = [draw.int(4, 20), draw.pick([...ANGLES, 160, 200, 210, 225, 240])];
      const arc = (r * angle) / 180;
      const area = (arc * r) / 2;
      draw.require(arc > 1 && Number.isInteger(arc) && Number.isInteger(area));
      const sameShare = t`The sector and its arc are the same fraction of their circle.`;
      return {
        prompt: t`A sector of a circle has an area of ${timesPi(area)}, and its arc has a length of ${timesPi(arc)}. What is the measure, in degrees, of its central angle?`,
        answer: angle,
        wrong: [
          [r, isRadius],
          [angle / 2, halfTurn],
          [360 - angle, restOfCircle],
        ],
        hints: [
          sameShare,
          t`Write that fraction in two ways, using the radius \(r\). Then solve for \(r\).`,
        ],
        steps: [
          [sameShare, math`\frac{${timesPi(area)}}{\pi r^2} = \frac{${timesPi(arc)}}{2\pi r}`],
          [
            t`Cancel \(\pi\). ${move.multiply('2r^2')}`,
            math`${2 * area} = ${arc}r`,
            math`r = ${r}`,
          ],
          [shareFromLength, math`\frac{${timesPi(arc)}}{2\pi(${r})} = ${frac(angle, 360)}`],
          turnStep(angle),
        ],
        where: { r },
      };
    },
    check(angle, { numbers: [area, arc] }) {
      const radius = arc / measureSector(1, angle).length;
      return near(measureSector(radius, angle).sectorArea, area);
    },
  }),

  numericChoice('sector-minus-triangle', {
    difficulty: 3,
    build(draw) {
      const height = draw.int(2, 12);
      const radius = 2 * height;
      const [chord, triangle] = [sqrt(3, radius), sqrt(3, height ** 2)];
      const sector = timesPi(frac(radius ** 2, 3));
      const subtract = t`The shaded region is the sector without triangle \(AOB\).`;
      const drawHeight = t`Join \(O\) to the midpoint \(M\) of \(\overline{AB}\). This makes two right triangles, each with \(60^\circ\) at \(O\).`;
      return {
        prompt: t`${centerO} The length of \(\overline{AB}\) is ${chord}. What is the area of the shaded region between \(\overline{AB}\) and minor arc \(AB\)?`,
        figure: sectorFigure(radius, 120, {
          segments: ['AB'],
          regions: [{ of: { sector: 'AOB' }, holes: ['AOB'] }],
        }),
        answer: math`${sector} - ${triangle}`,
        wrong: [
          [sector, t`That is the whole sector. ${subtract}`],
          [
            math`${sector} - ${sqrt(3, height ** 2 / 2)}`,
            t`That takes away only half of triangle \(AOB\).`,
          ],
          [
            math`${timesPi(radius ** 2)} - ${sqrt(3, 3 * height ** 2)}`,
            t`That uses \(AB\) as the radius.`,
          ],
        ],
        hints: [subtract, drawHeight],
        steps: [
          [drawHeight, math`AM = ${sqrt(3, height)}`],
          [t`${longLeg} ${shortLeg}`, math`OM = ${height}`, math`OA = ${radius}`],
          [
            t`${findShare} ${sectorShare}`,
            math`\frac{120}{360} \times \pi(${radius})^2 = ${sector}`,
          ],
          [triangleArea, math`\frac{1}{2} \times ${chord} \times ${height} = ${triangle}`],
          [subtract, math`${sector} - ${triangle}`],
        ],
        where: { AM: height * Math.sqrt(3), OM: height, OA: radius },
      };
    },
    check: (area, { figure }) =>
      near(area + areaOf(figure, 'AOB'), arcOf(figure, 'AOB').sectorArea),
  }),
];
