import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/useRoom';
import { OUTLINE, colors, space } from '@/theme';

import { AppText } from './AppText';

/** Large figures side by side, or stacked when text is large. Each is `{ value, label }`. */
export function StatRow({ stats, variant = 'title' }) {
  const isStacked = useLargeText();
  return (
    <View style={[styles.stats, !isStacked && styles.row]}>
      {stats.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && !isStacked && <View style={styles.rule} />}
          <View accessible style={!isStacked && styles.stat}>
            <AppText variant={variant} color={colors.rust} centered>
              {value}
            </AppText>
            <AppText variant="eyebrow" color={colors.softInk} centered>
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: space.sm },
  row: { flexDirection: 'row' },
  stat: { flex: 1 },
  rule: { alignSelf: 'center', width: OUTLINE, height: 40, backgroundColor: colors.cream4 },
});
