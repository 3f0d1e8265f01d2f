import {
  ascending,
  ask,
  frac,
  gridIn,
  matchPairs,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  percent,
  slip,
  t,
  valueOf,
} from '../../kit/index.js';
import { graphThrough, lineThrough } from '../shared/linearFunctions.js';
import { coprimePair, fits, standardForm, xAt, yAt } from '../shared/linesAndInequalities.js';

export const needs = ['equations-from-stories', 'standard-form'];

export const story = {
  text: t`Your school's garden club has $60 to spend on plants, and wants to use all of it. A
    sunflower costs $3 and a fern costs $5. The more sunflowers you buy, the less is left for ferns.
    The club votes for 10 sunflowers. How many ferns can you buy?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with $60 chooses between sunflowers at $3 and ferns at $5.`,
    backdrop: 'park',
    props: [
      { prop: 'sunflower', at: 19, count: 2, tag: money(3) },
      { prop: 'teen', at: 52, pose: 'think', look: 6, says: t`We have $60.` },
      { prop: 'plant', at: 82, size: 1.3, tag: money(5) },
    ],
  },
};

const plantsGraph = (parts) => ({
  kind: 'graph',
  description: t`A line through \((0, 12)\) and \((20, 0)\).`,
  x: { range: [0, 25], step: 5, title: t`Sunflowers` },
  y: { range: [0, 15], step: 3, title: t`Ferns` },
  curves: ['3x+5y=60'],
  ...parts,
});

export const worked = {
  where: { x: 10, y: 6 },
  steps: [
    {
      math: math`\changed{3x}`,
      caption: t`Call the number of sunflowers \(x\). Each costs $3, so together they cost \(3x\) dollars.`,
    },
    {
      math: math`3x + \changed{5y} = 60`,
      caption: t`In the same way, \(y\) ferns cost \(5y\) dollars. The two costs must add up to $60. A rule that limits your choices is called a constraint.`,
    },
    { math: math`3(\changed{10}) + 5y = 60`, caption: move.substitute(10, 'x') },
    { math: math`5y = \changed{30}`, caption: t`${move.subtract(30)} That leaves $30 for ferns.` },
    {
      math: math`y = \changed{6}`,
      caption: t`${move.divide(5)} You can buy 6 ferns.`,
      figure: plantsGraph({ points: [{ at: [10, 6], coordinates: true, guides: true }] }),
    },
    {
      caption: t`Every point on the line costs exactly $60. Move along it to find the point with the most ferns.`,
      figure: plantsGraph({
        points: [{ at: ['n', '(60-3n)/5'], coordinates: true, guides: true }],
        sliders: [{ name: 'n', range: [0, 20], step: 5, start: 10, label: t`Sunflowers` }],
        goal: {
          prompt: t`Buy as many ferns as you can.`,
          when: { n: 0 },
          found: t`That is 12 ferns. At an intercept, the whole total goes to one item.`,
        },
      }),
    },
  ],
};

const amountTimesCount = t`For each item, multiply the amount for one by how many there are.`;
const atAnIntercept = t`At an intercept, the whole total goes to one item.`;

export const review = {
  points: [
    t`${amountTimesCount} The two parts add up to the total.`,
    t`In \(3x\), the 3 is the price of one, \(x\) is how many, and \(3x\) is the cost of them all.`,
    atAnIntercept,
  ],
  trap: t`Keep each price with its own item. Check what each letter counts before you write.`,
};

const wrongPartner = t`That pairs each number with the wrong item.`;
const partsMakeTotal = t`The two parts add up to the total.`;

// What a phrase is worth, given the counts `x` and `y` and a way to weigh any load.
const crates = {
  oneSmall: t`The weight of one small box`.means(({ weigh }) => weigh(1, 0)),
  oneLarge: t`The weight of one large box`.means(({ weigh }) => weigh(0, 1)),
  allSmall: t`The weight of all the small boxes`.means(({ weigh, x }) => weigh(x, 0)),
  allLarge: t`The weight of all the large boxes`.means(({ weigh, y }) => weigh(0, y)),
  smallCount: t`The number of small boxes`.means(({ x }) => x),
  largeCount: t`The number of large boxes`.means(({ y }) => y),
};

