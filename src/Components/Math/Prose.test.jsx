import { render, screen } from '@testing-library/react-native';

import { Prose, loadTypesetter } from '.';

beforeAll(loadTypesetter);

test('a sentence with math is heard as one label', () => {
  render(<Prose text={'Solve \\(2x = -6\\).'} />);
  expect(screen.getByLabelText('Solve 2 x equals negative 6.')).toBeOnTheScreen();
});
