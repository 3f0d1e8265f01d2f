import { sumOf } from './sumOf.js';
import { MIXES } from './testMixes.js';
import { isAnswered, testIdOf, testKindOf } from './testSession.js';

/** The headline of a test, from its finished sessions in order. */
function summaryOf(sessions) {
  const [first, second] = sessions;
  const { rangeLow, rangeHigh, sectionScore } = second ?? first;
  return {
    id: first.id,
    kind: testKindOf(first),
    startedAt: first.startedAt,
    timeFactor: first.timeFactor,
    atBreak: Boolean(first.sectionId) && !second,
    secondMix: second?.mix,
    ranOutOfTime: sessions.some(({ status }) => status === 'expired'),
    correct: sumOf(sessions, ({ rawCorrect }) => rawCorrect),
    total: sumOf(sessions, ({ kind }) => MIXES[kind === 'miniTest' ? 'mini' : 'first'].size),
    range: rangeLow === null ? null : { low: rangeLow, high: rangeHigh },
    sectionScore,
  };
}

/** A first module leads even if the clock was set back before the second. */
function inModuleOrder(sessions) {
  const place = (session) => Number(session.id !== testIdOf(session));
  return [...sessions].sort((a, b) => place(a) - place(b));
}

export function summariesOf(sessions) {
  const tests = new Map();
  for (const session of sessions) {
    tests.set(testIdOf(session), [...(tests.get(testIdOf(session)) ?? []), session]);
  }
  return [...tests.values()].map(inModuleOrder).map(summaryOf);
}

function outcomeOf(item) {
  if (item.correct) return 'correct';
  return isAnswered(item) ? 'wrong' : 'skipped';
}

function answersOf(session, moduleIndex) {
  return session.items.map((item, index) => ({
    questionId: session.questionIds[index],
    skillId: item.skillId,
    difficulty: item.difficulty,
    response: item.response,
    outcome: outcomeOf(item),
    flagged: session.flagged.includes(session.questionIds[index]),
    seconds: Math.round(session.timesMs[index] / 1000),
    module: session.sectionId ? moduleIndex + 1 : null,
    number: index + 1,
  }));
}

/** The skills that lost the most questions come first. */
function skillBreakdown(answers) {
  const skills = new Map();
  for (const { skillId, outcome } of answers) {
    const { correct, total } = skills.get(skillId) ?? { correct: 0, total: 0 };
    skills.set(skillId, {
      skillId,
      correct: correct + Number(outcome === 'correct'),
      total: total + 1,
    });
  }
  const lost = ({ correct, total }) => total - correct;
  return [...skills.values()].sort((a, b) => lost(b) - lost(a) || a.correct - b.correct);
}

function pacingOf(sessions, answers) {
  const allowedSeconds = sumOf(sessions, ({ durationSec }) => durationSec);
  const evenSeconds = Math.round(allowedSeconds / answers.length);
  const usedSeconds = Math.round(sumOf(sessions, ({ elapsedMs }) => elapsedMs) / 1000);
  const count = (matches) => answers.filter(matches).length;
  return {
    allowedSeconds,
    usedSeconds,
    evenSeconds,
    averageSeconds: Math.round(sumOf(answers, ({ seconds }) => seconds) / answers.length),
    skipped: count(({ outcome }) => outcome === 'skipped'),
    slow: count(({ seconds }) => seconds > 2 * evenSeconds),
    rushed: count(({ outcome, seconds }) => outcome === 'wrong' && seconds < evenSeconds / 4),
  };
}

export function resultOf(unorderedSessions) {
  const sessions = inModuleOrder(unorderedSessions);
  const answers = sessions.flatMap(answersOf);
  return {
    ...summaryOf(sessions),
    answers,
    skills: skillBreakdown(answers),
    pacing: pacingOf(sessions, answers),
  };
}

export const ANSWER_FILTERS = {
  all: () => true,
  missed: ({ outcome }) => outcome !== 'correct',
  flagged: ({ flagged }) => flagged,
};
