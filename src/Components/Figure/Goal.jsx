import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon } from '@/Components/Common';
import { Prose, useSpoken } from '@/Components/Math';
import { useTranslation } from '@/i18n';
import { radii, space, tones } from '@/theme';
import { haptics } from '@/utils/haptics';
import { screenReader } from '@/utils/screenReader';

/** Something to find with sliders: its `prompt`, and in its place `found` while `isFound`. */
export function Goal({ prompt, found, isFound }) {
  const { t } = useTranslation();
  const spoken = useSpoken();
  const tone = isFound ? 'right' : 'cream';
  const { ink } = tones[tone];
  const words = t(isFound ? 'figure.goalFound' : 'figure.goal', {
    text: spoken(isFound ? found : prompt),
  });

  useEffect(() => {
    if (!isFound) return;
    haptics.success();
    screenReader.announce(words);
  }, [isFound, words]);

  // Both texts take up room all the time, so the sliders never move under a finger.
  const texts = isFound ? [found, prompt] : [prompt, found];
  return (
    <Card accessible role="status" aria-label={words} tone={tone} style={styles.goal}>
      <Icon name={isFound ? 'checkmark-circle' : 'search'} size={22} color={ink} />
      <View aria-hidden style={styles.texts}>
        {texts.map((text, index) => (
          <View key={text} style={[styles.text, index > 0 && styles.unseen]}>
            <Prose text={text} variant="supportBold" color={ink} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  goal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radii.small,
    padding: space.sm,
  },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { width: '100%' },
  unseen: { marginStart: '-100%', opacity: 0 },
});
