import { IconButton } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';

const { open, close } = useCalculatorStore.getState();

export function CalculatorButton() {
  const { t } = useTranslation();
  const isOpen = useCalculatorStore((state) => state.isOpen);
  return (
    <IconButton
      icon={isOpen ? 'calculator' : 'calculator-outline'}
      tone={isOpen ? 'picked' : 'plain'}
      label={t('calculator.title')}
      aria-expanded={isOpen}
      onPress={() => (isOpen ? close() : open())}
    />
  );
}
