import {
  frac,
  gridIn,
  matchPairs,
  math,
  mcq,
  multiSelect,
  near,
  percent,
  round,
  t,
} from '../../kit/index.js';

export const needs = ['samples-and-margin-of-error'];

export const story = {
  text: t`The school newspaper picks 200 students at random from your school and asks about their
    mornings. Those who eat breakfast average 78 on a quiz. Those who skip it average 70. The
    headline says, "Breakfast raises every teenager's scores!" You are the editor. Does the survey
    really show that?`,
  picture: {
    kind: 'scene',
    description: t`A teenager at breakfast reads two scores: 78 with breakfast, and 70 without.`,
    backdrop: 'kitchen',
    props: [
      { prop: 'teen', at: 17, look: 1, pose: 'think' },
      { prop: 'bowl', at: 40, size: 0.8 },
      { prop: 'laptop', at: 74, text: [t`Breakfast: 78`, t`None: 70`] },
    ],
  },
};

const scoresTable = (rows, highlight) => ({
  kind: 'table',
  description: t`A table that compares the two groups.`,
  head: ['', t`Breakfast`, t`No breakfast`],
  rowHeads: true,
  rows,
  highlight,
});

const scores = [t`Score`, 78, 70];

const rulesTable = (...highlight) => ({
  kind: 'table',
  description: t`A table of what each random step lets you conclude.`,
  head: ['', t`Yes`, t`No`],
  rowHeads: true,
  rows: [
    [t`Random sample?`, t`Whole population`, t`Only those studied`],
    [t`Random groups?`, t`Cause`, t`Only a link`],
  ],
  highlight,
});

export const worked = {
  steps: [
    {
      caption: t`Breakfast and higher scores go together. Such a link is called an association. The paper changed nothing and only asked, so this is an observational study.`,
      figure: scoresTable([scores], [{ row: 0 }]),
    },
    {
      caption: t`First ask who could have been picked. The sample was random, from your school. So the link extends to your whole school, but not to every teenager.`,
      figure: rulesTable({ row: 0, column: 1 }),
    },
    {
      caption: t`Asking only volunteers, or only people in the cafeteria, would favor some kinds of student. That is called bias. Asking more of them would not fix it.`,
      figure: rulesTable({ row: 0, column: 2 }),
    },
    {
      caption: t`Next ask who chose the groups. The students did. Those who eat breakfast may also sleep more, and sleep could be the real cause.`,
      figure: scoresTable([scores, [t`Sleep`, t`More?`, t`Less?`]], [{ row: 1 }]),
    },
    {
      caption: t`In an experiment, a coin flip could decide who gets breakfast. This random assignment makes the groups alike in other ways. Then a clear gap would point to breakfast.`,
      figure: scoresTable(
        [
          [t`Score`, math`?`, math`?`],
          [t`Sleep`, t`Alike`, t`Alike`],
        ],
        [{ row: 1 }],
      ),
    },
    {
      caption: t`The paper had a random sample, but no random assignment. An honest headline is, "At our school, breakfast is linked to higher scores."`,
      figure: rulesTable({ row: 0, column: 1 }, { row: 1, column: 2 }),
    },
  ],
};

const reachRule = t`A result extends to the population that the random sample was drawn from, and no further.`;
const causeRule = t`Only random assignment to groups can show a cause.`;
const sizeRule = t`A larger sample does not fix bias.`;

export const review = {
  points: [
    reachRule,
    causeRule,
    t`A sample is biased if its method favors some kinds of member. ${sizeRule}`,
  ],
  trap: t`A random sample is not random assignment. Check what was random: who was studied, or which group each one joined.`,
};

const whoCouldBePicked = t`Who had a chance to be picked, and who did not?`;
const twoQuestions = t`Ask two questions. Was the sample random? Were the groups assigned at random?`;
const equalChance = t`In a fair sample, chance decides, and every member of the population is equally likely to be picked.`;
const selfChosen = t`Volunteers choose themselves, and may differ from everyone else.`;
const onePlace = t`People found in one place may share opinions that others do not.`;
const partOfTown = t`That is random, but from only one part of the population.`;

