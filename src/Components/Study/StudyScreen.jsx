import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalculatorSheet } from '@/Components/Calculator';
import { Screen } from '@/Components/Common';
import { useInForeground } from '@/hooks/useInForeground';
import { useServices } from '@/hooks/useServices';

/** The frame of lessons, questions and tests. It counts study time and docks the calculator. */
export function StudyScreen({ style, children }) {
  const { studyClock } = useServices();
  const focused = useIsFocused();
  const inForeground = useInForeground();

  useEffect(() => {
    if (!focused || !inForeground) return undefined;
    return studyClock.start();
  }, [focused, inForeground, studyClock]);

  function noteTouch() {
    studyClock.touch();
    return false;
  }

  return (
    <View style={styles.frame} onStartShouldSetResponderCapture={noteTouch}>
      <Screen style={style}>
        {children}
        {focused && <CalculatorSheet />}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
