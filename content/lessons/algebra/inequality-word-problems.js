import {
  ask,
  frac,
  gridIn,
  holds,
  matchPairs,
  math,
  mcq,
  money,
  move,
  numericChoice,
  range,
  slip,
  sum,
  t,
  valueOf,
} from '../../kit/index.js';
import {
  compares,
  mistake,
  roundingStep,
  say,
  stepsToSolve,
} from '../shared/linesAndInequalities.js';

export const needs = ['equations-from-stories', 'solving-inequalities'];

export const story = {
  text: t`You are flying to visit your cousins. The airline says that your bag can weigh at most 23
    kilograms. With your clothes in it, the bag already weighs 16 kilograms. You want to add gifts
    that weigh 2 kilograms each. What is the greatest number of gifts you can pack?`,
  picture: {
    kind: 'scene',
    description: t`A traveler has a bag of 16 kilograms and a gift of 2 kilograms. A sign says at most 23 kilograms.`,
    backdrop: 'road',
    props: [
      { prop: 'plane', at: 48, up: 46, size: 0.8 },
      { prop: 'teen', at: 11, pose: 'think', look: 1 },
      { prop: 'backpack', at: 33, size: 1.2, label: t`16 kg` },
      { prop: 'gift', at: 55, size: 0.7, label: t`2 kg` },
      { prop: 'sign', at: 82, text: [t`At most`, t`23 kg`] },
    ],
  },
};

const giftsLine = (description, points) => ({
  kind: 'numberLine',
  description,
  range: [0, 6],
  step: 1,
  title: t`Gifts`,
  intervals: [{ from: 0, to: 3.5 }],
  points,
});

const atMost = t`"At most" means that number or less: \(\le\).`;
const atLeast = t`"At least" means that number or more: \(\ge\).`;

export const worked = {
  given: math`2x + 16 \le 23`,
  steps: [
    {
      math: math`2x + 16`,
      caption: t`Call the number of gifts \(x\). They add \(2x\) kilograms to the 16 that you already have.`,
    },
    { math: math`2x + 16 \changed{\le 23}`, caption: t`${atMost} Exactly 23 is allowed.` },
    {
      math: math`2x \le \changed{7}`,
      caption: t`${move.subtract(16)} There is room for 7 more kilograms.`,
    },
    {
      math: math`x \le \changed{3.5}`,
      caption: move.divide(2),
      figure: giftsLine(t`A number line shaded from 0 to 3.5.`, []),
    },
    {
      math: math`2(\changed{3}) + 16 = 22`,
      caption: t`You cannot pack half a gift, and 4 gifts would make 24 kilograms. So round down: you can pack 3.`,
      figure: giftsLine(t`3 is inside the shaded part, and 4 is outside it.`, [
        { at: 3, label: t`Fits`, color: 'green' },
        { at: 4, label: t`Too heavy`, color: 'rust' },
      ]),
    },
    {
      caption: t`A goal works the other way. ${atLeast} If you needed at least 3.5 gifts, you would round up to 4.`,
      figure: {
        ...giftsLine(t`A number line shaded from 3.5 upward, with 4 marked.`, [
          { at: 4, label: t`Enough`, color: 'green' },
        ]),
        intervals: [{ from: 3.5 }],
      },
    },
  ],
};

const strictWords = t`"More than" is \(>\) and "less than" is \(<\). They leave out the number itself.`;

export const review = {
  points: [
    t`${atMost} ${atLeast}`,
    strictWords,
    t`Round down to stay under a limit. Round up to reach a goal.`,
  ],
  trap: t`"At least" sounds small, but it names the smallest amount allowed. Everything greater works too.`,
};

const fallsShort = t`That rounds down, which falls short of the goal.`;

const isGreatestCount = (count, works) =>
  Number.isInteger(count) && works(count) && !works(count + 1);
const isLeastCount = (count, works) => Number.isInteger(count) && works(count) && !works(count - 1);

