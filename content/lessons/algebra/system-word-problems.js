import {
  gridIn,
  isIncreasing,
  math,
  mcq,
  money,
  move,
  near,
  numericChoice,
  orderSteps,
  percent,
  read,
  solveSystem,
  t,
  valueOf,
} from '../../kit/index.js';
import { areDistinct, areWhole, undoSteps } from '../shared/linearEquationSteps.js';
import { eliminationSteps, equationOf, lineAt, say } from '../shared/linearSystems.js';

export const needs = ['elimination', 'substitution', 'two-quantity-constraints'];

export const story = {
  text: t`Your band plays its first show. Tickets cost $7 for adults and $4 for students. At the end
    of the night, you count 50 tickets and $260 in the cash box. Nobody wrote down who bought what,
    and the hall wants to know. How many adults came to the show?`,
  picture: {
    kind: 'scene',
    description: t`A sign shows $7 for adults and $4 for students. A musician has sold 50 tickets for $260.`,
    backdrop: 'stage',
    props: [
      { prop: 'teen', at: 20, look: 1, pose: 'cheer', says: t`50 tickets, $260!` },
      { prop: 'guitar', at: 43 },
      { prop: 'easel', at: 75, text: [t`Adults $7`, t`Students $4`] },
    ],
  },
};

const ticketTable = (column) => ({
  kind: 'table',
  description: t`The number of tickets of each kind, and the dollars that they bring in.`,
  head: ['', t`Tickets`, t`Dollars`],
  rowHeads: true,
  rows: [
    [t`Adults`, math`x`, math`7x`],
    [t`Students`, math`y`, math`4y`],
    [t`Total`, 50, 260],
  ],
  highlight: [{ column }],
});

export const worked = {
  where: { x: 20, y: 30 },
  steps: [
    {
      math: math`x + y = 50`,
      caption: t`Say that \(x\) adults and \(y\) students came. The first equation counts tickets.`,
      figure: ticketTable(1),
    },
    {
      math: math`7x + 4y = 260`,
      caption: t`The second equation counts dollars. Multiply each price by its number of tickets.`,
      figure: ticketTable(2),
    },
    {
      math: math`\changed{4}x + \changed{4}y = \changed{200}`,
      caption: t`You want \(x\), so eliminate \(y\). ${say.scaleFirst(4)}`,
    },
    {
      math: math`\changed{3x} = \changed{60}`,
      caption: t`Subtract this equation from the one before. Each adult paid $3 extra, which made $60 extra in all.`,
    },
    {
      math: math`x = \changed{20}`,
      caption: t`${move.divide(3)} So 20 adults came, and 30 students. ${move.check(math`7(20) + 4(30) = 260`)}`,
    },
    {
      math: math`0.2x + 0.7y = 0.4(10)`.where({ x: 6, y: 4 }),
      caption: t`Mixtures use the same table. Say that drinks with 20% and 70% juice make 10 liters with 40% juice. To count the juice, multiply the liters by the percent, as a decimal.`,
      figure: {
        kind: 'table',
        description: t`Drinks with 20% and 70% juice make 10 liters with 40% juice.`,
        head: ['', t`Liters`, t`Liters of juice`],
        rowHeads: true,
        rows: [
          [t`${percent(20)} drink`, math`x`, math`0.2x`],
          [t`${percent(70)} drink`, math`y`, math`0.7y`],
          [t`${percent(40)} mixture`, 10, math`0.4(10)`],
        ],
        highlight: [{ column: 2 }],
      },
    },
  ],
};

export const review = {
  points: [
    t`Say what each letter counts. Then write one equation for the number of items and one for their value.`,
    t`In a mixture, add amounts, not percents. An amount is the percent, as a decimal, times the size.`,
  ],
  trap: t`Keep each total with its own unit. Prices go with the total cost, not with the total count.`,
};

const whichSystem = t`Which system of equations represents this situation?`;
const system = (...lines) => lines.map(equationOf);

