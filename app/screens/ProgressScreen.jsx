import { useDeferredValue } from 'react';

import { TabScreen } from '@/Components/Navigation/TabScreen';
import { BadgeGrid } from '@/Components/Progress/BadgeGrid';
import { LevelCard } from '@/Components/Progress/LevelCard';
import { ShareProgress } from '@/Components/Progress/ShareProgress';
import { SkillAccuracy } from '@/Components/Progress/SkillAccuracy';
import { StudyTimeCard } from '@/Components/Progress/StudyTimeCard';
import { UnitProgress } from '@/Components/Progress/UnitProgress';
import { useStored } from '@/hooks/useStored';

export function ProgressScreen() {
  const overview = useStored('overview', ({ progress }) => progress.overview());
  // The long lists start below the fold, so they are drawn after the first paint.
  const listsReady = useDeferredValue(Boolean(overview), false);
  if (!overview) return <TabScreen />;

  return (
    <TabScreen>
      <LevelCard xp={overview.xp} streak={overview.streak} />
      <StudyTimeCard study={overview.study} />
      {listsReady && (
        <>
          <ShareProgress />
          <SkillAccuracy totals={overview.skillTotals} />
          <UnitProgress doneLessonIds={overview.doneLessonIds} />
          <BadgeGrid badges={overview.badges} />
        </>
      )}
    </TabScreen>
  );
}
