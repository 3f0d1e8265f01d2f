import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, space, tones } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const ICONS = { wrong: 'alert-circle', right: 'checkmark-circle' };

/** A message that screen readers announce. Children, such as a Retry button, go under it. */
export function Notice({ text, tone = 'wrong', icon, style, children }) {
  const { ink } = tones[tone];
  useAnnouncement(text);
  return (
    <Card tone={tone} style={[styles.notice, style]}>
      <View style={styles.row}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={20} color={ink} />
        <AppText role="alert" variant="support" color={ink} style={styles.text}>
          {text}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control, padding: space.md, gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
