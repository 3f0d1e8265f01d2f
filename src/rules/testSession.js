import { emptyResponse, gradeResponse, isGraded } from './questionTypes.js';
import { estimateModuleScore, estimateSectionScore } from './scoreEstimate.js';

export const TIME_FACTORS = [1, 1.5, 2];
export const WARNING_SECONDS = 5 * 60;

const MINUTES = { miniTest: 12, module: 35 };
// The clock is read all the time. A longer gap was spent asleep, not on a question.
const LONGEST_GAP_MS = 5000;

export const minutesFor = (kind, timeFactor) => MINUTES[kind] * timeFactor;

/** A test is one session, or the two modules of a section under the first one's id. */
export const testIdOf = (session) => session.sectionId ?? session.id;

export const testKindOf = (session) => (session.sectionId ? 'section' : session.kind);

const replacedAt = (list, index, value) => list.map((old, at) => (at === index ? value : old));
const without = (list, value) => list.filter((other) => other !== value);
const toggled = (list, value) => (list.includes(value) ? without(list, value) : [...list, value]);

/** Items copy what scoring needs, so a session outlives the pack that its questions came from. */
export function newSession({ id, mix, questions, timeFactor, sectionId, now }) {
  const kind = mix === 'mini' ? 'miniTest' : 'module';
  return {
    id,
    kind,
    mix,
    sectionId,
    timeFactor,
    status: 'active',
    startedAt: new Date(now).toISOString(),
    durationSec: 60 * minutesFor(kind, timeFactor),
    questionIds: questions.map((question) => question.id),
    items: questions.map((question) => ({
      skillId: question.skillId,
      type: question.type,
      difficulty: question.difficulty,
      response: emptyResponse(question),
      crossedOut: [],
      answeredAt: null,
      correct: false,
    })),
    timesMs: questions.map(() => 0),
    flagged: [],
    position: 0,
    elapsedMs: 0,
    clockShiftMs: 0,
  };
}

/** Elapsed time never falls: when the clock is set back, the countdown runs on from where it was. */
export function advanceClock(session, now, { isReading = false } = {}) {
  const { position, timesMs } = session;
  const byClock = now - Date.parse(session.startedAt) + session.clockShiftMs;
  const passedMs = byClock - session.elapsedMs;
  if (passedMs < 0) return { ...session, clockShiftMs: session.clockShiftMs - passedMs };

  const readMs = isReading && passedMs <= LONGEST_GAP_MS ? passedMs : 0;
  return {
    ...session,
    elapsedMs: Math.min(byClock, 1000 * session.durationSec),
    timesMs: replacedAt(timesMs, position, timesMs[position] + readMs),
  };
}

export const secondsLeft = ({ durationSec, elapsedMs }) =>
  Math.ceil(durationSec - elapsedMs / 1000);

export const isAnswered = (item) => item.answeredAt !== null;

function withItem(session, questionId, change) {
  const index = session.questionIds.indexOf(questionId);
  const item = session.items[index];
  return { ...session, items: replacedAt(session.items, index, { ...item, ...change(item) }) };
}

/** Picking a crossed-out option brings it back. */
export function respond(session, question, response, now) {
  const { verdict } = gradeResponse(question, response);
  return withItem(session, question.id, ({ crossedOut }) => ({
    response,
    crossedOut: crossedOut.filter((id) => !response.includes(id)),
    answeredAt: isGraded(verdict) ? now : null,
    correct: verdict === 'correct',
  }));
}

/** Crossing out the picked option leaves the question blank. */
export function toggleCrossOut(session, questionId, optionId) {
  return withItem(session, questionId, ({ response, crossedOut }) => ({
    crossedOut: toggled(crossedOut, optionId),
    ...(response.includes(optionId) && { response: [], answeredAt: null, correct: false }),
  }));
}

export function toggleFlag(session, questionId) {
  return { ...session, flagged: toggled(session.flagged, questionId) };
}

function estimateFor(kind, items, firstModule) {
  if (firstModule) return estimateSectionScore([...firstModule.items, ...items]);
  return kind === 'module' ? estimateModuleScore(items) : {};
}

/** Give `firstModule` to grade the second module of a section, which is scored on both. */
export function gradeSession(session, firstModule) {
  const { kind, items } = session;
  const { low = null, high = null, score = null } = estimateFor(kind, items, firstModule);
  return {
    ...session,
    status: secondsLeft(session) > 0 ? 'submitted' : 'expired',
    rawCorrect: items.filter((item) => item.correct).length,
    rangeLow: low,
    rangeHigh: high,
    sectionScore: score,
  };
}
