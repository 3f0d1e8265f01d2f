import {
  frac,
  gridIn,
  math,
  mcq,
  move,
  multiSelect,
  near,
  numericChoice,
  read,
  sum,
  t,
} from '../../kit/index.js';

export const needs = [];

const moduleName = (number) => t`Module ${number}`;
const moduleSize = [t`22 questions`, t`35 minutes`];

export const story = {
  text: t`A gaming tournament has two rounds. How you play in the first decides who you face in the
    second. The math section of the SAT works the same way. Its two rounds are called modules. Each
    has 22 questions and lasts 35 minutes. How much time is that for each question? And what
    happens between the modules?`,
  picture: {
    kind: 'scene',
    description: t`A teenager with a game controller stands between two scoreboards, one for each module. Each shows 22 questions and 35 minutes.`,
    backdrop: 'stage',
    props: [
      { prop: 'scoreboard', at: 21, up: 27, text: moduleSize, label: moduleName(1) },
      { prop: 'scoreboard', at: 79, up: 27, text: moduleSize, label: moduleName(2) },
      { prop: 'teen', at: 49, size: 0.9, pose: 'hold', look: 4 },
      { prop: 'controller', heldBy: 'teen' },
      { prop: 'trophy', at: 82, size: 0.8 },
    ],
  },
};

const mixChart = ([easy, medium, hard], title) => ({
  kind: 'barChart',
  description: t`A bar chart of ${easy} easy, ${medium} medium and ${hard} hard questions.`,
  x: { title },
  y: { title: t`Questions`, range: [0, 16], step: 4 },
  showValues: true,
  bars: [
    { label: t`Easy`, value: easy },
    { label: t`Medium`, value: medium },
    { label: t`Hard`, value: hard },
  ],
});

const toSeconds = t`Change the minutes to seconds. Each minute has 60.`;
const shareTime = t`Share the seconds among the questions.`;
const fixedQuestions = t`The questions in a module are fixed before it starts.`;
const moveFreely = t`Inside a module, you can skip ahead, go back and change answers.`;
const closesForGood = t`Once module 1 ends, you cannot go back to it.`;
const ownClock = t`Each module has its own clock. Spare minutes do not carry over.`;
const adaptsOnce = t`Your result on all of module 1 decides which module 2 you get.`;
const bothCount = t`Both modules count toward one math score, from 200 to 800.`;

export const worked = {
  steps: [
    {
      math: math`35 \times 60 = \changed{2100}`,
      caption: t`${ownClock} ${toSeconds}`,
      figure: {
        kind: 'table',
        description: t`Each module has 22 questions and lasts 35 minutes.`,
        head: ['', t`Questions`, t`Minutes`],
        rowHeads: true,
        rows: [1, 2].map((number) => [moduleName(number), 22, 35]),
      },
    },
    {
      math: math`2100 \div 22 \approx \changed{95}`,
      caption: t`${shareTime} You get about 95 seconds each, or roughly a minute and a half.`,
    },
    {
      caption: t`Module 1 runs from easy to hard, with a mix like this one. ${fixedQuestions} ${moveFreely}`,
      figure: mixChart([6, 10, 6], moduleName(1)),
    },
    {
      caption: t`${closesForGood} If it went well, you get a harder module 2. That is good news: it opens the way to the highest scores.`,
      figure: mixChart([2, 6, 14], t`Harder module 2`),
    },
    {
      caption: t`If not, you get an easier module 2. The test does not say which one you have. Right answers raise your score in either one, so keep going.`,
      figure: mixChart([14, 6, 2], t`Easier module 2`),
    },
    {
      math: math`22 + 22 = \changed{44}`,
      caption: t`${bothCount} Most of the 44 questions have four choices. For the rest, you type a number. You may use a calculator on all of them.`,
      figure: null,
    },
  ],
};

