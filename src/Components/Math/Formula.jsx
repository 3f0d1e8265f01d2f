import { memo, useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '@/Components/Common';
import { colors } from '@/theme';
import { wrapFormula } from '@/typeset/lines';

import { ALWAYS_FITS, Glyphs, boxOf } from './Glyphs';
import { useSpoken } from './spoken';
import { useTypesetter } from './typesetter';

/** One formula, sized to match text of font size `size`. It wraps or shrinks to fit its parent. */
export const Formula = memo(function Formula({
  tex,
  size = 20,
  color = colors.ink,
  display = true,
  ...props
}) {
  const typesetter = useTypesetter();
  const spoken = useSpoken();
  const em = size * useWindowDimensions().fontScale;

  if (!typesetter) return <View style={[{ height: em }, props.style]} />;
  const formula = typesetter.tryTypeset(tex, { display });
  if (!formula) return <AppText color={color}>{tex}</AppText>;
  const label = spoken(`\\(${tex}\\)`);
  return <FittedFormula formula={formula} em={em} color={color} aria-label={label} {...props} />;
});

function FittedFormula({ formula, em, color, bold, centered, style, ...props }) {
  const fullWidth = boxOf(formula, em).width;
  const [room, setRoom] = useState(Infinity);
  const wrapped = useMemo(() => wrapFormula(formula, room / em), [formula, room, em]);
  const size = Math.min(em, room / wrapped.width);
  const { width, above, below } = boxOf(wrapped, size);

  // The frame always asks for the full width, so wrapping never changes what is measured.
  // The key measures again for a new formula, even if the frame's size stays the same.
  const measure = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setRoom(layout.width < fullWidth - 1 ? layout.width : Infinity);
  };

  return (
    <View
      accessible
      role="math"
      style={[styles.frame, { width: fullWidth }, centered && styles.centered, style]}
      {...props}
    >
      {fullWidth > ALWAYS_FITS && (
        <View key={fullWidth} onLayout={measure} style={StyleSheet.absoluteFill} />
      )}
      <View style={{ width, height: above + below }}>
        <Glyphs formula={wrapped} size={size} color={color} bold={bold} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', justifyContent: 'center' },
  centered: { alignSelf: 'center', alignItems: 'center' },
});
