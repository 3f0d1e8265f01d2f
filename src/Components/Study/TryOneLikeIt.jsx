import { StyleSheet } from 'react-native';

import { Button } from '@/Components/Common';
import { templateIdOf } from '@/course';
import { useAction } from '@/hooks/useAction';
import { useOpened } from '@/hooks/useOpened';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

/** Offers the same template with other numbers, unless it has none to spare. */
export function TryOneLikeIt({ questionId, onTry }) {
  const { t } = useTranslation();
  const { extras } = useServices();
  const findVariant = () => extras.freshVariant(templateIdOf(questionId), questionId);
  const { opened: variantId, error } = useOpened(findVariant);
  // The search waits behind the answer's save, so a quick tap can get here first.
  const trying = useAction(
    () => variantId ?? findVariant(),
    (id) => id && onTry(id),
  );
  if (variantId === null || error) return null;

  return (
    <Button
      compact
      tone="plain"
      title={t('plan.review.tryOne')}
      onPress={() => trying.run()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%' },
});
