import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** Says why there is nothing to show. Children are what to do next. */
export function EmptyState({ icon, tone, title, message, style, children }) {
  return (
    <View style={[styles.state, style]}>
      <IconTile round icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText color={colors.softInk} centered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
});
