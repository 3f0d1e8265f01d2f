import {
  ask,
  frac,
  gcd,
  gridIn,
  holds,
  lcm,
  math,
  move,
  multiSelect,
  near,
  numericChoice,
  read,
  slip,
  t,
} from '../../kit/index.js';
import {
  areDistinct,
  areWhole,
  gatherSteps,
  openParentheses,
} from '../shared/linearEquationSteps.js';
import { tableOfValues } from '../shared/linearFunctions.js';

export const needs = ['equivalent-fractions', 'multiplying-fractions', 'multi-step-equations'];

export const story = {
  text: t`You are painting a wall of your room green. The shade you like takes 2 cups of blue paint
    for every 3 cups of yellow. A comparison like this is called a ratio: 2 to 3. The wall needs
    30 cups of green paint in all. How many cups of blue do you need?`,
  picture: {
    kind: 'scene',
    description: t`A teenager mixes 2 cups of blue paint with 3 cups of yellow, and needs 30 cups of green.`,
    backdrop: 'room',
    props: [
      { prop: 'paintCan', id: 'blue', at: 13, color: 'blue', label: t`2 cups blue` },
      {
        prop: 'paintCan',
        id: 'yellow',
        at: 36,
        size: 1.2,
        color: 'yellow',
        label: t`3 cups yellow`,
      },
      { prop: 'bucket', at: 62, size: 1.4, color: 'green' },
      {
        prop: 'teen',
        at: 87,
        look: 4,
        pose: 'think',
        flip: true,
        says: t`I need 30 cups of green.`,
      },
    ],
  },
};

const paintTable = (rows, highlight) => ({
  kind: 'table',
  description: t`Cups of blue paint, of yellow paint and in total.`,
  head: [t`Blue`, t`Yellow`, t`Total`],
  rows,
  highlight: [highlight],
});
const oneBatch = [2, 3, 5];
const twoBatches = [4, 6, 10];
const unknown = t`?`;

const crossMultiply = t`Cross multiply: multiply each top by the other bottom.`;

export const worked = {
  where: { b: 12 },
  steps: [
    {
      math: math`2 + 3 = \changed{5}`,
      caption: t`The ratio compares two parts, but the 30 cups are a total. So add the parts. One batch makes 5 cups.`,
      figure: paintTable([oneBatch], { row: 0, column: 2 }),
    },
    {
      caption: t`Two batches double every number, and the shade stays the same. Amounts that keep the same ratio are called proportional.`,
      figure: paintTable([oneBatch, twoBatches], { row: 1 }),
    },
    {
      math: math`30 \div 5 = \changed{6}`,
      caption: t`To get 30 cups, you need 6 batches. This multiplier is called the scale factor.`,
      figure: paintTable([oneBatch, twoBatches, [unknown, unknown, 30]], { row: 2, column: 2 }),
    },
    {
      math: [math`2 \times 6 = \changed{12}`, math`3 \times 6 = \changed{18}`],
      caption: t`Multiply both parts by 6. You need 12 cups of blue. ${move.check(math`12 + 18 = 30`)}`,
      figure: paintTable([oneBatch, twoBatches, [12, 18, 30]], { row: 2 }),
    },
    {
      math: math`\frac{b}{30} = \frac{2}{5}`,
      caption: t`Here is a second way. Call the cups of blue \(b\). Blue over total is the same in every row. Two equal ratios make a proportion.`,
    },
    {
      math: [math`\changed{5}b = 2 \times \changed{30}`, math`b = 12`],
      caption: t`${crossMultiply} ${move.divide(5)}`,
    },
  ],
};

export const review = {
  points: [
    t`To keep a ratio, multiply or divide both parts by the same number. Adding the same number does not work.`,
    t`In a proportion, keep the same order on both sides. ${crossMultiply}`,
  ],
  trap: t`In a ratio of 2 to 3, the first part is \(\frac{2}{5}\) of the total, not \(\frac{2}{3}\).`,
};

const findScale = t`Divide to find the scale factor.`;
const useScale = t`Multiply by the scale factor.`;
const onlyScale = (part) => t`That is the scale factor. Multiply it by \(${part}\).`;
const addsSame = t`That adds the same amount to both numbers. To keep a ratio, multiply instead.`;
const reversed = t`That uses the ratio in the wrong order.`;
const writeProportion = t`Write a proportion, with the same order on both sides.`;

const ratio = (first, second) => t`${first} to ${second}`;

function drawRatio(draw, from, to) {
  const parts = draw.distinct(2, from, to);
  draw.require(gcd(...parts) === 1);
  return parts;
}

