import { useState } from 'react';

import { IconButton, SegmentedControl, Sheet } from '@/Components/Common';
import { showLanguage, useTranslation } from '@/i18n';

const LANGUAGES = [{ value: 'en', title: 'English' }];

export function GlobeButton() {
  const { t, language } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('language.title');

  function choose(tag) {
    showLanguage(tag);
    setOpen(false);
  }

  return (
    <>
      <IconButton icon="globe-outline" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <SegmentedControl label={title} options={LANGUAGES} value={language} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
