import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card } from '@/Components/Common';
import { LanguageTools } from '@/Components/Language/LanguageTools';
import { Prose } from '@/Components/Math';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, radii, space } from '@/theme';

import { StepMath } from './StepMath';
import { stepAsProse } from './steps';

const INSET = 2 * (space.lg + OUTLINE);

/** One step, `width` points wide: its caption over its math. A new `take` plays the move again. */
export function StepCard({ ref, steps, index, width, take, still, onOpenCalculator }) {
  const { t } = useTranslation();
  const step = steps[index];

  return (
    <Card ref={ref} testID="worked-step" style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="eyebrow" color={colors.rust} style={styles.position}>
          {t('worked.position', { step: index + 1, total: steps.length })}
        </AppText>
        <LanguageTools prose={stepAsProse(step)} style={styles.tools} />
      </View>
      <Prose text={step.caption} />
      {step.math && (
        <StepMath
          key={`${index} ${take}`}
          previous={steps.slice(0, index).findLast((earlier) => earlier.math)}
          step={step}
          width={width - INSET}
          still={still}
        />
      )}
      {step.calculator && (
        <Button
          compact
          tone="cream"
          icon="calculator-outline"
          title={t('worked.tryCalculator')}
          onPress={() => onOpenCalculator(step.calculator)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  position: { flexGrow: 1 },
  tools: { marginVertical: -6, marginEnd: -space.sm },
  card: {
    borderRadius: radii.prompt,
    paddingVertical: space.md,
    gap: space.xs,
    overflow: 'hidden',
  },
});
