import { LinkCard, Notice } from '@/Components/Common';
import { useTestWords } from '@/Components/Exam/useTestWords';
import { useDateWords } from '@/Components/Plan/useDateWords';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { readReport } from '@/services/advice/readReport';

import { writeReport } from './writeReport';

export function ShareProgress() {
  const words = { ...useTestWords(), ...useDateWords() };
  const { t } = words;
  const services = useServices();
  const sharing = useAction(async () =>
    services.share(writeReport(await readReport(services), words)),
  );

  return (
    <>
      <LinkCard
        icon="share-social"
        title={t('plan.report.share')}
        detail={t('plan.report.about')}
        onPress={() => sharing.run()}
      />
      {sharing.error && <Notice text={t('plan.report.failed')} />}
    </>
  );
}
