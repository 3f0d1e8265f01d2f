import {
  gridIn,
  math,
  move,
  near,
  numericChoice,
  orderSteps,
  t,
  timesPi,
} from '../../kit/index.js';
import {
  boxFigure,
  halveDiameter,
  labelled,
  radiusNotSquared,
  solidFigure,
  volumeBySlices,
} from '../shared/solids.js';

export const needs = ['area-and-perimeter', 'prisms-and-cylinders', 'zero-product'];

export const story = {
  text: t`You are making a mirror box to hang over the dance floor at a party. The box is 6 inches
    long, 4 inches wide and 3 inches tall. You will cover the whole outside with square mirror tiles,
    each 1 inch by 1 inch. It will spin in the air, so no side can be left bare. How many tiles do
    you need?`,
  picture: {
    kind: 'scene',
    description: t`A teenager has mirror tiles and a box 6 inches long, 4 wide and 3 tall.`,
    backdrop: 'desk',
    props: [
      { prop: 'teen', at: 17, look: 6, pose: 'think' },
      {
        prop: 'box',
        at: 50,
        size: 1.3,
        label: [t`${6} in long`, t`${4} in wide`, t`${3} in tall`],
      },
      { prop: 'tiles', at: 84, columns: 3, rows: 3, color: 'blue', label: t`Mirror tiles` },
    ],
  },
};

const mirrorSizes = { length: 6, width: 4, height: 3 };
const mirrorBox = (...highlight) => boxFigure(mirrorSizes, { cubes: true, highlight });

const threePairs = t`A box has three pairs of matching faces.`;
const curvedSide = t`A cylinder's curved side unrolls into a rectangle with area \(2\pi r \times h\).`;
const twoHidden = t`Where two solids touch, each one loses that area.`;

export const worked = {
  steps: [
    {
      caption: t`Each flat side of a solid is a face. The area of the whole outside is the surface area. Turn the box and count its faces.`,
      figure: mirrorBox(),
    },
    {
      math: math`2(6 \times 4) = \changed{48}`,
      caption: t`The top is 6 by 4. The bottom matches it, so count it twice.`,
      figure: mirrorBox('top', 'bottom'),
    },
    {
      math: math`2(6 \times 3) = \changed{36}`,
      caption: t`The front and the back are each 6 by 3.`,
      figure: mirrorBox('front', 'back'),
    },
    {
      math: math`2(4 \times 3) = \changed{24}`,
      caption: t`The two ends are each 4 by 3.`,
      figure: mirrorBox('left', 'right'),
    },
    {
      math: math`48 + 36 + 24 = \changed{108}`,
      caption: t`Add all six faces. The surface area is 108 square inches, so you need 108 tiles.`,
      figure: mirrorBox('top', 'bottom', 'side'),
    },
    {
      math: math`2(108) \changed{- 2(24)} = 168`,
      caption: t`What if you glue one such box on top of another? One top and one bottom are hidden, and each would take 24 tiles.`,
      figure: {
        ...solidFigure(
          t`Two matching boxes, one on top of the other.`,
          labelled('box', mirrorSizes),
          { shape: 'box', ...mirrorSizes, labels: { height: 3 } },
        ),
        arrangement: 'stacked',
      },
    },
    {
      math: math`2\pi r^2 + \changed{2\pi rh}`,
      caption: t`A can has two circles and a curved side. Think of peeling off its label. ${curvedSide}`,
      figure: {
        kind: 'geometry',
        description: t`A cylinder laid flat: a rectangle with a circle above it and a circle under it.`,
        points: {
          A: [0, 0],
          B: [2 * Math.PI, 0],
          C: [2 * Math.PI, 2],
          D: [0, 2],
          O: [1.2, 3],
          P: [2.2, 3],
          Q: [1.2, -1],
          R: [2.2, -1],
        },
        polygons: [{ of: 'ABCD', fill: true }],
        circles: ['OP', 'QR'],
        segments: [
          { of: 'AB', label: math`2\pi r` },
          { of: 'BC', label: math`h` },
          { of: 'OP', label: math`r` },
        ],
      },
    },
  ],
};

