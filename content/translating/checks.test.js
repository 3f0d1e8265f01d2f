import assert from 'node:assert/strict';
import { test } from 'node:test';

import { languageFaults, translationFaults } from './checks.js';
import { TARGET_LANGUAGES } from './poFiles.js';

const SUBTRACT = 'Subtract {math} from both sides.';
const WALK = 'You walk 2.5 miles in 40 minutes.';
const SLOPE = 'What is the slope of the line?';

const FAULTY = [
  [/loses \{math\}/, 'es', SUBTRACT, 'Resta de ambos lados.'],
  [/invents \{math2\}/, 'es', SUBTRACT, 'Resta {math} de {math2}.'],
  [/markup/, 'es', SUBTRACT, 'Resta {math} de \\(x\\).'],
  [/markup/, 'es', SUBTRACT, 'Resta **{math}** de ambos lados.'],
  [/markup/, 'es', SUBTRACT, 'Resta {math} de <b>ambos</b> lados.'],
  [/markup/, 'es', SUBTRACT, 'Resta {math}\nde ambos lados.'],
  [/markup/, 'es', SUBTRACT, 'Resta {math} de {número}.'],
  [/adds the sign -/, 'es', SUBTRACT, 'Resta -{math} de ambos lados.'],
  [/adds the sign \$/, 'es', 'You pay {money}.', 'Pagas {money} $.'],
  [/adds the sign €/, 'de', 'You pay 3 dollars.', 'Du zahlst 3 €.'],
  [/loses the sign %/, 'es', 'Take 25% off.', 'Descuenta 25.'],
  [/loses the number 2\.5/, 'de', WALK, 'Du gehst 2,5 Meilen in 40 Minuten.'],
  [/loses the number 40/, 'de', WALK, 'Du gehst 2.5 Meilen in vierzig Minuten.'],
  [/adds the number 4\b/, 'de', WALK, 'Du gehst 2.5 Meilen (4 km) in 40 Minuten.'],
  [/digits other than/, 'fa', 'Take two steps.', '۲ قدم بردار.'],
  [/not in the script/, 'ru', SUBTRACT, 'Vychti {math} iz obeikh chastey.'],
  [/not in the script/, 'hi', SUBTRACT, 'બંને બાજુથી {math} બાદ કરો.'],
  [/not in the script/, 'uz', SUBTRACT, 'Икки томондан {math} ни айиринг.'],
  [/not in the script/, 'zh-Hant', SUBTRACT, '两边都减去{math}。'],
  [/not in the script/, 'ko', 'Total', 'Total'],
  [/still English/, 'es', SUBTRACT, SUBTRACT],
  [/still English/, 'es', 'Subtract {math}.', 'subtract {math}'],
  [/still English/, 'fr', 'Exactly one', 'Exactly one'],
  [/still English/, 'es', SLOPE, '¿What is the pendiente of the recta?'],
  [/still English/, 'ja', SLOPE, 'What is the slope of the 直線?'],
  [/no words/, 'es', SUBTRACT, '{math}.'],
];

const SOUND = [
  ['de', 'Add {math} to {math2}.', 'Zu {math2} kommt {math} dazu.'],
  ['es', 'Total', 'Total'],
  ['es', 'No.', 'No.'],
  ['de', 'Radius {number} cm', 'Radius {number} cm'],
  ['ru', '{number} cm', '{number} см'],
  ['ko', '{number} meters', '{number} m'],
  ['ja', '{number} of {number2}', '{number}/{number2}'],
  ['ja', 'Square both numbers.', '2つの数をそれぞれ2乗します。'],
  ['ja', 'Where do the lines cross?', '2本の直線はどこで交わりますか。'],
  ['zh-Hans', '“At most” includes the limit.', '“At most”包含界限本身。'],
  ['ar', 'The SAT says “which of the following”.', 'يقول اختبار SAT «which of the following».'],
  ['fa', 'It moves left.', 'به چپ می\u200cرود.'],
  ['fil', 'What is the slope of the line of best fit?', 'Ano ang slope ng line of best fit?'],
  ['tr', 'Take 25% off.', '%25 indirim yap.'],
  ['id', 'On day {number}, it stops.', 'Pada hari ke-{number}, ia berhenti.'],
  ['uz', 'Add {math}.', '{math} ni qoʻshing.'],
];

for (const [fault, language, english, translation] of FAULTY) {
  test(`${language} ${JSON.stringify(translation)} is refused`, () => {
    assert.match(translationFaults(english, translation, language).join('\n'), fault);
  });
}

for (const [language, english, translation] of SOUND) {
  test(`${language} "${translation}" is accepted`, () => {
    assert.deepEqual(translationFaults(english, translation, language), []);
  });
}

test('every language may keep a unit symbol, and none may keep a sentence', () => {
  for (const language of TARGET_LANGUAGES) {
    assert.deepEqual(translationFaults('{number} cm', '{number} cm', language), []);
    assert.notDeepEqual(translationFaults(SLOPE, SLOPE, language), []);
  }
});

test('one translation may serve two wordings, but not two meanings', () => {
  const faultsSharing = (translation, ...sources) =>
    languageFaults(
      sources.map((english) => ({ english, translation })),
      'es',
    ).map(({ fault }) => fault);

  assert.deepEqual(faultsSharing('Halla la pendiente.', SLOPE, 'Find the line’s slope.'), []);
  assert.deepEqual(
    faultsSharing('Piénsalo bien.', SLOPE, 'That adds before it multiplies both sides.'),
    [`is also the translation of "${SLOPE}"`],
  );
  assert.equal(faultsSharing('Ve a la izquierda.', 'Move left.', 'Move right.').length, 1);
});
