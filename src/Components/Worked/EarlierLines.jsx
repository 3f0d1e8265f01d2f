import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Glyphs, boxOf, useSpoken, useTypesetter } from '@/Components/Math';
import { colors, radii, space } from '@/theme';
import { moveSymbols } from '@/typeset/lines';
import { alignFormulas, layOutStep } from '@/typeset/working';

import { mathAsProse, typesetStep } from './steps';

const FONT_SIZE = 15;

function layOutRows(steps, typesetter, room) {
  const rows = steps.flatMap((step, index) => {
    const formulas = typesetStep(step, typesetter);
    return formulas.length > 0 ? [{ index, formula: layOutStep(formulas, room) }] : [];
  });
  const formulas = rows.map((row) => row.formula);
  const { indents, width } = alignFormulas(formulas, room);
  return rows.map(({ index, formula }, at) => ({
    index,
    formula: { ...formula, width, symbols: moveSymbols(formula.symbols, indents[at], 0) },
  }));
}

/** The working before step `count`. All steps are aligned at once, so no line shifts later. */
export function EarlierLines({ steps, count, width }) {
  const typesetter = useTypesetter();
  const spoken = useSpoken();
  const em = FONT_SIZE * useWindowDimensions().fontScale;
  const room = width - 2 * space.md;
  const rows = useMemo(
    () => layOutRows(steps, typesetter, room / em),
    [steps, typesetter, room, em],
  );

  const shown = rows.filter((row) => row.index < count);
  if (shown.length === 0) return null;
  return (
    <View style={styles.working}>
      {shown.map(({ index, formula }) => {
        const size = Math.min(em, room / formula.width);
        const box = boxOf(formula, size);
        return (
          <View
            key={index}
            accessible
            role="math"
            aria-label={spoken(mathAsProse(steps[index]))}
            style={{ width: box.width, height: box.above + box.below }}
          >
            <Glyphs formula={formula} size={size} color={colors.softInk} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  working: {
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.prompt,
    backgroundColor: colors.cream2,
  },
});
