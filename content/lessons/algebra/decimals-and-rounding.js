import {
  ask,
  fixed,
  frac,
  gcd,
  gridIn,
  isIncreasing,
  list,
  math,
  move,
  near,
  numericChoice,
  orderSteps,
  round,
  t,
  valueOf,
} from '../../kit/index.js';
import { isValueOfPrompt, over, reducingSteps } from '../shared/foundations.js';

export const needs = ['equivalent-fractions'];

export const story = {
  text: t`You are training for a race. One lap of the school track is 0.4 of a kilometer. A sign says that one
    lap of the park is \(\frac{3}{8}\) of a kilometer. Which lap is longer? Today you run 7 laps of the park.
    Your running app shows only one digit after the decimal point. What distance will it show?`,
  picture: {
    kind: 'scene',
    description: t`A teenager runs 7 laps. A sign gives the park lap as \(\frac{3}{8}\) km and the track lap as 0.4 km.`,
    backdrop: 'park',
    props: [
      { prop: 'teen', at: 22, look: 3, pose: 'run', says: t`7 laps today!` },
      { prop: 'sign', at: 70, size: 1.3, text: [t`Park: \(\frac{3}{8}\) km`, t`Track: 0.4 km`] },
    ],
  },
};

const zoomedLine = (range, step, points) => ({
  kind: 'numberLine',
  description: t`A number line from ${range[0]} to ${range[1]}, cut into 10 equal parts.`,
  range,
  step,
  numbered: [range[0], round((range[0] + range[1]) / 2, 2), range[1]],
  points,
});
const marked = (at) => ({ at, label: math`${at}` });

const topByBottom = t`To turn a fraction into a decimal, divide the top by the bottom.`;
const padWithZeros = t`To compare decimals, add zeros at the end until they are the same length.`;
const roundingRule = t`To round, look at the next digit. If it is 5 or more, round up. If not, keep the digit you have.`;
const roundLast = t`Keep every digit while you work, and round only at the end.`;

export const worked = {
  steps: [
    {
      math: math`0.\changed{4} = \frac{4}{10}`,
      caption: t`A decimal is another way to write a fraction. The first digit after the point counts tenths. The second counts hundredths, and the third counts thousandths.`,
      figure: zoomedLine([0, 1], 0.1, [marked(0.4)]),
    },
    {
      math: math`\frac{3}{8} = 3 \div 8 = \changed{0.375}`,
      caption: t`Now the park lap. ${topByBottom} A calculator is allowed on every SAT math question.`,
    },
    {
      math: math`0.4 = 0.4\changed{00}`,
      caption: t`Zeros at the end of a decimal do not change its value. The track lap is 400 thousandths and the park lap is only 375, so the track lap is longer.`,
      figure: zoomedLine([0.3, 0.4], 0.01, [marked(0.4), marked(0.375)]),
    },
    {
      math: math`7 \times 0.375 = \changed{2.625}`,
      caption: t`Multiply to get 7 laps of the park. The distance is between 2.6 and 2.7 kilometers.`,
      figure: zoomedLine([2.6, 2.7], 0.01, [marked(2.625)]),
    },
    {
      math: math`2.6\changed{2}5 \approx 2.6`,
      caption: t`Rounding to the nearest tenth picks the closer end. The digit after the tenths decides: 5 or more goes up. Here it is 2, so the app shows 2.6. The sign \(\approx\) means "is about".`,
      figure: {
        ...zoomedLine([2.6, 2.7], 0.01, [marked(2.625)]),
        jumps: [{ from: 2.625, to: 2.6 }],
      },
    },
    {
      math: math`7 \times \changed{0.4} = 2.8`,
      caption: t`If you had rounded 0.375 to 0.4 first, you would get 2.8, which is wrong. The small error is counted 7 times. ${roundLast}`,
    },
  ],
};

export const review = {
  points: [topByBottom, t`${padWithZeros} So \(0.25\) is less than \(0.30\).`, roundingRule],
  trap: t`Rounding early can change the answer. ${roundLast}`,
};

const digitAt = (value, place) => Math.floor(round(value * 10 ** place, 6)) % 10;

const decidingDigit = (digit) =>
  digit >= 5
    ? t`The next digit is ${digit}, which is 5 or more, so round up.`
    : t`The next digit is ${digit}, which is less than 5, so keep the digit you have.`;

const tenthsPlace = t`The nearest tenth has one digit after the point.`;
const hundredthsPlace = t`The nearest hundredth has two digits after the point.`;

