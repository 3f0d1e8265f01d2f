import { StyleSheet, View } from 'react-native';

import { AppText, IconTile } from '@/Components/Common';
import { colors, space } from '@/theme';

export function StatusRow({ icon, tone, title, titleVariant = 'header', detail }) {
  return (
    <View style={styles.row}>
      <IconTile optional round icon={icon} tone={tone} size={48} />
      <View style={styles.words}>
        <AppText variant={titleVariant}>{title}</AppText>
        {detail ? (
          <AppText variant="support" color={colors.softInk}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
