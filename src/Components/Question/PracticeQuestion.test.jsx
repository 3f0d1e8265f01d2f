import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { loadTypesetter } from '@/Components/Math';
import { showLanguage, useTranslation } from '@/i18n';
import { loadStrings } from '@/i18n/loadStrings';
import { gradeResponse } from '@/rules/questionTypes';

import { sampleQuestions } from '../../../test/support/sampleQuestions';
import { PracticeQuestion } from './PracticeQuestion';

const onCheck = jest.fn();

function Host({ question }) {
  const [checked, setChecked] = useState();
  return (
    <PracticeQuestion
      question={question}
      checkedResponse={checked}
      onCheck={async (response) => {
        await onCheck(response);
        setChecked(response);
      }}
      onContinue={() => setChecked(undefined)}
    />
  );
}

async function tap(...testIds) {
  for (const id of testIds) await act(async () => fireEvent.press(screen.getByTestId(id)));
}
const pick = (...ids) => tap(...ids.map((id) => `option:${id}`));
const tapKeys = (entry) => tap(...[...entry].map((key) => `keypad:${key}`));
const field = () => screen.getByLabelText('Your answer');

async function typeAndEnter(entry) {
  fireEvent.changeText(field(), entry);
  await act(async () => fireEvent(field(), 'submitEditing'));
}

/** The text that a screen reader was last moved to. */
async function readerPlace() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props.children;
}

beforeAll(loadTypesetter);
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test.each([
  ['mcq', () => pick('a', 'b')],
  ['numericChoice', () => pick('a')],
  ['multiSelect', () => pick('a', 'c', 'b', 'a')],
  ['gridIn', () => tapKeys('−.75')],
  ['gridIn', () => tapKeys('−3/4')],
  ['orderSteps', () => pick('a', 'c', 'a', 'a', 'b')],
  ['matchPairs', () => pick('r2', 'r3', 'r1')],
  ['matchPairs', () => pick('r1', 'l3', 'r1', 'l2', 'r3', 'r2')],
])('%s can be answered by tapping, with changes of mind', async (type, answer) => {
  render(<Host question={sampleQuestions[type]} />);

  await answer();
  expect(screen.queryByText('Correct')).toBeNull();
  expect(await readerPlace()).not.toBe('Correct');
  await tap('check');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
  expect(screen.getByText('How to solve it')).toBeOnTheScreen();
});

test.each([
  ['mcq', [], 'Pick an answer first.'],
  ['gridIn', [], 'Enter a number first.'],
  ['orderSteps', ['c'], 'Put all of them in order first.'],
  ['matchPairs', ['r2'], 'Give every card a match first.'],
])('an unfinished %s is not checked, and says why', async (type, picks, message) => {
  render(<Host question={sampleQuestions[type]} />);
  await pick(...picks);
  expect(screen.queryByText(message)).toBeNull();

  await tap('check');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(onCheck).not.toHaveBeenCalled();
});

test.each([
  ['orderSteps', ['c', 'b'], ['a', 'b']],
  ['matchPairs', ['r2', 'r1'], ['r3', 'r1']],
])('undo takes back the last move of %s', async (type, before, after) => {
  render(<Host question={sampleQuestions[type]} />);

  await pick(...before);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await pick(...after);
  await tap('check');

  expect(onCheck).toHaveBeenCalledWith(sampleQuestions[type].answer);
});

test('a mixed number gets its hint and is not checked', async () => {
  render(<Host question={sampleQuestions.gridIn} />);

  await typeAndEnter('1 1/2');

  expect(screen.getByText(/Mixed numbers/)).toBeOnTheScreen();
  expect(onCheck).not.toHaveBeenCalled();
});

test('a wrong choice is marked, announced and explained', async () => {
  render(<Host question={sampleQuestions.mcq} />);

  await pick('c');
  await tap('check');

  expect(screen.getByRole('radio', { name: /^B: .*Right answer/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^C: .*wrong/ })).toBeOnTheScreen();
  expect(screen.getByText('Only like terms can be added.')).toBeOnTheScreen();
  expect(screen.queryByText('The 5 must be divided too.')).toBeNull();
  expect(await readerPlace()).toBe('Not quite');
});

test.each([
  ['orderSteps', 'a', /^Place 1: /],
  ['matchPairs', 'r2', /, matched with /],
])('a screen reader starts %s at the prompt, and hears each move', async (type, id, words) => {
  const question = { ...sampleQuestions[type], prompt: 'Start here.\nThen read on.' };
  render(<Host question={question} />);
  expect(await readerPlace()).toBe('Start here.');

  await pick(id);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0]).toMatch(words);
});

test('a trap is explained in whichever form it was entered', async () => {
  render(<Host question={sampleQuestions.gridIn} />);

  await typeAndEnter('1.75');

  expect(screen.getByText('That adds 5 instead of subtracting it.')).toBeOnTheScreen();
});

test('an entry that only the tolerance accepts is right, and shows the test-day form', async () => {
  render(<Host question={{ ...sampleQuestions.gridIn, answer: ['1/3'] }} />);

  await typeAndEnter('.3334');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
  expect(screen.getByLabelText(/the real test is stricter\. Enter 1.*3\./)).toBeOnTheScreen();
});

test('hints come one at a time', () => {
  render(<Host question={sampleQuestions.mcq} />);
  const hint = () => screen.getByRole('button', { name: 'Hint' });

  fireEvent.press(hint());
  expect(screen.getAllByTestId('hint')).toHaveLength(1);
  fireEvent.press(hint());

  expect(screen.getByText('Take the same amount from both sides.')).toBeOnTheScreen();
  expect(hint()).toBeDisabled();
});

test('quick taps on Check count once', async () => {
  render(<Host question={sampleQuestions.mcq} />);
  await pick('b');

  fireEvent.press(screen.getByTestId('check'));
  await tap('check');

  expect(onCheck).toHaveBeenCalledTimes(1);
});

test('a question that comes straight back starts blank', async () => {
  render(<Host question={sampleQuestions.mcq} />);
  await pick('b');
  await tap('check');

  act(() => jest.advanceTimersByTime(1000));
  await tap('continue');

  expect(screen.getByTestId('option:b')).not.toBeChecked();
});

describe('in German, where a comma marks decimals', () => {
  const show = async (tag) => showLanguage(tag, await loadStrings(tag));
  beforeAll(() => show('de'));
  afterAll(() => show('en'));

  test.each(['−.75', '−3/4'])('%s can be entered with the keys on screen', async (entry) => {
    render(<Host question={sampleQuestions.gridIn} />);
    await tapKeys(entry);
    await act(async () =>
      fireEvent.press(screen.getByLabelText(useTranslation.getState().t('question.check'))),
    );
    expect(gradeResponse(sampleQuestions.gridIn, onCheck.mock.lastCall[0]).verdict).toBe('correct');
  });
});
