import * as fc from 'fast-check';

import english from '../i18n/locales/en.json';
import { typeset } from '../typeset/typeset.js';
import { evaluate } from './evaluate.js';
import { bind } from './expression/bind.js';
import { compile } from './expression/compile.js';
import { findKeyPoints } from './keyPoints.js';
import { readRow, readRows } from './readRows.js';
import { sampleRow } from './sampleRow.js';
import { statementTex } from './tex.js';

const HOME = [-10, 10, -10, 10];
const check = (numRuns, ...property) => fc.assert(fc.property(...property), { seed: 4, numRuns });

const PIECES = [
  ...'0129.,xxyyae+-*/^(())||!%°=<≥²π√ [:;"_',
  ...'sin tan^-1 log_ ln mean( max( nthroot( floor f( f(x)= ans 1,000'.split(' '),
];
const keyMashing = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 9 })
  .map((keys) => keys.join(''));
const anyText = fc.oneof(
  { arbitrary: keyMashing, weight: 6 },
  fc.string(),
  fc.string({ unit: 'binary' }),
);

test('any text is drawn and typeset, or refused with a message', () => {
  check(3000, anyText, anyText, (...texts) => {
    const rows = readRows(texts);
    for (const { kind, code } of [evaluate(texts[0], { angle: 'deg' }), ...rows]) {
      if (kind === 'error') expect(english.calculator.errors).toHaveProperty(code);
    }
    for (const row of rows.filter(({ statement }) => statement)) {
      const { polylines, regions } = sampleRow(row, { window: HOME, values: { a: 2, f: 0 } });
      expect([polylines, regions].flat(3).every(Number.isFinite)).toBe(true);
      expect(typeset(statementTex(row.statement)).width).toBeGreaterThan(0);
    }
  });
});

const X = 1.7;
const FORMS = [
  (a, b) => [`(${a.text} + ${b.text})`, a.value + b.value],
  (a, b) => [`(${a.text}−${b.text})`, a.value - b.value],
  (a, b) => [`(${a.text})(${b.text})`, a.value * b.value],
  (a, b) => [`${a.text}×${b.text}`, a.value * b.value],
  (a, b) => [`${a.text}/(1+(${b.text})²)`, a.value / (1 + b.value ** 2)],
  (a) => [`-${a.text}`, -a.value],
  (a) => [`|${a.text}|`, Math.abs(a.value)],
  (a) => [`SIN(${a.text})`, Math.sin(a.value)],
  (a) => [`2√(1+|${a.text}|)`, 2 * Math.sqrt(1 + Math.abs(a.value))],
];

const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 3 },
    fc
      .integer({ min: 0, max: 999 })
      .map((count) => ({ text: `${count / 100}`, value: count / 100 })),
    fc.constant({ text: 'x', value: X }),
    { arbitrary: tie('compound'), weight: 6 },
  ),
  compound: fc
    .tuple(fc.constantFrom(...FORMS), tie('expression'), tie('expression'))
    .map(([form, a, b]) => form(a, b))
    .map(([text, value]) => ({ text, value })),
}));

test('a valid expression has the same value as in plain arithmetic, on both tabs', () => {
  check(1000, expression, ({ text, value }) => {
    const graphed = compile(bind(readRow(text).expression))(X);
    const calculated = evaluate(text.replaceAll('x', `(${X})`), { angle: 'rad' }).value;
    for (const result of [graphed, calculated]) {
      expect(Math.abs(result - value)).toBeLessThan(1e-9 * (1 + Math.abs(value)));
    }
  });
});

test('a polynomial written out in full gives back its roots, repeated or not', () => {
  const tenths = fc.integer({ min: -90, max: 90 });
  check(200, tenths, tenths, tenths, fc.boolean(), (a, b, other, isRepeated) => {
    const c = isRepeated ? a : other;
    const text = `x^3-${(a + b + c) / 10}x^2+${(a * b + b * c + a * c) / 100}x-${(a * b * c) / 1000}`;
    const roots = [...new Set([a, b, c])].sort((low, high) => low - high);
    expect(findKeyPoints([text], { window: HOME }).zeros).toEqual(
      roots.map((root) => expect.closeTo(root / 10, 7)),
    );
  });
});

test('a tangent meets its circle once', () => {
  const tenths = fc.integer({ min: -40, max: 40 }).map((count) => count / 10);
  check(200, tenths, tenths, tenths, tenths, (h, k, a, b) => {
    fc.pre(a !== 0 || b !== 0);
    const square = `(${a})^2+(${b})^2`;
    const rows = [`(x-${h})^2+(y-${k})^2=${square}`, `${a}(x-${h})+${b}(y-${k})=${square}`];
    expect(findKeyPoints(rows, { window: HOME }).intersections).toEqual([
      [expect.closeTo(h + a, 6), expect.closeTo(k + b, 6)],
    ]);
  });
});
