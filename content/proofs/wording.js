import { inEnglish } from '../builder/encode.js';
import { MATH_MARKS } from '../evaluator/bind.js';
import { brokenRules, faultIf, messagesIn } from './walk.js';

const MESSAGE_RULES = [
  [/\b(simply|obvious(ly)?|clearly|trivial(ly)?|of course)\b/i, 'it may not be so to the student'],
  [/\b([Oo]ption|[Cc]hoice) [A-D]\b|of the above/, 'options are shuffled'],
  [
    /[\^=<>*_+×÷±√≤≥≠≈²³πθ∠−]|sqrt|[\d}]\/[\d{]|\b\d+[a-rt-z]\b|(^|\s)-[\d{ ]/,
    'put math inside \\(…\\)',
  ],
  [/\$/, 'write money(3) or $3, and math inside \\(…\\)'],
  [/(?<![\d.])(?!(19|20)\d\d\b)\d{4,}/, 'write it as 1,500 or as a value'],
  [/\}(?!(st|nd|rd|th)\b)[a-z]|[a-z]\{/i, 'a value must not be part of a word'],
];

// Words that may follow "1" although they end in s.
const NOT_PLURAL_NOUNS =
  `adds always appears as becomes belongs breaks cancels changes comes contains
  costs counts crosses does drops ends equals fails falls fills fits flips gets gives goes has holds
  its keeps lands leaves lies looks loses lowers makes marks matches means meets moves needs passes
  puts raises reaches remains represents rises rounds says shifts shows sits solves stands starts
  stays subtracts takes tells times turns undoes uses was works`.split(/\s+/);
const ONE = String.raw`(?<!(?:day|week|year|step|module|line|row|group|round|and|to|or) )(?<![^\s(])(?:1|\\\(1\\\))`;
const PLURAL = String.raw`(?!(?:${NOT_PLURAL_NOUNS.join('|')})\b)(?:[a-z]+[^\Wisu]s|feet|people)\b`;

const FILLED_RULES = [
  [
    new RegExp(`${ONE} (?:more )?${PLURAL}`, 'i'),
    'keep the number above 1, or write a second sentence',
  ],
  [/(^A|\. A|\ba) (\\\()?\$?(8\d*|11|18)(?!\d)/, 'this number takes "an", so reword around it'],
];

const withoutMath = (text) => text.replace(MATH_MARKS, '0');

export const countWords = (prose) => withoutMath(inEnglish(prose)).split(/\s+/).length;

/** Faults in the words of any authored data, as a translator gets them. */
export const messageFaults = (data) =>
  messagesIn(data).flatMap((text) => brokenRules(MESSAGE_RULES, text));

/** Faults that show only once the numbers are filled in. */
export const grammarFaults = (prose) => brokenRules(FILLED_RULES, inEnglish(prose));

export function sentenceFaults(prose) {
  const unfinished = inEnglish(prose)
    .split('\n')
    .find((paragraph) => /[a-z]/i.test(withoutMath(paragraph)) && !/[.?!:][”)]?$/.test(paragraph));
  return [
    ...grammarFaults(prose),
    ...faultIf(unfinished, `"${unfinished}" is not a whole sentence`),
  ];
}
