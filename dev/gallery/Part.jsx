import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/Components/Common';
import { Figure } from '@/Components/Figure';
import { Prose } from '@/Components/Math';
import { QuestionView } from '@/Components/Question';
import { Note } from '@/Components/Question/Note';
import { SolutionSteps } from '@/Components/Question/SolutionSteps';
import { StepCard } from '@/Components/Worked';
import { rightResponse } from '@/rules/questionTypes';
import { colors, radii, space } from '@/theme';

import { COLUMN_WIDTH } from './sheet';

const ignore = () => {};

function Story({ story }) {
  return (
    <View style={styles.padded}>
      <Figure figure={story.picture} />
      <Prose text={story.text} variant="prompt" />
    </View>
  );
}

function Step({ steps, index }) {
  const { figure } = steps[index];
  const width = COLUMN_WIDTH - 2 * space.lg;
  return (
    <View style={styles.padded}>
      {figure && <Figure figure={figure} />}
      <StepCard still steps={steps} index={index} width={width} onOpenCalculator={ignore} />
    </View>
  );
}

function Question({ question }) {
  return (
    <QuestionView
      revealed
      question={question}
      response={rightResponse(question)}
      onChange={ignore}
    />
  );
}

function Feedback({ question }) {
  const { type, answer, hints, options, traps = [], solutionSteps } = question;
  const mistakes = [...options, ...traps].filter((wrong) => wrong.whyWrong);
  const nameOf = (wrong) => wrong.value ?? (wrong.text || `Option ${options.indexOf(wrong) + 1}`);

  return (
    <View style={styles.padded}>
      {type === 'gridIn' && (
        <Note title="Key" color={colors.greenDark} text={answer.join(' or ')} />
      )}
      <Note title="Hints" color={colors.rustDark} text={hints.join('\n')} />
      {mistakes.map((wrong, index) => (
        <View key={index}>
          <Prose text={nameOf(wrong)} variant="supportBold" color={colors.redDark} />
          <Prose text={wrong.whyWrong} />
        </View>
      ))}
      <SolutionSteps steps={solutionSteps} />
    </View>
  );
}

function Review({ review }) {
  return (
    <View style={styles.padded}>
      {review.map(({ text, trap }) => (
        <Card key={text} tone={trap ? 'accent' : 'plain'} style={styles.point}>
          <Prose text={text} />
        </Card>
      ))}
    </View>
  );
}

const VIEWS = { story: Story, step: Step, question: Question, feedback: Feedback, review: Review };

export function Part({ part }) {
  const Content = VIEWS[part.kind];
  return (
    <View testID="gallery-part" style={styles.part}>
      <AppText role="heading" variant="captionBold" color={colors.softInk} style={styles.title}>
        {part.title}
      </AppText>
      <Content {...part} />
    </View>
  );
}

const styles = StyleSheet.create({
  part: { width: COLUMN_WIDTH },
  title: {
    marginHorizontal: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colors.cream4,
  },
  padded: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  point: { padding: space.md, borderRadius: radii.prompt },
});
