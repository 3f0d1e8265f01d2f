import { AppText, Card, StatRow } from '@/Components/Common';
import { LevelBar } from '@/Components/Rewards/LevelBar';
import { useTranslation } from '@/i18n';
import { ANSWERS_FOR_A_DAY } from '@/rules/streak';
import { colors } from '@/theme';

import { Inset } from './Inset';

export function LevelCard({ xp, streak }) {
  const { t } = useTranslation();
  const days = (count) => t('progress.days', { count });

  return (
    <Card tone="cream">
      <LevelBar xp={xp} />
      <Inset>
        {streak.best > 0 ? (
          <StatRow
            stats={[
              { value: days(streak.current), label: t('progress.currentStreak') },
              { value: days(streak.best), label: t('progress.bestStreak') },
            ]}
          />
        ) : (
          <AppText variant="support" color={colors.softInk}>
            {t('progress.noStreak', { count: ANSWERS_FOR_A_DAY })}
          </AppText>
        )}
      </Inset>
    </Card>
  );
}
