import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { colors, space } from '@/theme';

/** Says how a question of this `type` is answered. */
export function Instruction({ type, canUndo, onUndo }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="supportBold" color={colors.softInk} style={styles.text}>
        {t(`question.instruction.${type}`)}
      </AppText>
      {onUndo && (
        <IconButton
          icon="arrow-undo"
          label={t('question.undo')}
          disabled={!canUndo}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, marginStart: space.xs },
});
