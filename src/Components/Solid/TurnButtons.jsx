import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, LeftToRight } from '@/Components/Common';
import { toRadians } from '@/figures/sketch/vectors';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';

const TURNS = [
  { name: 'turnLeft', icon: 'arrow-back', degrees: [-30, 0] },
  { name: 'turnRight', icon: 'arrow-forward', degrees: [30, 0] },
  { name: 'tiltUp', icon: 'arrow-up', degrees: [0, -20] },
  { name: 'tiltDown', icon: 'arrow-down', degrees: [0, 20] },
];

export const TurnButtons = memo(function TurnButtons({ isResting, onTurn, onReset }) {
  const { t } = useTranslation();
  return (
    <LeftToRight style={styles.row}>
      {TURNS.map(({ name, icon, degrees }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`solid.${name}`)}
          onPress={() => onTurn(degrees.map(toRadians))}
        />
      ))}
      <IconButton icon="refresh" label={t('solid.reset')} disabled={isResting} onPress={onReset} />
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
