import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText, Button, Icon, IconButton, Pill, ScreenFooter } from '@/Components/Common';
import { useReaderFocus } from '@/hooks/useReaderFocus';
import { useTranslation } from '@/i18n';
import { gradeResponse } from '@/rules/questionTypes';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { OUTLINE, colors, column, radii, space, tones } from '@/theme';

import { Explanation } from './Explanation';

const VERDICTS = {
  correct: { icon: 'checkmark-circle', tone: tones.right, buttonTone: 'green' },
  wrong: { icon: 'close-circle', tone: tones.wrong, buttonTone: 'rust' },
};
const MOST_OF_SCREEN = 0.6;
const DOUBLE_TAP_MS = 400;

/** It appears where Check was, so it lets the second tap of a double tap pass before it wakes. */
function ContinueButton(props) {
  const { t } = useTranslation();
  const button = useRef(null);
  const [isAwake, setAwake] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setAwake(true);
      button.current.focus();
    }, DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setAwake(false);
    };
  }, []);

  return (
    <View style={!isAwake && styles.asleep}>
      <Button ref={button} testID="continue" title={t('common.continue')} {...props} />
    </View>
  );
}

export function FeedbackPanel({ question, response, hidden, reward, extras, notice, onContinue }) {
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
          <AppText ref={verdictRef} role="alert" variant="section" color={tone.ink}>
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
      {isOpen && (
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          <Explanation question={question} response={response} />
          {extras}
        </ScrollView>
      )}
      {!calculatorIsOpen && (
        <ScreenFooter>
          {notice}
          <ContinueButton tone={buttonTone} onPress={onContinue} />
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
  asleep: { pointerEvents: 'none', userSelect: 'none' },
});
