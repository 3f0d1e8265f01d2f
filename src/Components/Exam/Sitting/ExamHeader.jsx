import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalculatorButton } from '@/Components/Calculator';
import { IconButton } from '@/Components/Common';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { ReferenceButton } from '@/Components/Reference';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, column, space } from '@/theme';

import { Countdown } from './Countdown';

export const ExamHeader = memo(function ExamHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <IconButton icon="close" label={t('exam.sitting.leave')} onPress={navigation.goBack} />
        <GlobeButton />
        <View style={styles.centre}>
          <Countdown />
        </View>
        <ReferenceButton />
        <CalculatorButton />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderBottomWidth: OUTLINE, borderColor: colors.tan },
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  centre: { flex: 1 },
});
