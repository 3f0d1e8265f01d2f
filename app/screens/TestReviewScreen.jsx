import { CalculatorButton } from '@/Components/Calculator';
import { Header, Screen } from '@/Components/Common';
import { ExamFooter, Stepper } from '@/Components/Exam/ExamFooter';
import { AnswerReview } from '@/Components/Exam/Result/AnswerReview';
import { useTestWords } from '@/Components/Exam/useTestWords';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { StudyScreen } from '@/Components/Study/StudyScreen';
import { useStored } from '@/hooks/useStored';
import { ANSWER_FILTERS } from '@/rules/testResult';

export function TestReviewScreen({ navigation, route }) {
  const { t, nameQuestion } = useTestWords();
  const { testId, filter, index } = route.params;
  const result = useStored(['testReview', testId], ({ tests }) => tests.result(testId));
  if (!result) return <Screen />;

  const answers = result.answers.filter(ANSWER_FILTERS[filter]);
  const isLast = index === answers.length - 1;
  const moveBy = (step) => () => navigation.setParams({ index: index + step });

  return (
    <StudyScreen>
      <Header title={nameQuestion(answers[index])} onBack={navigation.goBack}>
        <CalculatorButton />
        <GlobeButton />
      </Header>
      <AnswerReview answer={answers[index]} />
      <ExamFooter>
        <Stepper
          isFirst={index === 0}
          nextTitle={isLast ? t('common.done') : undefined}
          onPrevious={moveBy(-1)}
          onNext={isLast ? navigation.goBack : moveBy(1)}
        />
      </ExamFooter>
    </StudyScreen>
  );
}
