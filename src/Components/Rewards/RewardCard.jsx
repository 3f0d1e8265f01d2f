import { StyleSheet, View } from 'react-native';

import { BadgeArt } from '@/Components/Art';
import { AppText, Card, IconTile } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, radii, space } from '@/theme';

const ICONS = { streak: 'flame', level: 'star' };

/** What there is to celebrate in the rewards for one action. */
export function momentsIn({ badgeIds, newLevel, newStreak }) {
  return [
    ...badgeIds.map((badgeId) => ({ key: badgeId, kind: 'badge', badgeId })),
    newLevel && { key: `level:${newLevel}`, kind: 'level', count: newLevel },
    newStreak && { key: `streak:${newStreak}`, kind: 'streak', count: newStreak },
  ].filter(Boolean);
}

export function momentWords({ kind, badgeId, count }, t) {
  return {
    occasion: t(`rewards.occasion.${kind}`),
    title: badgeId ? t(`badges.${badgeId}.title`) : t(`rewards.${kind}`, { count }),
  };
}

export function RewardCard({ moment }) {
  const { t } = useTranslation();
  const { occasion, title } = momentWords(moment, t);

  return (
    <Card accessible tone="accent" style={styles.card}>
      {moment.badgeId ? (
        <BadgeArt id={moment.badgeId} size={40} />
      ) : (
        <IconTile round icon={ICONS[moment.kind]} tone="rust" size={40} />
      )}
      <View style={styles.words}>
        <AppText variant="eyebrow" color={colors.rustDark}>
          {occasion}
        </AppText>
        <AppText variant="label">{title}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.prompt,
  },
  words: { flex: 1 },
});
