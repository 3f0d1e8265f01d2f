import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/Components/Common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

/** Names what is wrong with an input. While it `isUnfinished`, that is only a quiet hint. */
export function Problem({ error: { code, symbol, limit }, isUnfinished }) {
  const { t } = useTranslation();
  const color = isUnfinished ? colors.softInk : colors.redDark;
  const message = t(`calculator.errors.${code}`, { symbol, count: limit });
  useAnnouncement(!isUnfinished && message);
  return (
    <View style={styles.problem}>
      <Icon
        name={isUnfinished ? 'information-circle-outline' : 'alert-circle'}
        size={18}
        color={color}
      />
      <AppText
        role={isUnfinished ? undefined : 'alert'}
        variant="support"
        color={color}
        style={styles.text}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: space.xs },
  text: { flex: 1 },
});