export const templates = [
  gridIn('most-within-a-budget', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [budget, entry, price] = [draw.int(30, 60, 5), draw.int(7, 14), draw.int(3, 6)];
      const bound = frac(budget - entry, price);
      draw.require((budget - entry) % price !== 0);
      return {
        prompt: t`A student can spend at most ${money(budget)} at a fair. Entry costs ${money(entry)}, and each ride costs ${money(price)}. What is the greatest number of rides the student can pay for?`,
        answer: Math.floor(bound),
        wrong: [
          [Math.ceil(bound), mistake.roundsUp],
          [Math.floor(budget / price), t`That leaves out the cost of entry.`],
        ],
        hints: [t`How much money is left after paying for entry?`],
        steps: [
          [t`Call the number of rides \(x\). ${atMost}`, math`${price}x + ${entry} \le ${budget}`],
          ...stepsToSolve([price, entry, budget], '\\le'),
          roundingStep('\\le', bound),
        ],
        given: math`${price}x + ${entry} \le ${budget}`,
      };
    },
    check: (rides, { numbers: [budget, entry, price] }) =>
      isGreatestCount(rides, (count) => entry + price * count <= budget),
  }),

  mcq('write-a-goal', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [goal, done, daily] = [draw.int(80, 150, 10), draw.int(12, 40), draw.int(4, 9)];
      const distance = math`${daily}d + ${done}`;
      return {
        prompt: t`A runner wants to cover at least ${goal} kilometers before a race. The runner has covered ${done} kilometers and will run ${daily} kilometers a day for \(d\) more days. ${ask.inequalityForStory}`,
        answer: math`${distance} \ge ${goal}`,
        wrong: [
          [math`${distance} \le ${goal}`, t`That treats the goal as an upper limit. ${atLeast}`],
          [
            math`${done}d + ${daily} \ge ${goal}`,
            t`That swaps the daily amount and the starting amount.`,
          ],
          [math`${daily}d - ${done} \ge ${goal}`, slip.subtractsInstead(done)],
        ],
        hints: [t`Would more than ${goal} kilometers meet the goal?`],
        steps: [
          t`After \(d\) days, the total is ${distance} kilometers.`,
          [atLeast, math`${distance} \ge ${goal}`],
        ],
      };
    },
    check: (option, { numbers: [goal, done, daily] }) =>
      range(0, 40).every((d) => holds(option, { d }) === compares(done + daily * d, '\\ge', goal)),
  }),

  matchPairs('words-to-signs', {
    difficulty: 1,
    build(draw) {
      const n = draw.int(5, 60);
      // A phrase means which of the three nearest integers it allows.
      return {
        prompt: t`Match each limit on \(x\) to its inequality.`,
        answer: [
          [
            draw.pick([t`At least ${n}`, t`No less than ${n}`]).means({ n, allowed: [n, n + 1] }),
            math`x \ge ${n}`,
          ],
          [
            draw.pick([t`At most ${n}`, t`No more than ${n}`]).means({ n, allowed: [n - 1, n] }),
            math`x \le ${n}`,
          ],
          [t`More than ${n}`.means({ n, allowed: [n + 1] }), math`x > ${n}`],
          [t`Less than ${n}`.means({ n, allowed: [n - 1] }), math`x < ${n}`],
        ],
        hints: [t`For each phrase, ask: is ${n} allowed? Is ${n + 1}?`],
        steps: [
          t`${atLeast} So does "no less than".`,
          t`${atMost} So does "no more than".`,
          strictWords,
        ],
      };
    },
    check: ({ n, allowed }, inequality) =>
      range(n - 1, n + 1).every((x) => holds(inequality, { x }) === allowed.includes(x)),
  }),

  mcq('meaning-of-the-solution', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [each, limit] = [draw.int(25, 45, 5), draw.int(400, 700, 50)];
      const most = Math.floor((limit - 60) / each);
      const worker = limit - each * most;
      draw.require(most < each);
      return {
        prompt: t`A worker takes \(n\) identical boxes into an elevator that can carry ${limit} kilograms. The inequality \(${each}n + ${worker} \le ${limit}\) represents this situation. What is the best interpretation of its solution?`,
        answer: t`The worker can take at most ${most} boxes.`.means(({ n }) => n <= most),
        wrong: [
          [
            t`The worker must take at least ${most} boxes.`.means(({ n }) => n >= most),
            t`That reads the sign backward. ${atMost}`,
          ],
          [
            t`The worker must take fewer than ${most} boxes.`.means(({ n }) => n < most),
            t`The sign \(\le\) also allows exactly ${most}.`,
          ],
          [
            t`Each box weighs at most ${most} kilograms.`.means(({ weight }) => weight <= most),
            t`The letter \(n\) counts boxes. Each box weighs ${each} kilograms.`,
          ],
        ],
        hints: [t`Solve for \(n\). Then look at what \(n\) counts.`],
        steps: [
          ...stepsToSolve([each, worker, limit], '\\le', 'n'),
          t`${atMost} The worker can take at most ${most} boxes.`,
        ],
      };
    },
    check(claim, { equations: [inequality] }) {
      const load = (n) => valueOf(inequality.split('\\le')[0], { n });
      return range(0, 30).every(
        (n) => claim({ n, weight: load(1) - load(0) }) === holds(inequality, { n }),
      );
    },
  }),

  numericChoice('when-a-plan-is-cheaper', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [memberPrice, saving] = draw.distinct(2, 2, 6);
      const [tie, guestFee] = [draw.int(5, 12), saving * draw.int(2, 4)];
      const [memberFee, guestPrice] = [guestFee + saving * tie, memberPrice + saving];
      const cheaper = math`${guestPrice}x + ${guestFee} > ${memberPrice}x + ${memberFee}`;
      return {
        prompt: t`The table shows two plans at a swimming pool. What is the least number of visits in a year for which plan B costs less in total than plan A?`,
        figure: {
          kind: 'table',
          description: t`The yearly fee and the cost per visit of two plans.`,
          head: ['', t`Yearly fee`, t`Cost per visit`],
          rowHeads: true,
          rows: [
            [t`Plan A`, money(guestFee), money(guestPrice)],
            [t`Plan B`, money(memberFee), money(memberPrice)],
          ],
        },
        answer: tie + 1,
        wrong: [
          [tie, t`With ${tie} visits the plans cost the same. Plan B must cost less.`],
          [memberFee / saving + 1, t`That leaves out the yearly fee of plan A.`],
          [(memberFee + guestFee) / saving + 1, slip.addsInstead(guestFee)],
          [saving * tie, slip.stopsBeforeDividing(saving)],
        ],
        hints: [t`Write the total cost of each plan for \(x\) visits.`],
        steps: [
          [t`For \(x\) visits, plan A must cost more than plan B.`, cheaper],
          [move.subtract(math`${memberPrice}x`), math`${saving}x + ${guestFee} > ${memberFee}`],
          ...stepsToSolve([saving, guestFee, memberFee], '>'),
          say.roundUp(tie + 1),
        ],
        given: cheaper,
      };
    },
    check(visits, { figure }) {
      const [costA, costB] = figure.rows.map(
        ([, fee, price]) =>
          (count) =>
            valueOf(fee) + valueOf(price) * count,
      );
      return isLeastCount(visits, (count) => costB(count) < costA(count));
    },
  }),

  gridIn('reach-a-winning-share', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [top, bottom] = draw.pick([
        [3, 5],
        [5, 8],
        [7, 10],
        [5, 7],
      ]);
      const played = bottom * draw.int(3, 5);
      const behind = draw.int(2, 7);
      const wins = (played * top) / bottom - behind;
      const [share, bound] = [frac(top, bottom), frac(behind * bottom, bottom - top)];
      const needed = Math.ceil(bound);
      const goal = math`${wins} + x \ge ${share}(${played} + x)`;
      const bothGrow = t`After \(x\) more wins, the player has won \(${wins} + x\) of \(${played} + x\) games.`;
      draw.require(needed > bound);
      return {
        prompt: t`A chess player has won ${wins} of ${played} games. If the player wins every game from now on, what is the least number of additional games needed to have won at least ${share} of all games played?`,
        answer: needed,
        wrong: [
          [behind, t`That forgets that each new win also adds to the games played.`],
          [needed - 1, fallsShort],
          [wins + needed, t`That counts all the wins, not only the additional ones.`],
          [played + needed, t`That counts all the games, not only the additional ones.`],
          [behind * bottom, slip.stopsBeforeDividing(bottom - top)],
        ],
        hints: [t`Each new win changes two counts: the wins and the games played.`, bothGrow],
        steps: [
          [t`${bothGrow} ${atLeast}`, goal],
          [
            move.multiply(bottom),
            math`${bottom * wins} + ${bottom}x \ge ${top * played} + ${top}x`,
          ],
          [
            move.subtract(math`${top}x`),
            math`${bottom * wins} + ${bottom - top}x \ge ${top * played}`,
          ],
          ...stepsToSolve([bottom - top, bottom * wins, top * played], '\\ge'),
          roundingStep('\\ge', bound),
        ],
        given: goal,
      };
    },
    check: (games, { numbers: [wins, played, share] }) =>
      isLeastCount(games, (count) => compares((wins + count) / (played + count), '\\ge', share)),
  }),

  gridIn('average-cost-with-two-prices', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [setup, first, later] = [draw.int(35, 85, 10), draw.int(10, 30, 5), draw.int(4, 7)];
      const average = later + draw.int(2, 3);
      const early = average + draw.int(2, 4);
      const extra = setup + (early - later) * first;
      const bound = frac(extra, average - later);
      const total = math`${setup} + ${early}(${first}) + ${later}(x - ${first})`;
      const goal = math`${later}x + ${extra} \le ${average}x`;
      const onlyTheRest = t`With \(x\) shirts, only \(x - ${first}\) of them get the lower price.`;
      const limitOnTotal = t`The total for \(x\) shirts can be at most \(${average}x\) dollars.`;
      draw.require(extra % (average - later) !== 0);
      return {
        prompt: t`A shop charges ${money(setup)} to set up an order, ${money(early)} each for the first ${first} shirts and ${money(later)} for each additional shirt. What is the least number of shirts for which the average cost per shirt, including the setup, is at most ${money(average)}?`,
        answer: Math.ceil(bound),
        wrong: [
          [Math.floor(bound), fallsShort],
          [Math.ceil(bound) - first, t`That leaves out the first ${first} shirts.`],
          [
            Math.ceil((setup + early * first) / (average - later)),
            t`That charges for the first ${first} shirts twice.`,
          ],
        ],
        hints: [onlyTheRest, limitOnTotal],
        steps: [
          [t`${onlyTheRest} Write the total cost.`, total, math`= ${later}x + ${extra}`],
          [limitOnTotal, goal],
          [move.subtract(math`${later}x`), math`${extra} \le ${average - later}x`],
          [move.divide(average - later), math`${bound} \le x`],
          roundingStep('\\ge', bound),
        ],
        given: goal,
      };
    },
    check(shirts, { numbers: [setup, early, first, later, average] }) {
      const costOf = (count) =>
        setup + sum(range(1, count).map((place) => (place <= first ? early : later)));
      return isLeastCount(shirts, (count) => count > 0 && costOf(count) / count <= average);
    },
  }),
];
