import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { insert } from '@/calculator/editing';
import { dependsOnAngle } from '@/calculator/expression/bind';
import { fractionTex, numberTex, numberText } from '@/calculator/numberText';
import { treeTex } from '@/calculator/tex';
import { AppText, Key, LeftToRight } from '@/Components/Common';
import { Formula, useSpoken } from '@/Components/Math';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { colors, lips, radii, space } from '@/theme';

const [AS_FRACTION, AS_DECIMAL] = ['a/b', '0.0'];

const { edit, toggleFraction } = useCalculatorStore.getState();

const resultTex = ({ value, fraction, asFraction }) =>
  asFraction ? fractionTex(fraction) : numberTex(value);

function Result({ color, ...result }) {
  const { t } = useTranslation();
  const isNumber = result.kind === 'number';
  const tex = isNumber && resultTex(result);
  if (tex && tex.includes('\\')) return <Formula tex={`=${tex}`} size={16} color={color} bold />;
  return (
    <AppText variant="header" color={color}>
      {isNumber ? `= ${numberText(result.value)}` : t('calculator.undefined')}
    </AppText>
  );
}

/** The input as it was read, and what it comes to. */
export function Calculation({ tree, angle, color = colors.softInk, style, ...result }) {
  const { t } = useTranslation();
  return (
    <LeftToRight style={[styles.calculation, style]}>
      <View style={styles.input}>
        <Formula tex={treeTex(tree)} size={16} />
      </View>
      {dependsOnAngle(tree) && (
        <AppText variant="captionBold" color={colors.blueDark}>
          {t(`calculator.angle.${angle}.short`)}
        </AppText>
      )}
      <Result {...result} color={color} />
    </LeftToRight>
  );
}

/** Gives a function that puts a finished calculation into words. */
export function useLineWords() {
  const { t } = useTranslation();
  const spoken = useSpoken();
  return useCallback(
    (line) => {
      const input = spoken(`\\(${treeTex(line.tree)}\\)`);
      const result =
        line.kind === 'number' ? spoken(`\\(${resultTex(line)}\\)`) : t('calculator.undefined');
      return t('calculator.scientific.line', { input, result });
    },
    [spoken, t],
  );
}

/** A finished calculation. A tap on it types it again. */
export const HistoryLine = memo(function HistoryLine({ line }) {
  const { t } = useTranslation();
  const lineWords = useLineWords();

  return (
    <LeftToRight style={styles.line}>
      <Key
        tone={null}
        label={lineWords(line)}
        onPress={() => edit((draft) => insert(draft, line.text))}
        style={styles.input}
        faceStyle={styles.face}
      >
        <Calculation {...line} color={colors.ink} />
      </Key>
      {line.fraction?.[1] > 1 && (
        <Key
          label={t(`calculator.scientific.${line.asFraction ? 'asDecimal' : 'asFraction'}`)}
          lip={lips.small}
          radius={radii.small}
          onPress={() => toggleFraction(line.id)}
        >
          <AppText variant="supportBold">{line.asFraction ? AS_DECIMAL : AS_FRACTION}</AppText>
        </Key>
      )}
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.cream4,
  },
  face: { alignItems: 'stretch', paddingHorizontal: space.sm },
  calculation: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: { flex: 1 },
});
