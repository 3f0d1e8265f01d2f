import { createStore } from 'zustand';

import { findProfile, saveLanguage } from '@/db/profile';
import { showLanguage, useTranslation } from '@/i18n';
import { languageOf } from '@/i18n/languages';
import { loadStrings } from '@/i18n/loadStrings';
import { matchLanguage } from '@/i18n/matchLanguage';
import { createQueue } from '@/utils/queue';

const LANGUAGE_KEY = 'language';
const TESTS_IN_ENGLISH_KEY = 'testsInEnglish';

/** The language to use when no profile says: the last one chosen here, or else the phone's. */
async function deviceLanguage({ settings, languages }) {
  const chosen = await settings.getItem(LANGUAGE_KEY);
  return languageOf(chosen)?.tag ?? matchLanguage(languages());
}

/** For when the profile can't be read. */
export async function showDeviceLanguage(platform) {
  const tag = await deviceLanguage(platform);
  showLanguage(tag, await loadStrings(tag));
}

/** Shows the interface and the course in the student's language, and keeps that choice. */
export async function openLanguageService({ db, platform, packs, backup }) {
  const { settings } = platform;
  const testsInEnglish = (await settings.getItem(TESTS_IN_ENGLISH_KEY)) === 'true';
  const store = createStore(() => ({ testsInEnglish }));
  // Of two quick taps the later one wins, however long each language takes to load.
  const inTurn = createQueue();

  async function show(tag) {
    showLanguage(tag, await loadStrings(tag));
    await packs.showIn(tag);
  }

  const showProfileLanguage = (otherwise) =>
    inTurn(async () => {
      const profile = await db.read(findProfile);
      await show(languageOf(profile?.language)?.tag ?? otherwise);
    });
  await showProfileLanguage(await deviceLanguage(platform));

  return {
    store,

    /** A restored backup brings its language. After a delete, Welcome stays in the one on screen. */
    reload: () => showProfileLanguage(useTranslation.getState().language),

    choose: (tag) =>
      inTurn(async () => {
        await show(tag);
        await settings.setItem(LANGUAGE_KEY, tag);
        await db.write(async (tx) => {
          const { changes } = await saveLanguage(tx, tag);
          if (changes > 0) tx.afterCommit(backup.markDue);
        });
      }),

    setTestsInEnglish(isOn) {
      store.setState({ testsInEnglish: isOn });
      return settings.setItem(TESTS_IN_ENGLISH_KEY, String(isOn));
    },
  };
}
