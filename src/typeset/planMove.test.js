import { findChanges, planMove } from './planMove';
import { typeset } from './typeset';
import { layOutStep } from './working';

/** Square brackets mark a change. */
function stepOf(source, size = 24) {
  const tex = source.replace(/\[(.*?)\]/g, '\\class{changed}{$1}');
  return { ...layOutStep([typeset(tex, { display: true })], 30), size };
}
const printed = (symbols) => symbols.map(({ text }) => text.normalize('NFKC') || 'bar').join(' ');

test.each([
  ['2m+3=17', '2m+3[-3]=17[-3]', '', '− 3 − 3'],
  ['2m+3-3=17-3', '2m=[14]', '+ 3 − 3 17 − 3', '14'],
  ['x=12', 'x=[1]+[2]', '12', '1 + 2'],
  ['2m+3=17', '2m=17[-3]', '+', '−'],
  ['2m=14', 'm=\\frac{14}{[2]}', '', 'bar'],
  ['x+3-3=6-3', 'x=[3]', '+ 3 − 3 6 − 3', '3'],
  ['2x+3=17', '2x=[14]', '+ 3 17', '14'],
  ['x+5-3=y', 'x+[2]=y[+3]', '5 − 3', '2 + 3'],
  ['5-9=[-4]', '-4+1=[-3]', '5 − 9', '+ 1 − 3'],
  ['2+5=7', '2(3)(4)=24', '2 + 5 = 7', '2 ( 3 ) ( 4 ) = 24'],
  ['5x-3x+2', '[2]x+2', '5 x − 3', '2'],
  ['x^3\\cdot x^4', 'x^{[3+4]}', '⋅ x', '+'],
  ['y=2x+1', 'y=2[(5)]+1', 'x', '( 5 )'],
  ['y=2x+1', 'y=2[\\cdot 2]+1', 'x', '⋅ 2'],
])('from %s to %s, "%s" leaves and "%s" arrives', (before, after, leaving, entering) => {
  const move = planMove(stepOf(before), stepOf(after));
  expect([printed(move.leaving), printed(move.entering)]).toEqual([leaving, entering]);
});

test('terms that travel together are one group, and one that changes sides hops', () => {
  const { sliding } = planMove(stepOf('2m+3=17'), stepOf('2m=17[-3]'));
  expect(sliding.map(({ symbols, from }) => [printed(symbols), from.hop !== 0])).toEqual([
    ['2 m', false],
    ['= 17', false],
    ['3', true],
  ]);
});

test('a symbol starts where it stood in the centred line before', () => {
  const [before, after] = [stepOf('x=1'), stepOf('x=1[+200]')];
  const [{ from }] = planMove(before, after).sliding;
  expect(from.dx).toBeCloseTo(((after.width - before.width) / 2) * 24);
  expect(from.dy).toBeCloseTo(0);
});

test('a line set smaller starts at its old size', () => {
  const { sliding } = planMove(stepOf('x=1', 24), stepOf('x=1', 18));
  expect(sliding).toHaveLength(1);
  expect(sliding[0].from.scale).toBeCloseTo(24 / 18);
});

test('each change gets its own highlight', () => {
  const [first, second, ...others] = findChanges(stepOf('x[-3]=7[-3]'));
  expect(first.right).toBeLessThan(second.left);
  expect(others).toEqual([]);
});
