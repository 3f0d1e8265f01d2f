import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradeResponse } from '@/rules/questionTypes';
import { space } from '@/theme';

import { EntryCorrection } from './EntryCorrection';
import { ChoiceCorrection, MatchCorrection, OrderCorrection } from './OptionCorrections';
import { SolutionSteps } from './SolutionSteps';

const CORRECTIONS = {
  mcq: ChoiceCorrection,
  numericChoice: ChoiceCorrection,
  multiSelect: ChoiceCorrection,
  gridIn: EntryCorrection,
  orderSteps: OrderCorrection,
  matchPairs: MatchCorrection,
};

/** The right answer, why the response differs from it, and the steps. The response may be blank. */
export const Explanation = memo(function Explanation({ question, response }) {
  const grade = gradeResponse(question, response);
  const Correction = CORRECTIONS[question.type];
  // Right options show on the question itself; an entry's field is gone by now.
  const isShownAlready = grade.verdict === 'correct' && question.type !== 'gridIn';

  return (
    <View style={styles.explanation}>
      {!isShownAlready && <Correction question={question} response={response} grade={grade} />}
      <SolutionSteps steps={question.solutionSteps} />
    </View>
  );
});

const styles = StyleSheet.create({
  explanation: { gap: space.md },
});
