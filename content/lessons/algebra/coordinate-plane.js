import {
  ask,
  gridIn,
  list,
  matchPairs,
  math,
  mcq,
  near,
  numericChoice,
  point,
  slip,
  t,
  valueOf,
} from '../../kit/index.js';

export const needs = ['signed-numbers', 'powers-and-roots'];

export const story = {
  text: t`You lose your friend at a street festival. You wait at the fountain, and your friend sends a pin on the
    map. The pin is 3 squares to the right of the fountain and 2 squares down. Each square stands for
    20 meters. How can just two numbers say exactly where your friend is?`,
  picture: {
    kind: 'scene',
    description: t`A street map. A friend's pin is 3 squares to the right of a fountain and 2 squares down. Each square is 20 meters.`,
    backdrop: 'map',
    props: [
      { prop: 'fountain', at: 30, up: 40, size: 0.5 },
      { prop: 'teen', at: 14, up: 40, size: 0.6, look: 2, pose: 'phone' },
      { prop: 'pin', at: 60, up: 20, color: 'red', label: t`Friend` },
      { prop: 'stall', at: 85, up: 51, size: 0.4 },
      { prop: 'foodTruck', at: 84, up: 3, size: 0.4 },
    ],
    arrows: [
      { from: [30, 40], to: [60, 40], style: 'dotted' },
      { from: [60, 40], to: [60, 31], style: 'dotted' },
    ],
    notes: [{ text: t`Each square: 20 m`, at: 27, up: 8 }],
  },
};

const plane = (description, step, parts) => ({
  kind: 'graph',
  description,
  x: { range: [-5 * step, 5 * step], step },
  y: { range: [-5 * step, 5 * step], step },
  ...parts,
});

const festivalMap = (parts) =>
  plane(
    t`The map as a grid, with the fountain at \((0, 0)\) and grid lines 20 meters apart.`,
    20,
    parts,
  );
const fountain = { at: [0, 0], label: t`Fountain` };
const across = { from: [0, 0], to: [60, 0], arrow: true, color: 'rust' };
const down = { from: [60, 0], to: [60, -40], arrow: true, color: 'rust' };
const meterSlider = { range: [-80, 80], step: 20 };

const xThenY = t`The first number is \(x\), left or right. The second is \(y\), up or down.`;
const signsOfMoves = t`Right and up are positive. Left and down are negative.`;

export const worked = {
  where: { x: 60, y: -40 },
  steps: [
    {
      caption: t`Draw two number lines through the fountain. The \(x\)-axis runs across, and the \(y\)-axis runs up and down. They cross at zero, the origin. This grid is the \(xy\)-plane.`,
      figure: festivalMap({ points: [fountain] }),
    },
    {
      math: math`x = 3 \times 20 = \changed{60}`,
      caption: t`Always go across first. Your friend is 3 squares to the right, and each square is worth 20. What one square is worth is called the scale.`,
      figure: festivalMap({ points: [fountain], segments: [across] }),
    },
    {
      math: math`y = -2 \times 20 = \changed{-40}`,
      caption: t`Then go 2 squares down. ${signsOfMoves}`,
      figure: festivalMap({ points: [fountain], segments: [across, down] }),
    },
    {
      math: math`(x, y) = \changed{(60, -40)}`,
      caption: t`Write the two numbers as a pair, with \(x\) first. They are the coordinates of the point where your friend is.`,
      figure: festivalMap({
        points: [fountain, { at: [60, -40], coordinates: true }],
        segments: [across, down],
      }),
    },
    {
      caption: t`Does the order of the two numbers matter? Swap them: use the sliders to reach \((-40, 60)\).`,
      figure: festivalMap({
        points: [
          { at: ['a', 'b'], coordinates: true, color: 'rust' },
          { at: [60, -40], label: t`Friend` },
        ],
        sliders: [
          { ...meterSlider, name: 'a', start: 0, label: t`Across` },
          { ...meterSlider, name: 'b', start: 0, label: t`Up or down` },
        ],
        goal: {
          prompt: t`Move the point to \((-40, 60)\).`,
          when: { a: -40, b: 60 },
          found: t`That is 40 left and 60 up, far from your friend. The order matters.`,
        },
      }),
    },
  ],
};

export const review = {
  points: [
    t`A point is written \((x, y)\). ${xThenY}`,
    t`Start from the origin, \((0, 0)\). ${signsOfMoves}`,
    t`A coordinate of 0 means no move that way. So \((0, 3)\) is on the \(y\)-axis.`,
  ],
  trap: t`One square is not always worth 1. Read the numbers on each axis before you count squares.`,
};

