import {
  ask,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  money,
  move,
  near,
  t,
  valueOf,
} from '../../kit/index.js';

export const needs = ['order-of-operations', 'variables-and-like-terms', 'distributing'];

export const story = {
  text: t`After a basketball game, you remember scoring 4 points in the second half, but you forget the first half.
    A teammate who saw the score sheet teases you: "I scored 5 less than twice the sum of your two halves."
    How do you write that in symbols? If your first half turns out to be 6 points, what did your teammate score?`,
  picture: {
    kind: 'scene',
    description: t`Two players by a basketball hoop. A board shows an unknown score for the first half and 4 points for the second.`,
    backdrop: 'court',
    props: [
      { prop: 'teen', id: 'you', at: 12, look: 3, pose: 'think' },
      { prop: 'scoreboard', at: 45, up: 42, text: [t`First half: ?`, t`Second half: 4`] },
      { prop: 'basketball', at: 36 },
      { prop: 'teen', id: 'teammate', at: 60, look: 4, pose: 'point', flip: true },
      { prop: 'hoop', at: 88 },
    ],
  },
};

const phrases = [
  [t`Your first half`, math`x`],
  [t`The sum of your halves`, math`x + 4`],
  [t`Twice that sum`, math`2(x + 4)`],
  [t`5 less than that`, math`2(x + 4) - 5`],
];

const phraseTable = (count) => ({
  kind: 'table',
  description: t`Each phrase so far, beside its symbols.`,
  head: [t`Words`, t`Symbols`],
  rows: phrases.slice(0, count),
  highlight: [{ row: count - 1 }],
});

export const worked = {
  where: { x: 6, p: 15 },
  steps: [
    {
      caption: t`Build the sentence one small piece at a time. First give the unknown number a letter: \(x\) is your points in the first half.`,
      figure: phraseTable(1),
    },
    { caption: t`A sum is the result of adding. Add your two halves.`, figure: phraseTable(2) },
    {
      caption: t`Twice means 2 times. The whole sum is doubled, so it needs parentheses. Without them, \(2x + 4\) would double only the first half.`,
      figure: phraseTable(3),
    },
    {
      caption: t`Try an easy number first: 5 less than 20 is \(20 - 5\). You start with the amount and then take 5 away. So the 5 goes at the end.`,
      figure: phraseTable(4),
    },
    {
      math: math`\changed{p =} 2(x + 4) - 5`,
      caption: t`Your teammate's score, \(p\), is this amount. The word "is" becomes an equals sign. A statement that two amounts are equal is called an equation.`,
    },
    {
      math: math`p = 2(\changed{6} + 4) - 5`,
      caption: t`Your first half was 6 points. ${move.substitute(6, 'x')}`,
    },
    {
      math: [math`p = 2 \times \changed{10} - 5`, math`p = 20 - 5 = \changed{15}`],
      caption: t`Work out the parentheses, then multiply, then subtract. Your teammate scored 15 points.`,
    },
  ],
};

const sumAndDifference = t`A sum comes from adding, and a difference comes from subtracting.`;
const productAndQuotient = t`A product comes from multiplying, and a quotient comes from dividing.`;
const wholeSum = t`When a whole sum is multiplied, put it in parentheses.`;

export const review = {
  points: [
    t`${sumAndDifference} ${productAndQuotient}`,
    t`${wholeSum} Twice the sum of \(x\) and 4 is \(2(x + 4)\).`,
    t`If you are unsure, try an easy number in place of the letter and watch what you do with it.`,
  ],
  trap: t`5 less than \(x\) is \(x - 5\), not \(5 - x\). Start with \(x\), and then take 5 away.`,
};

const backward = (amount) =>
  t`That subtracts in the wrong order. \(${amount}\) is what gets taken away, so it goes after the minus sign.`;
const timesStep = (factor, amount, result) =>
  t`${factor} times \(${amount}\) is written \(${result}\).`;
const lessStep = (less, amount) => [
  t`For ${less} less than that, take ${less} away at the end.`,
  math`${amount} - ${less}`,
];

