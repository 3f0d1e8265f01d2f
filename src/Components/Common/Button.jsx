import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { ENGLISH } from '@/i18n/languages';
import { lips, mostTextScale, space, tones } from '@/theme';

import { AppText } from './AppText';
import { useWriting } from './Direction';
import { Icon } from './Icon';
import { Key } from './Key';

const ROOMY_WIDTH = 400;

export function Button({ title, icon, tone = 'rust', compact, busy, disabled, ...props }) {
  const shownTone = disabled ? 'muted' : tone;
  const { ink } = tones[shownTone];
  const { language } = useWriting();
  // Spaced capitals suit short English words. Longer ones need the room on a narrow phone.
  const isTight = useWindowDimensions().width < ROOMY_WIDTH && language.tag !== ENGLISH;
  const fullVariant = isTight ? 'label' : 'button';

  return (
    <Key
      label={title}
      tone={shownTone}
      lip={compact ? lips.small : lips.standard}
      disabled={disabled || busy}
      aria-busy={busy}
      faceStyle={[styles.face, compact && styles.compactFace, isTight && styles.tightFace]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <AppText
        variant={compact ? 'supportBold' : fullVariant}
        color={ink}
        centered
        maxFontSizeMultiplier={mostTextScale.button}
        style={styles.title}
      >
        {title}
      </AppText>
    </Key>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 54,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  compactFace: { minHeight: 42, gap: 6, paddingHorizontal: space.md },
  tightFace: { paddingHorizontal: space.sm },
  title: { flexShrink: 1 },
});
