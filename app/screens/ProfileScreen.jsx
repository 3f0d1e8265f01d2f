import { BackupCard } from '@/Components/Backup/BackupCard';
import { DeletionNotice } from '@/Components/Backup/DeletionNotice';
import { Card, Section } from '@/Components/Common';
import { TabScreen } from '@/Components/Navigation/TabScreen';
import { PlanLink } from '@/Components/Plan/PlanLink';
import { About } from '@/Components/Profile/About';
import { CourseCards } from '@/Components/Profile/CourseCards';
import { DeleteAccount } from '@/Components/Profile/DeleteAccount';
import { StatusRow } from '@/Components/Profile/StatusRow';
import { useProfile } from '@/hooks/useProfile';
import { useTranslation } from '@/i18n';

export function ProfileScreen() {
  const { t, formatDate } = useTranslation();
  const profile = useProfile();
  // After a delete, until Welcome takes over.
  if (!profile) return null;
  const date = formatDate(new Date(profile.createdAt), { year: 'numeric', month: 'long' });

  return (
    <TabScreen>
      <Card tone="cream">
        <StatusRow
          icon="person"
          tone="rust"
          title={profile.username}
          titleVariant="section"
          detail={t('profile.since', { date })}
        />
      </Card>
      <DeletionNotice onlyUnfinished />
      <PlanLink />
      <Section title={t('backup.title')}>
        <BackupCard profile={profile} />
      </Section>
      <Section title={t('profile.course.title')}>
        <CourseCards />
      </Section>
      <About />
      <DeleteAccount profile={profile} />
    </TabScreen>
  );
}
