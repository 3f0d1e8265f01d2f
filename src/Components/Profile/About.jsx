import { useState } from 'react';

import { AppText, Card, LinkCard, Section } from '@/Components/Common';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';

import { PrivacySheet } from './PrivacySheet';
import { Remark } from './Remark';

export function About() {
  const { t } = useTranslation();
  const { appVersion } = useServices().about;
  const [readingPolicy, setReadingPolicy] = useState(false);

  return (
    <Section title={t('profile.about.title')}>
      <LinkCard
        icon="shield-checkmark"
        title={t('privacy.title')}
        detail={t('profile.about.privacyDetail')}
        onPress={() => setReadingPolicy(true)}
      />
      <Card>
        <AppText variant="label">{t('profile.about.version', { version: appVersion })}</AppText>
        <Remark>{t('profile.about.original')}</Remark>
        <Remark>{t('language.modelTranslated')}</Remark>
        <Remark>{t('common.trademark')}</Remark>
      </Card>
      {readingPolicy && <PrivacySheet onClose={() => setReadingPolicy(false)} />}
    </Section>
  );
}
