import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { LeftToRight } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, column, space } from '@/theme';

import { CHIP_SIZE, QuestionChips } from './QuestionChips';

/** A sideways row of the questions that keeps the current one in the middle. */
export function NavigatorStrip({ session, onPress }) {
  const { t } = useTranslation();
  const scroll = useRef(null);
  const [width, setWidth] = useState(0);
  const reducedMotion = useReducedMotion();
  const { position } = session;

  useEffect(() => {
    const x = Math.max(0, space.md + (position + 0.5) * CHIP_SIZE - width / 2);
    if (width > 0) scroll.current.scrollTo({ x, animated: !reducedMotion });
  }, [position, width, reducedMotion]);

  return (
    <LeftToRight role="navigation" aria-label={t('exam.sitting.questions')} style={styles.strip}>
      <ScrollView
        ref={scroll}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={column}
        contentContainerStyle={styles.chips}
      >
        <QuestionChips session={session} onPress={onPress} />
      </ScrollView>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: OUTLINE, borderColor: colors.tan, backgroundColor: colors.cream1 },
  chips: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
