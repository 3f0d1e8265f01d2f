import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, radii, space } from '@/theme';

import { pointText } from './pointText';
import { useShownWindow } from './useGraph';

function Coordinates({ trace, size }) {
  const { t } = useTranslation();
  const shown = useShownWindow(size);
  const isHigh = trace.at[1] > shown[2] + 0.7 * (shown[3] - shown[2]);
  return (
    <View style={[styles.readout, isHigh && styles.low]}>
      <AppText variant="caption" color={colors.softInk}>
        {t(`calculator.points.${trace.kind}`)}
      </AppText>
      <AppText variant="label">{pointText(trace, shown, t)}</AppText>
    </View>
  );
}

/** Sits at the top of the plot, clear of the finger, unless the traced point is there. */
export const TraceReadout = memo(function TraceReadout({ trace, size }) {
  return (
    <View role="status" aria-live="polite" style={[StyleSheet.absoluteFill, styles.place]}>
      {trace && <Coordinates trace={trace} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  place: { alignItems: 'flex-start', padding: space.xs, pointerEvents: 'none' },
  low: { marginTop: 'auto' },
  readout: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.small,
    borderWidth: OUTLINE,
    borderColor: colors.tan,
    backgroundColor: colors.cream1,
  },
});
