import { useMemo } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { LeftToRight } from '@/Components/Common';
import { Prose, useSpoken } from '@/Components/Math';
import { RULE, layoutTable } from '@/figures/table/layout';
import { regrouped } from '@/figures/ticks';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, space } from '@/theme';

/** A phone's screen reader has no table mode, so each cell says its own headings. */
function useCellSpeech() {
  const { t } = useTranslation();
  const spoken = useSpoken();
  return (cell, heads) => {
    const value = spoken(cell.text) || t('figure.emptyCell');
    const [first, second] = heads
      .filter((head) => head.isHead && head.text && !cell.isHead)
      .map((head) => spoken(head.text));
    let words = value;
    if (second) words = t('figure.cellUnderTwo', { row: first, column: second, value });
    else if (first) words = t('figure.cellUnderOne', { heading: first, value });
    return cell.isPicked ? t('figure.highlighted', { cell: words }) : words;
  };
}

function Cell({ cell, label, variant, style }) {
  const { language } = useTranslation();
  return (
    <View
      accessible
      role="cell"
      aria-label={label}
      style={[styles.cell, cell.isHead && styles.head, cell.isPicked && styles.picked, style]}
    >
      {cell.isPicked && <View style={styles.ring} />}
      <Prose
        alone
        aria-hidden
        centered
        text={regrouped(cell.text, language)}
        variant={cell.isBold ? `${variant}Bold` : variant}
        color={cell.isPicked ? colors.rustDark : colors.ink}
      />
    </View>
  );
}

export function Table({ figure, width, compact, measure }) {
  const { fontScale } = useWindowDimensions();
  const spoken = useSpoken();
  const speakCell = useCellSpeech();
  const { cells, widths, variant, padding, overflow } = useMemo(
    () => layoutTable(figure, { width: width / fontScale, compact, measure }),
    [figure, width, fontScale, compact, measure],
  );
  const spacing = { paddingHorizontal: padding - RULE, paddingVertical: compact ? 2 : 6 };

  const grid = (
    <View role="table" aria-label={spoken(figure.description)} style={styles.grid}>
      {cells.map((row, index) => (
        <View key={index} role="row" style={styles.row}>
          {row.map((cell, column) => (
            <Cell
              key={column}
              cell={cell}
              label={speakCell(cell, [row[0], cells[0][column]])}
              variant={variant}
              style={[spacing, { width: widths[column] * fontScale }]}
            />
          ))}
        </View>
      ))}
    </View>
  );

  return (
    <LeftToRight style={styles.table}>
      {figure.title && <Prose alone centered text={figure.title} variant="supportBold" />}
      {/* Large text or a long translation can outgrow the tightest fit. */}
      {overflow > 0 ? (
        <ScrollView horizontal persistentScrollbar style={{ width }}>
          {grid}
        </ScrollView>
      ) : (
        grid
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  table: { maxWidth: '100%', alignItems: 'center', gap: space.sm },
  grid: { borderTopWidth: RULE, borderStartWidth: RULE, borderColor: colors.fieldOutline },
  row: { flexDirection: 'row' },
  cell: {
    justifyContent: 'center',
    borderBottomWidth: RULE,
    borderEndWidth: RULE,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.white,
  },
  head: { backgroundColor: colors.cream3 },
  picked: { backgroundColor: colors.rustTint },
  ring: { position: 'absolute', inset: -RULE, borderWidth: OUTLINE, borderColor: colors.rust },
});
