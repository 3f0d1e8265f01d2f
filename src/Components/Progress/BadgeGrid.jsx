import { StyleSheet, View } from 'react-native';

import { Section } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';

import { BadgeTile } from './BadgeTile';

const closeness = ({ awarded, progress, target }) => (awarded ? 2 : progress / target);

export function BadgeGrid({ badges }) {
  const { t } = useTranslation();
  const earned = badges.filter(({ awarded }) => awarded).length;
  const counts = { earned, total: badges.length };

  return (
    <Section
      title={t('progress.badges.title')}
      note={t(earned ? 'progress.badges.count' : 'progress.badges.none', counts)}
    >
      <View style={styles.grid}>
        {[...badges]
          .sort((a, b) => closeness(b) - closeness(a))
          .map((badge) => (
            <BadgeTile key={badge.id} {...badge} />
          ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
});
