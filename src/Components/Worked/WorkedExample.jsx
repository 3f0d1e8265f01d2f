import { useEffect, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenBody } from '@/Components/Common';
import { Figure } from '@/Components/Figure';
import { useSpoken, warmProse } from '@/Components/Math';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_COLUMN_WIDTH, space } from '@/theme';

import { EarlierLines } from './EarlierLines';
import { StepCard } from './StepCard';
import { StepControls } from './StepControls';
import { figureAt, mathAsProse, stepAsProse } from './steps';
import { useFollowStep } from './useFollowStep';

const TALL_SCREEN = 780;

export function WorkedExample({ steps, index, onIndexChange, onBack, onDone, onOpenCalculator }) {
  const spoken = useSpoken();
  const screen = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const [replays, setReplays] = useState(0);
  const [returnedTo, setReturnedTo] = useState(null);
  const { scrollRef, cardRef, follow, letGo } = useFollowStep(
    `${index} ${replays}`,
    !reducedMotion,
  );
  useAnnouncement(spoken(stepAsProse(steps[index])));

  useEffect(() => {
    warmProse(steps.flatMap((step) => [mathAsProse(step), step.caption]));
  }, [steps]);

  const goTo = (target) => {
    setReturnedTo(target < index ? target : null);
    onIndexChange(target);
  };
  const replay = () => {
    setReturnedTo(null);
    setReplays(replays + 1);
  };

  const isFirst = index === 0;
  const isLast = index === steps.length - 1;
  const width = Math.min(screen.width, MAX_COLUMN_WIDTH) - 2 * space.lg;
  const figure = figureAt(steps, index);
  // Where earlier lines would push the figure out of sight, they go above it.
  const hasRoomUnderFigure = screen.height >= TALL_SCREEN && !figure?.goal;
  const earlierLines = !isFirst && <EarlierLines steps={steps} count={index} width={width} />;
  // A challenge reads from the top: what to do, the goal, the graph, and the slider by the thumb.
  const isChallenge = Boolean(steps[index].figure?.goal);
  const card = (
    <StepCard
      ref={cardRef}
      steps={steps}
      index={index}
      width={width}
      take={replays}
      still={reducedMotion || returnedTo === index}
      onOpenCalculator={onOpenCalculator}
    />
  );

  return (
    <>
      <ScreenBody
        ref={scrollRef}
        onLayout={follow}
        onContentSizeChange={follow}
        contentStyle={styles.body}
      >
        {!hasRoomUnderFigure && earlierLines}
        {isChallenge && card}
        {figure && (
          <View onStartShouldSetResponderCapture={letGo}>
            <Figure figure={figure} />
          </View>
        )}
        {hasRoomUnderFigure && earlierLines}
        {!isChallenge && card}
      </ScreenBody>
      <StepControls
        isFirst={isFirst}
        isLast={isLast}
        canReplay={Boolean(steps[index].math)}
        onBack={() => (isFirst ? onBack() : goTo(index - 1))}
        onReplay={reducedMotion ? undefined : replay}
        onNext={() => (isLast ? onDone() : goTo(index + 1))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingTop: space.sm, paddingBottom: space.sm },
});
