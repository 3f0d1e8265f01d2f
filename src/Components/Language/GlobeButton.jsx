import { useCallback, useState } from 'react';

import { IconButton } from '@/Components/Common';
import { useTranslation } from '@/i18n';

import { LanguageSheet } from './LanguageSheet';

/** `firstRun` leaves out the offer of a pack, which the Download screen is about to make. */
export function GlobeButton({ firstRun }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);

  return (
    <>
      <IconButton
        testID="globe"
        icon="globe-outline"
        label={t('language.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <LanguageSheet offersPack={!firstRun} onClose={close} />}
    </>
  );
}
