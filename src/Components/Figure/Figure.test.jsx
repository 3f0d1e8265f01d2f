import { fireEvent, render, screen } from '@testing-library/react-native';

import { loadCalculator } from '@/Components/Calculator';
import { loadTypesetter } from '@/Components/Math';

import { Figure } from '.';

// With no cache, Jest first has to compile all of MathJax and mathjs.
const COLD_LOAD_MS = 180_000;

beforeAll(() => Promise.all([loadTypesetter(), loadCalculator()]), COLD_LOAD_MS);
beforeEach(() => jest.useFakeTimers());

const graph = {
  kind: 'graph',
  description: 'A line with slope \\(m\\).',
  curves: ['y=mx-3'],
  sliders: [{ name: 'm', range: [0, 1], step: 0.5, start: 1, label: 'slope' }],
  goal: { prompt: 'Make it flat.', found: 'That is flat.', when: { m: 0 } },
};

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a figure is one image, with its formulas spoken', () => {
  render(<Figure figure={graph} />);
  expect(screen.getByRole('img', { name: 'A line with slope m.' })).toBeOnTheScreen();
});

test('a goal can be found without dragging, and the equation follows', () => {
  render(<Figure figure={graph} />);
  expect(screen.getByLabelText('y equals x minus 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Increase slope' })).toBeDisabled();

  press('Decrease slope');
  expect(screen.getByLabelText('Try it: Make it flat.')).toBeOnTheScreen();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByLabelText('y equals negative 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Found it. That is flat.')).toBeOnTheScreen();
});

test('the next figure starts from its own slider values', () => {
  render(<Figure figure={graph} />);
  press('Decrease slope');

  screen.rerender(<Figure figure={{ ...graph }} />);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '1' });
});

test('each cell of a table says its headings', () => {
  const table = {
    kind: 'table',
    description: 'How students travel.',
    head: ['', 'Bus', 'Walk'],
    rows: [['Juniors', 12, 8]],
    rowHeads: true,
    highlight: [{ row: 0, column: 2 }],
  };
  render(<Figure figure={table} />);

  expect(screen.getByLabelText('Juniors, Bus: 12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Juniors, Walk: 8, highlighted')).toBeOnTheScreen();
});

test('a figure that cannot be drawn is put in words, and the next one is drawn', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<Figure figure={{ kind: 'boxPlot', description: 'Scores from 2 to 18.' }} />);
  logged.mockRestore();
  expect(screen.getByText('Scores from 2 to 18.')).toBeOnTheScreen();

  screen.rerender(<Figure figure={graph} />);

  expect(screen.getByRole('img')).toBeOnTheScreen();
});
