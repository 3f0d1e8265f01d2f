import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import { AppText } from './AppText';

export function Section({ title, note, children }) {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {note ? (
          <AppText variant="support" color={colors.softInk}>
            {note}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.sm },
});
