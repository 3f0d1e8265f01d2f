import { StyleSheet, View } from 'react-native';

import { Icon } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { optionsOnSide } from '@/rules/questionTypes';
import { colors, space } from '@/theme';

import { Marker } from './Marker';
import { Note } from './Note';
import { OptionContent } from './OptionContent';
import { letterOf, optionById } from './options';

function MarkedOption({ marker, option, variant }) {
  return (
    <View style={styles.row}>
      <Marker text={marker} tone="right" />
      <OptionContent option={option} variant={variant} />
    </View>
  );
}

function MisplacedNote({ question, response }) {
  const { t } = useTranslation();
  const explained = response
    .filter((id, place) => id !== null && id !== question.answer[place])
    .map((id) => optionById(question, id))
    .find((option) => option.whyWrong);
  return (
    explained && <Note title={t('question.feedback.whatHappened')} text={explained.whyWrong} />
  );
}

export function ChoiceCorrection({ question, response }) {
  const { t } = useTranslation();
  const rightOptions = question.options.filter(({ id }) => question.answer.includes(id));
  const wrongPicks = question.options.filter(
    ({ id, whyWrong }) => whyWrong && response.includes(id) && !question.answer.includes(id),
  );
  const leftOut = question.answer.filter((id) => !response.includes(id)).length;

  return (
    <>
      <Note title={t('question.feedback.rightAnswer')} color={colors.greenDark}>
        {rightOptions.map((option) => (
          <MarkedOption
            key={option.id}
            marker={letterOf(question, option)}
            option={option}
            variant="prompt"
          />
        ))}
      </Note>
      {wrongPicks.map((option) => (
        <Note
          key={option.id}
          title={t('question.feedback.whyNot', { letter: letterOf(question, option) })}
          color={colors.redDark}
          text={option.whyWrong}
        />
      ))}
      {question.type === 'multiSelect' && leftOut > 0 && (
        <Note
          title={t('question.feedback.whatHappened')}
          text={t('question.feedback.leftOut', { count: leftOut })}
        />
      )}
    </>
  );
}

export function OrderCorrection({ question, response }) {
  const { t, formatNumber } = useTranslation();
  return (
    <>
      <Note title={t('question.feedback.rightOrder')} color={colors.greenDark}>
        {question.answer.map((id, index) => (
          <MarkedOption
            key={id}
            marker={formatNumber(index + 1)}
            option={optionById(question, id)}
          />
        ))}
      </Note>
      <MisplacedNote question={question} response={response} />
    </>
  );
}

export function MatchCorrection({ question, response }) {
  const { t } = useTranslation();
  return (
    <>
      <Note title={t('question.feedback.rightPairs')} color={colors.greenDark}>
        {optionsOnSide(question, 'left').map((left, row) => (
          <View key={left.id} style={[styles.row, row > 0 && styles.ruled]}>
            <OptionContent option={left} centered />
            <Icon name="link" size={20} color={colors.green} />
            <OptionContent option={optionById(question, question.answer[row])} centered />
          </View>
        ))}
      </Note>
      <MisplacedNote question={question} response={response} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 2 },
  ruled: { paddingTop: 6, borderTopWidth: 1, borderColor: colors.cream4 },
});
