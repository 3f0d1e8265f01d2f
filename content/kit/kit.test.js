import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assert as assertProperty, integer, property } from 'fast-check';

import { inEnglish } from '../builder/encode.js';
import { messagesIn } from '../proofs/walk.js';
import { Redraw, createDraw } from './draw.js';
import {
  ask,
  asWritten,
  fixed,
  frac,
  list,
  math,
  money,
  near,
  percent,
  point,
  poly,
  round,
  row,
  sqrt,
  t,
  term,
  terms,
  timesPi,
  valueOf,
  verbatim,
} from './index.js';

const tex = String.raw;

const PRINTED = [
  [math`${1}x + ${-3} = ${-1}y`, 'x - 3 = -y'],
  [math`5 + ${-1}(x - ${-2})`, '5 - (x - (-2))'],
  [math`${1}(${4}) \cdot ${-2}`, tex`1(4) \cdot (-2)`],
  [math`${-3}^2 + x^${12} + y^${1} + z^{${1}}`, '(-3)^2 + x^{12} + y + z'],
  [math`${frac(2, -4)}^${2}`, tex`\left(-\frac{1}{2}\right)^{2}`],
  [math`${-1}|x + ${1}|`, '-|x + 1|'],
  [math`${-30}^\circ + ${poly([2, 5])}^\circ`, tex`-30^\circ + (2x + 5)^\circ`],
  [math`${0.1 + 0.2} + ${12500} + 0.12345`, '0.3 + 12{,}500 + 0.12345'],
  [
    math`2 \times \changed{${-3}} + \changed{${-1}}x`,
    tex`2 \times \class{changed}{(-3)} - \class{changed}{}x`,
  ],
  [math`\frac{x^${2}}{3} + \frac{1}{2}`, tex`\dfrac{x^{2}}{3} + \frac{1}{2}`],
  [math`\pi${'r'}`, tex`\pi r`],
  [asWritten`${1}x^${1}`, '1x^{1}'],
  [poly([-1, 0, 1, -4]), '-x^{3} + x - 4'],
  [poly([0, frac(1, 2), 0], 't'), tex`\frac{1}{2}t`],
  [poly([0, 0]), '0'],
  [terms([3, 'x'], [-1, 'y'], 0), '3x - y'],
  [term(1, { x: 0, y: -2 }), 'y^{-2}'],
  [term(-1, { x: 0 }), '-1'],
  [sqrt(72), tex`6\sqrt{2}`],
  [sqrt(49, 2), '14'],
  [sqrt(3, frac(-1, 2)), tex`-\frac{\sqrt{3}}{2}`],
  [timesPi(frac(4, 6)), tex`\frac{2\pi}{3}`],
  [point(-1, 1500), '(-1, 1{,}500)'],
  [math`${money(2.5)} + ${percent(15)} + ${fixed(2, 1)}`, tex`\$2.50 + 15\% + 2.0`],
  [row`y = ${frac(-2, 3)}x + ${-4}`, 'y = -(2/3)x - 4'],
  [row`y = ${-1}(x - ${-2})^2 + ${1500}`, 'y = -(x - (-2))^2 + 1500'],
];
for (const [formula, expected] of PRINTED) {
  test(`prints ${expected}`, () => assert.equal(String(formula), expected));
}

test('tidying never changes a value', () => {
  const small = integer({ min: -3, max: 3 });
  assertProperty(
    property(small, small, small, (a, b, c) => {
      const x = 1.7;
      const formula = math`${a}x^${c} + ${b}(x - ${c}) - ${a}x + ${b}^2 \cdot ${c} + ${frac(a, 2)}x`;
      return near(
        valueOf(formula, { x }),
        a * x ** c + b * (x - c) - a * x + b ** 2 * c + (a / 2) * x,
      );
    }),
  );
});

test('a long decimal is refused, and rounding is as in school', () => {
  assert.throws(() => math`${2 / 3}`, /not a short decimal/);
  assert.throws(() => money(1.005), /cents/);
  assert.deepEqual([round(1.005, 2), round(-2.5), round(-0.2)], [1.01, -3, 0]);
});

test('a translator sees words and placeholders only', () => {
  const prose = t`It's $3 or ${money(1200)} for ${2500} "rides" in ${verbatim(2024)},
    so \(${1}x + ${-2}\) is ${-4}: ${list([1, 2])}.`;
  assert.deepEqual(messagesIn(prose), [
    'It’s {money} or {money2} for {number} “rides” in {text}, so {math} is {math2}: {list}.',
  ]);
  assert.equal(
    inEnglish(prose),
    tex`It’s $3 or $1,200 for 2,500 “rides” in 2024, so \(x - 2\) is \(-4\): \(1\), \(2\).`,
  );
});

test('a sentence inside another stays a message of its own', () => {
  const prose = t`Look at the row "${t`Total`}". ${ask.valueOf('k')}`;
  assert.deepEqual(messagesIn(prose), [
    'Look at the row “{label}”.',
    'Total',
    'What is the value of {math}?',
  ]);
  assert.equal(inEnglish(prose), tex`Look at the row “Total”. What is the value of \(k\)?`);
});

test('fragments and unfilled placeholders are refused', () => {
  assert.throws(() => t`The line ${'rises'}.`, /whole sentences/);
  assert.throws(() => t`The line ${t`rises`}.`, /glued from fragments/);
  assert.throws(() => t`${t`The line`} rises.`, /glued from fragments/);
  assert.throws(() => t`Add ${undefined}.`, /cannot go into a sentence/);
  assert.throws(() => t`Add \(${undefined}\).`, /not undefined/);
  assert.throws(() => t`Add {n}.`, /outside/);
  assert.throws(() => t`Add \(x.`, /outside/);
});

test('draws repeat with their seed and stay in range', () => {
  const drawMany = (seed) => {
    const { draw } = createDraw(seed);
    return Array.from({ length: 60 }, () => draw.signed(0.1, 0.3, 0.1));
  };
  assert.deepEqual(drawMany('a'), drawMany('a'));
  assert.notDeepEqual(drawMany('a'), drawMany('b'));
  assert.deepEqual(new Set(drawMany('a')), new Set([-0.3, -0.2, -0.1, 0.1, 0.2, 0.3]));
  assert.throws(() => createDraw('a').draw.require(false), Redraw);
});
