import { render, screen } from '@testing-library/react-native';

import { Dialog } from './Dialog';
import { Sheet } from './Sheet';

const Open = ({ sheet, dialog }) => (
  <>
    {dialog && <Dialog title="Which progress?" />}
    {sheet && <Sheet title="Language" />}
  </>
);
const titlesShown = () =>
  ['Language', 'Which progress?'].filter((text) => screen.queryByText(text));

test('a dialog that opens by itself waits until the sheet on screen has closed', () => {
  render(<Open sheet />);
  screen.rerender(<Open sheet dialog />);
  expect(titlesShown()).toEqual(['Language']);
  screen.rerender(<Open dialog />);
  expect(titlesShown()).toEqual(['Which progress?']);
});
