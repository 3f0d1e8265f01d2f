import { remember } from '../../src/rules/remember.js';
import { breakFormula } from '../../src/typeset/lines.js';
import { typeset } from '../../src/typeset/typeset.js';
import { undecorated } from '../evaluator/tokens.js';
import { gcd } from '../kit/numbers.js';
import { brokenRules, faultIf, formulasIn } from './walk.js';

const SMALLEST_SCALE = 0.75;

/** The width, in ems, and the lines that a formula may take on a screen 320 points wide. */
export const ROOMS = {
  prose: { ems: 14, lines: 3, display: false },
  option: { ems: 11, lines: 2, display: false },
  tile: { ems: 7, lines: 2, display: false },
  worked: { ems: 14, lines: 2, display: true },
};

const TEX_RULES = [
  [
    /\\(text[a-z]*|mathrm|mbox|operatorname)\b|(?<![\\a-zA-Z]|(begin|end)\{)[A-Za-z][a-z]{3,}/,
    'keep words out of TeX',
  ],
  [/(?<!\\)[%$]/, 'write \\% and \\$ in TeX'],
  [/[<>!]=|\*/, 'write \\le, \\ge, \\ne, \\times or \\cdot'],
  [/\^(-|\d[\d.]*\d)/, 'put braces around the exponent'],
  [/\d,\d{3}/, 'leave thousands ungrouped, and put a space after a real comma'],
  [/\.\d{9}/, 'round it, or use frac'],
];

const UNTIDY =
  'a textbook would not print this. Use poly, terms or paren, or asWritten`…` if it is meant';
const TEXTBOOK_RULES = [
  [/(?<![\d.^_])[01]\s*([a-zA-Z]|\\pi|\\sqrt)/, UNTIDY],
  [/([+-]|\\times|\\cdot|\\div)\s*[+-]/, UNTIDY],
  [/[a-zA-Z]\^(1(?!\d)|\{1\})/, UNTIDY],
  [/(^|[=(,])\s*-0(?![.\d])/, UNTIDY],
];

// A step may show a zero that was put in, but a question or an answer would not.
const FINISHED_RULES = [[/[a-zA-Z)]\s*[+-]\s*0(?![.\d])/, UNTIDY]];

const isAsWritten = (formula) => formula.marks.includes('asWritten');

function fitFaults(tex, { ems, lines: mostLines, display }) {
  try {
    const lines = breakFormula(typeset(tex, { display }), ems);
    const isTooWide =
      lines.length > mostLines || lines.some(({ width }) => width * SMALLEST_SCALE > ems);
    return faultIf(isTooWide, `\\(${tex}\\) is too wide for a small phone: split it up`);
  } catch (error) {
    return [`\\(${tex}\\) does not typeset: ${error.message}`];
  }
}
const fitFaultsIn = remember((room) => remember((tex) => fitFaults(tex, room)));

/** Every formula in `data` must typeset, fit and look as it would in a textbook. */
export function notationFaults(data, room = ROOMS.prose) {
  return formulasIn(data).flatMap(({ formula }) => {
    const rules = isAsWritten(formula) ? TEX_RULES : [...TEX_RULES, ...TEXTBOOK_RULES];
    const misfits = fitFaultsIn(room)(formula.tex);
    return misfits.length > 0 ? misfits : brokenRules(rules, undecorated(formula.tex));
  });
}

function unreducedFaults(tex) {
  const isUnreduced = [...tex.replaceAll('{,}', '').matchAll(/\\frac\{(-?\d+)\}\{(-?\d+)\}/g)].some(
    ([, top, bottom]) => bottom <= 1 || top < 0 || gcd(Number(top), Number(bottom)) > 1,
  );
  return faultIf(
    isUnreduced,
    `the option \\(${tex}\\) is not reduced: use frac, or asWritten if it is meant`,
  );
}

/** Prompts and options are finished mathematics, where steps may be work in progress. */
export function finishFaults({ prompt, options, type }) {
  const texIn = (data) =>
    formulasIn(data).flatMap(({ formula }) => (isAsWritten(formula) ? [] : formula.tex));
  const inOptions = type === 'orderSteps' ? [] : texIn(options.map((option) => option.text));
  return [
    ...[...texIn(prompt), ...inOptions].flatMap((tex) => brokenRules(FINISHED_RULES, tex)),
    ...inOptions.flatMap(unreducedFaults),
  ];
}
