import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Direction, ScreenBody } from '@/Components/Common';
import { Figure } from '@/Components/Figure';
import { LanguageTools } from '@/Components/Language/LanguageTools';
import { Prose } from '@/Components/Math';
import { useReaderFocus } from '@/hooks/useReaderFocus';
import { useCrowdedByCalculator, useShortScreen } from '@/hooks/useRoom';
import { directionOfText } from '@/i18n/bidi';
import { radii, space } from '@/theme';

import { ChoiceInput } from './ChoiceInput';
import { GridInInput } from './GridInInput';
import { Hint } from './Hint';
import { MatchInput } from './MatchInput';
import { OrderInput } from './OrderInput';
import { ResponseProblem } from './ResponseProblem';
import { useScrollIntoView } from './useScrollIntoView';

/** A docked input stays under the scrolling question, as a keyboard would, until the reveal. */
const INPUTS = {
  mcq: { Input: ChoiceInput },
  numericChoice: { Input: ChoiceInput },
  multiSelect: { Input: ChoiceInput },
  gridIn: { Input: GridInInput, docked: true },
  orderSteps: { Input: OrderInput },
  matchPairs: { Input: MatchInput },
};

const Prompt = memo(function Prompt({ question, takesFocus, cardRef, wordsRef }) {
  const start = useReaderFocus();
  return (
    <Card ref={cardRef} tone="cream" style={styles.prompt}>
      {question.figure && <Figure figure={question.figure} />}
      <View ref={wordsRef}>
        <Prose ref={takesFocus ? start : undefined} text={question.prompt} variant="prompt" />
      </View>
      <LanguageTools prose={question.prompt} style={styles.tools} />
    </Card>
  );
});

/**
 * A question that fills the space it is given and scrolls within it. The caller owns the response
 * and decides when it is `revealed`. `above`, `hints` and children scroll with the question.
 * Given `onCrossOut`, each choice gets a key that toggles its id in `crossedOut`.
 */
export function QuestionView({ above, hints = [], submitted, children, ...inputProps }) {
  const { question, response, revealed } = inputProps;
  const { Input, docked } = INPUTS[question.type];
  const { scrollProps, scrollTo, scrollIntoView } = useScrollIntoView();
  const isCrowded = useCrowdedByCalculator();
  const isUnderFeedback = useShortScreen() && revealed && !above;
  const card = useRef(null);
  const words = useRef(null);

  // A panel leaves a short screen only a few lines, and they go to the words of the question.
  useEffect(() => {
    if (!isCrowded && !isUnderFeedback) return undefined;
    const frame = requestAnimationFrame(() =>
      scrollTo(card.current.offsetTop + words.current.offsetTop - space.sm),
    );
    return () => cancelAnimationFrame(frame);
  }, [isCrowded, isUnderFeedback, scrollTo]);

  return (
    <View key={question.id} testID={`question:${question.id}`} style={styles.view}>
      <ScreenBody {...scrollProps} keyboardShouldPersistTaps="always" contentStyle={styles.body}>
        {above}
        <Prompt question={question} takesFocus={!above} cardRef={card} wordsRef={words} />
        {hints.map((hint) => (
          <Hint key={hint} text={hint} onLayout={scrollIntoView} />
        ))}
        {!docked && (
          <Direction direction={directionOfText(question.prompt)}>
            <Input {...inputProps} />
          </Direction>
        )}
        {children}
      </ScreenBody>
      {!revealed && !isCrowded && (
        <ResponseProblem question={question} response={response} submitted={submitted} />
      )}
      {docked && !revealed && !isCrowded && <Input {...inputProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  body: { paddingTop: space.sm, paddingBottom: space.lg },
  prompt: { borderRadius: radii.prompt },
  tools: { marginTop: -space.sm, marginBottom: -space.sm, marginEnd: -space.sm },
});
