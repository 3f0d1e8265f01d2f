import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Glyphs, boxOf } from '@/Components/Math';
import { colors } from '@/theme';
import { planMove } from '@/typeset/planMove';

import { Highlights } from './Highlights';

const MOVE = { duration: 1100, easing: Easing.linear };

// When each part of a move happens, as shares of the whole. The old line is seen for a moment first.
const LEAVE = [0.12, 0.34];
const SLIDE = [0.22, 0.76];
const ARRIVE = { atOnce: [0, 0.3], afterLeaving: [0.32, 0.62], afterSliding: [0.62, 0.92] };

function arrivalOf({ sliding, leaving }) {
  if (sliding.length > 0) return ARRIVE.afterSliding;
  return leaving.length > 0 ? ARRIVE.afterLeaving : ARRIVE.atOnce;
}

/** Turns the formula `before` (or null) into `after`, once, or just shows `after` when `still`. */
export function MovingLine({ before, after, still }) {
  const { size } = after;
  const move = useMemo(() => planMove(still ? null : before, after), [before, after, still]);
  const progress = useSharedValue(still ? 1 : 0);
  useEffect(() => {
    if (!still) progress.set(withTiming(1, MOVE));
  }, [progress, still]);

  const { width, above, below } = boxOf(after, size);
  const ink = (symbols) => <Ink formula={after} symbols={symbols} size={size} />;

  return (
    <View style={{ width, height: above + below }}>
      <Fade progress={progress} during={arrivalOf(move)} to={1}>
        <Highlights formula={after} size={size} />
      </Fade>
      {move.leaving.length > 0 && (
        <Fade progress={progress} during={LEAVE} to={0}>
          <OldLine formula={{ ...before, symbols: move.leaving }} baseline={above + move.drop} />
        </Fade>
      )}
      {move.sliding.map(({ from, symbols }, index) => (
        <Slide key={index} progress={progress} from={from}>
          {ink(symbols)}
        </Slide>
      ))}
      <Fade progress={progress} during={arrivalOf(move)} to={1}>
        {ink(move.entering)}
      </Fade>
    </View>
  );
}

function Ink({ formula, symbols, size }) {
  const kept = symbols.filter((symbol) => !symbol.change);
  const changed = symbols.filter((symbol) => symbol.change);
  return (
    <>
      {kept.length > 0 && (
        <Glyphs formula={{ ...formula, symbols: kept }} size={size} color={colors.ink} />
      )}
      {changed.length > 0 && (
        <Glyphs
          formula={{ ...formula, symbols: changed }}
          size={size}
          color={colors.rustDark}
          bold
        />
      )}
    </>
  );
}

function OldLine({ formula, baseline }) {
  const { width, above, below } = boxOf(formula, formula.size);
  return (
    <View style={[styles.oldLine, { width, height: above + below, top: baseline - above }]}>
      <Glyphs formula={formula} size={formula.size} color={colors.ink} />
    </View>
  );
}

function Fade({ progress, during, to, children }) {
  const fading = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), during, [1 - to, to], 'clamp'),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, fading]}>{children}</Animated.View>;
}

function Slide({ progress, from, children }) {
  const sliding = useAnimatedStyle(() => {
    const angle = interpolate(progress.get(), SLIDE, [0, Math.PI], 'clamp');
    const remaining = (1 + Math.cos(angle)) / 2;
    return {
      transform: [
        { translateX: from.dx * remaining },
        { translateY: from.dy * remaining + from.hop * Math.sin(angle) },
        { scale: 1 + (from.scale - 1) * remaining },
      ],
    };
  });
  return (
    <Animated.View testID="sliding-terms" style={[StyleSheet.absoluteFill, sliding]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  oldLine: { alignSelf: 'center' },
});
