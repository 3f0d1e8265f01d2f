import { texOf } from './equations.js';

test.each([
  ['y=mx+b', { m: 2, b: -3 }, 'y=2x-3'],
  ['y=mx+b', { m: 1, b: 0 }, 'y=x'],
  ['y=mx+b', { m: -1, b: 0.1 + 0.2 }, 'y=-x+0.3'],
  ['y=mx+b', { m: 0, b: -4 }, 'y=-4'],
  ['y=mx+b', { m: 0, b: 0 }, 'y=0'],
  ['y=mx', { m: 0.6666666667 }, 'y=\\frac{2}{3}x'],
  ['y=(-1/m)x', { m: 2 }, 'y=-\\frac{1}{2}x'],
  ['y=(-1/m)x', { m: -0.5 }, 'y=2x'],
  ['y=a(x-h)^2+k', { a: -1, h: -2, k: 0 }, 'y=-(x+2)^{2}'],
  ['y=a(x-h)^2+k', { a: 1, h: 0, k: -1 }, 'y=x^{2}-1'],
  ['y=a(x-p)(x-q)', { a: 2, p: 3, q: 0 }, 'y=2x(x-3)'],
  ['y=(x-p)(x-q)', { p: 0, q: 0 }, 'y=x^{2}'],
  ['y=a(x-p)(x-q)', { a: -2, p: 1, q: 1 }, 'y=-2(x-1)^{2}'],
  ['y=a(b)^x', { a: 3, b: 0.5 }, 'y=3\\times 0.5^{x}'],
  ['ax+by=12', { a: 0, b: -1 }, '-y=12'],
  ['(x-h)^2+y^2=r^2', { h: 1, r: 3 }, '(x-1)^{2}+y^{2}=9'],
  ['y>=abs(x-h)', { h: -1 }, 'y\\ge |x+1|'],
])('%s with %j is printed %s', (equation, values, printed) => {
  expect(texOf(equation, values).replace(/\\left|\\right/g, '')).toBe(printed);
});