function drawLoad(draw) {
  const [small, large] = [draw.int(3, 9), draw.int(12, 25)];
  const total = small * draw.int(10, 20) + large * draw.int(4, 10);
  return {
    small,
    large,
    setting: t`A van carries \(x\) small boxes and \(y\) large boxes that weigh ${total} kilograms in all. The equation ${standardForm([small, large, total])} represents this situation.`,
    hints: [t`The total is in kilograms, so each term is too. Which part of a term counts boxes?`],
    steps: [
      amountTimesCount,
      t`There are \(x\) small boxes of ${small} kilograms each. Together they weigh \(${small}x\).`,
      t`There are \(y\) large boxes of ${large} kilograms each. Together they weigh \(${large}y\).`,
    ],
  };
}

function describesPart(meaning, part, equation) {
  const weigh = (x, y) => valueOf(equation.split('=')[0], { x, y });
  const counts = { x: 101, y: 103 };
  return near(meaning({ weigh, ...counts }), valueOf(part, counts));
}

const ticketsShown = t`The graph shows the combinations of child and adult tickets that a group can buy for the same total cost.`;

/** Ticket prices, and how many of each kind alone use up the total. */
function drawTickets(draw) {
  const [adultSteps, childSteps] = ascending(coprimePair(draw, 2, 7));
  const [step, unit] = [draw.pick([2, 5, 10]), draw.int(2, 4)];
  const [children, adults] = [childSteps * step, adultSteps * step];
  const [childPrice, adultPrice] = [adultSteps * unit, childSteps * unit];
  return {
    children,
    adults,
    childPrice,
    adultPrice,
    total: children * childPrice,
    figure: graphThrough([0, adults], [children, 0], {
      x: { range: [0, children + step], step, title: t`Child tickets` },
      y: { range: [0, adults + step], step, title: t`Adult tickets` },
    }),
    readIntercepts: t`The intercepts show that the total buys ${children} child tickets or ${adults} adult tickets.`,
  };
}

