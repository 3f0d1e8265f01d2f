import { Linking, StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Sheet } from '@/Components/Common';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import english from '@/i18n/locales/en.json';
import { space } from '@/theme';

export function PrivacySheet({ onClose }) {
  const { t } = useTranslation();
  const { privacyUrl } = useServices().about;

  return (
    <Sheet title={t('privacy.title')} onClose={onClose}>
      <Card tone="cream">
        <AppText>{t('privacy.summary')}</AppText>
      </Card>
      {Object.keys(english.privacy.sections).map((section) => (
        <View key={section} style={styles.section}>
          <AppText role="heading" variant="title">
            {t(`privacy.sections.${section}.title`)}
          </AppText>
          <AppText>{t(`privacy.sections.${section}.body`)}</AppText>
        </View>
      ))}
      <Button
        role="link"
        tone="cream"
        icon="open-outline"
        title={t('profile.about.website')}
        onPress={() => Linking.openURL(privacyUrl)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
});
