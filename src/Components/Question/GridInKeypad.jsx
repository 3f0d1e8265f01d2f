import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Key, LeftToRight } from '@/Components/Common';
import { useTranslation } from '@/i18n';
import { BAR_TEXT_SCALE, lips, radii } from '@/theme';

const typing = (text, name) => ({ id: text, text, name, edit: (entry) => entry + text });
const digits = (row) => [...row].map((digit) => typing(digit));

const ROWS = [
  [...digits('789'), { id: 'erase', name: 'erase', edit: (entry) => entry.slice(0, -1) }],
  [...digits('456'), typing('/', 'slash')],
  [...digits('123'), typing('−', 'minus')],
  [
    { id: 'clear', name: 'clear', edit: () => '' },
    { ...typing('0'), wide: true },
    typing('.', 'point'),
  ],
];
const GAP = 6;

/** `onEdit` is given a function from the entry so far to the new entry. */
export const GridInKeypad = memo(function GridInKeypad({ keyHeight, onEdit }) {
  const { t } = useTranslation();
  return (
    <LeftToRight style={styles.keypad}>
      {ROWS.map((row) => (
        <View key={row[0].id} style={styles.row}>
          {row.map(({ id, text, name, wide, edit }) => (
            <View key={id} style={[styles.cell, wide && styles.wideCell]}>
              <Key
                testID={`keypad:${id}`}
                label={name ? t(`question.gridIn.${name}`) : text}
                tone={name ? 'cream' : 'plain'}
                lip={lips.small}
                radius={radii.small}
                onPress={() => onEdit(edit)}
                style={{ minHeight: keyHeight }}
              >
                {text && (
                  <AppText variant="section" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                    {text}
                  </AppText>
                )}
                {id === 'erase' && <Icon name="backspace-outline" />}
                {id === 'clear' && (
                  <AppText
                    variant="supportBold"
                    numberOfLines={1}
                    maxFontSizeMultiplier={BAR_TEXT_SCALE}
                  >
                    {t('question.gridIn.clear')}
                  </AppText>
                )}
              </Key>
            </View>
          ))}
        </View>
      ))}
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: GAP, marginHorizontal: -GAP / 2 },
  row: { flexDirection: 'row' },
  cell: { width: '25%', paddingHorizontal: GAP / 2 },
  wideCell: { width: '50%' },
});