export const templates = [
  mcq('write-the-constraint', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [brush, paint] = coprimePair(draw, 2, 9);
      const total = brush * draw.int(3, 9) + paint * draw.int(3, 9);
      return {
        prompt: t`An art club spends ${money(total)} on \(x\) brushes and \(y\) tubes of paint. Each tube costs ${money(paint)} and each brush costs ${money(brush)}. ${ask.equationForStory}`,
        answer: standardForm([brush, paint, total]),
        wrong: [
          [standardForm([paint, brush, total]), wrongPartner],
          [math`x + y = ${total}`, t`That adds up the items, but the total is in dollars.`],
          [math`${brush + paint}(x + y) = ${total}`, t`That charges both prices for every item.`],
          [standardForm([brush, -paint, total]), slip.subtractsInstead(math`${paint}y`)],
        ],
        hints: [amountTimesCount],
        steps: [
          t`The brushes cost \(${brush}x\) dollars, and the paint costs \(${paint}y\) dollars.`,
          [partsMakeTotal, standardForm([brush, paint, total])],
        ],
      };
    },
    check: (option, { numbers: [total, paint, brush] }) =>
      fits(option, [total / brush, 0]) && fits(option, [0, total / paint]),
  }),

  mcq('meaning-of-one-part', {
    difficulty: 1,
    story: true,
    build(draw) {
      const { small, large, setting, hints, steps } = drawLoad(draw);
      const [[answer, part], other] = draw.shuffle([
        [crates.oneLarge, math`${large}`],
        [crates.allLarge, math`${large}y`],
      ]);
      const ofSmall =
        answer === crates.oneLarge ? [crates.oneSmall, small] : [crates.allSmall, math`${small}x`];
      return {
        prompt: t`${setting} What is the best interpretation of ${part} in this context?`,
        answer,
        wrong: [other, ofSmall, [crates.largeCount, 'y']].map(([phrase, meant]) => [
          phrase,
          t`That describes \(${meant}\), not ${part}.`,
        ]),
        hints,
        steps,
      };
    },
    check: (meaning, { formulas: [equation, part] }) => describesPart(meaning, part, equation),
  }),

  matchPairs('name-every-part', {
    difficulty: 1,
    story: true,
    build(draw) {
      const { small, large, setting, hints, steps } = drawLoad(draw);
      return {
        prompt: t`${setting} Match each part to its meaning.`,
        answer: [
          [math`x`, crates.smallCount],
          [math`${small}`, crates.oneSmall],
          [math`${small}x`, crates.allSmall],
          [math`${large}y`, crates.allLarge],
        ],
        hints,
        steps,
      };
    },
    check: (part, meaning, { equations: [equation] }) => describesPart(meaning, part, equation),
  }),

  gridIn('build-and-solve', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [song, talk] = [draw.int(3, 4), draw.int(5, 9)];
      const [x, y] = [draw.int(8, 15), draw.int(2, 7)];
      const total = song * x + talk * y;
      return {
        prompt: t`A radio show fills exactly ${total} minutes with songs and interviews. Each song lasts ${song} minutes and each interview lasts ${talk} minutes. If the show has ${y} interviews, how many songs does it have?`,
        answer: x,
        wrong: [
          [song * x, slip.stopsBeforeDividing(song)],
          [frac(total - song * y, talk), wrongPartner],
        ],
        hints: [t`How many minutes do the ${y} interviews take?`],
        steps: [
          [
            t`Call the number of songs \(x\). ${partsMakeTotal}`,
            math`${song}x + ${talk}(${y}) = ${total}`,
          ],
          [move.subtract(talk * y), math`${song}x = ${song * x}`],
          [move.divide(song), math`x = ${x}`],
        ],
        where: { x },
      };
    },
    check: (songs, { numbers: [total, song, talk, talks] }) =>
      near(songs * song + talks * talk, total),
  }),

  numericChoice('price-from-a-graph', {
    difficulty: 2,
    story: true,
    build(draw) {
      const { children, adults, childPrice, adultPrice, total, figure, readIntercepts } =
        drawTickets(draw);
      const countNotPrice = t`That is a number of tickets, not a price.`;
      return {
        prompt: t`${ticketsShown} If the total is ${money(total)}, what is the price of one adult ticket?`,
        figure,
        answer: money(adultPrice),
        wrong: [
          [money(childPrice), t`That is the price of one child ticket.`],
          [money(adults), countNotPrice],
          [money(children), countNotPrice],
        ],
        hints: [atAnIntercept],
        steps: [
          readIntercepts,
          [
            t`Share the total among the adult tickets.`,
            math`${total} \div ${adults} = ${adultPrice}`,
          ],
        ],
      };
    },
    check: (price, { numbers: [total], figure }) =>
      near(price * lineThrough(figure.points)(0), total),
  }),

  mcq('mixture-constraint', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [weak, blend, strong] = [draw.int(4, 8), draw.int(15, 30, 5), draw.int(40, 70, 10)];
      const water = draw.int(2, 9);
      const juice = math`${weak / 100}x + ${strong / 100}y`;
      const inBlend = math`${blend / 100}(x + y + ${water})`;
      const waterCounts = t`Water adds to the liters of mixture, but it adds no juice.`;
      return {
        prompt: t`A cook mixes \(x\) liters of a drink that is ${percent(weak)} juice, \(y\) liters of a drink that is ${percent(strong)} juice and ${water} liters of water. The mixture is ${percent(blend)} juice. ${ask.equationForStory}`,
        answer: math`${juice} = ${inBlend}`,
        wrong: [
          [math`${juice} = ${blend / 100}(x + y)`, t`That leaves out the water. ${waterCounts}`],
          [math`${juice} + ${water} = ${inBlend}`, t`That counts the water as juice.`],
          [
            math`${weak / 10}x + ${strong / 100}y = ${inBlend}`,
            t`As a decimal, ${percent(weak)} is ${weak / 100}, not ${weak / 10}.`,
          ],
          [math`${strong / 100}x + ${weak / 100}y = ${inBlend}`, wrongPartner],
        ],
        hints: [t`Count the liters of pure juice before and after mixing.`, waterCounts],
        steps: [
          t`A percent is a number out of 100, so ${percent(weak)} of \(x\) is \(${weak / 100}x\).`,
          t`The two drinks bring ${juice} liters of pure juice.`,
          t`${waterCounts} So the mixture holds ${inBlend} liters of pure juice.`,
          [t`Mixing does not change the amount of juice.`, math`${juice} = ${inBlend}`],
        ],
      };
    },
    check: (option, { numbers: [weak, strong, water, blend] }) =>
      [1, 7].every((x) => {
        const y = yAt(option, x);
        return near((weak * x + strong * y) / (x + y + water), blend);
      }),
  }),

  numericChoice('total-from-a-price-gap', {
    difficulty: 3,
    story: true,
    build(draw) {
      const { children, adults, childPrice, adultPrice, total, figure, readIntercepts } =
        drawTickets(draw);
      const gap = adultPrice - childPrice;
      const namePrices = t`Call the child price \(p\), so the adult price is \(p + ${gap}\). Write the total in two ways.`;
      const gapAsPrice = t`That uses ${money(gap)} as a price. It is the difference between the prices.`;
      return {
        prompt: t`${ticketsShown} An adult ticket costs ${money(gap)} more than a child ticket. What is the total cost?`,
        figure,
        answer: money(total),
        wrong: [
          [money(children * adultPrice), wrongPartner],
          [
            money(2 * total),
            t`That adds the costs at both intercepts. Each one is already the whole total.`,
          ],
          [money(children * gap), gapAsPrice],
          [money(childPrice), t`That is the price of one child ticket.`],
          [money(adults * childPrice), wrongPartner],
        ],
        hints: [atAnIntercept, namePrices],
        steps: [
          readIntercepts,
          [
            namePrices,
            math`${children}p = ${adults}(p + ${gap})`,
            math`${children}p = ${adults}p + ${adults * gap}`,
          ],
          [move.subtract(math`${adults}p`), math`${children - adults}p = ${adults * gap}`],
          [move.divide(children - adults), math`p = ${childPrice}`],
          [
            t`The total is the cost of ${children} child tickets.`,
            math`${children}(${childPrice}) = ${total}`,
          ],
        ],
        where: { p: childPrice },
      };
    },
    check(total, { numbers: [gap], figure }) {
      const [[, adults], [children]] = figure.points;
      return near(total / adults - total / children, gap);
    },
  }),

  gridIn('equation-in-disguise', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [a, b] = ascending(coprimePair(draw, 2, 9));
      const scale = draw.int(4, 7);
      const c = a * draw.int(3, 8) + b * draw.int(3, 8);
      const gap = scale * (b - a);
      const notTheTotal = t`The right side is ${c}, but the real total is ${scale * c} seats.`;
      draw.require(b - a > 1);
      return {
        prompt: t`A company has \(x\) identical small buses and \(y\) identical large buses, with ${scale * c} seats in all. An equation for the total number of seats is equivalent to ${standardForm([a, b, c])}. How many more seats does a large bus have than a small bus?`,
        answer: gap,
        wrong: [
          [b - a, t`That reads ${a} and ${b} as the seats on each bus. ${notTheTotal}`],
          [scale * b, t`That is the number of seats on a large bus, not the difference.`],
        ],
        hints: [notTheTotal, t`Multiply the equation so that its right side is the real total.`],
        steps: [
          [notTheTotal, math`${scale * c} \div ${c} = ${scale}`],
          [move.multiply(scale), standardForm([scale * a, scale * b, scale * c])],
          [
            t`Now the numbers in front of \(x\) and \(y\) are the seats on each bus. Subtract them.`,
            math`${scale * b} - ${scale * a} = ${gap}`,
          ],
        ],
      };
    },
    check: (gap, { numbers: [seats], equations: [line] }) =>
      near(gap, seats / yAt(line, 0) - seats / xAt(line, 0)),
  }),
];