const swaps = t`That swaps the two numbers. ${xThenY}`;
const wrongWay = (letter) => t`That has the wrong sign for \(${letter}\). ${signsOfMoves}`;
const countsSquares = (scale) => t`That counts squares. Each square here is worth ${scale}.`;
const sideways = (x) =>
  x > 0
    ? t`From the origin, go ${x} to the right. So \(x\) is \(${x}\).`
    : t`From the origin, go ${-x} to the left. So \(x\) is \(${x}\).`;
const upOrDown = (y) =>
  y > 0 ? t`Then go ${y} up. So \(y\) is \(${y}\).` : t`Then go ${-y} down. So \(y\) is \(${y}\).`;
const distanceStep = (low, high) => [
  t`To find the distance, subtract the lesser coordinate from the greater one.`,
  math`${high} - ${low} = ${high} + ${-low} = ${high - low}`,
];

const drawPlace = (draw) => draw.distinct(2, 1, 4).map((size) => size * draw.pick([1, -1]));

export const templates = [
  mcq('read-a-point', {
    difficulty: 1,
    build(draw) {
      const squares = drawPlace(draw);
      const scale = draw.pick([2, 5, 10]);
      const [x, y] = squares.map((count) => count * scale);
      return {
        prompt: t`What are the coordinates of the point shown?`,
        figure: plane(
          t`A point in line with \(${y}\) on the \(y\)-axis and with \(${x}\) on the \(x\)-axis.`,
          scale,
          { points: [{ at: [x, y], guides: true }] },
        ),
        answer: point(x, y),
        wrong: [
          [point(y, x), swaps],
          [point(...squares), countsSquares(scale)],
          draw.pick([
            [point(-x, y), wrongWay('x')],
            [point(x, -y), wrongWay('y')],
          ]),
        ],
        hints: [
          t`Each square here is worth ${scale}. Follow the dashed line to the \(x\)-axis first.`,
        ],
        steps: [
          t`Two squares from the origin, each axis reaches ${2 * scale}. So one square is worth ${scale}.`,
          sideways(x),
          upOrDown(y),
          t`Write \(x\) first: ${point(x, y)}.`,
        ],
      };
    },
    check: (option, { figure }) => valueOf(option).join() === figure.points[0].at.join(),
  }),

  mcq('find-the-point', {
    difficulty: 1,
    build(draw) {
      const [x, y] = drawPlace(draw);
      const names = draw.shuffle(['P', 'Q', 'R', 'S']);
      const places = [
        [x, y],
        [y, x],
        [-x, y],
        [x, -y],
      ];
      const [right, swapped, wrongX, wrongY] = names.map((name) =>
        t`Point \(${name}\)`.means(name),
      );
      const [p, q, r, s] = names.toSorted().map((name) => {
        const [onX, onY] = places[names.indexOf(name)];
        return t`\(${name}\) is in line with ${onY} on the \(y\)-axis and with ${onX} on the \(x\)-axis.`;
      });
      return {
        prompt: t`Which point has the coordinates ${point(x, y)}?`,
        figure: plane(t`${p} ${q} ${r} ${s}`, 1, {
          points: places.map((at, index) => ({ at, label: math`${names[index]}` })),
        }),
        answer: right,
        wrong: [
          [swapped, swaps],
          [wrongX, wrongWay('x')],
          [wrongY, wrongWay('y')],
        ],
        hints: [t`Start at the origin. Does \(${x}\) send you left or right?`],
        steps: [sideways(x), upOrDown(y), t`You land on point \(${names[0]}\).`],
      };
    },
    check: (name, { figure, points: [asked] }) =>
      figure.points.some(({ at, label }) => label.includes(name) && at.join() === asked.join()),
  }),

  matchPairs('place-without-a-grid', {
    difficulty: 2,
    build(draw) {
      const [a, b] = draw.distinct(2, 2, 9);
      const onAxis = draw.pick([a, -a]);
      const corners = draw.sample(
        [
          [1, 1, t`Right and up`],
          [-1, 1, t`Left and up`],
          [-1, -1, t`Left and down`],
          [1, -1, t`Right and down`],
        ],
        2,
      );
      const pairs = corners.map(([xSign, ySign, place]) => [
        point(xSign * a, ySign * b),
        place.means([xSign, ySign]),
      ]);
      return {
        prompt: t`Match each point to where it lies, as seen from the origin.`,
        answer: [
          [point(onAxis, 0), t`On the \(x\)-axis`.means([Math.sign(onAxis), 0])],
          [point(0, onAxis), t`On the \(y\)-axis`.means([0, Math.sign(onAxis)])],
          ...pairs,
        ],
        hints: [t`${xThenY} What does a 0 tell you?`],
        steps: [
          t`${point(onAxis, 0)} does not move up or down, so it stays on the \(x\)-axis.`,
          t`${point(0, onAxis)} does not move left or right, so it stays on the \(y\)-axis.`,
          [signsOfMoves, ...pairs.map(([pair, place]) => t`So ${pair} matches "${place}".`)],
        ],
      };
    },
    check: (pair, signs) => valueOf(pair).map(Math.sign).join() === signs.join(),
  }),

  numericChoice('two-different-scales', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [dayStep, scale] = [draw.pick([2, 5]), draw.pick([20, 25, 50])];
      const [first, second, third] = [draw.int(1, 2), draw.int(4, 5), draw.int(7, 8)];
      const points = [
        [1, first],
        [3, second],
        [5, third],
      ].map(([column, height]) => [column * dayStep, height * scale]);
      const from = draw.int(0, 1);
      const [[earlyDay, early], [lateDay, late]] = points.slice(from);
      const gain = late - early;
      const reading = (day, views) =>
        t`Find day ${day} along the bottom, and go up to the dot. It is level with ${views} views.`;
      return {
        prompt: t`The graph shows the total number of views of a video on three days. How many views did the video gain from day ${earlyDay} to day ${lateDay}?`,
        figure: {
          kind: 'graph',
          description: t`A graph of days and total views, with the points ${list(points.map((pair) => point(...pair)))}.`,
          x: { range: [0, 6 * dayStep], step: dayStep, title: t`Day` },
          y: { range: [0, 9 * scale], step: scale, title: t`Total views` },
          points,
        },
        answer: gain,
        wrong: [
          [gain / scale, countsSquares(scale)],
          [
            late,
            t`That is the total on day ${lateDay}. Subtract the views that were already there.`,
          ],
          [lateDay - earlyDay, t`That is the change in days. Read the views on the other axis.`],
          [late + early, slip.addsInstead(early)],
        ],
        hints: [t`Find the dot above day ${earlyDay}. Which number on the left is it level with?`],
        steps: [
          reading(earlyDay, early),
          reading(lateDay, late),
          [t`Subtract.`, math`${late} - ${early} = ${gain}`],
        ],
      };
    },
    check(gain, { figure, numbers: [earlyDay, lateDay] }) {
      const views = new Map(figure.points);
      return near(views.get(earlyDay) + gain, views.get(lateDay));
    },
  }),

  gridIn('distance-along-the-grid', {
    difficulty: 2,
    build(draw) {
      const [size, high, shared] = draw.distinct(3, 2, 9);
      const isLevel = draw.pick([true, false]);
      const place = (value) => (isLevel ? point(value, shared) : point(shared, value));
      return {
        prompt: t`In the \(xy\)-plane, what is the distance between the points ${place(-size)} and ${place(high)}?`,
        answer: high + size,
        wrong: [
          [Math.abs(high - size), slip.losesMinus(-size)],
          [-size - high, t`That subtracts in the wrong order. A distance is never negative.`],
        ],
        hints: [t`Sketch the two points. Which coordinate changes, and does it pass zero?`],
        steps: [
          t`Only \(${isLevel ? 'x' : 'y'}\) changes. It moves ${size} to reach zero, and then ${high} more.`,
          distanceStep(-size, high),
        ],
      };
    },
    check: (distance, { points: [[x1, y1], [x2, y2]] }) =>
      near(distance, Math.hypot(x2 - x1, y2 - y1)),
  }),

  numericChoice('corner-from-the-area', {
    difficulty: 3,
    build(draw) {
      const [left, right, top] = [-draw.int(1, 5), draw.int(2, 6), draw.int(1, 4)];
      const k = -draw.int(2, 6);
      const [width, height] = [right - left, top - k];
      const area = width * height;
      return {
        prompt: t`In the \(xy\)-plane, three corners of a rectangle are ${point(left, top)}, ${point(right, top)} and ${point(right, 'k')}, where \(k\) is negative. The area of the rectangle is ${area}. ${ask.valueOf('k')}`,
        answer: k,
        wrong: [
          [-height, t`That goes down from 0. Start from the top side, where \(y\) is \(${top}\).`],
          [
            top - width,
            t`That goes down by the width, \(${width}\). Divide the area by it to get the height.`,
          ],
          [-height - top, t`That starts at \(${-top}\) instead of at \(${top}\).`],
        ],
        hints: [
          t`Sketch the first two corners. How wide is the rectangle?`,
          t`The area of a rectangle is its width times its height. Find the height, and go down that far from ${point(right, top)}.`,
        ],
        steps: [
          [
            t`The first two corners are level, so the distance between them is the width.`,
            math`${right} - ${left} = ${width}`,
          ],
          [
            t`Area is width times height, so divide to find the height.`,
            math`${area} \div ${width} = ${height}`,
          ],
          [
            t`Since \(k\) is negative, go down ${height} from ${point(right, top)}.`,
            math`k = ${top} - ${height} = ${k}`,
          ],
        ],
        where: { k },
      };
    },
    check: (k, { points: [[left, top], [right]], numbers: [area] }) =>
      k < 0 && near(Math.abs((right - left) * (top - k)), area),
  }),
];
