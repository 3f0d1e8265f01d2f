import { createContext, useContext, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { retype } from '@/calculator/editing';
import { textOf, useCalculatorStore } from '@/stores/useCalculatorStore';
import { MIN_TARGET, OUTLINE, colors, fonts, radii, space } from '@/theme';

const { edit, focus, leaveField, select } = useCalculatorStore.getState();

/** Lets a scrolling list bring the field being typed in into view. */
export const RevealField = createContext(null);

export const useIsEditing = (field) => useCalculatorStore((state) => state.cursor?.field === field);

/** A field that the keypad or a hardware keyboard types into. The phone's own keyboard stays shut. */
export function MathField({ field, label, isInvalid, onSubmit = leaveField, style, ...props }) {
  const input = useRef(null);
  const reveal = useContext(RevealField);
  const text = useCalculatorStore((state) => textOf(state, field));
  const cursor = useCalculatorStore((state) =>
    state.cursor?.field === field ? state.cursor : null,
  );

  useEffect(() => {
    if (!cursor) {
      input.current.blur();
      return;
    }
    input.current.focus();
    reveal?.(input.current);
  }, [cursor, reveal]);

  const type = (typed) => {
    focus(field);
    edit((draft) => retype(draft, typed));
  };

  return (
    <TextInput
      ref={input}
      aria-label={label}
      value={text}
      selection={cursor ? { start: cursor.start, end: cursor.end } : undefined}
      onChangeText={type}
      onFocus={() => focus(field)}
      onSelectionChange={({ nativeEvent }) => cursor && select(field, nativeEvent.selection)}
      onSubmitEditing={onSubmit}
      blurOnSubmit={false}
      inputMode="none"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      dir="ltr"
      maxFontSizeMultiplier={1.4}
      placeholderTextColor={colors.fieldOutline}
      style={[styles.input, isInvalid && styles.invalid, cursor && styles.editing, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    borderRadius: radii.small,
    borderWidth: OUTLINE,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.white,
    color: colors.ink,
    fontFamily: fonts.headingMedium,
    fontSize: 18,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { borderColor: colors.red },
  editing: { borderColor: colors.blue },
});
