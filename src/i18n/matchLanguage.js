import { ENGLISH, LANGUAGES } from './languages.js';

const OLDER_CODES = { tl: 'fil', in: 'id' };
const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

/** The app's language for one of a phone's tags, or undefined. */
export function closestTo(phoneTag) {
  const [code, ...details] = phoneTag.toLowerCase().split(/[-_]/);
  if (code === 'zh') {
    const [scriptOrRegion] = details;
    return ['hant', ...TRADITIONAL_REGIONS].includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGES.find(({ tag }) => tag.split('-')[0] === (OLDER_CODES[code] ?? code))?.tag;
}

/** The first of a phone's preferred languages that the app has, or English. */
export const matchLanguage = (phoneTags) => phoneTags.map(closestTo).find(Boolean) ?? ENGLISH;
