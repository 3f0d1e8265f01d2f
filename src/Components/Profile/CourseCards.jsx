import { usePackState } from '@/hooks/useCourse';
import { usePackDownload } from '@/hooks/usePackDownload';
import { useTranslation } from '@/i18n';
import { ENGLISH } from '@/i18n/languages';

import { CourseCard } from './CourseCard';
import { Remark } from './Remark';

/** Every pack on the device, after the one that the interface's language calls for. */
export function CourseCards() {
  const { t, language } = useTranslation();
  const packs = usePackState((state) => state.packs);
  const isComplete = usePackState((state) => state.complete);
  const wanted = usePackDownload(language).language;
  // Every pack holds the English too.
  const offered = wanted === ENGLISH && isComplete ? [] : [wanted];
  const languages = [...new Set([...offered, ...packs.map((pack) => pack.language)])];

  return (
    <>
      {wanted !== language && <Remark>{t('language.pack.none')}</Remark>}
      {languages.map((tag) => (
        <CourseCard key={tag} language={tag} />
      ))}
    </>
  );
}
