import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { loadTypesetter } from '@/Components/Math';
import english from '@/i18n/locales/en.json';
import { useCalculatorStore } from '@/stores/useCalculatorStore';

import { CalculatorButton, CalculatorSheet, loadCalculator } from '.';
import { NUMBER_PAGES, ROW_PAGES, SCIENTIFIC_PAGES } from './Keypad/keys';

const { open, reset } = useCalculatorStore.getState();

const press = (...labels) =>
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));

function show(setup) {
  render(
    <>
      <CalculatorButton />
      <CalculatorSheet />
    </>,
  );
  act(() => open(setup));
}

beforeAll(() => Promise.all([loadCalculator(), loadTypesetter()]));
beforeEach(() => reset());
afterEach(() => jest.restoreAllMocks());

test('every named key has words for a screen reader', () => {
  const keys = [SCIENTIFIC_PAGES, ROW_PAGES, NUMBER_PAGES].flatMap(Object.values).flat(2);
  const names = new Set(keys.map(({ name }) => name).filter(Boolean));
  expect(names).toEqual(new Set(Object.keys(english.calculator.keys)));
});

test('the keys work out a mean, which can be shown as a fraction', () => {
  show();
  press('Functions', 'Mean', '1', 'Comma', '2', 'Enter');
  expect(screen.getByText('= 1.5')).toBeOnTheScreen();

  press('Show as a fraction');
  expect(screen.queryByText('= 1.5')).toBeNull();
  expect(screen.getByLabelText(/ is 3 (over 2|halves)/)).toBeOnTheScreen();
});

test('Enter on a bad entry names the problem and keeps the text', () => {
  show({ entry: '2)' });
  press('Enter');
  expect(screen.getByRole('alert')).toHaveTextContent(english.calculator.errors.extraBracket);
  expect(screen.getByLabelText('Calculation')).toHaveDisplayValue('2)');
});

test('a lesson can load rows, a slider, a table and the angle mode', () => {
  show({
    rows: ['k sin(30)'],
    sliders: { k: { value: 40, min: 0, max: 100 } },
    table: {
      points: [
        [0, 2],
        [1, 6],
        [2, 18],
      ],
      fit: 'exponential',
    },
    angle: 'deg',
  });
  expect(screen.getByText('= 20')).toBeOnTheScreen();
  expect(screen.getByText(english.calculator.table.exact)).toBeOnTheScreen();
});

test('a fifth row is offered only once one of four is removed', () => {
  show({ rows: ['x', '2x', '3x', '4x'] });
  expect(screen.queryByLabelText('Add a row')).toBeNull();

  press('Remove row 2', 'Add a row', '5', 'x');
  const rows = screen.getAllByLabelText(/^Row \d$/);
  expect(rows.map(({ props }) => props.value)).toEqual(['x', '3x', '4x', '5x']);
});

test('Android’s back button closes the sheet and goes no further', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  show();

  const [, onBack] = listen.mock.lastCall;
  act(() => expect(onBack()).toBe(true));
  expect(screen.queryByLabelText('Calculation')).toBeNull();
});
