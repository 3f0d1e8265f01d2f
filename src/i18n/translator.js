import { I18n } from 'i18n-js';

import { wholeMinutes } from '@/rules/studyTime';

import en from './locales/en';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1000 * BYTES_PER_KB;

/** The interface's words and number formats in one language. */
export function createTranslator(language) {
  const i18n = new I18n({ en }, { locale: language, defaultLocale: 'en', enableFallback: true });
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const percents = new Intl.NumberFormat(language, { style: 'percent' });

  // One pass, so a value that looks like a placeholder stays text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name) =>
      typeof values[name] === 'number' ? numbers.format(values[name]) : values[name],
    );
  const t = (key, values) => i18n.t(key, values);

  return {
    language,
    t,
    formatNumber: (value) => numbers.format(value),
    formatPercent: (share) => percents.format(share),
    formatDate: (date, options) => new Intl.DateTimeFormat(language, options).format(date),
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
