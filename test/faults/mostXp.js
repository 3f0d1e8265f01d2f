const XP_FOR_A_RIGHT_ANSWER = { lesson: 10, miniTest: 5, module: 5 };
const XP_FOR_A_LESSON = 30;
const XP_FOR_A_CLEARED_MISTAKE = 15;

/** The XP that these attempts can have earned, worked out apart from the app's own rules. */
export function mostXpFor(attempts, finishedRunIds) {
  const distinct = new Map(attempts.map((row) => [`${row.sessionId} ${row.questionId}`, row]));
  const rightAnswersNeeded = new Map();
  let xp = 0;

  for (const { questionId, context, correct } of distinct.values()) {
    const needed = rightAnswersNeeded.get(questionId);
    if (!correct) rightAnswersNeeded.set(questionId, 2);
    else if (context !== 'mistakes') xp += XP_FOR_A_RIGHT_ANSWER[context] ?? 0;
    else if (needed > 0) {
      rightAnswersNeeded.set(questionId, needed - 1);
      if (needed === 1) xp += XP_FOR_A_CLEARED_MISTAKE;
    }
  }
  const sessionIds = new Set(attempts.map(({ sessionId }) => sessionId));
  return xp + XP_FOR_A_LESSON * finishedRunIds.filter((id) => sessionIds.has(id)).length;
}
