import { memo, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureBoundary } from './FigureBoundary';
import { figureViews } from './figureViews';
import { FigureWords } from './FigureWords';
import { useMeasure } from './useMeasure';

const WIDTH_WHILE_HIDDEN = 256;
const MAX_WIDTH = 440;

const usable = (width) => Math.min(MAX_WIDTH, Math.round(width));

function FigureOfKind(props) {
  const KindView = figureViews[props.figure.kind];
  if (!KindView) throw new Error(`Unknown figure kind "${props.figure.kind}"`);
  return <KindView {...props} />;
}

/** Any figure, centred in the width it is given. `compact` is the size for an answer option. */
export const Figure = memo(function Figure({ figure, compact = false, style }) {
  const measure = useMeasure();
  const frame = useRef(null);
  const [width, setWidth] = useState(null);

  // onLayout comes a frame late, and what is under the figure would jump. This is before the paint.
  useLayoutEffect(() => setWidth(usable(frame.current?.offsetWidth || WIDTH_WHILE_HIDDEN)), []);
  const follow = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setWidth(usable(layout.width));

  return (
    <View ref={frame} onLayout={follow} style={[styles.frame, style]}>
      {width !== null && (
        <FigureBoundary figure={figure}>
          <FigureOfKind figure={figure} width={width} compact={compact} measure={measure} />
        </FigureBoundary>
      )}
      <FigureWords figure={figure} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', alignItems: 'center' },
});
