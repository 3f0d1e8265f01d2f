import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LeftToRight } from '@/Components/Common';
import { Prose, useSpoken, useTypesetter } from '@/Components/Math';
import { space } from '@/theme';
import { layOutStep } from '@/typeset/working';

import { MovingLine } from './MovingLine';
import { mathAsProse, typesetStep } from './steps';

/** A line gets smaller, down to the least of these, before it is broken. */
const FONT_SIZE = { most: 24, least: 17 };

function fit(formulas, width, fontScale) {
  if (formulas.length === 0) return null;
  const unbroken = width / Math.max(...formulas.map((formula) => formula.width));
  const [least, most] = [FONT_SIZE.least * fontScale, FONT_SIZE.most * fontScale];
  const size = Math.max(least, Math.min(most, Math.floor(unbroken)));
  const formula = layOutStep(formulas, width / size);
  return { ...formula, size: Math.min(size, width / formula.width) };
}

export function StepMath({ previous, step, width, still }) {
  const typesetter = useTypesetter();
  const spoken = useSpoken();
  const { fontScale } = useWindowDimensions();

  const [before, after] = useMemo(
    () => [previous, step].map((one) => one && fit(typesetStep(one, typesetter), width, fontScale)),
    [previous, step, typesetter, width, fontScale],
  );

  if (!after) return <Prose text={mathAsProse(step)} centered />;
  return (
    <LeftToRight accessible role="math" aria-label={spoken(mathAsProse(step))} style={styles.stage}>
      <MovingLine before={before} after={after} still={still} />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  stage: {
    minHeight: 52,
    paddingTop: space.sm,
    paddingBottom: space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
