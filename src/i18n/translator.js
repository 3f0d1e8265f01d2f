import { I18n } from 'i18n-js';

import { wholeMinutes } from '../rules/studyTime.js';
import { ENGLISH, languageOf } from './languages.js';
import { pluralRuleOf } from './plurals.js';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1000 * BYTES_PER_KB;
// Phones have no number or date formats for Haitian Creole.
const FORMAT_LOCALES = { ht: 'fr-HT' };

function createI18n(language, stringsByLanguage) {
  const i18n = new I18n({}, { locale: language, missingBehavior: 'english' });
  // The constructor would copy every string.
  i18n.translations = stringsByLanguage;
  for (const tag of [ENGLISH, language]) {
    const formOf = pluralRuleOf(tag);
    i18n.pluralization.register(tag, (_i18n, count) => [formOf(count), 'other']);
  }
  // The built-in fallback would keep this language's plural rule, and Russian would show "21 day".
  i18n.missingTranslation.register('english', (_i18n, key, values) =>
    i18n.t(key, { ...values, locale: ENGLISH, missingBehavior: 'message' }),
  );
  return i18n;
}

/** The interface's words and formats in one language. `stringsByLanguage` also holds the English. */
export function createTranslator(language, stringsByLanguage) {
  const locale = FORMAT_LOCALES[language] ?? language;
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });
  const i18n = createI18n(language, stringsByLanguage);

  const valueText = (value) => (typeof value === 'number' ? numbers.format(value) : value);
  // One pass, so a value that looks like a placeholder stays text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name) => valueText(values[name]));
  const t = (key, values) => i18n.t(key, values);

  return {
    language,
    direction: languageOf(language).direction,
    t,
    formatNumber: (value) => numbers.format(value),
    formatPercent: (share) => percents.format(share),
    // Test dates are Gregorian, though Persian and Thai would default to other calendars.
    formatDate: (date, options) =>
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, options).format(date),
    formatDuration(seconds) {
      const total = wholeMinutes(seconds);
      const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
      return t(parts.hours ? 'common.hoursAndMinutes' : 'common.minutes', parts);
    },
    formatBytes: (bytes) =>
      bytes < BYTES_PER_MB
        ? t('download.kilobytes', { size: Math.ceil(bytes / BYTES_PER_KB) })
        : t('download.megabytes', { size: bytes / BYTES_PER_MB }),
  };
}
