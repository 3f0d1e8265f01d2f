import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common';
import { OUTLINE, radii, space, tones } from '@/theme';

const SOLID = { picked: 'blue', right: 'green', wrong: 'red' };

/** The letter or number beside an option or a step. It is filled in once the option is picked. */
export function Marker({ text, tone = 'plain', square }) {
  const { face, edge, ink } = tones[SOLID[tone] ?? tone];
  return (
    <View
      style={[styles.marker, square && styles.square, { backgroundColor: face, borderColor: edge }]}
    >
      <AppText variant="supportBold" color={ink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    borderWidth: OUTLINE,
  },
  square: { borderRadius: space.sm },
});
