import { matchLanguage } from './matchLanguage';

test.each([
  [['es-MX'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['tl-PH'], 'fil'],
  [['fi-FI', 'de-AT'], 'de'],
  [['en-GB', 'fr-FR'], 'en'],
  [['sw-KE'], 'en'],
])('a phone set to %j gets %s', (phoneTags, tag) => {
  expect(matchLanguage(phoneTags)).toBe(tag);
});
