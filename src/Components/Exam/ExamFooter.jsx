import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ScreenFooter } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { OUTLINE, colors, lips, radii, space } from '@/theme';

/** It gives its room to the question while the calculator is open. */
export function ExamFooter({ children }) {
  const calculatorIsOpen = useCalculatorStore((state) => state.isOpen);
  if (calculatorIsOpen) return null;
  return (
    <View style={styles.bar}>
      <ScreenFooter>{children}</ScreenFooter>
    </View>
  );
}

/** Back and on through the questions. Children sit between the two. */
export function Stepper({ isFirst, nextTitle, onPrevious, onNext, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('exam.previous')}
        lip={lips.standard}
        radius={radii.control}
        disabled={isFirst}
        onPress={onPrevious}
        style={styles.previous}
      />
      {children}
      <Button title={nextTitle ?? t('exam.next')} onPress={onNext} style={styles.next} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: OUTLINE, borderColor: colors.tan, backgroundColor: colors.white },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  previous: { width: 56 },
  next: { flexGrow: 1 },
});
