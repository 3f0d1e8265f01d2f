import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import {
  AppText,
  Button,
  DoubleTapGuard,
  Icon,
  IconButton,
  Pill,
  ScreenFooter,
} from '@/Components/Common';
import { useReaderFocus } from '@/hooks/useReaderFocus';
import { useTranslation } from '@/i18n';
import { gradeResponse } from '@/rules/questionTypes';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { BAR_TEXT_SCALE, OUTLINE, colors, column, radii, space, tones } from '@/theme';

import { Explanation } from './Explanation';

const VERDICTS = {
  correct: { icon: 'checkmark-circle', tone: tones.right, buttonTone: 'green' },
  wrong: { icon: 'close-circle', tone: tones.wrong, buttonTone: 'rust' },
};
const MOST_OF_SCREEN = 0.6;

function NextSteps({ sideAction, ...continueProps }) {
  const { t } = useTranslation();
  const button = useRef(null);

  return (
    <DoubleTapGuard onWake={() => button.current?.focus()} style={styles.actions}>
      {sideAction}
      <Button
        ref={button}
        testID="continue"
        title={t('common.continue')}
        style={styles.continue}
        {...continueProps}
      />
    </DoubleTapGuard>
  );
}

export function FeedbackPanel({
  question,
  response,
  hidden,
  reward,
  extras,
  notice,
  sideAction,
  onContinue,
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [isOpen, setOpen] = useState(true);
  const calculatorIsOpen = useCalculatorStore((state) => state.isOpen);
  const verdict = gradeResponse(question, response).verdict === 'correct' ? 'correct' : 'wrong';
  const { icon, tone, buttonTone } = VERDICTS[verdict];
  const title = t(`question.feedback.${verdict}`);
  const verdictRef = useReaderFocus();

  return (
    <View
      testID={`feedback:${verdict}`}
      aria-hidden={hidden}
      style={[styles.panel, { borderColor: tone.edge, maxHeight: height * MOST_OF_SCREEN }]}
    >
      <View style={[styles.heading, { backgroundColor: tone.face }]}>
        <Icon name={icon} size={30} color={tone.edge} />
        <View style={styles.verdict}>
          <AppText
            ref={verdictRef}
            role="alert"
            variant="section"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            color={tone.ink}
          >
            {title}
          </AppText>
          {reward ? <Pill text={reward} tone="plain" /> : null}
        </View>
        <IconButton
          icon={isOpen ? 'chevron-down' : 'chevron-up'}
          label={t(isOpen ? 'question.feedback.hide' : 'question.feedback.show')}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
      {/* A notice opens the explanation, and the key starts it again from the top. */}
      {(isOpen || notice) && (
        <ScrollView
          key={Boolean(notice)}
          tabIndex={0}
          persistentScrollbar
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          {notice}
          <Explanation question={question} response={response} />
          {extras}
        </ScrollView>
      )}
      {!calculatorIsOpen && (
        <ScreenFooter>
          <NextSteps sideAction={sideAction} tone={buttonTone} onPress={onContinue} />
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...column,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: OUTLINE,
    borderBottomWidth: 0,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: colors.page,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  verdict: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  scroll: { borderBottomWidth: 1, borderColor: colors.cream4 },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  actions: { flexDirection: 'row', gap: space.md },
  continue: { flex: 1 },
});
