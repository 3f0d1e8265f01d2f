import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, column, radii, space } from '@/theme';

const ICONS = {
  Learn: 'book',
  Practice: 'barbell',
  Tests: 'timer',
  Progress: 'stats-chart',
  Profile: 'person',
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const color = selected ? colors.rustDark : colors.softInk;
          return (
            <Key
              key={key}
              role="tab"
              label={t(`tabs.${name}`)}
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
              </View>
              <AppText
                variant={selected ? 'captionBold' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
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
  tab: { flex: 1 },
  iconPill: { paddingHorizontal: 14, paddingVertical: space.xs, borderRadius: radii.pill },
  selectedPill: { backgroundColor: colors.rustTint },
});
