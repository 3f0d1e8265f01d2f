import { View } from 'react-native';

// Phones read the style and browsers read `dir`.
const DIRECTION = { direction: 'ltr' };

/** For math, graphs and keypads, which run left to right in every language. */
export function LeftToRight({ style, ...props }) {
  return <View dir="ltr" style={[DIRECTION, style]} {...props} />;
}
