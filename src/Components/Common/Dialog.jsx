import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OUTLINE, colors, lips, radii, space } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

/** The one dialog. It is open while mounted; children are its fields and buttons. */
export function Dialog({ icon, tone = 'accent', title, message, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerStyle={styles.centered}
      >
        <View collapsable={false} onAccessibilityEscape={onClose} style={styles.dialog}>
          <View style={styles.heading}>
            {icon && <IconTile round icon={icon} tone={tone} size={64} />}
            <AppText role="heading" variant="section" centered>
              {title}
            </AppText>
            {message ? (
              <AppText color={colors.softInk} centered>
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: space.md,
    padding: space.gutter,
    borderRadius: radii.dialog,
    borderWidth: OUTLINE,
    borderBottomWidth: lips.feature,
    borderColor: colors.tan,
    backgroundColor: colors.page,
  },
  heading: { alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
});
