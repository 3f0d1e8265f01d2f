import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key, ProgressBar } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, lips, space } from '@/theme';

import { RatingPill } from './RatingPill';

/** A tappable row with a count and, once there is a `share`, its bar and percentage. */
export function BarRow({ label, title, detail, rating, share, gradient, ...props }) {
  const { t, formatPercent } = useTranslation();
  const hasBar = share !== undefined;
  const spoken = rating
    ? t('common.titleAndDetail', { title: label, detail: t(`plan.mastery.${rating}`) })
    : label;

  return (
    <Key label={spoken} lip={lips.small} faceStyle={styles.face} {...props}>
      <View aria-hidden style={styles.words}>
        <View style={styles.heading}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {rating && <RatingPill rating={rating} />}
        </View>
        {hasBar && <ProgressBar share={share} gradient={gradient} height={14} />}
        <View style={styles.figures}>
          <AppText variant="support" color={colors.softInk} style={styles.detail}>
            {detail}
          </AppText>
          {hasBar && <AppText variant="supportBold">{formatPercent(share)}</AppText>}
        </View>
      </View>
      <Icon name="chevron-forward" size={20} color={colors.rust} />
    </Key>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: space.sm, padding: space.md },
  words: { flex: 1, gap: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  figures: { flexDirection: 'row', gap: space.sm },
  detail: { flex: 1 },
});