export const templates = [
  mcq('count-and-cost', {
    difficulty: 1,
    story: true,
    build(draw) {
      const sold = draw.distinct(2, 12, 40);
      const [large, small, cost] = lineAt([draw.int(6, 9), draw.int(2, 5)], sold);
      const [, , count] = lineAt([1, 1], sold);
      const swapsTotals = t`That swaps the totals. The prices belong in the equation for ${money(cost)}.`;
      const swapsPrices = t`That puts each price with the wrong letter.`;
      return {
        prompt: t`A club sold \(x\) large plants for ${money(large)} each and \(y\) small plants for ${money(small)} each. It sold ${count} plants for a total of ${money(cost)}. ${whichSystem}`,
        answer: system([1, 1, count], [large, small, cost]),
        wrong: [
          [system([1, 1, cost], [large, small, count]), swapsTotals],
          [system([1, 1, count], [small, large, cost]), swapsPrices],
          [system([1, 1, cost], [small, large, count]), t`${swapsTotals} ${swapsPrices}`],
        ],
        hints: [t`Does \(x + y\) count plants or dollars?`],
        steps: [
          [t`Count the plants.`, equationOf([1, 1, count])],
          [
            t`Count the dollars: \(${large}x\) from large plants and \(${small}y\) from small ones.`,
            equationOf([large, small, cost]),
          ],
        ],
      };
    },
    check(option, { numbers: [large, small, count, cost] }) {
      const { x, y } = solveSystem(read(option).equations);
      return near([x + y, large * x + small * y], [count, cost]);
    },
  }),

  numericChoice('total-and-difference', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [y, more] = [draw.int(9, 30), draw.int(4, 16, 2)];
      const x = y + more;
      const lines = [
        [1, 1, x + y],
        [1, -1, more],
      ];
      const nameLetters = t`Say that there are \(x\) fast songs and \(y\) slow songs. ${say.writeBoth}`;
      return {
        prompt: t`A playlist has ${x + y} songs, and each is fast or slow. There are ${more} more fast songs than slow songs. How many fast songs are there?`,
        answer: x,
        wrong: [
          [y, t`That is the number of slow songs.`],
          [(x + y) / 2, t`That splits the songs equally.`],
          [
            (x + y) / 2 + more,
            t`That adds ${more} to half of the songs, which makes the difference ${2 * more}.`,
          ],
          [more, t`That is the difference between the two counts.`],
        ],
        hints: [nameLetters],
        where: { x, y },
        steps: [[nameLetters, ...system(...lines)], ...eliminationSteps(...lines)],
      };
    },
    check: (fast, { numbers: [total, more] }) => fast - (total - fast) === more,
  }),

  gridIn('count-from-a-table', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [x, y] = draw.distinct(2, 5, 18);
      const [large, small] = [draw.int(5, 8), draw.int(2, 3)];
      const lines = [lineAt([1, 1], [x, y]), lineAt([large, small], [x, y])];
      const [largeFee, smallFee] = [draw.int(25, 40, 5), draw.int(12, 18, 2)];
      const nameLetters = t`Say that there are \(x\) large tents and \(y\) small tents. Count the tents, and then the people.`;
      return {
        prompt: t`A group of ${lines[1][2]} people rents ${x + y} tents of the two sizes in the table. Every tent is full. How many dollars does the group pay for the large tents?`,
        figure: {
          kind: 'table',
          description: t`The capacity and price of two sizes of tent.`,
          head: [t`Tent`, t`People`, t`Price`],
          rowHeads: true,
          rows: [
            [t`Large`, large, money(largeFee)],
            [t`Small`, small, money(smallFee)],
          ],
        },
        answer: x * largeFee,
        wrong: [
          [x, t`That is the number of large tents. Multiply it by their price.`],
          [y * largeFee, t`That uses the number of small tents.`],
        ],
        hints: [nameLetters],
        where: { x, y },
        steps: [
          [nameLetters, ...system(...lines)],
          ...eliminationSteps(...lines),
          [t`Multiply by the price.`, math`${x} \times ${largeFee} = ${x * largeFee}`],
        ],
      };
    },
    check(paid, { numbers: [people, tents], figure }) {
      const [[, large, fee], [, small]] = figure.rows;
      const count = paid / valueOf(fee);
      return near(count * large + (tents - count) * small, people);
    },
  }),

  orderSteps('amount-in-a-mixture', {
    difficulty: 1,
    story: true,
    build(draw) {
      const shares = draw.distinct(3, 10, 80, 10);
      const drinks = draw
        .distinct(3, 2, 9)
        .map((liters, index) => ({
          liters,
          share: shares[index],
          juice: (liters * shares[index]) / 100,
        }))
        .sort((first, second) => first.juice - second.juice);
      draw.require(areDistinct(...drinks.map(({ juice }) => juice)));
      draw.require(
        ['liters', 'share'].every((field) => !isIncreasing(drinks.map((drink) => drink[field]))),
      );
      return {
        prompt: t`Order these drinks by how many liters of pure juice they hold, from least to greatest.`,
        answer: drinks.map(({ liters, share }) => t`${liters} liters, ${percent(share)} juice`),
        hints: [t`Write each percent as a decimal, and multiply by the liters.`],
        steps: drinks.map(
          ({ liters, share, juice }) =>
            t`For ${percent(share)} of ${liters} liters, work out \(${share / 100} \times ${liters} = ${juice}\).`,
        ),
      };
    },
    check: (options) =>
      isIncreasing(
        options.map((option) => read(option).numbers).map(([liters, share]) => liters * share),
      ),
  }),

  mcq('mixture-system', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [x, y] = draw.distinct(2, 10, 60, 10);
      const [low, high] = [draw.int(10, 40, 10), draw.int(50, 90, 10)];
      const [mass, copper] = [x + y, (low * x + high * y) / 100];
      const share = (100 * copper) / mass;
      draw.require(areWhole(share) && mass !== 100);
      const withCopper = (first, second, total) =>
        system([1, 1, mass], [first / 100, second / 100, total]);
      return {
        prompt: t`A jeweler melts \(x\) grams of a metal that is ${percent(low)} copper with \(y\) grams of a metal that is ${percent(high)} copper. The result is ${mass} grams that is ${percent(share)} copper. ${whichSystem}`,
        answer: withCopper(low, high, copper),
        wrong: [
          [
            withCopper(low, high, share / 100),
            t`That sets grams of copper equal to a percent. Multiply the percent by ${mass}.`,
          ],
          [
            withCopper(low, high, (low + high) / 100),
            t`That adds the two percents. Add the grams of copper instead.`,
          ],
          [withCopper(high, low, copper), t`That puts each percent with the wrong letter.`],
        ],
        hints: [t`How many grams of copper are in the result?`],
        steps: [
          [t`Count all the grams.`, equationOf([1, 1, mass])],
          [
            t`Find the grams of copper in the result.`,
            math`${share / 100} \times ${mass} = ${copper}`,
          ],
          [t`That copper comes from the two metals.`, equationOf([low / 100, high / 100, copper])],
        ],
      };
    },
    check(option, { numbers: [low, high, mass, share] }) {
      const { x, y } = solveSystem(read(option).equations);
      return near(x + y, mass) && near(x * (share - low), y * (high - share));
    },
  }),

  numericChoice('mixture-with-water', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [x, y, water] = [draw.int(4, 30), draw.int(4, 30), draw.int(2, 10)];
      const [high, low] = [draw.int(40, 80, 10), draw.int(10, 30, 10)];
      const total = x + y + water;
      const lines = [lineAt([1, 1], [x, y]), lineAt([high, low], [x, y])];
      const share = lines[1][2] / total;
      const waterAsWeak = (total * (share - low)) / (high - low);
      draw.require(areWhole(share, 2 * waterAsWeak) && share > low && total % 5 === 0);
      const nameLetters = t`Say that there are \(x\) liters of the stronger drink and \(y\) of the weaker.`;
      const waterRole = t`The water adds liters, but no juice.`;
      return {
        prompt: t`A cook mixes a drink that is ${percent(high)} juice, a drink that is ${percent(low)} juice and ${water} liters of water. This makes ${total} liters that is ${percent(share)} juice. How many liters of the drink that is ${percent(high)} juice does the cook use?`,
        answer: x,
        wrong: [
          [y, t`That is the amount of the weaker drink.`],
          [waterAsWeak, t`That leaves out the water. The two drinks make only ${x + y} liters.`],
          [(high * x) / 100, t`That is only the pure juice in the stronger drink.`],
          [x + y, t`That is both drinks together.`],
        ],
        hints: [
          t`${nameLetters} ${waterRole}`,
          t`Write one equation for the liters and one for the pure juice.`,
        ],
        where: { x, y },
        steps: [
          [
            t`${nameLetters} Take the water out of the total.`,
            math`x + y = ${total} - ${water} = ${x + y}`,
          ],
          [
            t`Count the pure juice. ${waterRole}`,
            math`${high / 100}x + ${low / 100}y = ${share / 100}(${total})`,
          ],
          [move.multiply(100), equationOf(lines[1])],
          ...eliminationSteps(...lines),
        ],
      };
    },
    check: (strong, { numbers: [high, low, water, total, share] }) =>
      near(strong * (high - share), (total - water - strong) * (share - low) + water * share),
  }),

  numericChoice('three-kinds-two-letters', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [x, y, times] = [draw.int(12, 34), draw.int(3, 9), draw.int(2, 4)];
      const [gain, loss] = [draw.int(4, 6), draw.int(2, 3)];
      const lines = [lineAt([1, times + 1], [x, y]), lineAt([gain, -loss * times], [x, y])];
      const [[, , questions], [, , score]] = lines;
      draw.require(score > 10 && questions % 5 === 0);
      const nameLetters = t`Say that \(x\) answers were right and \(y\) questions were skipped. Then \(${times}y\) answers were wrong.`;
      const twoCounts = t`Count the questions, and then the points.`;
      const net = -gain * (times + 1) - loss * times;
      const right = math`${questions} - ${times + 1}y`;
      return {
        prompt: t`In a quiz of ${questions} questions, a right answer earns ${gain} points, a wrong answer loses ${loss} points, and a skipped question scores nothing. A team got ${times} times as many questions wrong as it skipped, and scored ${score} points. How many answers were wrong?`,
        answer: times * y,
        wrong: [
          [y, t`That is the number of skipped questions.`],
          [x, t`That is the number of right answers.`],
          [(times + 1) * y, t`That includes the skipped questions.`],
          [loss * times * y, t`That is the number of points lost.`],
        ],
        hints: [nameLetters, twoCounts],
        where: { x, y },
        steps: [
          nameLetters,
          [
            twoCounts,
            math`x + ${times}y + y = ${questions}`,
            math`${gain}x - ${loss}(${times}y) = ${score}`,
          ],
          [t`Get \(x\) alone in the first equation.`, math`x = ${right}`],
          [say.intoSecond(right, 'x'), math`${gain}(${right}) - ${loss * times}y = ${score}`],
          [
            t`${move.distribute(gain)} ${move.combine}`,
            math`${gain * questions} + ${net}y = ${score}`,
          ],
          ...undoSteps([net, gain * questions], score, 'y'),
          [t`Count the wrong answers.`, math`${times} \times ${y} = ${times * y}`],
        ],
      };
    },
    check: (wrong, { numbers: [questions, gain, loss, times, score] }) =>
      near(gain * (questions - wrong - wrong / times) - loss * wrong, score),
  }),
];
