import { lessonIdOf } from '../../course/format.js';
import { remember } from '../remember.js';
import { fitAbility } from '../abilityModel.js';
import { dayNumber } from '../calendar.js';
import { sumOf } from '../sumOf.js';

// An answer counts half as much after this many days, and again after this many newer answers.
const HALF_LIFE_DAYS = 60;
const HALF_LIFE_ANSWERS = { skill: 25, lesson: 8 };
// How far a skill usually lies from the student's overall ability, and a lesson from its skill.
const SPREAD = { skill: 1.2, lesson: 0.7 };
// A much-drilled skill must not speak for the whole student.
const MOST_WEIGHT_PER_SKILL = 3;
const WEIGHT_TO_TELL = 3;
const SKILLS_THAT_SHOW_A_LEVEL = 10;

export const LEAST_ABILITY = { strong: 1.2, solid: 0.3, growing: -0.6, needsWork: -Infinity };

/** An answered question, in the shape that the advice reads. */
export function resultOf({ id, skillId, type, difficulty }, correct) {
  return { questionId: id, skillId, type, difficulty, correct };
}

function groupBy(answers, keyOf) {
  const groups = new Map();
  for (const answer of answers) {
    const key = keyOf(answer);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(answer);
  }
  return groups;
}

const weightOf = (answers) => sumOf(answers, ({ weight }) => weight);

function capped(answers) {
  const scale = Math.min(1, MOST_WEIGHT_PER_SKILL / weightOf(answers));
  return answers.map((answer) => ({ ...answer, weight: answer.weight * scale }));
}

function standingFrom(answers, prior) {
  const fit = fitAbility(answers, prior);
  const rating = Object.keys(LEAST_ABILITY).find((name) => fit.mean >= LEAST_ABILITY[name]);
  const correct = answers.filter((answer) => answer.correct).length;
  return {
    ...fit,
    rating: weightOf(answers) < WEIGHT_TO_TELL ? 'unknown' : rating,
    answered: answers.filter(({ skipped }) => !skipped).length,
    correct,
    missed: answers.length - correct,
  };
}

/**
 * How the student stands overall, in each skill and in each lesson. `answers` are newest first, each
 * `{ questionId, skillId, type, difficulty, correct, skipped, date }`. Where there are few, a lesson
 * leans on its skill and a skill on the rest. Each standing is fitted when it is first asked for.
 */
export function assessMastery(answers, today) {
  const ageOf = remember((date) => Math.max(0, dayNumber(today) - dayNumber(date)));
  const weigh = (group, scope) =>
    (group ?? []).map(({ type, difficulty, correct, skipped, date }, newer) => {
      const halvings = ageOf(date) / HALF_LIFE_DAYS + newer / HALF_LIFE_ANSWERS[scope];
      return { type, difficulty, correct, skipped, weight: 0.5 ** halvings };
    });

  const bySkill = groupBy(answers, ({ skillId }) => skillId);
  const weighedIn = remember((skillId) => weigh(bySkill.get(skillId), 'skill'));
  const lessonsIn = remember((skillId) =>
    groupBy(bySkill.get(skillId) ?? [], ({ questionId }) => lessonIdOf(questionId)),
  );
  const skillIdsMet = [...bySkill.keys()];
  const overall = fitAbility(skillIdsMet.flatMap((skillId) => capped(weighedIn(skillId))));

  const ofSkill = remember((skillId) =>
    standingFrom(weighedIn(skillId), { mean: overall.mean, sd: SPREAD.skill }),
  );
  const ofLesson = remember(({ id, skillId }) => {
    const prior = { mean: ofSkill(skillId).mean, sd: SPREAD.lesson };
    return standingFrom(weigh(lessonsIn(skillId).get(id), 'lesson'), prior);
  });

  return {
    overall,
    ofSkill,
    ofLesson,
    skillIdsMet,
    isLevelKnown: bySkill.size >= SKILLS_THAT_SHOW_A_LEVEL,
  };
}

/** The skills known to be short of solid, weakest first. */
export function weakSkillIds(skills, { ofSkill }) {
  return skills
    .map(({ id }) => id)
    .filter((id) => ['needsWork', 'growing'].includes(ofSkill(id).rating))
    .sort((a, b) => ofSkill(a).mean - ofSkill(b).mean);
}
