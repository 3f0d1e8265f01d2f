import { StyleSheet } from 'react-native';

import { Button } from '@/Components/Common';
import { templateIdOf } from '@/course';
import { useOpened } from '@/hooks/useOpened';
import { useTranslation } from '@/i18n';

/** Offers the same template with other numbers, unless it has none to spare. */
export function TryOneLikeIt({ questionId, onTry }) {
  const { t } = useTranslation();
  const { opened: variantId, error } = useOpened(({ extras }) =>
    extras.freshVariant(templateIdOf(questionId), questionId),
  );
  if (variantId === null || error) return null;

  return (
    <Button
      compact
      tone="plain"
      title={t('plan.review.tryOne')}
      onPress={() => variantId && onTry(variantId)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%' },
});
