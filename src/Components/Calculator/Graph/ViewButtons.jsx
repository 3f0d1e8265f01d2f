import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { HOME_VIEW, zoomed } from '@/calculator/viewport';
import { IconButton } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { MIN_TARGET, space } from '@/theme';

export const RAIL_WIDTH = MIN_TARGET + 2 * space.xs;
const GAP = 3;

const { moveView, setView } = useCalculatorStore.getState();

/** The keys beside the plot: as many as its height has room for. */
export const ViewButtons = memo(function ViewButtons({ size, isWindowOpen, onWindow }) {
  const { t } = useTranslation();
  const zoomBy = (scale) => () => moveView(size, (shown) => zoomed(shown, scale));
  const buttons = [
    { name: 'zoomIn', icon: 'add', onPress: zoomBy(2) },
    { name: 'zoomOut', icon: 'remove', onPress: zoomBy(1 / 2) },
    { name: 'reset', icon: 'home-outline', onPress: () => setView(HOME_VIEW) },
    {
      name: 'window',
      icon: 'crop-outline',
      onPress: onWindow,
      tone: isWindowOpen ? 'picked' : 'plain',
      'aria-expanded': isWindowOpen,
    },
  ];

  return (
    <View style={styles.rail}>
      {buttons
        .slice(0, Math.floor((size.height + GAP) / (MIN_TARGET + GAP)))
        .map(({ name, ...button }) => (
          <IconButton key={name} label={t(`calculator.view.${name}`)} {...button} />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, gap: GAP, justifyContent: 'center', paddingHorizontal: space.xs },
});
