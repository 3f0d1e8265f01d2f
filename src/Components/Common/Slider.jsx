import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTranslation } from '@/i18n';
import { MIN_TARGET, OUTLINE, colors, radii, space } from '@/theme';
import { screenReader } from '@/utils/screenReader';

import { IconButton } from './IconButton';
import { LeftToRight } from './Direction';

const THUMB = 26;
const RAIL = 8;
// Less than a scroll view waits for, so a sideways drag is the slider's and an upright one scrolls.
const DRAG_STARTS = [-3, 3];
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const valueText = (value) => String(value).replace('-', '−');

/** Takes its action from a ref, so that a drag does not redraw it on every frame. */
const StepKey = memo(function StepKey({ by, nudgeRef, ...props }) {
  return <IconButton {...props} onPress={() => nudgeRef.current(by)} />;
});

/**
 * A number from `min` to `max` in steps, set by dragging, tapping, or the keys at its ends.
 * `label` is its spoken name. Children, such as its value in print, sit over the rail.
 */
export function Slider({ label, value, min, max, step, onChange, style, children }) {
  const { t } = useTranslation();
  const [travel, setTravel] = useState(0);
  const lastNotch = Math.floor((max - min) / step + 1e-9);
  const notch = Math.round((value - min) / step);
  const share = `${100 * Math.max(0, Math.min(1, (value - min) / (max - min)))}%`;

  const moveTo = (wanted) => {
    const reached = Math.max(0, Math.min(lastNotch, wanted));
    const next = Number((min + reached * step).toFixed(10)) + 0;
    if (next !== value) onChange(next);
    return next;
  };
  const nudgeRef = useRef(null);
  useEffect(() => {
    // A screen reader stays on the key, where it would not hear the new value.
    nudgeRef.current = (by) => screenReader.announce(valueText(moveTo(notch + by)));
  });
  const follow = ({ x }) => moveTo(Math.round((((x - THUMB / 2) / travel) * (max - min)) / step));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX(DRAG_STARTS).onStart(follow).onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(space.sm).onStart(follow),
  );

  return (
    <LeftToRight style={[styles.slider, style]}>
      <StepKey
        icon="remove"
        label={t('figure.decrease', { name: label })}
        disabled={notch <= 0}
        by={-1}
        nudgeRef={nudgeRef}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS offers its swipe-to-adjust for this role, and not for role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          // Phones take only whole numbers here, so these count notches and the text is the value.
          aria-valuemin={0}
          aria-valuemax={lastNotch}
          aria-valuenow={notch}
          aria-valuetext={valueText(value)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveTo(notch + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB)}
          style={styles.track}
        >
          <View aria-hidden style={styles.caption}>
            {children}
          </View>
          <View style={styles.rail}>
            <View style={[styles.fill, { width: share }]} />
            <View style={styles.thumb} />
          </View>
        </View>
      </GestureDetector>
      <StepKey
        icon="add"
        label={t('figure.increase', { name: label })}
        disabled={notch >= lastNotch}
        by={1}
        nudgeRef={nudgeRef}
      />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  track: { flex: 1, minHeight: MIN_TARGET, justifyContent: 'center' },
  caption: { alignItems: 'center' },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    height: RAIL,
    marginHorizontal: THUMB / 2,
    marginVertical: (THUMB - RAIL) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.tan,
  },
  fill: { height: RAIL, borderRadius: radii.pill, backgroundColor: colors.blue },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginHorizontal: -THUMB / 2,
    borderRadius: radii.pill,
    borderWidth: OUTLINE,
    borderBottomWidth: 2 * OUTLINE,
    borderColor: colors.blue,
    backgroundColor: colors.white,
  },
});
