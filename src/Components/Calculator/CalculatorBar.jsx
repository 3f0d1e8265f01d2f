import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Key, SegmentedControl } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { BAR_TEXT_SCALE, colors, lips, radii, space } from '@/theme';

const TABS = ['scientific', 'graph'];
const ANGLES = ['deg', 'rad'];

const { close, showTab, toggleAngle, toggleExpanded } = useCalculatorStore.getState();

function AngleSwitch() {
  const { t } = useTranslation();
  const angle = useCalculatorStore((state) => state.angle);
  return (
    <Key
      label={t(`calculator.angle.${angle}.switch`)}
      lip={lips.small}
      radius={radii.small}
      onPress={toggleAngle}
      faceStyle={styles.switch}
    >
      {ANGLES.map((each) => (
        <AppText
          key={each}
          variant={each === angle ? 'captionBold' : 'caption'}
          color={each === angle ? colors.white : colors.softInk}
          centered
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={[styles.angle, each === angle && styles.chosen]}
        >
          {t(`calculator.angle.${each}.short`)}
        </AppText>
      ))}
    </Key>
  );
}

export function CalculatorBar({ isDocked }) {
  const { t } = useTranslation();
  const tab = useCalculatorStore((state) => state.tab);
  const isExpanded = useCalculatorStore((state) => state.isExpanded);
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label={t('calculator.tabs.label')}
        options={TABS.map((value) => ({ value, title: t(`calculator.tabs.${value}`) }))}
        value={tab}
        onChange={showTab}
        maxFontSizeMultiplier={1}
        style={styles.tabs}
      />
      <AngleSwitch />
      {isDocked && (
        <>
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={t(isExpanded ? 'calculator.shrink' : 'calculator.expand')}
            onPress={toggleExpanded}
          />
          <IconButton icon="close" label={t('calculator.close')} onPress={close} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, padding: space.xs },
  tabs: { flex: 1, flexWrap: 'nowrap', gap: space.xs, marginEnd: space.xs },
  switch: { alignItems: 'stretch', overflow: 'hidden' },
  angle: { flexGrow: 1, paddingHorizontal: space.sm },
  chosen: { backgroundColor: colors.blue },
});
