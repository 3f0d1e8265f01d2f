import { StyleSheet, View } from 'react-native';

import { Notice } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { gradeResponse } from '@/rules/questionTypes';
import { column, space } from '@/theme';

const UNFINISHED = ['noDigit', 'incompleteFraction', 'space', 'unplacedSteps', 'unmatchedRows'];
const SINGLE_CHOICE = ['mcq', 'numericChoice'];

function messageKeyFor(question, response, submitted) {
  const { verdict, code } = gradeResponse(question, response);
  if (verdict === 'invalid' && (submitted || !UNFINISHED.includes(code))) {
    return `question.invalid.${code}`;
  }
  if (verdict === 'empty' && submitted) {
    return `question.empty.${SINGLE_CHOICE.includes(question.type) ? 'choice' : question.type}`;
  }
  return undefined;
}

/** Why the response cannot be graded. One that is only unfinished waits until it is `submitted`. */
export function ResponseProblem({ question, response, submitted }) {
  const { t } = useTranslation();
  const messageKey = messageKeyFor(question, response, submitted);
  const message = messageKey && t(messageKey);

  return message ? (
    <View style={styles.problem}>
      <Notice tone="accent" text={message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  problem: { ...column, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
