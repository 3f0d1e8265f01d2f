import { englishPairs } from './englishPairs';

test('pairs each translated text with its English, also after options are reordered', () => {
  const english = {
    prompt: 'Is it 1,500?',
    figure: null,
    options: [
      { id: 'a', text: 'Yes' },
      { id: 'b', text: 'Never' },
    ],
    answer: ['a'],
  };
  const spanish = {
    ...english,
    prompt: 'Is it 1\u202f500?',
    options: [
      { id: 'b', text: 'Nunca' },
      { id: 'a', text: 'Sí' },
    ],
  };

  expect(englishPairs(spanish, english)).toEqual([
    ['Nunca', 'Never'],
    ['Sí', 'Yes'],
  ]);
  expect(englishPairs(english, english)).toEqual([]);
});
