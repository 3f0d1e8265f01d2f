import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Figure } from '@/Components/Figure';
import { loadTypesetter } from '@/Components/Math';
import { RESTING_VIEW } from '@/figures/solid/view';

import { sampleSolids } from '../../../test/support/sampleSolids';

// Jest has no GL, so the canvas here only records the view it is given.
const mockCanvas = ({ view }) => <View testID="canvas" view={view} />;
jest.mock('./loadSolidCanvas', () => ({
  useSolidCanvas: () => ({ SolidCanvas: mockCanvas }),
  warmUpSolids: () => {},
}));

const box = { kind: 'solid', description: 'A box.', ...sampleSolids.box };
const canvases = () => screen.queryAllByTestId('canvas', { includeHiddenElements: true });
const yaws = () => canvases().map(({ props }) => props.view.yaw - RESTING_VIEW.yaw);

function settle() {
  for (let frame = 0; frame < 30; frame++) act(() => jest.advanceTimersByTime(20));
}

beforeAll(loadTypesetter);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the buttons turn a solid and bring it back', () => {
  render(<Figure figure={box} />);
  fireEvent.press(screen.getByLabelText('Turn right'));
  settle();
  expect(yaws()).toEqual([expect.closeTo(Math.PI / 6)]);

  fireEvent.press(screen.getByLabelText('Reset the view'));
  settle();
  expect(yaws()).toEqual([0]);
});

test('only four solids are lit at once, and turning another lights it', () => {
  render(
    <View>
      {[1, 2, 3, 4, 5].map((key) => (
        <Figure key={key} figure={box} />
      ))}
    </View>,
  );
  settle();
  expect(yaws()).toEqual([0, 0, 0, 0]);

  fireEvent.press(screen.getAllByLabelText('Turn left').at(-1));
  settle();
  expect(yaws()).toEqual([0, 0, 0, expect.closeTo(-Math.PI / 6)]);
});

test('a still solid has no canvas and no buttons, and can say it is not to scale', () => {
  render(<Figure figure={{ ...box, still: true, notToScale: true }} />);
  settle();
  expect(screen.getByText('Figure not drawn to scale')).toBeTruthy();
  expect([...canvases(), ...screen.queryAllByRole('button')]).toEqual([]);
});
