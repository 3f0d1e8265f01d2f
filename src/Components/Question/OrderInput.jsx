import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, radii, space } from '@/theme';
import { screenReader } from '@/utils/screenReader';

import { Instruction } from './Instruction';
import { Marker } from './Marker';
import { OptionKey } from './OptionKey';
import { optionById, useOptionWords } from './options';

function NextPlace({ place }) {
  const { t, formatNumber } = useTranslation();
  return (
    <View style={styles.nextPlace}>
      <Marker text={formatNumber(place)} tone="accent" />
      <AppText variant="support" color={colors.softInk} style={styles.nextPlaceText}>
        {t(place === 1 ? 'question.option.firstPlace' : 'question.option.nextPlace')}
      </AppText>
    </View>
  );
}

export function OrderInput({ question, response, onChange, revealed }) {
  const { t, formatNumber } = useTranslation();
  const { say, withState } = useOptionWords();
  const placedWords = (option, index) =>
    t('question.option.placed', { place: index + 1, text: say(option) });

  function placeNext(option) {
    onChange([...response, option.id]);
    screenReader.announce(placedWords(option, response.length));
  }

  const placed = response.map((id, index) => {
    const option = optionById(question, id);
    const verdict = question.answer[index] === id ? 'right' : 'wrong';
    const tone = revealed ? verdict : 'picked';
    return (
      <OptionKey
        key={id}
        option={option}
        marker={formatNumber(index + 1)}
        tone={tone}
        label={withState(placedWords(option, index), tone)}
        disabled={revealed}
        onPress={() => onChange(response.filter((other) => other !== id))}
      />
    );
  });

  const waiting = question.options
    .filter((option) => !response.includes(option.id))
    .map((option) => (
      <OptionKey
        key={option.id}
        option={option}
        label={say(option)}
        disabled={revealed}
        onPress={() => placeNext(option)}
      />
    ));

  const nextPlace = waiting.length > 0 && <NextPlace key="next place" place={placed.length + 1} />;

  return (
    <View style={styles.input}>
      {!revealed && (
        <Instruction
          type={question.type}
          canUndo={response.length > 0}
          onUndo={() => onChange(response.slice(0, -1))}
        />
      )}
      {/* One list, so a key keeps its focus and its typeset math when it moves. */}
      {[...placed, nextPlace, ...waiting]}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: space.md },
  nextPlace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: OUTLINE,
    borderStyle: 'dashed',
    borderColor: colors.rust,
  },
  nextPlaceText: { flex: 1 },
});
