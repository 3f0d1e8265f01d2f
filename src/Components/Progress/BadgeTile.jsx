import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeArt } from '@/Components/Art';
import { AppText, Card, Pill, ProgressBar } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, lips, radii, space } from '@/theme';

export const BadgeTile = memo(function BadgeTile({ id, awarded, progress, target }) {
  const { t } = useTranslation();
  const tally = t('common.outOf', { part: progress, whole: target });

  return (
    <Card accessible tone={awarded ? 'accent' : 'cream'} style={styles.tile}>
      <View style={[styles.ring, awarded ? styles.earnedRing : styles.faded]}>
        <BadgeArt id={id} size={48} />
      </View>
      <AppText variant="supportBold" centered>
        {t(`badges.${id}.title`)}
      </AppText>
      <AppText variant="caption" color={colors.softInk} centered style={styles.condition}>
        {t(`badges.${id}.condition`, { count: target })}
      </AppText>
      {awarded && <Pill icon="checkmark" tone="green" text={t('progress.badges.earned')} />}
      {!awarded && (
        <>
          <ProgressBar label={tally} share={progress / target} height={12} style={styles.bar} />
          <AppText variant="captionBold" color={colors.softInk}>
            {tally}
          </AppText>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: '48%',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.control,
    borderBottomWidth: lips.standard,
  },
  ring: {
    padding: 10,
    borderRadius: radii.pill,
    borderWidth: OUTLINE,
    borderColor: colors.tan,
    backgroundColor: colors.white,
  },
  earnedRing: { borderColor: colors.rustDark },
  faded: { opacity: 0.45 },
  condition: { flexGrow: 1, marginBottom: space.xs },
  bar: { alignSelf: 'stretch' },
});