export const templates = [
  numericChoice('part-of-a-total', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [red, white] = drawRatio(draw, 2, 7);
      const scale = white * draw.int(1, 4);
      const batch = red + white;
      const total = batch * scale;
      draw.require(total <= 150);
      const partAsWhole = [
        (total * red) / white,
        t`That takes ${frac(red, white)} of the total. Red beads are ${red} out of every ${batch}.`,
      ];
      return {
        prompt: t`A necklace has ${total} beads, and each is red or white. The ratio of red beads to white beads is ${red} to ${white}. How many beads are red?`,
        answer: red * scale,
        wrong: [
          ...(red < white ? [partAsWhole] : []),
          [white * scale, t`That is the number of white beads.`],
          [scale, onlyScale(red)],
          [total - white, t`That counts only ${white} white beads in the whole necklace.`],
          [red, t`That is the number of red beads in only one batch.`],
        ],
        hints: [
          t`One batch has ${red} red beads and ${white} white beads. How many batches make ${total}?`,
        ],
        steps: [
          [t`Add the parts to get one batch.`, math`${red} + ${white} = ${batch}`],
          [findScale, math`${total} \div ${batch} = ${scale}`],
          [useScale, math`${red} \times ${scale} = ${red * scale}`],
        ],
      };
    },
    check: (count, { numbers: [total, red, white] }) => near(count / (total - count), red / white),
  }),

  gridIn('map-scale', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [onMap, scale] = [draw.int(2, 4), draw.int(3, 8)];
      const actual = draw.pick([5, 15, 25, 35]);
      const length = onMap * scale;
      draw.require(areDistinct(scale, actual, length));
      return {
        prompt: t`On a map, ${onMap} centimeters represent ${actual} kilometers. A road is ${length} centimeters long on the map. What is its actual length, in kilometers?`,
        answer: actual * scale,
        wrong: [
          [actual + length - onMap, addsSame],
          [scale, onlyScale(actual)],
          [actual * length, slip.stopsBeforeDividing(onMap)],
        ],
        hints: [t`How many times does ${onMap} fit into ${length}?`],
        steps: [
          [findScale, math`${length} \div ${onMap} = ${scale}`],
          [useScale, math`${actual} \times ${scale} = ${actual * scale}`],
        ],
      };
    },
    check: (distance, { numbers: [onMap, actual, length] }) =>
      near(distance * onMap, actual * length),
  }),

  multiSelect('equal-ratios', {
    difficulty: 1,
    build(draw) {
      const [a, b] = drawRatio(draw, 2, 7);
      const [shown, other] = draw.distinct(2, 2, 5);
      const added = draw.int(2, 5);
      const [first, second] = [a * shown, b * shown];
      return {
        prompt: t`Select every ratio that is equal to ${first} to ${second}.`,
        answer: [ratio(a, b), ratio(a * other, b * other)],
        wrong: [
          [ratio(first + added, second + added), addsSame],
          [ratio(b, a), reversed],
          [ratio(a, a + b), t`That compares the first part with the total.`],
        ],
        hints: [t`Which number divides both ${first} and ${second}?`],
        steps: [
          t`Divide both parts by ${shown} to get ${a} to ${b}.`,
          t`Multiply both of those by ${other} to get ${a * other} to ${b * other}.`,
        ],
      };
    },
    check(option, { numbers: [first, second] }) {
      const [a, b] = read(option).numbers;
      return a * second === b * first;
    },
  }),

  numericChoice('proportional-table', {
    difficulty: 2,
    build(draw) {
      const [a, b] = drawRatio(draw, 2, 7);
      const [middle, last] = [draw.int(2, 3), draw.int(4, 9)];
      const [k, y] = [a * last, b * last];
      return {
        prompt: t`In the table, \(y\) is proportional to \(x\). ${ask.valueOf('k')}`,
        figure: tableOfValues('y', [
          [a, b],
          [a * middle, b * middle],
          [math`k`, y],
        ]),
        answer: k,
        wrong: [
          [a + y - b, addsSame],
          [frac(y * b, a), reversed],
          [last, onlyScale(a)],
          [a * y, slip.stopsBeforeDividing(b)],
        ],
        hints: [t`The ratio of \(x\) to \(y\) is the same in every row.`],
        where: { k },
        steps: [
          [writeProportion, math`\frac{k}{${y}} = \frac{${a}}{${b}}`],
          [crossMultiply, math`${b}k = ${a} \times ${y} = ${a * y}`],
          [move.divide(b), math`k = ${k}`],
        ],
      };
    },
    check: (k, { figure: { rows } }) => near(rows[2][1] / k, rows[1][1] / rows[1][0]),
  }),

  numericChoice('grow-and-keep-the-ratio', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [wide, high] = drawRatio(draw, 2, 7);
      const scale = wide * draw.int(2, 4);
      const growth = high * scale;
      draw.require(growth <= 60);
      return {
        prompt: t`The ratio of a poster's width to its height is ${wide} to ${high}. A designer increases the height by ${growth} centimeters. By how many centimeters must the width increase to keep this ratio?`,
        answer: wide * scale,
        wrong: [
          [growth, addsSame],
          [(growth * high) / wide, reversed],
          [scale, onlyScale(wide)],
          [growth * wide, slip.stopsBeforeDividing(high)],
        ],
        hints: [t`The two increases must also be in the ratio ${wide} to ${high}.`],
        steps: [
          t`Every ${high} centimeters of extra height need ${wide} centimeters of extra width.`,
          [findScale, math`${growth} \div ${high} = ${scale}`],
          [useScale, math`${wide} \times ${scale} = ${wide * scale}`],
        ],
      };
    },
    check: (extra, { numbers: [wide, high, growth] }) =>
      near((10 * wide + extra) / (10 * high + growth), wide / high),
  }),

  numericChoice('link-two-ratios', {
    difficulty: 3,
    build(draw) {
      const [[a, b], [c, d]] = [drawRatio(draw, 2, 7), drawRatio(draw, 2, 9)];
      const yParts = lcm(b, c);
      const [xParts, zParts] = [(a * yParts) / b, (d * yParts) / c];
      const [gap, scale] = [zParts - xParts, draw.int(2, 7)];
      const allParts = xParts + yParts + zParts;
      draw.require(gap > 1 && yParts > Math.max(b, c) && allParts < 80);
      const total = math`x + y + z`;
      return {
        prompt: t`The ratio of \(x\) to \(y\) is ${a} to ${b}, and the ratio of \(z\) to \(y\) is ${d} to ${c}. ${ask.ifThenValueOf(math`z - x = ${gap * scale}`, total)}`,
        answer: allParts * scale,
        wrong: [
          [allParts, t`That adds the parts but leaves out the scale factor.`],
          [yParts * scale, slip.otherValue('y', total)],
          [(xParts + zParts) * scale, slip.otherValue('x + z', total)],
          [(allParts + yParts) * scale, t`That counts \(y\) twice, once for each ratio.`],
        ],
        hints: [
          t`Both ratios include \(y\). Scale them so that \(y\) has the same number of parts in each.`,
          t`Give \(y\) ${yParts} parts. How many parts is \(z - x\)?`,
        ],
        steps: [
          t`Multiply the first ratio by ${yParts / b} and the second by ${yParts / c}. Now \(x\), \(y\) and \(z\) have ${xParts}, ${yParts} and ${zParts} parts.`,
          [t`Count the parts in \(z - x\).`, math`${zParts} - ${xParts} = ${gap}`],
          [findScale, math`${gap * scale} \div ${gap} = ${scale}`],
          [
            t`Count the parts in \(${total}\).`,
            math`${xParts} + ${yParts} + ${zParts} = ${allParts}`,
          ],
          [useScale, math`${allParts} \times ${scale} = ${allParts * scale}`],
        ],
      };
    },
    check(total, { numbers: [a, b, d, c], equations }) {
      const y = total / (a / b + 1 + d / c);
      return holds(equations, { x: (y * a) / b, z: (y * d) / c });
    },
  }),

  gridIn('ratio-after-a-move', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [[a, b], [c, d]] = [drawRatio(draw, 2, 7), drawRatio(draw, 2, 7)];
      const x = draw.int(4, 16);
      const moved = (x * (a * d - b * c)) / (c + d);
      draw.require(areWhole(moved) && moved > 1 && moved < 20 && a + b !== c + d);
      const [singers, dancers] = [math`${a}x - ${moved}`, math`${b}x + ${moved}`];
      const nameGroups = t`Call the scale factor \(x\). At first there are \(${a}x\) singers and \(${b}x\) dancers.`;
      const bothChange = t`One group loses ${moved} people, and the other gains them.`;
      return {
        prompt: t`In a show, the ratio of singers to dancers was ${a} to ${b}. After ${moved} singers became dancers instead, the ratio was ${c} to ${d}. How many singers are there now?`,
        answer: a * x - moved,
        wrong: [
          [a * x, t`That is the number of singers before the change.`],
          [b * x + moved, t`That is the number of dancers now.`],
        ],
        hints: [nameGroups, t`${bothChange} ${writeProportion}`],
        where: { x },
        steps: [
          nameGroups,
          [bothChange, math`\frac{${singers}}{${dancers}} = \frac{${c}}{${d}}`],
          [crossMultiply, math`${d}(${singers}) = ${c}(${dancers})`],
          [openParentheses, math`${a * d}x - ${d * moved} = ${b * c}x + ${c * moved}`],
          ...gatherSteps([a * d, -d * moved], [b * c, c * moved]),
          [t`Count the singers who are left.`, math`${a}(${x}) - ${moved} = ${a * x - moved}`],
        ],
      };
    },
    check: (singers, { numbers: [a, b, moved, c, d] }) =>
      near((singers + moved) * b, ((singers * d) / c - moved) * a),
  }),
];
