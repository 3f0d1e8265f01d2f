import { Activity, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ScreenFooter } from '@/Components/Common';
import { useCrowdedByCalculator } from '@/hooks/useRoom';
import { useTranslation } from '@/i18n';
import { emptyResponse, gradeResponse, isGraded } from '@/rules/questionTypes';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { space } from '@/theme';
import { haptics } from '@/utils/haptics';

import { FeedbackPanel } from './FeedbackPanel';
import { QuestionView } from './QuestionView';

function Practice({ question, checkedResponse, onCheck, onContinue, notice, ...feedbackProps }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => emptyResponse(question));
  const [wasRefused, setRefused] = useState(false);
  const [hintsShown, setHintsShown] = useState(0);
  const isChecking = useRef(false);
  const isCrowded = useCrowdedByCalculator();
  const revealed = checkedResponse !== undefined;
  const response = revealed ? checkedResponse : draft;
  const { verdict } = gradeResponse(question, response);

  function change(newDraft) {
    setDraft(newDraft);
    setRefused(false);
  }

  async function check() {
    if (isChecking.current) return;
    haptics[verdict === 'correct' ? 'success' : 'error']();
    if (!isGraded(verdict)) {
      setRefused(true);
      return;
    }
    useCalculatorStore.getState().close();
    isChecking.current = true;
    try {
      await onCheck(draft);
    } finally {
      isChecking.current = false;
    }
  }

  // A mistake can come straight back, and then it must start blank.
  function finish() {
    change(emptyResponse(question));
    setHintsShown(0);
    onContinue();
  }

  return (
    <>
      <QuestionView
        question={question}
        response={response}
        hints={question.hints.slice(0, revealed ? 0 : hintsShown)}
        revealed={revealed}
        submitted={wasRefused}
        onChange={change}
        onSubmit={check}
      />
      {/* Built in idle time once there is an answer, so Check only has to show it. */}
      {(revealed || isGraded(verdict)) && (
        <Activity mode={revealed ? 'visible' : 'hidden'}>
          <FeedbackPanel
            hidden={!revealed}
            question={question}
            response={response}
            notice={notice}
            onContinue={finish}
            {...feedbackProps}
          />
        </Activity>
      )}
      {!revealed && !isCrowded && (
        <ScreenFooter>
          {notice}
          <View style={styles.actions}>
            <Button
              tone="plain"
              icon="bulb-outline"
              title={t('question.hint')}
              disabled={hintsShown === question.hints.length}
              onPress={() => setHintsShown(hintsShown + 1)}
              style={styles.hint}
            />
            <Button
              testID="check"
              tone="green"
              haptic="medium"
              title={t('question.check')}
              onPress={check}
              style={styles.check}
            />
          </View>
        </ScreenFooter>
      )}
    </>
  );
}

/**
 * The body and footer of a question with instant feedback. `onCheck` is called only with a response
 * that can be graded, and feedback shows as soon as `checkedResponse` is given.
 */
export function PracticeQuestion(props) {
  return <Practice key={props.question.id} {...props} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.md },
  hint: { maxWidth: '45%' },
  check: { flex: 1 },
});
