import { backspace, insert, moveLeft, moveRight } from '@/calculator/editing';

/*
 * A key shows a `face` or an `icon`, and is spoken by its `name` (or by its face, if it has none).
 * It makes a `change` to the text, turns to another `page`, or is the `action` 'enter' or 'hide'.
 */
const typing = (face, name, text = face, tone = 'cream') => ({
  face,
  name,
  tone,
  change: (draft) => insert(draft, text),
});
const call = (face, name = face) => typing(face, name, `${face}(`);
const plain = (faces) => [...faces].map((face) => typing(face, undefined, face, 'plain'));
const wide = (key) => ({ ...key, span: 2 });
const turnTo = (page, face) => ({ face, name: page, page, tone: 'accent' });
const control = (icon, name, change) => ({ icon, name, change, tone: 'muted' });

const [X, Y] = [typing('x'), typing('y')];
const SQUARE = typing('a²', 'square', '²');
const POWER = { ...typing('a', 'power', '^'), raised: 'b' };
const ROOT = call('√', 'squareRoot');
const CUBE_ROOT = typing('³√', 'cubeRoot', '∛(');
const ABSOLUTE = typing('|a|', 'absolute', '|');
const LOG_BASE = { ...typing('log', 'logBase', 'log_'), lowered: 'b' };
const [PI, E] = [typing('π', 'pi'), typing('e')];
const [OPEN, CLOSE] = [typing('(', 'open'), typing(')', 'close')];
const [COMMA, PERCENT] = [typing(',', 'comma'), typing('%', 'percent')];
const TRIG = ['sin', 'cos', 'tan'].map((name) => call(name));
const INVERSE_TRIG = ['sin', 'cos', 'tan'].map((name) => ({
  ...typing(name, `a${name}`, `${name}⁻¹(`),
  raised: '-1',
}));
const [TO_NUMBERS, TO_FUNCTIONS] = [turnTo('numbers', '123'), turnTo('functions', 'func')];
const HIDE = { icon: 'chevron-down', name: 'hide', action: 'hide', tone: 'accent' };

const CONTROLS = [
  control('backspace-outline', 'backspace', backspace),
  control('arrow-back', 'left', moveLeft),
  control('arrow-forward', 'right', moveRight),
  { icon: 'return-down-back', name: 'enter', action: 'enter', tone: 'rust' },
];

const page = (...rows) => rows.map((keys, index) => [...keys, CONTROLS[index]]);

const numbersPage = ([first, second, third, fourth], besidePoint) =>
  page(
    [...first, ...plain('789'), typing('÷', 'divide')],
    [...second, ...plain('456'), typing('×', 'times')],
    [...third, ...plain('123'), typing('−', 'minus')],
    [
      ...fourth,
      ...plain('0'),
      typing('.', 'point', '.', 'plain'),
      besidePoint,
      typing('+', 'plus'),
    ],
  );

const ARITHMETIC = [
  [SQUARE, POWER],
  [OPEN, CLOSE],
  [ROOT, PI],
];

export const SCIENTIFIC_PAGES = {
  numbers: numbersPage([...ARITHMETIC, [TO_FUNCTIONS, typing('Ans', 'ans')]], COMMA),
  functions: page(
    [...TRIG, call('log'), call('ln'), LOG_BASE],
    [...INVERSE_TRIG, ABSOLUTE, CUBE_ROOT, typing('ⁿ√', 'nthRoot', 'nthroot(')],
    ['mean', 'median', 'stdev'].map((name) => wide(call(name))),
    [wide(TO_NUMBERS), E, PERCENT, typing('!', 'factorial'), typing('°', 'degrees')],
  ),
};

export const ROW_PAGES = {
  numbers: numbersPage(
    [
      [SQUARE, POWER],
      [OPEN, CLOSE],
      [X, Y],
      [TO_FUNCTIONS, turnTo('letters', 'abc')],
    ],
    typing('=', 'equals'),
  ),
  functions: page(
    [...TRIG, call('log'), call('ln'), LOG_BASE],
    [...INVERSE_TRIG, ABSOLUTE, ROOT, CUBE_ROOT],
    [
      typing('<', 'less'),
      typing('>', 'greater'),
      typing('≤', 'atMost'),
      typing('≥', 'atLeast'),
      wide(typing('f(x)=', 'define')),
    ],
    [wide(TO_NUMBERS), E, PERCENT, PI, COMMA],
  ),
  letters: page(plain('abcdfg'), plain('hijklm'), plain('nopqrs'), [TO_NUMBERS, ...plain('tuvwz')]),
};

export const NUMBER_PAGES = { numbers: numbersPage([...ARITHMETIC, [wide(HIDE)]], PERCENT) };
