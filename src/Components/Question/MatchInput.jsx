import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { optionsOnSide } from '@/rules/questionTypes';
import { space, tones } from '@/theme';
import { screenReader } from '@/utils/screenReader';

import { Instruction } from './Instruction';
import { OptionKey } from './OptionKey';
import { longestLength, optionById, useOptionWords } from './options';

const columnWidth = (options) => ({ flex: Math.min(Math.max(longestLength(options), 8), 18) });

/** A match moves into its partner's row, so finished pairs read straight across. */
export function MatchInput({ question, response, onChange, revealed }) {
  const { t } = useTranslation();
  const { say, withState } = useOptionWords();
  const [chosenRow, setChosenRow] = useState(null);
  const [history, setHistory] = useState([]);

  const lefts = optionsOnSide(question, 'left');
  const rights = optionsOnSide(question, 'right');
  const unmatched = rights.filter((option) => !response.includes(option.id));
  const besideLefts = response.map((id) => optionById(question, id) ?? unmatched.shift());
  const activeRow = chosenRow ?? response.indexOf(null);

  function put(id, row) {
    const released = response.map((other) => (other === id ? null : other));
    setHistory([...history, response]);
    onChange(released.map((other, index) => (index === row ? id : other)));
    if (id) screenReader.announce(labelOf(lefts[row], optionById(question, id), 'picked'));
  }

  function pressLeft(row) {
    if (response[row] !== null) put(null, row);
    setChosenRow(row);
  }

  function pressRight(id) {
    if (response.includes(id) && chosenRow === null) put(null, response.indexOf(id));
    else if (activeRow >= 0) put(id, activeRow);
    setChosenRow(null);
  }

  function undo() {
    onChange(history.at(-1));
    setHistory(history.slice(0, -1));
    setChosenRow(null);
  }

  function pairTone(row) {
    if (!response[row]) return undefined;
    if (!revealed) return 'picked';
    return response[row] === question.answer[row] ? 'right' : 'wrong';
  }

  function labelOf(option, partner, tone) {
    if (!tone) return say(option);
    return withState(
      t('question.option.matched', { text: say(option), other: say(partner) }),
      tone,
    );
  }

  return (
    <View style={styles.input}>
      {!revealed && <Instruction type={question.type} canUndo={history.length > 0} onUndo={undo} />}
      {[...besideLefts, ...unmatched].map((right, row) => {
        const left = lefts[row];
        const tone = pairTone(row);
        const isActive = row === activeRow && !revealed;
        return (
          <View key={row} style={styles.row}>
            <View style={columnWidth(lefts)}>
              {left && (
                <OptionKey
                  narrow
                  option={left}
                  tone={tone ?? (isActive ? 'accent' : 'cream')}
                  label={labelOf(left, right, tone)}
                  role="radio"
                  aria-checked={isActive}
                  disabled={revealed}
                  onPress={() => pressLeft(row)}
                  style={styles.card}
                />
              )}
            </View>
            <Link tone={tone} isActive={isActive} />
            <OptionKey
              narrow
              option={right}
              tone={tone}
              label={labelOf(right, left, tone)}
              disabled={revealed}
              onPress={() => pressRight(right.id)}
              style={columnWidth(rights)}
            />
          </View>
        );
      })}
    </View>
  );
}

/** A bar joins a pair, and a stub reaches out from the card that waits for its match. */
function Link({ tone, isActive }) {
  return (
    <View style={styles.link}>
      {tone && <View style={[styles.bar, { backgroundColor: tones[tone].edge }]} />}
      {isActive && <View style={[styles.bar, styles.stub]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: space.md },
  row: { flexDirection: 'row' },
  card: { flexGrow: 1 },
  link: { width: space.lg, justifyContent: 'center' },
  bar: { height: space.sm },
  stub: {
    width: space.sm,
    borderTopEndRadius: space.xs,
    borderBottomEndRadius: space.xs,
    backgroundColor: tones.accent.edge,
  },
});
