import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key, ProgressBar } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, lips, space } from '@/theme';

/** A tappable row with a count and, once there is a `share`, its bar and percentage. */
export function BarRow({ title, detail, share, gradient, ...props }) {
  const { formatPercent } = useTranslation();
  const hasBar = share !== undefined;

  return (
    <Key lip={lips.small} faceStyle={styles.face} {...props}>
      <View aria-hidden style={styles.words}>
        <AppText variant="label">{title}</AppText>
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
  figures: { flexDirection: 'row', gap: space.sm },
  detail: { flex: 1 },
});
