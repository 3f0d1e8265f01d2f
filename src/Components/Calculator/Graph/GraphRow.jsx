import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { rowField } from '@/calculator/fields';
import { statementTex } from '@/calculator/tex';
import { IconButton, LeftToRight } from '@/Components/Common';
import { Formula } from '@/Components/Math';
import { CURVE_STYLES } from '@/figures/plot/curves';
import { DASHED } from '@/figures/shapes';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { MIN_TARGET, colors, space } from '@/theme';

import { MathField, useIsEditing } from '../MathField';
import { Problem } from '../Problem';
import { Swatch, UNDER_ROW } from './Swatch';

const { removeRow } = useCalculatorStore.getState();

/** A row shows as it was read: in its field when at rest, and under the field while it is typed. */
export const GraphRow = memo(function GraphRow({ row, slot, number }) {
  const { t } = useTranslation();
  const field = rowField(slot);
  const isEditing = useIsEditing(field);
  // Typesetting waits until the key press has been drawn.
  const read = useDeferredValue(row);
  const formula = read.statement && <Formula tex={statementTex(read.statement)} size={16} />;
  const edge = row.kind === 'inequality' && { dash: row.strict ? DASHED : undefined };

  return (
    <>
      <LeftToRight style={styles.row}>
        <Swatch {...CURVE_STYLES[slot]} {...edge} />
        <View style={styles.box}>
          <MathField
            field={field}
            label={t('calculator.graph.row', { number })}
            placeholder={t('calculator.graph.placeholder')}
            isInvalid={row.kind === 'error'}
            style={styles.field}
          />
          {formula && !isEditing && (
            <View aria-hidden style={styles.cover}>
              {formula}
            </View>
          )}
        </View>
        <IconButton
          icon="trash-outline"
          label={t('calculator.graph.removeRow', { number })}
          onPress={() => removeRow(slot)}
        />
      </LeftToRight>
      {formula && isEditing && <LeftToRight style={UNDER_ROW}>{formula}</LeftToRight>}
      {read.kind === 'error' && (
        <View style={UNDER_ROW}>
          <Problem error={read} isUnfinished={isEditing} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  box: { flex: 1, minHeight: MIN_TARGET },
  field: { position: 'absolute', width: '100%', height: '100%' },
  cover: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: space.sm,
    marginVertical: space.xs,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
});
