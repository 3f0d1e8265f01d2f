import en from './locales/en.json';

// The bundler needs each path written out. A file is evaluated only when its language is chosen.
const LOADERS = {
  en: async () => ({ default: en }),
  ar: () => import('./locales/ar.json'),
  bn: () => import('./locales/bn.json'),
  de: () => import('./locales/de.json'),
  es: () => import('./locales/es.json'),
  fa: () => import('./locales/fa.json'),
  fil: () => import('./locales/fil.json'),
  fr: () => import('./locales/fr.json'),
  gu: () => import('./locales/gu.json'),
  hi: () => import('./locales/hi.json'),
  ht: () => import('./locales/ht.json'),
  id: () => import('./locales/id.json'),
  it: () => import('./locales/it.json'),
  ja: () => import('./locales/ja.json'),
  kk: () => import('./locales/kk.json'),
  ko: () => import('./locales/ko.json'),
  ne: () => import('./locales/ne.json'),
  pa: () => import('./locales/pa.json'),
  pl: () => import('./locales/pl.json'),
  'pt-BR': () => import('./locales/pt-BR.json'),
  ru: () => import('./locales/ru.json'),
  te: () => import('./locales/te.json'),
  th: () => import('./locales/th.json'),
  tr: () => import('./locales/tr.json'),
  uk: () => import('./locales/uk.json'),
  ur: () => import('./locales/ur.json'),
  uz: () => import('./locales/uz.json'),
  vi: () => import('./locales/vi.json'),
  'zh-Hans': () => import('./locales/zh-Hans.json'),
  'zh-Hant': () => import('./locales/zh-Hant.json'),
};

export const englishStrings = en;

export const loadStrings = async (tag) => (await LOADERS[tag]()).default;