/** Whether an option agrees with acting the words out on a few numbers. */
const actsLike = (option, actOut) =>
  [3, 7, 12].every((x) => near(valueOf(option, { x }), actOut(x)));

export const templates = [
  mcq('less-than-a-multiple', {
    difficulty: 1,
    build(draw) {
      const [less, factor] = draw.distinct(2, 3, 9);
      return {
        prompt: t`Which expression represents ${less} less than the product of ${factor} and \(x\)?`,
        answer: math`${factor}x - ${less}`,
        wrong: [
          [math`${less} - ${factor}x`, backward(less)],
          [
            math`${factor}(x - ${less})`,
            t`That takes ${less} away from \(x\). Multiply first, and take ${less} away from the result.`,
          ],
          [
            math`${factor} + x - ${less}`,
            t`That adds ${factor} and \(x\). A product comes from multiplying.`,
          ],
        ],
        hints: [
          t`A product comes from multiplying. Write that part first, and then make it ${less} less.`,
        ],
        steps: [
          t`A product comes from multiplying. ${timesStep(factor, 'x', math`${factor}x`)}`,
          lessStep(less, math`${factor}x`),
        ],
      };
    },
    check: (option, { numbers: [less, factor] }) =>
      actsLike(`${option} + ${less}`, (x) => factor * x),
  }),

  matchPairs('which-way-around', {
    difficulty: 1,
    build(draw) {
      const number = draw.int(3, 12);
      return {
        prompt: t`Match each phrase to its expression.`,
        answer: [
          [t`${number} less than \(x\)`.means((x) => x - number), math`x - ${number}`],
          [t`${number} decreased by \(x\)`.means((x) => number - x), math`${number} - x`],
          [t`${number} more than \(x\)`.means((x) => x + number), math`x + ${number}`],
          [t`\(x\) divided by ${number}`.means((x) => x / number), math`\frac{x}{${number}}`],
        ],
        hints: [t`For each phrase, ask which amount you start with. That amount is written first.`],
        steps: [
          t`For ${number} less or ${number} more than \(x\), start with \(x\). That gives \(x - ${number}\) and \(x + ${number}\).`,
          t`Decreased means made smaller. Start with ${number} and take \(x\) away: \(${number} - x\).`,
          [t`A fraction bar means divide.`, math`x \div ${number} = \frac{x}{${number}}`],
        ],
      };
    },
    check: (actOut, expression) => actsLike(expression, actOut),
  }),

  mcq('sentence-to-equation', {
    difficulty: 2,
    build(draw) {
      const [factor, added, x] = draw.distinct(3, 2, 9);
      const total = factor * (x + added);
      const product = math`${factor}(x + ${added})`;
      return {
        prompt: t`When the sum of a number \(x\) and ${added} is multiplied by ${factor}, the result is ${total}. ${ask.equationForStory}`,
        answer: math`${product} = ${total}`,
        wrong: [
          [
            math`${factor}x + ${added} = ${total}`,
            t`That multiplies only \(x\) by ${factor}. ${wholeSum}`,
          ],
          [
            math`x + ${added} \times ${factor} = ${total}`,
            t`That multiplies only \(${added}\) by ${factor}. ${wholeSum}`,
          ],
          [
            math`${factor}(${added}x) = ${total}`,
            t`That multiplies \(x\) and ${added}. A sum comes from adding.`,
          ],
        ],
        hints: [t`Write the sum first. Is all of it multiplied by ${factor}, or only a part?`],
        steps: [
          t`The sum of \(x\) and ${added} is \(x + ${added}\).`,
          [wholeSum, product],
          [t`The word "is" becomes an equals sign.`, math`${product} = ${total}`],
        ],
      };
    },
    check: (option, { numbers: [added, factor, total] }) =>
      holds(option, { x: total / factor - added }),
  }),

  mcq('story-with-no-key-words', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [start, fare] = [draw.int(30, 60, 5), draw.int(2, 4)];
      const cost = math`${fare}x`;
      return {
        prompt: t`A bus card has ${money(start)} on it. Each ride costs ${money(fare)}. Which expression gives the number of dollars left on the card after \(x\) rides?`,
        answer: math`${start} - ${cost}`,
        wrong: [
          [math`${cost} - ${start}`, backward(cost)],
          [
            math`${start} + ${cost}`,
            t`That adds money for each ride. Rides take money off the card.`,
          ],
          [
            math`(${start} - ${fare})x`,
            t`That multiplies the ${money(start)} by \(x\) too. Only the cost of a ride repeats.`,
          ],
        ],
        hints: [t`Try an easy number first. How would you work out what is left after 5 rides?`],
        steps: [
          t`Try 5 rides. They cost \(${fare} \times 5\) dollars, which leaves \(${start} - ${fare} \times 5\).`,
          [t`Now do the same with \(x\) in place of the 5 rides.`, math`${start} - ${cost}`],
        ],
      };
    },
    check(option, { numbers: [start, fare] }) {
      const leftAfter = (x) => valueOf(option, { x });
      return near(leftAfter(0), start) && near(leftAfter(3) - leftAfter(4), fare);
    },
  }),

  gridIn('who-has-more', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [chess, fewer, factor] = [draw.int(11, 19), draw.int(3, 8), draw.int(3, 4)];
      const art = chess + fewer;
      return {
        prompt: t`A chess club has ${chess} members, which is ${fewer} fewer than an art club has. A dance club has ${factor} times as many members as the art club. How many members does the dance club have?`,
        answer: factor * art,
        wrong: [
          [
            factor * (chess - fewer),
            t`That makes the art club smaller than the chess club. It is the chess club that has fewer.`,
          ],
          [art, t`That is the size of the art club. The dance club has ${factor} times as many.`],
          [
            factor * chess,
            t`That multiplies the size of the chess club. The dance club is compared with the art club.`,
          ],
        ],
        hints: [
          t`Before you add or subtract, decide which is larger: the chess club or the art club.`,
        ],
        steps: [
          [
            t`The chess club has fewer members, so the art club has ${fewer} more.`,
            math`${chess} + ${fewer} = ${art}`,
          ],
          [
            t`Multiply by ${factor} to get the size of the dance club.`,
            math`${factor} \times ${art} = ${factor * art}`,
          ],
        ],
      };
    },
    check: (dance, { numbers: [chess, fewer, factor] }) => near(dance / factor - fewer, chess),
  }),

  mcq('chain-of-comparisons', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [fewer, factor] = [draw.int(4, 12), draw.int(3, 5)];
      const saturday = math`x + ${fewer}`;
      const sunday = math`${factor}x + ${factor * fewer}`;
      const total = (constant) => math`${factor + 2}x + ${constant}`;
      const answer = total((factor + 1) * fewer);
      return {
        prompt: t`A theater sold \(x\) tickets on Friday, which was ${fewer} fewer than on Saturday. On Sunday it sold ${factor} times as many as on Saturday. Which expression gives the total number of tickets sold on the three days?`,
        answer,
        wrong: [
          [
            total(-(factor + 1) * fewer),
            t`That makes Saturday \(x - ${fewer}\). It is Friday that had fewer.`,
          ],
          [total(2 * fewer), t`That makes Sunday \(${factor}x + ${fewer}\). ${wholeSum}`],
          [
            math`${factor + 1}x + ${(factor + 1) * fewer}`,
            t`That leaves out the \(x\) tickets from Friday.`,
          ],
          [sunday, t`That is only Sunday. Add all three days.`],
        ],
        hints: [
          t`Write one expression for each day. Did Saturday have more tickets than Friday, or fewer?`,
          t`Saturday is \(${saturday}\). Sunday is ${factor} times all of that.`,
        ],
        steps: [
          t`Friday had fewer, so Saturday had ${fewer} more: \(${saturday}\).`,
          [t`Sunday is ${factor} times all of Saturday.`, math`${factor}(${saturday}) = ${sunday}`],
          [t`Add the three days.`, math`x + (${saturday}) + (${sunday})`],
          [move.combine, math`= ${answer}`],
        ],
      };
    },
    check: (option, { numbers: [fewer, factor] }) =>
      [20, 35].every((saturday) => {
        const friday = saturday - fewer;
        return near(valueOf(option, { x: friday }), friday + saturday + factor * saturday);
      }),
  }),
];
