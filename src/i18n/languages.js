const RIGHT_TO_LEFT_SCRIPTS = ['Arab'];

/** The app's languages, in the order the language sheet lists them. `script` is an ISO 15924 code. */
export const LANGUAGES = [
  ['en', 'English', 'English', 'Latn'],
  ['es', 'Español', 'Spanish', 'Latn'],
  ['ar', 'العربية', 'Arabic', 'Arab'],
  ['bn', 'বাংলা', 'Bengali', 'Beng'],
  ['zh-Hans', '简体中文', 'Chinese (Simplified)', 'Hans'],
  ['zh-Hant', '繁體中文', 'Chinese (Traditional)', 'Hant'],
  ['fil', 'Filipino', 'Filipino (Tagalog)', 'Latn'],
  ['fr', 'Français', 'French', 'Latn'],
  ['de', 'Deutsch', 'German', 'Latn'],
  ['gu', 'ગુજરાતી', 'Gujarati', 'Gujr'],
  ['ht', 'Kreyòl ayisyen', 'Haitian Creole', 'Latn'],
  ['hi', 'हिन्दी', 'Hindi', 'Deva'],
  ['id', 'Bahasa Indonesia', 'Indonesian', 'Latn'],
  ['it', 'Italiano', 'Italian', 'Latn'],
  ['ja', '日本語', 'Japanese', 'Jpan'],
  ['kk', 'Қазақша', 'Kazakh', 'Cyrl'],
  ['ko', '한국어', 'Korean', 'Kore'],
  ['ne', 'नेपाली', 'Nepali', 'Deva'],
  ['fa', 'فارسی', 'Persian (Farsi)', 'Arab'],
  ['pl', 'Polski', 'Polish', 'Latn'],
  ['pt-BR', 'Português (Brasil)', 'Portuguese (Brazil)', 'Latn'],
  ['pa', 'ਪੰਜਾਬੀ', 'Punjabi', 'Guru'],
  ['ru', 'Русский', 'Russian', 'Cyrl'],
  ['te', 'తెలుగు', 'Telugu', 'Telu'],
  ['th', 'ไทย', 'Thai', 'Thai'],
  ['tr', 'Türkçe', 'Turkish', 'Latn'],
  ['uk', 'Українська', 'Ukrainian', 'Cyrl'],
  ['ur', 'اردو', 'Urdu', 'Arab'],
  ['uz', 'O‘zbekcha', 'Uzbek', 'Latn'],
  ['vi', 'Tiếng Việt', 'Vietnamese', 'Latn'],
].map(([tag, ownName, englishName, script]) => ({
  tag,
  ownName,
  englishName,
  script,
  direction: RIGHT_TO_LEFT_SCRIPTS.includes(script) ? 'rtl' : 'ltr',
}));

export const ENGLISH = 'en';

/** The entry for a tag, or undefined when the app does not have that language. */
export const languageOf = (tag) => LANGUAGES.find((language) => language.tag === tag);
