import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, DoubleTapGuard, ScreenFooter } from '@/Components/Common';
import { EnglishHelp } from '@/Components/Language/EnglishHelp';
import { QuestionView } from '@/Components/Question';
import { SaveFailure } from '@/Components/Study/SaveFailure';
import { useAnswerMaker } from '@/Components/Study/useAnswerMaker';
import { useAction } from '@/hooks/useAction';
import { useQuestion } from '@/hooks/useCourse';
import { useCrowdedByCalculator } from '@/hooks/useRoom';
import { useTranslation } from '@/i18n';
import { emptyResponse, gradeResponse, isGraded } from '@/rules/questionTypes';
import { space } from '@/theme';

/** A question with no hint and no verdict; give it a `key`. `onSaved` gets what `save` resolves to. */
export function CheckQuestion({ questionId, save, onSaved }) {
  const { t } = useTranslation();
  const question = useQuestion(questionId);
  const answerWith = useAnswerMaker(question);
  const [response, setResponse] = useState(() => emptyResponse(question));
  const [wasRefused, setRefused] = useState(false);
  const isCrowded = useCrowdedByCalculator();
  const saving = useAction(save, onSaved);

  function change(newResponse) {
    setResponse(newResponse);
    setRefused(false);
  }

  function submit() {
    if (isGraded(gradeResponse(question, response).verdict)) saving.run(answerWith(response));
    else setRefused(true);
  }

  const skip = () => saving.run({ ...answerWith(emptyResponse(question)), skipped: true });

  return (
    <EnglishHelp question={question}>
      <QuestionView
        question={question}
        response={response}
        submitted={wasRefused}
        onChange={change}
        onSubmit={submit}
      />
      {!isCrowded && (
        <ScreenFooter>
          {saving.error && <SaveFailure />}
          <DoubleTapGuard style={styles.actions}>
            <Button
              compact
              tone="plain"
              title={t('plan.check.notLearned')}
              onPress={skip}
              style={styles.action}
            />
            <Button title={t('exam.next')} onPress={submit} style={styles.action} />
          </DoubleTapGuard>
        </ScreenFooter>
      )}
    </EnglishHelp>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
});
