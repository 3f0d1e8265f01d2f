import { AppText, Card, StatRow } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors } from '@/theme';

import { Inset } from './Inset';
import { WeekChart } from './WeekChart';

export function StudyTimeCard({ study: { totalSeconds, weekSeconds, days } }) {
  const { t, formatDuration } = useTranslation();

  return (
    <Card tone="cream">
      <AppText role="heading" variant="title">
        {t('progress.time.title')}
      </AppText>
      <Inset>
        {totalSeconds > 0 ? (
          <StatRow
            stats={[
              { value: formatDuration(weekSeconds), label: t('progress.time.week') },
              { value: formatDuration(totalSeconds), label: t('progress.time.total') },
            ]}
          />
        ) : (
          <AppText variant="support" color={colors.softInk}>
            {t('progress.time.none')}
          </AppText>
        )}
      </Inset>
      {totalSeconds > 0 && <WeekChart days={days} />}
    </Card>
  );
}
