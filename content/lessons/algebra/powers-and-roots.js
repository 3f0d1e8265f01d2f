import { areaOf, lengthOf, rectangle } from '../../../src/figures/geometry/index.js';
import {
  ask,
  gridIn,
  matchPairs,
  math,
  mcq,
  near,
  numericChoice,
  read,
  t,
  valueOf,
} from '../../kit/index.js';
import { isValueOfPrompt } from '../shared/foundations.js';

export const needs = ['order-of-operations'];

export const story = {
  text: t`Your art class is covering a wall with square designs made of small tiles. Your design is 5 tiles
    wide and 5 tiles tall. How many tiles do you need? A friend has the opposite problem: a box of
    36 tiles, and a plan to use them all in one square. How many tiles wide will that square be?`,
  picture: {
    kind: 'scene',
    description: t`A teenager points at a square design that is 5 tiles wide. A box holds 36 tiles.`,
    backdrop: 'classroom',
    props: [
      { prop: 'teen', at: 15, look: 8, pose: 'point' },
      {
        prop: 'tiles',
        at: 50,
        up: 18,
        size: 1.2,
        columns: 5,
        rows: 5,
        color: 'teal',
        width: t`${5} tiles`,
      },
      { prop: 'box', at: 84, label: t`${36} tiles` },
    ],
  },
};

const square = (side, label, inside) => ({
  kind: 'geometry',
  points: rectangle('ABCD', side, side),
  polygons: [{ of: 'ABCD', fill: true, ...inside }],
  segments: [
    { of: 'AB', label },
    { of: 'BC', label },
  ],
});

const tiledSquare = (side) => ({
  ...square(side, side, { grid: true }),
  description: t`A square of tiles, with ${side} along each side.`,
});

const squareOfArea = (side) => ({
  ...square(side, math`?`, { label: side ** 2 }),
  description: t`A square with an area of ${side ** 2} and an unknown side.`,
});

export const worked = {
  steps: [
    {
      math: math`5 \times 5 = \changed{25}`,
      caption: t`Your design has 5 rows of 5 tiles, so you need 25. The number of squares that cover a shape is called its area.`,
      figure: tiledSquare(5),
    },
    {
      math: math`5^{\changed{2}} = 25`,
      caption: t`The short way to write \(5 \times 5\) is \(5^2\), read "5 squared". This is called a power. The raised exponent counts the copies of 5 that are multiplied.`,
    },
    {
      math: math`\square \times \square = 36`,
      caption: t`Your friend knows the area and needs the side. Which number times itself makes 36? It is not half of 36, because \(18 \times 18 = 324\).`,
      figure: squareOfArea(6),
    },
    {
      math: math`\changed{6} \times \changed{6} = 36`,
      caption: t`A side of 5 uses only 25 tiles, so try 6. It fits: the square is 6 tiles wide.`,
      figure: tiledSquare(6),
    },
    {
      math: math`\changed{\sqrt{36}} = 6`,
      caption: t`We call 6 the square root of 36, and write it with this sign. A square root undoes squaring.`,
    },
    {
      math: math`4^{\changed{3}} = 4 \times 4 \times 4 = 64`,
      caption: t`An exponent of 3 multiplies three copies. We read \(4^3\) as "4 cubed", because it counts the blocks in a cube: 4 layers of 16.`,
      figure: {
        kind: 'solid',
        description: t`A cube of blocks, with 4 along each edge.`,
        solids: [{ shape: 'cube', edge: 4, cubes: true, labels: { edge: 4 } }],
      },
    },
    {
      math: math`\changed{\sqrt[3]{64}} = 4`,
      caption: t`A root sign with a small 3 is a cube root. It undoes cubing, from 64 blocks back to an edge of 4.`,
    },
  ],
};

const countsCopies = t`The exponent counts how many copies of the number are multiplied.`;
const rootAsks = (number) => t`Which positive number times itself makes \(${number}\)?`;

export const review = {
  points: [
    t`${countsCopies} So \(2^3 = 2 \times 2 \times 2 = 8\).`,
    t`A square root undoes squaring: \(\sqrt{49} = 7\). A cube root undoes cubing: \(\sqrt[3]{8} = 2\).`,
    t`These squares are worth knowing: 1, 4, 9, 16, 25, 36, 49, 64, 81, 100, 121, 144.`,
  ],
  trap: t`Squaring is not doubling, and a square root is not half. \(5^2\) is 25, not 10. \(\sqrt{36}\) is 6, not 18.`,
};

const halves = (number) => t`That takes half of \(${number}\). ${rootAsks(number)}`;
const squared = (base) => math`${base}^2 = ${base} \times ${base} = ${base ** 2}`;
const cubed = (base) => math`${base}^3 = ${base} \times ${base} \times ${base} = ${base ** 3}`;
const rootStep = (root) =>
  t`Since \(${root} \times ${root} = ${root ** 2}\), the square root is \(\sqrt{${root ** 2}} = ${root}\).`;

