import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card } from '@/Components/Common';
import { PaceLine } from '@/Components/Plan/PaceLine';
import { useStudyPlan, useToday } from '@/hooks/useAdvice';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

import { TaskList } from './TaskList';

export function TodayCard({ isFirstVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { daysLeft, minutesPerDay } = useStudyPlan();
  const today = useToday();
  const hasPlan = daysLeft !== null || minutesPerDay !== null;
  const planTitle = t(hasPlan ? 'plan.settings.title' : 'plan.settings.open');

  return (
    <Card tone="cream" testID="today" style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <AppText role="heading" variant="title">
            {t('plan.today.title')}
          </AppText>
          {minutesPerDay !== null && <DayGoal done={today?.minutesToday} goal={minutesPerDay} />}
        </View>
        <Button
          compact
          tone="plain"
          icon="calendar-outline"
          title={daysLeft > 0 ? t('plan.pace.daysLeft', { count: daysLeft }) : planTitle}
          onPress={() => navigation.navigate('Plan')}
          style={styles.plan}
        />
      </View>
      <TaskList tasks={today?.tasks} isFirstVisit={isFirstVisit} />
      {daysLeft !== null && (
        <View style={styles.pace}>
          {today?.pace && <PaceLine pace={today.pace} variant="caption" color={colors.softInk} />}
        </View>
      )}
    </Card>
  );
}

function DayGoal({ done, goal }) {
  const { t } = useTranslation();
  const isMet = done >= goal;
  const words = isMet ? t('plan.today.goalMet') : t('plan.today.goal', { done, goal });

  return (
    <AppText variant="captionBold" color={isMet ? colors.green : colors.softInk}>
      {done === undefined ? ' ' : words}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: 10 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, paddingStart: 6 },
  plan: { flexShrink: 1 },
  pace: { minHeight: 36, justifyContent: 'center', paddingHorizontal: 6 },
});
