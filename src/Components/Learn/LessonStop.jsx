import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { OUTLINE, colors, gradients, mostTextScale, radii, space } from '@/theme';

export const STOP_WIDTH = 72;
const DISC = 56;

const LOOKS = {
  notStarted: { ink: colors.softInk },
  inProgress: { ink: colors.rust, icon: 'play', gradient: gradients.rust },
  done: { ink: colors.green, icon: 'checkmark', gradient: gradients.green },
};

export function LessonStop({ stop, atEnd, onPress }) {
  const { t, formatNumber } = useTranslation();
  const { ink, icon, gradient } = LOOKS[stop.status];
  const words = { title: t(stop.titleKey), status: t(`learn.status.${stop.status}`) };

  return (
    <Key
      label={t(stop.onDevice ? 'learn.stopLabel' : 'learn.stopLabelToDownload', words)}
      tone={null}
      onPress={onPress}
      faceStyle={[styles.face, atEnd && styles.reversed]}
    >
      <View style={[styles.halo, stop.isNext && styles.nextHalo]}>
        {icon ? (
          <LinearGradient colors={gradient} style={styles.disc}>
            <Icon name={icon} size={28} color={colors.white} />
          </LinearGradient>
        ) : (
          <View style={[styles.disc, styles.openDisc]}>
            <AppText
              variant="title"
              color={stop.isNext ? colors.rust : ink}
              allowFontScaling={false}
            >
              {formatNumber(stop.number)}
            </AppText>
          </View>
        )}
      </View>
      <View style={[styles.words, atEnd && styles.wordsAtEnd]}>
        <AppText atEnd={atEnd} variant="label" maxFontSizeMultiplier={mostTextScale.title}>
          {words.title}
        </AppText>
        <View style={styles.status}>
          {!stop.onDevice && <Icon name="cloud-download-outline" size={16} color={colors.blue} />}
          <AppText variant="captionBold" color={ink}>
            {words.status}
          </AppText>
        </View>
      </View>
    </Key>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill };

const styles = StyleSheet.create({
  face: { flexDirection: 'row', justifyContent: 'flex-start', gap: space.sm },
  reversed: { flexDirection: 'row-reverse' },
  halo: { ...centered, width: STOP_WIDTH, height: STOP_WIDTH },
  nextHalo: { borderWidth: 3, borderColor: colors.rust, backgroundColor: colors.rustTint },
  disc: { ...centered, width: DISC, height: DISC },
  openDisc: {
    borderWidth: OUTLINE,
    borderStyle: 'dashed',
    borderColor: colors.fieldOutline,
    backgroundColor: colors.cream1,
  },
  words: { flexShrink: 1 },
  wordsAtEnd: { alignItems: 'flex-end' },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
