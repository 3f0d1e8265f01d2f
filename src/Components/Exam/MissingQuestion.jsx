import { Button, EmptyState, ScreenBody } from '@/Components/Common';
import { usePackState } from '@/hooks/useCourse';
import { useWithCourse } from '@/hooks/useWithCourse';
import { useTranslation } from '@/i18n';

const stayHere = () => {};

/** Stands where a question was, after it has left the course or the course has left the phone. */
export function MissingQuestion({ above }) {
  const { t } = useTranslation();
  const hasCourse = usePackState((state) => state.complete);
  const withCourse = useWithCourse();

  return (
    <ScreenBody>
      {above}
      <EmptyState
        icon="document-outline"
        title={t('exam.missing.title')}
        message={t('exam.missing.message')}
      >
        {!hasCourse && (
          <Button
            icon="download"
            title={t('exam.missing.download')}
            onPress={() => withCourse(stayHere)}
          />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
