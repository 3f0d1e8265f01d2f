import { createStore } from 'zustand';

import { updateActiveSession } from '@/db/testSessions';
import {
  advanceClock,
  respond,
  secondsLeft,
  toggleCrossOut,
  toggleFlag,
} from '@/rules/testSession';

const SAVE_CLOCK_EVERY_MS = 5000;

/** The test under way. A change shows at once, and is saved behind it. */
export function createActiveTest({ db, platform, grade }) {
  const store = createStore(() => ({ session: null, saveFailed: false }));
  let isReading = false;
  let savedElapsedMs = 0;

  function hold(session) {
    savedElapsedMs = session?.elapsedMs;
    store.setState({
      session: session && advanceClock(session, platform.now()),
      saveFailed: false,
    });
  }

  function release({ id }) {
    if (store.getState().session?.id === id) hold(null);
  }

  function readClock() {
    const { session } = store.getState();
    if (session) store.setState({ session: advanceClock(session, platform.now(), { isReading }) });
    return store.getState().session;
  }

  // Every write holds the whole session, so the next one makes up for one that failed.
  const noteFailure = () => store.setState({ saveFailed: true });

  function save(session) {
    savedElapsedMs = session.elapsedMs;
    const noteSaved = (isStillActive) =>
      isStillActive ? store.setState({ saveFailed: false }) : release(session);
    return db.write((tx) => updateActiveSession(tx, session)).then(noteSaved, noteFailure);
  }

  function finish(session) {
    return db.write((tx) => grade(tx, session)).then(() => release(session), noteFailure);
  }

  /** Once time is up nothing more is accepted, and the test is graded instead. */
  async function whileTimeLasts(act) {
    const session = readClock();
    if (session) await (secondsLeft(session) > 0 ? act(session) : finish(session));
  }

  const change = (edit) =>
    whileTimeLasts((session) => {
      const edited = edit(session);
      store.setState({ session: edited });
      return save(edited);
    });

  return {
    store,
    hold,
    respond: (question, response) =>
      change((session) => respond(session, question, response, platform.now())),
    toggleCrossOut: (questionId, optionId) =>
      change((session) => toggleCrossOut(session, questionId, optionId)),
    toggleFlag: (questionId) => change((session) => toggleFlag(session, questionId)),
    goTo: (position) => change((session) => ({ ...session, position })),
    submit: () => whileTimeLasts(finish),

    /** Call at least once a second, and on coming back to the foreground. */
    tick: () =>
      whileTimeLasts(async (session) => {
        if (session.elapsedMs - savedElapsedMs >= SAVE_CLOCK_EVERY_MS) await save(session);
      }),

    /** Time counts toward the current question until the function this returns is called. */
    startReading() {
      readClock();
      isReading = true;
      return () => {
        readClock();
        isReading = false;
      };
    },
  };
}
