import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countSolutions, equivalent, holds, solve, valueOf } from './index.js';
import { solveSystem } from './lines.js';
import { read } from './read.js';
import { near } from './relations.js';

const tex = String.raw;
const assertNear = (actual, expected) =>
  assert.ok(near(actual, expected), `${actual} is not ${expected}`);

const VALUES = [
  [tex`-3^2`, -9],
  [tex`(-3)^2`, 9],
  [tex`12 \div 3 \times 2`, 8],
  [tex`7 - 2 - 1`, 4],
  [tex`2 \cdot 3^{x}`, 18, { x: 2 }],
  [tex`2x(x + 1)^2`, 36, { x: 2 }],
  [tex`3\frac{1}{2}`, 3.5],
  [tex`-3\frac{1}{2}`, -3.5],
  [tex`3\left(\frac{1}{2}\right)`, 1.5],
  [tex`\sqrt[3]{-8} + 2\sqrt{9}`, 4],
  [tex`(-8)^{\frac{2}{3}}`, 4],
  [tex`2|x - 5| + |-1|`, 7, { x: 2 }],
  [tex`\left|3 - |x|\right|`, 4, { x: -7 }],
  [tex`15\% \times 1{,}200`, 180],
  [tex`\$2.50 \times 4`, 10],
  [tex`0.1\overline{6}`, 1 / 6],
  [tex`\sin 30^\circ + \cos\frac{\pi}{3}`, 1],
  [tex`\sin^2 A + \cos^2 A`, 1, { A: 37 }],
  [tex`2\sin(x)^\circ`, 1, { x: 30 }],
  [tex`\tan^{-1}(1)`, 45],
  [tex`\frac{AB}{BC}`, 2, { AB: 6, CB: 3 }],
  [tex`m\angle ABC + \angle 2`, 90, { ABC: 50, angle2: 40 }],
  [tex`\frac{y_2 - y_{1}}{2}`, 3, { y2: 7, y1: 1 }],
  [tex`f(g(2)) + 1`, 26, { f: 'f(x) = x^2', g: (x) => x + 3 }],
  [tex`y`, 7, { x: 2, y: 'y = 2x + 3' }],
  [tex`2 + 3 \class{changed}{- 3}`, 2],
  [tex`2^\class{changed}{1 + 2} \times\class{changed}{x}`, 16, { x: 2 }],
  [tex`\left(\frac{1}{2}, -3\right)`, [0.5, -3]],
  [tex`6 : 8`, 0.75],
  ['$1,250.50', 1250.5],
];
for (const [source, expected, values] of VALUES) {
  test(`${source} is ${expected}`, () => assertNear(valueOf(source, values), expected));
}

test('what is undefined has no value', () => {
  for (const source of [
    tex`\frac{1}{0}`,
    tex`\sqrt{-4}`,
    tex`\tan 90^\circ`,
    tex`\frac{1}{0.1 + 0.2 - 0.3}`,
  ]) {
    assert.ok(Number.isNaN(valueOf(source)), source);
  }
});

test('what cannot be read is refused', () => {
  assert.throws(() => valueOf('x^12', { x: 2 }), /needs braces/);
  assert.throws(() => valueOf('2x'), /needs a value for x/);
  assert.throws(() => valueOf('(2 + 3'), /expected \)/);
  assert.throws(() => valueOf(tex`2 \oplus 3`), /unexpected/);
  assert.throws(() => holds('2 + 3'), /not an equation/);
});

const STATEMENTS = [
  [tex`2 + 3 = 5 < 6 \le 6`, true],
  [tex`2 + 3 = 5 \times 2 = 10`, false],
  [tex`0.1 + 0.2 > 0.3`, false],
  [tex`1{,}000{,}000 = 1{,}000{,}001`, false],
  [tex`(x + 3)^2 = x^2 + 6x + 9`, true],
  [tex`(x + 3)^2 = x^2 + 9`, false],
  [tex`x^{-20} = x^{-24}`, false],
  [tex`x^a \cdot x^b = x^{a + b}`, true],
  [tex`\sqrt{x - 20}^2 = x - 20`, true],
  [tex`|x| = x`, false],
  [tex`x > 0`, false],
  [tex`x^2 \ge 0`, true],
  [tex`\sqrt{50} \approx 7.07`, true],
  [tex`\sqrt{50} \approx 7.08`, false],
  [tex`4{,}873 \approx 4{,}900`, true],
  [tex`\frac{2}{3} \approx 67\%`, true],
  [tex`\frac{2}{3} = 0.666\ldots`, true],
  [tex`\frac{2}{3} = 0.667`, false],
  [tex`60^\circ = \frac{\pi}{3}`, true],
  [tex`60^\circ = \frac{\pi}{4}`, false],
  [tex`\frac{\pi}{3} \cdot \frac{180}{\pi} = 60^\circ`, true],
  [tex`2 : 3 : 5 = 4 : 6 : 10`, true],
  [tex`\frac{1}{0} = \frac{1}{0}`, false],
  [tex`\begin{cases} 1 = 1 \\ 2 = 3 \end{cases}`, false],
];
for (const [source, expected] of STATEMENTS) {
  test(`${source} is ${expected}`, () => assert.equal(holds(source), expected));
}

