import { useNavigation } from '@react-navigation/native';

import { Button } from '@/Components/Common';
import { ResultScreen } from '@/Components/Study/ResultScreen';
import { useTranslation } from '@/i18n';

import { DrillClimb } from './DrillClimb';
import { MissedLessons } from './MissedLessons';

export function DrillSummary({ skillId, results, onAgain }) {
  const { t, formatNumber } = useTranslation();
  const navigation = useNavigation();
  const right = results.filter(({ correct }) => correct);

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
      <MissedLessons results={results} />
    </ResultScreen>
  );
}
