import { StyleSheet, View } from 'react-native';

import { AppText, LeftToRight } from '@/Components/Common';
import { colors, space } from '@/theme';

import { MathField } from '../MathField';

/** Small fields side by side, each `{ field, title, label?, placeholder? }`. */
export function NumberFields({ fields }) {
  return (
    <LeftToRight style={styles.row}>
      {fields.map(({ title, ...field }) => (
        <View key={field.field} style={styles.cell}>
          <MathField label={title} style={styles.field} {...field} />
          <AppText aria-hidden variant="captionBold" color={colors.softInk} centered>
            {title}
          </AppText>
        </View>
      ))}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  cell: { flex: 1 },
  field: { paddingHorizontal: space.xs, fontSize: 16, textAlign: 'center' },
});
