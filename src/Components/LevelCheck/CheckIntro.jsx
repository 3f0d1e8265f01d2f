import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, Header, Screen, ScreenBody, ScreenFooter } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { MOST_CHECK_QUESTIONS } from '@/rules/advice/levelCheck';

export function CheckIntro({ onStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <Header title={t('plan.check.title')} onBack={navigation.goBack} />
      <ScreenBody>
        <EmptyState
          icon="compass"
          title={t('plan.check.size', { count: MOST_CHECK_QUESTIONS })}
          message={t('plan.check.about')}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button title={t('plan.check.start')} onPress={onStart} />
      </ScreenFooter>
    </Screen>
  );
}
