import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import * as symbols from '@/typeset/readSymbols';

import { Formula, Prose, loadTypesetter, warmProse } from '.';

const LONG = '100+200+300+400=500+250+125+125';

const drawnWidths = () => screen.UNSAFE_getAllByType(Svg).map((svg) => svg.props.width);
const setFontScale = (fontScale) =>
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

function squeezeTo(width) {
  const measured = screen.UNSAFE_root.find((node) => node.props.onLayout);
  fireEvent(measured, 'layout', { nativeEvent: { layout: { width } } });
}

beforeAll(loadTypesetter);
beforeEach(() => setFontScale(1));

test('a paragraph with no math is one Text', () => {
  render(<Prose text="It costs $3 and then $2 a mile." />);
  expect(screen.UNSAFE_getAllByType(Text)).toHaveLength(1);
  expect(screen.getByText('It costs $3 and then $2 a mile.')).toBeOnTheScreen();
});

test('a sentence with math has one label, and one path for each formula', () => {
  render(<Prose text={'Solve \\(2x = -6\\) for \\(x\\).'} />);
  expect(screen.getByLabelText('Solve 2 x equals negative 6 for x.')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(2);
});

test.each([
  ['in a sentence', 'Try \\(\\frac{1\\) now.'],
  ['displayed', '\\(\\frac{1\\)'],
])('bad TeX %s is shown as it was written', (_where, text) => {
  render(<Prose text={text} />);
  expect(screen.getByText('\\frac{1')).toBeOnTheScreen();
});

test.each([
  ['an inline formula breaks', `So \\(${LONG}\\).`, 2],
  ['a displayed formula wraps', `\\(${LONG}\\)`, 1],
  ['a fraction shrinks', `\\(\\frac{${LONG}}{2}\\)`, 1],
])('%s to fit its column', (_name, text, drawings) => {
  const [column, bleed] = [200, 5];
  render(<Prose text={text} />);
  expect(drawnWidths()[0]).toBeGreaterThan(column + bleed);
  squeezeTo(column);
  expect(drawnWidths()).toHaveLength(drawings);
  expect(Math.max(...drawnWidths())).toBeLessThanOrEqual(column + bleed);
});

test('math grows with the system font size', () => {
  const [regular, large] = [1, 2].map((fontScale) => {
    setFontScale(fontScale);
    const { unmount } = render(<Formula tex="2x+3=7" />);
    const [width] = drawnWidths();
    unmount();
    return width;
  });
  expect(large / regular).toBeGreaterThan(1.9);
});

test('warmed prose is shown without typesetting it again', async () => {
  const typesetting = jest.spyOn(symbols, 'readSymbols');
  const text = 'Add \\(41\\).\n\\(x=59\\)';
  await warmProse([text, undefined]);
  expect(typesetting).toHaveBeenCalledTimes(2);
  render(<Prose text={text} />);
  expect(typesetting).toHaveBeenCalledTimes(2);
});
