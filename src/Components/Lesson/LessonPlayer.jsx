import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EnglishHelp } from '@/Components/Language/EnglishHelp';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { StudyHeader } from '@/Components/Study/StudyHeader';
import { StudyQuestion } from '@/Components/Study/StudyQuestion';
import { StudyScreen } from '@/Components/Study/StudyScreen';
import { WorkedExample } from '@/Components/Worked';
import { useAction } from '@/hooks/useAction';
import { useLesson, useQuestion } from '@/hooks/useCourse';
import { useServices } from '@/hooks/useServices';
import { useWarmQuestion } from '@/hooks/useWarmQuestion';
import { useTranslation } from '@/i18n';
import { LESSON_STEPS, STEP, runShare } from '@/rules/lessonSteps';
import { XP } from '@/rules/xp';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { space } from '@/theme';

import { LessonResult } from './LessonResult';
import { ReviewStep } from './ReviewStep';
import { StoryStep } from './StoryStep';

export function LessonPlayer({ opened: { attempts, run: openedRun } }) {
  const { t } = useTranslation();
  const { lessons } = useServices();
  const openCalculator = useCalculatorStore((state) => state.open);
  const [run, setRun] = useState(openedRun);
  const [placeUnsaved, setPlaceUnsaved] = useState(false);
  const finish = useAction(() => lessons.finish(run));
  const { stepIndex, workedIndex, questionIndex, questionIds } = run;
  const lesson = useLesson(run.lessonId);
  const question = useQuestion(questionIds[questionIndex]);
  const title = t(`course.lessons.${lesson.id}`);
  useWarmQuestion(questionIds[stepIndex === STEP.practice ? questionIndex + 1 : 0]);

  function moveTo(place) {
    const moved = { ...run, ...place };
    setRun(moved);
    lessons.savePlace(moved).then(
      () => setPlaceUnsaved(false),
      () => setPlaceUnsaved(true),
    );
  }

  function leaveQuestion() {
    const isLast = questionIndex === questionIds.length - 1;
    moveTo(isLast ? { stepIndex: STEP.review } : { questionIndex: questionIndex + 1 });
  }

  if (finish.result) return <LessonResult title={title} {...finish.result} />;
  return (
    <StudyScreen>
      <StudyHeader
        title={t(`lesson.steps.${LESSON_STEPS[stepIndex]}`, {
          number: questionIndex + 1,
          total: questionIds.length,
        })}
        share={runShare(run, lesson.worked.length)}
        withTools={stepIndex === STEP.practice}
      />
      {placeUnsaved && <SaveFailure style={styles.failure} />}
      <EnglishHelp lesson={lesson}>
        {stepIndex === STEP.story && (
          <StoryStep
            lesson={lesson}
            title={title}
            onDone={() => moveTo({ stepIndex: STEP.worked })}
          />
        )}
        {stepIndex === STEP.worked && (
          <WorkedExample
            steps={lesson.worked}
            index={Math.min(workedIndex, lesson.worked.length - 1)}
            onIndexChange={(index) => moveTo({ workedIndex: index })}
            onBack={() => moveTo({ stepIndex: STEP.story })}
            onDone={() => moveTo({ stepIndex: STEP.practice })}
            onOpenCalculator={openCalculator}
          />
        )}
        {stepIndex === STEP.practice && (
          <StudyQuestion
            key={question.id}
            question={question}
            savedAnswer={attempts.find(({ questionId }) => questionId === question.id)}
            save={(answer) => lessons.answer(run, answer)}
            rightReward={t('rewards.xpGain', { xp: XP.lessonAnswer })}
            onDone={leaveQuestion}
          />
        )}
        {stepIndex === STEP.review && <ReviewStep points={lesson.review} finish={finish} />}
      </EnglishHelp>
    </StudyScreen>
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: space.lg },
});
