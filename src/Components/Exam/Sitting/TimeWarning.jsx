import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { space } from '@/theme';
import { haptics } from '@/utils/haptics';

const SHOWN_FOR_MS = 6000;

/** It floats, so that nothing moves under a finger that is about to tap. */
export function TimeWarning() {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(true);

  useEffect(() => {
    haptics.medium();
    const timer = setTimeout(() => setShown(false), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isShown) return null;
  return (
    <View style={styles.floating}>
      <Notice icon="alarm" text={t('exam.sitting.warning')} />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    top: space.sm,
    start: space.lg,
    end: space.lg,
    pointerEvents: 'none',
  },
});
