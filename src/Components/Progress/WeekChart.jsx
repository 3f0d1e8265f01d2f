import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { wholeMinutes } from '@/rules/studyTime';
import { OUTLINE, colors, gradients, lips, radii, space } from '@/theme';

const TRACK_HEIGHT = 112;
const TRACK_WIDTH = 24;
// A few minutes should not look like a full day's work.
const SHORTEST_SCALE_SECONDS = 10 * 60;

export function WeekChart({ days }) {
  const { t, formatDate, formatDuration, formatNumber } = useTranslation();
  const scale = Math.max(SHORTEST_SCALE_SECONDS, ...days.map(({ seconds }) => seconds));
  const nameOf = (date, weekday) => formatDate(new Date(date), { weekday, timeZone: 'UTC' });

  return (
    <>
      <View style={styles.chart}>
        {days.map(({ date, seconds }, index) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t('common.titleAndDetail', {
              title: nameOf(date, 'long'),
              detail: formatDuration(seconds),
            })}
            style={styles.day}
          >
            <AppText variant="captionBold" color={seconds ? colors.ink : colors.softInk}>
              {formatNumber(wholeMinutes(seconds))}
            </AppText>
            <View style={styles.track}>
              {seconds > 0 && (
                <LinearGradient
                  colors={gradients.rust}
                  style={[styles.fill, { height: `${(100 * seconds) / scale}%` }]}
                />
              )}
            </View>
            <AppText
              variant="label"
              color={index === days.length - 1 ? colors.rust : colors.softInk}
            >
              {nameOf(date, 'narrow')}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color={colors.softInk} centered>
        {t('progress.time.chart')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: OUTLINE,
    borderBottomWidth: lips.small,
    borderColor: colors.tan,
    backgroundColor: colors.cream4,
  },
  fill: { minHeight: 8 },
});
