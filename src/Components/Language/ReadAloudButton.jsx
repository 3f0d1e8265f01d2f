import { IconButton } from '@/Components/Common';
import { useSpoken } from '@/Components/Math';
import { useReadAloud } from '@/hooks/useReadAloud';
import { useTranslation } from '@/i18n';

export function ReadAloudButton({ prose, voice, inEnglish }) {
  const { t } = useTranslation();
  const spoken = useSpoken({ inEnglish });
  const { isReading, toggle } = useReadAloud(spoken(prose), voice);

  return (
    <IconButton
      icon={isReading ? 'stop' : 'volume-high'}
      tone={isReading ? 'picked' : 'plain'}
      label={t(isReading ? 'common.stopReading' : 'common.readAloud')}
      onPress={toggle}
    />
  );
}
