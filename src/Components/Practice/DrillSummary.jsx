import { useNavigation } from '@react-navigation/native';

import { AppText, Button } from '@/Components/Common';
import { ResultScreen } from '@/Components/Study/ResultScreen';
import { useTranslation } from '@/i18n';
import { colors } from '@/theme';

import { DrillClimb } from './DrillClimb';
import { LessonLink } from './LessonLink';

export function DrillSummary({ skillId, results, onAgain }) {
  const { t, formatNumber } = useTranslation();
  const navigation = useNavigation();
  const right = results.filter(({ correct }) => correct);
  const missed = results.filter(({ correct }) => !correct);
  const lessonIds = [...new Set(missed.map(({ lessonId }) => lessonId))];

  return (
    <ResultScreen
      title={t('practice.drill.finished')}
      message={t(`course.skills.${skillId}`)}
      stats={[
        {
          value: t('common.fraction', { part: right.length, whole: results.length }),
          label: t('common.correct'),
        },
        {
          value: formatNumber(right.filter(({ difficulty }) => difficulty === 3).length),
          label: t('practice.drill.hardRight'),
        },
      ]}
      actions={
        <>
          <Button title={t('common.done')} onPress={navigation.goBack} />
          <Button compact tone="cream" title={t('practice.drill.again')} onPress={onAgain} />
        </>
      }
    >
      <DrillClimb results={results} />
      {missed.length > 0 && (
        <AppText variant="support" color={colors.softInk}>
          {t('practice.drill.missed', { count: missed.length })}
        </AppText>
      )}
      {lessonIds.map((lessonId) => (
        <LessonLink key={lessonId} lessonId={lessonId} />
      ))}
    </ResultScreen>
  );
}
