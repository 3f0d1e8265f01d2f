import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** For buttons that appear under the finger: the second tap of a double tap passes them by. */
export function DoubleTapGuard({ onWake, style, children }) {
  const [isAwake, setAwake] = useState(false);
  const wake = useEffectEvent(() => {
    setAwake(true);
    onWake?.();
  });

  useEffect(() => {
    const timer = setTimeout(() => wake(), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setAwake(false);
    };
  }, []);

  return <View style={[style, !isAwake && styles.asleep]}>{children}</View>;
}

const styles = StyleSheet.create({
  asleep: { pointerEvents: 'none', userSelect: 'none' },
});
