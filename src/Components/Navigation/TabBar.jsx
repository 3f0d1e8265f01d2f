import { Platform, StyleSheet, View } from 'react-native';

import { AppText, Icon, Key } from '@/Components/Common';
import { useBackupNeedsAttention } from '@/hooks/useBackup';
import { useTranslation } from '@/i18n';
import { BAR_TEXT_SCALE, OUTLINE, colors, column, radii, space } from '@/theme';

const ICONS = {
  Learn: 'book',
  Practice: 'barbell',
  Tests: 'timer',
  Progress: 'stats-chart',
  Profile: 'person',
};
// iOS has no tab trait, and would read a tab as plain text.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const backupNeedsAttention = useBackupNeedsAttention();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const color = selected ? colors.rustDark : colors.softInk;
          const title = t(`tabs.${name}`);
          const detail = name === 'Profile' && backupNeedsAttention && t('backup.needsAttention');
          return (
            <Key
              key={key}
              role={TAB_ROLE}
              label={detail ? t('common.titleAndDetail', { title, detail }) : title}
              aria-selected={selected}
              tone={null}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.iconPill, selected && styles.selectedPill]}>
                <Icon
                  name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={22}
                  color={color}
                />
                {detail && <View style={styles.dot} />}
              </View>
              <AppText
                variant={selected ? 'captionBold' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {title}
              </AppText>
            </Key>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: OUTLINE, borderColor: colors.tan, backgroundColor: colors.white },
  tabs: { ...column, flexDirection: 'row', paddingVertical: 6 },
  // A long name takes room from the short ones.
  tab: { flexGrow: 1, flexShrink: 1, minWidth: 52 },
  iconPill: { paddingHorizontal: 14, paddingVertical: space.xs, borderRadius: radii.pill },
  dot: {
    position: 'absolute',
    top: 0,
    end: 8,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.red,
  },
  selectedPill: { backgroundColor: colors.rustTint },
});
