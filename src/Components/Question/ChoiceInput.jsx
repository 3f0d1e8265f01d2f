import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/Components/Common';
import { useLargeText } from '@/hooks/useRoom';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';

import { Instruction } from './Instruction';
import { OptionKey } from './OptionKey';
import { letterOf, longestLength, useOptionWords } from './options';

const LONGEST_IN_TWO_COLUMNS = 6;

export function ChoiceInput({ question, response, onChange, revealed, crossedOut, onCrossOut }) {
  const { t } = useTranslation();
  const { say, withState } = useOptionWords();
  const isLarge = useLargeText();
  const several = question.type === 'multiSelect';
  const twoColumns =
    question.type === 'numericChoice' &&
    !onCrossOut &&
    !isLarge &&
    longestLength(question.options) <= LONGEST_IN_TWO_COLUMNS;

  function pick(id) {
    if (!several) onChange([id]);
    else if (response.includes(id)) onChange(response.filter((other) => other !== id));
    else onChange([...response, id]);
  }

  function toneOf(id) {
    if (revealed && question.answer.includes(id)) return 'right';
    if (response.includes(id)) return revealed ? 'wrong' : 'picked';
    return crossedOut?.includes(id) ? 'muted' : 'plain';
  }

  return (
    <View style={styles.input}>
      {several && <Instruction type={question.type} />}
      <View role={several ? 'group' : 'radiogroup'} style={styles.options}>
        {question.options.map((option) => {
          const letter = letterOf(question, option);
          const label = t('question.option.label', { letter, text: say(option) });
          const tone = toneOf(option.id);
          const struck = tone === 'muted';
          return (
            <View key={option.id} style={[styles.row, twoColumns && styles.half]}>
              <OptionKey
                option={option}
                marker={letter}
                tone={tone}
                struck={struck}
                role={several ? 'checkbox' : 'radio'}
                label={withState(label, struck ? 'crossedOut' : tone)}
                aria-checked={response.includes(option.id)}
                disabled={revealed}
                onPress={() => pick(option.id)}
                style={styles.option}
              />
              {onCrossOut && (
                <IconButton
                  icon={struck ? 'arrow-undo' : 'remove-circle-outline'}
                  label={t(`question.option.${struck ? 'bringBack' : 'crossOut'}`, { letter })}
                  onPress={() => onCrossOut(option.id)}
                />
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: space.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  half: { width: '40%', flexGrow: 1 },
  option: { flex: 1, alignSelf: 'stretch' },
});
