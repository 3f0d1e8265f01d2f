import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { OUTLINE, colors, lips, radii, space } from '@/theme';

import { AppText } from './AppText';
import { WritingRoot } from './Direction';
import { IconTile } from './IconTile';

/** The one dialog. It is open while mounted; children are its fields and buttons. */
export function Dialog({ icon, tone = 'accent', title, message, onClose, children }) {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <WritingRoot>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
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
        </KeyboardAvoidingView>
      </WritingRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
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
