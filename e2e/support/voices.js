/**
 * Headless Chromium has no voices, so this gives it silent ones that never finish.
 * Resolves to a function that gives what is being said now: `{ text, lang }`, or null.
 */
export async function installVoices(page, languages) {
  await page.addInitScript((tags) => {
    window.beingSaid = null;
    Object.assign(speechSynthesis, {
      getVoices: () => tags.map((lang) => ({ lang, name: lang, voiceURI: lang })),
      speak: ({ text, lang }) => (window.beingSaid = { text, lang }),
      cancel: () => (window.beingSaid = null),
    });
  }, languages);
  return () => page.evaluate(() => window.beingSaid);
}
