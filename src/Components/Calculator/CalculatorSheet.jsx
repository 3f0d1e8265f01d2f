import { useEffect } from 'react';
import {
  ActivityIndicator,
  BackHandler,
  Platform,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLargeText } from '@/hooks/useRoom';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { OUTLINE, colors, column } from '@/theme';

import { CalculatorBar } from './CalculatorBar';
import { useCalculatorTabs } from './loadCalculator';

// The least that holds the bar, one result, the entry and the keypad.
const SHORTEST = { usual: 340, largeText: 360 };
const SHARE_OF_SCREEN = 0.58;

const { close, showTab } = useCalculatorStore.getState();

function Panel({ isDocked, style, ...props }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const tabs = useCalculatorTabs();
  return (
    <View
      role="region"
      aria-label={t('calculator.title')}
      style={[styles.panel, { paddingBottom: bottom }, style]}
      {...props}
    >
      <View style={styles.column}>
        <CalculatorBar isDocked={isDocked} />
        {tabs ? (
          <tabs.CurrentTab />
        ) : (
          <ActivityIndicator
            aria-label={t('calculator.loading')}
            color={colors.rust}
            style={styles.fill}
          />
        )}
      </View>
    </View>
  );
}

function closeOnBackButton() {
  if (Platform.OS !== 'android') return undefined;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => listener.remove();
}

function OpenSheet() {
  const isExpanded = useCalculatorStore((state) => state.isExpanded);
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom;
  const shortest = useLargeText() ? SHORTEST.largeText : SHORTEST.usual;
  const height = Math.max(shortest, Math.round(SHARE_OF_SCREEN * room)) + bottom;
  useEffect(() => closeOnBackButton(), []);

  return (
    <Panel
      isDocked
      accessibilityViewIsModal={isExpanded}
      // A flattened view is no parent of its children, and would miss VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={close}
      style={isExpanded ? [styles.expanded, { top }] : [styles.docked, { height }]}
    />
  );
}

function DockedSheet() {
  const isOpen = useCalculatorStore((state) => state.isOpen);
  useEffect(() => close, []);
  return isOpen ? <OpenSheet /> : null;
}

function FullSheet() {
  useEffect(() => showTab(), []);
  return <Panel style={styles.fill} />;
}

/**
 * The calculator, docked under a screen's content while it is open: render it last in the Screen.
 * It closes when that screen goes. With `full` it is always shown, and fills its parent.
 */
export function CalculatorSheet({ full }) {
  return full ? <FullSheet /> : <DockedSheet />;
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.cream1 },
  column: { ...column, flex: 1 },
  fill: { flex: 1 },
  docked: { borderTopWidth: OUTLINE, borderColor: colors.tan },
  expanded: { position: 'absolute', bottom: 0, start: 0, end: 0 },
});
