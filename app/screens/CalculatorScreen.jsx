import { CalculatorSheet } from '@/Components/Calculator';
import { Header, Screen } from '@/Components/Common';
import { useTranslation } from '@/i18n';

export function CalculatorScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('practice.calculator.title')} onBack={navigation.goBack} />
      <CalculatorSheet full />
    </Screen>
  );
}
