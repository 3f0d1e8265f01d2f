import { streakOn } from './streak.js';
import { unitProgress } from './units.js';
import { levelAt } from './xp.js';

/** A badge is earned when its tally reaches its target. */
export const BADGES = [
  { id: 'first-lesson', tally: 'lessons', target: 1 },
  { id: 'ten-lessons', tally: 'lessons', target: 10 },
  { id: 'thirty-lessons', tally: 'lessons', target: 30 },
  { id: 'perfect-lesson', tally: 'perfectLessons', target: 1 },
  { id: 'every-unit', tally: 'unitsBegun', target: 5 },
  { id: 'unit-complete', tally: 'unitsComplete', target: 1 },
  { id: 'whole-course', tally: 'unitsComplete', target: 5 },
  { id: 'streak-3', tally: 'bestStreak', target: 3 },
  { id: 'streak-7', tally: 'bestStreak', target: 7 },
  { id: 'streak-30', tally: 'bestStreak', target: 30 },
  { id: 'first-mistake-cleared', tally: 'mistakesCleared', target: 1 },
  { id: 'mistakes-10', tally: 'mistakesCleared', target: 10 },
  { id: 'mistakes-50', tally: 'mistakesCleared', target: 50 },
  { id: 'right-100', tally: 'rightAnswers', target: 100 },
  { id: 'right-1000', tally: 'rightAnswers', target: 1000 },
  { id: 'hard-25', tally: 'rightHardAnswers', target: 25 },
  { id: 'grid-in-25', tally: 'rightGridIns', target: 25 },
  { id: 'first-drill', tally: 'drills', target: 1 },
  { id: 'perfect-drill', tally: 'perfectDrills', target: 1 },
  { id: 'first-mini-test', tally: 'miniTests', target: 1 },
  { id: 'first-module', tally: 'modules', target: 1 },
  { id: 'level-5', tally: 'level', target: 5 },
  { id: 'level-10', tally: 'level', target: 10 },
  { id: 'hours-5', tally: 'studyHours', target: 5 },
];

/** Every badge with the progress made toward it, and whether it has been awarded. */
export function badgeStandings(facts, catalogue, today) {
  const units = unitProgress(catalogue, facts.doneLessonIds);
  const tallies = {
    ...facts,
    lessons: facts.doneLessonIds.length,
    unitsBegun: units.filter((unit) => unit.done > 0).length,
    unitsComplete: units.filter((unit) => unit.share === 1).length,
    bestStreak: streakOn(facts.countedDates, today).best,
    level: levelAt(facts.xp),
    studyHours: Math.floor(facts.studySeconds / 3600),
  };

  return BADGES.map(({ id, tally, target }) => ({
    id,
    target,
    progress: Math.min(tallies[tally], target),
    awarded: facts.awardedIds.includes(id),
  }));
}

export function newlyEarned(standings) {
  return standings
    .filter(({ awarded, progress, target }) => !awarded && progress === target)
    .map(({ id }) => id);
}