export const review = {
  points: [
    t`${t`Each module has 22 questions and lasts 35 minutes.`} ${bothCount}`,
    t`${fixedQuestions} ${adaptsOnce}`,
    moveFreely,
  ],
  trap: t`${closesForGood} Answer every question before its clock runs out.`,
};

const WHAT_HAPPENS = [
  {
    prompt: t`You get question 5 of module 1 wrong. What does that do to question 6?`,
    answer: t`It stays the same.`,
    wrong: [
      [t`It becomes easier.`, t`The test does not react to each answer. ${fixedQuestions}`],
      [t`It repeats the topic.`, t`The test does not react to each answer. ${fixedQuestions}`],
      [t`It stays locked.`, moveFreely],
    ],
  },
  {
    prompt: t`Module 2 feels much harder than module 1. What is the most likely reason?`,
    answer: t`You did well on module 1.`,
    wrong: [
      [t`You did badly on module 1.`, t`That leads to the easier module 2.`],
      [t`You finished module 1 early.`, t`Speed is not scored. Only your answers matter.`],
      [
        t`Your latest answer was right.`,
        t`The test does not react to each answer. ${fixedQuestions}`,
      ],
    ],
  },
];

export const templates = [
  gridIn('seconds-for-each', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [questions, seconds] = [draw.int(4, 18), draw.int(70, 150, 5)];
      const minutes = (questions * seconds) / 60;
      draw.require(Number.isInteger(minutes) && minutes <= 13 + questions);
      return {
        prompt: t`You have ${minutes} minutes left for ${questions} questions. You share the time equally. How many seconds does each question get?`,
        answer: seconds,
        wrong: [
          [frac(minutes, questions), t`That is in minutes. Multiply by 60 to get seconds.`],
          [minutes * 60, t`That is the time for all ${questions} questions together.`],
        ],
        hints: [toSeconds],
        steps: [
          [toSeconds, math`${minutes} \times 60 = ${minutes * 60}`],
          [shareTime, math`${minutes * 60} \div ${questions} = ${seconds}`],
        ],
      };
    },
    check: (seconds, { numbers: [minutes, questions] }) => near(seconds / 60, minutes / questions),
  }),

  numericChoice('within-reach', {
    difficulty: 1,
    story: true,
    build(draw) {
      const [easy, hard] = draw.distinct(2, 4, 8);
      const medium = 22 - easy - hard;
      const missed = draw.int(2, 4);
      const answer = easy + medium - missed;
      return {
        prompt: t`The chart shows the questions in one module. You get every easy question right. You miss ${missed} medium questions and all the hard ones. How many do you get right?`,
        figure: mixChart([easy, medium, hard], moduleName(1)),
        answer,
        wrong: [
          [easy + medium, t`That includes the ${missed} medium questions that you miss.`],
          [22 - missed, t`That counts the hard questions as right.`],
          [medium - missed, t`That leaves out the ${easy} easy questions.`],
          [hard + missed, t`That is how many you miss.`],
          [easy, t`That counts only the easy questions.`],
        ],
        hints: [t`Start with the medium bar. Take away the ${missed} that you miss.`],
        steps: [
          t`You get \(${medium} - ${missed} = ${medium - missed}\) medium questions right.`,
          t`Add the easy ones: \(${medium - missed} + ${easy} = ${answer}\). You earn all of those without a single hard question.`,
        ],
      };
    },
    check(right, { numbers: [missed], figure }) {
      const counts = figure.bars.map((bar) => bar.value);
      return right + missed + counts.at(-1) === sum(counts);
    },
  }),

  multiSelect('still-open', {
    difficulty: 1,
    build(draw) {
      const [current, other] = draw.shuffle([1, 2]);
      const question = draw.int(6, 16);
      const [earlier, later] = [draw.int(1, question - 1), draw.int(question + 2, 22)];
      const place = (module, number) => t`Module ${module}, question ${number}`;
      const closed = other === 1 ? closesForGood : t`Module 2 opens only after module 1 ends.`;
      return {
        prompt: t`You are in module ${current}, on question ${question}. Select every question that you can open right now.`,
        answer: [place(current, earlier), place(current, later)],
        wrong: draw.distinct(2, 1, 22).map((number) => [place(other, number), closed]),
        hints: [t`Look at the module first. Does the question number matter?`],
        steps: [
          t`${moveFreely} So questions ${earlier} and ${later} of module ${current} are open.`,
          closed,
        ],
      };
    },
    check: (option, { numbers: [module] }) => read(option).numbers[0] === module,
  }),

  mcq('what-adapts', {
    difficulty: 2,
    conceptual: true,
    build: (draw) => ({
      ...draw.pick(WHAT_HAPPENS),
      hints: [t`The math section adjusts to you only once. When does that happen?`],
      steps: [fixedQuestions, t`${adaptsOnce} A strong result leads to the harder one.`],
    }),
  }),

  numericChoice('separate-clocks', {
    difficulty: 2,
    story: true,
    build(draw) {
      const [spare, done, seconds] = [draw.int(3, 7), draw.int(6, 16, 2), draw.pick([45, 75, 90])];
      const used = (done * seconds) / 60;
      draw.require(Number.isInteger(used));
      return {
        prompt: t`Each module lasts 35 minutes. You finish the first with ${spare} minutes to spare. In the second, you answer ${done} questions in ${seconds} seconds each. How many minutes are left?`,
        answer: 35 - used,
        wrong: [
          [35 - used + spare, t`That adds the ${spare} spare minutes. ${ownClock}`],
          [used, t`That is the time you have used, not the time left.`],
          [70 - used, t`That starts from the 70 minutes of both modules. ${ownClock}`],
        ],
        hints: [t`Find the minutes used in module 2. What did its clock start from?`],
        steps: [
          t`You have used \(${done} \times ${seconds} = ${done * seconds}\) seconds. That is \(${done * seconds} \div 60 = ${used}\) minutes.`,
          [ownClock, math`35 - ${used} = ${35 - used}`],
        ],
      };
    },
    check: (left, { numbers: [minutes, , done, seconds] }) =>
      near(left * 60 + done * seconds, minutes * 60),
  }),

  gridIn('split-between-modules', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [missPart, gap] = [draw.int(2, 4), draw.int(2, 8, 2)];
      const [rightPart, missed] = [11 - missPart, 4 * missPart];
      const x = (missed - gap) / 2;
      draw.require(x > 1);
      return {
        prompt: t`A test has two modules of 22 questions. Overall, a student gets ${rightPart} questions right for every ${missPart} missed. The student misses ${gap} more in the second module than in the first. How many does the student get right in the first module?`,
        answer: 22 - x,
        wrong: [
          [x, t`That is how many are missed in the first module.`],
          [22 - x - gap, t`That is how many are right in the second module.`],
          [44 - missed, t`That is how many are right in both modules together.`],
        ],
        hints: [
          t`Out of every 11 questions, ${missPart} are missed. How many is that out of 44?`,
          t`Call the misses in the first module \(x\). Then the second has \(x + ${gap}\).`,
        ],
        steps: [
          t`The 44 questions make 4 groups of \(${rightPart} + ${missPart} = 11\). So \(4 \times ${missPart} = ${missed}\) are missed.`,
          [
            t`Call the misses in the first module \(x\). Then the second has \(x + ${gap}\).`,
            math`x + x + ${gap} = ${missed}`,
          ],
          [t`${move.combine} ${move.subtract(gap)}`, math`2x = ${missed - gap}`],
          [move.divide(2), math`x = ${x}`],
          t`The rest of the first module is right: \(22 - ${x} = ${22 - x}\).`,
        ],
        where: { x },
      };
    },
    check(first, { numbers: [size, rightPart, missPart, gap] }) {
      const right = first + (first - gap);
      return near(right * missPart, (2 * size - right) * rightPart);
    },
  }),
];
