import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, column, space } from '@/theme';

/** A page that clears the status bar and the keyboard: a header, a ScreenBody, a ScreenFooter. */
export function Screen({ style, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScreenBody({ contentStyle, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      // A keyboard can then scroll a page that holds only text.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom: space.lg + bottom }, contentStyle]}
      {...props}
    />
  );
}

/** Pins the screen's main action above the home bar. */
export function ScreenFooter({ style, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { ...column, flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
