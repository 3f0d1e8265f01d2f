import { readUsername } from './username';

test.each([
  ['ana_22', 'ana_22'],
  ['  Ana  ', 'Ana'],
  ['Jose\u0301', 'José'],
  ['प्रिया', 'प्रिया'],
  ['علی\u200cرضا', 'علی\u200cرضا'],
  ['王小明', '王小明'],
  ['a'.repeat(20), 'a'.repeat(20)],
])('%j is accepted', (input, username) => {
  expect(readUsername(input)).toEqual({ username });
});

test.each([
  ['   ', 'empty'],
  ['\u200c\u200c\u200c', 'empty'],
  ['ab', 'short'],
  ['a'.repeat(21), 'long'],
  ['ana maria', 'space'],
  ['ana-22', 'character'],
  ['ana🙂', 'character'],
])('%j is refused as %s', (input, code) => {
  expect(readUsername(input).code).toBe(code);
});
