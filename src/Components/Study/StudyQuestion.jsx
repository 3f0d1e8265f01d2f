import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '@/Components/Common';
import { EnglishHelp } from '@/Components/Language/EnglishHelp';
import { PracticeQuestion } from '@/Components/Question';
import { useQuestion } from '@/hooks/useCourse';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { SaveFailure } from './SaveFailure';
import { TryOneLikeIt } from './TryOneLikeIt';
import { useAnswerMaker } from './useAnswerMaker';

/**
 * One question of a lesson, drill or sitting of mistakes; give it a `key`. A miss can be followed by
 * others like it, which are saved apart. `onDone(correct, extraIds)` tells how the first one went.
 */
export function StudyQuestion({ pill, onDone, ...props }) {
  const { t } = useTranslation();
  const { extras } = useServices();
  const [extraIds, setExtraIds] = useState([]);
  const extraId = extraIds.at(-1);
  const tryExtra = (questionId) => setExtraIds([...extraIds, questionId]);
  const shownPill = extraId ? { icon: 'sparkles', text: t('plan.review.sameIdea') } : pill;

  return (
    <>
      {shownPill && <Pill {...shownPill} style={styles.pill} />}
      {extraId ? (
        <ExtraQuestion
          key={extraId}
          questionId={extraId}
          save={extras.answer}
          wrongExtras={props.wrongExtras}
          onTryExtra={tryExtra}
          onDone={() => onDone(false, extraIds)}
        />
      ) : (
        <SavedQuestion {...props} onTryExtra={tryExtra} onDone={onDone} />
      )}
    </>
  );
}

function ExtraQuestion({ questionId, ...props }) {
  return <SavedQuestion question={useQuestion(questionId)} {...props} />;
}

/** Feedback shows at once, while `save(answer)` runs. The student goes on when that has succeeded. */
function SavedQuestion({
  question,
  savedAnswer,
  save,
  rightReward,
  wrongExtras,
  onTryExtra,
  onDone,
}) {
  const answerWith = useAnswerMaker(question);
  const [answer, setAnswer] = useState(savedAnswer);
  const [failed, setFailed] = useState(false);
  const saved = useRef(Boolean(savedAnswer));

  async function store(newAnswer) {
    const succeeded = await save(newAnswer).then(
      () => true,
      () => false,
    );
    setFailed(!succeeded);
    return succeeded;
  }

  function check(response) {
    const newAnswer = answerWith(response);
    setAnswer(newAnswer);
    saved.current = store(newAnswer);
  }

  function retry() {
    saved.current = store(answer);
  }

  async function onceSaved(goOn) {
    if (failed) retry();
    if (await saved.current) goOn();
  }

  const isWrong = answer?.correct === false;
  const tryExtra = (questionId) => onceSaved(() => onTryExtra(questionId));

  return (
    <EnglishHelp question={question}>
      <PracticeQuestion
        question={question}
        checkedResponse={answer?.response}
        onCheck={check}
        onContinue={() => onceSaved(() => onDone(answer.correct))}
        reward={answer?.correct ? rightReward : undefined}
        extras={isWrong && wrongExtras}
        sideAction={isWrong && <TryOneLikeIt questionId={question.id} onTry={tryExtra} />}
        notice={failed && <SaveFailure onRetry={retry} />}
      />
    </EnglishHelp>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', flexShrink: 0 },
});
