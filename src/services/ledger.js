import { countAnswersOn, insertAttempt } from '@/db/attempts';
import { insertBadgeAward, readBadgeFacts } from '@/db/badges';
import { countDay } from '@/db/countedDays';
import { findMistake, saveMistake } from '@/db/mistakes';
import { addXp } from '@/db/profile';
import { badgeStandings, newlyEarned } from '@/rules/badges';
import { localDate } from '@/rules/calendar';
import { mistakeAfter, touchesMistake } from '@/rules/mistakes';
import { ANSWERS_FOR_A_DAY, streakOn } from '@/rules/streak';
import { XP, levelAt, xpForAnswer } from '@/rules/xp';
import { createSignal } from '@/utils/signal';

/** The one place where study turns into attempts, mistakes, XP, streak days and badges. */
export function createLedger({ platform, packs }) {
  const recorded = createSignal();

  /**
   * Runs inside the caller's transaction. An answer is
   * `{ id, question, context, sessionId, response, correct, secondsSpent, at, mistakeId }`:
   * `at` (milliseconds) defaults to now, and `mistakeId` to the question's id. An id that is
   * already stored is passed over, so a repeated call pays nothing.
   */
  async function record(tx, { answers = [], lessonFinished = false, testFinished = false }) {
    const now = platform.now();
    const today = localDate(now);
    const activeDates = new Set(lessonFinished ? [today] : []);
    let xp = lessonFinished ? XP.lessonFinished : 0;

    for (const answer of answers) {
      const attempt = attemptFrom(answer, answer.at ?? now);
      if (!(await insertAttempt(tx, attempt))) continue;
      const cleared = await updateMistake(tx, attempt, answer.mistakeId);
      xp += xpForAnswer(attempt) + (cleared ? XP.mistakeCleared : 0);
      activeDates.add(attempt.date);
    }
    if (activeDates.size > 0) await addXp(tx, xp, [...activeDates].sort().at(-1));
    const dayCounted = await countDays(tx, activeDates, lessonFinished);

    const facts = await readBadgeFacts(tx);
    const badgeIds = newlyEarned(badgeStandings(facts, packs.course().catalogue, today));
    const awardedAt = new Date(now).toISOString();
    for (const badgeId of badgeIds) await insertBadgeAward(tx, { badgeId, awardedAt });

    const level = levelAt(facts.xp);
    const rewards = {
      xp,
      totalXp: facts.xp,
      newLevel: level > levelAt(facts.xp - xp) ? level : null,
      newStreak: (dayCounted && streakOn(facts.countedDates, today).current) || null,
      badgeIds,
    };
    tx.afterCommit(() => recorded.emit({ answers, lessonFinished, testFinished, rewards }));
    return rewards;
  }

  return { record, onRecorded: recorded.subscribe };
}

function attemptFrom({ id, question, context, sessionId, response, correct, secondsSpent }, at) {
  return {
    id,
    questionId: question.id,
    skillId: question.skillId,
    type: question.type,
    difficulty: question.difficulty,
    context,
    sessionId,
    response,
    correct,
    secondsSpent,
    at: new Date(at).toISOString(),
    date: localDate(at),
  };
}

/** Resolves to true when this attempt cleared the mistake. */
async function updateMistake(tx, attempt, questionId = attempt.questionId) {
  if (!touchesMistake(attempt)) return false;
  const mistake = mistakeAfter(await findMistake(tx, questionId), { ...attempt, questionId });
  if (mistake) await saveMistake(tx, mistake);
  return mistake?.status === 'cleared';
}

/** Resolves to true when one of the dates counted for the first time. */
async function countDays(tx, dates, lessonFinished) {
  let counted = false;
  for (const date of dates) {
    const earned = lessonFinished || (await countAnswersOn(tx, date)) >= ANSWERS_FOR_A_DAY;
    if (earned && (await countDay(tx, date))) counted = true;
  }
  return counted;
}
