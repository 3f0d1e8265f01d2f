import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { Button, Header, ScreenBody } from '@/Components/Common';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { StudyScreen } from '@/Components/Study/StudyScreen';
import { useTranslation } from '@/i18n';

import { ExamFooter } from '../ExamFooter';
import { AnswerList } from './AnswerList';
import { Pacing } from './Pacing';
import { ScoreBand } from './ScoreBand';
import { SkillBreakdown } from './SkillBreakdown';

export function TestResult({ result }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The long list is off screen at first, so the score does not wait for it.
  const showsAnswers = useDeferredValue(true, false);

  return (
    <StudyScreen>
      <Header title={t(`exam.kinds.${result.kind}.title`)} onBack={navigation.goBack}>
        <GlobeButton />
      </Header>
      <ScreenBody>
        <ScoreBand result={result} />
        <SkillBreakdown skills={result.skills} />
        <Pacing result={result} />
        {showsAnswers && <AnswerList result={result} />}
      </ScreenBody>
      <ExamFooter>
        <Button title={t('common.done')} onPress={navigation.goBack} />
      </ExamFooter>
    </StudyScreen>
  );
}
