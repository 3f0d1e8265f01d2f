import { memo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Key, LeftToRight } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { useCalculatorStore } from '@/stores/useCalculatorStore';
import { MAX_COLUMN_WIDTH, MIN_TARGET, lips, radii, space } from '@/theme';

import { KeyFace } from './KeyFace';

const COLUMNS = 7;
const TALL_SCREEN = 740;

const { edit, keepTyping, stopEditing } = useCalculatorStore.getState();

/** Types into the field that has the cursor. Typing from another page turns back to the numbers. */
export const Keypad = memo(function Keypad({ pages, onEnter }) {
  const { t } = useTranslation();
  const [page, setPage] = useState('numbers');
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, MAX_COLUMN_WIDTH);
  // On the narrowest phones the gaps give way, so that no key is under the size of a thumb.
  const gap = Math.min(space.xs, (width - COLUMNS * MIN_TARGET) / (COLUMNS + 1));
  const pitch = (width - gap) / COLUMNS;
  const height = screen.height < TALL_SCREEN ? MIN_TARGET : MIN_TARGET + space.xs;

  const press = (key) => {
    if (key.change) edit(key.change);
    if (key.page) keepTyping();
    if (key.action === 'enter') onEnter();
    if (key.action === 'hide') stopEditing();
    setPage(key.page ?? 'numbers');
  };

  return (
    <LeftToRight role="group" aria-label={t('calculator.keypad')} style={styles.keypad}>
      {(pages[page] ?? pages.numbers).map((keys, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {keys.map((key, place) => (
            <Key
              key={place}
              label={key.name ? t(`calculator.keys.${key.name}`) : key.face}
              tone={key.tone}
              lip={lips.small}
              radius={radii.small}
              onPress={() => press(key)}
              style={{ width: pitch * (key.span ?? 1) - gap, height }}
              faceStyle={styles.face}
            >
              <KeyFace {...key} />
            </Key>
          ))}
        </View>
      ))}
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: 3, paddingVertical: 3 },
  row: { flexDirection: 'row', justifyContent: 'center' },
  face: { flexDirection: 'row' },
});
