import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, space, tones } from '@/theme';

const BASE_HEIGHT = 12;
const STEP_HEIGHT = 18;

/** One step for each question of a drill: the harder it was, the taller it stands. */
export function DrillClimb({ results }) {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.climb}>
      <View style={styles.steps}>
        {results.map(({ correct, difficulty }, index) => {
          const { face, edge, ink } = correct ? tones.right : tones.wrong;
          const height = BASE_HEIGHT + difficulty * STEP_HEIGHT;
          return (
            <View
              key={index}
              style={[styles.step, { height, backgroundColor: face, borderColor: edge }]}
            >
              <Icon name={correct ? 'checkmark' : 'close'} size={18} color={ink} />
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color={colors.softInk} centered>
        {t('practice.drill.climb')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  climb: { gap: space.xs },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  step: { flex: 1, alignItems: 'center', paddingTop: 3, borderRadius: 8, borderWidth: OUTLINE },
});
