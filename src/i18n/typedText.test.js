import { folded, searchLanguages } from './typedText';

test.each([
  ['DELETE', ' delete. '],
  ['LÖSCHEN', 'loschen'],
  ['SİL', 'SIL'],
  ['SİL', 'sıl'],
  ['XÓA', 'xoá'],
  ['OʻCHIRISH', "o'chirish"],
  ['УДАЛИТЬ', 'удалить'],
  ['پاک', '\u200fپاك'],
  ['DELETE', 'ＤＥＬＥＴＥ'],
])('%s can be typed as %s', (word, typed) => {
  expect(folded(typed)).toBe(folded(word));
});

test.each([
  ['DELETE', 'DELET'],
  ['削除', ''],
  ['ลบ', 'ลม'],
])('%s is not confirmed by “%s”', (word, typed) => {
  expect(folded(typed)).not.toBe(folded(word));
});

test.each([
  ['espanol', ['es']],
  ['CHIN', ['zh-Hans', 'zh-Hant']],
  ['tieng viet', ['vi']],
  ['日本', ['ja']],
  ['tagalog', ['fil']],
  ['klingon', []],
])('a search for %s finds %j', (query, tags) => {
  expect(searchLanguages(query).map(({ tag }) => tag)).toEqual(tags);
});

test('an empty search lists all thirty', () => {
  expect(searchLanguages('')).toHaveLength(30);
});
