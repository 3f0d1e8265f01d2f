import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SlopeBanner } from '@/Components/Art';
import { AppText } from '@/Components/Common';
import { GlobeButton } from '@/Components/Language/GlobeButton';
import { useTranslation } from '@/i18n';
import { colors, column, gradients, radii, space } from '@/theme';

// On a short phone the form needs the room more than the hills do.
const MIN_HEIGHT_FOR_HILLS = 700;

export function WelcomeBanner() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <LinearGradient colors={gradients.brand}>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText role="heading" variant="hero" color={colors.white}>
            {t('common.appName')}
          </AppText>
          <AppText color={colors.white}>{t('welcome.tagline')}</AppText>
        </View>
        <GlobeButton firstRun />
      </View>
      {height >= MIN_HEIGHT_FOR_HILLS ? <SlopeBanner /> : <View style={styles.underSheet} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.gutter,
  },
  words: { flex: 1, gap: space.xs },
  underSheet: { height: radii.dialog },
});
