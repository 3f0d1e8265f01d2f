import { AppText } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors } from '@/theme';

export function ScaleNote({ figure }) {
  const { t } = useTranslation();
  if (!figure.notToScale) return null;
  return (
    <AppText variant="support" color={colors.softInk} centered>
      {t('solid.notToScale')}
    </AppText>
  );
}