export const templates = [
  numericChoice('square-a-number', {
    difficulty: 1,
    build(draw) {
      const side = draw.int(3, 12);
      return {
        prompt: ask.valueOf(math`${side}^2`),
        figure: tiledSquare(side),
        answer: side ** 2,
        wrong: [
          [side * 2, t`That is \(${side} \times 2\). ${countsCopies}`],
          [side + 2, t`That is \(${side} + 2\). ${countsCopies}`],
          [side * 4, t`That is the distance around the square. Count the tiles that cover it.`],
        ],
        hints: [t`How many rows does the square have, and how many tiles are in each row?`],
        steps: [t`${countsCopies} Here that is two copies of \(${side}\).`, squared(side)],
      };
    },
    check: (value, { figure }) => near(value, areaOf(figure, 'ABCD')),
  }),

  gridIn('side-from-area', {
    difficulty: 1,
    build(draw) {
      const side = draw.pick([3, 5, 7, 8, 9, 10, 11, 12, 13, 15]);
      const area = side ** 2;
      return {
        prompt: t`A square has an area of ${area} square meters. What is the length of one side, in meters?`,
        figure: squareOfArea(side),
        answer: side,
        wrong: [
          [area / 2, halves(area)],
          [area / 4, t`That shares the area among the 4 sides. ${rootAsks(area)}`],
        ],
        hints: [rootAsks(area)],
        steps: [
          t`The area is the side times itself. So the side is the square root of the area.`,
          rootStep(side),
        ],
      };
    },
    check: (side, { figure }) => near(side, lengthOf(figure, 'AB')),
  }),

  matchPairs('read-the-signs', {
    difficulty: 1,
    build(draw) {
      const base = draw.int(3, 10);
      return {
        prompt: ask.matchValues,
        answer: [
          [math`${base}^2`, base ** 2],
          [math`${base}^3`, base ** 3],
          [math`${base} \times 3`, base * 3],
          [math`\sqrt[3]{${base ** 3}}`, base],
        ],
        hints: [t`Write each power out as a multiplication.`],
        steps: [
          [countsCopies, squared(base), cubed(base)],
          [
            t`With a times sign, the three copies are added instead.`,
            math`${base} \times 3 = ${base} + ${base} + ${base} = ${3 * base}`,
          ],
          [t`A cube root undoes cubing.`, math`\sqrt[3]{${base ** 3}} = ${base}`],
        ],
      };
    },
    check: (expression, value) => near(valueOf(expression), valueOf(value)),
  }),

  mcq('root-between-whole-numbers', {
    difficulty: 2,
    build(draw) {
      const low = draw.int(4, 9);
      const high = low + 1;
      const number = draw.int(low ** 2 + 1, high ** 2 - 1);
      const between = (first) => t`Between ${first} and ${first + 1}`;
      const covers = (first) =>
        t`Those are the square roots of ${first ** 2} and ${(first + 1) ** 2}, and ${number} is not between them.`;
      draw.require(number % 2 === 1);
      return {
        prompt: t`Where is \(\sqrt{${number}}\) on a number line?`,
        answer: between(low),
        wrong: [
          [between((number - 1) / 2), halves(number)],
          [between(low - 1), covers(low - 1)],
          [between(high), covers(high)],
        ],
        hints: [
          t`Square a few whole numbers. Which squares are just under and just over ${number}?`,
        ],
        steps: [
          [t`Find the squares on each side of ${number}.`, squared(low), squared(high)],
          t`Since ${number} is between ${low ** 2} and ${high ** 2}, its square root is between ${low} and ${high}.`,
        ],
      };
    },
    check(option, { numbers: [root] }) {
      const [low, high] = read(option).numbers;
      return low < root && root < high;
    },
  }),

  numericChoice('under-the-root-first', {
    difficulty: 2,
    build(draw) {
      const [long, ...others] = draw.pick([
        [5, 3, 4],
        [10, 6, 8],
        [13, 5, 12],
        [15, 9, 12],
        [17, 8, 15],
        [20, 12, 16],
      ]);
      const [short, root] = draw.shuffle(others);
      const inside = root ** 2;
      return {
        prompt: ask.valueOf(math`\sqrt{${long}^2 - ${short}^2}`),
        answer: root,
        wrong: [
          [
            long - short,
            t`That takes each root separately. Finish the subtraction before you take the root.`,
          ],
          [inside, t`That stops one step early. You still need to take the square root.`],
          [inside / 2, halves(inside)],
        ],
        hints: [t`A root sign works like parentheses. Work out everything under it first.`],
        steps: [
          [t`Start under the root sign, with the exponents.`, squared(long), squared(short)],
          [t`Subtract.`, math`${long ** 2} - ${short ** 2} = ${inside}`],
          rootStep(root),
        ],
      };
    },
    check: isValueOfPrompt,
  }),

  numericChoice('grow-the-cube', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [edge, extra] = [draw.int(3, 7), draw.int(2, 3)];
      const newEdge = edge + extra;
      const [blocks, newBlocks] = [edge ** 3, newEdge ** 3];
      return {
        prompt: t`In a video game, a solid cube is built from ${blocks} identical cube-shaped blocks. How many more blocks are needed to make a solid cube whose edges are ${extra} blocks longer?`,
        answer: newBlocks - blocks,
        wrong: [
          [newBlocks, t`That is the whole new cube. ${blocks} of its blocks are already there.`],
          [extra ** 3, t`That cubes only the extra length. Cube the whole new edge.`],
          [edge ** 2 * extra, t`That makes the cube taller, but not longer or wider.`],
          [
            newEdge ** 2 - edge ** 2,
            t`That squares the edges, which counts only one layer of each cube.`,
          ],
        ],
        hints: [
          t`First find the edge. Which number, cubed, makes ${blocks}?`,
          t`The edge grows from ${edge} to ${newEdge}. How many blocks are in the new cube?`,
        ],
        steps: [
          [t`The edge is the cube root of ${blocks}, which is ${edge}.`, cubed(edge)],
          [
            t`The new edge is \(${edge} + ${extra} = ${newEdge}\). Cube it to count the blocks.`,
            cubed(newEdge),
          ],
          [
            t`Subtract the blocks that are already there.`,
            math`${newBlocks} - ${blocks} = ${newBlocks - blocks}`,
          ],
        ],
      };
    },
    check: (more, { numbers: [blocks, extra] }) =>
      near(Math.cbrt(blocks + more) - Math.cbrt(blocks), extra),
  }),
];
