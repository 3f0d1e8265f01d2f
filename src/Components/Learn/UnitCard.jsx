import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, Key, ProgressBar } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, lips, radii, space } from '@/theme';

import { UNIT_ICONS } from './unitIcons';

export function UnitCard({ unit, number, onPress }) {
  const { t, formatPercent } = useTranslation();
  const title = t(unit.titleKey);
  const percent = formatPercent(unit.share);
  const complete = unit.share === 1;

  return (
    <Key
      label={t('learn.unitLabel', { title, percent })}
      tone="feature"
      lip={lips.feature}
      radius={radii.card}
      onPress={onPress}
      faceStyle={styles.face}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="eyebrow" color={colors.softInk}>
            {t('learn.unitEyebrow', { number, count: unit.lessons.length })}
          </AppText>
          <AppText variant="title">{title}</AppText>
        </View>
        <IconTile
          optional
          icon={complete ? 'checkmark-done' : UNIT_ICONS[unit.id]}
          tone={complete ? 'right' : 'accent'}
          size={56}
        />
      </View>
      <AppText variant="support" color={colors.softInk}>
        {t(`learn.about.${unit.id}`)}
      </AppText>
      <View aria-hidden style={styles.row}>
        <ProgressBar share={unit.share} gradient={complete ? 'green' : 'rust'} style={styles.bar} />
        <AppText variant="label" color={complete ? colors.green : colors.rust}>
          {percent}
        </AppText>
      </View>
    </Key>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'stretch', gap: space.md, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  bar: { flex: 1 },
});
