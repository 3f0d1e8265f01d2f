import { outlineOf, paintFormula } from './paint';
import { traceOutline } from './outlines';
import { remember } from '../rules/remember.js';
import { tryTypeset, typeset } from './typeset';

const tex = String.raw;
const textsOf = (source) => typeset(source).symbols.map((symbol) => symbol.text);

test('a number is one symbol, however many digits it has', () => {
  expect(textsOf('1{,}200+3.75=12')).toEqual(['1,200', '+', '3.75', '=', '12']);
});

test('a fraction stands either side of its bar, inside its box', () => {
  const { symbols, height, depth, width } = typeset(tex`\frac{12}{5}`, { display: true });
  const [top, bottom, bar] = symbols;
  expect(top.bottom).toBeLessThan(bar.top);
  expect(bottom.top).toBeGreaterThan(bar.bottom);
  expect(top.top).toBeCloseTo(-height);
  expect(bottom.bottom).toBeCloseTo(depth);
  expect(bar.right).toBeLessThan(width);
  expect(typeset(tex`\frac{12}{5}`).height).toBeLessThan(height);
});

test('a stretched overline is trimmed to what it covers', () => {
  const { symbols, width } = typeset(tex`\overline{ABC}`);
  expect(symbols.at(-1).left).toBeCloseTo(0);
  expect(symbols.at(-1).right).toBeCloseTo(width);
});

test('marking a change moves nothing', () => {
  const marked = typeset(tex`x\class{changed}{-3}=\class{changed}{4}`);
  expect(marked.symbols.map((symbol) => symbol.change)).toEqual([undefined, 1, 1, undefined, 2]);
  expect(marked.width).toBeCloseTo(typeset('x-3=4').width);
});

test.each([
  [tex`\frac{1`, /brace/],
  [tex`\nosuchthing`, /Undefined control sequence/],
  [tex`\text{日}`, /no "日"/],
])('%s is refused with its cause', (source, cause) => {
  expect(() => typeset(source)).toThrow(cause);
  expect(tryTypeset(source)).toBeNull();
  expect(textsOf('1+2')).toEqual(['1', '+', '2']);
});

test('a formula paints as one path that places each glyph', () => {
  const formula = typeset('10+1');
  expect(outlineOf(formula.symbols).match(/M/g)).toHaveLength(4);
  expect(paintFormula(formula, { x: 5, y: 20, size: 16 }).transform).toBe(
    'translate(5 20) scale(0.016)',
  );
});

test('a contour after a closed one is placed from where that one began', () => {
  const { steps } = traceOutline('M0 0H10V10ZM20 0H30V10Z', { scaleX: 1, scaleY: -1 });
  expect(steps).toBe('m0 0l10 0l0 -10zm20 0l10 0l0 -10z');
});

test('the cache forgets what was used longest ago', () => {
  const compute = jest.fn((key) => key);
  ['a', 'b', 'a', 'c', 'a', 'b'].forEach(remember(compute, 2));
  expect(compute.mock.calls.flat()).toEqual(['a', 'b', 'c', 'b']);
});
