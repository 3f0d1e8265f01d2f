import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { column, space } from '@/theme';
import { screenReader } from '@/utils/screenReader';

import { RewardCard, momentWords, momentsIn } from './RewardCard';

const SHOWN_FOR_MS = 2600;

/** Drops each new level, streak day and badge in at the top. Taps pass straight through it. */
export function Celebrations() {
  const { t } = useTranslation();
  const { onRecorded } = useServices();
  const { top } = useSafeAreaInsets();
  const [[moment], setWaiting] = useState([]);

  useEffect(
    () =>
      onRecorded(({ rewards, lessonFinished }) => {
        // A lesson's result screen shows its own.
        const moments = lessonFinished ? [] : momentsIn(rewards);
        if (moments.length > 0) setWaiting((waiting) => [...waiting, ...moments]);
      }),
    [onRecorded],
  );

  useEffect(() => {
    if (!moment) return undefined;
    screenReader.announce(t('rewards.announcement', momentWords(moment, t)));
    const timer = setTimeout(() => setWaiting((waiting) => waiting.slice(1)), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [moment, t]);

  if (!moment) return null;
  return (
    <View style={[styles.overlay, { top }]}>
      <Animated.View key={moment.key} entering={FadeInUp} style={styles.banner}>
        <RewardCard moment={moment} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
  banner: { ...column, paddingHorizontal: space.sm, paddingTop: space.xs },
});
