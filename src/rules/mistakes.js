import { reshuffleOptions } from './questionTypes.js';
import { seededRandom } from './random.js';

export const RIGHT_ANSWERS_TO_CLEAR = 2;
// A long list is cleared in rounds, so that there is always an end in sight.
export const CLEARED_PER_ROUND = 5;
const QUESTIONS_BEFORE_A_REPEAT = 3;

function practised(mistake, correct) {
  const resolvedCorrectCount = correct ? mistake.resolvedCorrectCount + 1 : 0;
  const status = resolvedCorrectCount === RIGHT_ANSWERS_TO_CLEAR ? 'cleared' : 'open';
  return { ...mistake, resolvedCorrectCount, status, timesPractised: mistake.timesPractised + 1 };
}

/** Only a wrong answer, or a right one in mistakes mode, can change a mistake. */
export function touchesMistake({ correct, context }) {
  return !correct || context === 'mistakes';
}

/** The mistake after such an answer, or null when it stays as it was. */
export function mistakeAfter(mistake, { questionId, context, correct, at }) {
  if (context === 'mistakes' && mistake?.status === 'open') {
    const after = practised(mistake, correct);
    return after.status === 'cleared' ? { ...after, lastClearedAt: at } : after;
  }
  if (correct) return null;

  const firstMiss = { questionId, firstMissedAt: at, timesPractised: 0, lastClearedAt: null };
  return { ...(mistake ?? firstMiss), resolvedCorrectCount: 0, status: 'open' };
}

/** Moves a sitting on from its first mistake, which returns after a few others unless cleared. */
export function queueAfter([answered, ...waiting], correct) {
  const after = practised(answered, correct);
  if (after.status === 'open') waiting.splice(QUESTIONS_BEFORE_A_REPEAT, 0, after);
  return waiting;
}

/** Each order is shuffled from the one before, so no two showings in a row look alike. */
export function withNewOrder(question, timesPractised) {
  const random = seededRandom(question.id);
  let shown = question;
  for (let time = 0; time <= timesPractised; time += 1) shown = reshuffleOptions(shown, random);
  return shown;
}
