import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { colors, radii, space } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Key } from './Key';

/** A card that leads somewhere, or opens and closes when it is given `expanded`. */
export function LinkCard({ icon, title, detail, expanded, tone = 'cream', ...props }) {
  const { t } = useTranslation();
  const fold = expanded ? 'chevron-up' : 'chevron-down';

  return (
    <Key
      label={t('common.titleAndDetail', { title, detail })}
      aria-expanded={expanded}
      tone={tone}
      radius={radii.card}
      faceStyle={styles.face}
      {...props}
    >
      <IconTile optional round icon={icon} size={48} />
      <View style={styles.words}>
        <AppText variant="header">{title}</AppText>
        <AppText variant="support" color={colors.softInk}>
          {detail}
        </AppText>
      </View>
      <Icon
        name={expanded === undefined ? 'chevron-forward' : fold}
        size={20}
        color={colors.rust}
      />
    </Key>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: space.md, padding: space.md },
  words: { flex: 1 },
});
