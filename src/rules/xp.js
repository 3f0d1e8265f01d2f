export const XP = { lessonAnswer: 10, testAnswer: 5, lessonFinished: 30, mistakeCleared: 15 };

const XP_BY_CONTEXT = { lesson: XP.lessonAnswer, miniTest: XP.testAnswer, module: XP.testAnswer };

export function xpForAnswer({ context, correct }) {
  return correct ? (XP_BY_CONTEXT[context] ?? 0) : 0;
}

export function xpToReach(level) {
  return (100 * level * (level - 1)) / 2;
}

export function levelAt(xp) {
  let level = 1;
  while (xp >= xpToReach(level + 1)) level += 1;
  return level;
}

export function levelProgress(xp) {
  const level = levelAt(xp);
  const start = xpToReach(level);
  const next = xpToReach(level + 1);
  return { level, xpToNext: next - xp, share: (xp - start) / (next - start) };
}
