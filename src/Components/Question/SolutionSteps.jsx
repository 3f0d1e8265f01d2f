import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Direction } from '@/Components/Common';
import { Prose } from '@/Components/Math';
import { useTranslation } from '@/i18n';
import { directionOfText } from '@/i18n/bidi';
import { colors, radii, space } from '@/theme';

export const SolutionSteps = memo(function SolutionSteps({ steps }) {
  const { t, formatNumber } = useTranslation();
  const direction = directionOfText(steps.join());
  return (
    <Card testID="solution-steps" tone="well" style={styles.well}>
      <AppText role="heading" variant="eyebrow" color={colors.softInk}>
        {t('question.feedback.steps')}
      </AppText>
      {steps.map((step, index) => (
        <Direction key={index} direction={direction} style={styles.step}>
          {steps.length > 1 && (
            <AppText variant="bodyBold" color={colors.rust} style={styles.number}>
              {formatNumber(index + 1)}
            </AppText>
          )}
          <View style={styles.text}>
            <Prose text={step} />
          </View>
        </Direction>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  well: { borderRadius: radii.prompt, padding: space.md, gap: space.sm },
  step: { flexDirection: 'row', gap: space.sm },
  number: { minWidth: space.md },
  text: { flex: 1 },
});
