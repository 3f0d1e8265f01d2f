import { StyleSheet, View } from 'react-native';

import { AppText, Card, LeftToRight } from '@/Components/Common';
import { colors, radii, space } from '@/theme';

import { useTestWords } from '../useTestWords';

const MOST_SHOWN = 6;
const PLOT_HEIGHT = 130;
const LABEL_HEIGHT = 18;
const GRID_STEP = 100;

function Label(props) {
  return <AppText variant="captionBold" maxFontSizeMultiplier={1} centered {...props} />;
}

/** The latest ranges as floating bars, oldest first. `results` come newest first. */
export function RangeChart({ results }) {
  const { t, formatNumber, formatDay } = useTestWords();
  const shown = results.slice(0, MOST_SHOWN).reverse();
  const lowest = Math.floor(Math.min(...shown.map(({ range }) => range.low)) / GRID_STEP);
  const highest = Math.ceil(Math.max(...shown.map(({ range }) => range.high)) / GRID_STEP);
  const lines = Array.from(
    { length: highest - lowest + 1 },
    (_, step) => (lowest + step) * GRID_STEP,
  );
  const heightOf = (score) => (PLOT_HEIGHT * (score / GRID_STEP - lowest)) / (highest - lowest);

  return (
    <Card tone="cream">
      <AppText role="heading" variant="eyebrow" color={colors.softInk}>
        {t('exam.tab.chart')}
      </AppText>
      <LeftToRight style={styles.columns}>
        {lines.map((score) => (
          <View
            key={score}
            style={[styles.line, { top: LABEL_HEIGHT + PLOT_HEIGHT - heightOf(score) }]}
          />
        ))}
        {shown.map(({ id, range, startedAt }) => {
          const date = formatDay(startedAt);
          return (
            <View
              key={id}
              accessible
              role="img"
              aria-label={t('exam.tab.chartPoint', { date, ...range })}
              style={styles.column}
            >
              <View style={[styles.track, { paddingBottom: heightOf(range.low) }]}>
                <Label style={styles.score}>{formatNumber(range.high)}</Label>
                <View
                  style={[styles.bar, { height: heightOf(range.high) - heightOf(range.low) }]}
                />
                <Label style={styles.score}>{formatNumber(range.low)}</Label>
              </View>
              <Label variant="caption" color={colors.softInk}>
                {date}
              </Label>
            </View>
          );
        })}
      </LeftToRight>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  line: { position: 'absolute', start: 0, end: 0, height: 1, backgroundColor: colors.cream4 },
  column: { flex: 1, gap: space.xs },
  track: {
    height: PLOT_HEIGHT + 2 * LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  score: { paddingHorizontal: 2, backgroundColor: colors.cream1 },
  bar: { width: 18, borderRadius: radii.small / 2, backgroundColor: colors.rust },
});