export const templates = [
  numericChoice('fraction-to-decimal', {
    difficulty: 1,
    build(draw) {
      const bottom = draw.pick([2, 4, 5, 8]);
      const top = draw.int(1, bottom - 1);
      const copiesDigits = t`That only copies the digits ${top} and ${bottom}. The fraction bar means divide.`;
      draw.require(gcd(top, bottom) === 1);
      return {
        prompt: t`Which of these numbers is equal to ${frac(top, bottom)}?`,
        answer: top / bottom,
        wrong: [
          [top + bottom / 10, copiesDigits],
          [bottom / 10, t`That only writes the bottom after the point. It means ${bottom} tenths.`],
          [top / 10 + bottom / 100, copiesDigits],
          [
            round(bottom / top, 2),
            t`That divides the bottom by the top. Start with the top number.`,
          ],
        ],
        hints: [t`The fraction bar means divide. Which number goes into the calculator first?`],
        steps: [
          t`The top is less than the bottom, so expect an answer less than 1.`,
          [topByBottom, math`${top} \div ${bottom} = ${top / bottom}`],
        ],
      };
    },
    check: isValueOfPrompt,
  }),

  orderSteps('longer-is-not-larger', {
    difficulty: 1,
    build(draw) {
      const tenths = draw.int(3, 8);
      const counts = [
        draw.int(50, 90, 10),
        (tenths - 1) * 100 + draw.int(15, 95, 10),
        tenths * 100,
        tenths * 100 + draw.int(10, 60, 10),
      ];
      const decimals = counts.map((count) => count / 1000);
      return {
        prompt: ask.orderByValue,
        answer: decimals,
        hints: [padWithZeros],
        steps: [
          [
            t`Give every number three digits after the point.`,
            ...decimals.toSpliced(1, 1).map((value) => math`${value} = ${fixed(value, 3)}`),
          ],
          t`Now they all count thousandths. In order, the counts are ${list(counts)}.`,
          t`So the order is ${list(decimals)}.`,
        ],
      };
    },
    check: (decimals) => isIncreasing(decimals.map(valueOf)),
  }),

  numericChoice('round-to-a-place', {
    difficulty: 1,
    build(draw) {
      const [tenths, hundredths, thousandths] = draw.distinct(3, 1, 8);
      const value = round(draw.int(2, 19) + tenths / 10 + hundredths / 100 + thousandths / 1000, 3);
      const places = draw.int(1, 2);
      const [next, place] =
        places === 1 ? [hundredths, tenthsPlace] : [thousandths, hundredthsPlace];
      const unit = 1 / 10 ** places;
      const low = round(Math.floor(value / unit) * unit, places);
      const high = round(low + unit, places);
      const [answer, farther] = next >= 5 ? [high, low] : [low, high];
      const wrongPlace = t`That rounds to the wrong place. ${place}`;
      return {
        prompt:
          places === 1
            ? t`What is \(${value}\) rounded to the nearest tenth?`
            : t`What is \(${value}\) rounded to the nearest hundredth?`,
        answer,
        wrong: [
          [farther, t`That rounds the wrong way. ${decidingDigit(next)}`],
          [round(value, 3 - places), wrongPlace],
          [round(value), wrongPlace],
        ],
        hints: [t`${place} Which digit comes right after that?`],
        steps: [
          t`${place} So the answer is either \(${low}\) or \(${high}\).`,
          [decidingDigit(next), math`${value} \approx ${answer}`],
        ],
      };
    },
    check(rounded, { text, numbers: [value] }) {
      const scale = text.includes('hundredth') ? 100 : 10;
      const isOnAMark = near(rounded * scale, Math.round(rounded * scale));
      return isOnAMark && Math.abs(rounded - value) * scale < 0.5;
    },
  }),

  numericChoice('dot-to-fraction', {
    difficulty: 2,
    build(draw) {
      const [tenths, spaces] = [draw.int(1, 8), draw.pick([2, 4, 6, 8])];
      const count = 10 * tenths + spaces;
      const [low, high] = [tenths / 10, (tenths + 1) / 10];
      return {
        prompt: t`Which of these is equal to the number at the dot?`,
        figure: {
          kind: 'numberLine',
          description: t`A number line from ${low} to ${high}, cut into 10 equal parts. A dot is at the end of part ${spaces}.`,
          range: [low, high],
          step: 0.01,
          numbered: [low, high],
          points: [count / 100],
        },
        answer: frac(count, 100),
        wrong: [
          [
            frac(tenths + spaces, 10),
            t`That counts each small space as \(0.1\). All ten spaces together make \(0.1\).`,
          ],
          [
            frac(count, 10),
            t`That is ${count} tenths. Two digits after the point count hundredths.`,
          ],
          [
            frac(count, 1000),
            t`That is ${count} thousandths. Two digits after the point count hundredths.`,
          ],
          [
            frac(1, count),
            t`That puts ${count} on the bottom. It counts the parts, so it goes on top.`,
          ],
          [frac(count + 10, 100), t`That counts on from ${high}. Start from ${low}, on the left.`],
        ],
        hints: [t`Each small space is \(0.01\). First write the number at the dot as a decimal.`],
        steps: [
          [
            t`Each small space is \(0.01\), and the dot is ${spaces} spaces past \(${low}\).`,
            math`${low} + ${spaces / 100} = ${count / 100}`,
          ],
          [
            t`Two digits after the point count hundredths.`,
            math`${count / 100} = ${over(count, 100)}`,
          ],
          ...reducingSteps(count, 100),
        ],
      };
    },
    check: (fraction, { figure }) => near(fraction, figure.points[0]),
  }),

  gridIn('round-at-the-end', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [flour, batch, order] = [draw.int(2, 5), draw.pick([6, 7, 9]), draw.int(11, 25)];
      const each = frac(flour, batch);
      const exact = each.mul(order);
      const answer = round(exact, 1);
      const cutOff = Math.floor(exact * 1000) / 1000;
      draw.require(gcd(flour * order, batch) === 1 && cutOff === round(exact, 3));
      return {
        prompt: t`A bakery uses ${flour} kilograms of flour to make ${batch} equal loaves. How many kilograms of flour does it need for ${order} of these loaves, to the nearest tenth?`,
        answer,
        wrong: [
          [
            round(round(each, 1) * order, 1),
            t`That rounds one loaf to ${round(each, 1)} before multiplying. ${roundLast}`,
          ],
          [round(exact, 2), t`That rounds to the wrong place. ${tenthsPlace}`],
        ],
        hints: [t`Find the flour for one loaf. Leave it as a fraction for now.`],
        steps: [
          [
            t`Divide to find the flour for one loaf. A fraction keeps it exact.`,
            math`${flour} \div ${batch} = ${each}`,
          ],
          [t`Multiply by the ${order} loaves.`, math`${order} \times ${each} = ${exact}`],
          [topByBottom, math`${flour * order} \div ${batch} \approx ${fixed(exact, 3)}`],
          [
            t`${tenthsPlace} ${decidingDigit(digitAt(exact, 2))}`,
            math`${fixed(exact, 3)} \approx ${answer}`,
          ],
        ],
      };
    },
    check: (kilograms, { numbers: [flour, batch, order] }) =>
      near(kilograms, Number(((order / batch) * flour).toFixed(1))),
  }),

  numericChoice('undo-the-rounding', {
    difficulty: 3,
    build(draw) {
      const [total, tenths] = [draw.pick([40, 60, 80, 120, 200]), draw.int(3, 8)];
      const [shown, nextUp, cutoff] = [tenths / 10, (tenths + 1) / 10, (tenths + 0.5) / 10];
      const countAt = (share) => round(share * total);
      const limit = countAt(cutoff);
      const roundsUp = (count) =>
        t`${over(count, total)} is at least \(${cutoff}\), so it rounds up to \(${nextUp}\).`;
      return {
        prompt: t`A whole number is divided by ${total}. The result, rounded to the nearest tenth, is ${shown}. What is the greatest possible value of the whole number?`,
        answer: limit - 1,
        wrong: [
          [limit, roundsUp(limit)],
          [countAt(nextUp) - 1, roundsUp(countAt(nextUp) - 1)],
          [
            countAt(shown),
            t`That gives exactly \(${shown}\). A greater number can still round down to \(${shown}\).`,
          ],
          [countAt(cutoff - 0.1), t`That is the least possible value, not the greatest.`],
        ],
        hints: [
          t`Many results round to \(${shown}\). Where do they start rounding to \(${nextUp}\) instead?`,
          t`Which number divided by ${total} gives exactly \(${cutoff}\)? Is that number allowed?`,
        ],
        steps: [
          t`A result of \(${cutoff}\) rounds up to \(${nextUp}\). So the result must stay under \(${cutoff}\).`,
          [
            t`Multiply to find the number that gives exactly \(${cutoff}\).`,
            math`${cutoff} \times ${total} = ${limit}`,
          ],
          t`That is just too large, so take the whole number before it, \(${limit - 1}\). ${move.check(math`${limit - 1} \div ${total} \approx ${shown}`)}`,
        ],
      };
    },
    check(whole, { numbers: [total, shown] }) {
      const fits = (number) => Number.isInteger(number) && near(round(number / total, 1), shown);
      return fits(whole) && !fits(whole + 1);
    },
  }),
];
