import { ActivityIndicator, StyleSheet } from 'react-native';

import { lips, space, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Key } from './Key';

export function Button({ title, icon, tone = 'rust', compact, busy, disabled, ...props }) {
  const shownTone = disabled ? 'muted' : tone;
  const { ink } = tones[shownTone];

  return (
    <Key
      label={title}
      tone={shownTone}
      lip={compact ? lips.small : lips.standard}
      disabled={disabled || busy}
      aria-busy={busy}
      faceStyle={[styles.face, compact && styles.compactFace]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <AppText
        variant={compact ? 'supportBold' : 'button'}
        color={ink}
        centered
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
  title: { flexShrink: 1 },
});