const townPlans = [
  {
    aim: t`A town wants to estimate the percent of its residents who support a new stadium.`,
    handy: (count) => t`Ask the first ${count} people who arrive at a soccer game.`,
    narrow: (count) => t`Ask ${count} people selected at random from the town's sports clubs.`,
    done: (count, share) =>
      t`It surveys ${count} people at a soccer game, and ${percent(share)} support the plan.`,
  },
  {
    aim: t`A town wants to estimate the percent of its residents who support a larger library.`,
    handy: (count) => t`Ask the first ${count} people who arrive at a book fair.`,
    narrow: (count) => t`Ask ${count} people selected at random from the library's members.`,
    done: (count, share) =>
      t`It surveys ${count} people at a book fair, and ${percent(share)} support the plan.`,
  },
];

const fromEveryone = (count) => t`Ask ${count} people selected at random from all residents.`;

const biasedMethods = (plan, [first, second, third]) => [
  [plan.handy(first), onePlace],
  [plan.narrow(second), partOfTown],
  [t`Post a poll online and use the first ${third} replies.`, selfChosen],
];

// Each list of groups runs from the sample outward, and the second is the one sampled from.
const nestedGroups = [
  (count, share) => ({
    study: t`A researcher selected ${count} members of one city gym at random. Of those, ${percent(share)} sleep at least 7 hours a night.`,
    groups: [
      t`The ${count} members selected`,
      t`All members of that gym`,
      t`All gym members in the city`,
      t`All residents of the city`,
    ],
  }),
  (count, share) => ({
    study: t`A farmer selected ${count} apple trees at random from the north field of a farm. Of those, ${percent(share)} had ripe fruit.`,
    groups: [
      t`The ${count} trees selected`,
      t`All apple trees in the north field`,
      t`All apple trees on the farm`,
      t`All kinds of trees in the north field`,
    ],
  }),
];

const trials = [
  {
    sampled: (count) => t`A study used ${count} students selected at random from a college.`,
    volunteered: (count) => t`A study used ${count} students at a college who volunteered.`,
    assigned: t`A coin flip decided whether each took a daily nap.`,
    chose: t`Each decided whether to take a daily nap.`,
    result: t`Those who napped recalled significantly more words from a randomly ordered list.`,
    causeForAll: t`Naps likely improve recall for the college's students in general.`,
    causeForSome: t`Naps likely improve recall, but this may not extend to the whole college.`,
    linkForAll: t`Naps are linked to recall across the college, but may not be the cause.`,
    linkForSome: t`Naps are linked to recall in this group, and nothing more is shown.`,
  },
  {
    sampled: (count) => t`A study used ${count} runners selected at random from a large club.`,
    volunteered: (count) => t`A study used the first ${count} runners in a large club to sign up.`,
    assigned: t`A lottery decided which of them stretched daily.`,
    chose: t`They were grouped by whether they already stretched daily.`,
    result: t`On a randomly chosen day, those who stretched ran significantly faster.`,
    causeForAll: t`Stretching likely improves speed for the club's runners in general.`,
    causeForSome: t`Stretching likely improves speed, but this may not extend to the whole club.`,
    linkForAll: t`Stretching is linked to speed across the club, but may not be the cause.`,
    linkForSome: t`Stretching is linked to speed in this group, and nothing more is shown.`,
  },
];

const designs = [
  { claim: 'causeForAll', isSampled: true, isAssigned: true },
  { claim: 'causeForSome', isSampled: false, isAssigned: true },
  { claim: 'linkForAll', isSampled: true, isAssigned: false },
  { claim: 'linkForSome', isSampled: false, isAssigned: false },
];

