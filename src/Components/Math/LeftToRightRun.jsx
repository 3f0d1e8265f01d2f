import { StyleSheet, Text, View } from 'react-native';

import { LeftToRight } from '@/Components/Common';

/** Word boxes that keep their own order in a right-to-left sentence, with what clings to them. */
export function LeftToRightRun({ before, after, textStyle, children }) {
  return (
    <View style={styles.row}>
      {before !== '' && <Text style={textStyle}>{before}</Text>}
      <LeftToRight style={[styles.row, styles.run]}>{children}</LeftToRight>
      {after !== '' && <Text style={textStyle}>{after.replace(/ $/, '\u00a0')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%' },
  run: { flexShrink: 1, flexWrap: 'wrap' },
});
