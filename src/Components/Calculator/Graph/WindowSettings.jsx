import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { WINDOW_FIELDS } from '@/calculator/fields';
import { readNumbers } from '@/calculator/numberFields';
import { numberText } from '@/calculator/numberText';
import { windowProblem } from '@/calculator/viewport';
import { Button } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';

import { Problem } from '../Problem';
import { NumberFields } from './NumberFields';
import { useTexts } from './useGraph';

const PLACEHOLDER_DIGITS = 3;

const { clearFields, setView } = useCalculatorStore.getState();

function readWindow(texts, initial) {
  const typed = texts.filter(Boolean);
  const { values, error } = readNumbers(typed);
  if (!typed.length || error) return { error };
  const edges = texts.map((text, index) => (text ? values[typed.indexOf(text)] : initial[index]));
  const code = windowProblem(edges);
  return code ? { error: { code } } : { edges };
}

/** The edges of the window, applied as they are typed. One left blank stays as it was. */
export function WindowSettings({ initial, onDone }) {
  const { t } = useTranslation();
  const texts = useTexts(WINDOW_FIELDS);
  const isEditing = useCalculatorStore((state) => Boolean(state.cursor));
  const { edges, error } = useMemo(() => readWindow(texts, initial), [texts, initial]);

  useEffect(() => {
    if (edges) setView({ window: edges, isSquare: false });
  }, [edges]);
  useEffect(() => () => clearFields(WINDOW_FIELDS), []);

  return (
    <>
      <NumberFields
        fields={WINDOW_FIELDS.map((field, index) => ({
          field,
          title: t(`calculator.${field}`),
          placeholder: numberText(initial[index], PLACEHOLDER_DIGITS),
        }))}
      />
      {error && <Problem error={error} isUnfinished={isEditing} />}
      <Button compact title={t('common.done')} onPress={onDone} style={styles.done} />
    </>
  );
}

const styles = StyleSheet.create({
  done: { alignSelf: 'center', minWidth: 120 },
});
