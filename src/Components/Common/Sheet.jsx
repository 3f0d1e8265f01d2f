import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { colors, column, radii, space } from '@/theme';

import { Header } from './Header';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScreenBody } from './Screen';

/**
 * A scrolling panel over the foot of the screen. It is open while mounted.
 * A `tall` one keeps its height as its content changes.
 */
export function Sheet({ title, tall, scrollRef, onClose, children }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[!tall && styles.grown, { minHeight: top + space.section }]}
      />
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, tall && styles.grown]}
      >
        <Header title={title}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Header>
        <ScreenBody ref={scrollRef}>{children}</ScreenBody>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  sheet: {
    ...column,
    flexShrink: 1,
    paddingTop: space.sm,
    borderTopStartRadius: radii.dialog,
    borderTopEndRadius: radii.dialog,
    backgroundColor: colors.page,
  },
});
