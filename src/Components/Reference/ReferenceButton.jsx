import { useState } from 'react';

import { IconButton } from '@/Components/Common';
import { useTranslation } from '@/i18n';

import { ReferenceSheet } from './ReferenceSheet';

export function ReferenceButton() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="shapes-outline"
        label={t('reference.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ReferenceSheet onClose={() => setOpen(false)} />}
    </>
  );
}
