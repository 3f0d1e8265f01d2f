import { StyleSheet } from 'react-native';

import { Button, IconButton, ScreenFooter } from '@/Components/Common';
import { useCrowdedByCalculator } from '@/hooks/useRoom';
import { useTranslation } from '@/i18n';
import { lips, radii } from '@/theme';

export function StepControls({ isFirst, isLast, canReplay, onBack, onReplay, onNext }) {
  const { t } = useTranslation();
  const isCrowded = useCrowdedByCalculator();
  const key = { lip: lips.standard, radius: radii.control, style: styles.key };
  if (isCrowded) return null;

  return (
    <ScreenFooter style={styles.row}>
      <IconButton
        {...key}
        icon="arrow-back"
        label={t(isFirst ? 'common.back' : 'worked.previous')}
        onPress={onBack}
      />
      {onReplay && (
        <IconButton
          {...key}
          icon="refresh"
          label={t('worked.replay')}
          disabled={!canReplay}
          onPress={onReplay}
        />
      )}
      <Button
        title={t(isLast ? 'worked.startPractice' : 'worked.next')}
        onPress={onNext}
        style={styles.next}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { width: 52 },
  next: { flex: 1 },
});
