import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Key } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

const DATE = { year: 'numeric', month: 'short', day: 'numeric' };

function useWords(side, { username, xp, lessonsDone, lastActiveDate }) {
  const { t, formatDate } = useTranslation();
  const date = lastActiveDate && formatDate(parseISO(lastActiveDate), DATE);
  return {
    side: t(`backup.choice.${side}`),
    username,
    xp: t('backup.choice.xp', { xp }),
    lessons: t('backup.choice.lessons', { count: lessonsDone }),
    lastActive: date ? t('backup.choice.lastActive', { date }) : t('backup.choice.neverActive'),
  };
}

function Lines({ words }) {
  return (
    <>
      <AppText variant="eyebrow" color={colors.softInk} centered>
        {words.side}
      </AppText>
      <AppText variant="title" color={colors.rust} centered>
        {words.xp}
      </AppText>
      <AppText variant="supportBold" centered>
        {words.lessons}
      </AppText>
      <AppText variant="support" color={colors.softInk} centered>
        {words.lastActive}
      </AppText>
      <AppText variant="support" color={colors.softInk} numberOfLines={1}>
        {words.username}
      </AppText>
    </>
  );
}

export function BackupSummary({ summary }) {
  return (
    <Card style={styles.lines}>
      <Lines words={useWords('backup', summary)} />
    </Card>
  );
}

/** `side` is 'phone' or 'backup'. */
export function ProgressOption({ side, summary, picked, ...props }) {
  const { t } = useTranslation();
  const words = useWords(side, summary);

  return (
    <Key
      role="radio"
      aria-checked={picked}
      label={t('backup.choice.spoken', words)}
      tone={picked ? 'picked' : 'plain'}
      faceStyle={styles.lines}
      {...props}
    >
      <Icon
        name={picked ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={picked ? colors.blue : colors.fieldOutline}
      />
      <Lines words={words} />
    </Key>
  );
}

const styles = StyleSheet.create({
  lines: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