const SOLUTIONS = [
  ['3x + 1 = 3', [2 / 3]],
  ['0.02x = 5{,}000', [250000]],
  ['x^2 - x - 6 = 0', [-2, 3]],
  ['9x^2 - 12x + 4 = 0', [2 / 3]],
  ['x^2 - 614x + 94{,}249 = 0', [307]],
  ['(x - 100)(x - 101) = 0', [100, 101]],
  ['(x - 24)(5x - 121) = 0', [24, 24.2]],
  ['(2x - 1)(5x - 3) = 0', [0.5, 0.6]],
  ['x^2 = 2', [-Math.SQRT2, Math.SQRT2]],
  ['x^2 + 0.01 = 0', []],
  ['|3x - 1| = 0', [1 / 3]],
  [tex`\sqrt{x + 2} = x`, [2]],
  [tex`\sqrt{3x - 1} = 0`, [1 / 3]],
  [tex`\frac{x^2 - 9}{x - 3} = 6`, []],
  [tex`\frac{9x^2 - 1}{3x - 1} = 2`, []],
  [tex`\frac{1}{3x - 1} = 0`, []],
  [tex`\frac{1}{x - 50} = 4`, [50.25]],
  [tex`\frac{1}{3x - 1} = 20`, [0.35]],
  ['2^x = 0', []],
  ['3^x = 3^{30}', [30]],
  ['x^3 = 2{,}000{,}000{,}000{,}000', [Math.cbrt(2e12)]],
  ['0.1x + 3 = 0.1x + 5', []],
];
for (const [source, expected] of SOLUTIONS) {
  test(`solves ${source}`, () => assertNear(solve(source), expected));
}

test('counts solutions', () => {
  const counts = [6, 5].map((k) => countSolutions('2(x + 3) = 2x + k', { k }));
  assert.deepEqual(counts, [Infinity, 0]);
  assert.equal(countSolutions('x^2 + kx + 9 = 0', { k: 6 }), 1);
});

test('solves two lines in any form', () => {
  assert.deepEqual(solveSystem(['y = 2x - 1', '3(x + y) = 15']), { count: 1, x: 2, y: 3 });
  assert.deepEqual(solveSystem(['x + ky = 1', '2x + 4y = 5'], { k: 2 }), { count: 0 });
  assert.deepEqual(solveSystem(['a + 2b = 1', '2a + 4b = 2']), { count: Infinity });
  assert.throws(() => solveSystem(['y = x^2', 'y = x']), /only lines/);
});

const PAIRS = [
  ['2(x + 1)', '2x + 2', true],
  ['2(x + 1)', '2x + 1', false],
  ['y = 2x + 3', '4x - 2y = -6', true],
  ['-2x > 6', 'x < -3', true],
  ['-2x > 6', 'x > -3', false],
  ['-2x > 6', tex`x \le -3`, false],
  ['|x - 1| < 2', '-1 < x < 3', true],
  ['x^2 = 9', 'x = 3', false],
  [tex`A = \frac{1}{2}bh`, tex`h = \frac{2A}{b}`, true],
  [tex`A = \frac{1}{2}bh`, tex`h = \frac{A}{2b}`, false],
  ['(x + 9)^2 + (y + 9)^2 = 1', '(x + 9)^2 + (y + 9)^2 = 4', false],
];
for (const [first, second, expected] of PAIRS) {
  test(`${first} ${expected ? 'is' : 'is not'} ${second}`, () =>
    assert.equal(equivalent(first, second), expected));
}

test('reads a prompt in the order printed', () => {
  const { formulas, equations, numbers, points } = read(
    tex`In the \(xy\)-plane, \(y = 2x\) passes \((1, 2)\). It costs $1,200.50, or 15% of \(-\frac{1}{2}\) of 3.`,
  );
  assert.deepEqual(formulas, ['y = 2x', '(1, 2)', tex`-\frac{1}{2}`]);
  assert.deepEqual(equations, ['y = 2x']);
  assert.deepEqual(numbers, [1200.5, 15, -0.5, 3]);
  assert.deepEqual(points, [[1, 2]]);
});
