import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { testDayForm } from '@/rules/gridIn';
import { entryTex, readEntry } from '@/rules/gridInEntry';
import { findSlip } from '@/rules/gridInSlips';
import { colors, space } from '@/theme';

import { Note } from './Note';

const asTyped = (form) => `\\(${form}\\)`;
const asValue = (form) => `\\(\\displaystyle ${entryTex(form)}\\)`;

/** A grid-in entry beside the key, and what can be said about the difference. */
export function EntryCorrection({ question, response, grade }) {
  const { t } = useTranslation();
  const { text } = readEntry(response);
  const slip = grade.verdict === 'wrong' && findSlip(question, response);
  const keysTitle = question.answer.length > 1 ? 'anyRightAnswer' : 'rightAnswer';

  return (
    <>
      <View style={styles.answers}>
        {grade.verdict !== 'empty' && (
          <View style={styles.answer}>
            <Note
              title={t('question.feedback.yourAnswer')}
              color={grade.verdict === 'correct' ? colors.greenDark : colors.redDark}
              text={text && asValue(text)}
              variant="prompt"
            >
              <AppText variant="prompt">{response}</AppText>
            </Note>
          </View>
        )}
        {(question.answer.length > 1 || question.answer[0] !== text) && (
          <View style={styles.answer}>
            <Note
              title={t(`question.feedback.${keysTitle}`)}
              color={colors.greenDark}
              text={question.answer.map((key) => asValue(testDayForm(key))).join(', ')}
              variant="prompt"
            />
          </View>
        )}
      </View>
      {grade.verdict === 'invalid' && (
        <Note
          title={t('question.feedback.whatHappened')}
          text={t(`question.invalid.${grade.code}`)}
        />
      )}
      {slip && (
        <Note
          title={t('question.feedback.whatHappened')}
          text={slip.whyWrong ?? t(`question.feedback.${slip.code}`, { form: asTyped(slip.form) })}
        />
      )}
      {grade.code === 'closeEnough' && (
        <Note
          title={t('question.feedback.onTestDay')}
          color={colors.rustDark}
          text={t('question.feedback.closeEnough', { form: asTyped(testDayForm(grade.key)) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.md },
  answer: { flex: 1 },
});
