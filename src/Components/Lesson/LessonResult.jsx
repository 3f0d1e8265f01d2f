import { useNavigation } from '@react-navigation/native';

import { Button } from '@/Components/Common';
import { LevelBar } from '@/Components/Rewards/LevelBar';
import { RewardCard, momentsIn } from '@/Components/Rewards/RewardCard';
import { ResultScreen } from '@/Components/Study/ResultScreen';
import { useTranslation } from '@/i18n';
import { XP } from '@/rules/xp';

export function LessonResult({ title, correct, total, rewards }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const xp = rewards.xp + correct * XP.lessonAnswer;
  const missed = total - correct;

  return (
    <ResultScreen
      title={t('lesson.result.title')}
      message={t(missed ? 'lesson.result.missed' : 'lesson.result.perfect', {
        title,
        count: missed,
      })}
      stats={[
        { value: t('rewards.gain', { xp }), label: t('rewards.xpEarned') },
        {
          value: t('common.fraction', { part: correct, whole: total }),
          label: t('common.correct'),
        },
      ]}
      actions={<Button title={t('common.continue')} onPress={navigation.goBack} />}
    >
      {momentsIn(rewards).map((moment) => (
        <RewardCard key={moment.key} moment={moment} />
      ))}
      <LevelBar xp={rewards.totalXp} />
    </ResultScreen>
  );
}
