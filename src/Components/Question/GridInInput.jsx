import { useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton, LeftToRight } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { BAR_TEXT_SCALE, colors, column, fonts, radii, space } from '@/theme';

import { EntryPreview } from './EntryPreview';
import { GridInKeypad } from './GridInKeypad';
import { useKeypad } from './useKeypad';

// Longer than any answer: an entry that is too long is refused, never cut down to another number.
const MOST_CHARACTERS = 9;

export function GridInInput({ question, response, onChange, onSubmit }) {
  const { t } = useTranslation();
  const keypad = useKeypad(question);
  const field = useRef(null);

  // Read through a ref so that typing does not redraw the fifteen keys.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { response, onChange };
  });
  const applyEdit = useCallback((edit) => {
    latest.current.onChange(edit(latest.current.response).slice(0, MOST_CHARACTERS));
    field.current.focus();
  }, []);

  function openKeypadOnTouch() {
    keypad.open();
    return false;
  }

  return (
    <View style={styles.dock}>
      <View style={styles.row}>
        <LeftToRight onStartShouldSetResponderCapture={openKeypadOnTouch} style={styles.box}>
          <TextInput
            ref={field}
            autoFocus
            aria-label={t('question.feedback.yourAnswer')}
            placeholder={t('question.gridIn.placeholder')}
            placeholderTextColor={colors.fieldOutline}
            selectionColor={colors.rust}
            inputMode="none"
            autoComplete="off"
            autoCorrect={false}
            blurOnSubmit={false}
            maxLength={MOST_CHARACTERS}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            value={response}
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            style={[styles.field, response === '' && styles.emptyField]}
          />
        </LeftToRight>
        <EntryPreview entry={response} />
        <IconButton
          testID="keypad:toggle"
          icon={keypad.isOpen ? 'chevron-down' : 'keypad'}
          label={t(keypad.isOpen ? 'question.gridIn.hideKeypad' : 'question.gridIn.showKeypad')}
          aria-expanded={keypad.isOpen}
          onPress={keypad.isOpen ? keypad.close : keypad.open}
        />
      </View>
      {keypad.isOpen && <GridInKeypad keyHeight={keypad.keyHeight} onEdit={applyEdit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.cream4,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: { flex: 1.2 },
  field: {
    minHeight: 52,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
    borderRadius: radii.control,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.rust,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.white,
    color: colors.ink,
    fontFamily: fonts.heading,
    fontSize: 28,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
  emptyField: { fontFamily: fonts.body, fontSize: 16 },
});