export const templates = [
  mcq('largest-population', {
    difficulty: 1,
    story: true,
    conceptual: true,
    build(draw) {
      const { study, groups } = draw.pick(nestedGroups)(
        draw.int(50, 150, 10),
        draw.int(30, 80, 10),
      );
      const [sample, population, ...wider] = groups;
      return {
        prompt: t`${study} What is the largest group to which this result can be generalized?`,
        answer: population,
        wrong: [
          [
            sample,
            t`That is too narrow. A random sample speaks for the whole group it was drawn from.`,
          ],
          ...wider.map((group) => [
            group,
            t`That is too wide. Part of that group had no chance to be picked.`,
          ]),
        ],
        hints: [t`To generalize is to extend a result beyond the sample. ${whoCouldBePicked}`],
        steps: [reachRule, t`Here the sample was drawn from this group: "${population}".`],
      };
    },
  }),

  mcq('show-a-cause', {
    difficulty: 1,
    story: true,
    conceptual: true,
    build(draw) {
      const half = draw.int(20, 60, 10);
      const { aim, atRandom, toAll, unlike } = draw.pick([
        {
          aim: t`A gardener has ${2 * half} plants and wants to know whether a plant food causes faster growth.`,
          atRandom: t`Feed ${half} plants chosen at random, and compare them with the rest.`,
          toAll: t`Feed every plant, and measure ${half} of them chosen at random.`,
          unlike: [
            t`Feed the ${half} tallest plants, and compare them with the rest.`,
            t`Feed the ${half} plants with the most sun, and compare them with the rest.`,
          ],
        },
        {
          aim: t`A teacher has ${2 * half} students and wants to know whether an app causes higher scores.`,
          atRandom: t`Give it to ${half} students chosen at random, and compare them with the rest.`,
          toAll: t`Give it to every student, and test ${half} of them chosen at random.`,
          unlike: [
            t`Give it to the first ${half} who ask, and compare them with the rest.`,
            t`Give it to the ${half} students with the best grades, and compare them with the rest.`,
          ],
        },
      ]);
      return {
        prompt: t`${aim} Which method is most appropriate?`,
        answer: atRandom,
        wrong: [
          [toAll, t`That leaves no second group to compare with.`],
          ...unlike.map((method) => [
            method,
            t`Those groups differ from the start, which could explain any gap.`,
          ]),
        ],
        hints: [t`You need two groups that are alike in every other way.`],
        steps: [
          t`${causeRule} It makes the groups alike, apart from the thing being tested.`,
          atRandom,
        ],
      };
    },
  }),

  multiSelect('spot-the-bias', {
    difficulty: 1,
    story: true,
    conceptual: true,
    build(draw) {
      const plan = draw.pick(townPlans);
      const [first, second, ...counts] = draw.distinct(5, 100, 600, 100);
      const biased = draw.sample(biasedMethods(plan, counts), draw.int(2, 3));
      const fair = [
        fromEveryone(first),
        t`Give every resident a number, and draw ${second} numbers by lottery.`,
      ];
      return {
        prompt: t`${plan.aim} Select every method that is likely to be biased.`,
        answer: biased.map(([method]) => method),
        wrong: fair.map((method) => [
          method,
          t`That method is fair: every resident has the same chance.`,
        ]),
        hints: [whoCouldBePicked],
        steps: [
          equalChance,
          ...biased.map(([method, reason]) => [t`This is biased: "${method}"`, reason]),
        ],
      };
    },
  }),

  matchPairs('what-each-design-shows', {
    difficulty: 2,
    conceptual: true,
    build(draw) {
      const pairs = [
        [t`Random sample, random groups`, t`A cause, in the population`],
        [t`Random sample, self-chosen groups`, t`Only a link, in the population`],
        [t`Volunteers, random groups`, t`A cause, in those studied`],
        [t`Volunteers, self-chosen groups`, t`Only a link, in those studied`],
      ];
      return {
        prompt: t`Each study finds a clear gap between two groups. Match each design to the most it can show.`,
        answer: draw.sample(pairs, draw.int(3, 4)),
        hints: [twoQuestions],
        steps: [
          t`${reachRule} ${selfChosen}`,
          t`${causeRule} Self-chosen groups show only a link.`,
        ],
      };
    },
  }),

  mcq('large-but-biased', {
    difficulty: 2,
    story: true,
    conceptual: true,
    build(draw) {
      const plan = draw.pick(townPlans);
      const [count, share] = [draw.int(1200, 3000, 200), draw.int(72, 92)];
      const answer = t`The sample is biased, so it may not represent the town.`;
      return {
        prompt: t`${plan.aim} ${plan.done(count, share)} Which conclusion is most appropriate?`,
        answer,
        wrong: [
          [
            t`About ${percent(share)} of all the town's residents support the plan.`,
            t`The sample was not random. ${onePlace}`,
          ],
          [
            t`Surveying ${2 * count} people there would give a reliable estimate.`,
            t`${sizeRule} ${onePlace}`,
          ],
          [
            t`Fewer than half of the town's residents support the plan.`,
            t`A biased sample does not show that the opposite is true.`,
          ],
        ],
        hints: [whoCouldBePicked],
        steps: [t`The sample was not random. ${onePlace}`, t`${sizeRule} ${answer}`],
      };
    },
  }),

  mcq('strongest-conclusion', {
    difficulty: 3,
    story: true,
    conceptual: true,
    build(draw) {
      const trial = draw.pick(trials);
      const [{ claim, isSampled, isAssigned }, ...others] = draw.shuffle(designs);
      // One random step and one that is not: the word "random" then tempts both ways.
      draw.require(isSampled !== isAssigned);
      // The volunteers outnumber the random sample, since size is the tempting wrong clue.
      const who = isSampled ? trial.sampled(120) : trial.volunteered(400);
      const reach = isSampled
        ? t`The sample was random, so the result extends to its population.`
        : t`The sample was not random, so the result may not extend to the population.`;
      const cause = isAssigned
        ? t`Chance decided the groups, so the study can show a cause.`
        : t`People's own choices decided the groups, so the study shows only a link.`;
      const noteOn = (other) => {
        if (other.isSampled === isSampled) return cause;
        return other.isAssigned === isAssigned ? reach : t`${reach} ${cause}`;
      };
      return {
        prompt: t`${who} ${isAssigned ? trial.assigned : trial.chose} ${trial.result} What is the strongest conclusion that the study supports?`,
        answer: trial[claim],
        wrong: others.map((other) => [trial[other.claim], noteOn(other)]),
        hints: [
          twoQuestions,
          t`Other random details do not count. "Significantly" means only that the gap is too large to blame on luck.`,
        ],
        steps: [reach, cause, trial[claim]],
      };
    },
  }),

  gridIn('use-the-right-samples', {
    difficulty: 3,
    story: true,
    build(draw) {
      const [riders, others] = draw.distinct(2, 400, 1400, 200);
      const [riderShare, otherShare, onlineShare] = draw.distinct(3, 0.2, 0.8, 0.1);
      const [riderSample, otherSample] = draw.distinct(2, 40, 80, 10);
      const [all, online] = [riders + others, draw.int(300, 500, 50)];
      const [riderYes, otherYes] = [
        round(riderShare * riderSample),
        round(otherShare * otherSample),
      ];
      const [fromRiders, fromOthers] = [round(riderShare * riders), round(otherShare * others)];
      const ownGroup = t`Each random sample speaks only for its own group. Scale each one up separately.`;
      const dropVolunteers = t`Leave out the volunteers. ${sizeRule}`;
      return {
        prompt: t`Of a school's ${all} students, ${riders} ride the bus. The table shows three surveys that asked students whether school should start later. Using only appropriate samples, what is the best estimate of the number of students at the school who would say yes?`,
        figure: {
          kind: 'table',
          description: t`The results of the surveys.`,
          head: [t`Sample`, t`Asked`, t`Yes`],
          rowHeads: true,
          rows: draw.shuffle([
            [t`Bus riders, at random`, riderSample, riderYes],
            [t`Non-riders, at random`, otherSample, otherYes],
            [t`Volunteers from the whole school`, online, round(onlineShare * online)],
          ]),
        },
        answer: fromRiders + fromOthers,
        wrong: [
          [round(onlineShare * all), t`${selfChosen} ${sizeRule}`],
          [
            round(riderShare * all),
            t`That extends the bus riders' result to everyone. ${ownGroup}`,
          ],
          [
            frac((riderYes + otherYes) * all, riderSample + otherSample),
            t`That merges the two random samples. ${ownGroup}`,
          ],
        ],
        hints: [t`Which samples are random, and which population does each come from?`, ownGroup],
        steps: [
          dropVolunteers,
          t`There are \(${all} - ${riders} = ${others}\) students who do not ride the bus.`,
          [
            ownGroup,
            math`\frac{${riderYes}}{${riderSample}} \times ${riders} = ${fromRiders}`,
            math`\frac{${otherYes}}{${otherSample}} \times ${others} = ${fromOthers}`,
          ],
          [
            t`Add the two estimates.`,
            math`${fromRiders} + ${fromOthers} = ${fromRiders + fromOthers}`,
          ],
        ],
      };
    },
    check(estimate, { figure, numbers: [all, riders] }) {
      const [riderRate, otherRate] = ['Bus', 'Non'].map((start) => {
        const [, asked, yes] = figure.rows.find(([sample]) => sample.startsWith(start));
        return yes / asked;
      });
      return near(estimate / all, otherRate + ((riderRate - otherRate) * riders) / all);
    },
  }),
];
