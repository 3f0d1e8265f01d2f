import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Key } from '@/Components/Common';
import { EnglishHelp } from '@/Components/Language/EnglishHelp';
import { QuestionView } from '@/Components/Question';
import { useQuestionTimer } from '@/hooks/useActiveTest';
import { useQuestion, useTestsInEnglish } from '@/hooks/useCourse';
import { useReaderFocus } from '@/hooks/useReaderFocus';
import { useServices } from '@/hooks/useServices';
import { useWarmQuestion } from '@/hooks/useWarmQuestion';
import { useTranslation } from '@/i18n';
import { BAR_TEXT_SCALE, colors, lips, radii, space } from '@/theme';

import { MissingQuestion } from '../MissingQuestion';

function CrossOutSwitch({ isOn, onPress }) {
  const { t } = useTranslation();
  return (
    <Key
      role="switch"
      label={t('exam.sitting.crossOut')}
      aria-checked={isOn}
      tone={isOn ? 'picked' : 'plain'}
      lip={lips.small}
      radius={radii.small}
      onPress={onPress}
    >
      <AppText variant="captionBold" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.struck}>
        {t('exam.sitting.crossOutMark')}
      </AppText>
    </Key>
  );
}

export function ExamQuestion({ session, isCrossingOut, onToggleCrossingOut }) {
  const { t } = useTranslation();
  const { tests } = useServices();
  const { kind, mix, sectionId, questionIds, items, flagged, position } = session;
  const question = useQuestion(questionIds[position], { inEnglish: useTestsInEnglish() });
  const { response, crossedOut } = items[position];
  const place = t('exam.questionOf', { number: position + 1, total: items.length });
  useQuestionTimer();
  const placeRef = useReaderFocus(position);
  useWarmQuestion(questionIds[position + 1]);
  if (!question) return <MissingQuestion />;

  const isFlagged = flagged.includes(question.id);
  const heading = (
    <View style={styles.heading}>
      <View style={styles.place}>
        <AppText variant="eyebrow" color={colors.softInk}>
          {sectionId
            ? t('exam.moduleOfTwo', { module: mix === 'first' ? 1 : 2 })
            : t(`exam.kinds.${kind}.title`)}
        </AppText>
        <AppText ref={placeRef} role="heading" variant="header">
          {place}
        </AppText>
      </View>
      {question.options.length > 0 && (
        <CrossOutSwitch isOn={isCrossingOut} onPress={onToggleCrossingOut} />
      )}
      <IconButton
        role="switch"
        icon={isFlagged ? 'flag' : 'flag-outline'}
        tone={isFlagged ? 'accent' : 'plain'}
        label={t('exam.sitting.flag')}
        aria-checked={isFlagged}
        onPress={() => tests.toggleFlag(question.id)}
      />
    </View>
  );

  return (
    <EnglishHelp question={question}>
      <QuestionView
        above={heading}
        question={question}
        response={response}
        crossedOut={crossedOut}
        onChange={(changed) => tests.respond(question, changed)}
        onCrossOut={isCrossingOut ? (id) => tests.toggleCrossOut(question.id, id) : undefined}
      />
    </EnglishHelp>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -space.xs },
  place: { flex: 1, marginStart: space.xs },
  struck: { textDecorationLine: 'line-through' },
});
