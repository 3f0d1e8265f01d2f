import { fireEvent, render, screen } from '@testing-library/react-native';

import { Figure } from '@/Components/Figure';
import { loadTypesetter } from '@/Components/Math';

beforeAll(loadTypesetter);

test('the goal answers when the slider reaches its angle', () => {
  const goal = { prompt: 'Make the cosine zero.', found: 'Straight up.', when: [90, 270] };
  render(
    <Figure
      figure={{ kind: 'unitCircle', description: 'A circle.', angle: 75, slider: true, goal }}
    />,
  );
  expect(screen.getByRole('status', { name: /Make the cosine zero/ })).toBeTruthy();

  fireEvent.press(screen.getByLabelText('Increase the angle in degrees'));
  expect(screen.getByRole('status', { name: /Straight up/ })).toBeTruthy();
});
