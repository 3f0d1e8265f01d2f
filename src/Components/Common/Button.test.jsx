import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  ['an idle', {}, 1],
  ['a disabled', { disabled: true }, 0],
  ['a busy', { busy: true }, 0],
])('a tap on %s button', (_state, props, calls) => {
  const onPress = jest.fn();
  render(<Button title="Check" icon="checkmark" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Check' }));

  expect(onPress).toHaveBeenCalledTimes(calls);
});
