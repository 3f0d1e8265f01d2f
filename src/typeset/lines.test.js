import { breakFormula, wrapFormula } from './lines';
import { typeset } from './typeset';
import { layOutStep } from './working';

const printed = ({ symbols }) => symbols.map(({ text }) => text.normalize('NFKC')).join('');

test.each([
  ['stays whole when it fits', '2x+3=7', 20, ['2x+3=7']],
  ['breaks before a relation', '10+20+30=40+20', 8, ['10+20+30', '=40+20']],
  ['then before an operator', '100+200+300+400', 7, ['100+200', '+300+400']],
  ['between brackets, not inside them', '(100+200)(300+400)', 9, ['(100+200)', '(300+400)']],
  ['never after a negative sign', '1000000=-2000000', 7, ['1000000', '=−2000000']],
  ['after the commas of a list', '100,200,300,400', 5, ['100,200,', '300,400']],
  ['never inside a fraction', '\\frac{100+200+300}{4}', 4, ['100+200+3004']],
  ['never inside an exponent', '2^{100+200+300}', 3, ['2100+200+300']],
])('a formula %s', (_name, tex, room, lines) => {
  expect(breakFormula(typeset(tex, { display: true }), room).map(printed)).toEqual(lines);
});

test.each([6, 9, 12, 15])('wrapped into %d ems, every symbol stays in the box', (room) => {
  const formula = typeset('(2x+3)(x-5)=2x^2-10x+3x-15=2x^2-7x-15');
  const wrapped = wrapFormula(formula, room);
  expect(printed(wrapped)).toBe(printed(formula));
  expect(wrapped.width).toBeLessThan(room * 1.1);
  for (const { left, right, bottom } of wrapped.symbols) {
    expect(Math.min(left, wrapped.width - right, wrapped.depth - bottom)).toBeGreaterThan(-0.001);
  }
});

test('the equations of a step line up on their equals signs', () => {
  const { symbols } = layOutStep([typeset('2x+3y=12'), typeset('y=4x')], 20);
  const [first, second] = symbols.filter(({ text }) => text === '=');
  expect(second.x).toBeCloseTo(first.x);
  expect(second.y).toBeGreaterThan(first.y + 1);
});
