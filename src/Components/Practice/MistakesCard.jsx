import { useNavigation } from '@react-navigation/native';

import { LinkCard } from '@/Components/Common';
import { useStored } from '@/hooks/useStored';
import { useTranslation } from '@/i18n';

export function MistakesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStored('openMistakeCount', async ({ practice }) => {
    const mistakes = await practice.openMistakes();
    return mistakes.length;
  });
  const detail = count ? t('practice.mistakes.open', { count }) : t('practice.mistakes.none');

  return (
    <LinkCard
      icon="refresh"
      tone={count ? 'feature' : 'cream'}
      title={t('practice.mistakes.title')}
      detail={count === undefined ? ' ' : detail}
      onPress={() => navigation.navigate('Mistakes')}
    />
  );
}