export const review = {
  points: [
    t`Surface area is the total area of the outside, in square units. ${threePairs}`,
    t`${curvedSide} Each end adds \(\pi r^2\).`,
    twoHidden,
  ],
  trap: t`A picture shows only some of the faces. Count the back and the bottom too, but leave out any that are open or glued.`,
};

const isVolume = t`That is the volume, not the surface area.`;
const visibleOnly = t`That counts only three faces. There are six.`;
const sixSquares = t`A cube has six equal square faces.`;
const addParts = t`Add the parts.`;

/** A second route: how fast the volume grows as a coat of paint thickens. Exact for these solids. */
function surfaceByCoating({ shape, ...sizes }) {
  const coated = (thickness) => {
    const grown = Object.entries(sizes).map(([name, size]) => [
      name,
      size + (name === 'radius' ? thickness : 2 * thickness),
    ]);
    return volumeBySlices({ shape, ...Object.fromEntries(grown) });
  };
  return (8 * (coated(1) - coated(-1)) - (coated(2) - coated(-2))) / 12;
}

export const templates = [
  numericChoice('box-surface', {
    difficulty: 1,
    build(draw) {
      const [width, height] = draw.distinct(2, 3, 6);
      const length = draw.int(7, 10);
      const [top, front, end] = [length * width, length * height, width * height];
      const total = 2 * (top + front + end);
      return {
        prompt: t`What is the surface area, in square units, of the right rectangular prism shown?`,
        figure: boxFigure({ length, width, height }),
        answer: total,
        wrong: [
          [total / 2, visibleOnly],
          [top * height, isVolume],
          [total - top, t`That leaves out the bottom.`],
        ],
        hints: [t`${threePairs} Start with the top and the bottom.`],
        steps: [
          t`The top and the bottom make \(2(${length} \times ${width}) = ${2 * top}\).`,
          t`The front and the back make \(2(${length} \times ${height}) = ${2 * front}\).`,
          t`The two ends make \(2(${width} \times ${height}) = ${2 * end}\).`,
          [addParts, math`${2 * top} + ${2 * front} + ${2 * end} = ${total}`],
        ],
      };
    },
    check: (area, { figure }) =>
      near(area, surfaceByCoating({ shape: 'box', ...figure.solids[0].labels })),
  }),

  numericChoice('cube-surface', {
    difficulty: 1,
    build(draw) {
      const edge = draw.int(2, 15);
      const face = edge ** 2;
      const oneFace = t`Find the area of one face.`;
      return {
        prompt: t`Each edge of a cube is ${edge} centimeters long. What is its surface area, in square centimeters?`,
        answer: 6 * face,
        wrong: [
          [edge ** 3, isVolume],
          [3 * face, visibleOnly],
          [face, t`That is the area of one face.`],
          [12 * face, t`That multiplies by the 12 edges. ${sixSquares}`],
        ],
        hints: [oneFace],
        steps: [
          [oneFace, math`${edge} \times ${edge} = ${face}`],
          [sixSquares, math`6 \times ${face} = ${6 * face}`],
        ],
      };
    },
    check: (area, { numbers: [edge] }) => near(area, surfaceByCoating({ shape: 'cube', edge })),
  }),

  orderSteps('steps-for-a-cylinder', {
    difficulty: 2,
    build(draw) {
      const [radius, height] = draw.distinct(2, 3, 9);
      const [ends, side] = [2 * radius ** 2, 2 * radius * height];
      const squareIt = t`Square the result.`;
      const bothEnds = t`Multiply by \(2\pi\) to cover both ends.`;
      const addSide = t`Add the curved side, ${timesPi(side)}.`;
      return {
        prompt: t`A closed cylinder has diameter ${2 * radius} and height ${height}. Start from the diameter, and put the steps for finding the surface area in order.`,
        answer: [
          t`Divide by 2.`.means((value) => value / 2),
          squareIt.means((value) => value ** 2),
          bothEnds.means((value) => value * 2 * Math.PI),
          addSide.means((value) => value + side * Math.PI),
        ],
        hints: [t`Each end adds \(\pi r^2\).`],
        steps: [
          [halveDiameter, math`${2 * radius} \div 2 = ${radius}`],
          [squareIt, math`${radius}^2 = ${radius ** 2}`],
          [bothEnds, math`${radius ** 2} \times 2\pi = ${ends}\pi`],
          [addSide, math`${ends}\pi + ${side}\pi = ${ends + side}\pi`],
        ],
      };
    },
    check: (steps, { numbers: [diameter, height] }) =>
      near(
        steps.reduce((value, step) => step(value), diameter),
        surfaceByCoating({ shape: 'cylinder', radius: diameter / 2, height }),
      ),
  }),

  numericChoice('open-cylinder', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [radius, height] = [draw.int(3, 6), draw.int(8, 14)];
      const [bottom, side] = [radius ** 2, 2 * radius * height];
      return {
        prompt: t`A pencil cup is a right circular cylinder with a bottom but no top. Its radius is ${radius} centimeters and its height is ${height} centimeters. How many square centimeters of paper exactly cover its outside, including the bottom?`,
        answer: timesPi(bottom + side),
        wrong: [
          [timesPi(2 * bottom + side), t`That counts a top, but the cup is open.`],
          [timesPi(side), t`That leaves out the bottom.`],
          [timesPi(bottom * height), isVolume],
        ],
        hints: [t`The paper covers one circle and the curved side.`],
        steps: [
          t`The bottom has area \(\pi \times ${radius}^2 = ${bottom}\pi\).`,
          [curvedSide, math`2\pi \times ${radius} \times ${height} = ${side}\pi`],
          [addParts, math`${bottom}\pi + ${side}\pi = ${bottom + side}\pi`],
        ],
      };
    },
    check(area, { numbers: [radius, height] }) {
      const lid = surfaceByCoating({ shape: 'cylinder', radius, height: 0 }) / 2;
      return near(area + lid, surfaceByCoating({ shape: 'cylinder', radius, height }));
    },
  }),

  numericChoice('glued-cubes', {
    difficulty: 2,
    build(draw) {
      const small = draw.int(2, 6);
      const large = small + draw.int(2, 4);
      const [apart, patch] = [6 * (large ** 2 + small ** 2), small ** 2];
      const asIfApart = t`First add the surface areas as if the cubes were apart.`;
      return {
        prompt: t`Cubes with edges of ${large} and ${small} inches are glued together as shown. What is the total surface area, in square inches, of the new solid?`,
        figure: {
          ...solidFigure(
            t`The smaller cube sits in the middle of the larger cube's top face.`,
            labelled('cube', { edge: large }),
            labelled('cube', { edge: small }),
          ),
          arrangement: 'stacked',
        },
        answer: apart - 2 * patch,
        wrong: [
          [apart, t`That counts the glued squares. ${twoHidden}`],
          [apart - patch, t`That removes only one glued square. ${twoHidden}`],
          [large ** 3 + small ** 3, isVolume],
        ],
        hints: [t`${asIfApart} What does the glue hide?`],
        steps: [
          [asIfApart, math`6 \times ${large}^2 + 6 \times ${small}^2 = ${apart}`],
          t`They touch on a square with area \(${small}^2 = ${patch}\).`,
          [twoHidden, math`${apart} - 2 \times ${patch} = ${apart - 2 * patch}`],
        ],
      };
    },
    check(area, { numbers: [large, small] }) {
      const [seenFromAbove, seenFromOneSide] = [large ** 2, large ** 2 + small ** 2];
      return near(area, 2 * seenFromAbove + 4 * seenFromOneSide);
    },
  }),

  gridIn('sliced-cube', {
    difficulty: 3,
    build(draw) {
      const [pieces, s] = [draw.int(3, 6), draw.int(4, 12)];
      const cuts = pieces - 1;
      const squares = 6 + 2 * cuts;
      const eachCut = t`Each cut uncovers two new squares, as big as a face of the cube.`;
      return {
        prompt: t`A cube is sliced into ${pieces} identical rectangular prisms by cuts parallel to its top face. The surface areas of the prisms add up to ${squares * s ** 2} square inches. What was the cube's volume, in cubic inches?`,
        answer: s ** 3,
        wrong: [
          [s, t`That is the length of one edge.`],
          [s ** 2, t`That is the area of one face.`],
          [6 * s ** 2, t`That is the cube's surface area, not its volume.`],
        ],
        hints: [eachCut, t`Making ${pieces} pieces takes ${cuts} cuts. Count all the squares.`],
        steps: [
          t`${sixSquares} ${eachCut}`,
          [
            t`Making ${pieces} pieces takes ${cuts} cuts. Count all the squares.`,
            math`6 + 2 \times ${cuts} = ${squares}`,
          ],
          [t`Find the area of one face.`, math`${squares * s ** 2} \div ${squares} = ${s ** 2}`],
          t`The edge is \(\sqrt{${s ** 2}} = ${s}\), so the volume is \(${s}^3 = ${s ** 3}\).`,
        ],
      };
    },
    check(volume, { numbers: [pieces, total] }) {
      const edge = Math.cbrt(volume);
      const slice = { shape: 'box', length: edge, width: edge, height: edge / pieces };
      return edge > 0 && near(pieces * surfaceByCoating(slice), total);
    },
  }),

  numericChoice('volume-from-surface', {
    difficulty: 3,
    build(draw) {
      const [r, height] = draw.distinct(2, 2, 12);
      draw.require(r > 2 && r <= 2 * height && r ** 2 % height === 0);
      const half = r * (r + height);
      const writeSurface = t`Write the surface area using \(r\): two circles and the curved side.`;
      return {
        prompt: t`A right circular cylinder has a height of ${height} meters and a total surface area of ${timesPi(2 * half)} square meters. What is its volume, in cubic meters?`,
        answer: timesPi(r ** 2 * height),
        wrong: [
          [
            timesPi((half / height) ** 2 * height),
            t`That treats the whole surface as the curved side. The two ends count too.`,
          ],
          [
            timesPi((r + height) ** 2 * height),
            t`That uses ${r + height} as the radius. The factor \(r + ${r + height}\) gives a negative solution.`,
          ],
          [timesPi(4 * r ** 2 * height), t`That squares the diameter instead of the radius.`],
          [timesPi(r * height), radiusNotSquared],
        ],
        hints: [writeSurface, t`${move.divide('2\\pi')} Get 0 on one side, then factor.`],
        steps: [
          [writeSurface, math`2\pi r^2 + 2\pi r \times ${height} = ${2 * half}\pi`],
          [move.divide('2\\pi'), math`r^2 + ${height}r = ${half}`],
          [
            t`Get 0 on one side, then factor.`,
            math`r^2 + ${height}r - ${half} = 0`,
            math`(r - ${r})(r + ${r + height}) = 0`,
          ],
          t`A radius is positive, so \(r = ${r}\).`,
          t`The cylinder holds \(\pi \times ${r}^2 \times ${height} = ${r ** 2 * height}\pi\).`,
        ],
        where: { r },
      };
    },
    check(volume, { numbers: [height, area] }) {
      const radius = Math.sqrt(volume / (Math.PI * height));
      return near(area, surfaceByCoating({ shape: 'cylinder', radius, height }));
    },
  }),
];
