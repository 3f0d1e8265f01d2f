import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { clear } from '@/calculator/editing';
import { calculate } from '@/calculator/evaluate';
import { ENTRY } from '@/calculator/fields';
import { AppText, IconButton, LeftToRight } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { textOf, useCalculatorStore } from '@/stores/useCalculatorStore';
import { BAR_TEXT_SCALE, colors, space } from '@/theme';
import { screenReader } from '@/utils/screenReader';

import { Keypad } from '../Keypad/Keypad';
import { SCIENTIFIC_PAGES } from '../Keypad/keys';
import { MathField } from '../MathField';
import { Problem } from '../Problem';
import { Calculation, HistoryLine, useLineWords } from './HistoryLine';

const { addToHistory, edit } = useCalculatorStore.getState();

const calculateAfter = (history, text, angle) =>
  calculate(text, { angle, ans: history.findLast(({ kind }) => kind === 'number') });

/** The entry as it is read so far. A problem is only a hint until Enter has been pressed on it. */
function Preview({ refusedText }) {
  const { t } = useTranslation();
  const history = useCalculatorStore((state) => state.history);
  const angle = useCalculatorStore((state) => state.angle);
  // Typesetting waits until the key press has been drawn.
  const text = useDeferredValue(useCalculatorStore((state) => textOf(state, ENTRY)));
  const result = useMemo(() => calculateAfter(history, text, angle), [history, text, angle]);

  if (result.kind !== 'error')
    return <Calculation {...result} angle={angle} style={styles.preview} />;
  if (result.code === 'empty' && history.length) return null;
  return (
    <View style={styles.preview}>
      {result.code === 'empty' ? (
        <AppText variant="support" color={colors.softInk} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {t('calculator.scientific.empty')}
        </AppText>
      ) : (
        <Problem error={result} isUnfinished={text !== refusedText && result.code !== 'tooLong'} />
      )}
    </View>
  );
}

export function ScientificTab() {
  const { t } = useTranslation();
  const lineWords = useLineWords();
  const list = useRef(null);
  const history = useCalculatorStore((state) => state.history);
  const [refusedText, setRefusedText] = useState(null);
  const showLatest = () => list.current?.scrollToEnd({ animated: false });

  const enter = useCallback(() => {
    const state = useCalculatorStore.getState();
    const text = textOf(state, ENTRY);
    const result = calculateAfter(state.history, text, state.angle);
    if (result.kind === 'error') {
      setRefusedText(text);
      return;
    }
    addToHistory(result);
    screenReader.announce(lineWords(result));
  }, [lineWords]);

  return (
    <>
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={showLatest}
        onLayout={showLatest}
        style={styles.paper}
        contentContainerStyle={styles.lines}
      >
        <View role="log" aria-label={t('calculator.scientific.history')}>
          {history.map((line) => (
            <HistoryLine key={line.id} line={line} />
          ))}
        </View>
        <Preview refusedText={refusedText} />
      </ScrollView>
      <LeftToRight style={styles.entry}>
        <MathField
          field={ENTRY}
          label={t('calculator.scientific.entry')}
          onSubmit={enter}
          style={styles.field}
        />
        <IconButton
          icon="trash-outline"
          label={t('calculator.scientific.clear')}
          onPress={() => edit(clear)}
        />
      </LeftToRight>
      <Keypad pages={SCIENTIFIC_PAGES} onEnter={enter} />
    </>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: colors.page },
  lines: { flexGrow: 1, justifyContent: 'flex-end' },
  preview: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.cream4,
  },
  entry: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs, paddingTop: 3 },
  field: { flex: 1 },
});
