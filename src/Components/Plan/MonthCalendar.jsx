import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton, Key } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { monthStart, weeksOfMonth } from '@/rules/calendar';
import { MIN_TARGET, colors, lips, radii, space } from '@/theme';

import { useDateWords } from './useDateWords';

const MONTHS_AHEAD = 24;

/** Picks a YYYY-MM-DD date from `today` on. `moduleDates` are marked. */
export function MonthCalendar({ today, value, moduleDates, onChange }) {
  const { t } = useTranslation();
  const { nameMonth, nameWeekday } = useDateWords();
  const [{ firstWeekday }] = useCalendars();
  const [month, setMonth] = useState(monthStart(value ?? today));
  // expo-localization counts from Sunday as 1, and a Date from Sunday as 0.
  const weeks = weeksOfMonth(month, (firstWeekday ?? 1) - 1);

  return (
    <View style={styles.calendar}>
      <View style={styles.heading}>
        <IconButton
          icon="chevron-back"
          label={t('plan.settings.previousMonth')}
          disabled={month <= today}
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <AppText variant="label" aria-live="polite" centered style={styles.cell}>
          {nameMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('plan.settings.nextMonth')}
          disabled={month >= monthStart(today, MONTHS_AHEAD)}
          onPress={() => setMonth(monthStart(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="captionBold"
            color={colors.softInk}
            centered
            style={styles.cell}
          >
            {nameWeekday(date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {monthStart(date) === month && (
                <Day
                  date={date}
                  isPast={date < today}
                  isPicked={date === value}
                  hasModule={moduleDates.includes(date)}
                  onPress={() => onChange(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Day({ date, isPast, isPicked, hasModule, onPress }) {
  const { t, formatNumber } = useTranslation();
  const title = useDateWords().nameDay(date);
  const detail = t('exam.kinds.module.title');
  const tone = isPicked ? 'blue' : 'plain';
  const ink = isPicked ? colors.white : colors.ink;

  return (
    <Key
      role="radio"
      label={hasModule ? t('common.titleAndDetail', { title, detail }) : title}
      aria-checked={isPicked}
      disabled={isPast}
      tone={isPast ? null : tone}
      lip={lips.small}
      radius={radii.small}
      onPress={onPress}
    >
      <AppText
        variant={isPast ? 'support' : 'supportBold'}
        color={isPast ? colors.softInk : ink}
        maxFontSizeMultiplier={1.5}
      >
        {formatNumber(new Date(date).getUTCDate())}
      </AppText>
      {hasModule && <Icon name="timer" size={14} color={colors.rust} />}
      {isPicked && <Icon name="flag" size={14} color={ink} />}
    </Key>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center' },
  // On the narrowest phones, seven full-size keys need some of the margins.
  week: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 1,
    width: '100%',
    minWidth: 7 * (MIN_TARGET + 1),
  },
  cell: { flex: 1 },
});
