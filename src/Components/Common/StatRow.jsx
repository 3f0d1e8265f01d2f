import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE, colors, space } from '@/theme';

import { AppText } from './AppText';

/** Large figures side by side, each `{ value, label }`. */
export function StatRow({ stats, variant = 'title' }) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.rule} />}
          <View accessible style={styles.stat}>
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
  row: { flexDirection: 'row', gap: space.sm },
  stat: { flex: 1 },
  rule: { alignSelf: 'center', width: OUTLINE, height: 40, backgroundColor: colors.cream4 },
});
