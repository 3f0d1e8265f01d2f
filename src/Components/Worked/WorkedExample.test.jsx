import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { loadTypesetter } from '@/Components/Math';

import { WorkedExample } from '.';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const figure = { kind: 'numberLine', description: 'A number line.', range: [0, 10] };
const calculator = { rows: ['y=2x+3'] };
const steps = [
  { caption: 'Write it down.', math: '2m+3=17', figure },
  { caption: 'Undo the 3.', math: '2m=\\class{changed}{14}' },
  { caption: 'Check it.', figure: null, calculator },
];

function Player(handlers) {
  const [index, setIndex] = useState(0);
  return <WorkedExample steps={steps} index={index} onIndexChange={setIndex} {...handlers} />;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const finishMoving = () => act(() => jest.advanceTimersByTimeAsync(1500));
const distanceToGo = () => {
  const [terms] = screen.getAllByTestId('sliding-terms');
  return Math.abs(getAnimatedStyle(terms).transform[0].translateX);
};

beforeAll(loadTypesetter);
beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

test('steps arrive one at a time, and earlier lines stay', () => {
  render(<Player />);
  expect(screen.queryByLabelText('2 m equals 14')).toBeNull();
  press('Next');
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Undo the 3.')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 m equals 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 m plus 3 equals 17')).toBeOnTheScreen();
});

test('the ends of the example lead out of it', () => {
  const handlers = { onBack: jest.fn(), onDone: jest.fn(), onOpenCalculator: jest.fn() };
  render(<Player {...handlers} />);
  ['Back', 'Next', 'Next', 'Try it on the calculator', 'Start practice'].forEach(press);
  expect(handlers.onBack).toHaveBeenCalledTimes(1);
  expect(handlers.onOpenCalculator).toHaveBeenCalledWith(calculator);
  expect(handlers.onDone).toHaveBeenCalledTimes(1);
});

test('terms slide to their places, and again on replay', async () => {
  render(<Player />);
  press('Next');
  expect(distanceToGo()).toBeGreaterThan(10);
  await finishMoving();
  expect(distanceToGo()).toBe(0);
  press('Replay this step');
  expect(distanceToGo()).toBeGreaterThan(10);
});

test('stepping back shows the step at rest', () => {
  render(<Player />);
  ['Next', 'Next', 'Previous step'].forEach(press);
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('sliding-terms')).toHaveLength(0);
});

test('with reduced motion nothing slides', () => {
  useReducedMotion.mockReturnValue(true);
  render(<Player />);
  press('Next');
  expect(screen.getByLabelText('2 m equals 14')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('sliding-terms')).toHaveLength(0);
});

test('a figure stays mounted until a step clears it', () => {
  render(<Player />);
  const drawn = screen.getByLabelText(figure.description);
  press('Next');
  expect(drawn).toBeOnTheScreen();
  press('Next');
  expect(screen.queryByLabelText(figure.description)).toBeNull();
});
