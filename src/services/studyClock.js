import { addStudySeconds } from '@/db/studyLog';
import { studiedBetween } from '@/rules/studyTime';

const SAVE_EVERY_MS = 20_000;

/** Counts the time spent on study screens, and adds it to the study log. */
export function createStudyClock({ db, platform, ledger }) {
  const unsavedMs = new Map();
  let screens = 0;
  let countedUpTo = 0;
  let lastTouch = 0;
  let totalMs = 0;
  let timer;

  const addUnsaved = (date, ms) => unsavedMs.set(date, (unsavedMs.get(date) ?? 0) + ms);

  function catchUp() {
    const now = platform.now();
    const spans = screens > 0 ? studiedBetween({ from: countedUpTo, to: now, lastTouch }) : [];
    for (const { date, ms } of spans) {
      addUnsaved(date, ms);
      totalMs += ms;
    }
    countedUpTo = now;
    lastTouch = Math.min(lastTouch, now);
  }

  function touch() {
    catchUp();
    lastTouch = countedUpTo;
  }

  async function save() {
    catchUp();
    const due = [...unsavedMs]
      .map(([date, ms]) => ({ date, seconds: Math.floor(ms / 1000) }))
      .filter(({ seconds }) => seconds > 0);
    if (due.length === 0) return;

    due.forEach(({ date, seconds }) => addUnsaved(date, -1000 * seconds));
    try {
      await db.write(async (tx) => {
        for (const { date, seconds } of due) await addStudySeconds(tx, date, seconds);
        await ledger.record(tx, {});
      });
    } catch {
      // Kept for the next save.
      due.forEach(({ date, seconds }) => addUnsaved(date, 1000 * seconds));
    }
  }

  return {
    touch,
    forgetUnsaved: () => unsavedMs.clear(),

    /** Seconds counted since launch. The difference of two readings times a question. */
    seconds() {
      catchUp();
      return Math.round(totalMs / 1000);
    },

    /** Runs until the function it returns is called. */
    start() {
      touch();
      screens += 1;
      if (screens === 1) timer = setInterval(save, SAVE_EVERY_MS);
      return () => {
        const saved = save();
        screens -= 1;
        if (screens === 0) clearInterval(timer);
        return saved;
      };
    },
  };
}
