import { StyleSheet, View } from 'react-native';

import { Icon, Key } from '@/Components/Common';
import { OUTLINE, colors, radii, space, tones } from '@/theme';

import { Marker } from './Marker';
import { OptionContent } from './OptionContent';

const VERDICT_ICONS = { right: 'checkmark-circle', wrong: 'close-circle' };

/** One option as a key. The verdict sits over its corner, so revealing it moves nothing. */
export function OptionKey({ option, marker, tone, narrow, struck, role, ...props }) {
  return (
    <Key
      testID={`option:${option.id}`}
      role={role}
      tone={tone}
      faceStyle={[styles.face, narrow && styles.narrowFace]}
      {...props}
    >
      {marker && <Marker text={marker} tone={tone} square={role === 'checkbox'} />}
      <OptionContent
        silent
        option={option}
        variant={narrow ? 'body' : 'prompt'}
        centered={narrow}
      />
      {struck && <View style={styles.strike} />}
      {VERDICT_ICONS[tone] && (
        <View style={styles.verdict}>
          <Icon name={VERDICT_ICONS[tone]} size={26} color={tones[tone].edge} />
        </View>
      )}
    </Key>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 56,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  narrowFace: { paddingHorizontal: 6 },
  strike: {
    position: 'absolute',
    top: '50%',
    start: space.xs,
    end: space.xs,
    height: OUTLINE,
    backgroundColor: colors.softInk,
  },
  verdict: {
    position: 'absolute',
    top: -10,
    end: -8,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
});
