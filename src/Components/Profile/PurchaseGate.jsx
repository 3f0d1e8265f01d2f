import { Linking } from 'react-native';

import { Button, EmptyState, Screen, ScreenBody, ScreenFooter } from '@/Components/Common';
import { usePurchase } from '@/hooks/usePurchase';
import { useTranslation } from '@/i18n';

export function PurchaseGate({ children }) {
  const { t } = useTranslation();
  const { isNotOwned, storeUrl, checkAgain } = usePurchase();
  if (!isNotOwned) return children;

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="storefront"
          title={t('profile.notOwned.title')}
          message={t('profile.notOwned.message')}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button title={t('profile.notOwned.openStore')} onPress={() => Linking.openURL(storeUrl)} />
        <Button tone="cream" title={t('profile.notOwned.checkAgain')} onPress={checkAgain} />
      </ScreenFooter>
    </Screen>
  );
}
