import { useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_TARGET, OUTLINE, lips, radii, tones } from '@/theme';
import { haptics } from '@/utils/haptics';

const RELEASE = {
  toValue: 0,
  damping: 15,
  stiffness: 300,
  overshootClamping: true,
  useNativeDriver: Platform.OS !== 'web',
};

/**
 * The one pressable: a face that sinks onto a fixed lip.
 * `style` places the key and `faceStyle` lays out what is on it. With `tone={null}` it has no slab.
 */
export function Key({
  label,
  role = 'button',
  tone = 'plain',
  lip = lips.standard,
  radius = radii.control,
  haptic = 'light',
  style,
  faceStyle,
  children,
  ...props
}) {
  const [sink] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();
  const slab = tones[tone];

  const press = () => {
    sink.setValue(slab ? Math.min(4, lip - 1) : 2);
    haptics[haptic]();
  };
  const release = () => (reducedMotion ? sink.setValue(0) : Animated.spring(sink, RELEASE).start());

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPressIn={press}
      onPressOut={release}
      style={[
        styles.key,
        { borderRadius: radius },
        slab && { paddingBottom: lip - OUTLINE },
        style,
      ]}
      {...props}
    >
      {slab && <View style={[styles.lip, { backgroundColor: slab.edge, borderRadius: radius }]} />}
      <Animated.View
        style={[
          styles.face,
          slab && { backgroundColor: slab.face, borderColor: slab.edge, borderWidth: OUTLINE },
          { borderRadius: radius, transform: [{ translateY: sink }] },
          faceStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  lip: { position: 'absolute', top: 4, bottom: 0, start: 0, end: 0 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
