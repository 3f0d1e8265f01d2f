import { StyleSheet } from 'react-native';

import { Card } from '@/Components/Common';
import { useSpoken } from '@/Components/Math';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { colors, radii, space } from '@/theme';

import { Note } from './Note';

export function Hint({ text, onLayout }) {
  const { t } = useTranslation();
  const spoken = useSpoken();
  useAnnouncement(spoken(text));

  return (
    <Card testID="hint" role="status" tone="feature" onLayout={onLayout} style={styles.hint}>
      <Note title={t('question.hint')} color={colors.rustDark} text={text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { borderRadius: radii.control, paddingVertical: space.md },
});
